import { activeTrackers, findExceededLimit, trackedPlayerIds, useTrackers } from '@/store/trackers';
import { STATS } from '@league/tracker/stats';
import { aTracker } from '@test/fixtures/fan';

const [FIRST, SECOND, THIRD, FOURTH] = [1, 2, 3, 4].map((playerId) =>
  aTracker({ id: `free-${playerId}`, playerId }),
);
const PROP = aTracker({ id: 'prop', playerId: 9, target: 25 });

beforeEach(() => useTrackers.setState({ trackers: [] }));

test('STL, BLK and 3PM are the only stats that need premium', () => {
  expect(STATS.filter((stat) => findExceededLimit(aTracker({ stat })))).toEqual([
    'STL',
    'BLK',
    '3PM',
  ]);
});

test('a target needs premium', () => {
  expect(findExceededLimit(PROP)).toBe('target');
});

test('a fourth tracker needs premium', () => {
  useTrackers.setState({ trackers: [FIRST, SECOND, THIRD] });
  expect(findExceededLimit(FOURTH)).toBe('trackerCount');
});

test('editing one of three free trackers does not need premium', () => {
  useTrackers.setState({ trackers: [FIRST, SECOND, THIRD] });
  expect(findExceededLimit({ ...THIRD, stat: 'REB' })).toBeUndefined();
});

test('a locked tracker does not count towards the limit', () => {
  useTrackers.setState({ trackers: [PROP, FIRST, SECOND] });
  expect(findExceededLimit(THIRD)).toBeUndefined();
});

test('the first three free trackers stay active without premium', () => {
  const trackers = [PROP, FIRST, SECOND, THIRD, FOURTH];
  expect(activeTrackers(trackers, false)).toEqual([FIRST, SECOND, THIRD]);
});

test("a locked tracker's player is excluded from milestone alerts", () => {
  useTrackers.setState({ trackers: [PROP, FIRST] });
  expect(trackedPlayerIds(true)).toEqual([PROP.playerId, FIRST.playerId]);
  expect(trackedPlayerIds(false)).toEqual([FIRST.playerId]);
});
