import { formatSeason, getGameIdRange, seasonOf } from '@league/gameId';
import type { Game, Score } from '@league/model';
import type { StandingsReply } from '@league/replies';
import { standingsOf } from '@league/standings/table';
import type { Snapshot } from './snapshot';
import { readVersion } from './version';

type SeasonResult = Score & Pick<Game, 'homeTeamId' | 'awayTeamId'>;

/** Returns the season of the latest regular-season Final, if there is one. */
export async function readStandingsSeason(snapshot: Snapshot): Promise<number | undefined> {
  const latest = await snapshot
    .selectFrom('games')
    .select('id')
    .where('status', '=', 'Final')
    .where((eb) => eb.between('id', ...getGameIdRange('Regular')))
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest && seasonOf(latest.id);
}

/** Returns the regular-season Finals of `season`, oldest first. */
export function readSeasonResults(snapshot: Snapshot, season: number): Promise<SeasonResult[]> {
  return snapshot
    .selectFrom('games')
    .select(['homeTeamId', 'awayTeamId', 'homeScore', 'awayScore'])
    .where('status', '=', 'Final')
    .where((eb) => eb.between('id', ...getGameIdRange('Regular', season)))
    .orderBy('date')
    .orderBy('id')
    .execute();
}

export async function readStandings(snapshot: Snapshot): Promise<StandingsReply> {
  const version = await readVersion(snapshot, ['standings']);
  const season = await readStandingsSeason(snapshot);
  if (season === undefined) return { ...version, standings: [] };

  const results = await readSeasonResults(snapshot, season);
  return { ...version, season: formatSeason(season), standings: standingsOf(results) };
}
