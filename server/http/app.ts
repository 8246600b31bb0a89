import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { SECOND } from '@league/calendar';
import type { Settings } from '../settings';
import { handleError, sendErrorResponse } from './errors';
import { limitRate } from './rateLimit';
import { destroySocketsOnClose } from './shutdown';

/** What every route shares: the log, the rate limit, errors as JSON, and a bounded shutdown. */
export async function createApp(
  settings: Settings,
  logger: FastifyBaseLogger,
): Promise<FastifyInstance> {
  // Fastify's lines about a request contain its URL or address, and `disableRequestLogging` turns
  // off only some of them.
  const requestLogger = logger.child({}, { level: 'silent' });
  const app = fastify({
    loggerInstance: logger,
    childLoggerFactory: () => requestLogger,
    requestTimeout: 30 * SECOND,
    frameworkErrors: handleError,
  });
  app.removeAllContentTypeParsers();
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) =>
    sendErrorResponse(reply, 404, 'There is no such route.'),
  );
  await limitRate(app, settings);
  destroySocketsOnClose(app);
  return app;
}
