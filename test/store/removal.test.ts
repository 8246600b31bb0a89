import { flushCache, readCache } from '@/store/deviceCache';
import { gameResource } from '@/store/gameDetail';
import { clearLeagueData } from '@/store/query/eviction';
import { refreshResource } from '@/store/query/requests';
import { getEntry, mergeReply } from '@/store/replies';
import { teamResource } from '@/store/resources';
import { getCachedGames, scoreboard } from '@/store/scoreboard';
import { StreamSync } from '@/store/stream/StreamSync';
import { gameIdOf } from '@league/gameId';
import { GAME_STATS } from '@test/fixtures/gameStats';
import { aFinalGame, aGame, aLiveGame, BOS, GAME_ID, NOW, NYK } from '@test/fixtures/model';
import { FixedLeague } from '@test/standIns/FixedLeague';

const DISTANT_GAME = aGame({ id: GAME_ID + 1, date: '2027-03-01' });

let league: FixedLeague;

const flushDeliveries = () => jest.advanceTimersByTimeAsync(0);
const getDetail = () => getEntry(gameResource(GAME_ID)).data;

async function load(resource) {
  await refreshResource(league, resource);
  await flushDeliveries();
}

async function removeByStream() {
  const stream = new StreamSync(league);
  await flushDeliveries();
  league.removeGame(GAME_ID);
  await flushDeliveries();
  stream.close();
}

async function removeByList(resource) {
  league.removeGame(GAME_ID);
  await load(resource);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  await clearLeagueData();
  league = new FixedLeague().putGame(aFinalGame(), GAME_STATS);
  await load(scoreboard);
  await load(gameResource(GAME_ID));
});
afterAll(clearLeagueData);

describe.each([
  ['a stream message', removeByStream],
  ["its date's list", () => removeByList(scoreboard)],
  ["its team's list", () => removeByList(teamResource(BOS))],
])('a game removed by %s', (_name, removeGame) => {
  test('leaves the scoreboard with its milestones', async () => {
    await removeGame();
    expect(getCachedGames().byId).toEqual({});
    expect(getCachedGames().milestones).toEqual([]);
  });

  test('loses its detail in memory and on the device', async () => {
    await removeGame();
    await flushCache();
    expect(getDetail()).toBeNull();
    expect(await readCache(`game/${GAME_ID}`)).toMatchObject({ data: null });
  });

  test.each([
    ['list', scoreboard, () => league.getGames('2027-01-12', 1)],
    ['team', teamResource(NYK), () => league.getTeam(NYK)],
    ['detail', gameResource(GAME_ID), () => league.getGame(GAME_ID)],
  ])('is not resurrected by an older %s reply', async (_kind, resource, fetchReply) => {
    const { body } = await fetchReply();
    await removeGame();
    mergeReply(resource, body);
    await flushDeliveries();
    expect(getCachedGames().byId).toEqual({});
    expect(getDetail()).toBeNull();
  });

  test('returns when it is imported again', async () => {
    await removeGame();
    league.putGame(aGame());
    await load(scoreboard);
    expect(getCachedGames().byId[GAME_ID]).toMatchObject({ status: 'Scheduled' });
    expect(getCachedGames().removedAt).toEqual({});
  });
});

test('a delayed removal message does not remove the restored game', async () => {
  const message = { updatedAt: league.change(), games: [], removedGameIds: [GAME_ID] };
  league.putGame(aLiveGame());
  await load(scoreboard);
  mergeReply(scoreboard, message);
  expect(getCachedGames().byId[GAME_ID]).toMatchObject({ status: 'Live' });
});

test('a 404 discards the detail of a game that was removed and restored unseen', async () => {
  league.removeGame(GAME_ID).putGame(aGame());
  await load(gameResource(GAME_ID));
  expect(getDetail()).toBeNull();
});

test("a game moved beyond the loaded dates is still accepted from its team's list", async () => {
  league.putGame(aGame({ date: DISTANT_GAME.date }));
  league.change();
  await load(scoreboard);
  await load(teamResource(BOS));
  expect(getCachedGames().byId[GAME_ID]).toMatchObject({ date: DISTANT_GAME.date });
});

describe("a team's newer list", () => {
  const deliverTeamGames = (fields) =>
    mergeReply(scoreboard, { updatedAt: league.change(), teamId: BOS, games: [], ...fields });

  test('removes a game beyond the loaded dates', async () => {
    league.putGame(DISTANT_GAME);
    await load(teamResource(BOS));
    league.removeGame(DISTANT_GAME.id);
    await load(teamResource(BOS));
    expect(Object.keys(getCachedGames().byId)).toEqual([String(GAME_ID)]);
  });

  test('removes no game of a season before those that it lists', async () => {
    const nextSeasonGame = aGame({ id: gameIdOf('Regular', 2027, 1), date: '2027-10-20' });
    await deliverTeamGames({ games: [nextSeasonGame] });
    expect(getCachedGames().byId[GAME_ID]).toBeDefined();
  });

  test('removes nothing if some of its games were unreadable', async () => {
    await deliverTeamGames({ partial: true });
    expect(getCachedGames().byId[GAME_ID]).toBeDefined();
  });
});
