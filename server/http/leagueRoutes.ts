import type { FastifyInstance, FastifyReply } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import once from 'lodash/once';
import { z } from 'zod';
import { listDates } from '@league/calendar';
import { MAX_DAYS } from '@league/replies';
import { teamById } from '@league/teams';
import type { LiveGame } from '../db/read/liveGames';
import { wholeNumber } from '../wholeNumber';
import { packNotFound, sendPacked, type RouteReply } from './packedReply';
import { getDateRangePriority, getGamePriority } from './priority';
import type { Replies } from './replies';

const MAX_ID = 2 ** 31 - 1;

const tokenSchema = z.string().regex(/^\w{1,32}$/, 'must be 1 to 32 letters or digits');

const idParams = z.object({ id: wholeNumber(0, MAX_ID) });

const gamesQuery = z.object({
  date: z.iso
    .date({ error: 'must be a date written as YYYY-MM-DD', abort: true })
    .refine((date) => date >= '1900', 'must be in 1900 or later'),
  days: wholeNumber(1, MAX_DAYS).optional(),
  digest: tokenSchema.optional(),
});

const gameQuery = z.object({
  since: wholeNumber(0, Number.MAX_SAFE_INTEGER).optional(),
  generation: tokenSchema.optional(),
});

/** Matches only paths that `idParams` and `gameQuery` accept. */
const VALID_GAME_PATH = /^\/games\/(\d{1,9})(?:\?since=(\d{1,15})(?:&generation=(\w{1,32}))?)?$/;
const PATH_WITH_DIGEST = /^(\/games\?.+)&digest=(\w{1,32})$/;

const packUnknownTeam = once(() => packNotFound('No team has this id.'));

export function findCachedReply({ games, lists }: Replies, path: string): RouteReply | undefined {
  const gameMatch = VALID_GAME_PATH.exec(path);
  if (gameMatch) {
    const [, id, since = 0, generation] = gameMatch;
    return games.getCached(Number(id), { since: Number(since), generation });
  }
  const [, listPath = path, digest] = PATH_WITH_DIGEST.exec(path) ?? [];
  return lists.getCached(listPath, digest);
}

async function sendWhenPacked(reply: FastifyReply, packed: Promise<RouteReply>): Promise<void> {
  const packedReply = await packed;
  sendPacked(reply.hijack().raw, packedReply);
}

export function addLeagueRoutes(
  app: FastifyInstance,
  replies: Replies,
  getLiveGames: () => LiveGame[],
): void {
  const { games, lists } = replies;

  function getGames({ date, days, digest }: z.output<typeof gamesQuery>): Promise<RouteReply> {
    const path = `/games?date=${date}${days ? `&days=${days}` : ''}`;
    const dates = listDates(date, days ?? 1);
    const priority = getDateRangePriority(dates, getLiveGames(), Date.now());
    return lists.getGames(path, dates, priority, digest);
  }

  function getGame(id: number, query: z.output<typeof gameQuery>): Promise<RouteReply> {
    return games.getGame(id, query, getGamePriority(id, getLiveGames()));
  }

  function getPreview(id: number): Promise<RouteReply> {
    return lists.getPreview(id, getGamePriority(id, getLiveGames()));
  }

  function getTeam(id: number): Promise<RouteReply> {
    const team = teamById(id);
    return team ? lists.getTeam(team) : packUnknownTeam();
  }

  app
    .setValidatorCompiler(validatorCompiler)
    .withTypeProvider<ZodTypeProvider>()
    .get('/games', { schema: { querystring: gamesQuery } }, ({ query }, reply) =>
      sendWhenPacked(reply, getGames(query)),
    )
    .get(
      '/games/:id',
      { schema: { params: idParams, querystring: gameQuery } },
      ({ params, query }, reply) => sendWhenPacked(reply, getGame(params.id, query)),
    )
    .get('/games/:id/preview', { schema: { params: idParams } }, ({ params }, reply) =>
      sendWhenPacked(reply, getPreview(params.id)),
    )
    .get('/teams/:id', { schema: { params: idParams } }, ({ params }, reply) =>
      sendWhenPacked(reply, getTeam(params.id)),
    )
    .get('/players/:id', { schema: { params: idParams } }, ({ params }, reply) =>
      sendWhenPacked(reply, lists.getPlayer(params.id)),
    )
    .get('/leaders', (_request, reply) => sendWhenPacked(reply, lists.getLeaders()))
    .get('/standings', (_request, reply) => sendWhenPacked(reply, lists.getStandings()))
    .get('/playoffs', (_request, reply) => sendWhenPacked(reply, lists.getPlayoffs()))
    .get('/updates', (_request, reply) => sendWhenPacked(reply, lists.getUpdates()))
    .get('/players', (_request, reply) => sendWhenPacked(reply, lists.getPlayers()));
}
