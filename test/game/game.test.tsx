// eslint-disable-next-line import/order -- It must load before React.
import { measureRenders } from '@test/support/renderCounter';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import countBy from 'lodash/countBy';
import pick from 'lodash/pick';
import { FlatList } from 'react-native';
import { GameScreen } from '@/components/game/GameScreen';
import { HOUR, MINUTE, SECOND } from '@league/calendar';
import { buildLiveGame, buildPlays, OPENING_PLAYS, PLAYERS } from '@test/fixtures/fullGame';
import { GAME_STATS } from '@test/fixtures/gameStats';
import {
  aFinalGame,
  aGame,
  aLine,
  aLiveGame,
  anUpdate,
  aStanding,
  BOS,
  buildCancelledGame,
  buildSuspendedGame,
  GAME_ID,
  LAL,
  NYK,
} from '@test/fixtures/model';
import { playsOf, playsScoring } from '@test/fixtures/plays';
import { buildEastFinals } from '@test/fixtures/series';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { createLayoutEvent, getListCells, scrollList } from '@test/support/listLayout';
import { pass, renderApp } from '@test/support/renderApp';
import { pressControl } from '@test/support/userEvents';

// Metro resolves this package to its source. Jest resolves the CommonJS build, which has no worklets.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

const PATH = `/game/${GAME_ID}`;
const PENDING = 'Stats not yet available';

async function openGame(game, stats?, launch = {}) {
  const league = new FixedLeague().putGame(game, stats);
  league.standings = [aStanding()];
  const app = await renderApp(PATH, { league, ...launch });
  return { league, app };
}

async function openBoxScore(game, stats, launch = {}) {
  const opened = await openGame(game, stats, launch);
  await pressControl('tab', 'Box score');
  return opened;
}

const LIVE = buildLiveGame(buildPlays(...OPENING_PLAYS));

const getSection = (title) => within(screen.getByTestId(`section ${title}`));
const getHeadings = () =>
  screen
    .getAllByRole('heading')
    .filter(({ props }) => props['aria-level'] === 2)
    .map(({ props }) => props.children);
const getScoreboard = () => within(screen.getByTestId('game-scoreboard'));
const plays = () =>
  screen
    .queryAllByTestId('play')
    .map(({ props }) => props['aria-label'])
    .sort();
const expectLabels = (...labels) =>
  labels.forEach((label) => expect(screen.getByLabelText(label)).toBeOnTheScreen());

describe('the header', () => {
  test('is rendered by the navigator', async () => {
    await openGame(aLiveGame());
    expect(screen.getByTestId('header')).toBeOnTheScreen();
    expect(within(screen.UNSAFE_getByType(GameScreen)).queryByTestId('header')).toBeNull();
  });

  test.each([
    ['Live Q3 4:12', aLiveGame()],
    ['End Q3', aLiveGame({ clock: '0:00' })],
    ['Live Q4 0:00.4', aLiveGame({ period: 4, clock: '0:00.4' })],
    ['Halftime', aLiveGame({ status: 'Halftime', period: 2, clock: '0:00' })],
    ['Live OT1 3:10', aLiveGame({ period: 5, clock: '3:10' })],
    ['Final OT', aFinalGame({ period: 7 })],
  ])('reads %s, and its clock does not tick', async (chip, game) => {
    await openGame(game);
    await pass(5 * SECOND);
    expect(getScoreboard().getByText(chip)).toBeOnTheScreen();
  });

  test('has a dash for each unplayed quarter, and gains a column for each overtime', async () => {
    const { league } = await openGame(aLiveGame());
    expect(getScoreboard().getAllByText('–')).toHaveLength(2);

    const periodScores = { away: [25, 25, 25, 25, 9, 11], home: [20, 30, 20, 30, 9, 2] };
    league.putGame(aFinalGame({ period: 6, awayScore: 120, homeScore: 111, periodScores }));
    await pass();
    expectLabels('Knicks, Q1 20, Q2 30, Q3 20, Q4 30, OT1 9, OT2 2, total 111');
    expect(getScoreboard().getByText('OT2')).toBeOnTheScreen();
  });

  test("shows a team's record and opens the team", async () => {
    const { app } = await openGame(aLiveGame());
    await pressControl('button', 'Celtics, 27-11');
    expect(app.getPathname()).toBe(`/team/${BOS}`);
  });

  test('tells a screen reader that an overdue game has no result', async () => {
    await openGame(aGame({ tipTime: '2027-01-12T18:00:00.000Z' }));
    expect(screen.getByRole('heading', { name: 'Celtics at Knicks, No result' })).toBeOnTheScreen();
  });

  test('names a team outside the 30, with no link', async () => {
    await openGame(aGame({ awayTeamId: 15016, awayTeamName: 'Harbour Kings' }));
    expect(getScoreboard().getByText('Harbour Kings')).toBeOnTheScreen();
    expect(getScoreboard().getAllByRole('button')).toHaveLength(1);
  });

  test("shows a guest team's own code on its crest", async () => {
    await openGame(
      aGame({ awayTeamId: 1610616833, awayTeamName: 'Team Veric', awayTeamCode: 'VRC' }),
    );
    expect(getScoreboard().getByText('VRC', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('shows possession, timeouts and the bonus while live', async () => {
    await openGame(LIVE.game, LIVE.stats);
    const marks = getScoreboard().getAllByRole('img');
    expect(marks.map(({ props }) => props['aria-label'])).toEqual([
      'Celtics: 6 timeouts left',
      'Celtics are in the bonus',
      'Knicks: 1 timeout left',
      'Knicks have the ball',
    ]);
  });
});

describe('the Summary before the tip', () => {
  const PREVIEW = {
    arena: { name: 'Harbour Garden', city: 'New York' },
    starters: [PLAYERS[0], PLAYERS[7]],
    inactive: [{ ...PLAYERS[13], reason: 'Left Ankle; Sprain' }],
  };
  const MEETING = aFinalGame({ id: GAME_ID - 50, date: '2026-12-01', tipTime: null });

  async function openPreview(prepareLeague, game = aGame()) {
    const league = new FixedLeague().putGame(game);
    prepareLeague(league);
    const app = await renderApp(PATH, { league });
    await pass();
    return { league, app };
  }

  test('has only the tip time if nothing else is known', async () => {
    await openPreview(() => {});
    expect(getHeadings()).toEqual(['Game Info']);
    expectLabels('Tip-off: 7:30 PM today');
  });

  test('names the arena and the TV channel', async () => {
    await openPreview((league) => league.putPreview(aGame({ broadcaster: 'Channel 9' }), PREVIEW));
    expectLabels('Arena: Harbour Garden, New York', 'National TV: Channel 9');
  });

  test("lists the two teams' injuries until the starters are known", async () => {
    const otherInjury = anUpdate({ id: 'other', teamId: LAL });
    await openPreview((league) => league.putUpdates([anUpdate(), otherInjury]));
    expect(getSection('Injury Report').getByRole('button')).toHaveAccessibleName(
      'Marlon Quill, Out, Left Ankle; Sprain',
    );
  });

  test('has no injury report a week before the game', async () => {
    const game = aGame({ date: '2027-01-19', tipTime: null });
    await openPreview((league) => league.putUpdates([anUpdate()]), game);
    expect(getHeadings()).toEqual(['Game Info']);
  });

  test('replaces the injury report with the starters and who is out', async () => {
    await openPreview((league) => league.putUpdates([anUpdate()]).putPreview(aGame(), PREVIEW));
    expect(getHeadings()).toEqual(['Game Info', 'Starters', 'Out']);
    expectLabels('Teo Đurković, G', 'Jem Voss, Left Ankle; Sprain');
  });

  test("shows each team's results from its own side", async () => {
    await openPreview((league) => league.putGame(MEETING));
    expect(getSection('Last Five').getByText('W 102–99')).toBeOnTheScreen();
    await pressControl('tab', 'Knicks');
    expect(getSection('Last Five').getByText('L 99–102')).toBeOnTheScreen();
  });

  test('opens an earlier game of the season series', async () => {
    const { app } = await openPreview((league) => league.putGame(MEETING));
    expect(screen.getByText('Celtics lead 1–0')).toBeOnTheScreen();
    fireEvent.press(getSection('Season Series').getByText('BOS 102–99'));
    await pass();
    expect(app.getPathname()).toBe(`/game/${MEETING.id}`);
  });

  describe('of a playoff game', () => {
    beforeEach(async () => {
      const game = buildEastFinals('BBN')[3];
      const league = new FixedLeague().putGame(game).putGame(MEETING);
      league.standings = [aStanding()];
      await renderApp(`/game/${game.id}`, { league });
    });

    test('shows the round, game number and series score in place of records', () => {
      expect(getScoreboard().getByText('East Finals · Game 4')).toBeOnTheScreen();
      expect(getScoreboard().getByText('BOS leads 2-1')).toBeOnTheScreen();
      expect(getScoreboard().queryByText('27-11')).toBeNull();
    });

    test('says that the season series is from the regular season', () => {
      expect(getSection('Regular Season Meetings').getByText('Celtics won 1–0')).toBeOnTheScreen();
    });
  });

  test('offers Retry under the tip time if the matchup fails to load', async () => {
    const league = new FixedLeague().putPreview(aGame(), PREVIEW);
    await renderApp('/', { league });
    league.isHttpDown = true;
    fireEvent.press(screen.getByTestId('game-card'));
    await pass();
    expectLabels('Tip-off: 7:30 PM today');

    league.isHttpDown = false;
    await pressControl('button', 'Retry');
    expect(screen.getByText('Starters')).toBeOnTheScreen();
  });
});

describe('the Summary during a game', () => {
  test('has the last play, the run, the court, foul trouble and team stats', async () => {
    await openGame(LIVE.game, LIVE.stats, { premium: 'ended' });
    expect(getSection('Last Play').getByText('M. Quill three')).toBeOnTheScreen();
    expect(screen.getByText('10–0 Celtics run')).toBeOnTheScreen();
    expect(getSection('On Court').getAllByRole('button')).toHaveLength(10);
    expect(getSection('Foul Trouble').getByRole('button')).toHaveAccessibleName(
      'Lev Ashby, 0 points, 3 fouls',
    );
    expectLabels(
      'Abe Lomax, 2 points, 0 fouls',
      'Field goals: Celtics 100.0% (3-3), Knicks 33.3% (1-3)',
      'Rebounds: Celtics 2, Knicks 0',
      'Bench points: Celtics 2, Knicks 0',
    );
  });

  test('leaves out the sections that the stored files lack', async () => {
    await openGame(aLiveGame(), GAME_STATS);
    expect(getHeadings()).toEqual(['Last Play']);
  });

  test('leaves out a team stat that the file lacks', async () => {
    const { away, home } = LIVE.stats.teamStats;
    await openGame(LIVE.game, {
      ...LIVE.stats,
      teamStats: { away, home: { ...home, paintPts: undefined } },
    });
    expect(screen.getByText('Bench points')).toBeOnTheScreen();
    expect(screen.queryByText('Points in the paint')).toBeNull();
  });

  test('has nobody on court at half-time', async () => {
    await openGame({ ...LIVE.game, status: 'Halftime', clock: '0:00' }, LIVE.stats);
    expect(getHeadings()).toEqual(['Last Play', 'Foul Trouble', 'Team Stats', 'Game Info']);
  });
});

test('the Summary after a game has the recap, team stats, attendance and officials', async () => {
  await openGame({ ...LIVE.game, status: 'Final', period: 4, clock: '' }, LIVE.stats);
  expect(getHeadings()).toEqual(['Recap', 'Team Stats', 'Game Info']);
  expect(
    screen.getByText('Boston beat New York 10–2. Marlon Quill had 6 points for Boston.'),
  ).toBeOnTheScreen();
  expectLabels('Attendance: 19,812', 'Officials: Ada Whitlock, Ben Carrow, Cole Danner');
});

describe('the box score', () => {
  test("starts on the fan's team", async () => {
    await openBoxScore(LIVE.game, LIVE.stats, { favourites: [NYK] });
    expect(screen.getByText('T. Đurković')).toBeOnTheScreen();
    expect(screen.queryByText('M. Quill')).toBeNull();
  });

  test('marks the five on court', async () => {
    await openBoxScore(LIVE.game, LIVE.stats);
    expect(screen.getAllByLabelText(/on court/)).toHaveLength(5);
    expectLabels(/^Abe Lomax, on court:/, /^Sol Brandt:/);
  });

  test('adds a team row to the totals', async () => {
    await openBoxScore(LIVE.game, LIVE.stats);
    expectLabels('Team: rebounds 1, turnovers 0', /^Totals: points 10, rebounds 2,.* fouls 0$/);
  });

  test('gives the reason of an inactive player', async () => {
    await openBoxScore(LIVE.game, LIVE.stats);
    await pressControl('tab', 'Knicks');
    expectLabels('Jem Voss, Left Ankle; Sprain');
    expect(getSection('Has Not Played').getByLabelText('Hal Rourke')).toBeOnTheScreen();
  });

  test("opens a sheet with a player's line and his own plays", async () => {
    await openBoxScore(LIVE.game, LIVE.stats);
    await pressControl('button', /^Marlon Quill/);
    expectLabels('points 6', 'defensive rebounds 1');
    expect(plays()).toEqual([
      'Lead change, Q1 11:20, Celtics, M. Quill three, 3–2',
      'Q2 11:00, Celtics, M. Quill three, 10–2',
      'Q2 11:08, Celtics, M. Quill rebound, 7–2',
      'Q2 11:30, Celtics, A. Lomax layup, 7–2',
    ]);
  });

  test("opens the tracker form from a player's sheet", async () => {
    const { app } = await openBoxScore(LIVE.game, LIVE.stats);
    await pressControl('button', /^Marlon Quill/);
    await pressControl('button', 'Track');
    expect(app.getPathname()).toBe('/track');
    expect(screen.getByText('Marlon Quill')).toBeOnTheScreen();
  });
});

describe('a rebound at the same clock re-renders', () => {
  const ROW_COMPONENTS = [
    'LastPlayPanel',
    'PlayersSection',
    'PlayerRow',
    'MeasureRow',
    'GameInfo',
    'BoxTableRow',
    'PlayRow',
    'SubstitutionsRow',
    'PerformerRow',
  ];

  test.each([
    ['Summary', { LastPlayPanel: 1, MeasureRow: 1 }],
    ['Box score', { BoxTableRow: 2 }],
    ['Play-by-play', { PlayRow: 1 }],
    ['Top performers', { PerformerRow: 1 }],
  ])('only the changed rows of %s', async (segment, expectedCounts) => {
    const { league } = await openGame(LIVE.game, LIVE.stats);
    await pressControl('tab', segment);
    await scrollList('game-page', 0);
    const next = buildLiveGame(buildPlays(...OPENING_PLAYS, 'Q2 11:00 rebound 101'));

    const { componentNames } = await measureRenders(async () => {
      await act(async () => league.putGame(next.game, next.stats));
      await pass();
    });
    expect(pick(countBy(componentNames), ROW_COMPONENTS)).toEqual(expectedCounts);
  });
});

describe('a Final over a box score from Q2 8:00', () => {
  const NOTICE = 'Stats as of Q2 8:00';

  function openTrailingGame() {
    const game = aFinalGame({ periodScores: { away: [28], home: [25] } });
    return openBoxScore(game, {
      ...GAME_STATS,
      boxScoreAt: { period: 2, clock: '8:00', final: false },
    });
  }

  test.each(['Summary', 'Box score', 'Top performers', 'Insights'])(
    'says so on %s',
    async (segment) => {
      await openTrailingGame();
      await pressControl('tab', segment);
      expect(screen.getByText(NOTICE)).toBeOnTheScreen();
    },
  );

  test.each(['Play-by-play', 'Flow'])('has no notice on %s', async (segment) => {
    await openTrailingGame();
    await pressControl('tab', segment);
    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  test('does not say that a player did not play', async () => {
    await openTrailingGame();
    expect(getSection('Has Not Played').getByLabelText('Sol Brandt')).toBeOnTheScreen();
  });

  test('has a dash for each quarter whose full score is unknown', async () => {
    await openTrailingGame();
    expectLabels('Celtics, Q1 28, total 102');
    expect(getScoreboard().getAllByText('–')).toHaveLength(6);
  });

  test("computes pace from the box score's 16 minutes", async () => {
    await openTrailingGame();
    await pressControl('tab', 'Insights');
    expectLabels(/^Possessions: 37\.4/, /^Pace: 112\.1/);
  });

  test('shows the final box score when it arrives', async () => {
    const { league } = await openTrailingGame();
    league.putGame(aFinalGame(), { boxScoreAt: { period: 4, clock: '', final: true } });
    await pass();
    await pass();
    expect(screen.queryByText(NOTICE)).toBeNull();
    expect(getSection('Did Not Play').getByLabelText('Sol Brandt')).toBeOnTheScreen();
  });
});

describe('foul trouble', () => {
  const lines = [
    aLine({ pf: 5 }),
    aLine({ playerId: 102, pf: 6 }),
    aLine({ playerId: 103, pf: 3 }),
  ];
  const getFoulMarks = () => screen.queryAllByText(/foul/i).map(({ props }) => props.children);

  test('is marked in a live box score', async () => {
    await openBoxScore(aLiveGame(), { ...GAME_STATS, lines });
    expect(getFoulMarks()).toEqual(['5 fouls', 'Fouled out']);
  });

  test('is not marked after the game', async () => {
    await openBoxScore(aFinalGame(), { ...GAME_STATS, lines });
    expect(screen.getByText('M. Quill')).toBeOnTheScreen();
    expect(getFoulMarks()).toEqual([]);
  });
});

describe('the segments', () => {
  test('the box score has lines, totals, badges, and the unused players underneath', async () => {
    await openBoxScore(aFinalGame(), GAME_STATS);
    expectLabels(
      /^Ike Fenwick: minutes 30:00, points 4,.* field goals 2-11,.* plus-minus -4$/,
      /^Totals: points 58, rebounds 15,.* field goals 27-50, threes 1-3, free throws 3-4$/,
      'Double-double',
      '42 points',
    );
    expect(screen.getByText('FG 54.0% · 3P 33.3% · FT 75.0%')).toBeOnTheScreen();
    expect(getSection('Did Not Play').getByLabelText('Sol Brandt')).toBeOnTheScreen();
    expect(screen.queryByText('S. Brandt')).toBeNull();
  });

  test('a correction removes a badge', async () => {
    const { league } = await openBoxScore(aFinalGame(), GAME_STATS);
    league.putGame(aFinalGame(), { badges: GAME_STATS.badges.slice(1) });
    await pass();
    await pass();
    expect(screen.queryByLabelText('Double-double')).toBeNull();
    expectLabels('42 points');
  });

  test('the play-by-play filters to scoring and to clutch plays', async () => {
    await openGame(aLiveGame(), GAME_STATS);
    await pressControl('tab', 'Play-by-play');
    expect(plays()).toHaveLength(5);
    expect(screen.getByText('2nd Quarter')).toBeOnTheScreen();

    await pressControl('radio', 'Scoring');
    expect(plays()).toHaveLength(4);

    await pressControl('radio', 'Clutch');
    expect(plays()).toEqual([
      'Lead change, Q2 9:30, Celtics, M. Quill 3PT, 5–2',
      'Tie, Q1 11:10, Celtics, M. Quill layup, 2–2',
    ]);
  });

  test('top performers are at most three a team, best first', async () => {
    await openGame(aFinalGame(), GAME_STATS);
    await pressControl('tab', 'Top performers');
    const rows = screen.getAllByTestId('performer');
    const expected = [/Odell Marsh #0.*29\.4/, /Marlon Quill/, /Rui Castell/, /Teo Đurković #00/];
    expect(rows).toHaveLength(expected.length);
    rows.forEach((row, index) => expect(row).toHaveTextContent(expected[index]));
  });

  test('the flow charts the margin, with lead changes and largest leads', async () => {
    await openGame(aLiveGame(), GAME_STATS);
    await pressControl('tab', 'Flow');
    const chart = screen.getByLabelText('Chart of the score margin across 48 minutes');
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 366, height: 250 } } });
    expect(chart.findAllByProps({ children: '+6' })).not.toHaveLength(0);
    expectLabels('Lead changes: 1', 'Times tied: 1', 'BOS largest lead: 6, 8–2 · Q2 8:00');
  });

  test('insights give shooting, pace and runs', async () => {
    await openGame(aFinalGame(), GAME_STATS);
    await pressControl('tab', 'Insights');
    expectLabels(
      'True shooting: Celtics 56.0%, Knicks 45.0%',
      'Effective field goals: Celtics 55.0%, Knicks 45.0%',
      'Longest run: Celtics 8–0, Knicks –',
      /^Pace: 37\.4/,
    );
    expect(screen.getByTestId('run')).toHaveTextContent(/Celtics 8–0.*Q1 11:10 to Q2 8:00/);
  });
});

describe('a long play-by-play', () => {
  const PLAYS = playsScoring(Array(201).fill(2));
  const SCOREBOARD_HEIGHT = 180;
  const DEEP_OFFSET = 6000;

  async function openPlays() {
    const { league } = await openGame(aLiveGame(), { ...GAME_STATS, plays: PLAYS.slice(0, -1) });
    fireEvent(
      screen.getByTestId('game-scoreboard'),
      'layout',
      createLayoutEvent(SCOREBOARD_HEIGHT),
    );
    await pressControl('tab', 'Play-by-play');
    return league;
  }

  async function addPlayWhileScrolled() {
    const league = await openPlays();
    await scrollList('game-page', DEEP_OFFSET);
    await act(async () => league.putGame(aLiveGame(), { plays: PLAYS }));
    await pass();
  }

  test('fills the screen without waiting for a frame', async () => {
    await openGame(aLiveGame(), { plays: PLAYS });
    fireEvent.press(screen.getByText('Play-by-play'));
    expect(plays()).toHaveLength(10);
  });

  test("has the segment bar as the scroll view's sticky header", async () => {
    await openPlays();
    const scrollView = screen.getByTestId('game-page');
    const [stickyIndex] = scrollView.props.stickyHeaderIndices;
    const stickyCell = getListCells(scrollView)[stickyIndex];
    expect(within(stickyCell).getByText('Top performers')).toBeOnTheScreen();
  });

  test('keeps the same segment bar mounted while it scrolls', async () => {
    await openPlays();
    const label = screen.getByText('Top performers');
    await scrollList('game-page', DEEP_OFFSET);
    expect(screen.getByText(/^Play 100\./)).toBeOnTheScreen();
    expect(screen.getByText('Top performers') === label).toBe(true);
  });

  test("moves the score to the navigator's header", async () => {
    await openPlays();
    const getBanner = () => screen.getByRole('heading', { name: /^Celtics 71/ });
    expect(getBanner()).toHaveTextContent('BOS@NYK');
    await scrollList('game-page', DEEP_OFFSET);
    expect(getBanner()).toHaveTextContent(/71.*4:12.*68/);
  });

  test('withholds a new play while it is scrolled', async () => {
    await addPlayWhileScrolled();
    expect(screen.getByText('1 new play')).toBeOnTheScreen();
    expect(screen.queryByText(/^Play 201\./)).toBeNull();
  });

  test('shows a withheld play back at the top', async () => {
    await addPlayWhileScrolled();
    await scrollList('game-page', SCOREBOARD_HEIGHT);
    expect(screen.getByText(/^Play 201\./)).toBeOnTheScreen();
  });

  test('starts the next segment below the scoreboard', async () => {
    await openPlays();
    await scrollList('game-page', DEEP_OFFSET);
    const list = screen.UNSAFE_getByType(FlatList).instance;
    const scrollToOffset = jest.spyOn(list, 'scrollToOffset');
    await pressControl('tab', 'Flow');
    expect(scrollToOffset).toHaveBeenCalledWith({ offset: SCOREBOARD_HEIGHT, animated: false });
  });
});

describe('without premium', () => {
  test('Insights opens the paywall and is not drawn behind it', async () => {
    const { app } = await openGame(aFinalGame(), GAME_STATS, { premium: 'ended' });
    await pressControl('tab', 'Insights');
    expect(app.getPathname()).toBe('/paywall');
    expect(screen.queryByTestId('insights', { includeHiddenElements: true })).toBeNull();
  });

  test('Insights locks if the trial ends while it is open', async () => {
    const { app } = await openGame(aFinalGame(), GAME_STATS);
    await pressControl('tab', 'Insights');
    jest.setSystemTime(Date.now() + 72 * HOUR);
    await pass(MINUTE);
    expect(screen.queryByTestId('insights')).toBeNull();
    expect(screen.getByText('Part of Premium')).toBeOnTheScreen();
    expect(app.getPathname()).toBe(PATH);
  });
});

describe('states', () => {
  test('a scheduled game has no stats until they arrive by themselves', async () => {
    const { league } = await openGame(aGame());
    expect(getScoreboard().getByText('7:30 PM')).toBeOnTheScreen();
    await pressControl('tab', 'Box score');
    expect(screen.getByText(PENDING)).toBeOnTheScreen();

    league.putGame(aLiveGame(), GAME_STATS);
    await pass();
    await pass();
    expect(screen.getByText('M. Quill')).toBeOnTheScreen();
  });

  test('a postponed game has no score and is not polled', async () => {
    const { league } = await openGame(aGame({ status: 'Postponed' }));
    expect(getScoreboard().getByText('Postponed')).toBeOnTheScreen();
    expect(getScoreboard().queryByText('0')).toBeNull();
    league.requests.length = 0;
    await pass(2 * MINUTE);
    expect(league.requests).toEqual([]);
  });

  test('a cancelled game promises no stats', async () => {
    await openGame(buildCancelledGame());
    expect(getScoreboard().getByText('Cancelled')).toBeOnTheScreen();
    expect(screen.getByText('This game will not be played.')).toBeOnTheScreen();
    expect(screen.queryByText(PENDING)).toBeNull();
  });

  test('a suspended game keeps its score and box score', async () => {
    await openBoxScore(buildSuspendedGame(), GAME_STATS);
    expect(getScoreboard().getByText('Suspended')).toBeOnTheScreen();
    expectLabels('Celtics, Q1 28, Q2 27, Q3 16, total 71');
    expect(screen.getByText('M. Quill')).toBeOnTheScreen();
  });

  test('a game that may not be needed says so', async () => {
    await openGame(aGame({ ifNecessary: true }));
    expect(getScoreboard().getByText('If necessary')).toBeOnTheScreen();
  });

  test('plays show before the box score has arrived, and an empty filter says so', async () => {
    await openGame(aLiveGame(), { plays: playsOf('Q1 11:40 2-0') });
    expect(screen.getByText(PENDING)).toBeOnTheScreen();
    await pressControl('tab', 'Play-by-play');
    expect(plays()).toHaveLength(1);
    await pressControl('radio', 'Clutch');
    expect(screen.getByText('No clutch plays')).toBeOnTheScreen();
  });

  test('with the stream down, a live game keeps up by polling', async () => {
    const { league } = await openGame(aLiveGame(), { plays: GAME_STATS.plays.slice(0, 2) });
    await pressControl('tab', 'Play-by-play');
    league.streaming = false;
    league.putGame(aLiveGame(), GAME_STATS);
    await pass(15 * SECOND);
    await pass();
    expect(plays()).toHaveLength(5);
  });

  test('pulling down refreshes', async () => {
    const { league } = await openGame(aFinalGame());
    league.streaming = false;
    league.putGame(aFinalGame(), GAME_STATS);
    act(() => screen.getByTestId('game-page').props.refreshControl.props.onRefresh());
    await pass();
    expect(screen.getByText('Recap')).toBeOnTheScreen();
  });

  test('a link to a game that cannot be loaded offers Retry', async () => {
    const league = new FixedLeague().putGame(aFinalGame({ date: '2026-11-01' }), GAME_STATS);
    league.down = true;
    await renderApp(`/game/00${GAME_ID}`, { league });
    expect(screen.queryByText(PENDING)).toBeNull();

    league.down = false;
    await pressControl('button', 'Retry');
    expect(screen.getByText('Recap')).toBeOnTheScreen();
  });

  test('a link to an unknown game has no stats, and Back leads to Scores', async () => {
    const app = await renderApp('/game/22699999');
    expect(screen.getByText(PENDING)).toBeOnTheScreen();
    await pressControl('button', 'Back');
    expect(app.getPathname()).toBe('/');
  });

  test.each(['abc', '-1', '1e3', '99999999999'])('the id %s is refused unasked', async (id) => {
    const league = new FixedLeague();
    await renderApp(`/game/${id}`, { league });
    expect(screen.getByText('Out of bounds')).toBeOnTheScreen();
    expect(league.requests.filter((request) => request.startsWith('/games/'))).toEqual([]);
  });
});
