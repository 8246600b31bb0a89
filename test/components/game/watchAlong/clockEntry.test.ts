import { parseClockEntry } from '@/components/game/watchAlong/clockEntry';

test.each([
  [1, '4', '12', { clock: '4:12' }],
  [1, '04', '5', { clock: '4:05' }],
  [1, '12', '', { clock: '12:00' }],
  [4, '', '5,2', { clock: '0:05.2' }],
  [4, ' ', '.4', { clock: '0:00.4' }],
  [1, '', '', { problem: 'Enter the time on your screen.' }],
  [1, '-1', '0', { problem: 'Minutes must be a whole number.' }],
  [1, '4', '60', { problem: 'Seconds must be from 0 to 59.9.' }],
  [1, '12', '1', { problem: 'Q1 starts at 12:00.' }],
  [5, '6', '0', { problem: 'OT1 starts at 5:00.' }],
])('period %d with "%s" and "%s" gives %j', (period, minutesText, secondsText, expected) => {
  expect(parseClockEntry({ period, minutesText, secondsText })).toEqual(expected);
});
