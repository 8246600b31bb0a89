import type { FastifyInstance } from 'fastify';
import chunk from 'lodash/chunk';
import { Server } from 'socket.io';
import { MINUTE } from '@league/calendar';
import {
  encodeLeagueMessage,
  EVENTS,
  type ClientEvents,
  type ServerEvents,
} from '@league/stream/events';
import type { LeagueMessage } from '@league/stream/messages';
import type { ChangeBatch } from '../db/read/changeBatch';
import type { Settings } from '../settings';
import { LeagueEncoder, type LeagueChanges, type StreamBaseline } from './LeagueEncoder';
import { closeOnUpgrade, createConnectionLimiter, limitBuffering } from './limits';
import { handleWatchEvents, WatchedGames, type LoadGame } from './watchedGames';

/** Enough for socket.io's own packets and `watch`. Anything larger closes the connection. */
const MAX_CLIENT_MESSAGE_BYTES = 1024;
/** An empty message lets a client detect that it missed the last change. */
const HEARTBEAT_INTERVAL_MS = MINUTE;
const BROADCAST_CHUNK_SIZE = 250;

interface StreamOptions {
  settings: Settings;
  baseline: StreamBaseline;
  loadGame: LoadGame;
}

/**
 * Like `io.emit`, but lets each chunk's write callbacks run before the next chunk. Otherwise every
 * client's write state lives until the last write, and is promoted to V8's old generation.
 */
async function broadcastMessage(
  io: Server<ClientEvents, ServerEvents>,
  message: LeagueMessage,
): Promise<void> {
  const args = encodeLeagueMessage(message);
  for (const socketIds of chunk([...io.of('/').sockets.keys()], BROADCAST_CHUNK_SIZE)) {
    io.to(socketIds).emit(EVENTS.league, ...args);
    // No I/O or timer runs between ticks, so no later message can overtake this one.
    await new Promise((resolve) => process.nextTick(resolve));
  }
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
    socket.emit(EVENTS.sync, encoder.createSyncMessage());
    handleWatchEvents(socket);
  });

  const heartbeatTimer = setInterval(
    () => broadcastMessage(io, encoder.createHeartbeat()),
    HEARTBEAT_INTERVAL_MS,
  );
  app.addHook('preClose', async () => {
    clearInterval(heartbeatTimer);
    // Clients come back after a closed transport, but not after a socket.io disconnect.
    io.engine.close();
  });

  async function broadcastChanges(changes: LeagueChanges): Promise<void> {
    const message = encoder.encodeChanges(changes);
    if (message) await broadcastMessage(io, message);
    for (const game of changes.games.games) void watchedGames.sendChanges(game);
  }

  return (batch) => {
    if (batch.kind === 'newGeneration') {
      encoder = new LeagueEncoder(batch.baseline);
      watchedGames.clear();
      io.emit(EVENTS.sync, encoder.createSyncMessage());
    } else if (batch.kind === 'changed') {
      void broadcastChanges(batch);
    }
  };
}
