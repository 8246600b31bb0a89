import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import { readOptions } from '@dev/launch/options';
import { formatWelcome } from '@dev/launch/welcome';
import { findFreePort } from '@test/support/findFreePort';

describe('the flags of npm run dev', () => {
  it('name a folder, a date and a speed', () => {
    const replay = path.resolve('games');
    expect(readOptions(['--replay', replay, '--date', '2025-02-05', '--speed=0.5'])).toEqual({
      replay,
      date: '2025-02-05',
      speed: 0.5,
    });
  });

  it.each([
    ['--fast', "Unknown option '--fast'"],
    ['games', "Unexpected argument 'games'"],
    ['--replay', 'argument missing'],
    ['--speed 30', '--date and --speed need --replay'],
    ['--replay games --speed 0', '--speed must be a number'],
    ['--replay games --speed fast', '--speed must be a number'],
    ['--replay games --date 2025-02-30', '--date must be a date'],
  ])('refuse %s with the cause and the usage', (flags, cause) => {
    expect(() => readOptions(flags.split(' '))).toThrow(
      new RegExp(`^.*${cause}.*\\(usage: .*\\)\\.$`),
    );
  });
});

describe('the welcome', () => {
  const ports = { api: 4000, control: 4001, expo: 8081 };
  beforeEach(() => {
    jest.replaceProperty(process, 'env', { REACT_NATIVE_PACKAGER_HOSTNAME: 'laptop.local' });
  });
  afterEach(() => jest.restoreAllMocks());

  it('gives the browser address and a QR code for the phone', () => {
    expect(formatWelcome('0.0.0.0', ports, 'simulated games')).toMatch(
      /http:\/\/localhost:8081.*exp:\/\/laptop.local:8081.*█/s,
    );
  });

  it("links to Expo Go for the project's SDK on each platform", () => {
    expect(formatWelcome('0.0.0.0', ports, 'simulated games')).toMatch(
      /SDK 57.*Android +https:\/\/expo.dev\/go\?sdkVersion=57&.*iPhone +https:\/\/sign.expo.dev/s,
    );
  });

  it('names the account that an iPhone must use', () => {
    expect(formatWelcome('0.0.0.0', ports, 'simulated games', 'courtside')).toContain(
      'sign in to Expo Go as courtside',
    );
  });

  it('gives the login command when the CLI has no account', () => {
    expect(formatWelcome('0.0.0.0', ports, 'simulated games')).toContain('npx expo login');
  });

  it('gives no QR code when phones cannot connect', () => {
    expect(formatWelcome('127.0.0.1', ports, 'simulated games')).not.toContain('exp://');
  });
});

describe('npm run dev', () => {
  async function holdPort() {
    const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return { port: String(server.address().port), release: () => once(server.close(), 'close') };
  }

  let held;
  beforeAll(async () => {
    held = await holdPort();
  });
  afterAll(() => held.release());

  /** Its database always hangs up, so no test can empty the one of a running `npm run dev`. */
  async function failureWith(settings) {
    const env = {
      ...process.env,
      DATABASE_URL: `postgres://nobody@127.0.0.1:${held.port}`,
      HOST: '127.0.0.1',
      PORT: String(await findFreePort()),
      RCT_METRO_PORT: String(await findFreePort()),
      ...settings,
    };
    return promisify(execFile)(process.execPath, ['--import', 'tsx', 'dev/run.ts'], { env }).catch(
      (error) => error,
    );
  }

  it.each(['PORT', 'RCT_METRO_PORT'])('names a busy %s in one sentence', async (setting) => {
    const { code, stderr } = await failureWith({ [setting]: held.port });
    expect(stderr).toBe(
      `Port ${held.port} is in use: stop what is using it, or set ${setting} to another port.\n`,
    );
    expect(code).toBe(1);
  });

  it('says in one sentence what to set when the database is unreachable', async () => {
    const { code, stderr } = await failureWith({});
    expect(stderr).toMatch(/^Cannot log in to PostgreSQL: .*DATABASE_URL.*\n$/);
    expect(code).toBe(1);
  });
});
