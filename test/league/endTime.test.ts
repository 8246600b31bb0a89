import { HOUR } from '@league/calendar';
import { getEarliestEndTime, getLatestEndTime } from '@league/endTime';
import { aFinalGame, NOW, TIP } from '@test/fixtures/model';

const getTimeAfterTip = (hours: number) => Date.parse(TIP) + hours * HOUR;
const buildFinalUpdatedAfter = (hours: number) =>
  aFinalGame({ endedAt: null, updatedAt: new Date(getTimeAfterTip(hours)).toISOString() });

test.each([getEarliestEndTime, getLatestEndTime])('%p returns a known endedAt', (getEndTime) => {
  expect(getEndTime(aFinalGame({ endedAt: NOW }))).toBe(Date.parse(NOW));
});

test.each([2.5, 14])(
  'the earliest end is 2 h after the tip, with an update after %d h',
  (hours) => {
    expect(getEarliestEndTime(buildFinalUpdatedAfter(hours))).toBe(getTimeAfterTip(2));
  },
);

test.each([
  [2.5, 2.5],
  [3, 14],
])('the latest end is %d h after the tip, with an update after %d h', (expected, hours) => {
  expect(getLatestEndTime(buildFinalUpdatedAfter(hours))).toBe(getTimeAfterTip(expected));
});

test('the latest end is unknown without a tip time', () => {
  expect(getLatestEndTime(aFinalGame({ endedAt: null, tipTime: null }))).toBeUndefined();
});
