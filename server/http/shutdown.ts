import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { SECOND } from '@league/calendar';

const GRACE = 3 * SECOND;

/** Closing waits for every connection, and a phone that has lost its signal never hangs up. */
export function cutOffStragglersOnClose(app: FastifyInstance): void {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });
  app.addHook('preClose', async () => {
    void sleep(GRACE, null, { ref: false }).then(() => sockets.forEach((each) => each.destroy()));
  });
}
