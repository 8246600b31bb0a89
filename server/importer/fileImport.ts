import type { Write } from '@server/db/write/transaction';
import type { SkippedRowCounts } from '@server/feed/readFeed';
import type { SourceFile } from './sourceFile';

/** The transaction in which one file is imported. */
export interface FileImport extends Write {
  file: SourceFile;
}

export interface StoreResult {
  /** True if the file has data, and the stored data is newer than all of it. */
  isOutdated: boolean;
  skippedRowCounts?: SkippedRowCounts;
}

export function createStoreResult(rowCount: number, currentRowCount: number): StoreResult {
  return { isOutdated: rowCount > 0 && currentRowCount === 0 };
}
