import { gameFiles } from '@dev/league/files/json';
import { waitUntil } from '@test/support/waitUntil';
import { aServer, connectStreamClient } from './harness';
import { boxFile, GAME, GAME_ID, TONIGHT } from './night';

function readChangedRoutes(server) {
  return Promise.all([
    server.game(GAME_ID),
    server.games(TONIGHT),
    server.standings(),
    server.team(GAME.box.homeTeam.teamId),
    server.team(GAME.box.awayTeam.teamId),
  ]);
}

/** Resolves once the game's end has invalidated the `cached` replies. */
async function startServerWithStaleReplies() {
  const server = await aServer(gameFiles(GAME, 50));
  const client = await connectStreamClient(server.url);
  const cached = await readChangedRoutes(server);
  await server.load(boxFile(GAME));
  await waitUntil(() => expect(client.lastGame()?.status).toBe('Final'));
  return { server, cached };
}

describe.each([
  ['stops', (proxy) => proxy.goAway()],
  ['hangs', (proxy) => proxy.stallQueries(/^/)],
])('when PostgreSQL %s just after a change', (_, injectFault) => {
  it('serves the last good replies', async () => {
    const { server, cached } = await startServerWithStaleReplies();

    injectFault(server.proxy);

    expect(await readChangedRoutes(server)).toEqual(cached);
  });

  it('answers a new value of since from the last good game', async () => {
    const { server, cached } = await startServerWithStaleReplies();
    const [{ game }] = cached;

    injectFault(server.proxy);

    expect(await server.game(GAME_ID, game.revision)).toMatchObject({
      game,
      playsFrom: 50,
      plays: [],
    });
  });
});

it('serves the change as soon as PostgreSQL is back', async () => {
  const { server } = await startServerWithStaleReplies();
  server.proxy.goAway();
  await readChangedRoutes(server);

  server.proxy.comeBack();

  expect((await server.game(GAME_ID)).game.status).toBe('Final');
  expect((await server.games(TONIGHT)).games).toMatchObject([{ status: 'Final' }]);
});

it('keeps the last good replies through a reconnection', async () => {
  const { server, cached } = await startServerWithStaleReplies();
  server.proxy.goAway();
  server.proxy.comeBack();
  await waitUntil(() => expect(server.logLines.join('')).toContain('notifications again'));

  server.proxy.goAway();

  expect(await readChangedRoutes(server)).toEqual(cached);
});
