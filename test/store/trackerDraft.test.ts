import { applyDraft, draftOf, findDuplicate } from '@/store/trackerDraft';
import { aTracker } from '@test/fixtures/fan';
import { DEN, NOW } from '@test/fixtures/model';
import { TEO } from '@test/tracker/fixtures';

const PTS = aTracker({ id: 'points' });
const PTS_8_5 = aTracker({ id: 'target', target: 8.5 });
const DRAFT = draftOf(PTS_8_5);

beforeEach(() => jest.useFakeTimers({ now: Date.parse(NOW) }));

describe('applyDraft', () => {
  test.each([
    ['another player', { player: TEO }],
    ['another stat', { stat: 'REB' }],
    ['another target', { targetText: '9' }],
  ] as const)('restarts a tracker for %s', (_name, change) => {
    expect(applyDraft(PTS_8_5, { ...DRAFT, ...change }).createdAt).toBe(NOW);
  });

  test('restarts a tracker for its first target', () => {
    expect(applyDraft(PTS, DRAFT).createdAt).toBe(NOW);
  });

  test.each([
    ['no change', {}],
    ['the same target with a comma', { targetText: '8,5' }],
    ['the same target with padding', { targetText: ' 08.50' }],
    ['the same player on a new team', { player: { ...DRAFT.player, teamId: DEN } }],
  ])('returns the original for %s', (_name, change) => {
    expect(applyDraft(PTS_8_5, { ...DRAFT, ...change })).toBe(PTS_8_5);
  });

  test('ignores the text of a target that is switched off', () => {
    expect(applyDraft(PTS, { ...DRAFT, isProp: false })).toBe(PTS);
  });

  test('removes a target without a restart', () => {
    expect(applyDraft(PTS_8_5, { ...DRAFT, isProp: false })).toEqual({ ...PTS, id: PTS_8_5.id });
  });
});

describe('findDuplicate', () => {
  test('finds a tracker with the same player, stat and target', () => {
    expect(findDuplicate({ ...DRAFT, targetText: '8,5' }, [PTS, PTS_8_5])).toBe(PTS_8_5);
  });

  test('finds the tracker that removing a target would duplicate', () => {
    expect(findDuplicate({ ...DRAFT, isProp: false }, [PTS, PTS_8_5], PTS_8_5)).toBe(PTS);
  });

  test.each([
    ['another player', { player: TEO }],
    ['another stat', { stat: 'REB' }],
    ['another target', { targetText: '9' }],
    ['no target', { isProp: false }],
    ['an invalid target', { targetText: 'ten' }],
  ] as const)('finds none for %s', (_name, change) => {
    expect(findDuplicate({ ...DRAFT, ...change }, [PTS_8_5])).toBeUndefined();
  });

  test('lets one of two stored duplicates be saved unchanged', () => {
    expect(findDuplicate(DRAFT, [{ ...PTS_8_5, id: 'copy' }, PTS_8_5], PTS_8_5)).toBeUndefined();
  });
});
