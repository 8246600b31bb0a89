import { once } from 'node:events';
import { fastify } from 'fastify';
import times from 'lodash/times';
import { EVENTS } from '@league/stream/events';
import { DEFAULT_SETTINGS } from '@server/settings';
import { attachStream } from '@server/stream/attachStream';
import { anUpdate, NOW } from '@test/fixtures/model';
import { waitUntil } from '@test/support/waitUntil';
import { connectRawStream, joinStreamWithoutReading, PING_OPCODE } from '@test/support/wire';
import { afterTest, aServer, connectStreamClient } from './harness';

async function connectClient(...args: Parameters<typeof connectRawStream>) {
  const client = await connectRawStream(...args);
  afterTest(() => client.socket.destroy());
  return client;
}

/** Connects one client for each `X-Forwarded-For` value, and returns whether each was admitted. */
async function connectFrom(url: string, ...addresses: string[]) {
  const results = [];
  for (const address of addresses) {
    const connecting = connectClient(url, { headers: { 'x-forwarded-for': address } });
    results.push(
      await connecting.then(
        () => true,
        () => false,
      ),
    );
  }
  return results;
}

describe('the limit on stream connections', () => {
  it('ignores forwarded addresses unless a proxy is trusted', async () => {
    const { url } = await aServer([], { streamLimit: 2 });
    const results = await connectFrom(url, '192.0.2.1', '192.0.2.2', '192.0.2.3');
    expect(results).toEqual([true, true, false]);
  });

  it.each([[true], [['127.0.0.0/8']]])(
    'counts each client behind a proxy trusted as %j',
    async (trustProxy) => {
      const { url } = await aServer([], { streamLimit: 1, trustProxy });
      const results = await connectFrom(url, '192.0.2.1', '192.0.2.2', '192.0.2.9, 192.0.2.1');
      expect(results).toEqual([true, true, false]);
    },
  );

  it('counts the addresses of one IPv6 /64 together', async () => {
    const { url } = await aServer([], { streamLimit: 1, trustProxy: true });
    const results = await connectFrom(url, '2001:db8:1::1', '2001:db8:2::1', '2001:db8:1::2');
    expect(results).toEqual([true, true, false]);
  });

  it('admits a client once another has disconnected', async () => {
    const { url } = await aServer([], { streamLimit: 1 });
    const { socket } = await connectClient(url);
    await expect(connectClient(url)).rejects.toThrow('Too many stream connections');

    socket.destroy();

    await waitUntil(() => expect(connectClient(url)).resolves.toBeDefined());
  });
});

it('drops only the client that sends heartbeats but never reads', async () => {
  const app = fastify();
  const version = { generation: 'first', updatedAt: NOW };
  const broadcastBatch = attachStream(app, {
    settings: DEFAULT_SETTINGS,
    baseline: { ...version, topics: {}, updates: { ...version, updates: [] } },
    loadGame: async () => null,
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  afterTest(() => app.close());
  const reader = await connectStreamClient(url);
  const nonReader = await joinStreamWithoutReading(url);
  afterTest(() => nonReader.socket.destroy());

  // Each message is 7 kB, and the kernel's buffers take the first few megabytes.
  for (let messageCount = 1; messageCount <= 5000 && !nonReader.socket.destroyed; messageCount++) {
    const received = once(reader.socket, EVENTS.league);
    broadcastBatch({
      kind: 'changed',
      version,
      change: { gameIds: [], topics: ['updates'] },
      games: { ...version, games: [], milestones: [] },
      removedGameIds: [],
      updates: { ...version, updates: [anUpdate({ body: 'x'.repeat(7000) + messageCount })] },
      topics: {},
    });
    await received;
    if (messageCount % 50 === 0) nonReader.sendHeartbeat();
  }

  expect(nonReader.socket.destroyed).toBe(true);
  expect(reader.socket.connected).toBe(true);
});

it('drops a client that floods it with ping frames', async () => {
  const { url } = await aServer();
  const { socket, sendFrame } = await connectClient(url);

  times(200, () => sendFrame('x'.repeat(100), PING_OPCODE));
  socket.resume();

  await waitUntil(() => expect(socket.destroyed).toBe(true));
});

it('closes a session that moves to a second WebSocket', async () => {
  const { url } = await aServer([], { streamLimit: 1 });
  const first = await connectClient(url);
  const [handshake] = await once(first.socket, 'data');
  const [, sessionId] = /"sid":"(.+?)"/.exec(handshake.toString())!;
  const second = await connectClient(url, { sessionId });
  const UPGRADE_PACKET = '5';
  const CLOSE_FRAME = Buffer.from([0x88, 0]);

  second.sendFrame(UPGRADE_PACKET);

  expect(await once(second.socket, 'data')).toEqual([CLOSE_FRAME]);
});
