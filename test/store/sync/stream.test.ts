import { onlineManager } from '@tanstack/react-query';
import times from 'lodash/times';
import { gameResource } from '@/store/gameDetail';
import { getEntry } from '@/store/replies';
import {
  getPlayerResource,
  leadersResource,
  playoffsResource,
  standingsResource,
  teamResource,
  updatesResource,
} from '@/store/resources';
import { getCachedGames, scoreboard } from '@/store/scoreboard';
import { MAX_REFETCH_DELAY } from '@/store/stream/StreamSync';
import { MINUTE, SECOND } from '@league/calendar';
import { GAME_STATS } from '@test/fixtures/gameStats';
import {
  aGame,
  aLiveGame,
  anUpdate,
  aPlayer,
  aStanding,
  BOS,
  DEN,
  GAME_ID,
  LAL,
} from '@test/fixtures/model';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { advanceTimers, openScreen, reopenApp, startSync } from './harness';

const FULL_SCOREBOARD = '/games?date=2027-01-04&days=17';
const GAME_SINCE = expect.stringMatching(/^\/games\/\d+\?since=\d+&generation=generation0$/);
const DISTANT_GAME = aGame({ id: 2, date: '2027-03-01' });

let league: FixedLeague;

const getCachedGame = (id = GAME_ID) => getCachedGames().byId[id];
const getListener = () => [...league.stream.clients][0].listener;

/** The requests since the last call, without their digests. */
function takeRequests() {
  return league.requests.splice(0).map((request) => request.replace(/&digest=.*/, ''));
}

async function launchApp(...screens) {
  startSync(league);
  await advanceTimers();
  const closeScreens = screens.map((resource) => openScreen(league, resource));
  await advanceTimers();
  takeRequests();
  return closeScreens;
}

async function reconnectAfter(change = () => {}) {
  league.streaming = false;
  change();
  league.streaming = true;
  league.stream.reconnect();
  await advanceTimers();
}

beforeEach(() => {
  league = new FixedLeague().putGame(aLiveGame(), GAME_STATS).putUpdates([anUpdate()]);
  league.standings = [aStanding()];
});

describe('connecting', () => {
  test.each([0, 500])('a launch with %i ms of latency fetches each route once', async (latency) => {
    league.latency = latency;
    startSync(league);
    openScreen(league, standingsResource);
    await advanceTimers(SECOND);
    openScreen(league, scoreboard);
    await advanceTimers(5 * SECOND);
    expect(takeRequests().sort()).toEqual([FULL_SCOREBOARD, '/standings', '/updates']);
  });

  test('a return to the foreground fetches each route once', async () => {
    await launchApp(standingsResource);
    reopenApp();
    await advanceTimers(5 * SECOND);
    expect(takeRequests().sort()).toEqual([FULL_SCOREBOARD, '/standings', '/updates']);
  });

  test('a reconnect that missed nothing requests nothing', async () => {
    await launchApp(standingsResource);
    league.putGame(aLiveGame({ awayScore: 73 })).putUpdates([]);
    await reconnectAfter();
    expect(takeRequests()).toEqual([]);
  });

  test('a reconnect refetches only the topics that changed', async () => {
    await launchApp(standingsResource);
    await reconnectAfter(() => league.putGame(aLiveGame({ awayScore: 73 })));
    expect(takeRequests()).toEqual([FULL_SCOREBOARD]);
    expect(getCachedGame().awayScore).toBe(73);
  });

  test('a team whose reply stays below the announced time is refetched once', async () => {
    await launchApp(teamResource(LAL));
    await reconnectAfter(() => league.putGame(aLiveGame({ awayScore: 73 })));
    await reconnectAfter();
    await advanceTimers(5 * MINUTE);
    expect(takeRequests()).toEqual([FULL_SCOREBOARD, `/teams/${LAL}`]);
  });

  test('a reconnect retries a failed request without waiting for its back-off', async () => {
    league.down = true;
    await launchApp();
    league.down = false;
    await reconnectAfter();
    expect(getCachedGame()).toBeDefined();
  });

  test('coming back online reopens the stream', async () => {
    await launchApp();
    const previousListener = getListener();
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);
    expect(league.stream.clients.size).toBe(1);
    expect(getListener()).not.toBe(previousListener);
  });
});

describe('a league message', () => {
  test('changes a score and the updates with no request', async () => {
    await launchApp();
    league.putGame(aLiveGame({ awayScore: 73 })).putUpdates([]);
    await advanceTimers();
    expect(getCachedGame().awayScore).toBe(73);
    expect(getEntry(updatesResource).data.updates).toEqual([]);
    expect(takeRequests()).toEqual([]);
  });

  test('that arrives during the first request is applied to its reply', async () => {
    league.latency = SECOND;
    await launchApp();
    league
      .putGame(aLiveGame({ awayScore: 73 }))
      .putGame(aLiveGame({ awayScore: 73, clock: '3:50' }));
    await advanceTimers(SECOND);
    expect(getCachedGame()).toMatchObject({ awayScore: 73, clock: '3:50' });
    expect(takeRequests()).toEqual([]);
  });

  test('that was missed is noticed at the next heartbeat', async () => {
    await launchApp();
    jest.spyOn(getListener(), 'onLeague').mockImplementationOnce(() => {});
    league.putGame(aLiveGame({ awayScore: 73 }));
    league.stream.sendHeartbeat();
    await advanceTimers();
    expect(getCachedGame().awayScore).toBe(73);
  });

  test('that is unreadable during the first request is followed by a refetch', async () => {
    Object.assign(league, { streaming: false, latency: 5 * SECOND });
    await launchApp();
    league.putGame(aLiveGame({ awayScore: 73 }));
    getListener().onUnreadable();
    await advanceTimers(10 * SECOND);
    expect(getCachedGame().awayScore).toBe(73);
  });

  test('that is unreadable causes one refetch for several', async () => {
    await launchApp();
    times(3, () => getListener().onUnreadable());
    await advanceTimers(MAX_REFETCH_DELAY);
    expect(takeRequests()).toEqual([FULL_SCOREBOARD, '/updates']);
  });

  test('about a bulk change is refetched after a delay', async () => {
    await launchApp();
    league.putGames(times(50, (id) => aGame({ id })));
    await advanceTimers(SECOND - 1);
    expect(takeRequests()).toEqual([]);
    await advanceTimers(MAX_REFETCH_DELAY);
    expect(takeRequests()).toEqual([FULL_SCOREBOARD]);
    expect(getCachedGame(49)).toBeDefined();
  });

  test('about a topic that no screen shows is refetched at its next use', async () => {
    const [closeStandings] = await launchApp(standingsResource);
    closeStandings();
    league.standings = [aStanding({ wins: 28 })];
    await advanceTimers(MINUTE);
    expect(takeRequests()).toEqual([]);
    openScreen(league, standingsResource);
    await advanceTimers();
    expect(takeRequests()).toEqual(['/standings']);
  });

  test('about averages refetches the open player, team and leaders', async () => {
    league.players = [aPlayer()];
    await launchApp(getPlayerResource(101), teamResource(BOS), leadersResource, playoffsResource);
    league.putCareer(101, {});
    await advanceTimers(MAX_REFETCH_DELAY);
    expect(takeRequests().sort()).toEqual(['/leaders', '/players/101', `/teams/${BOS}`]);
  });

  test('about the playoffs refetches only the bracket', async () => {
    await launchApp(standingsResource, leadersResource, playoffsResource);
    league.playoffs = { playIn: [], series: [] };
    await advanceTimers(MAX_REFETCH_DELAY);
    expect(takeRequests()).toEqual(['/playoffs']);
  });

  test('about a game outside the loaded dates is neither stored nor fetched', async () => {
    await launchApp(teamResource(DEN));
    league.putGame(DISTANT_GAME).putGame({ ...DISTANT_GAME, status: 'Postponed' });
    await advanceTimers();
    expect(getCachedGame(DISTANT_GAME.id)).toBeUndefined();
    expect(takeRequests()).toEqual([]);
  });

  test("about an open team's game outside the loaded dates is stored", async () => {
    await launchApp(teamResource(BOS));
    league.putGame(DISTANT_GAME);
    await advanceTimers();
    expect(getCachedGame(DISTANT_GAME.id)).toBeDefined();
  });
});

describe('an open game', () => {
  const game = gameResource(GAME_ID);

  test('is watched before it is requested', async () => {
    await launchApp();
    const getGame = league.getGame.bind(league);
    let eventsAtRequest;
    league.getGame = (...request) => {
      eventsAtRequest = [...league.stream.watchEvents];
      return getGame(...request);
    };
    openScreen(league, game);
    await advanceTimers();
    expect(eventsAtRequest).toEqual([[GAME_ID]]);
  });

  test('is watched in one sorted list until its screen closes', async () => {
    const closeScreens = await launchApp(game, gameResource(7));
    closeScreens.forEach((closeScreen) => closeScreen());
    await advanceTimers();
    expect(league.stream.watchEvents).toEqual([[7, GAME_ID], []]);
  });

  test('gets its lines and plays with no request', async () => {
    await launchApp(game);
    const lines = GAME_STATS.lines.map((line) => ({ ...line, pts: line.pts + 2 }));
    const plays = GAME_STATS.plays.slice(0, 3);
    league.putGame(aLiveGame({ awayScore: 73 }), { lines, plays });
    await advanceTimers();
    expect(getEntry(game).data).toMatchObject({ lines, plays });
    expect(takeRequests()).toEqual([]);
  });

  test('is watched again and refetched after a reconnect', async () => {
    await launchApp(game);
    await reconnectAfter();
    expect(league.stream.watchEvents).toEqual([[GAME_ID], [GAME_ID]]);
    expect(takeRequests()).toEqual([GAME_SINCE]);
  });

  test('is polled every 15 s while the stream changes it every second', async () => {
    await launchApp(game);
    for (let second = 0; second < 30; second++) {
      league.putGame(aLiveGame({ awayScore: 72 + second }));
      await advanceTimers(SECOND);
    }
    expect(takeRequests()).toEqual([GAME_SINCE, GAME_SINCE]);
  });
});

test('a poll of the scoreboard after streamed changes gets no body', async () => {
  await launchApp();
  openScreen(league, scoreboard, { selectPolledGames: () => [getCachedGame()] });
  const getGames = jest.spyOn(league, 'getGames');
  league.putGame(aLiveGame({ awayScore: 73 })).putGame(aLiveGame({ awayScore: 73 }), { plays: [] });
  await advanceTimers(15 * SECOND);
  expect(takeRequests()).toEqual(['/games?date=2027-01-12&days=1']);
  expect(await getGames.mock.results[0].value).toMatchObject({ body: undefined });
});
