import { createHash } from 'node:crypto';
import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import { fullName } from '@league/names';
import type { UpdatesTable } from '@server/db/schema';
import { anyOf, upsert } from '@server/db/write/statements';
import type { Write } from '@server/db/write/transaction';
import { loadPlayerFinder, type PlayerFinder } from './playerFinder';

type Subject = Pick<UpdatesTable, 'teamId' | 'playerId' | 'playerName'>;

/** The same `fields` give the same id in any database. */
export function createUpdateId(...fields: (string | number)[]): string {
  return createHash('sha256').update(JSON.stringify(fields)).digest('hex').slice(0, 16);
}

/** Returns the stored player's id and spelling, or `name` as given if no player matches. */
export function resolveSubject(findPlayer: PlayerFinder, name: string, teamId: number): Subject {
  const player = findPlayer(name, teamId);
  if (!player) return { teamId, playerId: null, playerName: name || null };
  return { teamId, playerId: player.id, playerName: fullName(player) };
}

export async function saveUpdates(
  { db, changedTopics }: Write,
  updates: UpdatesTable[],
  stored: UpdatesTable[],
): Promise<void> {
  const storedById = keyBy(stored, 'id');
  const changed = updates.filter((update) => !isEqual(update, storedById[update.id]));
  await upsert(db, 'updates', ['id'], changed);
  if (changed.length) changedTopics.add('updates');
}

/** Saves `updates`, and deletes those of `stored` that are not among them. */
export async function replaceUpdates(
  write: Write,
  updates: UpdatesTable[],
  stored: UpdatesTable[],
): Promise<void> {
  const deletedIds = differenceBy(stored, updates, 'id').map(({ id }) => id);
  if (deletedIds.length > 0) {
    await write.db.deleteFrom('updates').where('id', '=', anyOf(deletedIds)).execute();
    write.changedTopics.add('updates');
  }
  await saveUpdates(write, updates, stored);
}

/** Finds the players of news items that were imported before their roster or box score. */
export async function linkNewsToPlayers(write: Write): Promise<void> {
  const unlinked = await write.db
    .selectFrom('updates')
    .selectAll()
    .where('type', '!=', 'Injury')
    .where('derived', '=', false)
    .where('playerId', 'is', null)
    .where('playerName', 'is not', null)
    .execute();
  if (unlinked.length === 0) return;

  const findPlayer = await loadPlayerFinder(write.db);
  const linked = unlinked.map((update) => ({
    ...update,
    ...resolveSubject(findPlayer, update.playerName ?? '', update.teamId),
  }));
  await saveUpdates(write, linked, unlinked);
}

export async function unlinkUpdatesFromPlayers(
  { db, changedTopics }: Write,
  playerIds: number[],
): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable('updates')
    .set({ playerId: null })
    .where('playerId', '=', anyOf(playerIds))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) changedTopics.add('updates');
}
