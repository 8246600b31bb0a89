import { fastify, type FastifyInstance } from 'fastify';
import { SECOND } from '@league/calendar';
import type { Settings } from '../settings';
import { refuse, sendError } from './errors';
import { limitRate } from './rateLimit';
import { cutOffStragglersOnClose } from './shutdown';

/** Hop 0 is the machine that connected. Any address further back is the client's own claim. */
function trustNearestHop(_address: string, hop: number): boolean {
  return hop === 0;
}

/** What every route shares: the rate limit, errors as JSON, and a close that ends. */
export async function createApp({ trustProxy, rateLimit }: Settings): Promise<FastifyInstance> {
  const app = fastify({
    trustProxy: trustProxy === true ? trustNearestHop : trustProxy,
    requestTimeout: 30 * SECOND,
    frameworkErrors: sendError,
  });
  app.removeAllContentTypeParsers();
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((_request, reply) => refuse(reply, 404, 'There is no such route.'));
  await limitRate(app, rateLimit);
  cutOffStragglersOnClose(app);
  return app;
}
