import { sql } from 'kysely';
import range from 'lodash/range';
import { gameFiles } from '@dev/league/files/json';
import { CHANGES_CHANNEL } from '@server/db/changes';
import { terminateOtherConnections } from '@test/support/databaseFaults';
import { waitUntil } from '@test/support/waitUntil';
import { rawReply } from '@test/support/wire';
import { aServer, connectStreamClient } from './harness';
import { boxFile, GAME, GAME_ID, TONIGHT, TRADE, withoutImportTimes } from './night';

it('serves what it has while the database is away, and says 503 for the rest', async () => {
  const server = await aServer([boxFile(GAME, 50)]);
  const cached = await server.games(TONIGHT);
  expect(await server.statusOf('/health')).toBe(200);

  server.proxy.goAway();
  expect(await server.statusOf('/health')).toBe(503);
  expect(await server.games(TONIGHT)).toEqual(cached);
  const { status, headers, body } = await rawReply(server.url, '/standings');
  expect([status, headers['cache-control']]).toEqual([503, 'no-store']);
  expect(JSON.parse(body.toString())).toEqual({ message: expect.stringContaining('database') });

  server.proxy.comeBack();
  await waitUntil(async () => expect(await server.statusOf('/health')).toBe(200));
  expect(await server.statusOf('/standings')).toBe(200);
});

it('catches up its cache and its fans on what changed during an outage', async () => {
  const server = await aServer([boxFile(GAME, 50)]);
  const fan = await connectStreamClient(server.url);
  await server.games(TONIGHT);

  server.proxy.goAway();
  await server.load(boxFile(GAME), TRADE);
  server.proxy.comeBack();

  await waitUntil(() => expect(fan.messages.at(-1)?.updates?.changed).toHaveLength(1));
  expect(fan.lastGame()?.status).toBe('Final');
  expect((await server.games(TONIGHT)).games).toEqual([fan.lastGame()]);
});

it('notices connections that have gone silent', async () => {
  const server = await aServer([boxFile(GAME, 50)]);
  const fan = await connectStreamClient(server.url);

  server.proxy.stallConnections();
  await server.load(boxFile(GAME));
  expect(await server.statusOf('/standings')).toBe(503);

  await waitUntil(() => expect(fan.lastGame()?.status).toBe('Final'));
  expect((await server.standings()).standings).toHaveLength(30);
});

it('ends a night of dropped connections with the same data as an undisturbed one', async () => {
  const calm = await aServer(gameFiles(GAME));
  const server = await aServer(gameFiles(GAME, 10));
  const fan = await connectStreamClient(server.url);

  for (const count of [...range(100, 500, 100), GAME.actions.length]) {
    await waitUntil(() => server.game(GAME_ID));
    await terminateOtherConnections(server.db);
    await waitUntil(() => server.load(...gameFiles(GAME, count)));
  }

  const expected = withoutImportTimes(await calm.game(GAME_ID));
  await waitUntil(async () => {
    const reply = await server.game(GAME_ID);
    expect(withoutImportTimes(reply)).toEqual(expected);
    expect(withoutImportTimes(fan.lastGame()!)).toEqual(expected.game);
  });
});

it('invalidates its cache on a notification that it cannot read', async () => {
  const server = await aServer([TRADE]);
  expect((await server.updates()).updates).toHaveLength(1);

  await sql`delete from updates; notify ${sql.id(CHANGES_CHANNEL)}`.execute(server.db);
  await waitUntil(async () => expect((await server.updates()).updates).toEqual([]));
});
