import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { MINUTE } from '@league/calendar';
import type { Settings } from '../settings';
import { createClientKeyGetter } from './clientAddress';

const MAX_TRACKED_ADDRESSES = 100_000;

/** Limits each client address, counting all routes and unknown paths together. */
export async function limitRate(app: FastifyInstance, settings: Settings): Promise<void> {
  const getClientKey = createClientKeyGetter(settings.trustProxy);
  await app.register(rateLimit, {
    global: false,
    max: settings.rateLimit,
    timeWindow: MINUTE,
    cache: MAX_TRACKED_ADDRESSES,
    keyGenerator: ({ raw }) => getClientKey(raw),
    // A CDN shares successful replies between clients, so they carry no per-client counters.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
  app.addHook('onRequest', app.rateLimit());
}
