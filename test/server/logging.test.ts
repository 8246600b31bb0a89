import { once } from 'node:events';
import { connect } from 'node:net';
import { createApp } from '@server/http/app';
import { DEFAULT_SETTINGS } from '@server/settings';
import { waitUntil } from '@test/support/waitUntil';
import { rawReply } from '@test/support/wire';
import { afterTest, aServer, createTestLogger } from './harness';

const HEADERS = { 'user-agent': 'private-agent', 'x-forwarded-for': '192.0.2.77' };

/** Its routes fail in the ways that Fastify logs by default. */
async function startFaultyApp() {
  const { logger, logLines } = createTestLogger();
  const app = createApp({ ...DEFAULT_SETTINGS, trustProxy: true, rateLimit: 1 }, logger);
  afterTest(() => app.close());
  app.get('/succeeds', async () => ({}));
  app.get('/throws', () => Promise.reject(new Error('a bug')));
  app.get('/sends-twice', (_request, reply) => void reply.send('one').send('two'));
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, logLines };
}

it.each([
  ['a successful request', '/succeeds?private'],
  ['an unknown route', '/private'],
  ['a malformed URL', '/private%ff'],
  ['a route that replies twice', '/sends-twice?private'],
])('logs nothing for %s', async (_, path) => {
  const { url, logLines } = await startFaultyApp();

  await rawReply(url, path, { headers: HEADERS });

  expect(logLines).toEqual([]);
});

it('logs nothing for a client past the rate limit', async () => {
  const { url, logLines } = await startFaultyApp();
  await rawReply(url, '/succeeds');

  expect((await rawReply(url, '/succeeds')).status).toBe(429);
  expect(logLines).toEqual([]);
});

it("logs a route's error without its request", async () => {
  const { url, logLines } = await startFaultyApp();

  await rawReply(url, '/throws?private', { headers: HEADERS });

  expect(logLines.map((line) => JSON.parse(line))).toEqual([
    {
      level: 'error',
      time: expect.stringMatching(/^\d{4}-.+Z$/),
      msg: 'A route failed.',
      err: { type: 'Error', message: 'a bug', stack: expect.stringContaining('a bug') },
    },
  ]);
});

it('logs nothing for a request that is not valid HTTP', async () => {
  const { url, logLines } = await startFaultyApp();
  const socket = connect(Number(new URL(url).port), '127.0.0.1').resume();

  await once(socket.end('GET /private HTTP/1.1\r\nprivate header\r\n\r\n'), 'close');

  expect(logLines).toEqual([]);
});

it('logs the cause of a failed read', async () => {
  const server = await aServer();
  server.proxy.goAway();

  await server.statusOf('/players');

  expect(server.logLines.join('')).toMatch(/"level":"warn".*A database read failed \(.+\)/);
});

it('logs one line when notifications stop, and one when they resume', async () => {
  const server = await aServer();
  const getLevels = () =>
    server.logLines
      .filter((line) => line.includes('notifications'))
      .map((line) => JSON.parse(line).level);

  server.proxy.goAway();
  await waitUntil(() => expect(getLevels()).toEqual(['warn']));
  server.proxy.comeBack();

  await waitUntil(() => expect(getLevels()).toEqual(['warn', 'info']));
});
