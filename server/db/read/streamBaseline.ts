import { sql } from 'kysely';
import type { TopicTimes } from '@league/stream/messages';
import type { StreamBaseline } from '../../stream/LeagueEncoder';
import type { Tables } from '../schema';
import type { Snapshot } from './snapshot';
import { readUpdates } from './updates';
import { readVersion, type Version } from './version';

/** The stored topics whose changes the stream announces by name alone. */
const NAMED_TOPICS = ['standings', 'players', 'teams', 'averages', 'playoffs'] as const;

export function toTopicTimes(rows: Tables['topics'][]): TopicTimes {
  const namedRows = rows.filter(({ topic }) => NAMED_TOPICS.some((name) => name === topic));
  return Object.fromEntries(namedRows.map(({ topic, updatedAt }) => [topic, updatedAt]));
}

export async function readStreamBaseline(
  snapshot: Snapshot,
): Promise<{ version: Version; baseline: StreamBaseline }> {
  const version = await readVersion(snapshot);
  const updates = await readUpdates(snapshot);
  const rows = await snapshot
    .selectFrom('topics')
    .selectAll()
    .where('topic', 'in', NAMED_TOPICS)
    .execute();
  const lastGameChange = await snapshot
    .selectFrom('topics')
    .select('updatedAt')
    .where(sql.ref('topic'), 'like', 'date:%')
    .orderBy('updatedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const topics = {
    ...toTopicTimes(rows),
    games: lastGameChange?.updatedAt,
    updates: updates.updatedAt,
  };
  return { version, baseline: { generation: version.generation, topics, updates } };
}
