import type { Transaction } from 'kysely';
import throttle from 'lodash/throttle';
import { SECOND } from '@league/calendar';
import type { Database, Tables } from '../schema';

/** Shorter than the app's own timeout, so that the app hears why. */
export const READ_TIMEOUT = 5 * SECOND;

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
