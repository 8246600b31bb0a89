import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startExpo, type Expo } from '@dev/launch/expo';
import { getExpoUsername } from '@dev/launch/expoAccount';
import {
  EXPO_SECRET,
  EXPO_USERNAME,
  startExpoApi,
  type ExpoApi,
} from '@test/standIns/startExpoApi';
import { findFreePort } from '@test/support/findFreePort';

let api: ExpoApi;
let expoHome: string;

beforeEach(async () => {
  api = await startExpoApi();
  expoHome = mkdtempSync(path.join(tmpdir(), 'rimlight-expo-'));
  // Replace the whole environment, so that the developer's own session and token are never read.
  jest.replaceProperty(process, 'env', {
    PATH: process.env.PATH,
    __UNSAFE_EXPO_HOME_DIRECTORY: expoHome,
    ...api.env,
  });
});

afterEach(async () => {
  jest.restoreAllMocks();
  await api.close();
  rmSync(expoHome, { recursive: true });
});

function storeSession(sessionSecret = EXPO_SECRET): void {
  writeFileSync(path.join(expoHome, 'state.json'), JSON.stringify({ auth: { sessionSecret } }));
}

describe('getExpoUsername', () => {
  it('returns the account of EXPO_TOKEN', async () => {
    process.env.EXPO_TOKEN = EXPO_SECRET;
    expect(await getExpoUsername()).toBe(EXPO_USERNAME);
  });

  it('returns plain text when the terminal forces colour', async () => {
    storeSession();
    process.env.FORCE_COLOR = '1';
    expect(await getExpoUsername()).toBe(EXPO_USERNAME);
  });

  it('makes no request when signed out', async () => {
    expect(await getExpoUsername()).toBeUndefined();
    expect(api.requestCount).toBe(0);
  });

  it('makes no request when EXPO_OFFLINE is set', async () => {
    storeSession();
    process.env.EXPO_OFFLINE = '1';
    expect(await getExpoUsername()).toBeUndefined();
    expect(api.requestCount).toBe(0);
  });

  it('returns undefined for a revoked session', async () => {
    storeSession('revoked-secret');
    expect(await getExpoUsername()).toBeUndefined();
  });

  it('returns undefined after the timeout when the API never responds', async () => {
    storeSession();
    api.state = 'unresponsive';
    expect(await getExpoUsername(2000)).toBeUndefined();
  }, 10_000);
});

describe('the iOS manifest of a signed-in CLI', () => {
  let expo: Expo;
  let port: number;

  async function startDevServer(): Promise<void> {
    port = await findFreePort();
    expo = startExpo({
      host: '127.0.0.1',
      ports: { api: 4000, control: 4001, expo: port },
      games: 'simulated',
      expoUsername: await getExpoUsername(),
    });
    await expo.ready;
  }

  function fetchManifest(): Promise<Response> {
    return fetch(`http://localhost:${port}`, {
      headers: { 'expo-platform': 'ios', 'expo-expect-signature': 'sig, keyid="expo-root"' },
    });
  }

  beforeEach(() => storeSession());

  afterEach(async () => {
    expo.stop();
    await expo.ended;
  });

  it('names the account even if the network is lost after start-up', async () => {
    await startDevServer();
    api.state = 'unreachable';
    const manifest = await (await fetchManifest()).json();
    expect(manifest).toMatchObject({ extra: { expoGo: { username: EXPO_USERNAME } } });
  });

  it('is served when there is no network at start-up', async () => {
    api.state = 'unreachable';
    await startDevServer();
    const manifest = await (await fetchManifest()).json();
    expect(manifest).toMatchObject({
      launchAsset: { url: expect.stringContaining('platform=ios') },
    });
  });
});
