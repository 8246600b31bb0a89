import times from 'lodash/times';
import { flushCache, readCache } from '@/store/deviceCache';
import { gameResource } from '@/store/gameDetail';
import { deliver, entryOf, forgetReplies, refresh } from '@/store/replies';
import { teamResource } from '@/store/resources';
import { heldGames, scoreboard } from '@/store/scoreboard';
import { followStream } from '@/store/sync';
import { MAX_TEAM_GAMES } from '@league/teamSchedule';
import { GAME_STATS } from '@test/fixtures/gameStats';
import { aFinalGame, aGame, aLiveGame, BOS, GAME_ID, NOW, NYK } from '@test/fixtures/model';
import { FixedLeague } from '@test/standIns/FixedLeague';

const DISTANT_GAME = aGame({ id: GAME_ID + 1, date: '2027-03-01' });

let league: FixedLeague;

const flushDeliveries = () => jest.advanceTimersByTimeAsync(0);
const getDetail = () => entryOf(gameResource(GAME_ID)).data;

async function load(resource) {
  await refresh(league, resource);
  await flushDeliveries();
}

async function removeByStream() {
  const closeStream = followStream(league);
  league.removeGame(GAME_ID);
  await flushDeliveries();
  closeStream();
}

async function removeByList(resource) {
  league.removeGame(GAME_ID);
  await load(resource);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  await forgetReplies();
  league = new FixedLeague().putGame(aFinalGame(), GAME_STATS);
  await load(scoreboard);
  await load(gameResource(GAME_ID));
});
afterAll(forgetReplies);

describe.each([
  ['a stream message', removeByStream],
  ["its date's list", () => removeByList(scoreboard)],
  ["its team's list", () => removeByList(teamResource(BOS))],
])('a game removed by %s', (_name, removeGame) => {
  test('leaves the scoreboard with its milestones', async () => {
    await removeGame();
    expect(heldGames().byId).toEqual({});
    expect(heldGames().milestones).toEqual([]);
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
    await deliver(resource, body);
    await flushDeliveries();
    expect(heldGames().byId).toEqual({});
    expect(getDetail()).toBeNull();
  });

  test('returns when it is imported again', async () => {
    await removeGame();
    league.putGame(aGame());
    await load(scoreboard);
    expect(heldGames().byId[GAME_ID]).toMatchObject({ status: 'Scheduled' });
    expect(heldGames().removedAt).toEqual({});
  });
});

test('a delayed removal message does not remove the restored game', async () => {
  const message = { updatedAt: league.change(), games: [], removedGameIds: [GAME_ID] };
  league.putGame(aLiveGame());
  await load(scoreboard);
  await deliver(scoreboard, message);
  expect(heldGames().byId[GAME_ID]).toMatchObject({ status: 'Live' });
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
  expect(heldGames().byId[GAME_ID]).toMatchObject({ date: DISTANT_GAME.date });
});

describe("a team's newer list", () => {
  const deliverTeamGames = (fields) =>
    deliver(scoreboard, { updatedAt: league.change(), teamId: BOS, games: [], ...fields });

  test('removes a game beyond the loaded dates', async () => {
    league.putGame(DISTANT_GAME);
    await load(teamResource(BOS));
    league.removeGame(DISTANT_GAME.id);
    await load(teamResource(BOS));
    expect(Object.keys(heldGames().byId)).toEqual([String(GAME_ID)]);
  });

  test('removes no game from before its first date if it is at its length limit', async () => {
    const games = times(MAX_TEAM_GAMES, (index) => ({ ...DISTANT_GAME, id: index + 1 }));
    await deliverTeamGames({ games });
    expect(heldGames().byId[GAME_ID]).toBeDefined();
  });

  test('removes nothing if some of its games were unreadable', async () => {
    await deliverTeamGames({ partial: true });
    expect(heldGames().byId[GAME_ID]).toBeDefined();
  });
});
