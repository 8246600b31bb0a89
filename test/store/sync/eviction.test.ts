import range from 'lodash/range';
import { gameResource } from '@/store/gameDetail';
import { queryClient } from '@/store/query/client';
import { EVICTION_DELAY } from '@/store/query/requests';
import { getEntry, useReplies } from '@/store/replies';
import { teamResource } from '@/store/resources';
import { getCachedGames } from '@/store/scoreboard';
import { MINUTE } from '@league/calendar';
import { GAME_STATS } from '@test/fixtures/gameStats';
import { aFinalGame, BOS } from '@test/fixtures/model';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { advanceTimers, openScreen, startSync } from './harness';

let league: FixedLeague;

async function visitOldGame(id) {
  league.putGame(aFinalGame({ id, date: '2026-11-01' }), GAME_STATS);
  const closeScreen = openScreen(league, gameResource(id));
  await advanceTimers();
  closeScreen();
}

beforeEach(async () => {
  league = new FixedLeague();
  startSync(league);
  await advanceTimers();
});

test('200 visited games leave nothing in memory', async () => {
  for (const id of range(200)) await visitOldGame(id);
  expect(Object.keys(getCachedGames().byId)).toHaveLength(200);
  await advanceTimers(EVICTION_DELAY);
  expect(Object.keys(useReplies.getState().entries)).toEqual(['games', 'updates']);
  expect(queryClient.getQueryCache().getAll()).toHaveLength(2);
  expect(getCachedGames().byId).toEqual({});
});

test('an evicted game is read back from the device while offline', async () => {
  await visitOldGame(1);
  await advanceTimers(EVICTION_DELAY);
  league.down = true;
  openScreen(league, gameResource(1));
  await advanceTimers();
  expect(getEntry(gameResource(1)).data.lines).toEqual(GAME_STATS.lines);
});

test('a game stays in memory while its screen is covered by another', async () => {
  await visitOldGame(1);
  openScreen(league, gameResource(1), { enabled: false });
  await visitOldGame(2);
  await advanceTimers(MINUTE);
  expect(getEntry(gameResource(1)).data).toBeDefined();
  expect(Object.keys(getCachedGames().byId)).toEqual(['1']);
});

test("evicting a game keeps an open team's streamed game outside the loaded dates", async () => {
  openScreen(league, teamResource(BOS));
  await advanceTimers();
  await visitOldGame(1);
  await advanceTimers(EVICTION_DELAY);
  expect(Object.keys(getCachedGames().byId)).toEqual(['1']);
});

test('closing a game aborts its request without counting a failure', async () => {
  league.latency = MINUTE;
  const getGame = jest.spyOn(league, 'getGame');
  await visitOldGame(1);
  await advanceTimers();
  expect(getGame.mock.calls[0][2].signal.aborted).toBe(true);
  expect(getEntry(gameResource(1)).failureCount).toBe(0);
});
