import { formatSeason, gameIdOf } from '@league/gameId';
import { fullName } from '@league/names';
import type { LeadersReply } from '@league/replies';
import { getPerGame } from '@league/season/averages';
import { getLeaders, type LeaderCandidate } from '@league/season/leaders';
import type { Topic } from '../changes';
import type { Snapshot } from './snapshot';
import { readSeasonResults, readStandingsSeason } from './standings';
import { readVersion } from './version';

export const LEADERS_TOPICS: Topic[] = ['averages', 'players', 'standings'];

async function readCandidates(snapshot: Snapshot, season: number): Promise<LeaderCandidate[]> {
  const rows = await snapshot
    .selectFrom('seasonTotals')
    .innerJoin('players', 'players.id', 'playerId')
    .selectAll('seasonTotals')
    .select(['firstName', 'lastName'])
    .where('baseGameId', '=', gameIdOf('Regular', season, 0))
    .execute();
  return rows.map((row) => ({
    playerId: row.playerId,
    playerName: fullName(row),
    teamId: row.lastTeamId,
    gamesPlayed: row.gamesPlayed,
    perGame: getPerGame(row),
  }));
}

export async function readLeaders(snapshot: Snapshot): Promise<LeadersReply> {
  const version = await readVersion(snapshot, LEADERS_TOPICS);
  const season = await readStandingsSeason(snapshot);
  if (season === undefined) return { ...version, leaders: getLeaders([], []) };

  const candidates = await readCandidates(snapshot, season);
  const finals = await readSeasonResults(snapshot, season);
  return { ...version, season: formatSeason(season), leaders: getLeaders(candidates, finals) };
}
