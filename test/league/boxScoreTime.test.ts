import { getTrailingTime, isBoxScoreFinal } from '@league/boxScoreTime';
import { aFinalGame, aLiveGame, buildSuspendedGame } from '@test/fixtures/model';

const FINAL_TIME = { period: 4, clock: '', final: true };
const buildTime = (period, clock) => ({ period, clock, final: false });

test.each([
  ['over two minutes behind a live game', aLiveGame(), buildTime(3, '6:13')],
  ['at 0:00 of a Final whose last file is missing', aFinalGame(), buildTime(4, '0:00')],
  ['of a suspended game', buildSuspendedGame(), buildTime(3, '4:12')],
])('a box score %s trails', (_name, game, boxScoreAt) => {
  expect(getTrailingTime({ game, boxScoreAt }, game)).toBe(boxScoreAt);
});

test.each([
  ['two minutes behind a live game', aLiveGame(), buildTime(3, '6:12')],
  ['from just before a break', aLiveGame({ clock: '11:40' }), buildTime(2, '0:10')],
  ['that is final', aFinalGame(), FINAL_TIME],
])('a box score %s does not trail', (_name, game, boxScoreAt) => {
  expect(getTrailingTime({ game, boxScoreAt }, game)).toBeUndefined();
});

test('a cached final box score is not final once the Final is withdrawn', () => {
  expect(isBoxScoreFinal({ game: aFinalGame(), boxScoreAt: FINAL_TIME }, aLiveGame())).toBe(false);
});

test.each([
  [true, aFinalGame()],
  [false, aLiveGame()],
])("without boxScoreAt, finality follows the detail's own game: %s", (expected, game) => {
  expect(isBoxScoreFinal({ game }, aFinalGame())).toBe(expected);
});
