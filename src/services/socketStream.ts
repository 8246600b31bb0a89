import { io } from 'socket.io-client';
import type { z } from 'zod';
import { SECOND } from '@league/calendar';
import { detailPatchSchema } from '@league/stream/detailPatch';
import { leagueMessageSchema, syncMessageSchema } from '@league/stream/messages';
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

  function addHandler<T>(event: string, schema: z.ZodType<T>, handle: (message: T) => void): void {
    socket.on(event, (message: unknown) => {
      const { data } = schema.safeParse(message);
      if (data) handle(data);
      else listener.onUnreadable();
    });
  }

  addHandler('sync', syncMessageSchema, (message) => listener.onSync(message));
  addHandler('league', leagueMessageSchema, (message) => listener.onLeague(message));
  addHandler('game', detailPatchSchema, (patch) => listener.onGame(patch));
  socket.on('disconnect', () => listener.onDisconnect());
  return {
    watch: (gameIds) => socket.emit('watch', gameIds),
    close: () => socket.off().close(),
  };
}
