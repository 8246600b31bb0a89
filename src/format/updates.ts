import { leagueDate, wallTime } from '@league/calendar';
import type { Update } from '@league/model';
import { foldName } from '@league/names';
import { teamById } from '@league/teams';
import type { UpdateFilter } from '@league/updateFilter';
import { getAilment, getUpdateCategory, hasPublishedTime } from '@league/updates';
import { formatCount } from './stats';
import { formatDay, formatMoment, formatWallTime, type LocalClock } from './time';

const MOST_TEAMS_NAMED = 3;

export const DERIVED_LABEL = 'From box scores';

/** An injury's link names the player, so it still leads somewhere once the item has gone. */
export function updateLink({ id, type, playerName }: Update): `/update/${string}` {
  const query = type === 'Injury' && playerName ? `?player=${encodeURIComponent(playerName)}` : '';
  return `/update/${encodeURIComponent(id)}${query}`;
}

/** The time of an item from today, or else its date. With no time, it is the same in every zone. */
export function formatPublished(update: Update, clock: LocalClock, today: string): string {
  const instant = Date.parse(update.publishedAt);
  if (!hasPublishedTime(update)) return formatDay(leagueDate(instant), today, 'MMM D');
  const { date, time } = wallTime(instant, clock.zone);
  return date === today ? formatWallTime(time, clock) : formatDay(date, today, 'MMM D');
}

/** As in `Published at 12:05 PM on Sun, Jan 10`. */
export function describePublished(update: Update, clock: LocalClock, today: string): string {
  const instant = Date.parse(update.publishedAt);
  return hasPublishedTime(update)
    ? `Published at ${formatMoment(instant, clock, today)}`
    : `Published on ${formatDay(leagueDate(instant), today)}`;
}

/** Why a player is on the injury report. Empty for news, and if it would only repeat the category. */
export function formatAbsenceReason(update: Update): string {
  if (update.type !== 'Injury') return '';
  const reason = getAilment(update);
  return foldName(reason) === foldName(getUpdateCategory(update)) ? '' : reason;
}

export function countUpdates({ length }: readonly Update[]): string {
  return formatCount(length, 'update');
}

/** As in `Injury · Out, Doubtful · Celtics`. */
export function describeFilter({ type, severities, teamIds, onlyMyTeams }: UpdateFilter): string {
  const teams =
    teamIds.length > MOST_TEAMS_NAMED
      ? `${teamIds.length} teams`
      : teamIds.map((id) => teamById(id)?.name).join(', ');
  return [onlyMyTeams && 'My teams', type, severities.join(', '), teams]
    .filter(Boolean)
    .join(' · ');
}
