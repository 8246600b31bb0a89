import AsyncStorage from '@react-native-async-storage/async-storage';
import { flushCache, readCache, writeCache } from '@/store/deviceCache';
import { gameResource } from '@/store/gameDetail';
import { deliver, entryOf, forgetReplies, refresh, restore } from '@/store/replies';
import { standingsResource, teamResource } from '@/store/resources';
import { heldGames, scoreboard } from '@/store/scoreboard';
import { followStream } from '@/store/sync';
import { MINUTE } from '@league/calendar';
import { aFinalGame, aLiveGame, aPlay, DEN, GAME_ID, NOW } from '@test/fixtures/model';
import { FixedLeague } from '@test/standIns/FixedLeague';

let league: FixedLeague;

const getStatus = () => heldGames().byId[GAME_ID]?.status;
const fetchGamesReply = () => league.getGames('2027-01-12', 1);

function restoreLiveBackup() {
  league.restoreBackup(() => league.putGame(aLiveGame(), { plays: [aPlay({ text: 'Backup' })] }));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  await forgetReplies();
  league = new FixedLeague().putGame(aFinalGame(), { plays: [aPlay()] });
  await refresh(league, scoreboard);
  await refresh(league, standingsResource);
});
afterAll(forgetReplies);

test('the first generation on an empty device repeats no request', () => {
  expect(league.requests).toHaveLength(2);
});

describe('an HTTP reply with a new generation', () => {
  beforeEach(async () => {
    await AsyncStorage.setItem('fan:prefs', 'saved');
    restoreLiveBackup();
    await refresh(league, scoreboard);
    await flushCache();
  });

  test('replaces a game that has a later updatedAt', () => {
    expect(getStatus()).toBe('Live');
  });

  test('discards other resources from memory', () => {
    expect(entryOf(standingsResource).data).toBeUndefined();
  });

  test('discards other resources from the device', async () => {
    expect(await readCache('standings')).toBeNull();
  });

  test("keeps the fan's data", async () => {
    expect(await AsyncStorage.getItem('fan:prefs')).toBe('saved');
  });
});

test('a stream message with a new generation and no games discards the data', async () => {
  const closeStream = followStream(league);
  restoreLiveBackup();
  await jest.advanceTimersByTimeAsync(0);
  closeStream();
  expect(heldGames().byId).toEqual({});
});

test('a reply to `since` with a new generation is requested again in full', async () => {
  await refresh(league, gameResource(GAME_ID));
  restoreLiveBackup();
  await refresh(league, gameResource(GAME_ID));
  expect(league.requests.slice(-2)).toEqual([`/games/${GAME_ID}?since=1`, `/games/${GAME_ID}`]);
  expect(entryOf(gameResource(GAME_ID)).data.plays).toMatchObject([{ text: 'Backup' }]);
});

test('a value of another generation on the device is not restored', async () => {
  writeCache(`team/${DEN}`, { data: (await league.getTeam(DEN)).body, generation: 'other' });
  await flushCache();
  await restore(teamResource(DEN));
  expect(entryOf(teamResource(DEN)).data).toBeUndefined();
});

describe('the previous generation', () => {
  let oldAnswer;

  async function switchGeneration() {
    restoreLiveBackup();
    await deliver(scoreboard, (await fetchGamesReply()).body);
  }

  beforeEach(async () => {
    oldAnswer = await fetchGamesReply();
  });

  test('in a reply that was in flight is replaced by a new request', async () => {
    jest.spyOn(league, 'getGames').mockImplementationOnce(async () => {
      await switchGeneration();
      return oldAnswer;
    });
    await refresh(league, scoreboard);
    expect(getStatus()).toBe('Live');
    expect(entryOf(scoreboard)).toMatchObject({ failures: 0, data: { loadedFrom: '2027-01-04' } });
  });

  test('in a delayed stream message is ignored', async () => {
    await switchGeneration();
    await deliver(scoreboard, oldAnswer.body);
    expect(getStatus()).toBe('Live');
  });

  test('from a lagging server process counts as a failed request', async () => {
    await switchGeneration();
    jest.spyOn(league, 'getGames').mockResolvedValue(oldAnswer);
    await refresh(league, scoreboard);
    expect(getStatus()).toBe('Live');
    expect(entryOf(scoreboard).failures).toBe(1);
  });

  test('is adopted again after a minute, as when the operator switches databases back', async () => {
    await switchGeneration();
    jest.spyOn(league, 'getGames').mockResolvedValue(oldAnswer);
    jest.advanceTimersByTime(MINUTE);
    await refresh(league, scoreboard);
    expect(getStatus()).toBe('Final');
  });
});
