import type { Page } from '@playwright/test';
import { DAY, HOUR } from '@league/calendar';
import { aTracker } from '@test/fixtures/fan';
import { DEN, GAME_ID, NOW } from '@test/fixtures/model';
import { putSlate, SLATE } from '@test/fixtures/slate';
import { buildSavedTrackers, putLiveGame, THREE_FREE_TRACKERS } from '@test/tracker/fixtures';
import { expect, test } from './fixtures';

const UNLOCK_LABEL = 'Unlock for £3.49';
const UNLOCKED_MESSAGE = 'Premium is unlocked for life';

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

async function completeOnboarding(page: Page, teamNames: string[] = []) {
  for (const name of teamNames) await page.getByRole('checkbox', { name }).click();
  await clickButton(page, /^Continue/);
  await clickButton(page, 'Skip');
}

async function clearAllData(page: Page) {
  await clickButton(page, 'Clear all data');
  await clickButton(page, /^Clear$/);
  await expect(page.getByText('All data is cleared.')).toBeVisible();
}

test('acceptance 01: a fresh install lists favourites first and has 3 trial days', async ({
  page,
  league,
  openApp,
}) => {
  putSlate(league);
  await openApp('/', { onboarded: false });
  await completeOnboarding(page, ['Denver Nuggets', 'Miami Heat']);

  const cards = page.getByTestId('game-card');
  await expect(cards).toHaveCount(SLATE.length);
  await expect(cards.nth(0)).toContainText('Nuggets');
  await expect(cards.nth(1)).toContainText('Heat');
  await clickButton(page, 'Settings');
  await expect(page.getByText('3 trial days left')).toBeVisible();
});

test('acceptance 08: on day 4 Insights opens the paywall, and shows after the purchase', async ({
  page,
  league,
  openApp,
}) => {
  putLiveGame(league);
  await openApp('/settings');
  await expect(page.getByText('3 trial days left')).toBeVisible();
  await page.clock.setSystemTime(Date.parse(NOW) + 3 * DAY + HOUR);
  await page.goto(`/game/${GAME_ID}`);

  await page.getByRole('tab', { name: 'Insights' }).click();
  await expect(page.getByText('Your free trial has ended')).toBeVisible();
  await expect(page.getByTestId('insights')).toHaveCount(0);
  await clickButton(page, UNLOCK_LABEL);

  await expect(page).toHaveURL(`/game/${GAME_ID}`);
  await expect(page.getByText(/True shooting/i).first()).toBeVisible();
});

test('acceptance 09: after a reinstall, Restore unlocks premium', async ({ page, openApp }) => {
  await openApp('/settings');
  await clickButton(page, 'Unlock Premium');
  await clickButton(page, UNLOCK_LABEL);
  await expect(page).toHaveURL('/settings');
  const storeAccount = await page.evaluate(() => ({ owned: appStore.owned }));

  await page.evaluate(() => localStorage.clear());
  await page.goto('/');
  await completeOnboarding(page);
  await page.evaluate((account) => Object.assign(appStore, account), storeAccount);
  await clickButton(page, 'Settings');
  await expect(page.getByText('3 trial days left')).toBeVisible();
  await clickButton(page, 'Restore purchase');

  await expect(page.getByText(UNLOCKED_MESSAGE)).toBeVisible();
  await page.reload();
  await expect(page.getByText(UNLOCKED_MESSAGE)).toBeVisible();
});

test('acceptance 12: clear all data resets everything but the entitlement', async ({
  page,
  league,
  openApp,
}) => {
  putSlate(league);
  const saved = { ...buildSavedTrackers(aTracker()), prefs: { quietOn: true, closeMargin: 8 } };
  await openApp('/settings', { premium: 'unlocked', favourites: [DEN], saved });
  await expect(page.getByText('8 points', { exact: true })).toBeVisible();
  await clearAllData(page);

  await page.reload();
  await expect(page.getByText(UNLOCKED_MESSAGE)).toBeVisible();
  await page.evaluate(() => (appStore.owned = true));
  await clickButton(page, 'Restore purchase');
  await expect(page.getByText('Your purchase is restored.')).toBeVisible();
  await expect(page.getByText(UNLOCKED_MESSAGE)).toBeVisible();

  await expect(page.getByText('5 points', { exact: true })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Quiet hours' })).not.toBeChecked();
  await clickButton(page, 'Back');
  await expect(page.getByText('Follow teams', { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Tracker' }).click();
  await expect(page.getByText('No trackers yet')).toBeVisible();
});

test('clear all data removes cached box scores', async ({ page, league, openApp }) => {
  const listCachedGames = () =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('game/')));
  putLiveGame(league);
  await openApp('/tracker', { saved: buildSavedTrackers(aTracker()) });
  await expect.poll(listCachedGames).toHaveLength(1);

  await clickButton(page, 'Settings');
  await clearAllData(page);
  expect(await listCachedGames()).toEqual([]);
});

test('clear all data cancels pending alerts', async ({ page, league, openApp }) => {
  const listPendingAlerts = () => page.evaluate(() => push.pending);
  putSlate(league);
  await openApp('/settings', { favourites: [DEN] });
  await expect.poll(listPendingAlerts).not.toEqual([]);

  await clearAllData(page);
  expect(await listPendingAlerts()).toEqual([]);
});

test('the trial starts when onboarding ends, not at first launch', async ({ page, openApp }) => {
  await openApp('/', { onboarded: false });
  await page.getByRole('button', { name: /^Continue/ }).waitFor();
  await page.clock.fastForward(2 * DAY);
  await completeOnboarding(page);
  await clickButton(page, 'Settings');
  await expect(page.getByText('3 trial days left')).toBeVisible();
});

test('a fourth tracker can be added through the paywall', async ({ page, league, openApp }) => {
  putLiveGame(league);
  const saved = buildSavedTrackers(...THREE_FREE_TRACKERS);
  await openApp('/tracker', { premium: 'ended', saved });
  await clickButton(page, 'Add a tracker');
  await clickButton(page, UNLOCK_LABEL);
  await clickButton(page, /^Teo/);
  await clickButton(page, 'Save tracker');
  await expect(page).toHaveURL('/tracker');
  await expect(page.getByTestId('tracker')).toHaveCount(4);
});
