import { addDays, leagueDate } from '@league/calendar';
import type { Game } from '@league/model';
import type { Snapshot } from './snapshot';

export type LiveGame = Pick<Game, 'id' | 'date'>;

/** The league dates of yesterday, today and tomorrow. */
export function getCurrentDates(now: number): string[] {
  const today = leagueDate(now);
  return [addDays(today, -1), today, addDays(today, 1)];
}

/** The games that are in play, and all games of the current dates. */
export function readLiveGames(snapshot: Snapshot, now: number): Promise<LiveGame[]> {
  return snapshot
    .selectFrom('games')
    .select(['id', 'date'])
    .where((eb) =>
      eb.or([eb('status', 'in', ['Live', 'Halftime']), eb('date', 'in', getCurrentDates(now))]),
    )
    .execute();
}
