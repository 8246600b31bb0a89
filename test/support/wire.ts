import { once } from 'node:events';
import { request, type IncomingMessage, type RequestOptions } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { io, type Socket } from 'socket.io-client';

export const GZIP = { headers: { 'accept-encoding': 'gzip' } };

/** A reply as it crossed the network. `fetch` would tidy the path and unzip the body. */
export async function rawReply(url: string, path: string, options: RequestOptions = {}) {
  const sent = request(url, { path, ...options }).end();
  const [reply] = (await once(sent, 'response')) as [IncomingMessage];
  return { status: reply.statusCode, headers: reply.headers, body: await buffer(reply) };
}

/** A stream client on a connection of its own, once it is connected. */
export function joinStream(url: string): Promise<Socket> {
  const socket = io(url, { transports: ['websocket'], forceNew: true });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket)).once('connect_error', reject);
  });
}
