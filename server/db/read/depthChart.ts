import { sql } from 'kysely';
import intersection from 'lodash/intersection';
import map from 'lodash/map';
import { deriveDepthChart, selectRecentGameIds, type RecentLine } from '@league/derived/depthChart';
import type { DepthEntry, Game } from '@league/model';
import type { TeamReply } from '@league/replies';
import { anyOf } from '../write/statements';
import type { Snapshot } from './snapshot';

function readImportedChart(snapshot: Snapshot, teamId: number): Promise<DepthEntry[]> {
  return snapshot
    .selectFrom('depthEntries')
    .innerJoin('players', 'players.id', 'playerId')
    .selectAll('depthEntries')
    .where('depthEntries.teamId', '=', teamId)
    .where('players.teamId', '=', teamId)
    .where('onRoster', '=', true)
    .orderBy('depthEntries.position')
    .orderBy('order')
    .execute();
}

/** Returns the ids of those of `games` that have a final box score, in the same order. */
async function readFinalBoxScoreIds(snapshot: Snapshot, games: Game[]): Promise<number[]> {
  const finalIds = games.filter(({ status }) => status === 'Final').map(({ id }) => id);
  const rows = await snapshot
    .selectFrom('boxScores')
    .innerJoin('games', 'games.id', 'gameId')
    .select('gameId')
    // PostgreSQL does not carry `any` across a join, and would scan the other table whole.
    .where('gameId', '=', anyOf(finalIds))
    .where('games.id', '=', anyOf(finalIds))
    .where(sql<boolean>`(box_score_at -> 'final')::boolean`)
    .execute();
  return intersection(finalIds, map(rows, 'gameId'));
}

async function readRecentLines(
  snapshot: Snapshot,
  teamId: number,
  games: Game[],
): Promise<RecentLine[]> {
  const gameIds = selectRecentGameIds(await readFinalBoxScoreIds(snapshot, games));
  return snapshot
    .selectFrom('lines')
    .innerJoin('games', 'games.id', 'gameId')
    .select(['playerId', 'starter', 'position', 'min', 'date'])
    .where('gameId', '=', anyOf(gameIds))
    .where('games.id', '=', anyOf(gameIds))
    .where('teamId', '=', teamId)
    .where('played', '=', true)
    .execute();
}

/** Returns the imported chart or, with none, one derived from `games`, which are oldest first. */
export async function readDepthChart(
  snapshot: Snapshot,
  { team, roster, games }: Pick<TeamReply, 'team' | 'roster' | 'games'>,
): Promise<Pick<TeamReply, 'depthChart' | 'depthChartDerived'>> {
  const imported = await readImportedChart(snapshot, team.id);
  if (imported.length > 0) return { depthChart: imported };

  const depthChart = deriveDepthChart(roster, await readRecentLines(snapshot, team.id, games));
  return { depthChart, depthChartDerived: depthChart.length > 0 || undefined };
}
