import { aGame, aLiveGame, BOS, DEN, LAL, NOW } from '@test/fixtures/model';
import { expect, test } from './fixtures';

const LIVE_CARD = { name: /Celtics 71 at Knicks 68, Live Q3 4:12/ };
const CORS = { 'Access-Control-Allow-Origin': '*' };
const LATER = '2027-01-13T02:00:10.000Z';

test('acceptance 02: a live score refreshes twice in 35 s, about 15 s apart', async ({
  page,
  league,
  openApp,
}) => {
  league.streaming = false;
  league.putGame(aLiveGame());
  await page.addInitScript(() => {
    const { open } = XMLHttpRequest.prototype;
    globalThis.polledAt = [];
    XMLHttpRequest.prototype.open = function (method, url, ...rest) {
      if (url.includes('/games?')) globalThis.polledAt.push(Date.now());
      return open.call(this, method, url, ...rest);
    };
  });
  await openApp();
  await expect(page.getByRole('button', LIVE_CARD)).toBeVisible();

  for (const awayScore of [73, 76]) {
    league.putGame(aLiveGame({ awayScore }));
    await expect(page.getByText(String(awayScore))).toBeVisible({ timeout: 20_000 });
  }

  const times = await page.evaluate(() => globalThis.polledAt.slice(-3));
  for (const gap of [times[1] - times[0], times[2] - times[1]]) {
    expect(Math.round(gap / 5000) * 5).toBe(15);
  }
});

test('the stream updates a card with no request', async ({ page, league, openApp }) => {
  league.putGame(aLiveGame());
  await openApp();
  await expect(page.getByRole('button', LIVE_CARD)).toBeVisible();
  await page.route('**/games?*', () => {});

  await expect(async () => {
    league.putGame(aLiveGame({ awayScore: 74 }));
    await expect(page.getByText('74')).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test.describe('at 320 wide', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test('the clutch mark does not move or resize a card', async ({ page, league, openApp }) => {
    league.putGame(aLiveGame({ period: 4, clock: '5:01' }));
    await openApp('/', { favourites: [BOS] });
    const card = page.getByTestId('game-card');
    const expected = await card.boundingBox();

    league.putGame(aLiveGame({ period: 4, clock: '4:50' }));
    await page.clock.fastForward(15_000);
    await expect(card).toContainText('Clutch time');
    expect(await card.boundingBox()).toEqual(expected);
  });

  test('a long label and broadcaster fit', async ({ page, league, openApp }) => {
    const label = 'West Conference Semifinals';
    const broadcaster = 'NBC, Peacock, Telemundo';
    league.putGame(aLiveGame({ label, broadcaster }));
    await openApp();
    await expect(page.getByText(label)).toBeInViewport({ ratio: 1 });
    await expect(page.getByText(broadcaster)).toBeInViewport({ ratio: 1 });
  });
});

test('cached scores show under the banner after a restart with the server down', async ({
  page,
  league,
  openApp,
}) => {
  league.putGame(aLiveGame());
  await openApp();
  await expect(page.getByRole('button', LIVE_CARD)).toBeVisible();

  league.down = true;
  await page.reload();
  await expect(page.getByText('Last updated 9:00 PM')).toBeVisible();
  await expect(page.getByRole('button', LIVE_CARD)).toBeVisible();
});

test('going offline raises the banner, and coming back catches up', async ({
  page,
  context,
  league,
  openApp,
}) => {
  league.putGame(aGame({ tipTime: '2027-01-13T03:00:00.000Z' }));
  await openApp();
  await expect(page.getByText('10:00 PM')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText(/Last updated/)).toBeVisible();
  league.putGame(aLiveGame());
  await context.setOffline(false);
  await expect(page.getByRole('button', LIVE_CARD)).toBeVisible();
  await expect(page.getByText(/Last updated/)).toBeHidden();
});

const otherGame = aGame({ id: 2, awayTeamId: LAL, homeTeamId: DEN });
const suspended = { ...aLiveGame({ updatedAt: LATER }), status: 'Suspended' };
const listing = (...games) => ({ json: { updatedAt: LATER, games, milestones: [] } });

const FAULTS = {
  'no answer': null,
  'a 500': { status: 500, json: { message: 'Broken' } },
  'a sign-in page': { contentType: 'text/html', body: '<html>Join this network</html>' },
  'cut-off JSON': { contentType: 'application/json', body: `{"updatedAt":"${NOW}","games":[{"id` },
  'a game with an unknown status': listing(suspended, otherGame),
  'only games that cannot be read': listing(suspended, null),
};

for (const [fault, reply] of Object.entries(FAULTS)) {
  test(`${fault} leaves the cached card under the banner`, async ({ page, league, openApp }) => {
    league.putGame(aLiveGame());
    await openApp();
    await expect(page.getByRole('button', LIVE_CARD)).toBeVisible();

    await page.route('**/games?*', (route) => reply && route.fulfill({ ...reply, headers: CORS }));
    await page.clock.fastForward(15_000);
    await page.clock.fastForward(8_000);
    await expect(page.getByText('Last updated 9:00 PM')).toBeVisible();
    await expect(page.getByRole('button', LIVE_CARD)).toBeVisible();
  });
}

test('unknown fields and one malformed game do not blank the list', async ({ page, openApp }) => {
  const reply = listing({ ...aLiveGame(), arena: 'Harbour Hall' }, { id: 'x' });
  await page.route('**/games?*', (route) => route.fulfill({ ...reply, headers: CORS }));
  await openApp();
  await expect(page.getByRole('button', LIVE_CARD)).toBeVisible();
});

test('a corrupt cache costs no favourite', async ({ page, league, openApp }) => {
  league.putGame(aLiveGame());
  await page.addInitScript(() => localStorage.setItem('cache:1:games', '{"data":{"byId":[nul'));
  await openApp('/', { favourites: [BOS] });
  await expect(page.getByRole('button', { name: /favourite/ })).toBeVisible();
});

test('data that cannot be read is reported and left alone until the fan discards it', async ({
  page,
  openApp,
}) => {
  const stored = () => page.evaluate(() => localStorage.getItem('fan:favourites'));
  await openApp('/', { saved: { favourites: { favourites: 'scrambled' } } });
  await expect(page.getByText("Couldn't read your data")).toBeVisible();
  expect(await stored()).toContain('scrambled');

  await page.getByRole('button', { name: 'Discard the unreadable part' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await stored()).not.toContain('scrambled');
});
