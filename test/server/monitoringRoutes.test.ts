import times from 'lodash/times';
import { startServer } from '@server/http/startServer';
import { holdTableLock, waitForBlockedConnection } from '@test/support/databaseFaults';
import { waitUntil } from '@test/support/waitUntil';
import { afterTest, aServer, connectStreamClient, routesAt } from './harness';
import { boxFile, GAME, resultRows, TONIGHT } from './night';

const RESULTS = resultRows('0022400001,2024-11-12,BOS,NYK,90,100');

async function getProblemCodes(server) {
  return (await server.getJson('/status')).body.problems.map(({ code }) => code);
}

describe('GET /status', () => {
  it('answers 200 with the version of /health when there is no problem', async () => {
    const server = await aServer([RESULTS]);
    const { body: version } = await server.getJson('/health');

    expect(await server.getJson('/status')).toMatchObject({
      status: 200,
      headers: { 'cache-control': 'no-store' },
      body: { ...version, problems: [] },
    });
  });

  it('answers 503 with each problem', async () => {
    const server = await aServer();

    expect(await server.getJson('/status')).toMatchObject({
      status: 503,
      headers: { 'cache-control': 'no-store' },
      body: { problems: [{ code: 'empty-database', message: expect.any(String) }] },
    });
  });

  it('is current right after an import', async () => {
    const server = await aServer();
    expect(await getProblemCodes(server)).toEqual(['empty-database']);

    await server.load(RESULTS);

    expect(await getProblemCodes(server)).toEqual([]);
  });

  it('reports an unreachable database with the last known version', async () => {
    const server = await aServer([RESULTS]);
    const { body: version } = await server.getJson('/health');

    server.proxy.goAway();

    expect(await server.getJson('/status')).toMatchObject({ status: 503, body: version });
    expect(await getProblemCodes(server)).toContain('database-unavailable');
  });
});

it('keeps problems in the data out of /health', async () => {
  const server = await aServer();

  expect([await server.statusOf('/status'), await server.statusOf('/health')]).toEqual([503, 200]);
});

it.each(['/health', '/status'])(
  'shares database reads among concurrent requests for %s',
  async (path) => {
    const server = await aServer([RESULTS]);
    const initialReadCount = server.proxy.reads();
    await server.statusOf(path);
    const readsPerCheck = server.proxy.reads() - initialReadCount;

    const statuses = await holdTableLock(server.db, 'importClock', async () => {
      const pendingStatuses = times(100, () => server.statusOf(path));
      await waitForBlockedConnection(server.db);
      // Connections are accepted in order, so this one follows the 100.
      await server.statusOf('/nowhere');
      return pendingStatuses;
    });

    expect(new Set(await Promise.all(statuses))).toEqual(new Set([200]));
    expect(server.proxy.reads() - initialReadCount).toBeLessThanOrEqual(5 * readsPerCheck);
  },
);

describe('behind a pooler that drops notifications', () => {
  async function startServerBehindPooler() {
    const { proxy, load } = await aServer([RESULTS]);
    proxy.dropNotifications();
    const { url, close } = await startServer(proxy.url, { port: 0 });
    afterTest(close);
    return { ...routesAt(url), url, proxy, load };
  }

  it('reports the fault from the first request on', async () => {
    const server = await startServerBehindPooler();

    expect(await server.getJson('/health')).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining('transaction pooler') },
    });
    expect(await getProblemCodes(server)).toEqual(['notifications-missing']);
  });

  it('still delivers changes', async () => {
    const server = await startServerBehindPooler();
    const client = await connectStreamClient(server.url);
    await server.games(TONIGHT);

    await server.load(boxFile(GAME));

    await waitUntil(() => expect(client.lastGame()?.status).toBe('Final'));
    expect((await server.games(TONIGHT)).games).toEqual([client.lastGame()]);
  });
});

it('fails /health only for as long as notifications are dropped', async () => {
  const server = await aServer();

  server.proxy.dropNotifications();
  await waitUntil(async () => expect(await server.statusOf('/health')).toBe(503));

  server.proxy.relayNotifications();
  await waitUntil(async () => expect(await server.statusOf('/health')).toBe(200));
});
