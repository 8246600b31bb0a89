import { getFoulStatus } from '@league/fouls';

test.each([
  [1, 2],
  [2, 3],
  [3, 4],
  [4, 5],
  [5, 5],
  [7, 5],
])('in period %i foul trouble starts at %i fouls', (period, foulCount) => {
  expect(getFoulStatus(foulCount - 1, period)).toBeUndefined();
  expect(getFoulStatus(foulCount, period)).toBe('FoulTrouble');
});

test.each([2, 4, 7])('in period %i six fouls is fouled out', (period) => {
  expect(getFoulStatus(6, period)).toBe('FouledOut');
});
