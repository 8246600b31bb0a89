import omit from 'lodash/omit';
import { writeCache } from '@/store/deviceCache';
import { gameResource } from '@/store/gameDetail';
import { NO_GAMES } from '@/store/games';
import { POLL_INTERVAL } from '@/store/polling';
import { getEntry } from '@/store/replies';
import { getCachedGames, scoreboard } from '@/store/scoreboard';
import { SECOND } from '@league/calendar';
import { aLiveGame, aPlay, GAME_ID } from '@test/fixtures/model';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { advanceTimers, openScreen, startSync } from './harness';

const GAME = aLiveGame({ broadcaster: 'ESPN' });
const PLAYS = [aPlay({ type: '2pt' })];
const UNTYPED_PLAYS = PLAYS.map((play) => omit(play, 'type'));

const resource = gameResource(GAME_ID);
const getPlays = () => getEntry(resource).data.plays;
const getGameRequests = () => league.requests.filter((path) => path.startsWith('/games/'));

let league: FixedLeague;

function storeOnDevice({ key }, data) {
  writeCache(key, { data, confirmedAt: league.now, generation: league.generation });
}

/** Opens the game over a device copy that has the server's revision, and `plays`. */
async function openCachedGame(plays) {
  const { body } = await league.getGame(GAME_ID);
  storeOnDevice(resource, { ...body, plays });
  startSync(league);
  await advanceTimers();
  league.requests.length = 0;
  league.latency = SECOND;
  openScreen(league, resource);
  await advanceTimers();
}

beforeEach(() => {
  league = new FixedLeague().putGame(GAME, { plays: PLAYS });
});

describe('a game cached with untyped plays', () => {
  test('opens before the server answers', async () => {
    await openCachedGame(UNTYPED_PLAYS);
    expect(getPlays()).toEqual(UNTYPED_PLAYS);
  });

  test('is replaced by a whole reply of the same revision', async () => {
    await openCachedGame(UNTYPED_PLAYS);
    await advanceTimers(SECOND);
    expect(getPlays()).toEqual(PLAYS);
  });

  test('is not the base of a stream patch', async () => {
    await openCachedGame(UNTYPED_PLAYS);
    league.putGame({ ...GAME, awayScore: 73 });
    await advanceTimers(SECOND);
    expect(getEntry(resource).data).toMatchObject({ game: { awayScore: 73 }, plays: PLAYS });
  });

  test('is requested whole only once if the server has no types either', async () => {
    league.putGame(GAME, { plays: UNTYPED_PLAYS });
    await openCachedGame(UNTYPED_PLAYS);
    await advanceTimers(SECOND + POLL_INTERVAL);
    expect(getGameRequests()).toEqual([`/games/${GAME_ID}`, expect.stringContaining('?since=')]);
  });
});

test('a game cached with typed plays is requested since its revision', async () => {
  await openCachedGame(PLAYS);
  expect(getGameRequests()).toEqual([expect.stringContaining('?since=')]);
});

test('a cached scoreboard gains new fields from a reply of the same revision', async () => {
  const { game } = (await league.getGame(GAME_ID)).body;
  storeOnDevice(scoreboard, { ...NO_GAMES, byId: { [GAME_ID]: omit(game, 'broadcaster') } });
  startSync(league);
  await advanceTimers();
  expect(getCachedGames().byId[GAME_ID].broadcaster).toBe('ESPN');
});
