import type { Transaction } from 'kysely';
import throttle from 'lodash/throttle';
import { SECOND } from '@league/calendar';
import type { Topic } from '../changes';
import type { Database, Tables } from '../schema';

/** Shorter than the app's own timeout, so that the app hears why. */
export const READ_TIMEOUT = 5 * SECOND;

const NEVER = new Date(0).toISOString();

/** The database at one instant: no reply mixes rows from before and after an import. */
export type Snapshot = Transaction<Tables>;

export class ReadFailed extends Error {}

// In an outage every request fails, and one line a second says as much as thousands.
const report = throttle(
  (cause: unknown) => console.warn(`A database read failed. ${cause}`),
  SECOND,
  { trailing: false },
);

export function inSnapshot<T>(db: Database, read: (snapshot: Snapshot) => Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    function fail(cause: unknown): void {
      report(cause);
      reject(new ReadFailed());
    }

    // Many requests may share one read, and a connection that died silently would hold them all.
    const timer = setTimeout(fail, READ_TIMEOUT, 'No answer came in time.');
    db.transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute(read)
      .then(resolve, fail)
      .finally(() => clearTimeout(timer));
  });
}

/** When any of these topics last changed or, with none given, when anything did. */
export async function lastChanged(snapshot: Snapshot, topics?: Topic[]): Promise<string> {
  const all = snapshot.selectFrom('topics').select(({ fn }) => fn.max('updatedAt').as('latest'));
  const row = await (topics ? all.where('topic', 'in', topics) : all).executeTakeFirst();
  return row?.latest ?? NEVER;
}
