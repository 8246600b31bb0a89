import isEqual from 'lodash/isEqual';
import truncate from 'lodash/truncate';
import type { z } from 'zod';
import { BadFile } from './badFile';
import type { Cells, CsvFormat, SkipReason } from './csvFormat';
import type { CsvTable } from './csvTable';
import { resolveDateColumn } from './dateColumn';

export type CsvRow<Format extends CsvFormat> = z.output<Format['row']> & { row: number };

export interface CsvContent<Row> {
  rows: Row[];
  /** By row number. */
  skipReasons: Map<number, SkipReason>;
}

function formatValidationError(
  { issues: [issue] }: z.ZodError,
  cells: Cells,
  { labels }: CsvTable,
): string {
  const column = String(issue?.path[0]);
  const value = truncate(cells[column], { length: 50 });
  return `${labels[column]} ${value ? `${JSON.stringify(value)} ${issue?.message}` : 'is empty'}`;
}

/** Validates every row that `format` does not skip. A row that is there twice counts once. */
export function readRows<Format extends CsvFormat>(
  table: CsvTable,
  format: Format,
): CsvContent<CsvRow<Format>> {
  const records = format.dates ? resolveDateColumn(table, format.dates) : table.records;
  const rowsByKey = new Map<string, CsvRow<Format>>();
  const skipReasons = new Map<number, SkipReason>();

  for (const { row, cells } of records) {
    const skipReason = format.getSkipReason?.(cells);
    if (skipReason) {
      skipReasons.set(row, skipReason);
      continue;
    }
    const { data, error } = format.row.safeParse(cells);
    if (error) throw new BadFile(formatValidationError(error, cells, table), row);
    const key = JSON.stringify(format.key.map((column) => data[column]));
    const earlier = rowsByKey.get(key);
    if (!earlier) rowsByKey.set(key, { ...data, row } as CsvRow<Format>);
    else if (!isEqual(earlier, { ...data, row: earlier.row })) {
      const keyLabels = format.key.map((column) => table.labels[column]).join(', ');
      throw new BadFile(`differs from row ${earlier.row}, which has the same ${keyLabels}`, row);
    }
  }
  return { rows: [...rowsByKey.values()], skipReasons };
}
