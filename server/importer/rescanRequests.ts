import { sql } from 'kysely';
import { SECOND } from '@league/calendar';
import type { Database } from '@server/db/schema';

const POLL_INTERVAL = SECOND;

/** Makes every running watcher check all its files against `importedFiles` again. */
export async function requestRescan(db: Database): Promise<void> {
  await db
    .updateTable('importClock')
    .set({ rescanToken: sql`default` })
    .execute();
}

/**
 * Calls `onRequest` after each `requestRescan`, until the returned function is called. It polls,
 * because a watcher is disconnected during a restore and would miss a notification.
 */
export async function watchRescanRequests(
  db: Database,
  onRequest: () => void,
): Promise<() => void> {
  const query = db.selectFrom('importClock').select('rescanToken');
  let lastToken = (await query.executeTakeFirstOrThrow()).rescanToken;

  async function checkToken(): Promise<void> {
    // A failed query is repeated at the next interval, and imports report the outage.
    const row = await query.executeTakeFirst().catch(() => undefined);
    if (!row || row.rescanToken === lastToken) return;
    lastToken = row.rescanToken;
    onRequest();
  }

  const timer = setInterval(checkToken, POLL_INTERVAL);
  return () => clearInterval(timer);
}
