import { formatTenths } from '@/format/stats';

test.each([
  [23 / 20, '1.2'],
  [9 / 4, '2.3'],
  [7, '7.0'],
  [-0.04, '0.0'],
])('formatTenths(%d) is %s', (value, expected) => {
  expect(formatTenths(value)).toBe(expected);
});
