import { array, assert, integer, property, record } from 'fast-check';
import { hasPremium, startTrial, unlock } from '@/store/entitlement';
import { advance, daysLeft, trialFrom } from '@/store/trial';
import { DAY, HOUR, MINUTE } from '@league/calendar';
import { AFTER_FIRST_UNLOCK, setItemAsync } from '@test/standIns/keychain';
import {
  getTrialDaysLeft,
  INSTALL_TIME,
  installApp,
  RECEIPT,
  restartApp,
  setClock,
} from './entitlementHarness';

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
