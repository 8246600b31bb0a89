import path from 'node:path';
import { sql } from 'kysely';
import range from 'lodash/range';
import { openDatabase } from '@server/db/open';
import { watchPaths } from '@server/importer/watchPaths';
import { aBoxScore, anInjuryReport, aPlayByPlay } from '@test/fixtures/leagueFiles';
import { aFinalGame, aGame, aLiveGame } from '@test/fixtures/model';
import {
  holdTableLock,
  terminateOtherConnections,
  waitForBlockedConnection,
} from '@test/support/databaseFaults';
import { waitUntil } from '@test/support/waitUntil';
import { setUpFolder, setUpLeague } from './harness';
import { PLAYS } from './samples';

const cleanups: (() => Promise<unknown>)[] = [];
afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
});

const league = setUpLeague();
const directory = setUpFolder();

async function startWatch(db = league.db()) {
  const importedNames: string[] = [];
  const onError = jest.fn();
  const onResult = (file: string) => void importedNames.push(path.basename(file));
  const watch = await watchPaths(db, [directory.path()], { onResult, onError });
  cleanups.push(watch.close);
  return { importedNames, onError };
}

describe('behind 500 archive files', () => {
  const ARCHIVE_TIP = '2024-01-10T00:30:00.000Z';

  beforeEach(async () => {
    for (const id of range(22300001, 22300501)) {
      await directory.write(`${id}.json`, aBoxScore(aFinalGame({ id, tipTime: ARCHIVE_TIP })), 60);
    }
  });

  it.each([
    ['a live box score', aBoxScore(aLiveGame({ id: 22300999, tipTime: ARCHIVE_TIP }))],
    ['the plays of a live game', aPlayByPlay(PLAYS)],
    ['the Final of a live game', aBoxScore(aFinalGame({ tipTime: ARCHIVE_TIP }))],
    ['a game of today', aBoxScore(aGame({ id: 22600999, tipTime: new Date().toISOString() }))],
  ])('%s is imported first', async (_, text) => {
    await league.put(aBoxScore(aLiveGame({ tipTime: ARCHIVE_TIP })));
    await directory.write('urgent.json', text, 1);
    const { importedNames } = await startWatch();
    await waitUntil(() => expect(importedNames).not.toEqual([]));
    expect(importedNames[0]).toBe('urgent.json');
  });

  it('a live file that arrives during the import overtakes them', async () => {
    const { importedNames } = await holdTableLock(league.db(), 'lines', async () => {
      const watch = await startWatch();
      await waitForBlockedConnection(league.db());
      await directory.write('live.json', aBoxScore(aLiveGame()));
      return watch;
    });
    await waitUntil(() => expect(importedNames).toContain('live.json'));
    expect(importedNames.indexOf('live.json')).toBeLessThan(100);
  });
});

it('imports injury reports in order after the database was read-only', async () => {
  const setReadOnly = (isReadOnly: boolean) =>
    league
      .db()
      .transaction()
      .setAccessMode('read write')
      .execute(async (db) => {
        const name = sql.raw(new URL(league.url()).pathname.slice(1));
        const value = sql.lit(isReadOnly);
        await sql`alter database ${name} set default_transaction_read_only = ${value}`.execute(db);
      })
      // The setting applies only to new connections.
      .then(() => terminateOtherConnections(league.db()));
  const createReport = (status: string) =>
    anInjuryReport(['2026-02-08', 'BOS', 'Quill, Marlon', status, 'Knee']);

  const watcherDb = await openDatabase(league.url());
  cleanups.push(() => watcherDb.destroy());
  const { importedNames, onError } = await startWatch(watcherDb);
  await setReadOnly(true);
  await directory.write('earlier.csv', createReport('Questionable'));
  await waitUntil(() => expect(String(onError.mock.lastCall)).toContain('read-only'));
  await setReadOnly(false);
  await directory.write('later.csv', createReport('Out'));

  await waitUntil(() => expect([...new Set(importedNames)]).toEqual(['earlier.csv', 'later.csv']));
  expect(await league.updates()).toMatchObject([{ severity: 'Out' }]);
});
