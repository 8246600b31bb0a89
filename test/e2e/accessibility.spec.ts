import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './fixtures';
import { DEFAULT_FAN, populateLeague, SCREENS, showScreen } from './screenCatalog';

const PAGE_BACKGROUNDS = { light: 'rgb(255, 255, 255)', dark: 'rgb(29, 29, 29)' };

// Reduced motion keeps axe from measuring contrast in the middle of a fade.
test.use({ viewport: { width: 320, height: 640 }, contextOptions: { reducedMotion: 'reduce' } });

async function findSeriousViolations(page, colorScheme) {
  const builder = new AxeBuilder({ page }).setLegacyMode();
  // The schemes differ only in their colours.
  if (colorScheme === 'dark') builder.withRules('color-contrast');
  const { violations } = await builder.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function expectAccessibleInBothSchemes(page) {
  for (const [colorScheme, background] of Object.entries(PAGE_BACKGROUNDS)) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator(':has(> main)')).toHaveCSS('background-color', background);
    expect(await findSeriousViolations(page, colorScheme), colorScheme).toEqual([]);
  }
}

for (const [name, screen] of Object.entries(SCREENS)) {
  test(`axe finds no serious violation: ${name}`, async ({ page, league, openApp }) => {
    populateLeague(league);
    await openApp(screen.path, { ...DEFAULT_FAN, ...screen.fan });
    await showScreen(page, screen);
    await expectAccessibleInBothSchemes(page);
  });
}

test('axe finds no serious violation: alert banner', async ({ page, openApp }) => {
  await openApp('/settings');
  await page.getByRole('button', { name: 'Send a test alert' }).click();
  await page.getByTestId('alert-banner').waitFor();
  await expectAccessibleInBothSchemes(page);
});

test('axe finds no serious violation: loading state', async ({ page, openApp }) => {
  await page.route('**/games?*', () => {});
  await openApp();
  await page.getByRole('progressbar').waitFor();
  await expectAccessibleInBothSchemes(page);
});

test('axe finds no serious violation: empty state', async ({ page, openApp }) => {
  await openApp();
  await page.getByText('No games scheduled').waitFor();
  await expectAccessibleInBothSchemes(page);
});

test('axe finds no serious violation: error state', async ({ page, league, openApp }) => {
  league.down = true;
  await openApp();
  await page.getByText("Couldn't load scores").waitFor();
  await expectAccessibleInBothSchemes(page);
});

test('axe finds no serious violation: offline state', async ({ page, league, openApp }) => {
  populateLeague(league);
  await openApp();
  await showScreen(page, SCREENS.Scores);
  await page.context().setOffline(true);
  await page.getByText('Last updated').waitFor();
  await expectAccessibleInBothSchemes(page);
});
