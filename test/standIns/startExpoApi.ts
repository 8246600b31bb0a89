import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Socket } from 'node:net';

export const EXPO_USERNAME = 'courtside';
export const EXPO_SECRET = 'valid-secret';

export interface ExpoApi {
  /** The variables that direct Expo CLI to this server. */
  env: Record<string, string>;
  /** `unreachable` resets each request; `unresponsive` leaves it open. */
  state: 'online' | 'unreachable' | 'unresponsive';
  requestCount: number;
  close(): Promise<void>;
}

/** A stand-in for the two calls that a manifest needs: `CurrentUser` and the config schema. */
export async function startExpoApi(): Promise<ExpoApi> {
  const sockets = new Set<Socket>();
  const server = createServer(({ url, headers, socket }, response) => {
    api.requestCount += 1;
    if (api.state === 'unresponsive') return;
    if (api.state === 'unreachable') return void socket.destroy();
    if (url !== '/graphql') return void response.end('{"data":{"schema":{}}}');

    const isAuthorized =
      headers['expo-session'] === EXPO_SECRET || headers.authorization === `Bearer ${EXPO_SECRET}`;
    const body = isAuthorized
      ? { data: { meActor: { __typename: 'User', id: '1', username: EXPO_USERNAME } } }
      : { errors: [{ message: 'Invalid credentials.' }] };
    response.end(JSON.stringify(body));
  });
  // EXPO_LOCAL always means 127.0.0.1:3000. Serving it as HTTP_PROXY allows an ephemeral port.
  server.on('connect', (_request, socket: Socket) => {
    sockets.add(socket);
    socket.write('HTTP/1.1 200 Connection Established\r\n\r\n');
    server.emit('connection', socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const api: ExpoApi = {
    env: { EXPO_LOCAL: '1', HTTP_PROXY: `http://127.0.0.1:${server.address().port}`, NO_PROXY: '' },
    state: 'online',
    requestCount: 0,
    async close() {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
  };
  return api;
}
