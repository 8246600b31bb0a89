import { sql } from 'kysely';
import { CHANGES_CHANNEL, payloadsOf, type Topic } from '../changes';
import type { Database } from '../schema';

/** One file's transaction, and what it has changed so far. */
export interface Write {
  db: Database;
  /** The time of this import: later than that of every import before it. */
  at: string;
  /** The same time in milliseconds, so a revision from a rebuilt database is never mistaken. */
  revision: number;
  changedGameIds: Set<number>;
  changedTopics: Set<Topic>;
}

/** The clock's row stays locked until the commit, so imports take turns and commit in time order. */
async function advanceClock(db: Database): Promise<string> {
  const now = new Date(Date.now()).toISOString();
  const { latest } = await db
    .updateTable('importClock')
    .set({ latest: sql`greatest(${now}, latest + interval '1 millisecond')` })
    .returning('latest')
    // An importer that vanishes without closing its connection must not hold the lock for long.
    .returning(sql`set_config('idle_in_transaction_session_timeout', '60s', true)`.as('timeout'))
    .executeTakeFirstOrThrow();
  return latest;
}

async function announce({ db, at, changedGameIds, changedTopics }: Write): Promise<void> {
  if (changedTopics.size === 0) return;
  const topics = [...changedTopics];
  const payloads = payloadsOf({ gameIds: [...changedGameIds], topics });
  await sql`
    with stamped as (
      insert into topics select unnest(${topics}::text[]), ${at}
      on conflict (topic) do update set updated_at = excluded.updated_at
    )
    select pg_notify(${CHANGES_CHANNEL}, unnest(${payloads}::text[]))
  `.execute(db);
}

/** Commits the work together with the notice of what it changed, or neither. */
export function inWrite<T>(database: Database, work: (write: Write) => Promise<T>): Promise<T> {
  return database.transaction().execute(async (db) => {
    const at = await advanceClock(db);
    const revision = Date.parse(at);
    const write: Write = { db, at, revision, changedGameIds: new Set(), changedTopics: new Set() };
    const result = await work(write);
    await announce(write);
    return result;
  });
}
