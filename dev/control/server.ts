import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { SIDES } from '@league/game';
import type { LiveLeague } from '../league/liveLeague';
import { applyControl, openGames } from './controls';
import { CONTROLS, type ControlReply } from './protocol';

const orderSchema = z.object({ id: z.int(), control: z.enum(CONTROLS), side: z.enum(SIDES) });

/** What the dev panel talks to. It is apart from the real server, which only reads. */
export function controlServer(league: LiveLeague): FastifyInstance {
  return Fastify()
    .setValidatorCompiler(validatorCompiler)
    .register(cors)
    .withTypeProvider<ZodTypeProvider>()
    .get('/games', () => openGames(league))
    .post('/orders', { schema: { body: orderSchema } }, ({ body }): ControlReply => ({
      message: applyControl(league, body, Date.now()),
    }));
}
