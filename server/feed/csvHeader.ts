import maxBy from 'lodash/maxBy';
import { z } from 'zod';
import { BadFile } from './badFile';
import { squash } from './cells';
import type { CsvFormat } from './csvFormat';
import { forEachRow, MAX_ROW_LENGTH } from './csvParser';

interface CandidateRow {
  delimiter: string;
  row: number;
  /** Normalized with `squash`. */
  headings: string[];
}

interface MatchedColumn {
  column: string;
  /** The alias that matched, which names the column in error messages. */
  label: string;
  index: number;
}

export interface CsvHeader extends CandidateRow {
  format: CsvFormat;
  columns: MatchedColumn[];
  missingLabels: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 30;
const MIN_COLUMNS = 3;
const MAX_COLUMNS = 500;
// A hint stands in for a missing column, so it cancels that miss and counts as a match.
const HINT_WEIGHT = 2;

function listCandidateRows(text: string): CandidateRow[] {
  const candidates: CandidateRow[] = [];
  for (const delimiter of DELIMITERS) {
    forEachRow(text.slice(0, MAX_ROW_LENGTH), delimiter, ({ row, values }) => {
      if (row > MAX_TITLE_ROWS + 1 || values.length < MIN_COLUMNS) return;
      candidates.push({ delimiter, row, headings: values.slice(0, MAX_COLUMNS).map(squash) });
    });
  }
  return candidates;
}

function matchFormat(candidate: CandidateRow, format: CsvFormat): CsvHeader {
  const { row: schema, aliases = {}, filterColumns = [] } = format;
  const columns: MatchedColumn[] = [];
  const missingLabels: string[] = [];
  for (const column of [...Object.keys(schema.shape), ...filterColumns]) {
    const labels = aliases[column] ?? [column];
    const label = labels.find((alias) => candidate.headings.includes(squash(alias)));
    const isOptional =
      filterColumns.includes(column) || schema.shape[column] instanceof z.ZodOptional;
    if (label) columns.push({ column, label, index: candidate.headings.indexOf(squash(label)) });
    else if (!isOptional) missingLabels.push(labels.includes(column) ? column : labels[0]!);
  }
  return { ...candidate, format, columns, missingLabels };
}

/** Positive if an incomplete header is more like its format than not. */
function scoreSimilarity({ format, headings, columns, missingLabels }: CsvHeader): number {
  const hintCount = headings.filter((heading) => format.headingHint?.test(heading)).length;
  return columns.length + HINT_WEIGHT * hintCount - missingLabels.length;
}

function hasIdentifyingColumns({ format, columns }: CsvHeader): boolean {
  const names = columns.map(({ column }) => column);
  return format.identifyingColumns?.every((name) => names.includes(name)) ?? false;
}

/** Finds the row and delimiter most like the header of one of `formats`. It may be incomplete. */
export function findHeader(text: string, formats: readonly CsvFormat[]): CsvHeader | undefined {
  const headers = listCandidateRows(text).flatMap((candidate) =>
    formats
      .filter((format) => format.acceptsHeadings?.(candidate.headings) ?? true)
      .map((format) => matchFormat(candidate, format)),
  );
  const complete = headers.filter(({ missingLabels }) => missingLabels.length === 0);
  const similar = headers.filter((header) => scoreSimilarity(header) > 0);
  return (
    maxBy(complete, ({ columns }) => columns.length) ??
    headers.find(hasIdentifyingColumns) ??
    maxBy(similar, scoreSimilarity)
  );
}

export function validateHeader({ format, row, headings, columns, missingLabels }: CsvHeader): void {
  if (missingLabels.length) {
    throw new BadFile(`the header of this ${format.name} lacks ${missingLabels.join(', ')}`, row);
  }
  const duplicate = columns.find(({ index }) => headings.includes(headings[index]!, index + 1));
  if (duplicate) throw new BadFile(`the header has two ${duplicate.label} columns`, row);
}
