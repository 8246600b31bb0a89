import { setTimeout as pause } from 'node:timers/promises';
import type { Database } from '@server/db/schema';
import { BadFile } from '@server/feed/badFile';
import { listFiles, readLeagueFile } from './files';
import { importContent, type Outcome } from './importContent';
import { NeedsRoster } from './store/depthCharts';

export type Tally = Record<Outcome | 'refused', number>;

export interface ImportListener {
  onRefused?(file: string, cause: string): void;
  onProgress?(done: number, total: number): void;
}

const RETRY_PAUSES = [100, 400, 1500];

/** Tries again when the fault is not the file's, as with a dropped connection. */
export async function importPatiently(
  db: Database,
  file: string,
  bytes: Uint8Array,
): Promise<Outcome> {
  for (const milliseconds of RETRY_PAUSES) {
    try {
      return await importContent(db, file, bytes);
    } catch (error) {
      if (error instanceof BadFile) throw error;
      await pause(milliseconds);
    }
  }
  return importContent(db, file, bytes);
}

/** Imports files and folders. A bad file does not stop the others; losing the database does. */
export async function importPaths(
  db: Database,
  paths: readonly string[],
  listener: ImportListener = {},
): Promise<Tally> {
  const queue = (await listFiles(paths)).map(({ file }) => file);
  const total = queue.length;
  const tally: Tally = { imported: 0, unchanged: 0, refused: 0 };

  for (const [index, file] of queue.entries()) {
    try {
      tally[await importPatiently(db, file, await readLeagueFile(file))] += 1;
    } catch (error) {
      if (!(error instanceof BadFile)) throw error;
      if (error instanceof NeedsRoster && index < total) {
        queue.push(file);
        continue;
      }
      tally.refused += 1;
      listener.onRefused?.(file, error.message);
    }
    listener.onProgress?.(tally.imported + tally.unchanged + tally.refused, total);
  }
  return tally;
}
