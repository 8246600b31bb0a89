import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { Transform } from 'node:stream';

// A backend message is a type byte, then an int32 length that counts itself and the body.
const HEADER_LENGTH = 5;
const NOTIFICATION_TYPE = 'A'.charCodeAt(0);

/** Passes on PostgreSQL's messages, except the notifications that `shouldDrop` selects. */
function createNotificationFilter(shouldDrop: (message: string) => boolean) {
  let buffered = Buffer.alloc(0);
  return new Transform({
    transform(chunk, _encoding, callback) {
      buffered = Buffer.concat([buffered, chunk]);
      const messages = [];
      while (buffered.length >= HEADER_LENGTH && buffered.length > buffered.readInt32BE(1)) {
        const message = buffered.subarray(0, 1 + buffered.readInt32BE(1));
        buffered = buffered.subarray(message.length);
        const isDropped = message[0] === NOTIFICATION_TYPE && shouldDrop(message.toString());
        if (!isDropped) messages.push(message);
      }
      callback(null, Buffer.concat(messages));
    },
  });
}

/** A loopback relay to a test database, for faults that leave PostgreSQL itself alone. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isRefusing = false;
  let readCount = 0;
  let droppedNotifications: RegExp | undefined;
  let stalledQueries: RegExp | undefined;
  let stalledQueryCount = 0;

  function trackSocket(socket: Socket, peer: Socket) {
    sockets.add(socket.setNoDelay());
    socket.on('error', () => peer.destroy());
    socket.on('close', () => {
      sockets.delete(socket);
      peer.destroy();
    });
  }

  const server = createServer((client) => {
    if (isRefusing) return void client.destroy();
    const database = connect(Number(target.port || 5432), target.hostname);
    trackSocket(client, database);
    trackSocket(database, client);
    client.pipe(database);
    database
      .pipe(createNotificationFilter((message) => droppedNotifications?.test(message) ?? false))
      .pipe(client);
    client.on('data', (message) => {
      if (message.includes(' from "')) readCount += 1;
      if (stalledQueries?.test(message.toString())) {
        stalledQueryCount += 1;
        database.unpipe();
      }
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(target);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function goAway() {
    isRefusing = true;
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: url.href,
    /** How many queries that read a table have passed through. */
    reads: () => readCount,
    /** Drops every connection and refuses new ones. */
    goAway,
    comeBack: () => void (isRefusing = false),
    /** The open connections stay open and carry nothing, as when a firewall forgets them. */
    stallConnections: () => sockets.forEach((socket) => socket.unpipe()),
    /** A query whose text or parameters match `pattern` never gets its result. */
    stallQueries: (pattern: RegExp) => void (stalledQueries = pattern),
    getStalledQueryCount: () => stalledQueryCount,
    /** Drops notifications that match `pattern`: by default all, as a transaction pooler does. */
    dropNotifications: (pattern = /^/) => void (droppedNotifications = pattern),
    relayNotifications: () => void (droppedNotifications = undefined),
    async close() {
      goAway();
      await once(server.close(), 'close');
    },
  };
}
