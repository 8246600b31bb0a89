import { formatAvailability, formatInjuryStatus, formatLineStatus } from '@/format/player';
import { aFinalGame, aGame, aLine, aLiveGame, anUpdate, aPlayer, NOW } from '@test/fixtures/model';

test('formatInjuryStatus does not call a suspension an injury', () => {
  expect(formatInjuryStatus(anUpdate({ body: 'League Suspension' }))).toBe('Out · Suspension');
});

test.each([
  ['a starter', 101, 'In the starting lineup'],
  ['an inactive player', 102, 'Inactive · Rest'],
  ['an unlisted player', 103, undefined],
])('formatAvailability describes %s', (_, playerId, expected) => {
  const inactive = [{ ...aPlayer({ id: 102 }), reason: 'Rest' }];
  const preview = { updatedAt: NOW, game: aGame(), officials: [], starters: [aPlayer()], inactive };
  expect(formatAvailability(playerId, preview)).toBe(expected);
});

describe('formatLineStatus', () => {
  const UNUSED_LINE = aLine({ played: false });

  test.each([
    ['a player on court', aLine({ onCourt: true }), aLiveGame(), 'On court'],
    ['an unused player in a live game', UNUSED_LINE, aLiveGame(), 'Has not played'],
    ['an unused player in a final box score', UNUSED_LINE, aFinalGame(), 'Did not play'],
    ['a player missing from a final box score', undefined, aFinalGame(), 'Did not play'],
    [
      'an inactive player',
      { ...UNUSED_LINE, inactiveReason: 'Rest' },
      aFinalGame(),
      'Inactive · Rest',
    ],
  ])('describes %s', (_, line, game, expected) => {
    expect(formatLineStatus(line, { game }, game)).toBe(expected);
  });

  test('does not say "Did not play" while the box score trails the Final', () => {
    const detail = { game: aFinalGame(), boxScoreAt: { period: 4, clock: '2:10', final: false } };
    expect(formatLineStatus(UNUSED_LINE, detail, detail.game)).toBe(
      'Has not played · Stats as of Q4 2:10',
    );
  });
});
