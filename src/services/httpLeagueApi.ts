import { create, type AxiosResponse } from 'axios';
import { io } from 'socket.io-client';
import { z } from 'zod';
import { SECOND } from '@league/calendar';
import {
  gameReplySchema,
  gamesReplySchema,
  playersReplySchema,
  standingsReplySchema,
  teamReplySchema,
  updatesReplySchema,
} from '@league/replies';
import type { Answer, GamesList, LeagueApi, StreamListener, TeamDetail } from './LeagueApi';

const TIMEOUT = 8 * SECOND;
const LONGEST_STREAM_RETRY = 15 * SECOND;

const rawGamesSchema = z.looseObject({ games: z.array(z.unknown()) });

const gamesListSchema = rawGamesSchema.transform((sent): GamesList => {
  const reply = gamesReplySchema.parse(sent);
  const partial = reply.games.length < sent.games.length;
  if (partial && reply.games.length === 0) throw new Error('No game in the reply can be read.');
  return { ...reply, partial };
});

const teamDetailSchema = rawGamesSchema.transform((sent): TeamDetail => {
  const reply = teamReplySchema.parse(sent);
  return { ...reply, partial: reply.games.length < sent.games.length };
});

function openStream(baseURL: string, listener: StreamListener): () => void {
  const { origin, pathname } = new URL(baseURL);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    reconnectionDelayMax: LONGEST_STREAM_RETRY,
    timeout: TIMEOUT,
    forceNew: true,
  });

  function listen<T>(event: string, schema: z.ZodType<T>, receive: (message: T) => void): void {
    socket.on(event, (message: unknown) => {
      const { data } = schema.safeParse(message);
      if (data) receive(data);
    });
  }

  socket.on('connect', listener.onConnect);
  socket.on('connect_error', listener.onAttemptFailed);
  listen('games', gamesReplySchema, listener.onGames);
  listen('updates', updatesReplySchema, listener.onUpdates);
  return () => socket.close();
}

export function httpLeagueApi(baseURL: string): LeagueApi {
  const http = create({ baseURL, validateStatus: (status) => status === 200 || status === 404 });

  async function get<T>(path: string, schema: z.ZodType<T>, params?: object): Promise<Answer<T>> {
    // axios's own timeout counts only idle time on iOS, so a trickling reply would never end.
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), TIMEOUT);
    const { status, data, headers }: AxiosResponse<unknown> = await http
      .get(path, { params, signal: abort.signal })
      .finally(() => clearTimeout(timer));

    return {
      body: schema.parse(status === 404 ? null : data),
      serverTime: Date.parse(String(headers.date)) || Date.now(),
    };
  }

  return {
    getGames: (date, days) => get('/games', gamesListSchema, { date, days }),
    getGame: (id, since) => get(`/games/${id}`, gameReplySchema.nullable(), { since }),
    getStandings: () => get('/standings', standingsReplySchema),
    getTeam: (id) => get(`/teams/${id}`, teamDetailSchema.nullable()),
    getUpdates: () => get('/updates', updatesReplySchema),
    getPlayers: () => get('/players', playersReplySchema),
    openStream: (listener) => openStream(baseURL, listener),
  };
}
