import type { LeagueChanges, StreamBaseline } from '../../stream/LeagueEncoder';
import type { Change } from '../changes';
import { buildGamesReply } from './games';
import type { Snapshot } from './snapshot';
import { readStreamBaseline, toTopicTimes } from './streamBaseline';
import { readUpdates } from './updates';
import { readVersion, type Version } from './version';

/** The difference between an earlier version of the database and `version`. */
export type ChangeBatch = { version: Version } & (
  | { kind: 'unchanged' }
  | ({ kind: 'changed'; change: Change } & LeagueChanges)
  | { kind: 'newGeneration'; baseline: StreamBaseline }
  // A backup of the same generation was restored, and `admin resync` has not run yet.
  | { kind: 'rolledBack' }
);

export async function readChangeBatch(
  snapshot: Snapshot,
  watermark: Version,
): Promise<ChangeBatch> {
  const version = await readVersion(snapshot);
  if (version.generation !== watermark.generation) {
    return { kind: 'newGeneration', ...(await readStreamBaseline(snapshot)) };
  }
  if (version.updatedAt < watermark.updatedAt) return { kind: 'rolledBack', version };
  if (version.updatedAt === watermark.updatedAt) return { kind: 'unchanged', version };

  const topicRows = await snapshot
    .selectFrom('topics')
    .selectAll()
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
  return {
    kind: 'changed',
    version,
    change: { topics, gameIds: [...gameRows.map(({ id }) => id), ...removedGameIds] },
    games: await buildGamesReply(snapshot, gameRows, version),
    removedGameIds,
    topics: toTopicTimes(topicRows),
    updates: topics.includes('updates') ? await readUpdates(snapshot) : null,
  };
}
