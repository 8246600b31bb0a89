import { addDays, leagueDate } from '@league/calendar';
import { BadFile } from '@server/feed/badFile';
import type { SourceFile } from './sourceFile';

const MAX_DAYS_AHEAD = 2;

/** Returns the last league date that a file written at `time` can plausibly report on. */
export function getLastPlausibleDate(time: number): string {
  return addDays(leagueDate(time), MAX_DAYS_AHEAD);
}

/**
 * Throws `BadFile` for a row dated too far ahead, which would outrank real data until that date.
 * The limit counts from the file's time, so the file is refused on whatever day it is imported.
 */
export function rejectFutureRows<Row extends { row: number }>(
  file: SourceFile,
  rows: readonly Row[],
  getDate: (row: Row) => string,
): void {
  const lastDate = getLastPlausibleDate(file.time);
  const futureRow = rows.find((row) => getDate(row) > lastDate);
  if (!futureRow) return;
  throw new BadFile(
    `the date ${getDate(futureRow)} is more than ${MAX_DAYS_AHEAD} days ahead of the file's modification date, ${leagueDate(file.time)}`,
    futureRow.row,
  );
}
