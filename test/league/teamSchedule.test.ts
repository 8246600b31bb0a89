import range from 'lodash/range';
import { addDays, HOUR } from '@league/calendar';
import type { Game, GameStatus } from '@league/model';
import { getNearestGames, getScheduleAround } from '@league/teamSchedule';
import { aGame, BOS, DEN, LAL, NOW, NYK } from '@test/fixtures/model';

const TODAY = '2027-01-12';

/** The game's id is `dayOffset`, its distance from today. */
const createGame = (dayOffset: number, status: GameStatus) =>
  aGame({ id: dayOffset, date: addDays(TODAY, dayOffset), tipTime: null, status });

function getSectionIds(games: Game[]) {
  const { live, upcoming, recent } = getScheduleAround(games, Date.parse(NOW));
  return [live, upcoming, recent].map((section) => section.map(({ id }) => id));
}

test('takes the game in play, the next three and the last five, nearest first', () => {
  const season = [
    ...range(-8, 0).map((day) => createGame(day, 'Final')),
    createGame(0, 'Halftime'),
    ...range(1, 8).map((day) => createGame(day, 'Scheduled')),
  ];
  expect(getSectionIds(season)).toEqual([[0], [1, 2, 3], [-1, -2, -3, -4, -5]]);
});

test('a game that runs past midnight stays live', () => {
  expect(getSectionIds([createGame(-1, 'Live')])).toEqual([[-1], [], []]);
});

test('an old game whose result never came is in no section', () => {
  expect(getSectionIds([createGame(-30, 'Scheduled'), createGame(-9, 'Live')])).toEqual([
    [],
    [],
    [],
  ]);
});

test('a game with no tip time is upcoming until its date has passed', () => {
  expect(getSectionIds([createGame(-1, 'Scheduled'), createGame(0, 'Scheduled')])).toEqual([
    [],
    [0],
    [-1],
  ]);
});

test.each([
  [3, 'upcoming', [[], [0], []]],
  [4, 'recent', [[], [], [0]]],
])('an unplayed game %i hours past its tip is %s', (hours, _, expected) => {
  const tipTime = new Date(Date.parse(NOW) - hours * HOUR).toISOString();
  expect(getSectionIds([{ ...createGame(0, 'Scheduled'), tipTime }])).toEqual(expected);
});

test('a postponed game shows until its date has passed', () => {
  expect(getSectionIds([createGame(-1, 'Postponed'), createGame(0, 'Postponed')])).toEqual([
    [],
    [0],
    [],
  ]);
});

describe('getNearestGames', () => {
  function getNearestIds(games: Game[], teamIds = [BOS]) {
    const { live, last, next } = getNearestGames(games, teamIds, Date.parse(NOW));
    return [live, last, next].map((section) => section.map(({ id }) => id));
  }

  const createDenverGame = (dayOffset: number, status: GameStatus) => ({
    ...createGame(dayOffset, status),
    awayTeamId: LAL,
    homeTeamId: DEN,
  });

  test("returns a team's game in play, last result and next game", () => {
    const games = [
      createGame(-3, 'Final'),
      createGame(-2, 'Final'),
      createGame(0, 'Live'),
      createGame(2, 'Scheduled'),
      createGame(3, 'Scheduled'),
    ];
    expect(getNearestIds(games)).toEqual([[0], [-2], [2]]);
  });

  test("orders several teams' games nearest first", () => {
    const games = [
      createGame(-3, 'Final'),
      createDenverGame(-2, 'Final'),
      createDenverGame(2, 'Scheduled'),
      createGame(3, 'Scheduled'),
    ];
    expect(getNearestIds(games, [BOS, DEN])).toEqual([[], [-2, -3], [2, 3]]);
  });

  test('lists a game between two of the teams once', () => {
    const games = [createGame(-1, 'Final'), createGame(1, 'Scheduled')];
    expect(getNearestIds(games, [BOS, NYK])).toEqual([[], [-1], [1]]);
  });

  test.each([
    ['postponed', createGame(1, 'Postponed')],
    ['overdue', createGame(-1, 'Scheduled')],
    ['stuck at Live', createGame(-2, 'Live')],
  ])('skips a game that is %s', (_name, game) => {
    const games = [createGame(-3, 'Final'), game, createGame(3, 'Scheduled')];
    expect(getNearestIds(games)).toEqual([[], [-3], [3]]);
  });

  test('lists the teams with no game to come', () => {
    const games = [createGame(-1, 'Final'), createDenverGame(1, 'Scheduled')];
    expect(getNearestGames(games, [BOS, DEN], Date.parse(NOW)).unscheduledTeamIds).toEqual([BOS]);
  });
});
