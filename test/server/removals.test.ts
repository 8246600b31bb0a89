import { gameFiles } from '@dev/league/files/json';
import { removeGame } from '@server/repair/remove';
import { waitUntil } from '@test/support/waitUntil';
import { aServer, connectStreamClient } from './harness';
import { boxFile, GAME, GAME_ID, OTHER_GAME, TONIGHT } from './night';

it('streams the id of a removed game', async () => {
  const server = await aServer(gameFiles(GAME, 50));
  const client = await connectStreamClient(server.url);

  await removeGame(server.db, GAME_ID);

  await waitUntil(() => expect(client.messages).toHaveLength(1));
  const { updatedAt } = await server.games(TONIGHT);
  expect(client.messages).toMatchObject([{ removed: { gameIds: [GAME_ID], updatedAt } }]);
});

it('does not repeat a removal in later messages', async () => {
  const server = await aServer(gameFiles(GAME, 50));
  const client = await connectStreamClient(server.url);
  await removeGame(server.db, GAME_ID);
  await waitUntil(() => expect(client.messages).toHaveLength(1));

  await server.load(boxFile(OTHER_GAME, 50));

  await waitUntil(() => expect(client.messages).toHaveLength(2));
  expect(client.messages[1]).not.toHaveProperty('removed');
});

it("invalidates a removed game's replies when the notification was lost", async () => {
  const server = await aServer(gameFiles(GAME, 50));
  const client = await connectStreamClient(server.url);
  const { revision } = (await server.game(GAME_ID)).game;
  await server.game(GAME_ID, revision);

  server.proxy.dropNotifications(new RegExp(String(GAME_ID)));
  await removeGame(server.db, GAME_ID);
  await server.load(boxFile(OTHER_GAME, 50));

  await waitUntil(() =>
    expect(client.messages).toMatchObject([{ removed: { gameIds: [GAME_ID] } }]),
  );
  expect(await server.game(GAME_ID)).toBeNull();
  expect(await server.game(GAME_ID, revision)).toBeNull();
});

it('replaces the players and plays of a game that is restored with no box score', async () => {
  const server = await aServer(gameFiles(GAME, 50));
  const { revision } = (await server.game(GAME_ID)).game;

  await removeGame(server.db, GAME_ID);
  await server.load(boxFile(GAME, 0), gameFiles(GAME, 20)[1]);

  await waitUntil(async () => expect((await server.game(GAME_ID)).plays).toHaveLength(20));
  expect(await server.game(GAME_ID, revision)).toMatchObject({ players: [], playsFrom: 0 });
});
