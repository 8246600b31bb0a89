import { BadFile } from './badFile';
import { squash } from './cells';
import type { CsvRecord } from './csvFormat';
import { validateHeader, type CsvHeader } from './csvHeader';
import { forEachRow, type ParsedRow } from './csvParser';

export interface CsvTable {
  /** The file's name for each column. */
  labels: Record<string, string>;
  records: CsvRecord[];
  /** The file's modification time, in milliseconds. */
  fileTime: number;
}

const MAX_ROWS = 100_000;
const MAX_CELL_LENGTH = 10_000;

/** As R, Python, SQL and spreadsheets write it. Case counts: Na, Nan and Null are names. */
const MISSING_VALUE = /^(NA|<NA>|#?N\/A|n\/a|NaN|nan|NaT|None|NULL|null|\\N|--?|–|—)$/;

function trimCell(value = ''): string {
  const text = value.trim();
  return MISSING_VALUE.test(text) ? '' : text;
}

/** Also true of a ruled line, which has no letter or digit. */
function isEmptyRow({ values }: ParsedRow): boolean {
  return !values.some((value) => value !== '' && /[\p{L}\p{N}]/u.test(trimCell(value)));
}

function isRepeatedHeader({ values }: ParsedRow, { columns, headings }: CsvHeader): boolean {
  return columns.every(({ index }) => squash(values[index] ?? '') === headings[index]);
}

/** Runs before Unicode normalization, whose time can be quadratic in a cell's length. */
function validateCellLengths({ row, values }: ParsedRow, { columns }: CsvHeader): void {
  const tooLong = columns.find(({ index }) => (values[index]?.length ?? 0) > MAX_CELL_LENGTH);
  if (tooLong) {
    throw new BadFile(`${tooLong.label} is longer than ${MAX_CELL_LENGTH} characters`, row);
  }
}

function readRecord({ row, values }: ParsedRow, header: CsvHeader): CsvRecord {
  const { delimiter, headings, columns } = header;
  if (values.slice(headings.length).some((value) => value.trim())) {
    throw new BadFile(`has more cells than the header: quote text that holds "${delimiter}"`, row);
  }
  const entries = columns.map(({ column, index }) => [column, trimCell(values[index]).normalize()]);
  return { row, cells: Object.fromEntries(entries) };
}

/** Reads the cells under `header` by column, without empty rows and repeated headers. */
export function readTable(text: string, header: CsvHeader, fileTime: number): CsvTable {
  validateHeader(header);
  const records: CsvRecord[] = [];
  forEachRow(text, header.delimiter, (parsed) => {
    if (parsed.row <= header.row) return;
    if (parsed.row > header.row + MAX_ROWS) throw new BadFile(`has more than ${MAX_ROWS} rows`);
    if (parsed.hasQuoteError) throw new BadFile('a quotation mark is not closed', parsed.row);
    validateCellLengths(parsed, header);
    if (isEmptyRow(parsed) || isRepeatedHeader(parsed, header)) return;
    records.push(readRecord(parsed, header));
  });
  const labels = Object.fromEntries(header.columns.map(({ column, label }) => [column, label]));
  return { labels, records, fileTime };
}
