import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, getMockConfig, screen, within } from 'expo-router/testing-library';
import fc from 'fast-check';
import uniq from 'lodash/uniq';
import without from 'lodash/without';
import { SEGMENTS } from '@/components/game/segments';
import { saveSpoilerChoices } from '@/store/spoilers/choices';
import { MINUTE, SECOND } from '@league/calendar';
import { SERIES_ID } from '@test/fixtures/bracket';
import { anyDivergingGames } from '@test/fixtures/divergingGames';
import { aTracker } from '@test/fixtures/fan';
import { buildLiveGame, buildPlays, OPENING_PLAYS } from '@test/fixtures/fullGame';
import {
  aBadge,
  aFinalGame,
  aGame,
  aLine,
  aLiveGame,
  anUpdate,
  aPlayer,
  aStanding,
  BOS,
  DEN,
  GAME_ID,
  LAL,
  NYK,
} from '@test/fixtures/model';
import { playsOf } from '@test/fixtures/plays';
import {
  buildLeader,
  buildLogEntry,
  buildPerGame,
  buildSeasonAverages,
} from '@test/fixtures/season';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { RecordingGateway } from '@test/standIns/RecordingGateway';
import { createLayoutEvent } from '@test/support/listLayout';
import { relaunchApp } from '@test/support/relaunchApp';
import { advanceClocks, pass, renderApp } from '@test/support/renderApp';
import { enterText, pressButton, pressControl, pressTab } from '@test/support/userEvents';

const GAME_PATH = `/game/${GAME_ID}`;
const REMATCH_ID = GAME_ID + 30;
const HIDING = { saved: { spoilers: { hideScores: true } } };

/** Every text and accessibility string in `node`, which is part of `screen.toJSON()`. */
function collectStrings(node): string[] {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(collectStrings);
  if (!node) return [];
  const accessibilityValues = Object.entries(node.props)
    .filter(([name]) => /^(aria-|accessibility)/.test(name))
    .map(([, value]) => JSON.stringify(value) ?? '');
  return [...accessibilityValues, ...collectStrings(node.children)];
}

async function openRoute(path) {
  act(() => router.navigate(path));
  await pass();
  await pass();
}

const getCardLabels = () =>
  screen.getAllByTestId('game-card').map(({ props }) => props.accessibilityLabel);

describe('a game with distinctive numbers', () => {
  const SECRETS = {
    awayScore: 187,
    homeScore: 184,
    lateScore: 173,
    points: 83,
    average: 47.3,
    leadingAverage: 52.9,
    wins: 67,
    losses: 79,
    overtime: 'OT',
  };

  /** The values to visit each dynamic route with. A new one fails the test until it is listed. */
  const ROUTE_PARAMETERS = {
    '/game/:id': [GAME_ID, REMATCH_ID],
    '/player/:id': [aPlayer().id],
    '/series/:id': [SERIES_ID],
    '/team/:id': [BOS, NYK],
    '/update/:id': ['injury-1'],
  };

  function listRoutePatterns(config, prefix = '') {
    const pattern = `${prefix}/${typeof config === 'string' ? config : (config.path ?? '')}`;
    const children = Object.values(config.screens ?? {});
    if (children.length > 0) return children.flatMap((child) => listRoutePatterns(child, pattern));
    return [pattern.replace(/\(.*?\)/g, '').replace(/\/+/g, '/')];
  }

  function listPaths() {
    const patterns = uniq(listRoutePatterns(getMockConfig('src/app')));
    // The router's own sitemap shows no data.
    return without(patterns, '/_sitemap').flatMap((pattern) =>
      pattern.includes(':')
        ? ROUTE_PARAMETERS[pattern].map((id) => pattern.replace(':id', id))
        : pattern,
    );
  }

  /** The segments and pages of the focused screen, without the tab bar. */
  function getSegmentTabs() {
    return screen
      .queryAllByRole(/^(tab|button)$/)
      .filter(({ props }) => props.accessibilityState?.selected !== undefined)
      .filter((tab) => !within(tab).queryByText(/^(Scores|Teams|Standings|Updates|Tracker)$/));
  }

  /** Plays the game to its end with the app open, and returns what its banners and notifications said. */
  async function playGame(spoilers) {
    const league = new FixedLeague().putUpdates([anUpdate()]);
    league.players = [aPlayer()];
    league.putGame(aLiveGame(), { players: [aPlayer()], lines: [aLine()] });
    league.putGame(aGame({ id: REMATCH_ID, date: '2027-01-14', tipTime: null }));
    const push = Object.assign(new RecordingGateway(), { permission: 'granted' });
    const saved = { spoilers, trackers: { trackers: [aTracker({ target: 30 })] } };
    await renderApp('/', { league, push, favourites: [BOS], saved });

    await advanceClocks(league, MINUTE);
    const closeGame = aLiveGame({
      period: 5,
      clock: '1:00',
      awayScore: SECRETS.lateScore,
      homeScore: 171,
    });
    league.putGame(closeGame);
    await advanceClocks(league, SECOND);
    const earnedAt = new Date(league.now).toISOString();
    league.putGame(closeGame, {
      lines: [aLine({ pts: SECRETS.points })],
      badges: [
        aBadge({ kind: 'Milestone', stat: 'PTS', label: `${SECRETS.points} points`, earnedAt }),
      ],
    });
    await advanceClocks(league, SECOND);
    const liveStrings = collectStrings(screen.toJSON());

    await advanceClocks(league, MINUTE);
    const { awayScore, homeScore, wins, losses } = SECRETS;
    const endedAt = new Date(league.now).toISOString();
    const finalGame = aFinalGame({ period: 5, awayScore, homeScore, endedAt });
    league.putGame(finalGame, {
      plays: playsOf(`OT1 0:01 ${awayScore}-${homeScore}`),
    });
    league.standings = [aStanding({ wins }), aStanding({ teamId: NYK, losses })];
    league.leaders = { pts: [buildLeader({ value: SECRETS.leadingAverage })] };
    league.putCareer(aPlayer().id, {
      seasons: [buildSeasonAverages({ perGame: buildPerGame({ pts: SECRETS.average }) })],
      games: [buildLogEntry(finalGame, { pts: SECRETS.points })],
    });
    await pass();
    await pass();
    const notificationStrings = [...push.delivered, ...push.pending].flatMap(({ title, body }) => [
      title,
      body,
    ]);
    return {
      banners: [...liveStrings, ...collectStrings(screen.toJSON())],
      notifications: notificationStrings,
    };
  }

  async function visitEveryRoute() {
    const stringsByPath = {};
    for (const path of listPaths()) {
      await openRoute(path);
      stringsByPath[path] = collectStrings(screen.toJSON());
      for (const tab of getSegmentTabs().slice(0, SEGMENTS.length)) {
        fireEvent.press(tab);
        await pass();
        stringsByPath[path].push(...collectStrings(screen.toJSON()));
      }
      if (router.canDismiss()) act(() => router.dismissAll());
    }
    return stringsByPath;
  }

  function findSecrets(stringsBySource) {
    const text = Object.values(stringsBySource).flat().join('\n');
    return Object.keys(SECRETS).filter((name) =>
      new RegExp(`\\b${SECRETS[name]}(\\b|1)`).test(text),
    );
  }

  test('shows them all while scores are not hidden', async () => {
    const { notifications } = await playGame({});
    expect(findSecrets({ notifications })).toEqual([
      'awayScore',
      'homeScore',
      'lateScore',
      'points',
      'overtime',
    ]);
    expect(findSecrets(await visitEveryRoute())).toEqual(Object.keys(SECRETS));
  });

  test('shows none on any route or alert while it is covered', async () => {
    const alertStrings = await playGame({ hideScores: true });
    expect(findSecrets({ ...alertStrings, ...(await visitEveryRoute()) })).toEqual([]);
  });

  test('shows none on any route once a watch-along starts after its alerts', async () => {
    await playGame({});
    act(() => saveSpoilerChoices({ watchAlongs: { [GAME_ID]: { seq: -1, time: 0 } } }));
    expect(findSecrets(await visitEveryRoute())).toEqual([]);
  });
});

describe('Scores', () => {
  const BLOWOUT = aFinalGame({ id: GAME_ID + 1, awayTeamId: LAL, homeTeamId: DEN, awayScore: 130 });

  async function openScores(options = HIDING) {
    const league = new FixedLeague().putGame(aFinalGame());
    league.putGame(BLOWOUT, { plays: playsOf('Q1 9:00 20-0', 'Q4 0:00 130-99') });
    await renderApp('/', { league, ...options });
    return league;
  }

  test('hides scores with the eye', async () => {
    await openScores({});
    await pressControl('switch', 'Hide scores');
    expect(getCardLabels()).toEqual(['Celtics at Knicks, Ended', 'Lakers at Nuggets, Ended']);
  });

  test("shows no cached result at launch while the fan's choices are being read", async () => {
    const league = await openScores();
    const multiGet = jest.mocked(AsyncStorage.multiGet);
    const readStorage = multiGet.getMockImplementation()!;
    multiGet.mockImplementation(async (keys) => {
      const isChoicesRead = keys.every((key) => key.startsWith('fan:spoilers'));
      if (isChoicesRead) await new Promise((resolve) => setTimeout(resolve, SECOND));
      return readStorage(keys);
    });
    await relaunchApp('/', { league });
    multiGet.mockImplementation(readStorage);
    expect(screen.queryAllByTestId('game-card')).toEqual([]);

    await pass(SECOND);
    expect(getCardLabels()).toEqual(['Celtics at Knicks, Ended', 'Lakers at Nuggets, Ended']);
  });

  test('warns of unlisted games after a covered playoff game, even if there are none', async () => {
    const league = new FixedLeague().putGame(aFinalGame({ id: 42600104 }));
    await renderApp('/', { league, ...HIDING });
    expect(screen.getByText(/would give away a hidden result/)).toBeOnTheScreen();
  });

  test("reveals the day's games", async () => {
    await openScores();
    await pressButton('Reveal all');
    expect(getCardLabels()).toEqual([
      'Celtics 102 at Knicks 99, Final',
      'Lakers 130 at Nuggets 99, Final',
    ]);
  });

  test('marks the games worth watching on request', async () => {
    await openScores();
    await pressButton('Which are worth watching?');
    await pass();
    expect(getCardLabels()).toEqual([
      'Celtics at Knicks, Ended, worth watching',
      'Lakers at Nuggets, Ended',
    ]);
    expect(screen.getByText('1 game worth watching.')).toBeOnTheScreen();
  });

  test("requests every Final of the day to rate the fan's own", async () => {
    const league = await openScores({
      favourites: [BOS],
      saved: { spoilers: { hideScores: true, onlyMyTeams: true } },
    });
    league.requests.length = 0;
    await pressButton('Which are worth watching?');
    expect(league.requests).toEqual([`/games/${GAME_ID}`, `/games/${BLOWOUT.id}`]);
  });
});

test("a rematch's preview has no result or series score for a covered game", async () => {
  const rematch = aGame({ id: REMATCH_ID, date: '2027-01-14', tipTime: null });
  await renderApp(`/game/${REMATCH_ID}`, {
    league: new FixedLeague().putGames([aFinalGame(), rematch]),
    ...HIDING,
  });
  await pass();
  expect(screen.getByTestId('section Last Five')).toHaveTextContent(/@ NYKEnded$/);
  expect(screen.getByTestId('section Season Series')).toHaveTextContent(/score hidden.*Ended$/);
});

test('the standings are covered again after a visit to another tab', async () => {
  const league = new FixedLeague().putGame(aFinalGame());
  league.standings = [aStanding()];
  await renderApp('/standings', { league, ...HIDING });
  await pressButton('Show standings');
  expect(screen.getByText('W3')).toBeOnTheScreen();

  await pressTab('Scores');
  await pressTab('Standings');
  expect(screen.getByText('Standings are hidden')).toBeOnTheScreen();
});

describe('Watch along', () => {
  const { game, stats } = buildLiveGame(buildPlays(...OPENING_PLAYS));
  const FINAL_GAME = { ...game, status: 'Final' as const, clock: '' };

  const getHeaderLabel = () =>
    screen.getByRole('heading', { name: / at Knicks/ }).props['aria-label'];

  async function startWatching(options = HIDING, latestGame = FINAL_GAME) {
    const league = new FixedLeague().putGame(latestGame, stats);
    await renderApp(GAME_PATH, { league, ...options });
    await pressButton('Watch along');
    return league;
  }

  async function setClock(periodName, minutes, seconds) {
    await pressButton('Set clock');
    await pressControl('radio', periodName);
    enterText('Minutes', minutes);
    enterText('Seconds', seconds);
    await pressButton(/^Set$/);
  }

  test.each([
    ['a covered game', HIDING],
    ['a game whose score is showing', {}],
  ])('starts %s at the tip', async (_name, options) => {
    await startWatching(options);
    expect(getHeaderLabel()).toBe('Celtics 0 at Knicks 0, Live Q1 12:00');
  });

  test('shows the box score as of the clock that the fan sets', async () => {
    await startWatching();
    await setClock('Q1', '11', '10');
    await pressTab('Box score');
    expect(
      screen.getByLabelText(/^Marlon Quill, on court: minutes 0:40, points 3,/),
    ).toBeOnTheScreen();
  });

  test('says why a clock is refused', async () => {
    await startWatching();
    await setClock('Q1', '13', '');
    expect(screen.getByText('Q1 starts at 12:00.')).toBeOnTheScreen();
  });

  test('shows the next play at its wall-clock time after Play', async () => {
    await startWatching();
    await pressButton(/^Play$/);
    await pass(20 * SECOND);
    expect(getHeaderLabel()).toBe('Celtics 0 at Knicks 2, Live Q1 11:40');
  });

  test('starts playing when the clock of a live game is set', async () => {
    await startWatching(HIDING, game);
    await setClock('Q1', '11', '25');
    await pass(5 * SECOND);
    expect(getHeaderLabel()).toBe('Celtics 3 at Knicks 2, Live Q1 11:20');
  });

  test('carries on from its cursor offline after a restart', async () => {
    const league = await startWatching();
    await pressButton('Next play');
    league.down = true;
    await relaunchApp(GAME_PATH, { league });
    await pressButton('Next play');
    expect(getHeaderLabel()).toBe('Celtics 3 at Knicks 2, Live Q1 11:20');
  });

  test('gives way to the official box score at the last play', async () => {
    const league = await startWatching();
    league.putGame(FINAL_GAME, { lines: stats.lines.map((line) => ({ ...line, stl: 9 })) });
    await pressTab('Box score');
    await setClock('Q2', '11', '08');
    await pressButton('Next play');
    expect(getHeaderLabel()).toBe('Celtics 10 at Knicks 2, Final');
    expect(screen.getByLabelText(/^Marlon Quill.* steals 9/)).toBeOnTheScreen();
  });

  /** A chart is drawn only once it has a width. */
  function layOutCharts() {
    const views = screen.UNSAFE_root.findAll(
      ({ type, props }) => type === 'View' && props.onLayout,
    );
    for (const view of views) fireEvent(view, 'layout', createLayoutEvent(100));
  }

  /** The whole host tree, styles and chart paths included, without elements and functions in props. */
  function serializeScreen() {
    return JSON.stringify(screen.toJSON(), (_key, value) =>
      value?._owner === undefined ? value : undefined,
    );
  }

  // A run takes seconds. rewind.test.ts compares the data of 200 more pairs.
  test('renders two games with the same plays up to the cursor the same', async () => {
    const league = await startWatching();
    for (const { seq, games } of fc.sample(anyDivergingGames, { seed: 15, numRuns: 3 })) {
      act(() => saveSpoilerChoices({ watchAlongs: { [GAME_ID]: { seq, time: 0 } } }));
      for (const { title } of SEGMENTS) {
        await pressTab(title);
        layOutCharts();
        const trees = [];
        for (const each of games) {
          await act(async () => league.putGame(each.game, each.stats));
          await pass();
          await pass();
          trees.push(serializeScreen());
        }
        expect(trees[1]).toBe(trees[0]);
      }
      const { awayScore, homeScore } = games[0].stats.plays.find((play) => play.seq === seq);
      expect(getHeaderLabel()).toContain(`Celtics ${awayScore} at Knicks ${homeScore},`);
    }
  });
});
