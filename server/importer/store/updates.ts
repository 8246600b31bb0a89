import { createHash } from 'node:crypto';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import { fullName } from '@league/names';
import type { UpdatesTable } from '@server/db/schema';
import { anyOf, upsert } from '@server/db/write/statements';
import type { Write } from '@server/db/write/transaction';
import type { NewsRow } from '@server/feed/news';
import { loadPlayerFinder, type PlayerFinder } from '../playerFinder';

type Subject = Pick<UpdatesTable, 'teamId' | 'playerId' | 'playerName'>;

/** The same facts give the same id in any database. */
export function updateId(...facts: (string | number)[]): string {
  return createHash('sha256').update(JSON.stringify(facts)).digest('hex').slice(0, 16);
}

/** Whom an item is about: the roster's spelling and id, or else the name as it was given. */
export function subjectOf(findPlayer: PlayerFinder, name: string, teamId: number): Subject {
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

export async function storeNews(write: Write, rows: NewsRow[]): Promise<void> {
  const findPlayer = await loadPlayerFinder(write.db);
  const news = rows.map(({ type, team, player, headline, body, published_at: publishedAt }) => ({
    id: updateId(type, team, player, headline, publishedAt),
    ...subjectOf(findPlayer, player, team),
    type,
    severity: null,
    headline,
    body,
    publishedAt,
  }));
  const ids = anyOf(news.map(({ id }) => id));
  const stored = await write.db.selectFrom('updates').selectAll().where('id', '=', ids).execute();
  await saveUpdates(write, news, stored);
}

/** Finds the players of items that were imported before their roster. */
export async function linkUpdatesToPlayers(write: Write): Promise<void> {
  const findPlayer = await loadPlayerFinder(write.db);
  const unlinked = await write.db
    .selectFrom('updates')
    .selectAll()
    .where('playerId', 'is', null)
    .execute();
  const linked = unlinked.map((update) => ({
    ...update,
    ...subjectOf(findPlayer, update.playerName ?? '', update.teamId),
  }));
  await saveUpdates(write, linked, unlinked);
}
