import type { FastifyInstance, FastifyReply } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { MAX_DAYS } from '@league/replies';
import type { ChangeListener } from '../db/read/listen';
import { inSnapshot, lastChanged, ReadFailed } from '../db/read/snapshot';
import type { Database } from '../db/schema';
import { wholeNumber } from '../wholeNumber';
import { sendPacked } from './packedReply';
import type { Answer, Replies } from './replies';

const LARGEST_ID = 2 ** 31 - 1;

const idParams = z.object({ id: wholeNumber(0, LARGEST_ID) });

const gamesQuery = z.object({
  date: z.iso
    .date({ error: 'must be a date written as YYYY-MM-DD', abort: true })
    .refine((date) => date >= '1900', 'must be in 1900 or later'),
  days: wholeNumber(1, MAX_DAYS).default(1),
});

const gameQuery = z.object({ since: wholeNumber(0, Number.MAX_SAFE_INTEGER).optional() });

/** A cached reply leaves at once, without a trip through the promise queue. */
function send(reply: FastifyReply, answer: Answer): void | Promise<FastifyReply> {
  if (!(answer instanceof Promise)) return sendPacked(reply, answer);
  return answer.then((packed) => sendPacked(reply, packed)).then(() => reply);
}

export function addLeagueRoutes(app: FastifyInstance, replies: Replies): void {
  app
    .setValidatorCompiler(validatorCompiler)
    .withTypeProvider<ZodTypeProvider>()
    .get('/games', { schema: { querystring: gamesQuery } }, ({ query }, reply) =>
      send(reply, replies.games(query.date, query.days)),
    )
    .get(
      '/games/:id',
      { schema: { params: idParams, querystring: gameQuery } },
      ({ params, query }, reply) => send(reply, replies.game(params.id, query.since)),
    )
    .get('/teams/:id', { schema: { params: idParams } }, ({ params }, reply) =>
      send(reply, replies.team(params.id)),
    )
    .get('/standings', (_request, reply) => send(reply, replies.standings()))
    .get('/updates', (_request, reply) => send(reply, replies.updates()))
    .get('/players', (_request, reply) => send(reply, replies.players()));
}

export function addHealthRoute(app: FastifyInstance, db: Database, listener: ChangeListener): void {
  app.get('/health', async (_request, reply) => {
    // A server that can read but hears of no changes is serving old scores.
    if (!listener.isListening()) throw new ReadFailed();
    reply.header('cache-control', 'no-store');
    return { updatedAt: await inSnapshot(db, lastChanged) };
  });
}
