import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { MINUTE, SECOND } from '@league/calendar';
import { refuse } from './errors';

const ADDRESSES_COUNTED = 100_000;

interface Tally {
  requests: number;
}

/**
 * Counts requests by address, and forgets every address each minute. Fastify's own limiter is
 * asynchronous, which is a large part of the cost of a cached reply.
 */
export function limitRate(app: FastifyInstance, perMinute: number): void {
  const tallies = new LRUCache<string, Tally>({ max: ADDRESSES_COUNTED });
  let minuteStart = performance.now();
  const timer = setInterval(() => {
    minuteStart = performance.now();
    tallies.clear();
  }, MINUTE);

  /** One subscriber has a whole IPv6 network, so its addresses share a tally. */
  function startTally(address: string): Tally {
    const network = normalizeIP(address);
    const tally = tallies.get(network) ?? { requests: 0 };
    tallies.set(network, tally).set(address, tally);
    return tally;
  }

  app.addHook('onClose', async () => clearInterval(timer));
  // A connection that has already closed has no address.
  app.addHook('onRequest', ({ ip = '' }, reply, next) => {
    const tally = tallies.get(ip) ?? startTally(ip);
    tally.requests += 1;
    if (tally.requests <= perMinute) return next();

    const wait = Math.max(1, Math.ceil((minuteStart + MINUTE - performance.now()) / SECOND));
    refuse(reply.header('retry-after', wait), 429, `Rate limit reached. Try again in ${wait} s.`);
  });
}
