import range from 'lodash/range';
import { addDays } from '@league/calendar';
import type { Game, GameStatus } from '@league/model';
import { scheduleAround } from '@league/teamSchedule';
import { aGame } from '@test/fixtures/model';

const TODAY = '2027-01-12';

/** Its id is its distance from today. */
const gameOn = (day: number, status: GameStatus) =>
  aGame({ id: day, date: addDays(TODAY, day), status });

function days(games: Game[]) {
  const { live, upcoming, recent } = scheduleAround(games, TODAY);
  return [live, upcoming, recent].map((list) => list.map(({ id }) => id));
}

test('takes the game in play, the next three and the last five, nearest first', () => {
  const season = [
    ...range(-8, 0).map((day) => gameOn(day, 'Final')),
    gameOn(0, 'Halftime'),
    ...range(1, 8).map((day) => gameOn(day, 'Scheduled')),
  ];
  expect(days(season)).toEqual([[0], [1, 2, 3], [-1, -2, -3, -4, -5]]);
});

test('a game that runs past midnight stays live', () => {
  expect(days([gameOn(-1, 'Live')])).toEqual([[-1], [], []]);
});

test('an old game whose result never came is neither live nor upcoming', () => {
  expect(days([gameOn(-30, 'Scheduled'), gameOn(-9, 'Live')])).toEqual([[], [], []]);
});

test('a postponed game shows until its date has passed', () => {
  expect(days([gameOn(-1, 'Postponed'), gameOn(0, 'Postponed')])).toEqual([[], [0], []]);
});
