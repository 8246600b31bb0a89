import range from 'lodash/range';
import { aTracker } from '@test/fixtures/fan';
import { buildSavedTrackers, putLiveGame, TEO } from '@test/tracker/fixtures';
import { expect, test } from './fixtures';

async function swipeRowLeft(row) {
  const { mouse } = row.page();
  const { x, y, width } = await row.boundingBox();
  await mouse.move(x + width * 0.7, y + 30);
  await mouse.down();
  await mouse.move(x + 20, y + 30, { steps: 10 });
  await mouse.up();
}

test('acceptance 10: a PTS+REB+AST 30 prop follows the box score and is Hit at 30', async ({
  page,
  league,
  openApp,
}) => {
  putLiveGame(league);
  await openApp('/tracker');
  await page.getByRole('button', { name: 'Add a tracker' }).click();
  await page.getByRole('searchbox').fill('quill');
  await page.getByRole('button', { name: 'Marlon Quill' }).click();
  await page.getByRole('radio', { name: 'PTS+REB+AST' }).click();
  await page.getByRole('switch', { name: 'Set a target' }).click();
  await page.getByRole('textbox', { name: 'Target' }).fill('30');
  await page.getByRole('button', { name: 'Save tracker' }).click();

  const row = page.getByTestId('tracker');
  await expect(row).toContainText('24/30PTS+REB+AST80%');
  putLiveGame(league, { pts: 19 });
  await expect(row).toContainText('29/30PTS+REB+AST96%');
  await expect(row.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '96');
  putLiveGame(league, { pts: 19, ast: 5 });
  await expect(row).toContainText(/30\/30.*Hit100%/);
});

test('a tracker added while the list is scrolled down is in view', async ({
  page,
  league,
  openApp,
}) => {
  putLiveGame(league);
  const trackers = range(1, 13).map((target) => aTracker({ id: `${target}`, target }));
  await openApp('/tracker', { saved: buildSavedTrackers(...trackers) });
  const rows = page.getByTestId('tracker');
  await rows.nth(11).scrollIntoViewIfNeeded();
  await expect(rows.first()).not.toBeInViewport();

  await page.getByRole('button', { name: 'Add a tracker' }).click();
  await page.getByRole('button', { name: /^Teo/ }).click();
  await page.getByRole('button', { name: 'Save tracker' }).click();
  await expect(rows.filter({ hasText: TEO.playerName })).toBeInViewport({ ratio: 1 });
});

test.describe('after a left swipe on a row', () => {
  let row;

  test.beforeEach(async ({ page, league, openApp }) => {
    putLiveGame(league);
    await openApp('/tracker', {
      saved: buildSavedTrackers(aTracker({ target: 25 }), aTracker({ id: 'teo', ...TEO })),
    });
    row = page.getByTestId('tracker').filter({ hasText: 'Marlon Quill' });
    await expect(row).toContainText('14/25');
    await swipeRowLeft(row);
  });

  test("the player's name under the pointer has not opened his page", async ({ page }) => {
    await expect(row.getByText('14/25')).not.toBeInViewport();
    await expect(page).toHaveURL('/tracker');
  });

  test('Edit changes that tracker', async ({ page }) => {
    await row.getByText('Edit').click();
    await page.getByRole('textbox', { name: 'Target' }).fill('20,5');
    await page.keyboard.press('Enter');
    await expect(row.getByText('14/20.5')).toBeVisible();
  });

  test('a swipe on another row closes it', async ({ page }) => {
    await expect(row.getByText('14/25')).not.toBeInViewport();
    await swipeRowLeft(page.getByTestId('tracker').filter({ hasText: TEO.playerName }));
    await expect(row.getByText('14/25')).toBeInViewport();
  });

  test('Delete removes only that tracker', async ({ page }) => {
    await row.getByText('Delete').click();
    await expect(page.getByTestId('tracker')).toHaveText([/Teo Đurković/]);
  });

  test('Undo after Delete brings the row back closed', async ({ page }) => {
    await row.getByText('Delete').click();
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(row.getByText('14/25')).toBeInViewport();
  });
});
