import { flushCache, readCache, writeCache } from '@/store/deviceCache';
import { hasPremium, loadEntitlement, startTrial, unlock } from '@/store/entitlement';
import { DAY, HOUR, SECOND } from '@league/calendar';
import {
  fillKeychain,
  getItemAsync,
  keychain,
  runWithFailure,
  setItemAsync,
} from '@test/standIns/keychain';
import { getTrialDaysLeft, installApp, RECEIPT, restartApp, setClock } from './entitlementHarness';

async function restartAndOnboard(offsetMs?) {
  await restartApp(offsetMs);
  await startTrial();
}

beforeEach(installApp);

describe('a failed secure store read', () => {
  test('does not restart an expired trial', async () => {
    await startTrial();
    await setClock(4 * DAY);
    await runWithFailure(getItemAsync, () => restartAndOnboard(HOUR));
    expect(hasPremium()).toBe(false);
    await loadEntitlement();
    expect(hasPremium()).toBe(false);
  });

  test('is not followed by a write', async () => {
    await startTrial();
    setItemAsync.mockClear();
    await runWithFailure(getItemAsync, restartAndOnboard);
    await setClock(HOUR);
    expect(setItemAsync).not.toHaveBeenCalled();
  });

  test('in a running app is not followed by a write', async () => {
    await startTrial();
    await unlock(RECEIPT);
    setItemAsync.mockClear();
    await runWithFailure(getItemAsync, loadEntitlement);
    expect(setItemAsync).not.toHaveBeenCalled();
  });

  test('does not move the start of a first trial', async () => {
    await runWithFailure(getItemAsync, restartAndOnboard);
    await setClock(DAY);
    await loadEntitlement();
    await restartApp();
    expect(getTrialDaysLeft()).toBe(2);
  });

  test('does not lock a running app', async () => {
    await unlock(RECEIPT);
    await runWithFailure(getItemAsync, loadEntitlement);
    expect(hasPremium()).toBe(true);
  });

  test('at launch leaves the unlock for the next read', async () => {
    await unlock(RECEIPT);
    await runWithFailure(getItemAsync, restartApp);
    await loadEntitlement();
    expect(hasPremium()).toBe(true);
  });

  test('does not prevent storing a purchase', async () => {
    await runWithFailure(getItemAsync, async () => {
      await restartApp();
      await unlock(RECEIPT);
    });
    await restartApp();
    expect(hasPremium()).toBe(true);
  });
});

describe.each([
  ['trial', startTrial],
  ['unlock', () => unlock(RECEIPT)],
])('the %s record', (key, grantPremium) => {
  test('is written by the next load after a failed write', async () => {
    await runWithFailure(setItemAsync, grantPremium);
    await loadEntitlement();
    await restartApp();
    expect(hasPremium()).toBe(true);
  });

  test('is repaired while the app runs', async () => {
    await grantPremium();
    const expected = keychain.get(key);
    keychain.set(key, 'corrupt');
    await loadEntitlement();
    expect(keychain.get(key)).toBe(expected);
  });

  test('is not overwritten if a newer release wrote it', async () => {
    const entries: [string, string][] = [[key, '{"version":2,"state":{}}']];
    fillKeychain(entries);
    await restartApp();
    await grantPremium();
    expect([...keychain]).toEqual(entries);
  });

  test('survives corruption of each copy in turn', async () => {
    await grantPremium();
    keychain.set(key, 'corrupt');
    await restartApp();
    keychain.set(`${key}.spare`, 'corrupt');
    await restartApp();
    expect(hasPremium()).toBe(true);
  });
});

test('a failed trial checkpoint is retried at the next clock tick', async () => {
  await startTrial();
  await runWithFailure(setItemAsync, () => setClock(DAY));
  await setClock(DAY + 30 * SECOND);
  await restartApp(0);
  expect(getTrialDaysLeft()).toBe(2);
});

test('on a full device, the cache is evicted to store the unlock', async () => {
  writeCache('game/1', 'plays');
  await flushCache();
  async function writeIfCacheIsEmpty(key, value) {
    if (await readCache('game/1')) throw new Error('ENOSPC: no space left on device');
    keychain.set(key, value);
  }

  await setItemAsync.withImplementation(writeIfCacheIsEmpty, () => unlock(RECEIPT));
  await restartApp();
  expect(hasPremium()).toBe(true);
});

describe.each(['', '{"version":1,"sta', 'null', '{"version":1,"state":{"unlocked":"yes"}}'])(
  'with every copy corrupted to %j',
  (corruptText) => {
    beforeEach(async () => {
      const keys = ['trial', 'trial.spare', 'unlock', 'unlock.spare'];
      fillKeychain(keys.map((key) => [key, corruptText]));
      await restartApp();
    });

    test('onboarding starts no new trial', async () => {
      await startTrial();
      expect(hasPremium()).toBe(false);
    });

    test('a restored purchase is stored', async () => {
      await unlock(RECEIPT);
      await restartApp();
      expect(hasPremium()).toBe(true);
    });
  },
);
