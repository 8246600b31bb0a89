import type { IncomingMessage } from 'node:http';
import { LRUCache } from 'lru-cache';
import { MINUTE, SECOND } from '@league/calendar';
import type { Settings } from '../settings';
import { createClientKeyGetter } from './clientAddress';

const MAX_TRACKED_ADDRESSES = 100_000;

interface RequestWindow {
  endsAt: number;
  requestCount: number;
}

/** Counts `request`, and returns the seconds that its client must wait, or 0 if it is admitted. */
export type RateLimiter = (request: IncomingMessage) => number;

/** Not a Fastify plugin, because it also counts the cached replies that bypass Fastify. */
export function createRateLimiter({ rateLimit, trustProxy }: Settings): RateLimiter {
  const getClientKey = createClientKeyGetter(trustProxy);
  const windows = new LRUCache<string, RequestWindow>({ max: MAX_TRACKED_ADDRESSES });

  return (request) => {
    const now = Date.now();
    const clientKey = getClientKey(request);
    let window = windows.get(clientKey);
    if (!window || window.endsAt <= now) {
      window = { endsAt: now + MINUTE, requestCount: 0 };
      windows.set(clientKey, window);
    }
    window.requestCount += 1;
    return window.requestCount <= rateLimit ? 0 : Math.ceil((window.endsAt - now) / SECOND);
  };
}
