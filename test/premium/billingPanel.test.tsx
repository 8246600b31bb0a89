import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import { MODAL_DISMISSAL_MS } from '@/components/navigation/ModalAllowedProvider';
import { localBilling, useLocalBilling } from '@dev/billing/localBilling';
import { BillingPanel } from '@dev/panel/BillingPanel';
import { SECOND } from '@league/calendar';
import { pass, renderApp } from '@test/support/renderApp';
import { pressButton, pressControl } from '@test/support/userEvents';

beforeEach(async () => {
  useLocalBilling.setState(useLocalBilling.getInitialState());
  await renderApp('/settings', { billing: localBilling(), SettingsPanel: BillingPanel });
});

async function attemptPurchase() {
  await pressButton(/Unlock Premium/);
  await pass(SECOND);
  await pressButton('Unlock for $4.99');
  await pass(SECOND);
}

test('"Jump to day 4" ends the trial', async () => {
  await pressButton(/Jump to day 4/);
  await pressButton(/Unlock Premium/);
  expect(screen.getByText('Your free trial has ended')).toBeOnTheScreen();
});

test('the selected outcome applies to the next purchase', async () => {
  await pressControl('radio', 'Cancel');
  await attemptPurchase();
  expect(screen.getByText('3 trial days left')).toBeOnTheScreen();
});

test('clear all data leaves the local store account in storage', async () => {
  await attemptPurchase();
  await pass(MODAL_DISMISSAL_MS);
  await pressButton(/Clear all data/);
  await pressButton('Clear');
  const { state } = JSON.parse(await AsyncStorage.getItem('dev:store'));
  expect(state.account).toEqual({ transactionId: expect.any(String) });
});
