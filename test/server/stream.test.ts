import range from 'lodash/range';
import { resultsFile } from '@dev/league/files/csv';
import { gameFiles, scheduleFile } from '@dev/league/files/json';
import { drawResults } from '@dev/league/simulator/results';
import { DAY } from '@league/calendar';
import type { Game } from '@league/model';
import { EVENTS } from '@league/stream/events';
import type { LeagueMessage } from '@league/stream/messages';
import { applyUpdatesPatch } from '@league/stream/updatesPatch';
import { anInjuryReport, aScoreboard } from '@test/fixtures/leagueFiles';
import { aLiveGame, BOS, TIP } from '@test/fixtures/model';
import { waitUntil } from '@test/support/waitUntil';
import { aServer, connectStreamClient } from './harness';
import {
  boxFile,
  boxStarring,
  depthRows,
  GAME,
  GAME_ID,
  newsRows,
  OTHER_GAME,
  rosterRows,
  TONIGHT,
  TRADE,
} from './night';

const createScoreboard = (fields: Partial<Game> = {}) => ({
  name: 'scoreboard.json',
  text: aScoreboard(aLiveGame(fields)),
});
const createStories = (count: number) =>
  newsRows(...range(count).map((index) => `Lineup,NYK,,Story ${index},,2025-01-05T12:00:00Z`));
const ROSTER = rosterRows('BOS,101,Marlon,Quill,7,G');

async function waitForMessage({ messages }: { messages: LeagueMessage[] }, index = 0) {
  await waitUntil(() => expect(messages[index]).toBeDefined());
  return messages[index];
}

it('starts with the generation and the time of each topic', async () => {
  const server = await aServer([boxFile(GAME), TRADE, ROSTER]);
  const { generation, updatedAt } = await server.games(TONIGHT);
  const topics = {
    games: updatedAt,
    standings: (await server.standings()).updatedAt,
    updates: (await server.updates()).updatedAt,
    players: (await server.players()).updatedAt,
    teams: (await server.team(BOS)).updatedAt,
    averages: (await server.standings()).updatedAt,
  };
  expect((await connectStreamClient(server.url)).syncs).toEqual([{ generation, seq: 0, topics }]);
});

it('tells a client that connects later of the changes so far', async () => {
  const server = await aServer();
  const first = await connectStreamClient(server.url);
  await server.load(boxFile(GAME, 40));
  const { seq } = await waitForMessage(first);

  const { updatedAt } = await server.games(TONIGHT);
  const { syncs } = await connectStreamClient(server.url);
  expect(syncs).toMatchObject([{ seq, topics: { games: updatedAt } }]);
});

it('tells every client of the games that changed, and of no others', async () => {
  const server = await aServer([scheduleFile([GAME, OTHER_GAME])]);
  const clients = [await connectStreamClient(server.url), await connectStreamClient(server.url)];

  await server.load(boxFile(GAME, 40));
  for (const client of clients) {
    expect((await waitForMessage(client)).games).toHaveLength(1);
    expect(client.lastGame()).toEqual((await server.games(TONIGHT)).games[0]);
  }
});

it('sends only the changed fields of a game that it has sent before', async () => {
  const server = await aServer();
  const client = await connectStreamClient(server.url);
  await server.load(createScoreboard());
  await waitForMessage(client);

  await server.load(createScoreboard({ clock: '4:00' }));
  const { id } = aLiveGame();
  expect(await waitForMessage(client, 1)).toEqual({
    seq: 2,
    games: [[id, expect.any(Number), { clock: '4:00' }, expect.any(Number)]],
  });
});

it('sends no message for a change to plays alone', async () => {
  const server = await aServer();
  const client = await connectStreamClient(server.url);
  await server.load(boxFile(GAME, 40));
  await waitForMessage(client);

  await server.load(gameFiles(GAME, 40)[1], TRADE);
  expect(await waitForMessage(client, 1)).toEqual({ seq: 2, updates: expect.anything() });
});

it('sends a new milestone as a changed field', async () => {
  const server = await aServer();
  const client = await connectStreamClient(server.url);
  await server.load(boxStarring(GAME, { points: 38 }));
  await waitForMessage(client);

  await server.load(boxStarring(GAME, { points: 44 }));
  const [[, , fields]] = (await waitForMessage(client, 1)).games!;
  expect(fields).toEqual({ milestones: [expect.objectContaining({ label: '44 points' })] });
});

it('sends one injury without the 500 news items', async () => {
  const server = await aServer([createStories(500)]);
  const client = await connectStreamClient(server.url);
  const cached = await server.updates();

  const text = anInjuryReport(['2026-02-08', 'BOS', 'Quill, Marlon', 'Out', 'Knee']);
  await server.load({ name: 'injuries.csv', text });
  const patch = (await waitForMessage(client)).updates!;
  expect(patch.changed).toMatchObject([{ type: 'Injury' }]);
  expect(applyUpdatesPatch(cached, patch)).toEqual(await server.updates());
});

it.each([
  [
    '600 results',
    resultsFile(drawResults(Date.parse(TIP) - 30 * DAY, 1, 40)),
    ['averages', 'games', 'standings'],
  ],
  ['200 news items', createStories(200), ['updates']],
  ['a depth chart', depthRows('BOS,PG,1,101'), ['teams']],
  ['a roster', rosterRows('NYK,201,Teo,Durkovic,0,C'), ['players', 'teams']],
])('announces %s by topic alone', async (_, file, expectedTopics) => {
  const server = await aServer([ROSTER]);
  const client = await connectStreamClient(server.url);

  await server.load(file);
  const { topics, ...rest } = await waitForMessage(client);
  expect(Object.keys(topics!).sort()).toEqual(expectedTopics);
  expect(rest).toEqual({ seq: 1 });
});

it('never names a revision that the routes cannot yet give', async () => {
  const server = await aServer(gameFiles(GAME, 10));
  const client = await connectStreamClient(server.url);
  const { revision: since } = (await server.game(GAME_ID)).game;
  const leads: Promise<number>[] = [];
  client.socket.on(EVENTS.league, (_seq, games) => {
    for (const [, revision] of games) {
      leads.push(
        server.game(GAME_ID, since).then(({ game }) => game.revision - revision),
        server.games(TONIGHT).then((reply) => reply.games[0].revision - revision),
      );
    }
  });

  await server.load(...range(20, 400, 10).flatMap((count) => gameFiles(GAME, count)));
  await server.load(boxFile(GAME));
  await waitUntil(() => expect(client.lastGame()?.status).toBe('Final'));

  expect(Math.min(...(await Promise.all(leads)))).toBeGreaterThanOrEqual(0);
});

it('passes on nothing that a client sends, and drops one that sends anything large', async () => {
  const server = await aServer();
  const sender = await connectStreamClient(server.url);
  const bystander = await connectStreamClient(server.url);
  const dropped = new Promise((resolve) => sender.socket.once('disconnect', resolve));

  sender.socket.emit(EVENTS.league, 9, []);
  sender.socket.emit('error', 'small');
  sender.socket.emit('watch', 'x'.repeat(2000));
  expect(await dropped).toBe('transport close');

  await server.load(boxFile(GAME));
  expect(await waitForMessage(bystander)).toMatchObject({ seq: 1 });
});

it('offers no long polling', async () => {
  const server = await aServer();
  expect(await server.statusOf('/socket.io/?EIO=4&transport=polling')).toBe(400);
});
