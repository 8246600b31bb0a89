import { UPDATES } from '@test/fixtures/updates';
import { expect, test } from './fixtures';

test.beforeEach(async ({ league, openApp }) => {
  league.putUpdates(UPDATES);
  await openApp('/updates');
});

test('acceptance 07: filters leave only matching updates, and a surname narrows them', async ({
  page,
}) => {
  const rows = page.getByTestId('update-row');
  await expect(rows).toHaveCount(UPDATES.length);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'Injury' }).check();
  await page.getByRole('checkbox', { name: 'Out' }).check();
  await page.getByRole('checkbox', { name: 'Boston Celtics' }).check();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await expect(rows).toHaveCount(2);
  await expect(rows.filter({ hasText: /Marlon Quill|Stevan Đurović/ })).toHaveCount(2);

  await page.getByRole('searchbox').pressSequentially('durovic');
  await expect(rows).toHaveText([/Stevan Đurović.*Celtics · Injury.*Out/]);

  await rows.click();
  await expect(page.getByRole('heading', { name: 'Stevan Đurović is out' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(rows).toBeVisible();
  await expect(page.getByText('Injury · Out · Celtics')).toBeVisible();
});

test('on a small phone the sheet scrolls to its last team, and Escape closes it', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'Trade' }).check();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByRole('checkbox', { name: 'Washington Wizards' })).toBeInViewport({
    ratio: 1,
  });

  await page.getByRole('button', { name: 'Reset' }).click();
  await expect(page.getByText(`${UPDATES.length} updates`)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a search from far down a long feed shows its first result', async ({ page, league }) => {
  const [first, , , quell] = UPDATES;
  league.putUpdates([
    { ...quell, publishedAt: '2027-01-13T02:00:01.000Z' },
    ...Array.from({ length: 300 }, (_, index) => ({ ...first, id: String(index) })),
  ]);
  await page.getByText('Marlon Quill').nth(3).hover();
  await page.mouse.wheel(0, 9000);
  await expect(page.getByText('T.J. Quell Jr.')).not.toBeInViewport();

  await page.getByRole('searchbox').fill('qu');
  await expect(page.getByText('T.J. Quell Jr.')).toBeInViewport();
});

test.describe('in a long feed', () => {
  const OLD_UPDATES = Array.from({ length: 300 }, (_, index) => ({
    ...UPDATES[0],
    id: String(index).padStart(3, '0'),
    playerName: `Player ${index}`,
  }));
  const NEW_UPDATE = { ...UPDATES[3], publishedAt: '2027-01-13T02:00:01.000Z' };

  test.beforeEach(async ({ page, league }) => {
    league.putUpdates(OLD_UPDATES);
    await page.getByText('Player 20', { exact: true }).waitFor();
  });

  test('a new update does not shift the rows of a scrolled list', async ({ page, league }) => {
    const row = page.getByText('Player 20', { exact: true });
    await row.scrollIntoViewIfNeeded();
    const expected = await row.boundingBox();

    league.putUpdates([NEW_UPDATE, ...OLD_UPDATES]);
    await page.getByText('T.J. Quell Jr.').waitFor();
    expect(await row.boundingBox()).toEqual(expected);
  });

  test('a new update is in view at the top of an unscrolled list', async ({ page, league }) => {
    league.putUpdates([NEW_UPDATE, ...OLD_UPDATES]);
    await expect(page.getByText('T.J. Quell Jr.')).toBeInViewport();
  });

  test('the list stays virtualized after a switch to another tab', async ({ page }) => {
    await page.getByRole('tab', { name: 'Teams' }).click();
    await page.getByText('Atlanta Hawks').waitFor();
    expect(await page.getByTestId('update-row').count()).toBeLessThan(OLD_UPDATES.length / 3);
  });
});
