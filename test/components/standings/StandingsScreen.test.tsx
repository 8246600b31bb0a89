import { act, screen } from 'expo-router/testing-library';
import { SECOND } from '@league/calendar';
import { standingsOf } from '@league/standings/table';
import {
  buildSeriesGames,
  POSTSEASON_GAMES,
  putPostseason,
  SERIES_ID,
} from '@test/fixtures/bracket';
import { aFinalGame, aStanding, DEN, TIP } from '@test/fixtures/model';
import { buildLeader } from '@test/fixtures/season';
import { labelsOf } from '@test/leagueScreens/steps';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { relaunchApp } from '@test/support/relaunchApp';
import { pass, renderApp } from '@test/support/renderApp';
import { pressButton, pressTab } from '@test/support/userEvents';

const HIDING = { saved: { spoilers: { hideScores: true } } };
const SERIES_PATH = `/series/${SERIES_ID}`;

function createLeague() {
  const league = putPostseason(new FixedLeague());
  league.standings = [aStanding(), aStanding({ teamId: DEN })];
  league.leaders = { pts: [buildLeader()] };
  return league;
}

async function openSegment(segment, options = {}, league = createLeague()) {
  const app = await renderApp('/standings', { league, ...options });
  await pressTab(segment);
  return { app, league };
}

describe('Conference', () => {
  test("starts with the fan's conference", async () => {
    await openSegment('Conference', { favourites: [DEN] });
    expect(screen.getAllByText(/ern Conference$/)[0]).toHaveTextContent('Western Conference');
  });

  test('has lines after the 6th and the 10th team', async () => {
    const league = Object.assign(new FixedLeague(), { standings: standingsOf([]) });
    await openSegment('Conference', {}, league);
    expect(screen.root).toHaveTextContent(/0-0Playoff line7.*0-0Play-in line11/);
  });
});

describe('Leaders', () => {
  test('says how many games an average covers', async () => {
    await openSegment('Leaders');
    expect(screen.getByTestId('leader-row')).toHaveTextContent(
      '1Marlon QuillCeltics · 38 games26.8',
    );
  });

  test("opens a leader's page", async () => {
    const { app } = await openSegment('Leaders');
    await pressButton('1. Marlon Quill, Celtics, 26.8 points per game in 38 games');
    expect(app.getPathname()).toBe('/player/101');
  });

  test('changes while it is open', async () => {
    const { league } = await openSegment('Leaders');
    await act(async () => (league.leaders = { pts: [buildLeader({ value: 27.25 })] }));
    await pass();
    expect(screen.getByText('27.3')).toBeOnTheScreen();
  });

  test('says why nobody qualifies', async () => {
    await openSegment('Leaders', {}, new FixedLeague());
    expect(screen.getByText(/70% of his team's games/)).toBeOnTheScreen();
  });

  test('offers Retry if it fails with nothing cached', async () => {
    await openSegment('Leaders', {}, Object.assign(createLeague(), { down: true }));
    expect(screen.getByText("Couldn't load the leaders")).toBeOnTheScreen();
  });
});

describe('Playoffs', () => {
  test('is absent with no postseason game', async () => {
    await renderApp('/standings');
    expect(screen.queryByText('Playoffs')).toBeNull();
  });

  test('is absent once a later season has standings', async () => {
    const league = Object.assign(createLeague(), { season: '2027-28' });
    await renderApp('/standings', { league });
    expect(screen.queryByText('Playoffs')).toBeNull();
  });

  test('gives each series its seeds, score and current game', async () => {
    await openSegment('Playoffs');
    expect(labelsOf('series-card')).toEqual([
      'Seed 1 Celtics 4, Seed 8 Heat 1, BOS wins 4-1, Game 5 · Jan 2',
      'Seed 4 Magic 2, Seed 5 Knicks 4, NYK wins 4-2, Game 6 · Jan 2',
      'Seed 3 Bucks 3, Seed 6 Pacers 3, Series tied 3-3, Game 7 · Jan 13, Time TBD',
      'Seed 2 Cavaliers 4, Seed 7 76ers 0, CLE wins 4-0, Game 4 · Jan 2',
      'Seed 1 Celtics 2, Seed 5 Knicks 1, BOS leads 2-1, Game 4 · Jan 13, Time TBD',
      'Seed 1 Timberwolves 0, Seed 8 Trail Blazers 0, Best of seven, Game 1 · Jan 13, Time TBD',
    ]);
  });

  test('opens a play-in game', async () => {
    const { app } = await openSegment('Playoffs');
    await pressButton(/^Seed 8 Heat 110, Seed 9 Bulls 102, For the 8th seed/);
    expect(app.getPathname()).toBe('/game/52600201');
  });

  test('opens the games of a series', async () => {
    await openSegment('Playoffs');
    await pressButton(/CLE wins 4-0/);
    expect(labelsOf('game-card')).toEqual(Array(4).fill(expect.stringContaining('Cavaliers')));
  });
});

describe.each([
  ['Leaders', 'leader-row'],
  ['Playoffs', 'series-card'],
])('%s', (segment, testId) => {
  test('opens offline after a restart', async () => {
    const { league } = await openSegment(segment);
    const expectedLabels = labelsOf(testId);
    league.down = true;
    await relaunchApp('/standings', { league });
    await pressTab(segment);
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
    expect(labelsOf(testId)).toEqual(expectedLabels);
  });

  test('is covered until a tap while scores are hidden', async () => {
    await openSegment(segment, HIDING, createLeague().putGame(aFinalGame()));
    expect(labelsOf(testId)).toEqual([]);
    await pressButton(`Show ${segment.toLowerCase()}`);
    expect(labelsOf(testId)).not.toEqual([]);
  });
});

describe('a series', () => {
  test('polls the score of its live game', async () => {
    const nextGame = POSTSEASON_GAMES.find(({ id }) => id === 10 * SERIES_ID + 4);
    const liveGame = { ...nextGame, date: '2027-01-12', tipTime: TIP, status: 'Live', period: 1 };
    const league = Object.assign(createLeague().putGame(liveGame), { streaming: false });
    await renderApp(SERIES_PATH, { league });
    league.putGame({ ...liveGame, awayScore: 9 });
    await pass(15 * SECOND);
    expect(labelsOf('game-card')[3]).toMatch('Celtics 9 at Knicks 0');
  });

  test('has no series score while one of its games is covered', async () => {
    await renderApp(SERIES_PATH, { league: createLeague(), ...HIDING });
    expect(labelsOf('game-card')).toHaveLength(4);
    expect(screen.queryByText(/leads|tied|Best of/)).toBeNull();
  });

  test("is hidden while its teams' previous round is covered", async () => {
    const league = putPostseason(new FixedLeague(), [
      ...buildSeriesGames({ slot: 10, teams: ['BOS', 'MIA'], results: 'WWWW' }),
      ...buildSeriesGames({ slot: 20, teams: ['BOS', 'NYK'], results: '' }),
    ]);
    await renderApp(SERIES_PATH, { league, ...HIDING });
    expect(screen.getByText('This series is hidden')).toBeOnTheScreen();
  });

  test('says when its id is unknown', async () => {
    await renderApp('/series/1', { league: createLeague() });
    expect(screen.getByText('Series not found')).toBeOnTheScreen();
  });
});
