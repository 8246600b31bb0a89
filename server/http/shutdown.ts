import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { SECOND } from '@league/calendar';

const GRACE_PERIOD_MS = 3 * SECOND;

/** `close` waits for every connection, and a half-open one never ends by itself. */
export function destroySocketsOnClose(app: FastifyInstance): void {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });
  app.addHook('preClose', async () => {
    void sleep(GRACE_PERIOD_MS, null, { ref: false }).then(() =>
      sockets.forEach((socket) => socket.destroy()),
    );
  });
}
