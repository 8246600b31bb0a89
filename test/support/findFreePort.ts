import { once } from 'node:events';
import { createServer } from 'node:net';
import random from 'lodash/random';
import { waitUntil } from './waitUntil';

/** Searches below the ephemeral range, where other tests' sockets cannot take a port. */
export function findFreePort(): Promise<number> {
  return waitUntil(async () => {
    const port = random(20_000, 30_000);
    const server = createServer().listen(port, '127.0.0.1');
    await once(server, 'listening');
    await once(server.close(), 'close');
    return port;
  });
}
