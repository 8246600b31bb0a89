import { act, fireEvent, screen } from 'expo-router/testing-library';
import { THEMES } from '@/constants/theme';
import * as statusFormat from '@/format/status';
import { HOUR, MINUTE, SECOND } from '@league/calendar';
import {
  aFinalGame,
  aGame,
  aLiveGame,
  aStanding,
  BOS,
  buildCancelledGame,
  buildSuspendedGame,
  DEN,
  GAME_ID,
  NOW,
  NYK,
  teamId,
} from '@test/fixtures/model';
import { buildEastFinals } from '@test/fixtures/series';
import { putSlate, SLATE } from '@test/fixtures/slate';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { pass, renderApp, setAppState } from '@test/support/renderApp';
import { getAllTabs, pressButton, pressTab } from '@test/support/userEvents';

const cards = () =>
  screen.queryAllByTestId('game-card').map(({ props }) => props.accessibilityLabel);
const selectedDay = () =>
  getAllTabs(/Jan/).find(({ props }) => props.accessibilityState.selected).props.accessibilityLabel;

test('lists favourites, then live, scheduled, final and postponed games, each with its chip', async () => {
  await renderApp('/', { league: putSlate(new FixedLeague()), favourites: [DEN] });

  expect(cards()).toEqual([
    'Lakers at Nuggets, 10:30 PM, favourite',
    'Celtics 71 at Knicks 68, Live Q3 4:12',
    'Bulls 71 at Bucks 68, Halftime',
    'Warriors 71 at Suns 68, End Q3',
    'Timberwolves 108 at Trail Blazers 106, Live OT1 3:10, clutch time',
    'Magic 102 at Heat 99, Final',
    'Cavaliers 128 at Pistons 130, Final OT',
    'Grizzlies at Pelicans, Postponed',
  ]);
  expect(screen.getByText('Live Q3 4:12')).toBeOnTheScreen();
  expect(screen.getByText('29-11')).toBeOnTheScreen();
  expect(getAllTabs(/Jan/)).toHaveLength(15);
  expect(screen.queryByText('Follow teams')).toBeNull();
});

test('a card opens its game', async () => {
  const app = await renderApp('/', { league: new FixedLeague().putGame(aLiveGame()) });
  fireEvent.press(screen.getByTestId('game-card'));
  await pass();
  expect(app.getPathname()).toBe(`/game/${GAME_ID}`);
});

test('invites a fan with no favourites to follow teams', async () => {
  const app = await renderApp('/');
  expect(screen.getByText('No games scheduled')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Follow teams'));
  await pass();
  expect(app.getPathname()).toBe('/teams');
});

test('a team outside the 30 shows its own name', async () => {
  const game = aGame({ awayTeamId: 15016, awayTeamName: 'Harbour Kings' });
  await renderApp('/', { league: new FixedLeague().putGame(game), uses24Hours: true });
  expect(cards()).toEqual(['Harbour Kings at Knicks, 19:30']);
});

test.each([
  ['Cancelled', 'Celtics at Knicks, Cancelled', buildCancelledGame()],
  ['Suspended', 'Celtics 71 at Knicks 68, Suspended', buildSuspendedGame()],
  ['If necessary', 'Celtics at Knicks, 7:30 PM, if necessary', aGame({ ifNecessary: true })],
])('a card says %s', async (expectedText, expectedLabel, game) => {
  await renderApp('/', { league: new FixedLeague().putGame(game) });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(cards()).toEqual([expectedLabel]);
});

test('a game that enters clutch time is marked at the same index', async () => {
  const league = putSlate(new FixedLeague());
  await renderApp('/', { league });
  const game = SLATE.find(({ awayTeamId }) => awayTeamId === teamId('GSW'));
  league.putGame({ ...game, period: 4, clock: '5:00' });
  await pass();
  expect(screen.getAllByTestId('game-card')[2]).toHaveTextContent(/Warriors.*Clutch time/);
});

test('a score change re-renders only its own card', async () => {
  const league = putSlate(new FixedLeague());
  await renderApp('/', { league });
  const describeGame = jest.spyOn(statusFormat, 'describeGame');
  league.putGame(aLiveGame({ awayScore: 73 }));
  await pass();
  expect(describeGame.mock.calls.map(([{ id }]) => id)).toEqual([GAME_ID]);
  describeGame.mockRestore();
});

describe('a postseason card', () => {
  function renderGames(games) {
    const league = new FixedLeague();
    league.standings = [aStanding({ teamId: BOS }), aStanding({ teamId: NYK })];
    games.forEach((game) => league.putGame(game));
    return renderApp('/', { league });
  }

  test('has the round, game number and series score in place of records', async () => {
    await renderGames(buildEastFinals('BBN'));
    expect(screen.getByTestId('game-card')).toHaveTextContent(/East Finals · Game 4BOS leads 2-1$/);
    expect(cards()).toEqual(['Celtics at Knicks, 7:30 PM, East Finals, Game 4, BOS leads 2-1']);
    expect(screen.queryByText('27-11')).toBeNull();
  });

  test('is tagged for a Game 7', async () => {
    await renderGames(buildEastFinals('BBNNBN'));
    expect(screen.getByText('Win or go home')).toBeOnTheScreen();
  });

  test('has the stakes of a play-in game in place of records', async () => {
    await renderGames([aGame({ id: 52600111, label: 'Play-In' })]);
    expect(cards()).toEqual(['Celtics at Knicks, 7:30 PM, Play-In, Loser is eliminated']);
    expect(screen.queryByText('27-11')).toBeNull();
  });
});

describe('a card with a label and a broadcaster', () => {
  const FIELDS = { label: 'Cup Semifinal', broadcaster: 'NBC, Peacock' };
  const renderGame = (game) => renderApp('/', { league: new FixedLeague().putGame(game) });

  test.each([
    ['scheduled', aGame(FIELDS)],
    ['live', aLiveGame(FIELDS)],
  ])('shows both while %s', async (_name, game) => {
    await renderGame(game);
    expect(screen.getByTestId('game-card')).toHaveTextContent(/Cup Semifinal.*NBC, Peacock$/);
    expect(cards()[0]).toMatch(/, Cup Semifinal, on NBC, Peacock$/);
  });

  test.each([
    ['final', aFinalGame(FIELDS)],
    ['postponed', aGame({ ...FIELDS, status: 'Postponed' })],
    ['overdue', aGame({ ...FIELDS, tipTime: '2027-01-12T17:00:00.000Z' })],
  ])('shows only the label once %s', async (_name, game) => {
    await renderGame(game);
    expect(screen.getByTestId('game-card')).toHaveTextContent(/Cup Semifinal$/);
    expect(cards()[0]).toMatch(/, Cup Semifinal$/);
  });
});

describe("a Final in the day's list", () => {
  beforeEach(() => renderApp('/', { league: new FixedLeague().putGame(aFinalGame()) }));

  test('is in ink', () => {
    expect(screen.getByText('Final')).toHaveStyle({ color: THEMES.light.colours.ink });
  });

  test('has no date', () => {
    expect(screen.getByTestId('game-card')).not.toHaveTextContent(/Jan 12/);
  });
});

describe('an empty day', () => {
  const buildLeague = () =>
    new FixedLeague()
      .putGame(aFinalGame({ id: GAME_ID - 1, date: '2027-01-10', tipTime: null }))
      .putGame(aGame({ id: GAME_ID + 1, date: '2027-01-15', tipTime: '2027-01-16T00:30:00.000Z' }));

  test("shows a favourite's last result and next game with their dates", async () => {
    await renderApp('/', { league: buildLeague(), favourites: [BOS] });
    expect(screen.getByTestId('slate')).toHaveTextContent(
      /No games scheduled.*Last Result.*Sun, Jan 10.*Next Game.*Fri, Jan 15/,
    );
    expect(cards()).toEqual([
      'Celtics 102 at Knicks 99, Final, won, Sun, Jan 10, favourite',
      'Celtics at Knicks, 7:30 PM, Fri, Jan 15, favourite',
    ]);
  });

  test('marks no win or loss in a game between two favourites', async () => {
    await renderApp('/', { league: buildLeague(), favourites: [BOS, NYK] });
    expect(cards()[0]).toBe('Celtics 102 at Knicks 99, Final, Sun, Jan 10, favourite');
  });

  test('shows no card without favourites', async () => {
    await renderApp('/', { league: buildLeague() });
    expect(screen.getByText('Days with games are marked with a dot.')).toBeOnTheScreen();
    expect(cards()).toEqual([]);
  });

  test("keeps a favourite's live game current without the stream", async () => {
    const league = buildLeague().putGame(aLiveGame());
    league.streaming = false;
    await renderApp('/', { league, favourites: [BOS] });
    await pressTab('Wed, Jan 13');
    league.putGame(aLiveGame({ awayScore: 73 }));
    await pass(15 * SECOND);
    expect(cards()[0]).toBe('Celtics 73 at Knicks 68, Live Q3 4:12, favourite');
  });

  test('sends the same requests with and without favourites', async () => {
    async function recordRequests(favourites: number[]) {
      const league = buildLeague().putGame(aLiveGame());
      await renderApp('/', { league, favourites });
      await pressTab('Wed, Jan 13');
      await pass(MINUTE);
      screen.unmount();
      return league.requests;
    }

    expect(await recordRequests([BOS, DEN])).toEqual(await recordRequests([]));
  });

  test('in the off-season mentions no dots', async () => {
    await renderApp('/');
    expect(screen.getByText('There are none within a week of today.')).toBeOnTheScreen();
  });

  test("in the off-season links to a favourite's schedule", async () => {
    const app = await renderApp('/', { favourites: [BOS] });
    await pressButton(/Celtics/);
    expect(app.getPathname()).toBe(`/team/${BOS}`);
  });
});

test("on opening night a card shows 0-0, not last season's record", async () => {
  const league = new FixedLeague().putGame(aGame());
  league.season = '2025-26';
  league.standings = [aStanding({ wins: 64, losses: 18 })];
  await renderApp('/', { league });
  expect(screen.getByText('0-0')).toBeOnTheScreen();
  expect(screen.queryByText('64-18')).toBeNull();
});

test('shows skeletons until the first reply', async () => {
  const league = new FixedLeague();
  league.getGames = () =>
    new Promise((resolve) => setTimeout(resolve, SECOND)).then(() =>
      new FixedLeague().getGames('2027-01-04', 17),
    );
  await renderApp('/', { league });
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await pass(3 * SECOND);
  expect(screen.queryByLabelText('Loading')).toBeNull();
});

test('a failed first load is an error with Retry, never an empty day', async () => {
  const league = new FixedLeague().putGame(aLiveGame());
  league.down = true;
  await renderApp('/', { league });
  expect(screen.queryByText('No games scheduled')).toBeNull();

  league.down = false;
  fireEvent.press(screen.getByText('Retry'));
  await pass();
  expect(cards()).toHaveLength(1);
});

test('pulling down refreshes', async () => {
  const league = new FixedLeague();
  league.streaming = false;
  await renderApp('/', { league });
  league.putGame(aLiveGame());
  act(() => screen.getByTestId('slate').props.refreshControl.props.onRefresh());
  await pass();
  expect(cards()).toHaveLength(1);
});

test("a stalled feed is measured on the server's clock, not the phone's", async () => {
  const league = new FixedLeague().putGame(aLiveGame());
  await renderApp('/', { league, time: new Date(Date.parse(NOW) + HOUR).toISOString() });
  expect(screen.queryByText(/Last updated/)).toBeNull();

  league.now += 10 * MINUTE;
  await pass(15 * SECOND);
  expect(screen.getByText('Last updated 9:00 PM')).toBeOnTheScreen();

  league.putGame(aLiveGame({ awayScore: 73 }));
  await pass();
  expect(screen.queryByText(/Last updated/)).toBeNull();
});

describe('a game that tips at 23:00 in Berlin', () => {
  const launch = (time: string) => {
    const league = new FixedLeague().putGame(aLiveGame({ tipTime: '2027-01-12T22:00:00.000Z' }));
    return renderApp('/', { league, time, zone: 'Europe/Berlin' }).then(() => league);
  };

  test('is on today and polling after a cold start at 00:05', async () => {
    const league = await launch('2027-01-12T23:05:00Z');
    expect(selectedDay()).toBe('Today, Wed, Jan 13');
    expect(cards()).toHaveLength(1);
    league.requests.length = 0;
    await pass(15 * SECOND);
    expect(league.requests).toEqual([expect.stringContaining('/games?date=2027-01-12&days=1&')]);
  });

  test.each([NOW, null])('stays on today when it ends with endedAt %s', async (endedAt) => {
    const league = await launch('2027-01-12T23:05:00Z');
    league.putGame(aFinalGame({ tipTime: '2027-01-12T22:00:00.000Z', endedAt }));
    await pass();
    expect(cards()).toEqual(['Celtics 102 at Knicks 99, Final']);
  });

  test('keeps its day selected past midnight, until the app next comes to the front', async () => {
    await launch('2027-01-12T22:59:00Z');
    await pass(2 * MINUTE);
    expect(selectedDay()).toBe('Tue, Jan 12');

    await setAppState('background');
    await setAppState('active');
    expect(selectedDay()).toBe('Today, Wed, Jan 13');
    expect(cards()).toHaveLength(1);
  });
});
