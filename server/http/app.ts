import { createServer, type RequestListener, type Server } from 'node:http';
import { fastify, type FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { SECOND } from '@league/calendar';
import type { Settings } from '../settings';
import { createErrorHandler, sendErrorResponse } from './errors';
import { sendPacked, type RouteReply } from './packedReply';
import { createRateLimiter } from './rateLimit';
import { destroySocketsOnClose } from './shutdown';

// Node's own 5 s keep-alive would close the connection between two polls.
const SERVER_OPTIONS = { requestTimeout: 30 * SECOND, keepAliveTimeout: 72 * SECOND };

/** What every route shares: the rate limit, errors as JSON, and a bounded shutdown. */
export function createApp(
  settings: Settings,
  logger: Logger,
  getCachedReply?: (path: string) => RouteReply | undefined,
): FastifyInstance {
  const countRequest = createRateLimiter(settings);

  /** A cached path needs no routing or validation, so nearly every request bypasses Fastify. */
  function createHttpServer(routeRequest: RequestListener): Server {
    return createServer(SERVER_OPTIONS, (request, response) => {
      const cached = request.method === 'GET' && getCachedReply?.(request.url ?? '');
      if (!cached) return routeRequest(request, response);

      const retryAfterSeconds = countRequest(request);
      if (retryAfterSeconds > 0) routeRequest(request, response);
      else sendPacked(response, cached);
    });
  }

  const handleError = createErrorHandler(logger);
  // No `loggerInstance`: Fastify's own lines contain request URLs and addresses.
  const app = fastify({ serverFactory: createHttpServer, frameworkErrors: handleError });
  app.removeAllContentTypeParsers();
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) =>
    sendErrorResponse(reply, 404, 'There is no such route.'),
  );
  app.addHook('onRequest', ({ raw }, reply, next) => {
    const retryAfterSeconds = countRequest(raw);
    if (retryAfterSeconds === 0) return next();
    reply.header('retry-after', retryAfterSeconds);
    sendErrorResponse(reply, 429, `Rate limit exceeded. Try again in ${retryAfterSeconds} s.`);
  });
  destroySocketsOnClose(app);
  return app;
}
