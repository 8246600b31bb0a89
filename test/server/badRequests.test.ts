import * as fc from 'fast-check';
import { gameFiles } from '@dev/league/files/json';
import { SECOND } from '@league/calendar';
import { createApp } from '@server/http/app';
import { createLogger } from '@server/logger';
import { DEFAULT_SETTINGS } from '@server/settings';
import { BOS } from '@test/fixtures/model';
import { rawReply } from '@test/support/wire';
import { afterTest, aServer } from './harness';
import { GAME, GAME_ID, TONIGHT } from './night';

async function ask(...request: Parameters<typeof rawReply>) {
  const { status, body } = await rawReply(...request);
  return { status, ...JSON.parse(body.toString()) };
}

it('refuses a bad parameter with 400 and names it', async () => {
  const { url } = await aServer();
  const faults = {
    date: ['', '?date=', '?date=2027-02-30', '?date=12/01/2027', '?date=0000-01-01'],
    days: ['0', '18', '1.5', '1e1', '', '1&days=2'].map((n) => `?date=${TONIGHT}&days=${n}`),
    id: ['/tonight', '/-1', '/0x10', '/99999999999'],
    since: ['-1', 'NaN', '', '9'.repeat(400)].map((since) => `/${GAME_ID}?since=${since}`),
  };
  for (const [name, endings] of Object.entries(faults)) {
    for (const ending of endings) {
      expect({ ending, ...(await ask(url, `/games${ending}`)) }).toEqual({
        ending,
        status: 400,
        message: expect.stringMatching(`^${name} must be `),
      });
    }
  }
});

it('has no route that writes', async () => {
  const { url } = await aServer();
  for (const method of ['POST', 'PUT', 'PATCH', 'DELETE']) {
    expect(await ask(url, '/updates', { method })).toEqual({
      status: 404,
      message: 'There is no such route.',
    });
  }
});

it('answers or clearly refuses every mutation of a good request', async () => {
  const { url } = await aServer(gameFiles(GAME, 30));
  const aPath = fc.constantFrom(
    `/games?date=${TONIGHT}&days=17`,
    '/games?date=9999-12-31&days=9',
    '/games?date=1000-01-01',
    `/games/${GAME_ID}?since=1799800000000`,
    `/teams/${BOS}`,
  );
  const junk = fc.oneof(
    fc.stringMatching(/^\d{0,20}$/),
    fc.nat(9).map(String),
    fc.string({ unit: 'grapheme' }).map(encodeURIComponent),
    fc.constantFrom(..."%|%00|%ff|-|.|/|?|&|=|[]|';--|&date=|&since=1|&__proto__=1".split('|')),
    fc.constant('7'.repeat(500)),
  );
  const splices = fc.array(fc.tuple(fc.nat(30), fc.nat(2), junk), { minLength: 1, maxLength: 3 });

  const property = fc.asyncProperty(aPath, splices, async (good, edits) => {
    const path = edits.reduce((text, [offset, cut, insert]) => {
      const at = '/games'.length + offset;
      return text.slice(0, at) + insert + text.slice(at + cut);
    }, good);
    const { status, ...body } = await ask(url, path);
    expect([200, 400, 404, 414]).toContain(status);
    expect(body).toHaveProperty(status === 200 ? 'updatedAt' : 'message', expect.any(String));
  });
  await fc.assert(property, { seed: 400, numRuns: 1500 });
});

describe('the rate limit', () => {
  /** The statuses of one request for each `X-Forwarded-For` value. */
  async function statusesFor(url: string, ...forwarded: string[]) {
    const statuses = [];
    for (const chain of forwarded) {
      const headers = { 'x-forwarded-for': chain };
      statuses.push((await rawReply(url, '/players', { headers })).status);
    }
    return statuses;
  }

  it('answers 429 past the limit, counting every route together', async () => {
    const server = await aServer([], { rateLimit: 3 });
    expect(await server.statusOf('/players')).toBe(200);
    expect(await server.statusOf('/nowhere')).toBe(404);
    expect(await server.statusOf('/games')).toBe(400);

    const { status, headers, body } = await rawReply(server.url, '/players');
    expect(status).toBe(429);
    expect(headers).toMatchObject({
      'retry-after': expect.stringMatching(/^\d+$/),
      'cache-control': 'no-store',
      'access-control-allow-origin': '*',
    });
    expect(JSON.parse(body.toString())).toEqual({ message: expect.stringMatching(/rate limit/i) });
  });

  it('counts each cached reply once', async () => {
    const server = await aServer([], { rateLimit: 3 });
    const statuses = [];
    while (statuses.length < 4) statuses.push(await server.statusOf('/players'));
    expect(statuses).toEqual([200, 200, 200, 429]);
  });

  it('ignores forwarded addresses unless a proxy is trusted', async () => {
    const { url } = await aServer([], { rateLimit: 1 });
    expect(await statusesFor(url, '192.0.2.1', '192.0.2.2')).toEqual([200, 429]);
  });

  it('counts the addresses of one IPv6 network together', async () => {
    const { url } = await aServer([], { rateLimit: 1, trustProxy: true });
    const statuses = await statusesFor(url, '2001:db8:1::1', '2001:db8:2::1', '2001:db8:1::2');
    expect(statuses).toEqual([200, 200, 429]);
  });

  it('starts again each minute', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    const app = createApp({ ...DEFAULT_SETTINGS, rateLimit: 1 }, createLogger('silent'));
    afterTest(() => app.close().finally(jest.useRealTimers));
    await app.inject('/');

    jest.advanceTimersByTime(45 * SECOND);
    expect(await app.inject('/')).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': '15' },
    });
    jest.advanceTimersByTime(15 * SECOND);
    expect((await app.inject('/')).statusCode).toBe(404);
  });

  it.each([[true], [['127.0.0.0/8']]])(
    'counts each fan behind a proxy trusted as %j, whatever the fan claims',
    async (trustProxy) => {
      const { url } = await aServer([], { rateLimit: 1, trustProxy });
      const statuses = await statusesFor(url, '192.0.2.1', '192.0.2.2', '192.0.2.9, 192.0.2.1');
      expect(statuses).toEqual([200, 200, 429]);
    },
  );
});
