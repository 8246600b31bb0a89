import { sql } from 'kysely';
import type { Database, Tables } from '@server/db/schema';
import { waitUntil } from './waitUntil';

/** Terminates every connection to this database except the one that runs the statement. */
export async function terminateOtherConnections(db: Database): Promise<void> {
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()
  `.execute(db);
}

/** Blocks every other connection's use of `table` until `callback` has finished. */
export function holdTableLock<T>(
  db: Database,
  table: keyof Tables,
  callback: (lockHolder: Database) => Promise<T>,
): Promise<T> {
  return db.transaction().execute(async (lockHolder) => {
    await sql`lock table ${sql.table(table)}`.execute(lockHolder);
    return callback(lockHolder);
  });
}

/** Resolves with the process id of a connection that is waiting for a table lock. */
export function waitForBlockedConnection(db: Database): Promise<number> {
  return waitUntil(async () => {
    const { rows } = await sql<{ pid: number }>`
      select pid from pg_stat_activity
      where datname = current_database() and wait_event = 'relation'
    `.execute(db);
    if (!rows[0]) throw new Error('No connection is waiting for a table lock.');
    return rows[0].pid;
  });
}
