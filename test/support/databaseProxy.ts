import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A loopback relay to a test database, for outages that leave PostgreSQL itself alone. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let away = false;
  let reads = 0;

  function relay(from: Socket, to: Socket) {
    sockets.add(from.setNoDelay());
    from.pipe(to);
    from.on('error', () => to.destroy()).on('close', () => sockets.delete(from) && to.destroy());
  }

  const server = createServer((client) => {
    if (away) return void client.destroy();
    const database = connect(Number(target.port || 5432), target.hostname);
    relay(client, database);
    relay(database, client);
    client.on('data', (message) => (reads += Number(message.includes(' from "'))));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(target);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function goAway() {
    away = true;
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: url.href,
    /** How many queries that read a table have passed through. */
    reads: () => reads,
    /** Drops every connection and refuses new ones. */
    goAway,
    comeBack: () => void (away = false),
    /** The open connections stay open and carry nothing, as when a firewall forgets them. */
    fallSilent: () => sockets.forEach((socket) => socket.unpipe()),
    async close() {
      goAway();
      await once(server.close(), 'close');
    },
  };
}
