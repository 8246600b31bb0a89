import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request, type IncomingMessage, type RequestOptions } from 'node:http';
import type { Socket as TcpSocket } from 'node:net';
import { buffer, text } from 'node:stream/consumers';
import noop from 'lodash/noop';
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

const TEXT_OPCODE = 0x1;
export const PING_OPCODE = 0x9;

/** A final client frame with an all-zero mask. `payload` must be under 126 bytes. */
function encodeFrame(payload: string, opcode: number) {
  const header = Buffer.from([0x80 | opcode, 0x80 | payload.length, 0, 0, 0, 0]);
  return Buffer.concat([header, Buffer.from(payload)]);
}

/** A WebSocket to the stream with no client library, so it reads nothing until it is resumed. */
export async function connectRawStream(url: string, { headers = {}, sessionId = '' } = {}) {
  const upgrade = request(url, {
    path: `/socket.io/?EIO=4&transport=websocket${sessionId && `&sid=${sessionId}`}`,
    headers: {
      connection: 'upgrade',
      upgrade: 'websocket',
      'sec-websocket-version': '13',
      'sec-websocket-key': randomBytes(16).toString('base64'),
      ...headers,
    },
  }).end();
  const socket = await new Promise<TcpSocket>((resolve, reject) => {
    upgrade.once('error', reject);
    upgrade.once('response', async (response) => reject(new Error(await text(response))));
    upgrade.once('upgrade', (_response, upgraded, head) => {
      upgraded.on('error', noop).unshift(head);
      resolve(upgraded);
    });
  });
  const sendFrame = (payload: string, opcode = TEXT_OPCODE) =>
    socket.write(encodeFrame(payload, opcode));
  return { socket, sendFrame };
}

/** A stream client that is sent every message and reads none. */
export async function joinStreamWithoutReading(url: string) {
  const CONNECT_PACKET = '40';
  const PONG_PACKET = '3';
  const { socket, sendFrame } = await connectRawStream(url);
  sendFrame(CONNECT_PACKET);
  return { socket, sendHeartbeat: () => sendFrame(PONG_PACKET) };
}
