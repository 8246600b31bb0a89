import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import type { GamesReply, UpdatesReply } from '@league/replies';
import type { ChangeBatch } from '../db/read/changeBatch';

/** Room for socket.io's own greeting and heartbeat. Anything larger closes the connection. */
const LARGEST_CLIENT_MESSAGE = 1024;

interface Events {
  games(changed: GamesReply): void;
  updates(reply: UpdatesReply): void;
}

/** Returns the function that tells every connected fan. Nothing listens to what they send. */
export function attachStream(app: FastifyInstance): (batch: ChangeBatch) => void {
  const io = new Server<Record<string, never>, Events>(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LARGEST_CLIENT_MESSAGE,
  });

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
