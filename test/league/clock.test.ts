import fc from 'fast-check';
import {
  clockSeconds,
  elapsedSeconds,
  formatClock,
  formatMinutes,
  isInLastMinutes,
  periodName,
  periodSeconds,
} from '@league/clock';

test('periods run Q1 to Q4, then OT1 onwards', () => {
  expect([1, 4, 5, 7].map(periodName)).toEqual(['Q1', 'Q4', 'OT1', 'OT3']);
});

test.each([
  [720, '12:00'],
  [252, '4:12'],
  [60.4, '1:00'],
  [59.9, '0:59.9'],
  [17, '0:17'],
  [5.2, '0:05.2'],
  [0.4, '0:00.4'],
  [0, '0:00'],
])('%d seconds show on the clock as %s', (seconds, clock) => {
  expect(formatClock(seconds)).toBe(clock);
});

test("a player's minutes drop their fraction", () => {
  expect(formatMinutes(2140.9)).toBe('35:40');
});

test('a clock reads back to the tenth in the last minute, and to the second before it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 7200 }), (tenths) => {
      const shown = tenths < 600 ? tenths / 10 : Math.floor(tenths / 10);
      expect(clockSeconds(formatClock(tenths / 10))).toBeCloseTo(shown);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('each period starts where the one before it ended', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10 }), (period) => {
      const start = elapsedSeconds({ period, clock: formatClock(periodSeconds(period)) });
      expect(start).toBe(elapsedSeconds({ period: period - 1, clock: '0:00' }));
    }),
    { seed: 1 },
  );
});

test("a final's blank clock counts its last period in full", () => {
  expect(elapsedSeconds({ period: 4, clock: '' })).toBe(48 * 60);
  expect(elapsedSeconds({ period: 6, clock: '' })).toBe(58 * 60);
});

test.each([
  [3, '0:30', false],
  [4, '5:01', false],
  [4, '5:00', true],
  [6, '5:00', true],
])('period %d at %s is in the last five minutes: %s', (period, clock, expected) => {
  expect(isInLastMinutes({ period, clock }, 5)).toBe(expected);
});
