import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import type { GamesReply, UpdatesReply } from '@league/replies';
import type { ChangeBatch } from '../db/read/changeBatch';
import type { Settings } from '../settings';
import { closeOnUpgrade, createConnectionLimiter, limitBuffering } from './streamLimits';

/** Enough for socket.io's handshake and heartbeat. Anything larger closes the connection. */
const MAX_CLIENT_MESSAGE_BYTES = 1024;

interface Events {
  games(changed: GamesReply): void;
  updates(reply: UpdatesReply): void;
}

/** Returns a function that broadcasts a batch. Events from clients are ignored. */
export function attachStream(
  app: FastifyInstance,
  settings: Settings,
): (batch: ChangeBatch) => void {
  const io = new Server<Record<string, never>, Events>(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    allowRequest: createConnectionLimiter(settings),
  });
  io.engine.on('connection', limitBuffering).on('connection', closeOnUpgrade);

  // Clients come back after a closed transport, but not after a socket.io disconnect.
  app.addHook('preClose', async () => void io.engine.close());

  return (batch) => {
    if (batch.kind === 'newGeneration') {
      io.emit('games', { ...batch.version, games: [], milestones: [] });
    } else if (batch.kind === 'changed') {
      const { games, updates } = batch;
      if (games.games.length > 0 || games.removedGameIds) io.emit('games', games);
      if (updates) io.emit('updates', updates);
    }
  };
}
