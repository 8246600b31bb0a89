import { assert, constantFrom, property, string } from 'fast-check';
import range from 'lodash/range';
import { targetSchema } from '@league/tracker/target';

test.each([
  ['8,5', 8.5],
  [' 8.50 ', 8.5],
  ['.5', 0.5],
  ['025', 25],
  ['25.', 25],
])('parses %j as %d', (text, expected) => {
  expect(targetSchema.parse(text)).toBe(expected);
});

test.each(['.', ','])('parses every half step up to 200 with the separator %j', (separator) => {
  const targets = range(0.5, 200.5, 0.5);
  const texts = targets.map((target) => String(target).replace('.', separator));
  expect(texts.map((text) => targetSchema.parse(text))).toEqual(targets);
});

describe.each([
  ['Enter a target, such as 25 or 8.5.', ['', '  ']],
  ['The target must be more than 0.', ['0', '0,0', '-3', '-0.3']],
  ['Use a number, such as 25 or 8.5.', ['ten', '8 5', '1e2', '0x10', 'Infinity', '1,000', '.']],
  ['Use steps of 0.5, such as 8 or 8.5.', ['8.25', '0.1', '8,51']],
  ['The target can be 200 at most.', ['200.5', '999999999999']],
])('the error "%s"', (expected, texts) => {
  test.each(texts)('is returned for %j', (text) => {
    expect(targetSchema.safeParse(text).error?.issues[0]?.message).toBe(expected);
  });
});

test('random input is rejected or parsed as a positive half step', () => {
  const input = string({ unit: constantFrom(...'0155.,- e'), maxLength: 5 });
  assert(
    property(input, (text) => {
      const { data: target } = targetSchema.safeParse(text);
      return target === undefined || (target > 0 && Number.isInteger(target * 2));
    }),
    { seed: 5, numRuns: 2000 },
  );
});
