import range from 'lodash/range';
import { addDays } from '@league/calendar';
import { getDateRangePriority } from '@server/http/priority';

const NOW = Date.parse('2027-01-12T20:00:00Z');
const GAME_IN_PLAY = { id: 1, date: '2025-02-05' };

it.each([
  ["today's poll", '2027-01-12', 1, 'live'],
  ['a poll across midnight', '2027-01-11', 2, 'live'],
  ['the date strip', '2027-01-04', 17, 'live'],
  ['the date strip of a phone whose clock is past midnight', '2027-01-05', 17, 'live'],
  ['the date of a game in play', '2025-02-05', 1, 'live'],
  ['another range that includes today', '2027-01-10', 9, 'background'],
  ['a date last week', '2027-01-05', 1, 'background'],
])('gives %s (%s, %d days) the priority %s', (_, firstDate, dayCount, expected) => {
  const dates = range(dayCount).map((offset) => addDays(firstDate, offset));
  expect(getDateRangePriority(dates, [GAME_IN_PLAY], NOW)).toBe(expected);
});
