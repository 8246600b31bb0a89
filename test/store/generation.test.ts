import AsyncStorage from '@react-native-async-storage/async-storage';
import { flushCache, readCache, writeCache } from '@/store/deviceCache';
import { gameResource } from '@/store/gameDetail';
import { clearLeagueData } from '@/store/query/eviction';
import { refreshResource } from '@/store/query/requests';
import { adoptGeneration, getEntry, mergeReply, restoreResource } from '@/store/replies';
import { standingsResource, teamResource } from '@/store/resources';
import { getCachedGames, scoreboard } from '@/store/scoreboard';
import { StreamSync } from '@/store/stream/StreamSync';
import { MINUTE } from '@league/calendar';
import { createGamePatch } from '@league/stream/gamePatch';
import { aFinalGame, aLiveGame, aPlay, DEN, GAME_ID, NOW } from '@test/fixtures/model';
import { FixedLeague } from '@test/standIns/FixedLeague';

let league: FixedLeague;

const getStatus = () => getCachedGames().byId[GAME_ID]?.status;
const fetchGamesReply = () => league.getGames('2027-01-12', 1);

function restoreLiveBackup() {
  league.restoreBackup(() => league.putGame(aLiveGame(), { plays: [aPlay({ text: 'Backup' })] }));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  await clearLeagueData();
  league = new FixedLeague().putGame(aFinalGame(), { plays: [aPlay()] });
  await refreshResource(league, scoreboard);
  await refreshResource(league, standingsResource);
});
afterAll(clearLeagueData);

test('the first generation on an empty device repeats no request', () => {
  expect(league.requests).toHaveLength(2);
});

describe('an HTTP reply with a new generation', () => {
  beforeEach(async () => {
    await AsyncStorage.setItem('fan:prefs', 'saved');
    restoreLiveBackup();
    await refreshResource(league, scoreboard);
    await flushCache();
  });

  test('replaces a game that has a later updatedAt', () => {
    expect(getStatus()).toBe('Live');
  });

  test('discards other resources from memory', () => {
    expect(getEntry(standingsResource).data).toBeUndefined();
  });

  test('discards other resources from the device', async () => {
    expect(await readCache('standings')).toBeNull();
  });

  test("keeps the fan's data", async () => {
    expect(await AsyncStorage.getItem('fan:prefs')).toBe('saved');
  });
});

test('a stream message with a new generation and no games discards the data', async () => {
  const stream = new StreamSync(league);
  restoreLiveBackup();
  await jest.advanceTimersByTimeAsync(0);
  stream.close();
  expect(getCachedGames().byId).toEqual({});
});

test('a reply to `since` with a new generation is requested again in full', async () => {
  await refreshResource(league, gameResource(GAME_ID));
  restoreLiveBackup();
  await refreshResource(league, gameResource(GAME_ID));
  expect(league.requests.slice(-2)).toEqual([
    expect.stringContaining('?since='),
    `/games/${GAME_ID}`,
  ]);
  expect(getEntry(gameResource(GAME_ID)).data.plays).toMatchObject([{ text: 'Backup' }]);
});

test('a value of another generation on the device is not restored', async () => {
  writeCache(`team/${DEN}`, { data: (await league.getTeam(DEN)).body, generation: 'other' });
  await flushCache();
  await restoreResource(teamResource(DEN));
  expect(getEntry(teamResource(DEN)).data).toBeUndefined();
});

describe('the previous generation', () => {
  let oldAnswer;

  async function switchGeneration() {
    restoreLiveBackup();
    adoptGeneration(league.generation);
    mergeReply(scoreboard, (await fetchGamesReply()).body);
  }

  beforeEach(async () => {
    oldAnswer = await fetchGamesReply();
  });

  test('in a reply that was in flight is replaced by a new request', async () => {
    jest.spyOn(league, 'getGames').mockImplementationOnce(async () => {
      await switchGeneration();
      return oldAnswer;
    });
    await refreshResource(league, scoreboard);
    expect(getStatus()).toBe('Live');
    expect(getEntry(scoreboard)).toMatchObject({
      failureCount: 0,
      data: { loadedFrom: '2027-01-04' },
    });
  });

  test('in a delayed stream message is ignored', async () => {
    await switchGeneration();
    const stream = new StreamSync(league);
    stream.onSync({ generation: oldAnswer.generation, seq: 0, topics: {} });
    const patch = createGamePatch(undefined, { game: oldAnswer.body.games[0], milestones: [] });
    stream.onLeague({ seq: 1, games: [patch] });
    stream.close();
    expect(getStatus()).toBe('Live');
  });

  test('from a lagging server process counts as a failed request', async () => {
    await switchGeneration();
    jest.spyOn(league, 'getGames').mockResolvedValue(oldAnswer);
    await refreshResource(league, scoreboard);
    expect(getStatus()).toBe('Live');
    expect(getEntry(scoreboard).failureCount).toBe(1);
  });

  test('is adopted again after a minute, as when the operator switches databases back', async () => {
    await switchGeneration();
    jest.spyOn(league, 'getGames').mockResolvedValue(oldAnswer);
    jest.advanceTimersByTime(MINUTE);
    await refreshResource(league, scoreboard);
    expect(getStatus()).toBe('Final');
  });
});
