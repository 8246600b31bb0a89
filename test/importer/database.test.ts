import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Client } from 'pg';
import { openDatabase } from '@server/db/open';
import type { Database } from '@server/db/schema';
import { importContent } from '@server/importer/importContent';
import { aBoxScore } from '@test/fixtures/leagueFiles';
import { aFinalGame, aLiveGame, GAME_ID } from '@test/fixtures/model';
import { createTestDatabase, type TestDatabase } from '@test/support/database';
import { BUZZER } from './samples';

let database: TestDatabase;
const opened: Database[] = [];

beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(async () => {
  await Promise.all(opened.splice(0).map((db) => db.destroy()));
  await database.drop();
});

async function open() {
  const db = await openDatabase(database.url);
  opened.push(db);
  return db;
}

it('migrates once when several processes start together', async () => {
  const [db] = await Promise.all([open(), open(), open(), open()]);
  expect(await db.selectFrom('importClock').selectAll().execute()).toHaveLength(1);
});

it('says in one sentence what to set when the database is not there', async () => {
  await database.drop();
  await expect(open()).rejects.toThrow(
    /^Cannot reach PostgreSQL \(.*does not exist\): .*DATABASE_URL.*$/,
  );
});

it('opens a database saved by the first version, and goes on importing into it', async () => {
  const client = new Client(database.url);
  await client.connect();
  const sample = await readFile(path.join(__dirname, 'firstVersion.sql'), 'utf8');
  await client.query(sample).finally(() => client.end());

  const db = await open();
  const game = () =>
    db.selectFrom('games').selectAll().where('id', '=', GAME_ID).executeTakeFirstOrThrow();
  const saved = await game();
  expect(saved).toMatchObject({ status: 'Final', homeScore: 99, endedAt: BUZZER });
  const counts = { games: 5, lines: 2, playLists: 1, players: 3, depthEntries: 3, updates: 4 };
  for (const [table, count] of Object.entries(counts)) {
    expect(await db.selectFrom(table).selectAll().execute()).toHaveLength(count);
  }

  await importContent(db, 'stale', aBoxScore(aLiveGame()));
  expect(await game()).toEqual(saved);
  await importContent(db, 'correction', aBoxScore(aFinalGame({ homeScore: 100 })));
  expect(await game()).toMatchObject({ homeScore: 100, endedAt: BUZZER });
  expect((await game()).revision).toBeGreaterThan(saved.revision);
});
