import { gameFiles } from '@dev/league/files/json';
import { openDatabase } from '@server/db/open';
import { startBackend, type Backend } from '@test/support/backend';
import {
  holdTableLock,
  terminateOtherConnections,
  waitForBlockedConnection,
} from '@test/support/databaseFaults';
import { waitUntil } from '@test/support/waitUntil';
import { afterTest, aServer, routesAt } from './harness';
import { GAME, idOf, OTHER_GAME, TONIGHT, withoutImportTimes } from './night';

const GAMES = [GAME, OTHER_GAME];
const EARLY_ACTION_COUNT = 100;
const EARLY_FILES = GAMES.flatMap((game) => gameFiles(game, EARLY_ACTION_COUNT));
// Each file is final, so no later file can hide the loss of an earlier one.
const FILES_DURING_FAULT = gameFiles(GAME);
const FILES_AFTER_FAULT = gameFiles(OTHER_GAME);

async function readAllRoutes(url: string) {
  const routes = routesAt(url);
  return withoutImportTimes({
    scores: await routes.games(TONIGHT),
    games: await Promise.all(GAMES.map((game) => routes.game(idOf(game)))),
    standings: await routes.standings(),
    team: await routes.team(GAME.box.homeTeam.teamId),
    players: await routes.players(),
  });
}

async function writeFiles(backend: Backend, files) {
  for (const { name, text } of files) await backend.write(name, text);
}

/** Starts both commands, and resolves once the server has cached the early files' replies. */
async function startLiveNight() {
  const backend = await startBackend({ RATE_LIMIT: String(Number.MAX_SAFE_INTEGER) });
  afterTest(backend.stop);
  await writeFiles(backend, EARLY_FILES);
  await waitUntil(async () => {
    const { games } = await readAllRoutes(backend.url);
    expect(games.at(-1).plays).toHaveLength(EARLY_ACTION_COUNT);
  });
  return backend;
}

describe('the server and import --watch end with the data of an undisturbed run', () => {
  it.each([
    ['PostgreSQL drops every connection', ({ db }) => terminateOtherConnections(db)],
    ['the server is killed and restarted', ({ backend }) => backend.restartServer('SIGKILL')],
    ['the importer is killed and restarted', ({ backend }) => backend.restartImporter('SIGKILL')],
  ])('when %s in the middle of a file', async (_, injectFault) => {
    const undisturbed = await aServer([
      ...EARLY_FILES,
      ...FILES_DURING_FAULT,
      ...FILES_AFTER_FAULT,
    ]);
    const expected = await readAllRoutes(undisturbed.url);
    const backend = await startLiveNight();
    const db = await openDatabase(backend.database.url);
    afterTest(() => db.destroy());

    await holdTableLock(db, 'players', async (lockHolder) => {
      await writeFiles(backend, FILES_DURING_FAULT);
      await waitForBlockedConnection(db);
      await injectFault({ backend, db: lockHolder });
    });
    await writeFiles(backend, FILES_AFTER_FAULT);

    await waitUntil(async () => expect(await readAllRoutes(backend.url)).toEqual(expected));
  });
});
