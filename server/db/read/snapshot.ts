import type { Transaction } from 'kysely';
import type { Logger } from 'pino';
import { SECOND } from '@league/calendar';
import { getErrorMessage } from '../../commandErrors';
import type { Database, Tables } from '../schema';

/** Shorter than the app's request timeout, so that the app still gets a response. */
export const READ_TIMEOUT_MS = 5 * SECOND;

// In an outage every read fails for the same reason.
const FAILURE_LOG_INTERVAL_MS = 10 * SECOND;

/** The database at one instant: no reply mixes rows from before and after an import. */
export type Snapshot = Transaction<Tables>;

export type SnapshotReader = <T>(read: (snapshot: Snapshot) => Promise<T>) => Promise<T>;

export class ReadFailed extends Error {}

/** Rejects with `ReadFailed` if `promise` is still pending after `READ_TIMEOUT_MS`. */
export function withReadTimeout<T>(promise: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new ReadFailed(`PostgreSQL did not answer within ${READ_TIMEOUT_MS} ms`)),
      READ_TIMEOUT_MS,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Rejects only with `ReadFailed`. */
export function inSnapshot<T>(db: Database, read: (snapshot: Snapshot) => Promise<T>): Promise<T> {
  const result = db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(read)
    .catch((cause: unknown) => {
      throw new ReadFailed(getErrorMessage(cause), { cause });
    });
  return withReadTimeout(result);
}

/** Returns `inSnapshot` for `db`, with its failures logged. */
export function createSnapshotReader(db: Database, logger: Logger): SnapshotReader {
  // Not lodash's `throttle`, whose timer would delay the process's exit.
  let nextLogTime = 0;
  return (read) =>
    inSnapshot(db, read).catch((error: ReadFailed) => {
      if (performance.now() >= nextLogTime) {
        nextLogTime = performance.now() + FAILURE_LOG_INTERVAL_MS;
        logger.warn(`A database read failed (${error.message}).`);
      }
      throw error;
    });
}
