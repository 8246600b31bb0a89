import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { LiveLeague } from '../league/liveLeague';
import { applyControl } from './controls';
import { orderSchema, type OrderReply } from './protocol';

/** What the dev panel talks to. It is apart from the real server, which only reads. */
export function controlServer(league: LiveLeague): FastifyInstance {
  return Fastify()
    .setValidatorCompiler(validatorCompiler)
    .register(cors)
    .withTypeProvider<ZodTypeProvider>()
    .post('/orders', { schema: { body: orderSchema } }, ({ body }): OrderReply => ({
      message: applyControl(league, body, Date.now()),
    }));
}
