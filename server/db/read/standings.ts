import { formatSeason, gameIdOf, seasonOf } from '@league/gameId';
import type { StandingsReply } from '@league/replies';
import { standingsOf } from '@league/standings/table';
import type { Snapshot } from './snapshot';
import { readVersion } from './version';

// Ids sort by type, then by the season's two digits, so each type and each season is one range.
const FIRST_REGULAR_ID = gameIdOf('Regular', 0, 0);
const LAST_SERIAL = gameIdOf('Regular', 1, 0) - FIRST_REGULAR_ID - 1;
const LAST_REGULAR_ID = gameIdOf('Regular', 99, LAST_SERIAL);

export async function readStandings(snapshot: Snapshot): Promise<StandingsReply> {
  const version = await readVersion(snapshot, ['standings']);
  const finals = snapshot.selectFrom('games').where('status', '=', 'Final');

  const latest = await finals
    .select('id')
    .where((eb) => eb.between('id', FIRST_REGULAR_ID, LAST_REGULAR_ID))
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!latest) return { ...version, standings: [] };

  const season = seasonOf(latest.id);
  const firstId = gameIdOf('Regular', season, 0);
  const results = await finals
    .select(['homeTeamId', 'awayTeamId', 'homeScore', 'awayScore'])
    .where((eb) => eb.between('id', firstId, firstId + LAST_SERIAL))
    .orderBy('date')
    .orderBy('id')
    .execute();
  return { ...version, season: formatSeason(season), standings: standingsOf(results) };
}
