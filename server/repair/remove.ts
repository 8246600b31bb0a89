import { sql } from 'kysely';
import map from 'lodash/map';
import orderBy from 'lodash/orderBy';
import { formatGameId } from '@league/gameId';
import type { Team } from '@league/model';
import { clubOf } from '@league/teams';
import { toGame } from '@server/db/read/rows';
import type { Database, GamesTable, UpdatesTable } from '@server/db/schema';
import { anyOf } from '@server/db/write/statements';
import { inWrite, type Write } from '@server/db/write/transaction';
import { refreshDerivedUpdates } from '@server/importer/derivedUpdates';
import { loadGameDrafts } from '@server/importer/gameDrafts';
import type { Item } from '@server/importer/items';
import { deleteLines } from '@server/importer/lines';
import { requestRescan } from '@server/importer/rescanRequests';
import { saveGameDrafts } from '@server/importer/saveGames';

export interface Removal {
  /** One description for each deleted record. */
  deleted: string[];
  /** The files that named the item, newest first. */
  fileNames: string[];
}

async function deleteDigests(db: Database, fileNames: string[]): Promise<void> {
  await db.deleteFrom('importedFiles').where('name', '=', anyOf(fileNames)).execute();
}

/** A schedule's omission of a game is also data about it, until that schedule is read again. */
async function exemptFromSchedules(db: Database, gameId: number): Promise<void> {
  const spans = await db
    .updateTable('scheduleSpans')
    .set({ exemptGameIds: sql`array_append(exempt_game_ids, ${gameId})` })
    .returning('fileName')
    .execute();
  await deleteDigests(db, map(spans, 'fileName'));
}

/** Runs `deleteData`, and lets every file that names `item` be imported again. */
function removeItem(
  database: Database,
  item: Item,
  deleteData: (write: Write) => Promise<string[]>,
): Promise<Removal> {
  return inWrite(database, async (write) => {
    const { db } = write;
    const deleted = await deleteData(write);
    const sources = await db
      .deleteFrom('itemSources')
      .where('item', '=', item)
      .returningAll()
      .execute();
    const fileNames = orderBy(sources, 'fileTime', 'desc').map(({ fileName }) => fileName);
    await deleteDigests(db, fileNames);
    await requestRescan(db);
    return { deleted, fileNames };
  });
}

function describeGame(row: GamesTable): string {
  const game = toGame(row);
  const away = `${clubOf(game, 'away').abbreviation} ${game.awayScore}`;
  const home = `${clubOf(game, 'home').abbreviation} ${game.homeScore}`;
  return `${away} at ${home}, ${game.date}, ${game.status}`;
}

function describeUpdate({ id, headline }: UpdatesTable): string {
  return `update ${id} (${headline})`;
}

export function removeGame(database: Database, gameId: number): Promise<Removal> {
  return removeItem(database, `game:${gameId}`, async (write) => {
    const { db } = write;
    const evidence = await db
      .deleteFrom('gameEvidence')
      .where('gameId', '=', gameId)
      .returning('gameId')
      .executeTakeFirst();
    const playerGames = await db
      .deleteFrom('playerGames')
      .where('gameId', '=', gameId)
      .returning('gameId')
      .executeTakeFirst();
    if (!evidence && !playerGames) throw new Error(`No game ${formatGameId(gameId)} is stored.`);
    const playList = await db
      .deleteFrom('playLists')
      .where('gameId', '=', gameId)
      .returning('plays')
      .executeTakeFirst();
    await db.deleteFrom('boxScores').where('gameId', '=', gameId).execute();
    await exemptFromSchedules(db, gameId);

    // With no evidence left, saving deletes the game and derives its series and players again.
    const drafts = await loadGameDrafts(db, [gameId]);
    const draft = drafts.get(gameId)!;
    const lineCount = await deleteLines(db, draft);
    await saveGameDrafts(write, drafts);

    const state = draft.stored ? describeGame(draft.stored) : 'not listed';
    const detail = `lines: ${lineCount}, plays: ${playList?.plays.length ?? 0}`;
    return [`game ${formatGameId(gameId)} (${state}; ${detail})`];
  });
}

export function removeUpdate(database: Database, updateId: string): Promise<Removal> {
  return removeItem(database, `update:${updateId}`, async (write) => {
    const { db, changedTopics } = write;
    const updates = await db
      .deleteFrom('updates')
      .where('id', '=', updateId)
      .returningAll()
      .execute();
    if (updates.length === 0) throw new Error(`No update ${updateId} is stored.`);
    await db.deleteFrom('injuryEntries').where('id', '=', updateId).execute();
    if (updates.some(({ derived }) => derived)) {
      await db.insertInto('removedUpdates').values({ id: updateId }).execute();
    }
    await refreshDerivedUpdates(write);
    changedTopics.add('updates');
    return updates.map(describeUpdate);
  });
}

export function removeInjuries(database: Database, team: Team): Promise<Removal> {
  return removeItem(database, `injuries:${team.id}`, async ({ db, changedTopics }) => {
    const report = await db
      .deleteFrom('injuryReports')
      .where('teamId', '=', team.id)
      .returning('gameDate')
      .executeTakeFirst();
    if (!report) throw new Error(`No injury report of ${team.abbreviation} is stored.`);
    const entries = await db
      .deleteFrom('injuryEntries')
      .where((eb) => eb.or({ teamId: team.id, newTeamId: team.id }))
      .returning('id')
      .execute();
    const injuries = await db
      .deleteFrom('updates')
      .where('id', '=', anyOf(map(entries, 'id')))
      .returningAll()
      .execute();
    changedTopics.add('updates');
    return [
      `the ${team.abbreviation} injury report for ${report.gameDate}`,
      ...injuries.map(describeUpdate),
    ];
  });
}
