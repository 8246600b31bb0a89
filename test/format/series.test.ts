import { formatGameLabel, formatPostseasonStatus } from '@/format/series';
import { maskGame } from '@league/spoilers/cover';
import { aFinalGame, aGame } from '@test/fixtures/model';

describe('formatGameLabel', () => {
  test.each([
    [{ id: 42600407, label: 'Finals' }, 'Finals · Game 7'],
    [{ id: 49600088, label: 'Playoffs' }, 'Playoffs'],
    [{ id: 52600101, label: 'Play-In' }, 'Play-In'],
    [{ label: 'Cup Semifinal' }, 'Cup Semifinal'],
    [{}, ''],
  ])('formats %j as "%s"', (fields, expected) => {
    expect(formatGameLabel(aGame(fields))).toBe(expected);
  });

  test('derives the round of a game that was stored without a label', () => {
    expect(formatGameLabel(aGame({ id: 42600223 }))).toBe('West Semifinals · Game 3');
  });
});

describe('formatPostseasonStatus', () => {
  test.each([
    [undefined, undefined],
    [{ away: 0, home: 0 }, undefined],
    [{ away: 1, home: 2 }, 'NYK leads 2-1'],
    [{ away: 3, home: 3 }, 'Series tied 3-3'],
    [{ away: 4, home: 3 }, 'BOS wins 4-3'],
  ])('formats the seriesWins %j as %s', (seriesWins, expected) => {
    expect(formatPostseasonStatus(aGame({ id: 42600307, seriesWins }))).toBe(expected);
  });

  describe.each([
    [52600101, 'Winner gets the 7th seed', 'BOS clinched the 7th seed'],
    [52600131, 'Loser is eliminated', 'NYK eliminated'],
    [52600211, 'Winner gets the 8th seed, loser is out', 'BOS clinched the 8th seed'],
  ])('for play-in game %i', (id, stakes, outcome) => {
    test('gives the stakes before the end', () => {
      expect(formatPostseasonStatus(aGame({ id }))).toBe(stakes);
    });

    test('gives the outcome of a Final', () => {
      expect(formatPostseasonStatus(aFinalGame({ id }))).toBe(outcome);
    });

    test('gives the stakes of a covered Final', () => {
      expect(formatPostseasonStatus(maskGame(aFinalGame({ id })))).toBe(stakes);
    });
  });
});
