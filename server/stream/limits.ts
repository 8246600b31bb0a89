import type { Socket as TcpSocket } from 'node:net';
import type { ServerOptions, Socket } from 'socket.io';
import { MINUTE } from '@league/calendar';
import { createClientKeyGetter } from '../http/clientAddress';
import type { Settings } from '../settings';

type Connection = Socket['conn'];

const MAX_BACKLOG_BYTES = 128 * 2 ** 10;
/** A client needs about 20 bytes a minute, for its heartbeats. */
const MAX_RECEIVED_BYTES_PER_MINUTE = 16 * 2 ** 10;

/** Returns an `allowRequest` that admits `streamLimit` concurrent connections from one address. */
export function createConnectionLimiter({
  streamLimit,
  trustProxy,
}: Settings): ServerOptions['allowRequest'] {
  const getClientKey = createClientKeyGetter(trustProxy);
  const connectionCounts = new Map<string, number>();

  function releaseConnection(clientKey: string): void {
    const count = connectionCounts.get(clientKey) ?? 0;
    if (count > 1) connectionCounts.set(clientKey, count - 1);
    else connectionCounts.delete(clientKey);
  }

  return (request, callback) => {
    const clientKey = getClientKey(request);
    const count = connectionCounts.get(clientKey) ?? 0;
    if (count >= streamLimit) {
      return callback('Too many stream connections from this address.', false);
    }

    connectionCounts.set(clientKey, count + 1);
    request.socket.once('close', () => releaseConnection(clientKey));
    callback(null, true);
  };
}

/** Counts only packets that wait behind an unfinished write, so one message may be of any size. */
function limitBacklog(connection: Connection, socket: TcpSocket): void {
  let backlogBytes = 0;
  connection.on('flush', () => {
    backlogBytes = 0;
  });
  connection.on('packetCreate', ({ data = '' }: { data?: string }) => {
    // A graceful close would wait for the client to read the backlog.
    if (backlogBytes > MAX_BACKLOG_BYTES) socket.destroy();
    backlogBytes += data.length;
  });
}

/** The WebSocket layer answers every ping frame, and buffers those answers outside the backlog. */
function limitReceivedBytes(socket: TcpSocket): void {
  let windowEnd = 0;
  let receivedBytes = 0;
  socket.on('data', (chunk) => {
    if (performance.now() >= windowEnd) {
      windowEnd = performance.now() + MINUTE;
      receivedBytes = 0;
    }
    receivedBytes += chunk.length;
    if (receivedBytes > MAX_RECEIVED_BYTES_PER_MINUTE) socket.destroy();
  });
}

/** Drops a client that makes the server buffer output, by not reading or by sending too much. */
export function limitBuffering(connection: Connection): void {
  const { socket } = connection.request;
  limitBacklog(connection, socket);
  limitReceivedBytes(socket);
}

/** engine.io lets a session move to a second WebSocket, which none of these limits would cover. */
export function closeOnUpgrade(connection: Connection): void {
  connection.on('upgrade', () => connection.close(true));
}
