import { screen } from 'expo-router/testing-library';
import { hasPremium } from '@/store/entitlement';
import { MINUTE } from '@league/calendar';
import { FixedBilling } from '@test/standIns/FixedBilling';
import { pass } from '@test/support/renderApp';
import { pressButton } from '@test/support/userEvents';
import { buildSavedTrackers, THREE_FREE_TRACKERS } from '@test/tracker/fixtures';
import { renderAfterTrial, UNLOCK_LABEL } from './renderAfterTrial';

describe('opened by adding a fourth tracker', () => {
  let app, billing;

  beforeEach(async () => {
    const saved = buildSavedTrackers(...THREE_FREE_TRACKERS);
    ({ app, billing } = await renderAfterTrial('/tracker', { saved }));
    await pressButton('Add a tracker');
  });

  function delayPurchase(delayMs) {
    billing.purchase = jest.fn(
      () => new Promise((resolve) => setTimeout(resolve, delayMs, { transactionId: 'delayed' })),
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
