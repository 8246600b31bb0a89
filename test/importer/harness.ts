import { mkdir, mkdtemp, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sortBy from 'lodash/sortBy';
import { openDatabase } from '@server/db/open';
import type { Database, Tables } from '@server/db/schema';
import { importContent } from '@server/importer/importContent';
import { GAME_ID } from '@test/fixtures/model';
import { createTestDatabase, type TestDatabase } from '@test/support/database';
import { clearLeague, dumpAllData, dumpServedData } from '@test/support/leagueTables';

interface FileOptions {
  name?: string;
  modifiedAt?: string | number;
  force?: boolean;
}

/** Sets the importer's clock until the test ends. It advances 1 ms after each `put` file. */
export const setNow = (instant: string) =>
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(instant));

function advanceMockedClock() {
  if (jest.isMockFunction(Date.now)) setNow(new Date(Date.now() + 1).toISOString());
}

/** A database for the test file, emptied before each test. */
export function setUpLeague() {
  let database: TestDatabase;
  let db: Database;
  let files = 0;

  const rows = <Table extends keyof Tables>(table: Table) =>
    db.selectFrom(table).selectAll().execute();

  const clear = () => clearLeague(db);

  async function importFile(text: string | Uint8Array, options: FileOptions = {}) {
    const { name = `file-${files++}`, modifiedAt, force } = options;
    const time = modifiedAt === undefined ? undefined : new Date(modifiedAt).getTime();
    const result = await importContent(db, name, text, { modifiedAt: time, force });
    advanceMockedClock();
    return result;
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
      for (const text of texts) await importFile(text);
    },
    importFile,
    game: async (id = GAME_ID) => (await rows('games')).find((game) => game.id === id),
    lines: async () => sortBy(await rows('lines'), 'gameId', 'boxOrder'),
    playList: async () => (await rows('playLists'))[0],
    player: async (id = 101) => (await rows('players')).find((player) => player.id === id),
    updates: async () => sortBy(await rows('updates'), 'playerName'),
    topics: async () =>
      Object.fromEntries((await rows('topics')).map((row) => [row.topic, row.updatedAt])),
    /** All that fans are served, apart from when it was imported. */
    served: () => dumpServedData(db),
    everything: () => dumpAllData(db),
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
