import type { FastifyInstance, FastifyReply } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import once from 'lodash/once';
import range from 'lodash/range';
import { z } from 'zod';
import { addDays } from '@league/calendar';
import { MAX_DAYS } from '@league/replies';
import { teamById } from '@league/teams';
import type { LiveGame } from '../db/read/liveGames';
import { wholeNumber } from '../wholeNumber';
import { packNotFound, sendPacked, type PackedReply } from './packedReply';
import { getDateRangePriority, getGamePriority } from './priority';
import type { Replies } from './replies';

const MAX_ID = 2 ** 31 - 1;

const idParams = z.object({ id: wholeNumber(0, MAX_ID) });

const gamesQuery = z.object({
  date: z.iso
    .date({ error: 'must be a date written as YYYY-MM-DD', abort: true })
    .refine((date) => date >= '1900', 'must be in 1900 or later'),
  days: wholeNumber(1, MAX_DAYS).optional(),
});

const gameQuery = z.object({ since: wholeNumber(0, Number.MAX_SAFE_INTEGER).optional() });

/** Matches only paths that `idParams` and `gameQuery` accept. */
const VALID_GAME_PATH = /^\/games\/(\d{1,9})(?:\?since=(\d{1,15}))?$/;

const packUnknownTeam = once(() => packNotFound('No team has this id.'));

function findCachedReply({ games, lists }: Replies, path: string): PackedReply | undefined {
  const match = VALID_GAME_PATH.exec(path);
  return match ? games.getCached(Number(match[1]), Number(match[2] ?? 0)) : lists.getCached(path);
}

async function sendWhenPacked(reply: FastifyReply, packed: Promise<PackedReply>): Promise<void> {
  sendPacked(reply, await packed);
}

export function addLeagueRoutes(
  app: FastifyInstance,
  replies: Replies,
  getLiveGames: () => LiveGame[],
): void {
  const { games, lists } = replies;

  function getGames(date: string, days: number | undefined): Promise<PackedReply> {
    const path = `/games?date=${date}${days ? `&days=${days}` : ''}`;
    const dates = range(days ?? 1).map((offset) => addDays(date, offset));
    return lists.getGames(path, dates, getDateRangePriority(dates, getLiveGames(), Date.now()));
  }

  function getGame(id: number, since: number | undefined): Promise<PackedReply> {
    return games.getGame(id, since, getGamePriority(id, getLiveGames()));
  }

  function getTeam(id: number): Promise<PackedReply> {
    const team = teamById(id);
    return team ? lists.getTeam(team) : packUnknownTeam();
  }

  // A cached path needs no validation, so nearly every request ends here.
  app.addHook('preParsing', ({ method, url }, reply, _payload, next) => {
    const cached = method === 'GET' && findCachedReply(replies, url);
    if (cached) sendPacked(reply, cached);
    else next();
  });

  app
    .setValidatorCompiler(validatorCompiler)
    .withTypeProvider<ZodTypeProvider>()
    .get('/games', { schema: { querystring: gamesQuery } }, ({ query }, reply) =>
      sendWhenPacked(reply, getGames(query.date, query.days)),
    )
    .get(
      '/games/:id',
      { schema: { params: idParams, querystring: gameQuery } },
      ({ params, query }, reply) => sendWhenPacked(reply, getGame(params.id, query.since)),
    )
    .get('/teams/:id', { schema: { params: idParams } }, ({ params }, reply) =>
      sendWhenPacked(reply, getTeam(params.id)),
    )
    .get('/standings', (_request, reply) => sendWhenPacked(reply, lists.getStandings()))
    .get('/updates', (_request, reply) => sendWhenPacked(reply, lists.getUpdates()))
    .get('/players', (_request, reply) => sendWhenPacked(reply, lists.getPlayers()));
}
