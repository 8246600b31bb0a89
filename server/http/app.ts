import { fastify, type FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { SECOND } from '@league/calendar';
import type { Settings } from '../settings';
import { createErrorHandler, sendErrorResponse } from './errors';
import { limitRate } from './rateLimit';
import { destroySocketsOnClose } from './shutdown';

/** What every route shares: the rate limit, errors as JSON, and a bounded shutdown. */
export async function createApp(settings: Settings, logger: Logger): Promise<FastifyInstance> {
  const handleError = createErrorHandler(logger);
  // No `loggerInstance`: Fastify's own lines contain request URLs and addresses, and its
  // per-request logging hooks add a quarter to the CPU time of a cached reply.
  const app = fastify({ requestTimeout: 30 * SECOND, frameworkErrors: handleError });
  app.removeAllContentTypeParsers();
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) =>
    sendErrorResponse(reply, 404, 'There is no such route.'),
  );
  await limitRate(app, settings);
  destroySocketsOnClose(app);
  return app;
}
