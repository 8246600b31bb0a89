import { createServer } from 'node:http';
import path from 'node:path';
import type { Page } from '@playwright/test';
import sirv from 'sirv';
import { runExpo } from '@scripts/expo';
import { secureStorageOf, storageOf, type Fan } from '@test/fixtures/fan';
import { listen } from './listen';

const PROJECT = path.join(__dirname, '../e2e/app');

/** Bundles the test entry point for the web, as a release would be. */
export function buildWebApp() {
  if (!process.env.SKIP_WEB_BUILD) runExpo(PROJECT, ['export', '--platform', 'web']);
}

export function serveWebApp(folder = path.join(PROJECT, 'dist')) {
  return listen(createServer(sirv(folder, { single: true, ignores: false })));
}

/** Points the page at a league, and fills its storage on the first load only. */
export async function prepareFan(page: Page, leagueUrl: string, fan: Fan = {}) {
  const now = await page.evaluate(() => Date.now());
  const secure = secureStorageOf(fan, now).map(([key, value]) => [`secure:${key}`, value] as const);
  await page.addInitScript(
    ({ url, storage }) => {
      Object.assign(globalThis, { leagueUrl: url });
      if (location.protocol === 'about:' || sessionStorage.getItem('prepared')) return;
      sessionStorage.setItem('prepared', 'yes');
      for (const [key, value] of storage) localStorage.setItem(key, value);
    },
    { url: leagueUrl, storage: [...storageOf(fan), ...secure] },
  );
}
