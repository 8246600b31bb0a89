import { array, assert, integer, property, record } from 'fast-check';
import { enterBackground, enterForeground } from '@/store/device';
import { hasPremium, loadEntitlement, startTrial, unlock } from '@/store/entitlement';
import { advance, daysLeft, trialFrom } from '@/store/trial';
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

  test('is written no more often on a clock that was set back', async () => {
    await setClock(-DAY);
    expect(await countKeychainWrites(() => runInForeground(HOUR))).toBe(12 * COPY_COUNT);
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
    await restartApp(0);
    await setClock(35 * MINUTE);
    expect(hasPremium()).toBe(false);
  });

  test('does not pause a running trial', async () => {
    await setClock(2 * DAY);
    await setClock(-365 * DAY);
    expect(getTrialDaysLeft()).toBe(1);
    await restartApp(-364 * DAY);
    expect(getTrialDaysLeft()).toBe(0);
  });

  test('does not shorten the trial once the clock is corrected', async () => {
    await setClock(HOUR);
    await setClock(-365 * DAY);
    await setClock(-365 * DAY + MINUTE);
    await setClock(HOUR);
    expect(getTrialDaysLeft()).toBe(3);
  });

  test('does not remove the unlock', async () => {
    await setClock(4 * DAY);
    await unlock(RECEIPT);
    await restartApp(-365 * DAY);
    expect(hasPremium()).toBe(true);
  });

  test('any number of times still gives exactly 72 hours of elapsed time', () => {
    const step = record({
      rollbackDays: integer({ min: 0, max: 400 }),
      waitMs: integer({ min: 0, max: 20 * HOUR }),
    });
    assert(
      property(array(step, { minLength: 5, maxLength: 30 }), (steps) => {
        let clock = INSTALL_TIME;
        let trial = trialFrom(clock);
        let elapsedMs = 0;
        for (const { rollbackDays, waitMs } of steps) {
          clock -= rollbackDays * DAY;
          trial = advance(trial, clock);
          clock += waitMs;
          trial = advance(trial, clock);
          elapsedMs += waitMs;
          expect(daysLeft(trial) > 0).toBe(elapsedMs < 72 * HOUR);
        }
      }),
      { seed: 72, numRuns: 300 },
    );
  });
});
