import { rm, utimes } from 'node:fs/promises';
import * as fc from 'fast-check';
import difference from 'lodash/difference';
import once from 'lodash/once';
import uniqBy from 'lodash/uniqBy';
import { gameResource } from '@/store/gameDetail';
import { useLedger } from '@/store/ledger';
import { refreshResource } from '@/store/query/requests';
import { getEntry, type Resource } from '@/store/replies';
import { playersResource, standingsResource, updatesResource } from '@/store/resources';
import { getCachedGames } from '@/store/scoreboard';
import { HOUR, MINUTE } from '@league/calendar';
import { importPaths } from '@server/importer/importPaths';
import { connectApp } from '@test/alerts/support/connectApp';
import { setUpFolder } from '@test/importer/harness';
import { withoutImportTimes } from '@test/server/night';
import { dumpServedData } from '@test/support/leagueTables';
import { waitUntil } from '@test/support/waitUntil';
import { RIGHT_FILES, START_TIME, TONIGHT_GAME_IDS, WRONG_FILES } from './night';

type Connection = Awaited<ReturnType<typeof connectApp>>;

const NIGHT_COUNT = Number(process.env.REPAIR_NIGHTS ?? 8);

const directory = setUpFolder();

async function writeFile(name: string, text: string, minute: number) {
  const modifiedAt = new Date(START_TIME - HOUR + minute * MINUTE);
  await utimes(await directory.write(name, text), modifiedAt, modifiedAt);
}

const importDirectory = ({ server }: Connection) => importPaths(server.db, [directory.path()]);

/** Games and updates arrive by stream alone. The rest is requested, as its screens would. */
async function readAppState({ app }: Connection) {
  const resources = [standingsResource, playersResource, ...TONIGHT_GAME_IDS.map(gameResource)];
  const replies = [];
  for (const resource of resources as Resource<unknown>[]) {
    await app.runAction(() => refreshResource(app.services.league, resource));
    replies.push(getEntry(resource).data);
  }
  const { byId, milestones } = getCachedGames();
  return withoutImportTimes({ byId, milestones, updates: getEntry(updatesResource).data, replies });
}

const runCleanImport = once(async () => {
  const connection = await connectApp();
  await importDirectory(connection);
  await waitUntil(() => expect(getEntry(updatesResource).data?.updates).not.toEqual([]));
  await connection.app.refreshLeague();
  const clean = {
    database: await dumpServedData(connection.server.db),
    app: await readAppState(connection),
    alertIds: await connection.gateway.pendingIds(),
  };
  await connection.app.quit();
  expect(clean.database.games).toHaveLength(10);
  expect(clean.alertIds).not.toEqual([]);
  return clean;
});

// `minute` positions a wrong file before, among or after the right ones.
const timedWrongFile = fc.record({
  file: fc.constantFrom(...WRONG_FILES),
  minute: fc.integer({ min: -1, max: 2 * RIGHT_FILES.length }),
});
const NIGHTS = fc.sample(fc.array(timedWrongFile, { minLength: 1, maxLength: 12, size: 'max' }), {
  seed: 10,
  numRuns: NIGHT_COUNT,
  unbiased: true,
});

it.each(NIGHTS.map((wrongFiles) => ({ wrongFiles })))(
  'night %# equals a clean import once the items of its wrong files are removed',
  async ({ wrongFiles }) => {
    for (const [index, { text }] of RIGHT_FILES.entries())
      await writeFile(`right/${index}`, text, index);
    const clean = await runCleanImport();

    const connection = await connectApp();
    const { server, gateway } = connection;
    for (const [index, { file, minute }] of wrongFiles.entries()) {
      await writeFile(`wrong/${index} ${file.label}`, file.text, minute + 0.5);
    }
    await importDirectory(connection);
    await readAppState(connection);

    await rm(directory.path('wrong'), { recursive: true });
    for (const { file } of uniqBy(wrongFiles, 'file.item')) await file.remove(server.db);
    expect(await importDirectory(connection)).toMatchObject({ refused: 0 });

    expect(await dumpServedData(server.db)).toEqual(clean.database);
    await waitUntil(async () => expect(await readAppState(connection)).toEqual(clean.app));
    // An alert that wrong data has already raised stays spent.
    const expectedAlertIds = difference(clean.alertIds, Object.keys(useLedger.getState().history));
    // A game whose wrong Final alerted has a reminder for its real end, under another id.
    const pendingIds = (await gateway.pendingIds()).filter((id) => !id.endsWith(':resumed'));
    expect(pendingIds.sort()).toEqual(expectedAlertIds.sort());
  },
);
