import fc from 'fast-check';
import { formatPercentage, formatTenths } from '@/format/stats';
import { teamTotals } from '@league/boxScore';
import { effectiveFieldGoals, pace, possessions, runsOf, trueShooting } from '@league/insights';
import { aLine, BOS } from '@test/fixtures/model';
import { anyPoints, playsOf, playsScoring } from '@test/fixtures/plays';

const totals = (fields = {}) => teamTotals([aLine(fields)], BOS);

test('true shooting counts free throws, and effective field goals count threes', () => {
  const team = totals({ pts: 110, fgm: 40, fga: 89, tpm: 10, ftm: 20, fta: 25 });
  expect(formatPercentage(trueShooting(team))).toBe('55.0%');
  expect(formatPercentage(effectiveFieldGoals(team))).toBe('50.6%');
});

test('possessions are averaged over both teams, and pace scales them to 48 minutes', () => {
  const teams = {
    away: totals({ fga: 90, fta: 25, tov: 14, oreb: 10 }),
    home: totals({ fga: 85, fta: 50, tov: 12, oreb: 12 }),
  };
  expect(possessions(teams)).toBeCloseTo(106);
  expect(pace(teams, { period: 4, clock: '' })).toBeCloseTo(106);
  expect(pace(teams, { period: 5, clock: '' })).toBeCloseTo(96);
  expect(pace(teams, { period: 4, clock: '8:00' })).toBeCloseTo(127.2);
});

test('a zero denominator shows a dash', () => {
  const none = totals();
  expect([
    formatPercentage(trueShooting(none)),
    formatPercentage(effectiveFieldGoals(none)),
    formatTenths(pace({ away: none, home: none }, { period: 1, clock: '12:00' })),
  ]).toEqual(['–', '–', '–']);
});

test.each([
  ['seven unanswered points are no run', [3, 2, 2, -2], []],
  ['eight are, whatever is missed in between', [3, 0, 3, 0, 2], [8]],
  ['one free throw ends it', [3, 3, -1, 3, 3], []],
  ['a long run counts once', [-3, -3, -3, -3, -2, -2], [16]],
])('%s', (_, points, sizes) => {
  expect(runsOf(playsScoring(points)).map((run) => run.points)).toEqual(sizes);
});

test('a run carries across a break, and knows where it began and ended', () => {
  const plays = playsOf('Q1 2:00 0-2', 'Q1 1:00 3-2', 'Q1 0:10 6-2', 'Q2 11:30 8-2', 'Q2 9:00 8-2');
  expect(runsOf(plays)).toMatchObject([
    { side: 'away', before: { awayScore: 0, homeScore: 2 }, first: plays[1], last: plays[3] },
  ]);
});

test('runs are the long repeats in the sequence of single points', () => {
  fc.assert(
    fc.property(anyPoints, (points) => {
      const sequence = points.map((scored) => (scored > 0 ? 'h' : 'a').repeat(Math.abs(scored)));
      const runs = runsOf(playsScoring(points)).map((run) => run.side[0].repeat(run.points));
      expect(runs).toEqual([...(sequence.join('').match(/h{8,}|a{8,}/g) ?? [])]);
    }),
    { seed: 5 },
  );
});
