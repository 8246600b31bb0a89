import { formatOutcome } from '@/format/tracker';
import { progressOf } from '@league/tracker/progress';
import { STATS, statValue } from '@league/tracker/stats';
import { aTracker } from '@test/fixtures/fan';
import { aLine } from '@test/fixtures/model';

test('each stat and combo sums its own columns', () => {
  const line = aLine({ pts: 32, reb: 16, ast: 8, stl: 4, blk: 2, tpm: 1 });
  expect(Object.fromEntries(STATS.map((stat) => [stat, statValue(line, stat)]))).toEqual({
    PTS: 32,
    REB: 16,
    AST: 8,
    STL: 4,
    BLK: 2,
    '3PM': 1,
    'PTS+REB': 48,
    'PTS+AST': 40,
    'REB+AST': 24,
    'PTS+REB+AST': 56,
  });
});

test.each([
  [4, 25, 'Live', 16, undefined],
  [8, 8.5, 'Live', 94, undefined],
  [8, 8.5, 'Halftime', 94, undefined],
  [8, 8.5, 'Final', 94, 'Missed'],
  [49, 49.5, 'Live', 98, undefined],
  [29, 50, 'Live', 58, undefined],
  [9, 8.5, 'Live', 100, 'Hit'],
  [30, 30, 'Live', 100, 'Hit'],
  [30, 30, 'Final', 100, 'Hit'],
] as const)(
  '%d/%d in a %s game is %d%% with outcome %s',
  (pts, target, status, percent, outcome) => {
    const progress = progressOf({ stat: 'PTS', target }, aLine({ pts }), status === 'Final');
    expect(progress).toEqual({ value: pts, percent, outcome, satOut: false });
  },
);

test('a tracker with no target has no outcome at Final', () => {
  expect(formatOutcome(progressOf(aTracker(), aLine(), true))).toBeUndefined();
});

describe.each([
  ['stays on the bench', aLine({ played: false })],
  ['is not in the box score', undefined],
])('a player who %s', (_, line) => {
  const prop = aTracker({ target: 0.5 });

  test('has no outcome while the game is live', () => {
    expect(formatOutcome(progressOf(prop, line, false))).toBeUndefined();
  });

  test('reads "Missed · did not play" at Final', () => {
    expect(formatOutcome(progressOf(prop, line, true))).toBe('Missed · did not play');
  });

  test('reads "Did not play" at Final when there is no target', () => {
    expect(formatOutcome(progressOf(aTracker(), line, true))).toBe('Did not play');
  });
});
