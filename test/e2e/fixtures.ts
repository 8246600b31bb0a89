import { test as base, expect } from '@playwright/test';
import type { Fan } from '@test/fixtures/fan';
import { NOW } from '@test/fixtures/model';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { serveLeague } from '@test/standIns/serveLeague';
import { prepareFan, serveWebApp } from '@test/support/webApp';

interface Visit extends Fan {
  /** Where the page's fake clock starts running; `real` leaves the clock alone. */
  time?: string;
  /** A real backend in place of the fixed league. */
  leagueUrl?: string;
}

interface Fixtures {
  league: FixedLeague;
  openApp(path?: string, visit?: Visit): Promise<void>;
}

/**
 * Runs in the page. Playwright's consecutive clicks can be close enough to count as a double tap,
 * so their timestamps are at least a second apart. The two clicks of `dblclick` share one.
 */
function spaceClickTimestamps() {
  let timestamp = 0;
  // For a click shorter than its press delay, react-native-web gives `onPressIn` the release event.
  for (const type of ['mousedown', 'mouseup', 'touchstart', 'touchend']) {
    addEventListener(
      type,
      (event: UIEvent) => {
        if (event.detail < 2) timestamp += 1000;
        Object.defineProperty(event, 'timeStamp', { value: timestamp, configurable: true });
      },
      { capture: true },
    );
  }
}

export const test = base.extend<Fixtures, { appUrl: string }>({
  appUrl: [
    async ({ browserName: _ }, provide) => {
      const site = await serveWebApp();
      await provide(site.url);
      site.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ appUrl }, provide) => provide(appUrl),

  league: ({ browserName: _ }, provide) => provide(new FixedLeague()),

  async openApp({ page, league }, provide) {
    const served = await serveLeague(league);
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      // The browser itself reports each refused request, which some tests cause on purpose.
      const network = /^(Failed to load resource|WebSocket connection)/.test(message.text());
      if (message.type() === 'error' && !network) errors.push(message.text());
    });

    await provide(async (path = '/', { time = NOW, leagueUrl = served.url, ...fan } = {}) => {
      if (time !== 'real') {
        await page.clock.install({ time });
        await page.addInitScript(spaceClickTimestamps);
      }
      await prepareFan(page, leagueUrl, fan);
      await page.goto(path);
    });

    served.close();
    expect(errors, 'errors in the console').toEqual([]);
  },
});

export { expect };
