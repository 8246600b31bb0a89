import * as fc from 'fast-check';
import {
  aBoxScore,
  aPlayByPlay,
  aResultsFile,
  aSchedule,
  aScoreboard,
} from '@test/fixtures/leagueFiles';
import { aFinalGame, aGame, aLiveGame, GAME_ID } from '@test/fixtures/model';
import { setNow, setUpLeague } from './harness';
import { JSON_SAMPLES, PLAYS, POSTPONED, REPLAYED } from './samples';

const league = setUpLeague();

it('gives the same game from any of its files in any order', async () => {
  // Long after the game, so that no order sees it end live.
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
    ...moments.map((game, pts) => aBoxScore(game, [{ pts }])),
    ...[aGame(), aGame({ ...REPLAYED, tipTime: null }), aFinalGame(REPLAYED)].map((game) =>
      aSchedule(POSTPONED, game),
    ),
    ...[1, 3, 4].map((count) => aPlayByPlay(PLAYS.slice(0, count))),
    JSON_SAMPLES.playByPlay,
    aResultsFile([GAME_ID, REPLAYED.date, 'BOS', 'NYK', 104, 99]),
  ];
  // Without the postponement, two dates from one source are a correction: the later import wins.
  const twoOrders = fc
    .subarray(files, { maxLength: 6 })
    .map((some) => [aSchedule(POSTPONED), ...some])
    .chain((some) =>
      fc.tuple(fc.constant(some), fc.shuffledSubarray(some, { minLength: some.length })),
    );
  const resultOf = async (order: string[]) => {
    await league.clear();
    await league.put(...order);
    return league.served();
  };
  await fc.assert(
    fc.asyncProperty(twoOrders, async ([one, other]) => {
      expect(await resultOf(other)).toEqual(await resultOf(one));
    }),
    { seed: 1, numRuns: 60 },
  );
});
