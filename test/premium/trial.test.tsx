import { array, assert, integer, property, tuple } from 'fast-check';
import { enterBackground, enterForeground } from '@/store/device';
import {
  hasPremium,
  loadEntitlement,
  startTrial,
  unlock,
  useEntitlement,
} from '@/store/entitlement';
import { setServerTime } from '@/store/serverClock';
import { advanceTrial, trialFrom } from '@/store/trial';
import { DAY, HOUR, MINUTE, SECOND } from '@league/calendar';
import { AFTER_FIRST_UNLOCK, setItemAsync } from '@test/standIns/keychain';
import {
  getTrialDaysLeft,
  INSTALL_TIME,
  installApp,
  RECEIPT,
  restartApp,
  setClock,
} from './entitlementHarness';

/** Ticks the clock every 30 s, as the open app does. */
async function runInForeground(durationMs) {
  const startOffsetMs = Date.now() - INSTALL_TIME;
  for (let elapsedMs = 0; elapsedMs <= durationMs; elapsedMs += 30 * SECOND) {
    await setClock(startOffsetMs + elapsedMs);
  }
}

async function returnToForeground(offsetMs) {
  enterBackground();
  jest.setSystemTime(INSTALL_TIME + offsetMs);
  enterForeground({ zone: 'UTC', uses24Hours: true });
  jest.advanceTimersByTime(1);
  await loadEntitlement();
}

async function countKeychainWrites(action) {
  setItemAsync.mockClear();
  await action();
  return setItemAsync.mock.calls.length;
}

beforeEach(installApp);

describe('the trial', () => {
  test('does not start at launch', () => {
    expect(hasPremium()).toBe(false);
  });

  test.each([
    [0, 3],
    [MINUTE, 3],
    [DAY - 1, 3],
    [DAY, 2],
    [72 * HOUR - 1, 1],
    [72 * HOUR, 0],
    [400 * DAY, 0],
  ])('after %d ms has %d days left, rounded up', async (elapsedMs, expected) => {
    await startTrial();
    await restartApp(elapsedMs);
    expect(getTrialDaysLeft()).toBe(expected);
  });

  test('expires at exactly 72 hours, without waiting for a clock tick', async () => {
    await startTrial();
    jest.setSystemTime(INSTALL_TIME + 72 * HOUR - 1);
    expect(hasPremium()).toBe(true);
    jest.setSystemTime(INSTALL_TIME + 72 * HOUR);
    expect(hasPremium()).toBe(false);
  });

  test('does not restart when onboarding runs again', async () => {
    await startTrial();
    await restartApp(4 * DAY);
    await startTrial();
    expect(hasPremium()).toBe(false);
  });

  test('is stored with AFTER_FIRST_UNLOCK, so a background task can read it', async () => {
    setItemAsync.mockClear();
    await startTrial();
    expect(setItemAsync).toHaveBeenNthCalledWith(1, 'trial', expect.any(String), {
      keychainAccessible: AFTER_FIRST_UNLOCK,
    });
  });
});

describe('the keychain', () => {
  const COPY_COUNT = 2;

  beforeEach(startTrial);

  test('is written every five minutes while the trial runs', async () => {
    expect(await countKeychainWrites(() => runInForeground(HOUR))).toBe(12 * COPY_COUNT);
  });

  test('is not written while the clock is behind the maximum time seen', async () => {
    await setClock(-DAY);
    expect(await countKeychainWrites(() => runInForeground(HOUR))).toBe(0);
  });

  test('is not written on a return to the foreground within five minutes', async () => {
    expect(await countKeychainWrites(() => returnToForeground(4 * MINUTE))).toBe(0);
  });

  test('is written once on a later return to the foreground', async () => {
    expect(await countKeychainWrites(() => returnToForeground(HOUR))).toBe(COPY_COUNT);
  });

  test('is not written again once the trial has expired', async () => {
    await setClock(4 * DAY);
    expect(await countKeychainWrites(() => restartApp(5 * DAY))).toBe(0);
  });

  test('is not written at launch for a stored unlock', async () => {
    await unlock(RECEIPT);
    expect(await countKeychainWrites(() => restartApp())).toBe(0);
  });

  test('is not written when billing repeats a receipt', async () => {
    await unlock(RECEIPT);
    expect(await countKeychainWrites(() => unlock(RECEIPT))).toBe(0);
  });
});

describe('setting the clock back', () => {
  beforeEach(startTrial);

  test('does not renew an expired trial in the running app', async () => {
    await setClock(73 * HOUR);
    await setClock(HOUR);
    expect(hasPremium()).toBe(false);
  });

  test('does not renew an expired trial across a restart', async () => {
    await setClock(73 * HOUR);
    await restartApp(HOUR);
    expect(hasPremium()).toBe(false);
  });

  test('does not renew a trial that expired just after a checkpoint', async () => {
    await setClock(72 * HOUR - MINUTE);
    await runInForeground(MINUTE);
    await restartApp(HOUR);
    expect(hasPremium()).toBe(false);
  });

  test('after a kill regains under five minutes', async () => {
    await setClock(71 * HOUR);
    await runInForeground(29.5 * MINUTE);
    const killTime = Date.now();
    await restartApp(0);
    expect(killTime - useEntitlement.getState().trial.latestSeen).toBeLessThan(5 * MINUTE);
  });

  test('does not return days to a running trial', async () => {
    await setClock(2 * DAY);
    await setClock(-365 * DAY);
    expect(getTrialDaysLeft()).toBe(1);
  });

  test('does not shorten the trial once the clock is corrected', async () => {
    await setClock(HOUR);
    await setClock(-365 * DAY);
    await setClock(-365 * DAY + MINUTE);
    await setClock(HOUR);
    expect(getTrialDaysLeft()).toBe(3);
  });

  test('by 30 days and forward to an hour early leaves 3 days', async () => {
    await setClock(-30 * DAY);
    await setClock(-HOUR);
    expect(getTrialDaysLeft()).toBe(3);
  });

  test('does not remove the unlock', async () => {
    await setClock(4 * DAY);
    await unlock(RECEIPT);
    await restartApp(-365 * DAY);
    expect(hasPremium()).toBe(true);
  });
});

describe("the server's clock", () => {
  /** Delivers a reply dated `INSTALL_TIME + offsetMs`. */
  async function receiveReply(offsetMs) {
    setServerTime(INSTALL_TIME + offsetMs);
    await jest.advanceTimersByTimeAsync(0);
  }

  test('runs the trial while the device clock is set back', async () => {
    await startTrial();
    await setClock(-30 * DAY);
    await receiveReply(2 * DAY);
    expect(getTrialDaysLeft()).toBe(1);
  });

  test('still counts after an offline restart', async () => {
    await startTrial();
    await receiveReply(72 * HOUR);
    await restartApp(0);
    expect(hasPremium()).toBe(false);
  });

  test('counts when a reply arrives before the trial is read', async () => {
    await startTrial();
    useEntitlement.setState(useEntitlement.getInitialState(), true);
    await receiveReply(72 * HOUR);
    await loadEntitlement();
    expect(hasPremium()).toBe(false);
  });

  test('is not extrapolated when the device clock is corrected', async () => {
    await startTrial();
    await setClock(-30 * DAY);
    await receiveReply(MINUTE);
    await setClock(-HOUR);
    expect(getTrialDaysLeft()).toBe(3);
  });

  describe.each([-365 * DAY, 365 * DAY])('after onboarding with a skew of %d ms', (skewMs) => {
    beforeEach(async () => {
      await setClock(skewMs);
      await receiveReply(0);
      await startTrial();
      await receiveReply(0);
    });

    test.each([
      [HOUR, 3],
      [72 * HOUR - 1, 1],
      [72 * HOUR, 0],
    ])('and %d ms on a corrected clock, leaves %d days', async (elapsedMs, expected) => {
      await restartApp(elapsedMs);
      await receiveReply(elapsedMs);
      expect(getTrialDaysLeft()).toBe(expected);
    });
  });

  test('does not count the time before onboarding ends', async () => {
    await receiveReply(0);
    await setClock(2 * DAY);
    await startTrial();
    await receiveReply(2 * DAY);
    expect(getTrialDaysLeft()).toBe(3);
  });
});

test('the maximum time seen is exactly the latest that either clock has shown', () => {
  const time = integer({ min: INSTALL_TIME - 400 * DAY, max: INSTALL_TIME + 4 * DAY });
  assert(
    property(array(tuple(time, time)), (readings) => {
      let trial = trialFrom(INSTALL_TIME);
      for (const [deviceTime, serverTime] of readings) {
        trial = advanceTrial(trial, deviceTime, serverTime);
      }
      expect(trial.latestSeen).toBe(Math.max(INSTALL_TIME, ...readings.flat()));
    }),
    { seed: 72, numRuns: 300 },
  );
});
