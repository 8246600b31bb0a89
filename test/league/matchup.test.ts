import { gameIdOf } from '@league/gameId';
import { getRecentResults, getSeasonSeries } from '@league/matchup';
import { aFinalGame, aGame, BOS, buildCancelledGame, LAL, NYK } from '@test/fixtures/model';

const buildResult = (day, fields = {}) =>
  aFinalGame({
    id: gameIdOf('Regular', 2026, day),
    date: `2027-01-${String(day).padStart(2, '0')}`,
    ...fields,
  });

describe('recent results', () => {
  test('are the last five before the game, latest first', () => {
    const games = [1, 2, 3, 4, 5, 6, 14].map((day) => buildResult(day));
    expect(getRecentResults(aGame(), games)).toEqual(games.slice(1, 6).reverse());
  });

  test.each([
    ['the preseason', gameIdOf('Preseason', 2026, 1)],
    ['last season', gameIdOf('Regular', 2025, 1)],
  ])('leave out %s', (_name, id) => {
    expect(getRecentResults(aGame(), [buildResult(1, { id })])).toEqual([]);
  });
});

describe('the season series', () => {
  test('counts wins at either arena', () => {
    const games = [
      buildResult(1),
      buildResult(2),
      buildResult(3, { awayTeamId: NYK, homeTeamId: BOS }),
      aGame(),
    ];
    expect(getSeasonSeries(aGame(), games)).toEqual({ games, wins: { away: 2, home: 1 } });
  });

  test.each([
    ['another opponent', buildResult(1, { awayTeamId: LAL })],
    ['a playoff game', buildResult(1, { id: gameIdOf('Playoffs', 2026, 101) })],
    ['last season', buildResult(1, { id: gameIdOf('Regular', 2025, 1) })],
    ['a cancelled game', buildCancelledGame()],
  ])('leaves out %s', (_name, game) => {
    expect(getSeasonSeries(aGame(), [game]).games).toEqual([]);
  });
});
