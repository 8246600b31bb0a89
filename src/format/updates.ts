import { wallTime } from '@league/calendar';
import type { Update } from '@league/model';
import { teamById } from '@league/teams';
import type { UpdateFilter } from '@league/updateFilter';
import { formatDay, formatWallTime, type LocalClock } from './time';

export { ailmentOf } from '@league/updates';

const MOST_TEAMS_NAMED = 3;

/** An injury's link names the player, so it still leads somewhere once the item has gone. */
export function updateLink({ id, type, playerName }: Update): `/update/${string}` {
  const query = type === 'Injury' && playerName ? `?player=${encodeURIComponent(playerName)}` : '';
  return `/update/${encodeURIComponent(id)}${query}`;
}

/** The time of an item from today, or else its date. */
export function formatPublished({ publishedAt }: Update, clock: LocalClock, today: string): string {
  const { date, time } = wallTime(Date.parse(publishedAt), clock.zone);
  return date === today ? formatWallTime(time, clock) : formatDay(date, today, 'MMM D');
}

export function countUpdates({ length }: readonly Update[]): string {
  return `${length} ${length === 1 ? 'update' : 'updates'}`;
}

/** As in `Injury · Out, Doubtful · Celtics`. */
export function describeFilter({ type, severities, teamIds }: UpdateFilter): string {
  const teams =
    teamIds.length > MOST_TEAMS_NAMED
      ? `${teamIds.length} teams`
      : teamIds.map((id) => teamById(id)?.name).join(', ');
  return [type, severities.join(', '), teams].filter(Boolean).join(' · ');
}
