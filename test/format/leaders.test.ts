import { rankLeaders } from '@/format/leaders';
import { buildLeader } from '@test/fixtures/season';

test('only leaders with exactly the same value share a rank', () => {
  const leaders = [30, 28.52, 28.52, 28.51].map((value) => buildLeader({ value }));
  expect(rankLeaders('pts', leaders).map(({ rank }) => rank)).toEqual([1, 2, 2, 4]);
});
