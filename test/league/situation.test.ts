import { findCurrentRun, getSituation } from '@league/situation';
import { buildLiveGame, buildPlays, OPENING_PLAYS } from '@test/fixtures/fullGame';

const { game, stats } = buildLiveGame(buildPlays(...OPENING_PLAYS, 'Q2 10:40 layup 201'));
const detail = { ...stats, game, boxScoreAt: { period: 2, clock: '10:40', final: false } };

test.each([
  ['current files', {}, { hasBall: true, inBonus: true, timeoutsLeft: 6 }],
  [
    'a score that the plays lack',
    { awayScore: 12 },
    { hasBall: false, inBonus: true, timeoutsLeft: 6 },
  ],
  ['a box score that trails', { awayScore: 30, clock: '3:00' }, { hasBall: false, inBonus: false }],
  ['a Final', { status: 'Final', clock: '' }, { hasBall: false, inBonus: false }],
])('the situation with %s', (_name, gameFields, expected) => {
  expect(getSituation({ ...game, ...gameFields }, detail, 'away')).toEqual(expected);
});

test('the bonus does not carry into the next period', () => {
  const boxScoreAt = { period: 2, clock: '0:00', final: false };
  const situation = getSituation(
    { ...game, period: 3, clock: '11:50' },
    { ...detail, boxScoreAt },
    'away',
  );
  expect(situation).toMatchObject({ inBonus: false, timeoutsLeft: 6 });
});

test('a run is current until the other team scores', () => {
  const unanswered = buildLiveGame(buildPlays(...OPENING_PLAYS));
  expect(findCurrentRun(unanswered.game, unanswered.stats.plays)).toMatchObject({
    side: 'away',
    points: 10,
  });
  expect(findCurrentRun(game, stats.plays)).toBeUndefined();
});
