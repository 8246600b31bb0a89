import { create, type AxiosResponse } from 'axios';
import { z } from 'zod';
import { SECOND } from '@league/calendar';
import {
  gameReplySchema,
  gamesReplySchema,
  leadersReplySchema,
  playerReplySchema,
  playersReplySchema,
  playoffsReplySchema,
  previewReplySchema,
  standingsReplySchema,
  teamReplySchema,
  updatesReplySchema,
  type Reply,
} from '@league/replies';
import type { ApiResponse, GamesList, LeagueApi, RequestOptions, TeamDetail } from './LeagueApi';
import { openSocketStream } from './socketStream';

const TIMEOUT = 8 * SECOND;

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

/** A 404 that names no generation comes from a proxy, and says nothing about the game or player. */
const notFoundSchema = z.object({ generation: z.string() });

type HttpResponse = AxiosResponse<unknown>;

function readServerTime({ headers }: HttpResponse): number {
  return Date.parse(String(headers.date)) || Date.now();
}

function parseReply<T extends Reply>(response: HttpResponse, schema: z.ZodType<T>): ApiResponse<T> {
  if (response.status !== 200) throw new Error(`Unexpected HTTP status ${response.status}.`);
  const body = schema.parse(response.data);
  return { body, generation: body.generation, serverTime: readServerTime(response) };
}

function parseConditionalReply<T extends Reply>(
  response: HttpResponse,
  schema: z.ZodType<T>,
): ApiResponse<T | undefined> {
  if (response.status === 204) return { body: undefined, serverTime: readServerTime(response) };
  return parseReply(response, schema);
}

function parseNotFound(response: HttpResponse): ApiResponse<null> {
  const { generation } = notFoundSchema.parse(response.data);
  return { body: null, generation, serverTime: readServerTime(response) };
}

export function httpLeagueApi(baseURL: string): LeagueApi {
  // The server ignores `Accept`, and every poll would pay for axios's default value.
  const http = create({ baseURL, headers: { Accept: false }, validateStatus: null });

  async function get(
    path: string,
    { signal, params }: RequestOptions & { params?: object } = {},
  ): Promise<HttpResponse> {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    // axios's own timeout counts only idle time on iOS, so a trickling reply would never end.
    const timer = setTimeout(abort, TIMEOUT);
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    try {
      return await http.get(path, { params, signal: controller.signal });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  }

  // The server's fast path matches the parameters in this order.
  return {
    async getGames(date, days, { signal, digest } = {}) {
      const response = await get('/games', { signal, params: { date, days, digest } });
      return (digest ? parseConditionalReply : parseReply)(response, gamesListSchema);
    },
    async getGame(id, since, { signal, generation } = {}) {
      const response = await get(`/games/${id}`, { signal, params: { since, generation } });
      if (response.status === 404) return parseNotFound(response);
      return (generation ? parseConditionalReply : parseReply)(response, gameReplySchema);
    },
    async getPreview(id, options) {
      const response = await get(`/games/${id}/preview`, options);
      if (response.status === 404) return parseNotFound(response);
      return parseReply(response, previewReplySchema);
    },
    getStandings: async (options) =>
      parseReply(await get('/standings', options), standingsReplySchema),
    getTeam: async (id, options) =>
      parseReply(await get(`/teams/${id}`, options), teamDetailSchema),
    getUpdates: async (options) => parseReply(await get('/updates', options), updatesReplySchema),
    getPlayers: async (options) => parseReply(await get('/players', options), playersReplySchema),
    async getPlayer(id, options) {
      const response = await get(`/players/${id}`, options);
      if (response.status === 404) return parseNotFound(response);
      return parseReply(response, playerReplySchema);
    },
    getLeaders: async (options) => parseReply(await get('/leaders', options), leadersReplySchema),
    getPlayoffs: async (options) =>
      parseReply(await get('/playoffs', options), playoffsReplySchema),
    openStream: (listener) => openSocketStream(baseURL, listener),
  };
}
