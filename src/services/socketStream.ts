import { io } from 'socket.io-client';
import { SECOND } from '@league/calendar';
import {
  decodeDetailPatch,
  decodeLeagueMessage,
  decodeSyncMessage,
  EVENTS,
} from '@league/stream/events';
import type { LeagueStream, StreamListener } from './LeagueApi';

const CONNECT_TIMEOUT = 8 * SECOND;
const MAX_RECONNECT_DELAY = 15 * SECOND;

export function openSocketStream(baseURL: string, listener: StreamListener): LeagueStream {
  const { origin, pathname } = new URL(baseURL);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECT_DELAY,
    timeout: CONNECT_TIMEOUT,
    forceNew: true,
  });

  function addHandler<T>(
    event: string,
    decode: (args: unknown[]) => T | undefined,
    handle: (message: T) => void,
  ): void {
    socket.on(event, (...args: unknown[]) => {
      const message = decode(args);
      if (message) handle(message);
      else listener.onUnreadable();
    });
  }

  addHandler(EVENTS.sync, decodeSyncMessage, (message) => listener.onSync(message));
  addHandler(EVENTS.league, decodeLeagueMessage, (message) => listener.onLeague(message));
  addHandler(EVENTS.game, decodeDetailPatch, (patch) => listener.onGame(patch));
  socket.on('disconnect', () => listener.onDisconnect());
  return {
    watch: (gameIds) => socket.emit('watch', gameIds),
    close: () => socket.off().close(),
  };
}
