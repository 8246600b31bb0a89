import type { Page } from '@playwright/test';
import { MINUTE } from '@league/calendar';
import { REMINDER_BODY, RESULT_BODY, START_BODY } from '@test/alerts/support/alertBodies';
import { buildTipFields, formatIso, parseTime } from '@test/alerts/support/times';
import { aFinalGame, aGame, aLiveGame, BOS, GAME_ID } from '@test/fixtures/model';
import type { FixedLeague } from '@test/standIns/FixedLeague';
import { expect, test } from './fixtures';

const getDelivered = (page: Page) => page.evaluate(() => push.delivered);

/** Sets the page's clock and the server's to `timestamp`. The page's clock keeps running. */
async function advanceClocksTo(page: Page, league: FixedLeague, timestamp: number) {
  league.now = timestamp;
  await page.clock.pauseAt(timestamp);
  await page.clock.resume();
}

test('acceptance 05: a close game gives one push, and a closer score gives no second', async ({
  page,
  league,
  openApp,
}) => {
  const publishScore = (clock: string, homeScore: number) =>
    league.putGame(aLiveGame({ period: 4, clock, awayScore: 98, homeScore }));
  publishScore('4:30', 90);
  await openApp('/', { favourites: [BOS] });
  await page.waitForFunction(() => push.pending.length === 1);

  await advanceClocksTo(page, league, league.now + 2 * MINUTE);
  publishScore('3:00', 94);
  const body = 'Close game · Celtics 98, Knicks 94 · 3:00 left in Q4';
  await expect(page.getByTestId('alert-banner')).toContainText(body);

  publishScore('2:10', 96);
  await expect(page.getByTestId('game-card')).toContainText('2:10');
  await advanceClocksTo(page, league, league.now + 2 * MINUTE);
  expect(await getDelivered(page)).toMatchObject([{ type: 'close', body }]);
});

test('acceptance 06: a game that ends at 23:30 in quiet hours is pushed at 07:00', async ({
  page,
  league,
  openApp,
}) => {
  const tipFields = buildTipFields(parseTime('Tue 21:00'));
  league.now = parseTime('Tue 23:20');
  league.putGame(aLiveGame(tipFields));
  await openApp('/settings', { favourites: [BOS], time: formatIso(league.now) });
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await expect(page.getByText('No alerts from 10:00 PM to 7:00 AM')).toBeVisible();

  await advanceClocksTo(page, league, parseTime('Tue 23:30'));
  league.putGame(aFinalGame({ ...tipFields, endedAt: formatIso(league.now) }));
  await page.getByRole('button', { name: /Your alerts.*1 held/ }).click();
  await expect(page.getByTestId('alert-row')).toContainText(`${RESULT_BODY}Until 7:00 AM`);

  await page.clock.pauseAt(parseTime('Wed 06:59:59'));
  expect(await getDelivered(page)).toEqual([]);
  await expect(page.getByTestId('alert-banner')).toBeHidden();

  await page.clock.resume();
  await expect(page.getByTestId('alert-banner')).toContainText(RESULT_BODY);
  expect(await getDelivered(page)).toMatchObject([
    { body: RESULT_BODY, at: parseTime('Wed 07:00') },
  ]);
});

test.describe("the browser's quiet hours inputs", () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp('/settings', { saved: { prefs: { quietOn: true } } });
    await page.getByRole('button', { name: /Start and end/ }).click();
  });

  test('save times that persist across a reload', async ({ page }) => {
    await page.getByLabel('Start', { exact: true }).fill('23:15');
    await page.getByLabel('End', { exact: true }).fill('06:30');
    await page.getByRole('button', { name: 'Save' }).click();
    await page.reload();
    await expect(page.getByText('11:15 PM – 6:30 AM')).toBeVisible();
  });

  test('reject an empty time', async ({ page }) => {
    await page.getByLabel('Start', { exact: true }).fill('');
    await expect(page.getByText('Choose both a start and an end.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

test.describe("the browser's gateway", () => {
  /** Runs in the page. Headless Chromium cannot display notifications, so a stub records them. */
  function stubNotificationApi() {
    const notifications: object[] = [];
    function Notification(title: string, options: object) {
      const notification = { title, ...options, close() {} };
      notifications.push(notification);
      return notification;
    }
    Notification.permission = 'granted';
    Object.assign(globalThis, { pushSetup: 'local', notifications, Notification });
  }

  /** Runs in the page. */
  function hideTab() {
    Object.defineProperties(document, {
      hidden: { value: true },
      visibilityState: { value: 'hidden' },
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }

  test.beforeEach(async ({ page, league, openApp }) => {
    await page.addInitScript(stubNotificationApi);
    league.now = parseTime('Tue 19:00');
    league.putGame(aGame());
    await openApp('/alerts', { favourites: [BOS], time: formatIso(league.now) });
    await expect(page.getByTestId('alert-row')).toHaveCount(2);
  });

  test('leaves a visible tab to the in-app banner', async ({ page, league }) => {
    await advanceClocksTo(page, league, parseTime('Tue 19:30'));
    await expect(page.getByTestId('alert-banner')).toContainText(START_BODY);
    expect(await page.evaluate('notifications')).toEqual([]);
  });

  test('posts notifications from a hidden tab', async ({ page, league }) => {
    await page.evaluate(hideTab);
    await advanceClocksTo(page, league, parseTime('Tue 19:30:30'));
    await advanceClocksTo(page, league, parseTime('Tue 22:30:30'));
    expect(await page.evaluate('notifications')).toMatchObject([
      { title: 'Celtics at Knicks', body: START_BODY, silent: false },
      { title: 'Celtics at Knicks', body: REMINDER_BODY, silent: false },
    ]);
  });

  test('lists nothing as arrived that was due while the page was closed', async ({
    page,
    league,
  }) => {
    await page.goto('about:blank');
    await advanceClocksTo(page, league, parseTime('Tue 23:00'));
    await page.goto('/alerts');
    await expect(page.getByText('No alerts yet')).toBeVisible();
  });

  test('opens the game when its notification is clicked', async ({ page, league }) => {
    await page.evaluate(hideTab);
    await advanceClocksTo(page, league, parseTime('Tue 19:30:30'));
    await page.evaluate('notifications[0].onclick()');
    await expect(page).toHaveURL(`/game/${GAME_ID}`);
  });
});
