import * as fc from 'fast-check';
import {
  aBoxScore,
  addGameFields,
  aPlayByPlay,
  aResultsFile,
  aSchedule,
  aScoreboard,
} from '@test/fixtures/leagueFiles';
import { aFinalGame, aGame, aLiveGame, GAME_ID } from '@test/fixtures/model';
import { setNow, setUpLeague } from './harness';
import { JSON_SAMPLES, PLAYS, POSTPONED, REPLAYED } from './samples';

// Long after the game, so that no order sees it end live.
const COPIED_AT = Date.parse('2027-05-01T00:00:00Z');

const league = setUpLeague();

it('gives the same game from any of its files in any order', async () => {
  setNow('2027-06-01T00:00:00Z');
  const moments = [
    aGame(),
    POSTPONED,
    aGame(REPLAYED),
    aLiveGame({ ...REPLAYED, period: 2, clock: '0:00' }),
    aLiveGame(REPLAYED),
    aFinalGame({ ...REPLAYED, homeScore: 102 }),
    aFinalGame(REPLAYED),
  ];
  const files = [
    ...moments.map((game) =>
      aScoreboard({ ...game, awayScore: game.awayScore + 1, homeScore: game.homeScore + 1 }),
    ),
    ...moments.map((game, pts) =>
      addGameFields(aBoxScore(game, [{ pts }]), {
        arena: { arenaName: `Hall ${pts}` },
        officials: [{ name: `Official ${pts}` }],
      }),
    ),
    ...[aGame(), aGame({ ...REPLAYED, tipTime: null }), aFinalGame(REPLAYED)].map((game, index) =>
      addGameFields(aSchedule(game), {
        arenaName: `Dome ${index}`,
        broadcasters: { nationalTvBroadcasters: [{ broadcasterDisplay: `TV ${index}` }] },
      }),
    ),
    aSchedule(POSTPONED),
    aSchedule(aGame({ id: GAME_ID + 1 })),
    ...[1, 3, 4].map((count) => aPlayByPlay(PLAYS.slice(0, count))),
    JSON_SAMPLES.playByPlay,
    aResultsFile([GAME_ID, REPLAYED.date, 'BOS', 'NYK', 104, 99]),
  ];
  // The first shuffle assigns the modification times, and the second is the other import order.
  const twoOrders = fc
    .shuffledSubarray(files, { maxLength: 7 })
    .map((texts) => texts.map((text, index) => ({ text, modifiedAt: COPIED_AT + index })))
    .chain((some) =>
      fc.tuple(fc.constant(some), fc.shuffledSubarray(some, { minLength: some.length })),
    );
  const importInOrder = async (order: { text: string; modifiedAt: number }[]) => {
    await league.clear();
    for (const { text, modifiedAt } of order) await league.importFile(text, { modifiedAt });
    return league.served();
  };
  await fc.assert(
    fc.asyncProperty(twoOrders, async ([one, other]) => {
      expect(await importInOrder(other)).toEqual(await importInOrder(one));
    }),
    { seed: 1, numRuns: 60 },
  );
});
