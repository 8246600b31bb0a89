import type { Reply } from '@league/replies';
import type { Topic } from '../changes';
import type { Snapshot } from './snapshot';

export const EPOCH = new Date(0).toISOString();

export type Version = Required<Reply>;

/** `updatedAt` is the last change to any of `topics` or, if they are omitted, to anything. */
export async function readVersion(snapshot: Snapshot, topics?: Topic[]): Promise<Version> {
  const latest = snapshot.selectFrom('topics').select(({ fn }) => fn.max('updatedAt').as('max'));
  const { generation, updatedAt } = await snapshot
    .selectFrom('importClock')
    .select(['generation', (topics ? latest.where('topic', 'in', topics) : latest).as('updatedAt')])
    .executeTakeFirstOrThrow();
  return { generation, updatedAt: updatedAt ?? EPOCH };
}

export async function readGeneration(snapshot: Snapshot): Promise<string> {
  const row = await snapshot
    .selectFrom('importClock')
    .select('generation')
    .executeTakeFirstOrThrow();
  return row.generation;
}
