import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import type { DepthEntry } from '@league/model';
import { teamById } from '@league/teams';
import { teamTopic } from '@server/db/changes';
import type { Database } from '@server/db/schema';
import { upsert } from '@server/db/write/statements';
import { BadFile } from '@server/feed/badFile';
import type { DepthRow } from '@server/feed/depthCharts';
import { createStoreResult, type FileImport, type StoreResult } from '../fileImport';
import { selectCurrentRows } from '../itemSources';
import { loadPlayerFinder, type PlayerFinder } from '../playerFinder';

/** A fault that importing a roster may mend, so the file is worth another try. */
export class NeedsRoster extends BadFile {}

const sortEntries = (chart?: DepthEntry[]): DepthEntry[] => sortBy(chart, 'position', 'order');

async function wasOnTeam(db: Database, playerId: number, teamId: number): Promise<boolean> {
  const entries = db.selectFrom('rosterEntries').select('teamId').where('id', '=', playerId);
  const lines = db.selectFrom('lines').select('teamId').where('playerId', '=', playerId);
  const teams = await entries.union(lines).execute();
  return teams.some((team) => team.teamId === teamId);
}

/** Accepts a former player, so that a chart imports the same before and after his trade. */
async function createEntry(
  db: Database,
  findPlayer: PlayerFinder,
  { team: teamId, position, order, player: name, row }: DepthRow,
): Promise<DepthEntry> {
  const player = findPlayer(name, teamId);
  if (player && (player.teamId === teamId || (await wasOnTeam(db, player.id, teamId)))) {
    return { teamId, position, order, playerId: player.id };
  }
  const roster = `${teamById(teamId)?.abbreviation} roster`;
  throw new NeedsRoster(`player "${name}" is not on the ${roster} as imported so far`, row);
}

/** Replaces the depth chart of each team that the file names, unless a newer file gave it. */
export async function storeDepthCharts(
  write: FileImport,
  allRows: DepthRow[],
): Promise<StoreResult> {
  const { db, changedTopics } = write;
  const rows = await selectCurrentRows(write, allRows, ({ team }) => `depthChart:${team}`);
  const findPlayer = await loadPlayerFinder(db);
  const entries: DepthEntry[] = [];
  for (const row of rows) entries.push(await createEntry(db, findPlayer, row));
  const stored = groupBy(await db.selectFrom('depthEntries').selectAll().execute(), 'teamId');

  for (const [team, chart] of Object.entries(groupBy(entries, 'teamId'))) {
    if (isEqual(sortEntries(chart), sortEntries(stored[team]))) continue;
    await db.deleteFrom('depthEntries').where('teamId', '=', Number(team)).execute();
    await upsert(db, 'depthEntries', ['teamId', 'position', 'order'], chart);
    changedTopics.add('teams').add(teamTopic(Number(team)));
  }
  return createStoreResult(allRows.length, rows.length);
}
