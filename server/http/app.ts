import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { fastify, type FastifyInstance } from 'fastify';
import { MINUTE, SECOND } from '@league/calendar';
import type { Settings } from '../settings';
import { refuse, sendError } from './errors';
import { cutOffStragglersOnClose } from './shutdown';

const ADDRESSES_COUNTED = 100_000;

/** Hop 0 is the machine that connected. Any address further back is the client's own claim. */
function trustNearestHop(_address: string, hop: number): boolean {
  return hop === 0;
}

/** What every route shares: CORS, the rate limit and errors as JSON. */
export async function createApp(settings: Settings): Promise<FastifyInstance> {
  const app = fastify({
    trustProxy: settings.trustProxy === true ? trustNearestHop : settings.trustProxy,
    requestTimeout: 30 * SECOND,
    frameworkErrors: sendError,
  });

  // The app measures the age of its data on this server's clock.
  await app.register(cors, { methods: 'GET,HEAD', exposedHeaders: 'Date' });
  await app.register(rateLimit, {
    max: settings.rateLimit,
    timeWindow: MINUTE,
    cache: ADDRESSES_COUNTED,
    // A reply is the same for every fan, so it carries nobody's count.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });

  app.removeAllContentTypeParsers();
  app.setErrorHandler(sendError);
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, (_request, reply) =>
    refuse(reply, 404, 'There is no such route.'),
  );
  cutOffStragglersOnClose(app);
  return app;
}
