import { hasPremium, startTrial, unlock } from '@/store/entitlement';
import { localBilling, usePretendStore } from '@dev/billing/localBilling';
import { forgetUnlock, moveTrialToDay, undoPurchase } from '@dev/billing/scenarios';
import { getTrialDaysLeft, installApp, restartApp } from './entitlementHarness';

const billing = localBilling();

async function skipLatency(request) {
  const [result] = await Promise.all([request, jest.runAllTimersAsync()]);
  return result;
}

beforeEach(async () => {
  usePretendStore.setState(usePretendStore.getInitialState());
  await installApp();
});

test('the Offline outcome rejects a purchase', async () => {
  usePretendStore.setState({ outcome: 'Offline' });
  await expect(skipLatency(billing.purchase())).rejects.toThrow('offline');
});

test('the Cancel outcome records no purchase', async () => {
  usePretendStore.setState({ outcome: 'Cancel' });
  expect(await skipLatency(billing.purchase())).toBeNull();
  expect(await skipLatency(billing.restore())).toBeNull();
});

describe('after a granted purchase', () => {
  let receipt;

  beforeEach(async () => {
    receipt = await skipLatency(billing.purchase());
    await unlock(receipt);
  });

  test('entitlement() returns the receipt', async () => {
    expect(await billing.entitlement()).toEqual({ transactionId: receipt.transactionId });
  });

  test('forgetUnlock removes the unlock from the device', async () => {
    await forgetUnlock();
    await restartApp();
    expect(hasPremium()).toBe(false);
    expect(await billing.entitlement()).toBeNull();
  });

  test('forgetUnlock leaves the receipt in the store account', async () => {
    await forgetUnlock();
    expect(await skipLatency(billing.restore())).toEqual(receipt);
  });

  test('undoPurchase removes the receipt from the store account', async () => {
    await undoPurchase();
    expect(await skipLatency(billing.restore())).toBeNull();
  });
});

test.each([
  [1, 3],
  [4, 0],
])('moveTrialToDay(%d) stores a trial with %d days left', async (day, expected) => {
  await startTrial();
  await moveTrialToDay(2);
  await moveTrialToDay(day);
  await restartApp();
  expect(getTrialDaysLeft()).toBe(expected);
});
