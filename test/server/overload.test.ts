import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { gameFiles } from '@dev/league/files/json';
import { addDays } from '@league/calendar';
import * as encodings from '@server/http/encodings';
import { waitUntil } from '@test/support/waitUntil';
import { aServer, connectStreamClient } from './harness';
import { boxFile, GAME, GAME_ID, TONIGHT } from './night';

const DATE_STRIP_START = addDays(TONIGHT, -8);

const createDatePaths = (count: number) =>
  range(count).map((offset) => `/games?date=${addDays('1980-01-01', offset)}`);
const createGamePaths = (count: number) =>
  range(count).map((serial) => `/games/${29900000 + serial}`);
const createPreviewPaths = (count: number) =>
  createGamePaths(count).map((path) => `${path}/preview`);

/** Returns the distinct statuses. Batches keep the sockets under a default `ulimit -n`. */
async function requestAll(server, paths: string[]) {
  const statuses = [];
  for (const batch of chunk(paths, 50))
    statuses.push(...(await Promise.all(batch.map(server.statusOf))));
  return [...new Set(statuses)];
}

async function readRevision(db) {
  return (await db.selectFrom('games').select('revision').executeTakeFirstOrThrow()).revision;
}

afterEach(() => void jest.restoreAllMocks());

describe('requests with distinct values of since', () => {
  it('are compressed once if they have the same reply', async () => {
    const server = await aServer(gameFiles(GAME));
    const compressBody = jest.spyOn(encodings, 'compressBody');
    const paths = range(1000).map((since) => `/games/${GAME_ID}?since=${since}`);

    expect(await requestAll(server, paths)).toEqual([200]);
    expect(compressBody).toHaveBeenCalledTimes(1);
  });

  /** Requests 20 different large deltas, whose compression blocks until `unblock` is called. */
  async function requestLargeDeltas() {
    const server = await aServer(gameFiles(GAME, 10));
    const client = await connectStreamClient(server.url);
    const paths = [];
    for (const actionCount of range(11, 31)) {
      paths.push(`/games/${GAME_ID}?since=${await readRevision(server.db)}`);
      await server.load(gameFiles(GAME, actionCount)[1]);
    }
    await server.load(...gameFiles(GAME, 400).reverse());
    const revision = await readRevision(server.db);
    await waitUntil(() => expect(client.lastGame()?.revision).toBe(revision));

    const { compressBody } = encodings;
    const blockedBodies = [];
    let unblock;
    const unblocked = new Promise((resolve) => (unblock = resolve));
    jest.spyOn(encodings, 'compressBody').mockImplementation(async (body) => {
      const { playsFrom, plays } = JSON.parse(body.toString());
      if (playsFrom > 0 && plays.length > 0) {
        blockedBodies.push(body);
        await unblocked;
      }
      return compressBody(body);
    });
    const statuses = requestAll(server, paths);
    await waitUntil(() => expect(blockedBodies).not.toEqual([]));
    return { server, revision, statuses, blockedBodies, unblock };
  }

  it('are compressed one at a time if their replies are large', async () => {
    const { statuses, blockedBodies, unblock } = await requestLargeDeltas();

    expect(blockedBodies).toHaveLength(1);

    unblock();
    expect(await statuses).toEqual([200]);
    expect(blockedBodies).toHaveLength(20);
  });

  it('do not delay a client that opens or follows the live game', async () => {
    const { server, revision, statuses, unblock } = await requestLargeDeltas();

    expect((await server.game(GAME_ID)).plays).toHaveLength(400);
    expect((await server.game(GAME_ID, revision)).playsFrom).toBe(400);

    unblock();
    await statuses;
  });
});

describe.each([
  ['distinct dates', createDatePaths(30), /1980-\d\d-\d\d/],
  ['distinct game ids', createGamePaths(30), /299000\d\d/],
  ['distinct previews', createPreviewPaths(30), /299000\d\d/],
  ['/status requests', Array(30).fill('/status'), /refused_files/],
])('during a flood of %s whose queries never finish', (_, paths, floodQuery) => {
  async function importDuringFlood() {
    const server = await aServer([boxFile(GAME, 50)]);
    const client = await connectStreamClient(server.url);
    server.proxy.stallQueries(floodQuery);
    void Promise.allSettled(paths.map(server.statusOf));
    await waitUntil(() => expect(server.proxy.getStalledQueryCount()).toBeGreaterThan(0));
    await server.load(boxFile(GAME, 100));
    return { server, client, revision: await readRevision(server.db) };
  }

  it('a change is broadcast', async () => {
    const { client, revision } = await importDuringFlood();

    await waitUntil(() => expect(client.lastGame()).toMatchObject({ revision }));
  });

  it("a live game's replies are read", async () => {
    const { server, revision } = await importDuringFlood();

    expect((await server.game(GAME_ID)).game).toMatchObject({ revision });
    expect((await server.preview(GAME_ID)).game).toMatchObject({ revision });
    expect((await server.games(TONIGHT)).games).toMatchObject([{ revision }]);
    expect((await server.games(DATE_STRIP_START, 17)).games).toMatchObject([{ revision }]);
  });
});

it.each([
  ['dates', createDatePaths(2100)],
  ['game ids', createGamePaths(250)],
])("keeps a live game's replies cached while distinct %s overflow the cache", async (_, paths) => {
  const server = await aServer([boxFile(GAME, 50)]);
  const livePaths = [
    `/games/${GAME_ID}`,
    `/games/${GAME_ID}/preview`,
    `/games?date=${TONIGHT}&days=1`,
    `/games?date=${DATE_STRIP_START}&days=17`,
  ];
  await requestAll(server, livePaths);

  await requestAll(server, paths);
  server.proxy.goAway();

  expect(await server.statusOf(paths[0])).toBe(503);
  expect(await requestAll(server, livePaths)).toEqual([200]);
});
