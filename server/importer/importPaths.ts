import sum from 'lodash/sum';
import type { Database } from '@server/db/schema';
import { BadFile } from '@server/feed/badFile';
import { listFiles, MissingFile, readLeagueFile } from './files';
import type { ImportResult } from './importContent';
import { importFileWithRetry, type ImportListener } from './importFile';
import { ImportQueue } from './importQueue';
import { clearRefusalsOfDeletedFiles, recordRefusal } from './refusedFiles';
import { NeedsRoster } from './store/depthCharts';

export type OutcomeCounts = Record<ImportResult['outcome'] | 'refused', number>;

export interface ImportPathsOptions extends ImportListener {
  force?: boolean;
  onProgress?(doneCount: number, totalCount: number): void;
}

/** Imports files and directories. A bad file does not stop the others; a database error does. */
export async function importPaths(
  db: Database,
  paths: readonly string[],
  { force, onResult, onRefused, onProgress }: ImportPathsOptions = {},
): Promise<OutcomeCounts> {
  await clearRefusalsOfDeletedFiles(db, paths);
  const queue = new ImportQueue(db);
  for (const { file } of await listFiles(paths)) queue.add(file);
  const totalCount = queue.size;
  const counts: OutcomeCounts = { imported: 0, unchanged: 0, outdated: 0, refused: 0 };
  const deferredFiles = new Set<string>();

  for (let file = await queue.takeNext(); file; file = await queue.takeNext()) {
    try {
      const result = await importFileWithRetry(db, file, await readLeagueFile(file), force);
      counts[result.outcome] += 1;
      onResult?.(file, result);
    } catch (error) {
      if (!(error instanceof BadFile)) throw error;
      if (error instanceof NeedsRoster && !deferredFiles.has(file)) {
        deferredFiles.add(file);
        queue.add(file);
        continue;
      }
      counts.refused += 1;
      onRefused?.(file, error.message);
      if (!(error instanceof MissingFile)) await recordRefusal(db, file);
    }
    onProgress?.(sum(Object.values(counts)), totalCount);
  }
  return counts;
}
