import { applyFields, diffFields } from '@league/stream/fields';

describe.each([
  [
    'a nested field',
    { away: { pts: 2, reb: 1 } },
    { away: { pts: 4, reb: 1 } },
    { away: { pts: 4 } },
  ],
  [
    'a deleted nested field',
    { away: { pts: 2, pf: 1 } },
    { away: { pts: 2 } },
    { away: { pf: null } },
  ],
  ['a new object', {}, { away: { pts: 2 } }, { away: { pts: 2 } }],
  ['an array item', { away: [28, 2] }, { away: [28, 4] }, { away: { 1: 4 } }],
  ['a longer array', { away: [28] }, { away: [28, 0] }, { away: [28, 0] }],
  ['a shorter array', { away: [28, 0] }, { away: [28] }, { away: [28] }],
])('%s', (_, before, after, changedFields) => {
  it('is diffed', () => {
    expect(diffFields(before, after)).toStrictEqual(changedFields);
  });

  it('is applied', () => {
    expect(applyFields(before, changedFields)).toStrictEqual(after);
  });
});
