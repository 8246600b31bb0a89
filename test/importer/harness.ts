import { mkdir, mkdtemp, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import { openDatabase } from '@server/db/open';
import type { Database, Tables } from '@server/db/schema';
import { importContent } from '@server/importer/importContent';
import { GAME_ID } from '@test/fixtures/model';
import { createTestDatabase, type TestDatabase } from '@test/support/database';

const SERVED = ['lines', 'playLists', 'games', 'depthEntries', 'updates', 'players'] as const;
const RECORDS = [
  'topics',
  'importedFiles',
  'gameEvidence',
  'rosterImports',
  'injuryReports',
] as const;
const IMPORT_TIMES = [
  'revision',
  'playersRevision',
  'updatedAt',
  'edits',
  'statsChangedAt',
  'teamAsOf',
];

/** Sets the importer's idea of the time, until the test ends. */
export const setNow = (instant: string) =>
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(instant));

/** A database for the test file, emptied before each test. */
export function setUpLeague() {
  let database: TestDatabase;
  let db: Database;
  let files = 0;

  const rows = <Table extends keyof Tables>(table: Table) =>
    db.selectFrom(table).selectAll().execute();

  async function dump(tables: readonly (keyof Tables)[], without: string[]) {
    const read = async (table: keyof Tables) => {
      const kept = (await rows(table)).map((row) => omit(row, without));
      return [table, sortBy(kept, (row) => JSON.stringify(row))];
    };
    return Object.fromEntries(await Promise.all(tables.map(read)));
  }

  async function clear() {
    const deletes = [...SERVED, ...RECORDS].map((table) => sql`delete from ${sql.table(table)}`);
    await sql.join([...deletes, sql`update import_clock set latest = 'epoch'`], sql`;`).execute(db);
  }

  beforeAll(async () => {
    database = await createTestDatabase();
    db = await openDatabase(database.url);
  });
  beforeEach(clear);
  afterEach(() => jest.restoreAllMocks());
  afterAll(() => db.destroy().finally(database.drop));

  return {
    db: () => db,
    url: () => database.url,
    clear,
    rows,
    /** Imports each text in turn, as a file of its own. */
    async put(...texts: (string | Uint8Array)[]) {
      for (const text of texts) await importContent(db, `file-${files++}`, text);
    },
    game: async (id = GAME_ID) => (await rows('games')).find((game) => game.id === id),
    lines: async () => sortBy(await rows('lines'), 'gameId', 'boxOrder'),
    playList: async () => (await rows('playLists'))[0],
    player: async (id = 101) => (await rows('players')).find((player) => player.id === id),
    updates: async () => sortBy(await rows('updates'), 'playerName'),
    topics: async () =>
      Object.fromEntries((await rows('topics')).map((row) => [row.topic, row.updatedAt])),
    /** All that fans are served, apart from when it was imported. */
    served: () => dump(SERVED, IMPORT_TIMES),
    everything: () => dump([...SERVED, ...RECORDS], []),
  };
}

/** A new, empty folder for each test. */
export function setUpFolder() {
  let root: string;
  beforeEach(async () => {
    root = await mkdtemp(path.join(tmpdir(), 'rimlight-'));
  });
  afterEach(() => rm(root, { recursive: true, force: true }));

  return {
    path: (name = '') => path.join(root, name),
    async write(name: string, text: string, minutesOld = 0) {
      const file = path.join(root, name);
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(file, text);
      const modified = new Date(Date.now() - minutesOld * 60_000);
      if (minutesOld) await utimes(file, modified, modified);
      return file;
    },
  };
}
