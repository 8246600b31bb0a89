import { formatSeason, getGameIdRange, seasonOf } from '@league/gameId';
import type { StandingsReply } from '@league/replies';
import { standingsOf } from '@league/standings/table';
import type { Snapshot } from './snapshot';
import { readVersion } from './version';

export async function readStandings(snapshot: Snapshot): Promise<StandingsReply> {
  const version = await readVersion(snapshot, ['standings']);
  const finals = snapshot.selectFrom('games').where('status', '=', 'Final');

  const latest = await finals
    .select('id')
    .where((eb) => eb.between('id', ...getGameIdRange('Regular')))
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!latest) return { ...version, standings: [] };

  const season = seasonOf(latest.id);
  const results = await finals
    .select(['homeTeamId', 'awayTeamId', 'homeScore', 'awayScore'])
    .where((eb) => eb.between('id', ...getGameIdRange('Regular', season)))
    .orderBy('date')
    .orderBy('id')
    .execute();
  return { ...version, season: formatSeason(season), standings: standingsOf(results) };
}
