import type { Page } from '@playwright/test';
import { HOUR, SECOND } from '@league/calendar';
import type { Game } from '@league/model';
import { RESULT_BODY } from '@test/alerts/support/alertBodies';
import { buildTipFields } from '@test/alerts/support/times';
import { aBoxScore } from '@test/fixtures/leagueFiles';
import { aFinalGame, aLiveGame, BOS, GAME_ID } from '@test/fixtures/model';
import { startBackend, type Backend } from '@test/support/backend';
import { expect, test } from './fixtures';

const TIP_FIELDS = buildTipFields(Date.now() - 2 * HOUR);
/** Twice the stream's maximum reconnect delay. */
const RECONNECT_TIMEOUT_MS = 30 * SECOND;

let backend: Backend;

function importGame(game: Game) {
  return backend.write('box.json', aBoxScore({ ...game, ...TIP_FIELDS }));
}

function getResultBanner(page: Page) {
  return page.getByTestId('alert-banner').getByText(RESULT_BODY);
}

async function expectOneEndAlert(page: Page) {
  expect(await page.evaluate(() => push.delivered)).toMatchObject([
    { type: 'end', body: RESULT_BODY },
  ]);
  expect(await page.evaluate(() => push.pending)).toEqual([]);
}

// The Teams tab does not poll, so these alerts depend on the stream.
test.beforeEach(async ({ page, openApp }) => {
  backend = await startBackend();
  await importGame(aLiveGame());
  await openApp('/teams', { favourites: [BOS], leagueUrl: backend.url, time: 'real' });
  await page.waitForFunction(() => push.pending.length === 1);
});

test.afterEach(() => backend.stop());

test('a game ended through the real importer gives one alert, which opens the game', async ({
  page,
}) => {
  await importGame(aFinalGame());
  await getResultBanner(page).click();
  await expect(page).toHaveURL(`/game/${GAME_ID}`);
  await expect(
    page.getByRole('heading', { name: 'Celtics 102 at Knicks 99, Final' }),
  ).toBeVisible();
  await expectOneEndAlert(page);
});

test('a game that ends while the server is down alerts once after the restart', async ({
  page,
}) => {
  await backend.stopServer('SIGKILL');
  await importGame(aFinalGame());
  await backend.restartServer();
  await expect(getResultBanner(page)).toBeVisible({ timeout: RECONNECT_TIMEOUT_MS });
  await expectOneEndAlert(page);
});

test('a server restart after the end alert does not repeat it', async ({ page }) => {
  await importGame(aFinalGame());
  await getResultBanner(page).click();
  await backend.restartServer();

  // The corrected score shows that the app has received the Final from the new process.
  await importGame(aFinalGame({ awayScore: 103 }));
  await expect(page.getByRole('heading', { name: /^Celtics 103/ })).toBeVisible({
    timeout: RECONNECT_TIMEOUT_MS,
  });
  await expectOneEndAlert(page);
});
