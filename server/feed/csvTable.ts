import maxBy from 'lodash/maxBy';
import { parse, type ParseResult } from 'papaparse';
import { z } from 'zod';
import { BadFile } from './badFile';
import { squash } from './cells';
import type { DateOrder } from './dates';

export interface CsvFormat {
  name: string;
  /** Reads a row's cells. Its keys are the columns, and an optional one may be left out. */
  row: z.ZodObject;
  otherHeadings?: Record<string, string>;
  /** The columns that tell one row from another. */
  key: string[];
  dates?: { column: string; orderWithSlashes?: DateOrder };
}

export interface CsvTable {
  format: CsvFormat;
  /** `row` is the number that a spreadsheet would show; `cells` are by column. */
  records: { row: number; cells: Record<string, string> }[];
}

interface Header {
  format: CsvFormat;
  delimiter: string;
  index: number;
  headings: string[];
  found: { column: string; position: number }[];
  missing: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 30;
const MAX_COLUMNS = 500;
const MAX_ROWS = 100_000;

/** People type `a, "b, c"`, but a quotation mark opens a cell only as its first character. */
function withoutSpaceBeforeQuotes(text: string, delimiter: string): string {
  const quotedCell = new RegExp(`(^|[${delimiter}\\n]) *("[^"]*(?:""[^"]*){0,1000}")`, 'g');
  return text.replace(quotedCell, '$1$2');
}

function split(text: string, delimiter: string, rows: number): ParseResult<string[]> {
  const cells = withoutSpaceBeforeQuotes(text, delimiter);
  return parse<string[]>(cells, { delimiter, newline: '\n', preview: rows, fastMode: false });
}

function matchColumns(format: CsvFormat, headings: string[]): Pick<Header, 'found' | 'missing'> {
  const columns = Object.entries(format.row.shape).map(([column, schema]) => {
    const spellings = [column, format.otherHeadings?.[column] ?? column].map(squash);
    const position = headings.findIndex((heading) => spellings.includes(heading));
    return { column, position, needed: !(schema instanceof z.ZodOptional) };
  });
  return {
    found: columns.filter(({ position }) => position >= 0),
    missing: columns.filter((each) => each.needed && each.position < 0).map((each) => each.column),
  };
}

/** Finds the row and the separator that look most like the header of one of the formats. */
function findHeader(text: string, formats: readonly CsvFormat[]): Header | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    split(text.slice(0, 100_000), delimiter, MAX_TITLE_ROWS + 1).data.flatMap((cells, index) => {
      const headings = cells.slice(0, MAX_COLUMNS).map(squash);
      const place = { delimiter, index, headings };
      if (headings.length < 3) return [];
      return formats.map((format) => ({ format, ...place, ...matchColumns(format, headings) }));
    }),
  ).filter(({ found, missing }) => found.length > missing.length);
  const complete = candidates.filter(({ missing }) => missing.length === 0);
  return maxBy(complete.length ? complete : candidates, ({ found }) => found.length);
}

function checkHeader({ format, index, headings, found, missing }: Header): void {
  if (missing.length) {
    throw new BadFile(`the header of this ${format.name} lacks ${missing.join(', ')}`, index + 1);
  }
  const twice = found.find(({ position }) => headings.includes(headings[position]!, position + 1));
  if (twice) throw new BadFile(`the header has two ${twice.column} columns`, index + 1);
}

/** The cells under the header by column, without empty rows, ruled lines and repeated headers. */
function recordsOf(
  text: string,
  { delimiter, index, headings, found }: Header,
): CsvTable['records'] {
  const { data, errors } = split(text, delimiter, MAX_ROWS + 2);
  if (data.length > MAX_ROWS + 1) throw new BadFile(`has more than ${MAX_ROWS} rows`);
  const broken = errors.find(({ row = 0 }) => row > index);
  if (broken) throw new BadFile('a quotation mark is not closed', (broken.row ?? 0) + 1);

  return data.flatMap((cells, at) => {
    const row = at + 1;
    const isHeading = ({ position }: { position: number }): boolean =>
      squash(cells[position] ?? '') === headings[position];
    const isBlank = !cells.some((cell) => /[\p{L}\p{N}]/u.test(cell));
    if (at <= index || isBlank || found.every(isHeading)) return [];
    if (cells.slice(headings.length).some((cell) => cell.trim())) {
      throw new BadFile(
        `has more cells than the header: quote text that holds "${delimiter}"`,
        row,
      );
    }
    const entries = found.map(({ column, position }) => [column, cells[position]?.trim() ?? '']);
    return { row, cells: Object.fromEntries(entries) };
  });
}

/** Undefined if the text has nothing like the header of any of the formats. */
export function readTable(saved: string, formats: readonly CsvFormat[]): CsvTable | undefined {
  const text = saved.replace(/\r\n?/g, '\n').normalize();
  const header = findHeader(text, formats);
  if (!header) return undefined;
  checkHeader(header);
  return { format: header.format, records: recordsOf(text, header) };
}
