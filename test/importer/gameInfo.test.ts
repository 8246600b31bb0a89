import {
  aBoxScore,
  addGameFields,
  aResultsFile,
  aSchedule,
  aScoreboard,
} from '@test/fixtures/leagueFiles';
import { aFinalGame, aGame, aLiveGame, GAME_ID } from '@test/fixtures/model';
import { ARENA, ARENA_FIELDS } from './detailedSamples';
import { setUpLeague } from './harness';

const league = setUpLeague();

const SCHEDULE = addGameFields(aSchedule(aGame()), {
  ...ARENA_FIELDS,
  gameLabel: 'Acme Cup',
  gameSubLabel: 'East Group A',
  broadcasters: { nationalTvBroadcasters: [{ broadcasterDisplay: 'ESPN' }] },
});

beforeEach(() => league.put(SCHEDULE));

it.each([
  ['scoreboard', aScoreboard(aLiveGame())],
  ['box score', aBoxScore(aFinalGame())],
  ['result', aResultsFile([GAME_ID, '2026-01-12', 'BOS', 'NYK', 102, 99])],
])("keeps a schedule's label, broadcaster and arena after a %s", async (_, file) => {
  await league.put(file);
  expect(await league.game()).toMatchObject({
    label: 'Cup · East Group A',
    broadcaster: 'ESPN',
    arena: ARENA,
  });
});

it('drops a broadcaster that a newer schedule omits', async () => {
  await league.put(aSchedule(aGame()));
  expect((await league.game())?.broadcaster).toBeNull();
});

it("prefers a started game's box score to a newer schedule for the arena", async () => {
  const boxScore = addGameFields(aBoxScore(aLiveGame()), { arena: { arenaName: 'Pier Dome' } });
  await league.put(boxScore, SCHEDULE);
  expect((await league.game())?.arena).toEqual({ name: 'Pier Dome' });
});

it('drops the arena of a relocated game', async () => {
  await league.put(aResultsFile([GAME_ID, '2026-01-12', 'NYK', 'BOS', 99, 102]));
  expect((await league.game())?.arena).toBeNull();
});

it('keeps the revision when a schedule repeats the same values', async () => {
  const expected = await league.game();
  await league.put(SCHEDULE);
  expect(await league.game()).toEqual(expected);
});
