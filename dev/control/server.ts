import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Publisher } from '../league/Publisher';
import { applyControl, jumpToPlayoffs } from './controls';
import { orderSchema, type OrderReply } from './protocol';

/** What the dev panel talks to. It is apart from the real server, which only reads. */
export function controlServer(publisher: Publisher): FastifyInstance {
  return Fastify()
    .setValidatorCompiler(validatorCompiler)
    .register(cors)
    .withTypeProvider<ZodTypeProvider>()
    .post('/orders', { schema: { body: orderSchema } }, ({ body }): OrderReply => ({
      message: applyControl(publisher.league, body, Date.now()),
    }))
    .post('/playoffs', async (): Promise<OrderReply> => ({
      message: await jumpToPlayoffs(publisher, Date.now()),
    }));
}
