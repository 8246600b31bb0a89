import { gameResource } from '@/store/gameDetail';
import { refreshResource } from '@/store/query/requests';
import { restoreResource } from '@/store/replies';
import { useSpoilerChoices } from '@/store/spoilers/choices';
import { isCovered } from '@/store/spoilers/cover';
import { useVisible } from '@/store/spoilers/visible';
import {
  advancePlayback,
  moveCursor,
  setPlaying,
  startWatchAlong,
} from '@/store/spoilers/watchAlong';
import { HOUR, MINUTE, SECOND } from '@league/calendar';
import { formatClock } from '@league/clock';
import { seekToClock } from '@league/spoilers/cursor';
import { startScenario } from '@test/alerts/support/scenario';
import { buildLiveGame, buildPlays } from '@test/fixtures/fullGame';
import { GAME_ID, TIP } from '@test/fixtures/model';

const PLAY_INTERVAL = 20 * SECOND;
/** Play `index` happens `index` intervals after the tip. */
const PLAYS = buildPlays(
  ...Array.from({ length: 100 }, (_, index) => `Q1 ${formatClock(720 - 5 * index)} layup 101`),
);

const getCursorIndex = () =>
  PLAYS.findIndex(({ seq }) => seq === useSpoilerChoices.getState().watchAlongs[GAME_ID]?.seq);
const isGameCovered = () => isCovered(useVisible.getState().cover, GAME_ID);
const seekToPlay = (index) => moveCursor(GAME_ID, (plays) => seekToClock(plays, PLAYS[index]));

/** Starts a watch-along as play `lastIndex` happens. The game is Final at play 99. */
async function startWatching(lastIndex) {
  const scenario = await startScenario({ now: Date.parse(TIP) + lastIndex * PLAY_INTERVAL });

  async function publishUpTo(index) {
    const { game, stats } = buildLiveGame(PLAYS.slice(0, index + 1));
    await scenario.publishGame(index === 99 ? { ...game, status: 'Final' } : game, stats);
    await refreshResource(scenario.league, gameResource(GAME_ID));
  }

  async function advancePlaybackBy(duration) {
    await scenario.advanceClockTo(Date.now() + duration);
    await restoreResource(gameResource(GAME_ID));
    await scenario.app.runAction(() => advancePlayback(GAME_ID));
  }

  await publishUpTo(lastIndex);
  startWatchAlong(GAME_ID);
  return { ...scenario, publishUpTo, advancePlaybackBy };
}

test('covers its game although "Hide scores" is off', async () => {
  await startWatching(99);
  expect(isGameCovered()).toBe(true);
});

test('reveals a Final at its last play', async () => {
  await startWatching(99);
  seekToPlay(99);
  expect(isGameCovered()).toBe(false);
});

test('does not reveal a live game at its latest play', async () => {
  await startWatching(50);
  seekToPlay(50);
  expect(isGameCovered()).toBe(true);
});

test('does not reveal a Final whose plays stop short', async () => {
  const { league, publishGame } = await startWatching(99);
  await publishGame(
    { ...buildLiveGame(PLAYS).game, status: 'Final' },
    { plays: PLAYS.slice(0, 60) },
  );
  await refreshResource(league, gameResource(GAME_ID));
  seekToPlay(99);
  expect(getCursorIndex()).toBe(59);
});

test("plays at the pace of the plays' wall-clock times", async () => {
  const { advancePlaybackBy } = await startWatching(99);
  setPlaying(GAME_ID, true);
  await advancePlaybackBy(3.5 * PLAY_INTERVAL);
  expect(getCursorIndex()).toBe(3);
});

test('resumes from between two plays after a pause', async () => {
  const { advancePlaybackBy } = await startWatching(99);
  setPlaying(GAME_ID, true);
  await advancePlaybackBy(PLAY_INTERVAL / 2);
  setPlaying(GAME_ID, false);
  await advancePlaybackBy(5 * MINUTE);
  setPlaying(GAME_ID, true);
  await advancePlaybackBy(PLAY_INTERVAL / 2);
  expect(getCursorIndex()).toBe(1);
});

describe('three plays behind a live game', () => {
  async function startDelayed() {
    const watching = await startWatching(10);
    seekToPlay(7);
    setPlaying(GAME_ID, true);
    return watching;
  }

  test.each([2, 60])('stays that far behind after %d more plays', async (playCount) => {
    const { advanceClockTo, publishUpTo, advancePlaybackBy } = await startDelayed();
    await advanceClockTo(Date.now() + playCount * PLAY_INTERVAL);
    await publishUpTo(10 + playCount);
    await advancePlaybackBy(0);
    expect(getCursorIndex()).toBe(7 + playCount);
  });

  test('is paused on the same play the next morning, although the cached game says Live', async () => {
    const { app, publishUpTo, advancePlaybackBy } = await startDelayed();
    await app.quit();
    await app.launch();
    await advancePlaybackBy(10 * HOUR);
    await publishUpTo(99);
    await advancePlaybackBy(0);
    expect(useSpoilerChoices.getState().watchAlongs[GAME_ID]).toEqual({
      seq: PLAYS[7].seq,
      time: expect.any(Number),
    });
  });
});
