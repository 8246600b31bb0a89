import * as fc from 'fast-check';
import { createSearch } from '@league/textSearch';

test('typing out any text keeps it in a list that only ever narrows', () => {
  const text = fc.string({ unit: fc.constantFrom(..."abĐćÉ7 -'’./&–"), maxLength: 14 });
  fc.assert(
    fc.property(text, fc.array(text), (expected, others) => {
      let previousItems: readonly string[] = [expected, ...others];
      const search = createSearch(previousItems, (item) => item);
      for (let length = 1; length <= expected.length; length++) {
        const { items, fuzzy } = search(expected.slice(0, length));
        expect(fuzzy).toBe(false);
        expect(items).toContain(expected);
        expect(previousItems).toEqual(expect.arrayContaining([...items]));
        previousItems = items;
      }
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('a transposition ranks above a wrong letter', () => {
  const search = createSearch(['Tauts', 'Tatum'], (item) => item);
  expect(search('tautm')).toEqual({ items: ['Tatum'], fuzzy: true });
});

test('an exact match excludes its transpositions', () => {
  const search = createSearch(['Brian', 'Brain'], (item) => item);
  expect(search('brian')).toEqual({ items: ['Brian'], fuzzy: false });
});
