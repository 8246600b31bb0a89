import { hasPremium, startTrial, unlock } from '@/store/entitlement';
import { APPROVAL_DELAY, localBilling, useLocalBilling } from '@dev/billing/localBilling';
import { forgetUnlock, moveTrialToDay, undoPurchase } from '@dev/billing/scenarios';
import { MINUTE } from '@league/calendar';
import { getTrialDaysLeft, installApp, restartApp } from './entitlementHarness';

const billing = localBilling();

async function skipLatency(request) {
  const [result] = await Promise.all([request, jest.runAllTimersAsync()]);
  return result;
}

beforeEach(async () => {
  useLocalBilling.setState(useLocalBilling.getInitialState());
  await installApp();
});

test('the Offline outcome rejects a purchase', async () => {
  useLocalBilling.setState({ outcome: 'Offline' });
  await expect(skipLatency(billing.purchase())).rejects.toThrow('offline');
});

test('the Cancel outcome records no purchase', async () => {
  useLocalBilling.setState({ outcome: 'Cancel' });
  expect(await skipLatency(billing.purchase())).toBeNull();
  expect(await skipLatency(billing.restore())).toBeNull();
});

describe('the Pending outcome', () => {
  beforeEach(() => {
    useLocalBilling.setState({ outcome: 'Pending' });
  });

  test('gives no receipt at first', async () => {
    expect(await skipLatency(billing.purchase())).toBe('pending');
    expect(await skipLatency(billing.entitlement())).toBeNull();
  });

  test('gives a receipt after the approval delay', async () => {
    await skipLatency(billing.purchase());
    jest.advanceTimersByTime(APPROVAL_DELAY);
    expect(await skipLatency(billing.entitlement())).toEqual({ transactionId: expect.any(String) });
  });
});

describe('the Hang outcome', () => {
  beforeEach(() => {
    useLocalBilling.setState({ outcome: 'Hang' });
  });

  test.each(['getProduct', 'purchase', 'restore', 'entitlement'])(
    'leaves %s() pending',
    async (method) => {
      const onSettled = jest.fn();
      billing[method]().then(onSettled, onSettled);
      await jest.advanceTimersByTimeAsync(MINUTE);
      expect(onSettled).not.toHaveBeenCalled();
    },
  );

  test('grants a waiting purchase when Grant is selected', async () => {
    const purchase = billing.purchase();
    await jest.advanceTimersByTimeAsync(MINUTE);
    useLocalBilling.setState({ outcome: 'Grant' });
    expect(await skipLatency(purchase)).toEqual({ transactionId: expect.any(String) });
  });
});

describe('after a granted purchase', () => {
  let receipt;

  beforeEach(async () => {
    receipt = await skipLatency(billing.purchase());
    await unlock(receipt);
  });

  test('entitlement() returns the receipt', async () => {
    expect(await skipLatency(billing.entitlement())).toEqual({
      transactionId: receipt.transactionId,
    });
  });

  test('forgetUnlock removes the unlock from the device', async () => {
    await forgetUnlock();
    await restartApp();
    expect(hasPremium()).toBe(false);
    expect(await skipLatency(billing.entitlement())).toBeNull();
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
