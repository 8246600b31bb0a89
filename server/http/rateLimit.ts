import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { MINUTE } from '@league/calendar';

const MAX_TRACKED_ADDRESSES = 100_000;

/** Limits each client address, counting all routes and unknown paths together. */
export async function limitRate(app: FastifyInstance, requestsPerMinute: number): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    max: requestsPerMinute,
    timeWindow: MINUTE,
    cache: MAX_TRACKED_ADDRESSES,
    // `ip` is undefined once the socket has closed, and the default generator then throws.
    keyGenerator: ({ ip = '' }) => normalizeIP(ip),
    // A CDN shares successful replies between clients, so they carry no per-client counters.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
  app.addHook('onRequest', app.rateLimit());
}
