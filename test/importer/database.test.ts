import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Client } from 'pg';
import { openDatabase } from '@server/db/open';
import { readGameDetail } from '@server/db/read/gameDetail';
import { readPlayer } from '@server/db/read/player';
import { inSnapshot } from '@server/db/read/snapshot';
import type { Database } from '@server/db/schema';
import { startServer } from '@server/http/startServer';
import { importContent } from '@server/importer/importContent';
import { aBoxScore, aRosterFile } from '@test/fixtures/leagueFiles';
import { aFinalGame, aGame, aLiveGame, DEN, GAME_ID } from '@test/fixtures/model';
import { createTestDatabase, type TestDatabase } from '@test/support/database';
import { dumpServedData } from '@test/support/leagueTables';
import { ARENA, buildDetailedBoxScore, TEAM_STATS } from './detailedSamples';
import { setNow } from './harness';
import { BUZZER, SAMPLES } from './samples';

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

const readSample = (name: string) => readFile(path.join(__dirname, name), 'utf8');

async function runSql(statements: string) {
  const client = new Client(database.url);
  await client.connect();
  return client.query(statements).finally(() => client.end());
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

describe('a database saved by the first version', () => {
  const readGame = (db: Database, id = GAME_ID) =>
    db.selectFrom('games').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

  beforeEach(async () => {
    setNow('2027-01-14T00:00:00Z');
    await runSql(await readSample('firstVersion.sql'));
  });
  afterEach(() => jest.restoreAllMocks());

  it('gives every reply that the first version gave', async () => {
    const expectedReplies = JSON.parse(await readSample('firstVersionReplies.json'));
    const server = await startServer(database.url, { port: 0 });
    try {
      for (const [route, expected] of Object.entries<object>(expectedReplies)) {
        expect(await (await fetch(server.url + route)).json()).toMatchObject(expected);
      }
    } finally {
      await server.close();
    }
  });

  it('marks a final box score as final', async () => {
    expect((await readGame(await open())).boxScoreAt).toEqual({
      period: 4,
      clock: '',
      final: true,
    });
  });

  it.each([
    [480, '8:00'],
    [17, '0:17'],
    [5.2, '0:05.2'],
  ])('marks a box score with %d seconds left as trailing', async (secondsLeft, clock) => {
    const progress = JSON.stringify({ final: false, secondsLeft });
    await runSql(`
      update game_evidence
      set evidence = jsonb_set(
        evidence, '{reports,2,progress}', evidence#>'{reports,2,progress}' || '${progress}'
      )
      where game_id = ${GAME_ID}
    `);
    expect((await readGame(await open())).boxScoreAt).toEqual({ period: 4, clock, final: false });
  });

  it('ignores an outdated file', async () => {
    const db = await open();
    const saved = await readGame(db);
    await importContent(db, 'stale', aBoxScore(aLiveGame()));
    expect(await readGame(db)).toEqual(saved);
  });

  it('takes a correction in a new revision', async () => {
    const db = await open();
    const saved = await readGame(db);
    await importContent(db, 'correction', aBoxScore(aFinalGame({ homeScore: 100 })));
    expect(await readGame(db)).toMatchObject({ homeScore: 100, endedAt: BUZZER });
    expect((await readGame(db)).revision).toBeGreaterThan(saved.revision);
  });

  it('keeps a postponement against a new listing for its date', async () => {
    const db = await open();
    await importContent(db, 'pre-game', aBoxScore(aGame({ id: 22600503 })));
    expect((await readGame(db, 22600503)).status).toBe('Postponed');
  });
});

it('keeps every value of fourthVersion.sql through the later migrations', async () => {
  const sample = await readSample('fourthVersion.sql');
  const tables = [...sample.matchAll(/^CREATE TABLE public\.(?!kysely)(\w+)/gm)];
  const readTables = async () => {
    const results = await runSql(
      tables.map(([, name]) => `table ${name} order by ${name}::text`).join(';'),
    );
    return results.map(({ rows }) => rows);
  };
  await runSql(sample);
  const expected = await readTables();
  await open();
  expect(await readTables()).toMatchObject(expected);
});

const DATABASE_SAMPLES = [
  'firstVersion.sql',
  'secondVersion.sql',
  'thirdVersion.sql',
  'fourthVersion.sql',
];

describe.each(DATABASE_SAMPLES)('the database of %s', (sampleName) => {
  beforeEach(async () => {
    setNow('2027-01-14T00:00:00Z');
    await runSql(await readSample(sampleName));
  });
  afterEach(() => jest.restoreAllMocks());

  it('moves a stored injury with its player, under the same id', async () => {
    const db = await open();
    const injury = db.selectFrom('updates').selectAll().where('playerId', '=', 102);
    const saved = await injury.executeTakeFirstOrThrow();
    await importContent(db, 'trade', aRosterFile(['DEN', 102, 'Eli', 'Marsh Jr.', '0', 'F-C']));
    expect(await injury.execute()).toEqual([{ ...saved, teamId: DEN }]);
  });

  it('averages its final box scores without reading them again', async () => {
    const { reply } = await inSnapshot(await open(), (snapshot) => readPlayer(snapshot, 101));
    expect(reply).toMatchObject({
      seasons: [{ season: '2026-27', gamesPlayed: 1, perGame: { min: 30, pts: 12, reb: 11 } }],
      games: [{ gameId: GAME_ID }],
    });
  });

  it('reads its files again without changing a stored value', async () => {
    const db = await open();
    const { boxScores, ...saved } = await dumpServedData(db);
    for (const [name, text] of Object.entries(SAMPLES)) {
      const { outcome } = await importContent(db, name, text, { modifiedAt: Date.parse(BUZZER) });
      expect(outcome).not.toBe('unchanged');
    }
    expect(await dumpServedData(db)).toMatchObject(saved);
  });

  const lacksPlayTypes = sampleName !== 'fourthVersion.sql';
  describe.each([
    ...(lacksPlayTypes ? [['playByPlay', SAMPLES.playByPlay, 'plays[0].type', '2pt']] : []),
    ['boxScore', buildDetailedBoxScore(aFinalGame()), 'teamStats.away', TEAM_STATS],
    ['boxScore', buildDetailedBoxScore(aFinalGame()), 'arena', ARENA],
  ])('after its %s file is read again', (name, text, field, expected) => {
    const readReply = async (db: Database) =>
      (await inSnapshot(db, (snapshot) => readGameDetail(snapshot, GAME_ID))).whole!;

    it(`has ${field} in a new revision`, async () => {
      const db = await open();
      const saved = await readReply(db);
      await importContent(db, name, text, { modifiedAt: Date.parse(BUZZER) });
      const reply = await readReply(db);
      expect(reply).toHaveProperty(field, expected);
      expect(reply.game.revision).toBeGreaterThan(saved.game.revision);
    });
  });
});
