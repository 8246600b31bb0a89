import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import { MINUTE } from '@league/calendar';
import type { ClientEvents, ServerEvents } from '@league/stream/messages';
import type { ChangeBatch } from '../db/read/changeBatch';
import type { Settings } from '../settings';
import { LeagueEncoder, type StreamBaseline } from './LeagueEncoder';
import { closeOnUpgrade, createConnectionLimiter, limitBuffering } from './limits';
import { handleWatchEvents, WatchedGames, type LoadGame } from './watchedGames';

/** Enough for socket.io's own packets and `watch`. Anything larger closes the connection. */
const MAX_CLIENT_MESSAGE_BYTES = 1024;
/** An empty message lets a client detect that it missed the last change. */
const HEARTBEAT_INTERVAL_MS = MINUTE;

interface StreamOptions {
  settings: Settings;
  baseline: StreamBaseline;
  loadGame: LoadGame;
}

/** Returns a function that broadcasts a batch. */
export function attachStream(
  app: FastifyInstance,
  { settings, baseline, loadGame }: StreamOptions,
): (batch: ChangeBatch) => void {
  const io = new Server<ClientEvents, ServerEvents>(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    allowRequest: createConnectionLimiter(settings),
  });
  io.engine.on('connection', limitBuffering).on('connection', closeOnUpgrade);

  let encoder = new LeagueEncoder(baseline);
  const watchedGames = new WatchedGames(io, loadGame);
  io.on('connection', (socket) => {
    socket.emit('sync', encoder.createSyncMessage());
    handleWatchEvents(socket);
  });

  const heartbeatTimer = setInterval(
    () => io.emit('league', encoder.createHeartbeat()),
    HEARTBEAT_INTERVAL_MS,
  );
  app.addHook('preClose', async () => {
    clearInterval(heartbeatTimer);
    // Clients come back after a closed transport, but not after a socket.io disconnect.
    io.engine.close();
  });

  return (batch) => {
    if (batch.kind === 'newGeneration') {
      encoder = new LeagueEncoder(batch.baseline);
      watchedGames.clear();
      io.emit('sync', encoder.createSyncMessage());
    } else if (batch.kind === 'changed') {
      const message = encoder.encodeChanges(batch);
      if (message) io.emit('league', message);
      for (const game of batch.games.games) void watchedGames.sendChanges(game);
    }
  };
}
