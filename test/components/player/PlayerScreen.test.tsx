import { fireEvent, screen, within } from 'expo-router/testing-library';
import { Rect } from 'react-native-svg';
import { MINUTE, SECOND } from '@league/calendar';
import { gameIdOf } from '@league/gameId';
import { aTracker } from '@test/fixtures/fan';
import { buildLiveGame, buildPlays } from '@test/fixtures/fullGame';
import {
  aBadge,
  aFinalGame,
  aGame,
  aLine,
  aLiveGame,
  anUpdate,
  aPlayer,
  BOS,
  GAME_ID,
  NYK,
} from '@test/fixtures/model';
import {
  buildLogEntry,
  buildPastGame,
  buildPerGame,
  buildSeasonAverages,
} from '@test/fixtures/season';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { createLayoutEvent } from '@test/support/listLayout';
import { relaunchApp } from '@test/support/relaunchApp';
import { advanceClocks, pass, renderApp } from '@test/support/renderApp';
import { pressButton, pressTab } from '@test/support/userEvents';
import { buildSavedTrackers, putLiveGame, TEO } from '@test/tracker/fixtures';

// Metro resolves this package to its source. Jest resolves the CommonJS build, which has no worklets.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

const PLAYER_ID = aPlayer().id;
const PLAYER_PATH = `/player/${PLAYER_ID}`;

/** Hidden scores cover `RECENT_ENTRY`, but not `OLD_ENTRY`. */
const RECENT_ENTRY = buildLogEntry(buildPastGame(2), { pts: 31, reb: 12, badges: [aBadge()] });
const OLD_ENTRY = buildLogEntry(buildPastGame(9), { pts: 17 });
const CAREER = { seasons: [buildSeasonAverages()], games: [RECENT_ENTRY, OLD_ENTRY] };
const TARGET_TRACKERS = buildSavedTrackers(aTracker({ target: 25 }));
const HIDDEN_SCORES = { spoilers: { hideScores: true } };

function createLeague(career = {}) {
  const league = new FixedLeague();
  league.players = [aPlayer()];
  return league.putCareer(PLAYER_ID, { ...CAREER, ...career });
}

async function openApp(path: string, league = createLeague(), fan = {}) {
  await renderApp(path, { league, ...fan });
  await pass();
  return league;
}

const openPlayerPage = (league = createLeague(), fan = {}) => openApp(PLAYER_PATH, league, fan);

const getCurrentGame = () => screen.getByTestId('current-game');

const getLogLabels = () =>
  screen.queryAllByTestId('game-log-row').map(({ props }) => props.accessibilityLabel);

describe('the profile', () => {
  test('shows the position and number under the portrait', async () => {
    await openPlayerPage();
    expect(screen.getByRole('heading', { name: 'Marlon Quill' })).toBeOnTheScreen();
    expect(screen.getByText('Guard · #7')).toBeOnTheScreen();
  });

  test('opens the team', async () => {
    await openPlayerPage();
    await pressButton('Boston Celtics');
    expect(screen).toHavePathname(`/team/${BOS}`);
  });

  test('opens the injury', async () => {
    await openPlayerPage(createLeague().putUpdates([anUpdate()]));
    await pressButton(/^Out · Injury, Left Ankle; Sprain/);
    expect(screen).toHavePathname('/update/injury-1');
  });

  test('removes an injury that the report has cleared', async () => {
    const league = await openPlayerPage(createLeague().putUpdates([anUpdate()]));
    expect(screen.getByText('Out · Injury')).toBeOnTheScreen();
    league.putUpdates([]);
    await advanceClocks(league, SECOND);
    expect(screen.queryByText('Out · Injury')).toBeNull();
  });

  test('opens the tracker form with the player chosen', async () => {
    await openPlayerPage();
    await pressButton('Track');
    expect(screen).toHavePathname('/track');
    expect(screen.getByText('Marlon Quill')).toBeOnTheScreen();
  });
});

describe('a player on no roster', () => {
  beforeEach(() => openPlayerPage(putLiveGame(createLeague({ onRoster: false }))));

  test('has a link to his last team', () => {
    expect(screen.getByRole('button', { name: 'Last with the Celtics' })).toBeOnTheScreen();
  });

  test("is not shown with that team's game", () => {
    expect(screen.queryByTestId('current-game')).toBeNull();
  });

  test('cannot be tracked', () => {
    expect(screen.queryByRole('button', { name: 'Track' })).toBeNull();
  });
});

describe('the current game', () => {
  test('follows the line on the stream', async () => {
    const league = await openPlayerPage(putLiveGame(createLeague()));
    expect(within(getCurrentGame()).getByLabelText('points 14')).toBeOnTheScreen();
    league.putGame(aLiveGame(), { lines: [aLine({ pts: 17 })] });
    await advanceClocks(league, SECOND);
    expect(within(getCurrentGame()).getByLabelText('points 17')).toBeOnTheScreen();
  });

  test('detects the tip without the stream', async () => {
    const league = createLeague().putGame(aGame());
    league.streaming = false;
    await openPlayerPage(league);
    putLiveGame(league);
    await advanceClocks(league, 15 * SECOND);
    await pass();
    expect(within(getCurrentGame()).getByLabelText('points 14')).toBeOnTheScreen();
  });

  test('says before the tip that he starts', async () => {
    await openPlayerPage(createLeague().putPreview(aGame(), { starters: [aPlayer()] }));
    expect(getCurrentGame()).toHaveTextContent(/^Next Game.*In the starting lineup$/);
  });

  test('dates a line whose box score trails the Final', async () => {
    const boxScoreAt = { period: 4, clock: '2:10', final: false };
    await openPlayerPage(putLiveGame(createLeague()).putGame(aFinalGame(), { boxScoreAt }));
    expect(screen.getByText('Stats as of Q4 2:10')).toBeOnTheScreen();
  });

  test('says so if a live game has no box score', async () => {
    await openPlayerPage(createLeague().putGame(aLiveGame()));
    expect(getCurrentGame()).toHaveTextContent(/Stats not yet available$/);
  });
});

describe('the averages', () => {
  test('say how many games they cover', async () => {
    await openPlayerPage();
    expect(screen.getByTestId('season-card')).toHaveTextContent(
      '2026-27 Regular Season · 38 games26.8PTS7.5REB5.2AST34.3MIN',
    );
  });

  test('of the playoffs have their own table', async () => {
    const perGame = buildPerGame({ pts: 30 });
    const playoffs = buildSeasonAverages({ gameType: 'Playoffs', gamesPlayed: 1, perGame });
    await openPlayerPage(createLeague({ seasons: [playoffs, buildSeasonAverages()] }));
    const rows = within(screen.getByTestId('averages Playoffs')).getAllByLabelText(/^2026-27/);
    expect(rows).toHaveLength(1);
    expect(rows[0]).toHaveAccessibleName(/^2026-27 Playoffs · 1 game: points 30.0/);
  });
});

describe('the game log', () => {
  test('describes each game with its badges', async () => {
    await openPlayerPage();
    expect(getLogLabels()).toEqual([
      'Jan 10, at Knicks, won 102–99, minutes 30:00, points 31, rebounds 12, assists 0, Double-double',
      'Jan 3, at Knicks, won 102–99, minutes 30:00, points 17, rebounds 0, assists 0',
    ]);
  });

  test('gives the result of the team that he played for before a trade', async () => {
    await openPlayerPage(createLeague({ games: [{ ...OLD_ENTRY, teamId: NYK }] }));
    expect(screen.getByTestId('game-log-row')).toHaveTextContent(/vs BOSL 99–102/);
  });

  test.each([
    ['Preseason', gameIdOf('Preseason', 2026, 1)],
    ['Play-In', gameIdOf('PlayIn', 2026, 101)],
    ['East First Round · Game 7', gameIdOf('Playoffs', 2026, 107)],
  ])('labels a game as %s', async (label, id) => {
    await openPlayerPage(createLeague({ games: [buildLogEntry(buildPastGame(9, { id }))] }));
    expect(screen.getByText(`Jan 3 · ${label}`)).toBeOnTheScreen();
  });

  test('opens a game', async () => {
    await openPlayerPage(createLeague().putGame(OLD_ENTRY.game));
    await pressButton(/^Jan 3/);
    expect(screen).toHavePathname(`/game/${OLD_ENTRY.gameId}`);
  });

  test('says so if he has no games', async () => {
    await openPlayerPage(createLeague({ seasons: [], games: [] }));
    expect(screen.getByText('No games yet')).toBeOnTheScreen();
  });
});

describe('the target chart', () => {
  const getChart = () => screen.getByRole('img', { name: /by game/ });

  test('gives a screen reader every game', async () => {
    await openPlayerPage(createLeague(), { saved: TARGET_TRACKERS });
    expect(getChart()).toHaveAccessibleName(
      'PTS by game, oldest first. Jan 3, Knicks: 17, not reached. Jan 10, Knicks: 31, reached',
    );
  });

  test('fills only the bars that reach the target', async () => {
    await openPlayerPage(createLeague(), { saved: TARGET_TRACKERS });
    fireEvent(getChart(), 'layout', createLayoutEvent(170));
    const bars = within(getChart()).UNSAFE_getAllByType(Rect);
    expect(bars.map(({ props }) => props.fill !== 'none')).toEqual([false, true]);
  });

  test.each([
    ['a tracker with no target', { saved: buildSavedTrackers(aTracker()) }],
    ["another player's tracker", { saved: buildSavedTrackers(aTracker({ ...TEO, target: 25 })) }],
    ['a locked tracker', { saved: TARGET_TRACKERS, premium: 'ended' }],
  ])('is absent for %s', async (_, fan) => {
    await openPlayerPage(createLeague(), fan);
    expect(getLogLabels()).toHaveLength(2);
    expect(screen.queryByTestId('target-chart')).toBeNull();
  });
});

describe('with hidden scores', () => {
  beforeEach(() =>
    openPlayerPage(putLiveGame(createLeague()), {
      saved: { ...HIDDEN_SCORES, ...TARGET_TRACKERS },
    }),
  );

  test('the live line is hidden', () => {
    expect(getCurrentGame()).toHaveTextContent(/Hidden until you reveal the game$/);
    expect(screen.queryByTestId('player-line')).toBeNull();
  });

  test('a tap shows the averages', async () => {
    expect(screen.queryByTestId('season-card')).toBeNull();
    await pressButton('Show averages');
    expect(screen.getByTestId('season-card')).toHaveTextContent(/26.8/);
  });

  test('that tap shows no covered game', async () => {
    await pressButton('Show averages');
    expect(getLogLabels()).toEqual([expect.stringMatching(/^Jan 3/)]);
    expect(screen.queryByTestId('player-line')).toBeNull();
  });

  test('the log says that games are left out', () => {
    expect(screen.getByText(/^Recent games .* are left out/)).toBeOnTheScreen();
  });

  test('the chart says that games are left out', () => {
    expect(screen.getByTestId('target-chart')).toHaveTextContent(
      /Not reached in his last game. Recent games .* are left out/,
    );
  });
});

describe('the screen', () => {
  test.each(['999', 'quill'])('reports the unknown id %s', async (id) => {
    await openApp(`/player/${id}`);
    expect(screen.getByText('Player not found')).toBeOnTheScreen();
  });

  test('shows a skeleton while it loads', async () => {
    await openPlayerPage(Object.assign(createLeague(), { latency: SECOND }));
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('recovers from a failed request with Retry', async () => {
    const league = await openPlayerPage(Object.assign(createLeague(), { isHttpDown: true }));
    league.isHttpDown = false;
    await pressButton('Retry');
    expect(getLogLabels()).toHaveLength(2);
  });

  test('shows the cached player offline', async () => {
    const league = await openPlayerPage();
    await advanceClocks(league, MINUTE);
    league.down = true;
    await relaunchApp(PLAYER_PATH, { league });
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
    expect(getLogLabels()).toHaveLength(2);
  });
});

describe('the page opens from', () => {
  const GAME_PATH = `/game/${GAME_ID}`;
  const { game, stats } = buildLiveGame(buildPlays('Q1 11:00 layup 101'));

  async function pressPlayerIn(sectionTitle: string) {
    fireEvent.press(within(screen.getByTestId(`section ${sectionTitle}`)).getByRole('button'));
    await pass();
  }

  test.each([
    ['Starters', { starters: [aPlayer()] }],
    ['Out', { inactive: [{ ...aPlayer(), reason: 'Rest' }] }],
    ['Injury Report', {}],
  ])('the list "%s" before a game', async (title, preview) => {
    await openApp(GAME_PATH, createLeague().putUpdates([anUpdate()]).putPreview(aGame(), preview));
    await pressPlayerIn(title);
    expect(screen).toHavePathname(PLAYER_PATH);
  });

  test.each([
    ['Has Not Played', aLine({ played: false })],
    ['Inactive', aLine({ played: false, inactiveReason: 'Rest' })],
  ])('the list "%s" under a box score', async (title, line) => {
    const lines = [line, aLine({ playerId: 102 })];
    await openApp(GAME_PATH, createLeague().putGame(game, { ...stats, lines }));
    await pressTab('Box score');
    await pressPlayerIn(title);
    expect(screen).toHavePathname(PLAYER_PATH);
  });

  test('the last play', async () => {
    await openApp(GAME_PATH, createLeague().putGame(game, stats));
    await pressPlayerIn('Last Play');
    expect(screen).toHavePathname(PLAYER_PATH);
  });

  test('a row of stints', async () => {
    await openApp(GAME_PATH, createLeague().putGame(game, stats));
    await pressTab('Insights');
    fireEvent(screen.getByTestId('stint-chart'), 'layout', createLayoutEvent(0));
    await pressButton(/^Quill:/);
    expect(screen).toHavePathname(PLAYER_PATH);
  });

  test('the player sheet, which closes', async () => {
    await openApp(GAME_PATH, createLeague().putGame(game, stats));
    await pressButton(/^Marlon Quill/);
    await pressButton('View player page');
    expect(screen).toHavePathname(PLAYER_PATH);
    expect(screen.queryByText('View player page', { includeHiddenElements: true })).toBeNull();
  });

  test.each(['trial', 'ended'])("a tracker, in that tab's stack (premium: %s)", async (premium) => {
    await openApp('/tracker', createLeague(), { saved: TARGET_TRACKERS, premium });
    await pressButton(/^Marlon Quill/);
    expect(screen).toHaveSegments(['(tabs)', '(tracker)', 'player', '[id]']);
  });
});
