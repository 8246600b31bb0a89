import { sql, type Expression, type Insertable, type Kysely } from 'kysely';
import chunk from 'lodash/chunk';
import mapValues from 'lodash/mapValues';
import type { Database, Tables } from '../schema';

// PostgreSQL takes 65,535 parameters in one statement.
const ROWS_PER_STATEMENT = 1000;

/** For `where(column, '=', anyOf(values))`, which unlike `in` takes any number, even none. */
export function anyOf<Value>(values: readonly Value[]): Expression<Value> {
  return sql<Value>`any(${values})`;
}

/** Inserts the rows, replacing those with the same key. Columns that they leave out are kept. */
export async function upsert<Table extends keyof Tables>(
  db: Database,
  table: Table,
  key: (keyof Tables[Table] & string)[],
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  // Kysely cannot check a statement whose table is a type parameter; the signature does.
  const untyped = db as unknown as Kysely<Record<string, Record<string, unknown>>>;
  for (const batch of chunk<Record<string, unknown>>(rows, ROWS_PER_STATEMENT)) {
    const incoming = mapValues(batch[0], (_, column) => sql.ref(`excluded.${column}`));
    await untyped
      .insertInto(table as string)
      .values(batch)
      .onConflict((conflict) => conflict.columns(key).doUpdateSet(incoming))
      .execute();
  }
}
