import { sql } from 'kysely';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import type { Database, Tables } from '@server/db/schema';

const SERVED_TABLES = [
  'lines',
  'seasonTotals',
  'boxScores',
  'playLists',
  'games',
  'depthEntries',
  'updates',
  'players',
] as const;
const IMPORTER_TABLES = [
  'topics',
  'removedGames',
  'removedUpdates',
  'refusedFiles',
  'importedFiles',
  'itemSources',
  'gameEvidence',
  'scheduleSpans',
  'playerGames',
  'rosterEntries',
  'injuryEntries',
  'injuryReports',
] as const;
const ALL_TABLES = [...SERVED_TABLES, ...IMPORTER_TABLES];
const IMPORT_TIME_COLUMNS = ['revision', 'playersRevision', 'updatedAt', 'edits', 'statsChangedAt'];

async function dumpTables(db: Database, tables: readonly (keyof Tables)[], omitted: string[]) {
  const dumpTable = async (table: keyof Tables) => {
    const rows = (await db.selectFrom(table).selectAll().execute()).map((row) =>
      omit(row, omitted),
    );
    return [table, sortBy(rows, (row) => JSON.stringify(row))];
  };
  return Object.fromEntries(await Promise.all(tables.map(dumpTable)));
}

/** Returns all that fans are served, apart from when it was imported. */
export const dumpServedData = (db: Database) => dumpTables(db, SERVED_TABLES, IMPORT_TIME_COLUMNS);

export const dumpAllData = (db: Database) => dumpTables(db, ALL_TABLES, []);

export async function clearLeague(db: Database) {
  const deletes = ALL_TABLES.map((table) => sql`delete from ${sql.table(table)}`);
  await sql.join([...deletes, sql`update import_clock set latest = 'epoch'`], sql`;`).execute(db);
}
