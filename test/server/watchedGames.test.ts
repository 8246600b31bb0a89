import range from 'lodash/range';
import { gameFiles, scheduleFile } from '@dev/league/files/json';
import { expandDetailPatch } from '@league/stream/detailPatch';
import { resync } from '@server/repair/resync';
import { waitUntil } from '@test/support/waitUntil';
import { aServer, connectStreamClient } from './harness';
import { boxFile, GAME, GAME_ID, idOf, OTHER_GAME } from './night';

const createPlayFile = (actionCount: number) => gameFiles(GAME, actionCount)[1];

/** Resolves once the client has its first `game` event, which has no `base`. */
async function watchGame() {
  const server = await aServer([...gameFiles(GAME, 100), ...gameFiles(OTHER_GAME, 100)]);
  const client = await connectStreamClient(server.url);
  client.socket.emit('watch', [GAME_ID]);
  await server.load(createPlayFile(101));
  await waitUntil(() => expect(client.detailPatches).toHaveLength(1));

  async function waitForNextPatch() {
    await waitUntil(() => expect(client.detailPatches[1]).toBeDefined());
    return client.detailPatches[1];
  }
  return { server, client, cached: await server.game(GAME_ID), waitForNextPatch };
}

it('sends only the new plays', async () => {
  const { server, cached, waitForNextPatch } = await watchGame();
  await server.load(createPlayFile(103));
  expect(await waitForNextPatch()).toEqual({
    id: GAME_ID,
    revision: expect.any(Number),
    base: cached.game.revision,
    playsFrom: 101,
    plays: [expect.anything(), expect.anything()],
  });
});

it('sends only the changed lines', async () => {
  const { server, cached, waitForNextPatch } = await watchGame();
  await server.load(boxFile(GAME, 104));
  const patch = await waitForNextPatch();
  expect(Object.keys(patch.lines!).length).toBeLessThan(cached.lines.length / 2);
  expect(expandDetailPatch(cached, patch)?.lines).toEqual((await server.game(GAME_ID)).lines);
});

it('sends only the revision after a large change', async () => {
  const { server, waitForNextPatch } = await watchGame();
  await server.load(createPlayFile(300));
  expect(await waitForNextPatch()).toEqual({ id: GAME_ID, revision: expect.any(Number) });
});

it('sends only the revision of a game that has no stats', async () => {
  const server = await aServer([scheduleFile([GAME])]);
  const client = await connectStreamClient(server.url);
  client.socket.emit('watch', [GAME_ID]);
  await server.load(boxFile(GAME, 0));
  const { revision } = (await server.preview(GAME_ID)).game;
  await waitUntil(() => expect(client.detailPatches).toEqual([{ id: GAME_ID, revision }]));
});

it('sends only the revision if the game cannot be read', async () => {
  const { server, cached, waitForNextPatch } = await watchGame();
  server.proxy.stallQueries(/play_lists/);
  await server.load(createPlayFile(103));
  const patch = await waitForNextPatch();
  expect(Object.keys(patch)).toEqual(['id', 'revision']);
  expect(patch.revision).toBeGreaterThan(cached.game.revision);
});

it('bases no patch on a copy from an earlier generation', async () => {
  const { server, client, waitForNextPatch } = await watchGame();
  await resync(server.db);
  await waitUntil(() => expect(client.syncs).toHaveLength(2));
  await server.load(createPlayFile(103));
  expect(await waitForNextPatch()).not.toHaveProperty('base');
});

it('stops sending a game that the next `watch` omits', async () => {
  const { server, client, waitForNextPatch } = await watchGame();
  client.socket.emit('watch', [idOf(OTHER_GAME)]);
  await server.load(boxFile(GAME, 110), boxFile(OTHER_GAME, 110));
  expect(await waitForNextPatch()).toMatchObject({ id: idOf(OTHER_GAME) });
});

it('ignores an invalid `watch`', async () => {
  const { server, client, waitForNextPatch } = await watchGame();
  for (const payload of [null, 'all', ['1'], range(31)]) client.socket.emit('watch', payload);
  await server.load(createPlayFile(103));
  expect(await waitForNextPatch()).toMatchObject({ id: GAME_ID });
});
