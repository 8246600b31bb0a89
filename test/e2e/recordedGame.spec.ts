import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { startBackend, type Backend } from '@test/support/backend';
import { expect, test } from './fixtures';

const LEAGUE_DATA = process.env.LEAGUE_DATA;

let backend: Backend;

async function importRecordedFiles(...names: string[]) {
  for (const name of names) {
    await backend.write(name, await readFile(path.join(LEAGUE_DATA!, 'mid-game', name), 'utf8'));
  }
}

async function waitForRoute(route: string) {
  await expect.poll(async () => (await fetch(backend.url + route)).status).toBe(200);
}

test.skip(!LEAGUE_DATA, 'LEAGUE_DATA is not set.');

test.beforeEach(async () => {
  backend = await startBackend();
});

test.afterEach(() => backend.stop());

test('a real pre-game box score fills the Summary before the tip', async ({ page, openApp }) => {
  await importRecordedFiles('boxscore_0022500775_pregame.json');
  await waitForRoute('/games/22500775/preview');
  await openApp('/game/22500775', { leagueUrl: backend.url });

  await expect(page.getByTestId('section Starters').getByRole('button')).toHaveCount(10);
  await expect(page.getByTestId('section Out')).toContainText(/suspension/i);
  await expect(page.getByTestId('section Game Info')).toContainText(/Arena.*Charlotte.*Officials/);
});

test('real second-quarter files fill the Summary during the game', async ({ page, openApp }) => {
  await importRecordedFiles('boxscore_0042300402_q2.json', 'playbyplay_0042300402_q2.json');
  await waitForRoute('/games/42300402');
  await openApp('/game/42300402', { leagueUrl: backend.url });

  await expect(page.getByTestId('section On Court').getByRole('button')).toHaveCount(10);
  await expect(page.getByTestId('section Last Play')).toContainText('Q2');
  await expect(page.getByLabel('Celtics: 5 timeouts left')).toBeVisible();
  await expect(page.getByLabel(/^Points in the paint/)).toBeVisible();
});
