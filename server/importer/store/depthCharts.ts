import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import type { DepthEntry } from '@league/model';
import { teamById } from '@league/teams';
import { teamTopic } from '@server/db/changes';
import { upsert } from '@server/db/write/statements';
import type { Write } from '@server/db/write/transaction';
import { BadFile } from '@server/feed/badFile';
import type { DepthRow } from '@server/feed/depthCharts';
import { loadPlayerFinder } from '../playerFinder';

/** A fault that importing a roster may mend, so the file is worth another try. */
export class NeedsRoster extends BadFile {}

const inOrder = (chart?: DepthEntry[]): DepthEntry[] => sortBy(chart, 'position', 'order');

/** Replaces the depth chart of each team that the file names. */
export async function storeDepthCharts(
  { db, changedTopics }: Write,
  rows: DepthRow[],
): Promise<void> {
  const findPlayer = await loadPlayerFinder(db);
  const entries = rows.map(({ team: teamId, position, order, player: name, row }): DepthEntry => {
    const player = findPlayer(name, teamId);
    if (player?.onRoster && player.teamId === teamId) {
      return { teamId, position, order, playerId: player.id };
    }
    const roster = `${teamById(teamId)?.abbreviation} roster`;
    throw new NeedsRoster(`player "${name}" is not on the ${roster} as imported so far`, row);
  });
  const stored = groupBy(await db.selectFrom('depthEntries').selectAll().execute(), 'teamId');

  for (const [team, chart] of Object.entries(groupBy(entries, 'teamId'))) {
    if (isEqual(inOrder(chart), inOrder(stored[team]))) continue;
    await db.deleteFrom('depthEntries').where('teamId', '=', Number(team)).execute();
    await upsert(db, 'depthEntries', ['teamId', 'position', 'order'], chart);
    changedTopics.add(teamTopic(Number(team)));
  }
}
