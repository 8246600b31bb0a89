import { getCloseSeconds, isWorthWatching } from '@league/spoilers/worthWatching';
import { aFinalGame } from '@test/fixtures/model';
import { playsOf } from '@test/fixtures/plays';
import { describeArchived, recordedPath } from '@test/fixtures/recorded';
import { readRecordedGame } from '@test/fixtures/recordedGames';

test.each([
  ['six minutes within five points', ['Q3 1:00 75-70', 'Q4 6:00 90-70'], true],
  ['a second less', ['Q3 1:00 75-70', 'Q4 6:01 90-70'], false],
  ['a fourth quarter at six points', ['Q3 1:00 76-70', 'Q4 0:00 76-70'], false],
  [
    'close minutes that include overtime',
    ['Q3 1:00 80-70', 'Q4 2:00 80-80', 'OT1 1:00 90-80'],
    true,
  ],
  ['a final margin of three', ['Q3 1:00 90-70', 'Q4 0:01 90-87'], true],
])('a game with %s is worth watching: %j gives %s', (_name, lines, expected) => {
  const plays = playsOf(...lines);
  const { awayScore, homeScore } = plays.at(-1);
  expect(isWorthWatching(aFinalGame({ awayScore, homeScore }), plays)).toBe(expected);
});

test('a game whose plays stop short has no verdict', () => {
  expect(isWorthWatching(aFinalGame({ awayScore: 120 }), playsOf('Q3 1:00 70-70'))).toBeUndefined();
});

describeArchived('recorded games', () => {
  test.each([
    ['../league-archive/games/boxscore_0022400762.json', 11.8, true],
    ['games/boxscore_0022400718.json', 5.6, true],
    ['../league-archive/games/boxscore_0022400757.json', 4.6, false],
  ])('%s has %d close minutes, so the verdict is %s', (filePath, closeMinutes, expected) => {
    const { game, plays } = readRecordedGame(recordedPath(filePath));
    expect(getCloseSeconds(plays) / 60).toBeCloseTo(closeMinutes, 1);
    expect(isWorthWatching(game, plays)).toBe(expected);
  });
});
