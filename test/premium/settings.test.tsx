import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { usePrefs } from '@/store/prefs';
import { useTrackers } from '@/store/trackers';
import { DAY, MINUTE } from '@league/calendar';
import { FixedBilling } from '@test/standIns/FixedBilling';
import { getItemAsync, runWithFailure } from '@test/standIns/keychain';
import { relaunchApp } from '@test/support/relaunchApp';
import { pass, renderApp, setAppState } from '@test/support/renderApp';
import { pressButton, pressControl } from '@test/support/userEvents';
import { buildSavedTrackers, THREE_FREE_TRACKERS } from '@test/tracker/fixtures';
import { restartApp } from './entitlementHarness';
import { renderAfterTrial, UNLOCK_LABEL } from './renderAfterTrial';

const UNLOCKED_MESSAGE = 'Premium is unlocked for life';

describe.each([
  {
    label: /Start alert timing/,
    pref: 'startLeadMinutes',
    value: 15,
    text: '15 min early',
    defaultText: 'At tip-off',
  },
  {
    label: /Close-game margin/,
    pref: 'closeMargin',
    value: 8,
    text: '8 points',
    defaultText: '5 points',
  },
  {
    label: /Close-game minutes/,
    pref: 'closeMinutes',
    value: 2,
    text: 'Last 2 min',
    defaultText: 'Last 5 min',
  },
])('the premium option $pref', ({ label, pref, value, text, defaultText }) => {
  test('is saved when selected', async () => {
    await renderApp('/settings');
    await pressButton(label);
    await pressControl('radio', text);
    expect(usePrefs.getState()[pref]).toBe(value);
  });

  test('shows its default from the end of the trial until the unlock', async () => {
    const billing = new FixedBilling({ owned: true });
    await renderAfterTrial('/settings', { billing, saved: { prefs: { [pref]: value } } });
    expect(screen.getByText(defaultText)).toBeOnTheScreen();
    await pressButton('Restore purchase');
    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

test.each([
  ['fails', 'offline', /Couldn't reach the store/],
  ['finds no purchase', 'success', /No purchase was found/],
] as const)('a Restore that %s keeps the unlock', async (_, outcome, expectedMessage) => {
  await renderApp('/settings', { premium: 'unlocked', billing: new FixedBilling({ outcome }) });
  await pressButton('Restore purchase');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText(UNLOCKED_MESSAGE)).toBeOnTheScreen();
});

describe('Restore on empty storage', () => {
  async function restoreAfterReinstall(billing) {
    await renderApp('/', { billing, storage: { asyncStorage: [], keychain: [] } });
    await pressButton(/^Continue/);
    await pressButton('See the scores');
    await pressButton('Settings');
    await pressButton('Restore purchase');
  }

  test('unlocks for an account that has paid', async () => {
    await restoreAfterReinstall(new FixedBilling({ owned: true }));
    expect(screen.getByText(UNLOCKED_MESSAGE)).toBeOnTheScreen();
  });

  test('stores the unlock for an offline launch', async () => {
    await restoreAfterReinstall(new FixedBilling({ owned: true }));
    await relaunchApp('/settings', { billing: new FixedBilling({ outcome: 'offline' }) });
    expect(screen.getByText(UNLOCKED_MESSAGE)).toBeOnTheScreen();
  });

  test('leaves the trial running for an account that has not paid', async () => {
    await restoreAfterReinstall(new FixedBilling());
    expect(screen.getByText(/No purchase was found/)).toBeOnTheScreen();
    expect(screen.getByText('3 trial days left')).toBeOnTheScreen();
  });
});

test('a pending purchase is shown after the paywall closes', async () => {
  await renderAfterTrial('/settings', { billing: new FixedBilling({ outcome: 'pending' }) });
  await pressButton(/Unlock Premium/);
  await pressButton(UNLOCK_LABEL);
  await pressButton('Close');
  expect(screen.getByText(/waiting for approval or payment/)).toBeOnTheScreen();
});

test('the result of Restore is announced to screen readers', async () => {
  await renderAfterTrial('/settings');
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await pressButton('Restore purchase');
  expect(announce).toHaveBeenCalledWith('No purchase was found on this store account.');
});

test('"No purchase was found" is cleared by a later purchase', async () => {
  await renderAfterTrial('/settings');
  await pressButton('Restore purchase');
  await pressButton(/Unlock Premium/);
  await pressButton(UNLOCK_LABEL);
  expect(screen.getByText(UNLOCKED_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByText(/No purchase was found/)).toBeNull();
});

test('Retry loads the unlock after a failed secure store read', async () => {
  await runWithFailure(getItemAsync, () => renderApp('/settings', { premium: 'unlocked' }));
  expect(screen.getByText(/Couldn't read your trial or purchase/)).toBeOnTheScreen();
  await pressButton('Retry');
  expect(screen.getByText(UNLOCKED_MESSAGE)).toBeOnTheScreen();
});

test('a receipt from entitlement() unlocks on the return to the foreground', async () => {
  const { billing } = await renderAfterTrial('/settings');
  await setAppState('background');
  billing.knownOnDevice = true;
  await setAppState('active');
  expect(screen.getByText(UNLOCKED_MESSAGE)).toBeOnTheScreen();
});

describe('clear all data', () => {
  async function clearAllData() {
    await pressButton(/Clear all data/);
    await pressButton('Clear');
  }

  test('deletes nothing on Cancel', async () => {
    await renderApp('/settings', { saved: buildSavedTrackers(...THREE_FREE_TRACKERS) });
    await pressButton(/Clear all data/);
    await pressButton('Cancel');
    expect(useTrackers.getState().trackers).toEqual(THREE_FREE_TRACKERS);
  });

  test("keeps the trial's start and the maximum time seen", async () => {
    await renderApp('/settings');
    jest.setSystemTime(Date.now() + 2 * DAY);
    await pass(MINUTE);
    await clearAllData();
    await act(() => restartApp(0));
    expect(screen.getByText('1 trial day left')).toBeOnTheScreen();
  });

  test('keeps the unlock', async () => {
    await renderApp('/settings', { premium: 'unlocked' });
    await clearAllData();
    await act(() => restartApp());
    expect(screen.getByText(UNLOCKED_MESSAGE)).toBeOnTheScreen();
  });

  test('shows an error when a write fails', async () => {
    await renderApp('/settings');
    await jest
      .mocked(AsyncStorage.multiSet)
      .withImplementation(() => Promise.reject(new Error('EIO: i/o error')), clearAllData);
    expect(
      screen.getByText(/Couldn't clear everything/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});
