import { act, fireEvent, screen } from 'expo-router/testing-library';
import { favouriteIds } from '@/store/favourites';
import { SECOND } from '@league/calendar';
import {
  aFinalGame,
  aGame,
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
import { buildSeasonAverages } from '@test/fixtures/season';
import { UPDATES } from '@test/fixtures/updates';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { pass, renderApp, setAppState } from '@test/support/renderApp';
import { enterText, getAllTabs, pressControl } from '@test/support/userEvents';
import { labelsOf, slowDown } from './steps';

const SEARCH_LABEL = 'Search teams and players';

function aLeague() {
  const league = new FixedLeague()
    .putGame(aLiveGame())
    .putGame(aGame({ id: 2, date: '2027-02-20', tipTime: null, homeTeamId: DEN }))
    .putGame(aFinalGame({ id: 3, date: '2026-12-25', tipTime: null, homeTeamId: LAL }))
    .putGame(aGame({ id: 4, awayTeamId: LAL, homeTeamId: DEN }))
    .putUpdates(UPDATES);
  league.players = [
    aPlayer({ id: 1, firstName: 'Ivo', lastName: 'Lokić', position: 'F-C', jersey: '15' }),
    aPlayer({ id: 2, firstName: 'Wes', lastName: 'Newcomb', position: '', jersey: '' }),
    aPlayer({ id: 3 }),
  ];
  league.depthChart = [
    { teamId: BOS, position: 'C', order: 1, playerId: 1 },
    { teamId: BOS, position: 'PG', order: 1, playerId: 3 },
    { teamId: BOS, position: 'PG', order: 2, playerId: 2 },
  ];
  league.standings = [
    aStanding(),
    aStanding({ teamId: NYK, wins: 24, gamesBack: 1.5, confRank: 2, divRank: 2, streak: 'L1' }),
    aStanding({ teamId: DEN, gamesBack: 4, confRank: 3 }),
  ];
  return league;
}

describe('the Teams tab', () => {
  test('follows and unfollows a team with no connection', async () => {
    await renderApp('/teams', { league: Object.assign(new FixedLeague(), { down: true }) });
    expect(screen.getByText('Follow your teams')).toBeOnTheScreen();

    await pressControl('switch', 'Follow Denver Nuggets');
    expect(favouriteIds()).toEqual([DEN]);
    expect(screen.getByLabelText('Nuggets, favourite')).toBeOnTheScreen();
    expect(screen.queryByText('Follow your teams')).toBeNull();

    await pressControl('switch', 'Follow Denver Nuggets');
    expect(favouriteIds()).toEqual([]);
    expect(screen.getByText('Follow your teams')).toBeOnTheScreen();
  });

  test.each(['Celtics, favourite', 'Boston Celtics'])('"%s" opens the team', async (name) => {
    const app = await renderApp('/teams', { favourites: [BOS] });
    await pressControl('button', name);
    expect(app.getPathname()).toBe(`/team/${BOS}`);
  });

  test('"Follow teams" on Scores returns to the list under an open team', async () => {
    const app = await renderApp('/teams');
    await pressControl('button', 'Boston Celtics');
    await pressControl('tab', 'Scores');
    await pressControl('button', 'Follow teams');
    expect(app.getPathname()).toBe('/teams');
    expect(screen.getAllByText('All Teams', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('finds a team by name', async () => {
    await renderApp('/teams');
    await pressControl('button', 'Find a team');
    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), 'blazers');
    expect(screen.getByRole('switch')).toHaveAccessibleName('Follow Portland Trail Blazers');
    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), 'zzz');
    expect(screen.getByText('No team or player found')).toBeOnTheScreen();
  });

  test('says when its results are only near matches', async () => {
    await renderApp('/teams');
    await pressControl('button', 'Find a team');
    enterText(SEARCH_LABEL, 'Sxiers');
    expect(screen.getByText(/No exact match/)).toBeOnTheScreen();
    expect(screen.getByRole('switch')).toHaveAccessibleName('Follow Philadelphia 76ers');
  });
});

describe('the Teams search', () => {
  async function searchFor(query: string, league = aLeague()) {
    await renderApp('/teams', { league });
    await pressControl('button', 'Search');
    enterText(SEARCH_LABEL, query);
    await pass();
    return league;
  }

  test('opens a player that it finds', async () => {
    await searchFor('quill');
    await pressControl('button', /Marlon Quill/);
    expect(screen).toHavePathname('/player/3');
  });

  test('names no player in a request', async () => {
    const league = await searchFor('quill');
    expect(league.requests.filter((request) => /player|quill/i.test(request))).toEqual([
      '/players',
    ]);
  });

  test('finds a team while the players load', async () => {
    await searchFor('celtics', Object.assign(aLeague(), { latency: SECOND }));
    expect(screen.getByRole('button', { name: 'Boston Celtics' })).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('finds a team offline', async () => {
    await searchFor('celtics', Object.assign(aLeague(), { down: true }));
    expect(screen.getByRole('button', { name: 'Boston Celtics' })).toBeOnTheScreen();
    expect(screen.getByText("Couldn't load players")).toBeOnTheScreen();
  });
});

describe("a team's players", () => {
  function createLeague() {
    const league = new FixedLeague().putGame(aFinalGame());
    league.players = [aPlayer()];
    league.depthChart = [{ teamId: BOS, position: 'PG', order: 1, playerId: 101 }];
    return league.putCareer(101, { seasons: [buildSeasonAverages()] });
  }

  async function openPage(title: string, league = createLeague(), fan = {}) {
    await renderApp(`/team/${BOS}`, { league, ...fan });
    await pressControl('tab', title);
  }

  test('have averages on the roster, with their season and game count', async () => {
    await openPage('Roster');
    expect(screen.getByText('Per game in the 2026-27 regular season')).toBeOnTheScreen();
    expect(screen.getByTestId('roster-row')).toHaveTextContent(/26.8 PTS7.5 REB5.2 AST38 games$/);
  });

  test('have no averages under hidden scores until a tap', async () => {
    await openPage('Roster', createLeague(), { saved: { spoilers: { hideScores: true } } });
    expect(labelsOf('roster-row')).toEqual(['Marlon Quill, number 7, Guard']);
    await pressControl('button', 'Show averages');
    expect(labelsOf('roster-row')).toEqual([
      'Marlon Quill, number 7, Guard, averages in 38 games: points 26.8, rebounds 7.5, assists 5.2',
    ]);
  });

  test.each(['Roster', 'Depth'])('have injuries in words on the %s page', async (title) => {
    await openPage(title, createLeague().putUpdates([anUpdate({ severity: 'Doubtful' })]));
    const row = screen.getByRole('button', { name: /Marlon Quill.*Doubtful/ });
    expect(row).toHaveTextContent(/Doubtful · Injury/);
  });

  test.each(['Roster', 'Depth'])('open from the %s page', async (title) => {
    await openPage(title);
    await pressControl('button', /Marlon Quill/);
    expect(screen).toHavePathname('/player/101');
  });

  test('in a derived depth chart have a note on its source', async () => {
    await openPage('Depth', Object.assign(createLeague(), { depthChartDerived: true }));
    expect(screen.getByText(/recent starts and minutes/)).toBeOnTheScreen();
  });

  test('in an imported depth chart have no such note', async () => {
    await openPage('Depth');
    expect(screen.getByTestId('position-depth')).toBeOnTheScreen();
    expect(screen.queryByText(/recent starts and minutes/)).toBeNull();
  });
});

test("onboarding's team search says when its results are only near matches", async () => {
  await renderApp('/', { onboarded: false });
  enterText('Search teams', 'Sxiers');
  expect(screen.getByText(/No exact match/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Philadelphia 76ers');
});

describe('a team', () => {
  test('shows its place and its own live, upcoming and recent games, or one month', async () => {
    await renderApp(`/team/${BOS}`, { league: aLeague() });
    expect(screen.getByText('27-11 · 1st in the East in 2026-27')).toBeOnTheScreen();
    expect(labelsOf('game-card')).toEqual([
      'Celtics 71 at Knicks 68, Live Q3 4:12',
      'Celtics at Nuggets, Time TBD, Sat, Feb 20',
      'Celtics 102 at Lakers 99, Final, won, Dec 25, 2026',
    ]);

    await pressControl('tab', 'Dec');
    expect(labelsOf('game-card')).toEqual(['Celtics 102 at Lakers 99, Final, won, Dec 25, 2026']);
  });

  test('shows the year of a game in another year', async () => {
    await renderApp(`/team/${BOS}`, { league: aLeague() });
    expect(screen.getByText('Dec 25, 2026')).toBeOnTheScreen();
    expect(screen.getByText('Sat, Feb 20')).toBeOnTheScreen();
  });

  test.each([
    [BOS, /WFinal/],
    [LAL, /LFinal/],
  ])("marks a finished game with team %i's result", async (teamId, expected) => {
    const league = new FixedLeague().putGame(aFinalGame({ homeTeamId: LAL }));
    await renderApp(`/team/${teamId}`, { league });
    expect(screen.getByTestId('game-card')).toHaveTextContent(expected);
  });

  test('shows the date of a postponed game', async () => {
    const league = new FixedLeague().putGame(aGame({ status: 'Postponed' }));
    await renderApp(`/team/${BOS}`, { league });
    expect(screen.getByTestId('game-card')).toHaveTextContent(/PostponedTue, Jan 12/);
  });

  test("does not list yesterday's unplayed game as upcoming", async () => {
    const game = aGame({ date: '2027-01-11', tipTime: '2027-01-12T00:30:00.000Z' });
    await renderApp(`/team/${BOS}`, { league: new FixedLeague().putGame(game) });
    expect(screen.queryByText('Upcoming')).toBeNull();
    expect(labelsOf('game-card')).toEqual(['Celtics at Knicks, No result, Mon, Jan 11']);
  });

  test('lists a trade in which it is the other team', async () => {
    const trade = anUpdate({ type: 'Trade', headline: 'Quill arrives', otherTeamIds: [DEN] });
    await renderApp(`/team/${DEN}`, { league: new FixedLeague().putUpdates([trade]) });
    fireEvent.press(getAllTabs('Updates')[0]);
    await pass();
    expect(labelsOf('update-row')).toEqual(['Quill arrives, Celtics, Nuggets, Trade, 9:00 PM']);
  });

  test('keeps a game live from the stream, and by polling without it', async () => {
    const league = aLeague();
    await renderApp(`/team/${BOS}`, { league });
    await act(async () => league.putGame(aLiveGame({ awayScore: 74 })));
    expect(labelsOf('game-card')[0]).toMatch('Celtics 74');

    league.streaming = false;
    league.putGame(aFinalGame());
    await pass(15 * SECOND);
    expect(screen.queryByText('Live')).toBeNull();
    expect(labelsOf('game-card')[1]).toBe('Celtics 102 at Knicks 99, Final, won, Tue, Jan 12');
  });

  test('marks its scores as old while polls fail, and no longer', async () => {
    const league = aLeague();
    await renderApp(`/team/${BOS}`, { league });
    league.down = true;
    await pass(15 * SECOND);
    expect(screen.getByText('Last updated 9:00 PM')).toBeOnTheScreen();

    league.down = false;
    await pass(30 * SECOND);
    await pass();
    expect(screen.queryByText(/Last updated/)).toBeNull();
  });

  test('has a roster by number, a depth chart and its own updates', async () => {
    await renderApp(`/team/${BOS}`, { league: aLeague() });

    await pressControl('tab', 'Roster');
    const [guard, centre, newcomer] = screen.getAllByTestId('roster-row');
    expect(guard).toHaveTextContent(/Marlon Quill#7Guard/);
    expect(centre).toHaveTextContent(/Ivo Lokić#15Forward-Centre$/);
    expect(newcomer).toHaveTextContent(/Wes Newcomb$/);

    await pressControl('tab', 'Depth');
    const [guards, centres] = screen.getAllByTestId('position-depth');
    expect(guards).toHaveTextContent(/^Point GuardStarterMarlon Quill.*#72ndWes Newcomb3rd–$/);
    expect(centres).toHaveTextContent('CentreStarterIvo Lokić#152nd–3rd–');

    fireEvent.press(getAllTabs('Updates')[0]);
    await pass();
    expect(labelsOf('update-row')).toEqual(Array(4).fill(expect.stringContaining(', Celtics, ')));
  });

  test('can be followed from its header', async () => {
    await renderApp(`/team/${BOS}`);
    await pressControl('switch', 'Follow Boston Celtics');
    expect(favouriteIds()).toEqual([BOS]);
  });

  test('says what the league has not supplied', async () => {
    await renderApp(`/team/${BOS}`);
    await pressControl('tab', 'Roster');
    expect(screen.getByText('No roster yet')).toBeOnTheScreen();
    await pressControl('tab', 'Depth');
    expect(screen.getByText('No depth chart yet')).toBeOnTheScreen();
  });

  test.each(['15016', 'celtics'])('%s is not found, and cannot be followed', async (id) => {
    const app = await renderApp(`/team/${id}`);
    expect(screen.getByText('Team not found')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
    await pressControl('button', 'See all teams');
    expect(app.getPathname()).toBe('/teams');
  });
});

test('standings show by conference or division, and a row opens its team', async () => {
  const app = await renderApp('/standings', { league: aLeague(), favourites: [NYK] });
  expect(screen.getByText('Western Conference')).toBeOnTheScreen();
  expect(screen.getAllByTestId('standings-row')[2]).toHaveTextContent(/^3Nuggets2711.7114.0W37-3$/);
  expect(labelsOf('standings-row')[1]).toBe(
    '2. New York Knicks, won 24, lost 11, .686, 1.5 games back, streak L1, last ten 7-3, favourite',
  );

  await pressControl('tab', 'Division');
  expect(screen.getByText('Northwest')).toBeOnTheScreen();
  expect(screen.getAllByTestId('standings-row')[2]).toHaveTextContent(/^1Nuggets2711.711–W37-3$/);

  await pressControl('button', /Denver Nuggets/);
  expect(app.getPathname()).toBe(`/team/${DEN}`);
});

test('each standings table names its season', async () => {
  await renderApp('/standings', { league: aLeague() });
  expect(screen.getAllByText('2026-27')).toHaveLength(2);
});

describe('on opening night, with the standings of last season,', () => {
  function createOpeningNight() {
    const league = new FixedLeague().putGame(aGame());
    league.season = '2025-26';
    league.standings = [aStanding({ wins: 64, losses: 18 })];
    return league;
  }

  test.each([
    [`/team/${BOS}`, '0-0 in 2026-27'],
    [`/game/${GAME_ID}`, '0-0'],
  ])("%s shows this season's record", async (url, expected) => {
    await renderApp(url, { league: createOpeningNight() });
    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.queryByText(/64-18|1st in the East/)).toBeNull();
  });

  test('the table names last season', async () => {
    await renderApp('/standings', { league: createOpeningNight() });
    expect(screen.getByText('2025-26')).toBeOnTheScreen();
  });
});

describe.each([
  [`/team/${BOS}`, 'Upcoming', 'No games scheduled'],
  ['/standings', 'Eastern Conference', 'No standings yet'],
  ['/updates', 'Marlon Quill', 'No updates'],
  ['/update/quill', 'Marlon Quill is out', 'Update not found'],
])('%s', (url, content, emptyTitle) => {
  test('is a skeleton until the server answers', async () => {
    const league = aLeague();
    for (const route of ['getTeam', 'getStandings', 'getUpdates'] as const) slowDown(league, route);
    await renderApp(url, { league });
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    await pass(5 * SECOND);
    expect(screen.getByText(content)).toBeOnTheScreen();
  });

  test('says when there is nothing to show', async () => {
    await renderApp(url);
    expect(screen.getByText(emptyTitle)).toBeOnTheScreen();
  });

  test('fails with Retry when nothing is held, and keeps what it has when offline', async () => {
    const league = Object.assign(aLeague(), { down: true });
    await renderApp(url, { league });
    expect(screen.getByText(/^Couldn't load/)).toBeOnTheScreen();
    expect(screen.queryByText(emptyTitle)).toBeNull();

    league.down = false;
    await pressControl('button', 'Retry');
    league.down = true;
    await setAppState('background');
    await setAppState('active');
    expect(screen.getByText('Last updated 9:00 PM')).toBeOnTheScreen();
    expect(screen.getByText(content)).toBeOnTheScreen();
  });
});
