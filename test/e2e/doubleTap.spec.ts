import { expect, test } from './fixtures';

test('a double click on Continue does not skip the alerts step', async ({ page, openApp }) => {
  await openApp('/', { onboarded: false, time: 'real' });
  await page.getByRole('button', { name: /^Continue/ }).dblclick();

  // Going back is possible only if the second click did not finish onboarding.
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Pick your teams')).toBeVisible();
});

test('two rapid key presses on a button both activate it', async ({ page, openApp }) => {
  await openApp('/teams', { time: 'real' });
  await page.getByRole('button', { name: 'Search', exact: true }).press('Enter');
  await page.getByRole('button', { name: 'Close search' }).press('Enter');
  await expect(page.getByText('All Teams')).toBeVisible();
});
