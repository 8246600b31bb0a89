import { sql } from 'kysely';
import { SECOND } from '@league/calendar';
import type { Database } from '@server/db/schema';
import { BadFile } from '@server/feed/badFile';
import { isJson } from '@server/feed/readFeed';
import { MissingFile, readLeagueFile } from './files';
import { importFileWithRetry, type ImportListener } from './importFile';
import { ImportQueue } from './importQueue';
import { clearRefusal, clearRefusalsOfDeletedFiles, recordRefusal } from './refusedFiles';
import { watchRescanRequests } from './rescanRequests';
import { NeedsRoster } from './store/depthCharts';
import { watchFiles } from './watchFiles';

export interface WatchListener extends ImportListener {
  /** An error that no file caused, such as a lost database. The watch continues. */
  onError?(error: unknown): void;
}

export interface Watch {
  /** Finishes the current file, and stops. */
  close(): Promise<void>;
}

const RETRY_INTERVAL = 5 * SECOND;

function isWritable(db: Database): Promise<boolean> {
  const emptyUpdate = sql`update import_clock set latest = latest where false`;
  return emptyUpdate.execute(db).then(Boolean, () => false);
}

/** Imports what the paths hold, then whatever appears or changes. Resolves once it is watching. */
export async function watchPaths(
  db: Database,
  paths: readonly string[],
  listener: WatchListener = {},
): Promise<Watch> {
  const queue = new ImportQueue(db);
  /** Files that may import later without being changed. */
  const filesToRetry = new Set<string>();
  /** The last error reported for each file, so that it is reported once. */
  const reportedErrors = new Map<string, string>();
  let resumeQueue = (): void => {};
  let closed = false;

  function enqueue(file: string): void {
    queue.add(file);
    resumeQueue();
  }

  await clearRefusalsOfDeletedFiles(db, paths);
  const files = await watchFiles(paths, enqueue, (error) => listener.onError?.(error));
  const stopRescans = await watchRescanRequests(db, () => void files.rescan());

  async function handleBadFile(file: string, error: BadFile): Promise<void> {
    if (error instanceof MissingFile) {
      reportedErrors.delete(file);
      return clearRefusal(db, file);
    }
    if (error instanceof NeedsRoster) filesToRetry.add(file);
    if (reportedErrors.get(file) === String(error)) return;
    await recordRefusal(db, file);
    reportedErrors.set(file, String(error));
    listener.onRefused?.(file, error.message);
  }

  async function importFile(file: string): Promise<void> {
    const isSettled = files.isSettled(file);
    filesToRetry.delete(file);
    try {
      const content = await readLeagueFile(file);
      // Half of a JSON file never parses, but half of a CSV file does.
      if (!isSettled && !isJson(content.bytes)) return;
      const result = await importFileWithRetry(db, file, content);
      reportedErrors.delete(file);
      listener.onResult?.(file, result);
    } catch (error) {
      if (!(error instanceof BadFile)) throw error;
      if (isSettled) await handleBadFile(file, error);
    }
  }

  /** Blocks the queue while the database accepts no writes, so that files keep their order. */
  async function importWhenWritable(file: string): Promise<void> {
    do {
      try {
        return await importFile(file);
      } catch (error) {
        if (reportedErrors.get(file) !== String(error)) listener.onError?.(error);
        reportedErrors.set(file, String(error));
        filesToRetry.add(file);
      }
    } while (!closed && !(await isWritable(db)));
  }

  async function processQueue(): Promise<void> {
    while (!closed) {
      if (queue.size === 0) await new Promise<void>((resolve) => (resumeQueue = resolve));
      const file = await queue.takeNext();
      if (file) await importWhenWritable(file);
    }
  }

  const processing = processQueue();
  const retryTimer = setInterval(() => filesToRetry.forEach(enqueue), RETRY_INTERVAL);
  return {
    async close() {
      closed = true;
      clearInterval(retryTimer);
      stopRescans();
      resumeQueue();
      files.close();
      await processing;
    },
  };
}
