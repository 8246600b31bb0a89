import uniq from 'lodash/uniq';
import { daysBetween, leagueDate } from '@league/calendar';
import { BadFile } from './badFile';
import type { CsvRecord, DateColumn } from './csvFormat';
import type { CsvTable } from './csvTable';
import { detectDateOrder, inDateOrder, parseDate, parseZonedTime, type DateOrder } from './dates';

const MAX_DAYS_FROM_FILE_TIME = 2;

function listDistinctValues(records: CsvRecord[], column: string): string[] {
  return uniq(records.map(({ cells }) => cells[column] ?? ''));
}

/** Converts each distinct value once, since a season has few dates in many rows. */
function mapColumn(
  records: CsvRecord[],
  column: string,
  convert: (text: string) => string,
): CsvRecord[] {
  const converted = new Map(
    listDistinctValues(records, column).map((text) => [text, convert(text)]),
  );
  return records.map(({ row, cells }) => ({
    row,
    cells: { ...cells, [column]: converted.get(cells[column] ?? '') },
  }));
}

/** The order that puts more of `texts` near `fileTime`, if either does. */
function detectOrderFromFileTime(texts: string[], fileTime: number): DateOrder | undefined {
  const fileDate = leagueDate(fileTime);
  const countNearDates = (order: DateOrder): number =>
    texts
      .flatMap((text) => parseDate(inDateOrder(text, order)) ?? [])
      .filter((date) => Math.abs(daysBetween(fileDate, date)) <= MAX_DAYS_FROM_FILE_TIME).length;
  const dayFirstCount = countNearDates('dayFirst');
  const monthFirstCount = countNearDates('monthFirst');
  if (dayFirstCount === monthFirstCount) return undefined;
  return dayFirstCount > monthFirstCount ? 'dayFirst' : 'monthFirst';
}

function resolveDateOrder(
  { records, fileTime }: CsvTable,
  { column, type }: DateColumn,
): CsvRecord[] {
  const texts = listDistinctValues(records, column);
  const columnOrder = detectDateOrder(texts);
  if (type !== 'report')
    return mapColumn(records, column, (text) => inDateOrder(text, columnOrder));

  const reportOrder = columnOrder ?? detectOrderFromFileTime(texts, fileTime);
  return mapColumn(records, column, (text) => {
    // The league writes month first, with slashes. Dots and dashes come from another locale.
    const defaultOrder = text.includes('/') ? 'monthFirst' : undefined;
    return inDateOrder(text, reportOrder ?? defaultOrder);
  });
}

/** Midnight UTC in every game is an exported date, but in one game it may as well be the tip. */
function rejectSingleMidnightGame(records: CsvRecord[], column: string): void {
  const zoned = records.flatMap(({ row, cells }) => {
    const time = parseZonedTime(cells[column] ?? '');
    return time ? { ...time, row, gameId: cells.game_id } : [];
  });
  const [first] = zoned;
  if (!first || zoned.some(({ gameId }) => gameId !== first.gameId)) return;
  const tipDate = leagueDate(first.instant);
  if (tipDate === first.date) return;
  throw new BadFile(
    `a date at midnight could mean ${first.date} or an evening tip on ${tipDate}: write it as YYYY-MM-DD`,
    first.row,
  );
}

/**
 * Settles what one cell cannot show and its column can: the order of month and day, and whether a
 * time with a zone is a tip or a plain date. An order that stays ambiguous is left to validation.
 */
export function resolveDateColumn(table: CsvTable, dateColumn: DateColumn): CsvRecord[] {
  const { column, type } = dateColumn;
  const records = resolveDateOrder(table, dateColumn);
  if (type === 'instant') return records;

  const times = listDistinctValues(records, column).flatMap((text) => parseZonedTime(text) ?? []);
  if (times.length === 0) return records;
  if (times.every(({ isMidnight }) => isMidnight)) {
    if (type === 'game') rejectSingleMidnightGame(records, column);
    return records;
  }
  return mapColumn(records, column, (text) => {
    const tip = parseZonedTime(text);
    return tip ? leagueDate(tip.instant) : text;
  });
}
