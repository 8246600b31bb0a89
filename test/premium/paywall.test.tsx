import { screen } from 'expo-router/testing-library';
import { hasPremium } from '@/store/entitlement';
import { MINUTE, SECOND } from '@league/calendar';
import { FixedBilling } from '@test/standIns/FixedBilling';
import { relaunchApp } from '@test/support/relaunchApp';
import { pass, setAppState } from '@test/support/renderApp';
import { pressButton } from '@test/support/userEvents';
import { buildSavedTrackers, THREE_FREE_TRACKERS } from '@test/tracker/fixtures';
import { renderAfterTrial, UNLOCK_LABEL } from './renderAfterTrial';

const QUERY_TIMEOUT = 8 * SECOND;
const CHECKOUT_TIMEOUT = 20 * SECOND;
const ENTITLEMENT_INTERVAL = 10 * SECOND;
const TIMEOUT_MESSAGE = /The store isn't responding/;

describe('opened by adding a fourth tracker', () => {
  let app, billing;

  beforeEach(async () => {
    const saved = buildSavedTrackers(...THREE_FREE_TRACKERS);
    ({ app, billing } = await renderAfterTrial('/tracker', { saved }));
    await pressButton('Add a tracker');
  });

  function delayPurchase(delayMs, response = { transactionId: 'delayed' }) {
    billing.purchase = jest.fn(
      () => new Promise((resolve) => setTimeout(resolve, delayMs, response)),
    );
  }

  test('a purchase continues to the tracker form', async () => {
    await pressButton(UNLOCK_LABEL);
    expect(app.getPathname()).toBe('/track');
  });

  test('a restore continues to the tracker form', async () => {
    billing.owned = true;
    await pressButton('Restore purchase');
    expect(app.getPathname()).toBe('/track');
  });

  test('a cancelled purchase changes nothing and shows no message', async () => {
    billing.outcome = 'cancel';
    await pressButton(UNLOCK_LABEL);
    expect(screen.queryByText(/Couldn't|No purchase/)).toBeNull();
    expect(screen.getByRole('button', { name: UNLOCK_LABEL })).toBeEnabled();
    expect(hasPremium()).toBe(false);
  });

  test('an offline purchase fails with a retry message', async () => {
    billing.outcome = 'offline';
    await pressButton(UNLOCK_LABEL);
    expect(screen.getByText(/Couldn't reach the store.*try again/)).toBeOnTheScreen();
    expect(hasPremium()).toBe(false);
  });

  test('a failed purchase can be retried', async () => {
    billing.outcome = 'offline';
    await pressButton(UNLOCK_LABEL);
    billing.outcome = 'success';
    await pressButton(UNLOCK_LABEL);
    expect(hasPremium()).toBe(true);
  });

  test('a double tap starts one purchase', async () => {
    delayPurchase(MINUTE);
    await pressButton(UNLOCK_LABEL);
    await pressButton(UNLOCK_LABEL);
    await pass(MINUTE);
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  test('Close discards the pending action, so a later purchase does not run it', async () => {
    await pressButton('Close');
    await pressButton('Settings');
    await pressButton(/Unlock Premium/);
    await pressButton(UNLOCK_LABEL);
    expect(app.getPathname()).toBe('/settings');
  });

  test('a purchase that completes after Close unlocks without navigating', async () => {
    delayPurchase(MINUTE);
    await pressButton(UNLOCK_LABEL);
    await pressButton('Close');
    await pass(MINUTE);
    expect(hasPremium()).toBe(true);
    expect(app.getPathname()).toBe('/tracker');
  });

  describe.each([UNLOCK_LABEL, 'Restore purchase'])('when the store hangs on %s', (label) => {
    beforeEach(async () => {
      billing.outcome = 'hang';
      await pressButton(label);
      await pass(CHECKOUT_TIMEOUT);
    });

    test('the request times out', () => {
      expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: label })).toBeEnabled();
    });

    test('Retry repeats the request', async () => {
      Object.assign(billing, { outcome: 'success', owned: true });
      const request = jest.spyOn(billing, label === UNLOCK_LABEL ? 'purchase' : 'restore');
      await pressButton('Retry');
      expect(request).toHaveBeenCalledTimes(1);
      expect(app.getPathname()).toBe('/track');
    });
  });

  describe('after a purchase times out', () => {
    test('its late receipt continues to the tracker form', async () => {
      delayPurchase(5 * MINUTE);
      await pressButton(UNLOCK_LABEL);
      await pass(5 * MINUTE);
      expect(app.getPathname()).toBe('/track');
    });

    test('its late cancellation clears the message', async () => {
      delayPurchase(MINUTE, null);
      await pressButton(UNLOCK_LABEL);
      await pass(MINUTE);
      expect(screen.queryByText(TIMEOUT_MESSAGE)).toBeNull();
    });

    test('its late cancellation does not end a retry', async () => {
      delayPurchase(CHECKOUT_TIMEOUT + 5 * SECOND, null);
      await pressButton(UNLOCK_LABEL);
      await pass(CHECKOUT_TIMEOUT);
      await pressButton('Retry');
      await pass(5 * SECOND);
      expect(screen.getByRole('button', { name: UNLOCK_LABEL })).toBeDisabled();
    });

    test('a receipt from entitlement() unlocks', async () => {
      billing.purchase = () => new Promise(() => {});
      await pressButton(UNLOCK_LABEL);
      await pass(CHECKOUT_TIMEOUT);
      billing.completePurchase();
      await pass(ENTITLEMENT_INTERVAL);
      expect(hasPremium()).toBe(true);
    });
  });

  describe.each(['inactive', 'background'] as const)('with the app %s under the sheet', (state) => {
    beforeEach(async () => {
      billing.purchase = () => new Promise(() => {});
      await pressButton(UNLOCK_LABEL);
      await setAppState(state);
      await pass(10 * MINUTE);
    });

    test('a purchase does not time out', () => {
      expect(screen.queryByText(TIMEOUT_MESSAGE)).toBeNull();
    });

    test('the timeout starts when the sheet closes', async () => {
      await setAppState('active');
      await pass(CHECKOUT_TIMEOUT);
      expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
    });
  });

  describe('a pending purchase', () => {
    beforeEach(async () => {
      billing.outcome = 'pending';
      await pressButton(UNLOCK_LABEL);
      await pass(MINUTE);
    });

    test('is explained', () => {
      expect(screen.getByText(/waiting for approval or payment/)).toBeOnTheScreen();
    });

    test('does not unlock', () => {
      expect(hasPremium()).toBe(false);
    });

    test('that completes on the paywall continues to the tracker form', async () => {
      billing.completePurchase();
      await pass(ENTITLEMENT_INTERVAL);
      expect(app.getPathname()).toBe('/track');
    });

    test('that completes on another screen unlocks without navigating', async () => {
      await pressButton('Close');
      billing.completePurchase();
      await pass(ENTITLEMENT_INTERVAL);
      expect(hasPremium()).toBe(true);
      expect(app.getPathname()).toBe('/tracker');
    });

    test('that completes in the background unlocks on the return to the foreground', async () => {
      await setAppState('background');
      billing.completePurchase();
      await setAppState('active');
      expect(hasPremium()).toBe(true);
    });

    test('that completes while the app is closed unlocks at the next launch', async () => {
      await setAppState('background');
      billing.completePurchase();
      await relaunchApp('/settings', { billing });
      expect(screen.getByText('Premium is unlocked for life')).toBeOnTheScreen();
    });
  });
});

test('Retry loads the price after getProduct() times out', async () => {
  const billing = new FixedBilling({ outcome: 'hang' });
  await renderAfterTrial('/paywall', { billing });
  await pass(QUERY_TIMEOUT);
  billing.outcome = 'success';
  await pressButton('Retry');
  expect(screen.getByText(UNLOCK_LABEL)).toBeOnTheScreen();
});

test('a price that arrives after the timeout replaces the error', async () => {
  const billing = new FixedBilling();
  billing.getProduct = () =>
    new Promise((resolve) => setTimeout(resolve, MINUTE, { price: '£3.49' }));
  await renderAfterTrial('/paywall', { billing });
  await pass(MINUTE);
  expect(screen.getByText(UNLOCK_LABEL)).toBeOnTheScreen();
  expect(screen.queryByText("Couldn't load the price.")).toBeNull();
});

describe('when entitlement() times out', () => {
  let entitlement;

  beforeEach(async () => {
    const billing = new FixedBilling({ knownOnDevice: true });
    entitlement = jest
      .spyOn(billing, 'entitlement')
      .mockImplementation(
        () => new Promise((resolve) => setTimeout(resolve, 5 * MINUTE, { transactionId: 'late' })),
      );
    await renderAfterTrial('/paywall', { billing });
    await pass(QUERY_TIMEOUT);
  });

  test('the paywall says so', () => {
    expect(screen.getByText("Couldn't check for a purchase.")).toBeOnTheScreen();
  });

  test('Retry repeats the call', async () => {
    entitlement.mockRestore();
    await pressButton('Retry');
    expect(hasPremium()).toBe(true);
  });

  test('the call is repeated after a minute', async () => {
    entitlement.mockRestore();
    await pass(MINUTE);
    expect(hasPremium()).toBe(true);
  });

  test('its late receipt unlocks', async () => {
    await pass(5 * MINUTE);
    expect(hasPremium()).toBe(true);
  });
});

test('Retry loads the price after getProduct() fails', async () => {
  const billing = new FixedBilling({ outcome: 'offline' });
  await renderAfterTrial('/paywall', { billing });
  billing.outcome = 'success';
  await pressButton('Retry');
  expect(screen.getByText(UNLOCK_LABEL)).toBeOnTheScreen();
});

test.each(['/paywall', '/settings'])('with no Billing, %s offers no purchase', async (url) => {
  await renderAfterTrial(url, { billing: undefined });
  expect(screen.getByText(/Purchases are unavailable/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Unlock( for .*)?$|Restore/)).toBeNull();
  expect(hasPremium()).toBe(false);
});
