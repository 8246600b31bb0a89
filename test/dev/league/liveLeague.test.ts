import { advance, createBroadcast, PREGAME_LEAD_MS } from '@dev/league/liveLeague';
import { simulateSeason } from '@dev/league/simulator/season';
import { TIP } from '@test/fixtures/model';

const tip = Date.parse(TIP);
const [game] = simulateSeason(1, tip);

function publishAt(...instants: number[]) {
  const league = {
    broadcasts: [createBroadcast(game)],
    pregameLeadMs: PREGAME_LEAD_MS,
    injuries: [],
    outbox: [],
  };
  for (const instant of instants) advance(league, instant);
  return league.outbox.map(({ text }) => JSON.parse(text).game);
}

describe('a pre-game box score', () => {
  it('is not published before its lead time', () => {
    expect(publishAt(tip - PREGAME_LEAD_MS - 1)).toEqual([]);
  });

  it('is published once before the tip', () => {
    expect(publishAt(tip - PREGAME_LEAD_MS, tip - 1)).toMatchObject([{ gameStatus: 1, period: 0 }]);
  });
});
