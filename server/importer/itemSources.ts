import { sql } from 'kysely';
import uniq from 'lodash/uniq';
import { anyOf } from '@server/db/write/statements';
import type { FileImport } from './fileImport';
import type { Item } from './items';

/** Records that the file names `items`, so that it is read again when one of them is removed. */
export async function recordSources({ db, file }: FileImport, items: Item[]): Promise<void> {
  await sql`
    insert into item_sources (item, file_name, file_time)
    select unnest(${uniq(items)}::text[]), ${file.name}, ${new Date(file.time).toISOString()}
    on conflict (item, file_name) do update set file_time = excluded.file_time
  `.execute(db);
}

/** Records the file as a source of each row's item, and omits rows that a newer file has replaced. */
export async function selectCurrentRows<Row>(
  write: FileImport,
  rows: Row[],
  getItem: (row: Row) => Item,
): Promise<Row[]> {
  const { db, file } = write;
  const items = uniq(rows.map(getItem));
  const fileTime = new Date(file.time).toISOString();
  await recordSources(write, items);
  await db
    .updateTable('itemSources')
    .set({ fileTime })
    .where('item', '=', anyOf(items))
    .where('fileTime', '>', new Date(file.maxTrustedTime).toISOString())
    .execute();

  const newerSources = await db
    .selectFrom('itemSources')
    .select('item')
    .where('item', '=', anyOf(items))
    .where('fileTime', '>', fileTime)
    .execute();
  const replacedItems = new Set(newerSources.map(({ item }) => item));
  return rows.filter((row) => !replacedItems.has(getItem(row)));
}
