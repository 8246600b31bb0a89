import { flushCache, readCache } from '@/store/deviceCache';
import { FALLBACK_INTERVAL } from '@/store/polling';
import { getPreviewResource, STREAMED_POLL_INTERVAL } from '@/store/preview';
import { EVICTION_DELAY } from '@/store/query/requests';
import { getEntry, mergeReply } from '@/store/replies';
import { getCachedGames } from '@/store/scoreboard';
import { aGame, aPlayer, GAME_ID } from '@test/fixtures/model';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { advanceTimers, openScreen, startSync } from './harness';

/** Outside the scoreboard's dates. */
const GAME = aGame({ date: '2027-03-01', tipTime: null });
const STARTERS = [aPlayer()];

const resource = getPreviewResource(GAME_ID);
const getPreview = () => getEntry(resource).data;

let league: FixedLeague;
let closeScreen: () => void;

beforeEach(async () => {
  league = new FixedLeague().putGame(GAME);
  startSync(league);
  await advanceTimers();
  closeScreen = openScreen(league, resource);
  await advanceTimers();
});

describe('an open preview', () => {
  test('adds its game to the scoreboard', () => {
    expect(getCachedGames().byId[GAME_ID]).toMatchObject({ date: GAME.date });
  });

  test('gets a pre-game box score at once with the stream', async () => {
    league.putPreview(GAME, { starters: STARTERS });
    await advanceTimers();
    expect(getPreview().starters).toEqual(STARTERS);
  });

  test('gets a pre-game box score by polling without the stream', async () => {
    league.streaming = false;
    league.putPreview(GAME, { starters: STARTERS });
    await advanceTimers(FALLBACK_INTERVAL);
    expect(getPreview().starters).toEqual(STARTERS);
  });

  test('gets a change that it missed when the stream reconnects', async () => {
    league.streaming = false;
    league.putPreview(GAME, { starters: STARTERS });
    league.streaming = true;
    league.stream.reconnect();
    await advanceTimers();
    expect(getPreview().starters).toEqual(STARTERS);
  });

  test('gets a change whose event was lost by polling', async () => {
    jest.spyOn(league.stream, 'sendGame').mockImplementationOnce(() => {});
    league.putPreview(GAME, { starters: STARTERS });
    await advanceTimers(STREAMED_POLL_INTERVAL);
    expect(getPreview().starters).toEqual(STARTERS);
  });

  test('takes the older data of a new generation', async () => {
    league.restoreBackup(() => league.putPreview(GAME, { starters: STARTERS }));
    await advanceTimers();
    expect(getPreview().starters).toEqual(STARTERS);
  });
});

describe('the preview of a removed game', () => {
  let oldReply;

  beforeEach(async () => {
    oldReply = getPreview();
    league.removeGame(GAME_ID);
    await advanceTimers();
  });

  test('is null on the device', async () => {
    await flushCache();
    expect(await readCache(resource.key)).toMatchObject({ data: null });
  });

  test('stays null after an older reply', () => {
    mergeReply(resource, oldReply);
    expect(getPreview()).toBeNull();
  });

  test('returns when the game is imported again', async () => {
    league.putPreview(GAME, { starters: STARTERS });
    await advanceTimers();
    expect(getPreview().starters).toEqual(STARTERS);
  });
});

test('a closed preview leaves memory with its game', async () => {
  closeScreen();
  await advanceTimers(EVICTION_DELAY);
  expect(getPreview()).toBeUndefined();
  expect(getCachedGames().byId).toEqual({});
});
