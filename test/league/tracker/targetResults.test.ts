import range from 'lodash/range';
import { getTargetResults } from '@league/tracker/targetResults';
import { buildLogEntry, buildPastGame } from '@test/fixtures/season';

test('takes the ten latest games, oldest first', () => {
  const log = range(1, 13).map((daysAgo) =>
    buildLogEntry(buildPastGame(daysAgo), { pts: daysAgo }),
  );
  const results = getTargetResults(log, { stat: 'PTS', target: 5 });
  expect(results.map(({ value }) => value)).toEqual([10, 9, 8, 7, 6, 5, 4, 3, 2, 1]);
});

test.each([
  [30, true],
  [30.5, false],
])('20 points and 10 rebounds reach a PTS+REB target of %d: %s', (target, isReached) => {
  const entry = buildLogEntry(buildPastGame(1), { pts: 20, reb: 10 });
  expect(getTargetResults([entry], { stat: 'PTS+REB', target })).toEqual([
    { entry, value: 30, isReached },
  ]);
});
