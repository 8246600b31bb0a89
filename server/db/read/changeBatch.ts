import type { GamesReply, UpdatesReply } from '@league/replies';
import type { Change } from '../changes';
import { buildGamesReply } from './games';
import type { Snapshot } from './snapshot';
import { readUpdates } from './updates';
import { readVersion, type Version } from './version';

/** The difference between an earlier version of the database and `version`. */
export type ChangeBatch = { version: Version } & (
  | { kind: 'unchanged' }
  | { kind: 'changed'; change: Change; games: GamesReply; updates: UpdatesReply | null }
  | { kind: 'newGeneration' }
  // A backup of the same generation was restored, and `admin resync` has not run yet.
  | { kind: 'rolledBack' }
);

export async function readChangeBatch(
  snapshot: Snapshot,
  watermark: Version,
): Promise<ChangeBatch> {
  const version = await readVersion(snapshot);
  if (version.generation !== watermark.generation) return { kind: 'newGeneration', version };
  if (version.updatedAt < watermark.updatedAt) return { kind: 'rolledBack', version };
  if (version.updatedAt === watermark.updatedAt) return { kind: 'unchanged', version };

  const topicRows = await snapshot
    .selectFrom('topics')
    .select('topic')
    .where('updatedAt', '>', watermark.updatedAt)
    .execute();
  const gameRows = await snapshot
    .selectFrom('games')
    .selectAll()
    .where('updatedAt', '>', watermark.updatedAt)
    .execute();
  const tombstones = await snapshot
    .selectFrom('removedGames')
    .select('gameId')
    .where('removedAt', '>', watermark.updatedAt)
    .orderBy('gameId')
    .execute();

  const topics = topicRows.map(({ topic }) => topic);
  const removedGameIds = tombstones.map(({ gameId }) => gameId);
  const games = await buildGamesReply(snapshot, gameRows, version);
  return {
    kind: 'changed',
    version,
    change: { topics, gameIds: [...gameRows.map(({ id }) => id), ...removedGameIds] },
    games: removedGameIds.length > 0 ? { ...games, removedGameIds } : games,
    updates: topics.includes('updates') ? await readUpdates(snapshot) : null,
  };
}
