import { once } from 'node:events';
import range from 'lodash/range';
import times from 'lodash/times';
import { waitUntil } from '@test/support/waitUntil';
import { connectRawStream, joinStreamWithoutReading, PING_OPCODE } from '@test/support/wire';
import { afterTest, aServer, connectStreamClient } from './harness';
import { newsRows } from './night';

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
  const createStory = (index: number) =>
    `Lineup,NYK,,Story ${index},${'x'.repeat(1500)},2025-01-05T12:00:00Z`;
  const server = await aServer([newsRows(...range(500).map(createStory))]);
  const reader = await connectStreamClient(server.url);
  const nonReader = await joinStreamWithoutReading(server.url);
  afterTest(() => nonReader.socket.destroy());

  // Each message is 0.8 MB, and the kernel's buffers take the first few.
  for (let messageCount = 1; messageCount <= 50 && !nonReader.socket.destroyed; messageCount++) {
    await server.load(newsRows(createStory(500 + messageCount)));
    await waitUntil(() => expect(reader.updates.length).toBe(messageCount));
    nonReader.sendHeartbeat();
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
