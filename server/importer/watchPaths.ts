import { sql } from 'kysely';
import type { Database } from '@server/db/schema';
import { BadFile } from '@server/feed/badFile';
import { isJson } from '@server/feed/readFeed';
import { MissingFile, readLeagueFile } from './files';
import { importPatiently, type ImportListener } from './importPaths';
import { NeedsRoster } from './store/depthCharts';
import { watchFiles } from './watchFiles';

export interface WatchListener extends Pick<ImportListener, 'onRefused'> {
  onImported?(file: string): void;
  /** A fault that is no file's, such as a lost database. The watch goes on. */
  onTrouble?(error: unknown): void;
}

export interface Watch {
  /** Finishes the file in hand, and stops. */
  close(): Promise<void>;
}

const RETRY_EVERY = 5000;

function isReachable(db: Database): Promise<boolean> {
  return sql`select 1`.execute(db).then(Boolean, () => false);
}

/** Imports what the paths hold, then whatever appears or changes. Resolves once it is watching. */
export async function watchPaths(
  db: Database,
  paths: readonly string[],
  listener: WatchListener = {},
): Promise<Watch> {
  const queue = new Set<string>();
  /** Files that may yet import as they are. */
  const toRetry = new Set<string>();
  /** The last fault told of each file, so that it is told once. */
  const faults = new Map<string, string>();
  let wake = (): void => {};
  let closed = false;

  function enqueue(file: string): void {
    queue.add(file);
    wake();
  }

  const files = await watchFiles(paths, enqueue, (error) => listener.onTrouble?.(error));

  async function take(file: string, isSettled: boolean): Promise<void> {
    const bytes = await readLeagueFile(file);
    // Half of a JSON file never parses, but half of a CSV file does.
    if (!isSettled && !isJson(bytes)) return;
    if ((await importPatiently(db, file, bytes)) === 'imported') listener.onImported?.(file);
    faults.delete(file);
  }

  function noteFault(file: string, error: unknown): void {
    if (error instanceof NeedsRoster || !(error instanceof BadFile)) toRetry.add(file);
    if (faults.get(file) === String(error)) return;
    faults.set(file, String(error));
    if (error instanceof BadFile) listener.onRefused?.(file, error.message);
    else listener.onTrouble?.(error);
  }

  /** While the database is away the file keeps its turn, so that the order of imports holds. */
  async function takeInTurn(file: string): Promise<void> {
    do {
      const wasSettled = files.isSettled(file);
      toRetry.delete(file);
      try {
        return await take(file, wasSettled);
      } catch (error) {
        if (error instanceof MissingFile || (error instanceof BadFile && !wasSettled)) return;
        noteFault(file, error);
        if (error instanceof BadFile || (await isReachable(db))) return;
      }
    } while (!closed);
  }

  async function work(): Promise<void> {
    while (!closed) {
      const [file] = queue;
      if (file === undefined) {
        await new Promise<void>((resolve) => (wake = resolve));
      } else {
        queue.delete(file);
        await takeInTurn(file);
      }
    }
  }

  const working = work();
  const retries = setInterval(() => toRetry.forEach(enqueue), RETRY_EVERY);
  return {
    async close() {
      closed = true;
      clearInterval(retries);
      wake();
      files.close();
      await working;
    },
  };
}
