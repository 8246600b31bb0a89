import range from 'lodash/range';
import { resultsFile } from '@dev/league/files/csv';
import { gameFiles, scheduleFile } from '@dev/league/files/json';
import { drawResults } from '@dev/league/simulator/results';
import type { GamesReply } from '@league/replies';
import { TIP } from '@test/fixtures/model';
import { waitUntil } from '@test/support/waitUntil';
import { aServer, connectStreamClient } from './harness';
import { boxFile, boxStarring, GAME, GAME_ID, OTHER_GAME, TONIGHT, TRADE } from './night';

it('tells every fan of the games that changed, and of no others', async () => {
  const server = await aServer([scheduleFile([GAME, OTHER_GAME])]);
  const fans = [await connectStreamClient(server.url), await connectStreamClient(server.url)];

  await server.load(boxFile(GAME, 40));
  for (const fan of fans) {
    await waitUntil(() => expect(fan.games).toHaveLength(1));
    const tonight = await server.games(TONIGHT);
    expect(fan.games).toEqual([{ ...tonight, games: [tonight.games[0]] }]);
    expect(fan.updates).toEqual([]);
  }
});

it("carries all of a changed game's milestones, old ones too", async () => {
  const server = await aServer([GAME, OTHER_GAME].map((game) => boxStarring(game, { points: 44 })));
  const fan = await connectStreamClient(server.url);

  await server.load(gameFiles(GAME)[1]);
  await waitUntil(() =>
    expect(fan.games).toMatchObject([{ milestones: [{ gameId: GAME_ID, label: '44 points' }] }]),
  );
});

it('sends the whole of /updates when it changes', async () => {
  const server = await aServer();
  const fan = await connectStreamClient(server.url);

  await server.load(TRADE);
  await waitUntil(() => expect(fan.updates).toHaveLength(1));
  expect(fan.updates).toEqual([await server.updates()]);
  expect(fan.games).toEqual([]);
});

it('delivers a change too large for one notification', async () => {
  const server = await aServer();
  const fan = await connectStreamClient(server.url);

  await server.load(resultsFile(drawResults(Date.parse(TIP), 1, 40)));
  await waitUntil(() => expect(fan.games.flatMap(({ games }) => games)).toHaveLength(600));
});

it('never names a revision that the routes cannot yet give', async () => {
  const server = await aServer(gameFiles(GAME, 10));
  const fan = await connectStreamClient(server.url);
  const { revision: since } = (await server.game(GAME_ID)).game;
  const leads: Promise<number>[] = [];
  fan.socket.on('games', ({ games: [{ revision }] }: GamesReply) =>
    leads.push(
      server.game(GAME_ID, since).then(({ game }) => game.revision - revision),
      server.games(TONIGHT).then(({ games }) => games[0].revision - revision),
    ),
  );

  await server.load(...range(20, 400, 10).flatMap((count) => gameFiles(GAME, count)));
  await server.load(boxFile(GAME));
  await waitUntil(() => expect(fan.lastGame()?.status).toBe('Final'));

  expect(Math.min(...(await Promise.all(leads)))).toBeGreaterThanOrEqual(0);
  const revisions = fan.games.map(({ games }) => games[0].revision);
  expect(revisions).toEqual([...new Set(revisions)].sort((a, b) => a - b));
});

it('passes on nothing that a client sends, and drops one that sends anything large', async () => {
  const server = await aServer();
  const [sender, bystander] = [
    await connectStreamClient(server.url),
    await connectStreamClient(server.url),
  ];
  const dropped = new Promise((resolve) => sender.socket.once('disconnect', resolve));

  sender.socket.emit('games', { games: [] });
  sender.socket.emit('error', 'small');
  sender.socket.emit('games', 'x'.repeat(2000));
  expect(await dropped).toBe('transport close');

  await server.load(boxFile(GAME));
  await waitUntil(() => expect(bystander.games).toMatchObject([{ games: [{ id: GAME_ID }] }]));
});

it('offers no long polling', async () => {
  const server = await aServer();
  expect(await server.statusOf('/socket.io/?EIO=4&transport=polling')).toBe(400);
});
