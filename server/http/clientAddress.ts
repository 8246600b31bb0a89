import type { IncomingMessage } from 'node:http';
import proxyAddr from '@fastify/proxy-addr';
import { normalizeIP } from '@fastify/rate-limit';
import type { Settings } from '../settings';

/** Returns the key under which limits count a client: its IPv4 address, or its IPv6 /64. */
export type ClientKeyGetter = (request: IncomingMessage) => string;

/** Hop 0 is the machine that connected. Any address further back is the client's own claim. */
function isNearestHop(_address: string, hop: number): boolean {
  return hop === 0;
}

export function createClientKeyGetter(trustProxy: Settings['trustProxy']): ClientKeyGetter {
  // The address is undefined once the socket has closed.
  if (!trustProxy) return ({ socket }) => normalizeIP(socket.remoteAddress ?? '');

  const isTrusted = trustProxy === true ? isNearestHop : proxyAddr.compile(trustProxy);
  return (request) => normalizeIP(proxyAddr(request, isTrusted) ?? '');
}
