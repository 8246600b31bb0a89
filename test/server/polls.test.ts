import { Agent } from 'node:http';
import { gameFiles } from '@dev/league/files/json';
import { getGamesDigest } from '@league/stream/gamePatch';
import { resync } from '@server/repair/resync';
import { waitUntil } from '@test/support/waitUntil';
import { rawReply } from '@test/support/wire';
import { afterTest, aServer } from './harness';
import { boxFile, GAME, GAME_ID, TONIGHT } from './night';

describe('a poll of /games with a digest', () => {
  async function startPolling() {
    const server = await aServer(gameFiles(GAME, 100));
    const digest = getGamesDigest(await server.games(TONIGHT));
    return { server, path: `/games?date=${TONIGHT}&days=1&digest=${digest}` };
  }

  it('gets an empty, uncacheable 204 if nothing changed', async () => {
    const { server, path } = await startPolling();
    expect(await rawReply(server.url, path)).toEqual({
      status: 204,
      headers: { 'cache-control': 'no-store', date: expect.any(String) },
      body: Buffer.alloc(0),
    });
  });

  it('gets CORS headers with its 204 if it names an origin', async () => {
    const { server, path } = await startPolling();
    const { headers } = await rawReply(server.url, path, { headers: { origin: 'http://app' } });
    expect(headers).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-expose-headers': 'Date',
    });
  });

  it('keeps its connection after a 204', async () => {
    const { server, path } = await startPolling();
    const agent = new Agent({ keepAlive: true, maxSockets: 1 });
    afterTest(() => agent.destroy());
    const createConnection = jest.spyOn(agent, 'createConnection');
    await Promise.all([1, 2, 3].map(() => rawReply(server.url, path, { agent })));
    expect(createConnection).toHaveBeenCalledTimes(1);
  });

  it('gets 204 after a change to plays alone', async () => {
    const { server, path } = await startPolling();
    await server.load(gameFiles(GAME, 110)[1]);
    await waitUntil(async () => expect((await server.game(GAME_ID)).plays).toHaveLength(110));
    expect(await server.statusOf(path)).toBe(204);
  });

  it.each([
    ['a score', (server) => server.load(boxFile(GAME, 120))],
    ['the generation', (server) => resync(server.db)],
  ])('gets 200 after %s changes', async (_, applyChange) => {
    const { server, path } = await startPolling();
    await applyChange(server);
    await waitUntil(async () => expect(await server.statusOf(path)).toBe(200));
  });
});

describe('a poll of /games/:id with a generation', () => {
  async function startPolling() {
    const server = await aServer(gameFiles(GAME, 100));
    const { game, generation } = await server.game(GAME_ID);
    const createPath = (sentGeneration = generation) =>
      `/games/${GAME_ID}?since=${game.revision}&generation=${sentGeneration}`;
    return { server, createPath };
  }

  it('gets 204 if nothing changed', async () => {
    const { server, createPath } = await startPolling();
    expect(await server.statusOf(createPath())).toBe(204);
  });

  it('gets the new plays', async () => {
    const { server, createPath } = await startPolling();
    await server.load(gameFiles(GAME, 103)[1]);
    await waitUntil(async () =>
      expect((await server.getJson(createPath())).body.playsFrom).toBe(100),
    );
  });

  it('gets the whole game if the generation is another', async () => {
    const { server, createPath } = await startPolling();
    expect((await server.getJson(createPath('older'))).body).toEqual(await server.game(GAME_ID));
  });
});
