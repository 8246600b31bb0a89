import { parse, unparse, type UnparseConfig } from 'papaparse';

type Rows = string[][];

const resave =
  (change: (rows: Rows) => Rows, config: UnparseConfig = {}) =>
  (text: string) =>
    unparse(change(parse<string[]>(text.trim(), { delimiter: ',' }).data), config);

const asItIs = (rows: Rows) => rows;

const withTitleAndGaps = ([header, ...rows]: Rows) => [
  ['League office, "final" copy'],
  [''],
  header.map((heading) => heading.toUpperCase()),
  ...rows.flatMap((row) => [row, row.map(() => '')]),
];

/** Semicolons, a byte-order mark, upper-case headers, a title row and empty rows, all at once. */
export const fromASpreadsheet = (text: string) =>
  `\uFEFF${resave(withTitleAndGaps, { delimiter: ';' })(text)}`;

export const RESAVES = {
  'by a European spreadsheet': fromASpreadsheet,
  'with tabs': resave(asItIs, { delimiter: '\t' }),
  'with bars': resave(asItIs, { delimiter: '|' }),
  'with a space after each comma': resave(asItIs, { delimiter: ', ', quotes: true }),
  'with old Mac line ends': resave(asItIs, { newline: '\r' }),
  'with spaced headers': resave(([header, ...rows]) => [
    header.map((heading) => ` ${heading.replace('_', ' ')} `),
    ...rows,
  ]),
  'with its columns reversed, and one more': resave((rows) =>
    rows.map((row) => ['note', ...row.reverse()]),
  ),
  'twice in one file': (text: string) => text + text,
};
