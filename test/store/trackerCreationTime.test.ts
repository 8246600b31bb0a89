import { flushCache } from '@/store/deviceCache';
import { clearLeagueData } from '@/store/query/eviction';
import { refreshResource } from '@/store/query/requests';
import { restoreResource, useReplies } from '@/store/replies';
import { useSaveStatus } from '@/store/savedStore';
import { scoreboard } from '@/store/scoreboard';
import { useServerClock } from '@/store/serverClock';
import { estimateCreationTime } from '@/store/trackerCreationTime';
import { saveTracker, useTrackers } from '@/store/trackers';
import { DAY, HOUR, MINUTE, SECOND } from '@league/calendar';
import { aTracker } from '@test/fixtures/fan';
import { BOS } from '@test/fixtures/model';
import { FixedLeague } from '@test/standIns/FixedLeague';

let league: FixedLeague;

const setClockSkew = (skewMs) => jest.setSystemTime(league.now + skewMs);
const receiveReply = () => refreshResource(league, scoreboard);
const getCreationTime = () => Date.parse(useTrackers.getState().trackers[0].createdAt);

async function advanceClocks(durationMs) {
  league.now += durationMs;
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Returns the true time of the tracker's creation. */
function addTracker() {
  saveTracker(aTracker(estimateCreationTime(BOS)));
  return league.now;
}

async function restartOffline() {
  await flushCache();
  for (const store of [useReplies, useServerClock, useSaveStatus, useTrackers]) {
    store.setState(store.getInitialState() as never, true);
  }
  await Promise.all([useTrackers.load(), restoreResource(scoreboard)]);
}

beforeEach(async () => {
  league = new FixedLeague();
  jest.useFakeTimers({ now: league.now });
  useServerClock.setState({}, true);
  await Promise.all([clearLeagueData(), useTrackers.reset()]);
});

describe.each([HOUR, -HOUR, 30 * DAY, -30 * DAY])('with a clock skew of %d ms', (skewMs) => {
  describe('that a reply has measured', () => {
    beforeEach(async () => {
      setClockSkew(skewMs);
      await receiveReply();
      await advanceClocks(10 * MINUTE);
    });

    test('createdAt is the true time after an offline restart', async () => {
      await restartOffline();
      const expected = addTracker();
      expect(getCreationTime()).toBe(expected);
    });

    test('createdAt stays when the clock is corrected before the next reply', async () => {
      const expected = addTracker();
      await advanceClocks(2 * HOUR);
      setClockSkew(0);
      await receiveReply();
      expect(getCreationTime()).toBe(expected);
    });
  });

  describe('that began offline', () => {
    let lastReplyTime, expected;

    beforeEach(async () => {
      await receiveReply();
      lastReplyTime = league.now;
      await advanceClocks(10 * MINUTE);
      setClockSkew(skewMs);
      expected = addTracker();
    });

    test.each([MINUTE, DAY])('a reply %d ms later corrects createdAt', async (delayMs) => {
      await advanceClocks(delayMs);
      await receiveReply();
      expect(getCreationTime()).toBe(expected);
    });

    test('a reply after a restart corrects createdAt', async () => {
      await restartOffline();
      await receiveReply();
      expect(getCreationTime()).toBe(expected);
    });

    test('the correction is stored', async () => {
      await receiveReply();
      await restartOffline();
      expect(getCreationTime()).toBe(expected);
    });

    test('createdAt falls back to the previous reply if no reply measured the skew', async () => {
      await advanceClocks(10 * MINUTE);
      setClockSkew(0);
      await receiveReply();
      expect(getCreationTime()).toBe(lastReplyTime);
    });
  });
});

test('a skew too small to measure does not cause the fallback', async () => {
  setClockSkew(5 * SECOND);
  await receiveReply();
  await advanceClocks(HOUR);
  const expected = addTracker();
  await receiveReply();
  expect(getCreationTime()).toBe(expected);
});

test('a confirmed createdAt ignores later changes to the device clock', async () => {
  await receiveReply();
  await advanceClocks(2 * HOUR);
  const expected = addTracker();
  await receiveReply();
  setClockSkew(HOUR);
  await receiveReply();
  expect(getCreationTime()).toBe(expected);
});
