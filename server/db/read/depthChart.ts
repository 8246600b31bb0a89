import type { TeamReply } from '@league/replies';
import type { Snapshot } from './snapshot';

export async function readDepthChart(
  snapshot: Snapshot,
  teamId: number,
): Promise<Pick<TeamReply, 'depthChart' | 'depthChartDerived'>> {
  const depthChart = await snapshot
    .selectFrom('depthEntries')
    .innerJoin('players', 'players.id', 'playerId')
    .selectAll('depthEntries')
    .where('depthEntries.teamId', '=', teamId)
    .where('players.teamId', '=', teamId)
    .where('onRoster', '=', true)
    .orderBy('depthEntries.position')
    .orderBy('order')
    .execute();
  return { depthChart };
}
