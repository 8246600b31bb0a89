import { getPlayerStatus } from '@league/tracker/playerStatus';
import { aFinalGame, aLine, aLiveGame } from '@test/fixtures/model';

const INACTIVE = { played: false, onCourt: false, inactiveReason: 'Right Knee; Soreness' };

const getStatus = (lineFields, game = aLiveGame(), boxScoreAt = undefined) =>
  getPlayerStatus(aLine(lineFields), { game, boxScoreAt }, game);

test.each([
  [{ onCourt: true }, { kind: 'OnCourt' }],
  [{ onCourt: true, pf: 5 }, { kind: 'OnCourt' }],
  [{ onCourt: false }, { kind: 'OnBench' }],
  [{ onCourt: false, played: false }, { kind: 'OnBench' }],
  [{ onCourt: true, pf: 6 }, { kind: 'FouledOut' }],
  [INACTIVE, { kind: 'Inactive', reason: 'Right Knee; Soreness' }],
  [{ onCourt: undefined }, undefined],
])('a live line with %j has the status %j', (lineFields, expected) => {
  expect(getStatus(lineFields)).toEqual(expected);
});

describe.each([
  ['at half-time', aLiveGame({ status: 'Halftime', period: 2, clock: '0:00' }), undefined],
  ['between periods', aLiveGame({ clock: '0:00' }), { period: 3, clock: '0:10', final: false }],
  ['at Final', aFinalGame(), undefined],
  ['with a trailing box score', aLiveGame(), { period: 2, clock: '8:00', final: false }],
  [
    'with a box score from the last break',
    aLiveGame({ clock: '11:40' }),
    { period: 2, clock: '0:00', final: false },
  ],
])('%s', (_name, game, boxScoreAt) => {
  test.each([true, false])('onCourt %s gives no status', (onCourt) => {
    expect(getStatus({ onCourt }, game, boxScoreAt)).toBeUndefined();
  });

  test.each([
    ['Inactive', INACTIVE],
    ['FouledOut', { pf: 6 }],
  ])('%s still applies', (expected, lineFields) => {
    expect(getStatus(lineFields, game, boxScoreAt).kind).toBe(expected);
  });
});
