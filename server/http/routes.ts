import type { FastifyInstance, FastifyReply } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { MAX_DAYS } from '@league/replies';
import type { ChangeListener } from '../db/read/listen';
import { inSnapshot, ReadFailed } from '../db/read/snapshot';
import { readVersion } from '../db/read/version';
import type { Database } from '../db/schema';
import { wholeNumber } from '../wholeNumber';
import { sendPacked, UNCACHED, type PackedReply } from './packedReply';
import type { Replies } from './replies';

const LARGEST_ID = 2 ** 31 - 1;

const idParams = z.object({ id: wholeNumber(0, LARGEST_ID) });

const gamesQuery = z.object({
  date: z.iso
    .date({ error: 'must be a date written as YYYY-MM-DD', abort: true })
    .refine((date) => date >= '1900', 'must be in 1900 or later'),
  days: wholeNumber(1, MAX_DAYS).optional(),
});

const gameQuery = z.object({ since: wholeNumber(0, Number.MAX_SAFE_INTEGER).optional() });

async function send(reply: FastifyReply, packing: Promise<PackedReply>): Promise<void> {
  sendPacked(reply, await packing);
}

export function addLeagueRoutes(app: FastifyInstance, replies: Replies): void {
  // A cached path has been validated before, so nearly every request ends here.
  app.addHook('preParsing', ({ method, url }, reply, _payload, next) => {
    const cached = method === 'GET' && replies.cached(url);
    if (cached) sendPacked(reply, cached);
    else next();
  });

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
    reply.headers(UNCACHED);
    return inSnapshot(db, readVersion);
  });
}
