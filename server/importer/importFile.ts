import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '@server/db/schema';
import { BadFile } from '@server/feed/badFile';
import type { FileContent } from './files';
import { importContent, type ImportResult } from './importContent';

export interface ImportListener {
  onResult?(file: string, result: ImportResult): void;
  onRefused?(file: string, cause: string): void;
}

const RETRY_DELAYS_MS = [100, 400, 1500];

/** Retries unless the error is `BadFile`, for example after a dropped connection. */
export async function importFileWithRetry(
  db: Database,
  file: string,
  { bytes, modifiedAt }: FileContent,
  force = false,
): Promise<ImportResult> {
  const runImport = (): Promise<ImportResult> =>
    importContent(db, file, bytes, { modifiedAt, force });
  for (const delay of RETRY_DELAYS_MS) {
    try {
      return await runImport();
    } catch (error) {
      if (error instanceof BadFile) throw error;
      await sleep(delay);
    }
  }
  return runImport();
}
