import type { Browser, Page, Request } from '@playwright/test';
import { TEAMS } from '@league/teams';
import { aTracker } from '@test/fixtures/fan';
import { aLine, aLiveGame, aPlayer, DEN, GAME_ID, LAL, NOW } from '@test/fixtures/model';
import { putSlate } from '@test/fixtures/slate';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { serveLeague } from '@test/standIns/serveLeague';
import { prepareFan } from '@test/support/webApp';
import { buildSavedTrackers, putLiveGame, TEO } from '@test/tracker/fixtures';
import { expect, test } from './fixtures';

/** An HTTP request, a WebSocket handshake or a WebSocket frame. */
interface OutgoingMessage {
  method: string;
  url: string;
  headers?: Record<string, string>;
  body?: string | null;
}

interface Profile {
  zone: string;
  teamNames: string[];
  pushToken: string;
  toggledSwitches: string[];
}

const BERLIN_PROFILE: Profile = {
  zone: 'Europe/Berlin',
  teamNames: ['Boston Celtics', 'Denver Nuggets'],
  pushToken: 'push-token-1',
  toggledSwitches: ['Quiet hours', 'Injuries'],
};

const LOS_ANGELES_PROFILE: Profile = {
  zone: 'America/Los_Angeles',
  teamNames: [],
  pushToken: 'push-token-2',
  toggledSwitches: ['Show scores in alerts'],
};

/** Engine.IO's reply to a heartbeat. Whether one is sent depends on the duration of the run. */
const PONG_FRAME = '3';

async function describeRequest(request: Request): Promise<OutgoingMessage> {
  const headers = await request.allHeaders();
  return { method: request.method(), url: request.url(), headers, body: request.postData() };
}

function recordMessages(page: Page) {
  const messages: (OutgoingMessage | Promise<OutgoingMessage>)[] = [];
  page.on('request', (request) => messages.push(describeRequest(request)));
  page.on('websocket', (socket) => {
    const handshake = { method: 'WS', url: socket.url() };
    messages.push(handshake);
    socket.on('framesent', ({ payload }) => {
      if (payload !== PONG_FRAME) messages.push({ ...handshake, body: String(payload) });
    });
  });
  return messages;
}

/** Completes onboarding, waits for a poll, opens every tab, edits settings and sends an alert. */
async function exerciseApp(page: Page, { teamNames, pushToken, toggledSwitches }: Profile) {
  const clickButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
  const clickTab = (name: string) => page.getByRole('tab', { name }).click();
  await page.addInitScript((token) => (globalThis.pushSetup = { token }), pushToken);
  await page.goto('/');
  for (const name of teamNames) await page.getByRole('checkbox', { name }).click();
  await clickButton(/^Continue/);
  await clickButton('Allow notifications');
  await page.getByTestId('game-card').first().waitFor();
  await Promise.all([page.waitForResponse(/days=1&digest=/), page.clock.fastForward('15')]);
  for (const name of ['Teams', 'Standings', 'Updates', 'Tracker']) await clickTab(name);
  await page.getByText('No trackers yet').waitFor();
  await clickTab('Scores');
  await clickButton('Settings');
  for (const name of toggledSwitches) await page.getByRole('switch', { name }).click();
  await clickButton('Send a test alert');
  await expect(page.getByTestId('alert-banner')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('fan:prefs'))).toContain(pushToken);
}

async function captureTraffic(
  browser: Browser,
  appUrl: string,
  leagueUrl: string,
  profile: Profile,
) {
  const page = await browser.newPage({ baseURL: appUrl, timezoneId: profile.zone });
  const messages = recordMessages(page);
  await page.clock.install({ time: NOW });
  await prepareFan(page, leagueUrl, { onboarded: false });
  await exerciseApp(page, profile);
  const traffic = await Promise.all(messages);
  await page.close();
  return traffic;
}

const getHost = (url: string) => new URL(url).host;

let leagueHost: string;
let berlinTraffic: OutgoingMessage[];
let losAngelesTraffic: OutgoingMessage[];

// One worker runs the whole file, so the traffic is captured once.
test.describe.configure({ mode: 'default' });

test.beforeAll(async ({ browser, appUrl }) => {
  const server = await serveLeague(putSlate(new FixedLeague()));
  leagueHost = getHost(server.url);
  berlinTraffic = await captureTraffic(browser, appUrl, server.url, BERLIN_PROFILE);
  losAngelesTraffic = await captureTraffic(browser, appUrl, server.url, LOS_ANGELES_PROFILE);
  server.close();
});

test('the app contacts only its own origin and the league server', ({ appUrl }) => {
  const hosts = new Set(berlinTraffic.map(({ url }) => getHost(url)));
  expect(hosts).toEqual(new Set([getHost(appUrl), leagueHost]));
});

test('no message contains a team id, a pref, the zone, the push token or a cookie', () => {
  const teamIds = TEAMS.map(({ id }) => String(id));
  const serializedTraffic = JSON.stringify(berlinTraffic);
  for (const value of [...teamIds, 'quiet', 'Berlin', BERLIN_PROFILE.pushToken, 'cookie']) {
    expect(serializedTraffic).not.toContain(value);
  }
});

test('fans with different favourites, prefs, zones and tokens send the server the same messages', () => {
  function getServerMessages(traffic: OutgoingMessage[]) {
    const messages = traffic.filter(({ url }) => getHost(url) === leagueHost);
    return new Set(messages.map((message) => JSON.stringify(message)));
  }

  expect(getServerMessages(berlinTraffic).size).toBeGreaterThan(4);
  expect(getServerMessages(berlinTraffic)).toEqual(getServerMessages(losAngelesTraffic));
});

test.describe("a player's id or name", () => {
  // Long enough not to occur by chance in a port or a digest.
  const player = aPlayer({ id: 1629873 });

  /** Returns a function that lists the paths at which the league server is told of `player`. */
  function recordPlayerPaths(page: Page, appUrl: string) {
    const messages = recordMessages(page);
    const pattern = new RegExp(`${player.id}|${player.lastName}`, 'i');
    return async () =>
      (await Promise.all(messages))
        .filter(({ url }) => getHost(url) !== getHost(appUrl))
        .filter((message) => pattern.test(JSON.stringify(message)))
        .map(({ url }) => new URL(url).pathname);
  }

  let getPlayerPaths: () => Promise<string[]>;

  test.beforeEach(async ({ page, league, openApp, appUrl }) => {
    getPlayerPaths = recordPlayerPaths(page, appUrl);
    league.players = [player];
    league.putGame(aLiveGame(), {
      players: [player],
      lines: [aLine({ playerId: player.id, pts: 14 })],
    });
    const tracker = aTracker({ playerId: player.id, target: 25 });
    await openApp('/tracker', { saved: buildSavedTrackers(tracker) });
    await page.getByText('14/25').waitFor();
  });

  test('is not sent by the Tracker, the Teams search or a roster', async ({ page }) => {
    await page.getByRole('tab', { name: 'Teams' }).click();
    await page.getByRole('button', { name: 'Search' }).click();
    await page.getByRole('searchbox').fill(player.lastName);
    await page.getByText('Celtics · G · #7').waitFor();
    await page.getByRole('searchbox').fill('Celtics');
    await page.getByRole('button', { name: 'Boston Celtics' }).click();
    await page.getByRole('tab', { name: 'Roster' }).click();
    await expect(page.getByTestId('roster-row')).toBeInViewport();
    expect(await getPlayerPaths()).toEqual([]);
  });

  test('is sent only in the request for his page', async ({ page }) => {
    await page.getByRole('button', { name: /^Marlon Quill/ }).click();
    await page.getByTestId('player-line').waitFor();
    expect(await getPlayerPaths()).toEqual([`/players/${player.id}`]);
  });
});

test.describe('the stream frames that the app sends', () => {
  const CONNECT_FRAME = '40';
  const createWatchFrame = (...gameIds: number[]) => `42${JSON.stringify(['watch', gameIds])}`;
  const listFrames = (traffic: OutgoingMessage[]) =>
    traffic.flatMap(({ method, body }) => (method === 'WS' && body ? body : []));

  function recordFrames(page: Page) {
    const messages = recordMessages(page);
    return async () => listFrames(await Promise.all(messages));
  }

  test('name no game while none is open, even if favourite teams are playing', () => {
    expect(listFrames(berlinTraffic)).toEqual([CONNECT_FRAME]);
  });

  test('name an open game only while it is open', async ({ page, league, openApp }) => {
    const getFrames = recordFrames(page);
    putLiveGame(league);
    await openApp();
    await page.getByTestId('game-card').click();
    await expect.poll(getFrames).toEqual([CONNECT_FRAME, createWatchFrame(GAME_ID)]);

    await page.getByRole('button', { name: 'Back' }).click();
    await expect
      .poll(getFrames)
      .toEqual([CONNECT_FRAME, createWatchFrame(GAME_ID), createWatchFrame()]);
  });

  test('name only the games of tracked players on the Tracker tab', async ({
    page,
    league,
    openApp,
  }) => {
    const getFrames = recordFrames(page);
    putLiveGame(league).putGame(aLiveGame({ id: GAME_ID + 1, awayTeamId: LAL, homeTeamId: DEN }));
    await openApp('/tracker', {
      favourites: [DEN],
      saved: buildSavedTrackers(aTracker(), aTracker({ id: 'teo', ...TEO })),
    });
    await expect.poll(getFrames).toEqual([CONNECT_FRAME, createWatchFrame(GAME_ID)]);
  });
});
