import isEqual from 'lodash/isEqual';
import truncate from 'lodash/truncate';
import type { z } from 'zod';
import { BadFile } from './badFile';
import type { CsvFormat, CsvTable } from './csvTable';
import { dateOrderOf, inDateOrder } from './dates';

export type CsvRow<Format extends CsvFormat> = z.output<Format['row']> & { row: number };

function complaintOf({ issues: [issue] }: z.ZodError, cells: Record<string, string>): string {
  const column = String(issue?.path[0]);
  const value = truncate(cells[column], { length: 50 });
  return value ? `${column} ${JSON.stringify(value)} ${issue?.message}` : `${column} is empty`;
}

/** Reads every row as its format says. A row that is there twice counts once. */
export function readRows<Format extends CsvFormat>(
  { records }: CsvTable,
  { row: schema, key, dates }: Format,
): CsvRow<Format>[] {
  const shownOrder = dates && dateOrderOf(records.map(({ cells }) => cells[dates.column] ?? ''));
  const withClearDate = (cells: Record<string, string>): Record<string, string> => {
    if (!dates) return cells;
    const date = cells[dates.column] ?? '';
    const order = shownOrder ?? (date.includes('/') ? dates.orderWithSlashes : undefined);
    return { ...cells, [dates.column]: inDateOrder(date, order) };
  };

  const rows = new Map<string, CsvRow<Format>>();
  for (const { row, cells } of records) {
    const { data, error } = schema.safeParse(withClearDate(cells));
    if (error) throw new BadFile(complaintOf(error, cells), row);
    const identity = JSON.stringify(key.map((column) => data[column]));
    const earlier = rows.get(identity);
    if (!earlier) rows.set(identity, { ...data, row } as CsvRow<Format>);
    else if (!isEqual(earlier, { ...data, row: earlier.row })) {
      throw new BadFile(
        `differs from row ${earlier.row}, which has the same ${key.join(', ')}`,
        row,
      );
    }
  }
  return [...rows.values()];
}
