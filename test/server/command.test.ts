import { once } from 'node:events';
import { connect } from 'node:net';
import noop from 'lodash/noop';
import { gameFiles } from '@dev/league/files/json';
import { startBackend } from '@test/support/backend';
import { startCommand } from '@test/support/commands';
import { holdTableLock, waitForBlockedConnection } from '@test/support/databaseFaults';
import { waitUntil } from '@test/support/waitUntil';
import { rawReply } from '@test/support/wire';
import { afterTest, aLeague, aServer, connectStreamClient, routesAt } from './harness';
import { boxFile, GAME, GAME_ID, TONIGHT } from './night';

it('ends cleanly on SIGTERM, even with a client that never hangs up, having logged no fan', async () => {
  const server = await (await aLeague()).serve();
  const straggler = connect(Number(new URL(server.url).port), '127.0.0.1').on('error', noop);
  await once(straggler, 'connect');
  straggler.write('GET /health HTTP/1.1\r\n');
  const fan = await connectStreamClient(server.url);
  const dropped = new Promise((resolve) => fan.socket.once('disconnect', resolve));
  for (const path of ['/players', '/games?date=soon', '/nowhere']) {
    await rawReply(server.url, path, { headers: { 'user-agent': 'a fan' } });
  }

  expect(await server.stop('SIGTERM')).toBe(0);
  expect(await dropped).toBe('transport close');
  expect(JSON.parse(server.output())).toEqual({
    level: 'info',
    time: expect.any(String),
    msg: `Rimlight is serving at ${server.url}`,
  });
});

it('completes a request that is in flight at SIGTERM', async () => {
  const { db, serve } = await aLeague();
  const server = await serve();
  const fan = await connectStreamClient(server.url);

  const { pendingReply } = await holdTableLock(db, 'players', async () => {
    const pendingReply = rawReply(server.url, '/players');
    await waitForBlockedConnection(db);
    process.kill(server.pid, 'SIGTERM');
    // Closing the stream is the first step of the shutdown.
    await waitUntil(() => expect(fan.socket.connected).toBe(false));
    return { pendingReply };
  });

  expect((await pendingReply).status).toBe(200);
});

it.each(['SIGTERM', 'SIGKILL'] as const)(
  'takes fans back after %s, and still knows the revisions that they hold',
  async (signal) => {
    const backend = await startBackend();
    afterTest(backend.stop);
    const routes = routesAt(backend.url);
    const fan = await connectStreamClient(backend.url);
    const play = (count?: number) =>
      Promise.all(gameFiles(GAME, count).map(({ name, text }) => backend.write(name, text)));

    await play(100);
    await waitUntil(async () => expect((await routes.game(GAME_ID)).plays).toHaveLength(100));
    const { revision } = (await routes.game(GAME_ID)).game;

    await backend.stopServer(signal);
    await play(110);
    await backend.restartServer();
    await waitUntil(async () => {
      const { playsFrom, plays } = await routes.game(GAME_ID, revision);
      expect([playsFrom, plays.length, fan.socket.connected]).toEqual([100, 10, true]);
    });

    await play();
    await waitUntil(() => expect(fan.lastGame()?.status).toBe('Final'));
  },
);

it('delivers every change, and the same replies, from two processes on one database', async () => {
  const league = await aLeague();
  const servers = await Promise.all([league.serve(), league.serve()]);
  const fans = await Promise.all(servers.map(({ url }) => connectStreamClient(url)));

  for (const [index, count] of [50, 150, 250, undefined].entries()) {
    await league.load(boxFile(GAME, count));
    await waitUntil(() => fans.forEach((fan) => expect(fan.messages).toHaveLength(index + 1)));
    for (const { url } of servers) {
      expect((await routesAt(url).games(TONIGHT)).games).toEqual([fans[0].lastGame()]);
    }
  }
  expect(fans[1].messages).toEqual(fans[0].messages);
});

it('says in one line what to set when it cannot start', async () => {
  const { url, databaseUrl, proxy } = await aServer();
  proxy.goAway();
  const failures = [
    [{ DATABASE_URL: '' }, /set DATABASE_URL/],
    [{ DATABASE_URL: proxy.url }, /^Cannot reach PostgreSQL.*set DATABASE_URL/],
    [{ PORT: new URL(url).port }, /^Cannot listen.*set HOST or PORT/],
    [{ PORT: 'web' }, /^PORT must be a whole number/],
  ] as const;

  for (const [settings, message] of failures) {
    const environment = { DATABASE_URL: databaseUrl, HOST: '127.0.0.1', ...settings };
    const command = startCommand('server/serve.ts', [], environment);
    expect(await command.exited).toBe(1);
    expect(JSON.parse(command.output())).toEqual({
      level: 'fatal',
      time: expect.any(String),
      msg: expect.stringMatching(message),
    });
  }
});
