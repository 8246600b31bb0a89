import { HOUR } from '@league/calendar';
import { getCurrentGame } from '@league/tracker/followedGame';
import { aFinalGame, aGame, aLiveGame, BOS, GAME_ID, LAL, NOW } from '@test/fixtures/model';

const NEXT_GAME = aGame({ id: GAME_ID + 1, date: '2027-01-14', tipTime: null });

describe('getCurrentGame', () => {
  test.each([
    ['a game in play', aLiveGame(), 0, GAME_ID],
    ['a Final 11 hours after its end', aFinalGame(), 11, GAME_ID],
    ['the next game 12 hours after a Final', aFinalGame(), 12, NEXT_GAME.id],
    ['the next game after a postponement', aGame({ status: 'Postponed' }), 0, NEXT_GAME.id],
  ])('returns %s', (_, game, elapsedHours, expectedId) => {
    const now = Date.parse(NOW) + elapsedHours * HOUR;
    expect(getCurrentGame([game, NEXT_GAME], BOS, now)?.id).toBe(expectedId);
  });

  test("ignores other teams' games", () => {
    expect(getCurrentGame([aLiveGame()], LAL, Date.parse(NOW))).toBeUndefined();
  });
});
