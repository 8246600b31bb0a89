import range from 'lodash/range';
import { SEASON_TABLE_COLUMNS } from '@/format/averages';
import type { PerGame } from '@league/season/model';
import { buildPerGame } from '@test/fixtures/season';

function formatCell(label: string, fields: Partial<PerGame>) {
  return SEASON_TABLE_COLUMNS.find((column) => column.label === label)!.format(
    buildPerGame(fields),
  );
}

test('an average rounds an exact half up', () => {
  expect(formatCell('AST', { ast: 23 / 20 })).toBe('1.2');
});

test('a percentage rounds an exact half up for any number of games', () => {
  const percentages = range(1, 83).map((gameCount) =>
    formatCell('FG%', { fgm: 35 / gameCount, fga: 80 / gameCount }),
  );
  expect(new Set(percentages)).toEqual(new Set(['43.8%']));
});

test('a percentage is absent without attempts', () => {
  expect(formatCell('3P%', { tpm: 0, tpa: 0 })).toBeUndefined();
});

test.each([
  [6.44, '+6.4'],
  [-2.25, '-2.3'],
  [-0.04, '0.0'],
])('a plus-minus of %d is %s', (plusMinus, expected) => {
  expect(formatCell('+/-', { plusMinus })).toBe(expected);
});
