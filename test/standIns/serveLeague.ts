import { createServer } from 'node:http';
import { Server as StreamServer } from 'socket.io';
import { listen } from '@test/support/listen';
import type { FixedLeague } from './FixedLeague';

function ask(league: FixedLeague, { pathname, searchParams: query }: URL) {
  const [, route, id] = pathname.split('/');
  const since = query.has('since') ? Number(query.get('since')) : undefined;
  if (route === 'games' && id) return league.getGame(Number(id), since);
  if (route === 'games') return league.getGames(query.get('date')!, Number(query.get('days')));
  if (route === 'teams') return league.getTeam(Number(id));
  if (route === 'standings') return league.getStandings();
  return route === 'updates' ? league.getUpdates() : league.getPlayers();
}

/** Puts a fixed league behind HTTP and a stream, so that a browser uses the app's real client. */
export async function serveLeague(league: FixedLeague) {
  const server = createServer(async (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Expose-Headers', 'Date');
    response.setHeader('Cache-Control', 'no-store');
    try {
      const { body, serverTime } = await ask(league, new URL(request.url!, 'http://localhost'));
      response.setHeader('Date', new Date(serverTime).toUTCString());
      response.writeHead(body ? 200 : 404).end(JSON.stringify(body));
    } catch {
      response.writeHead(503).end();
    }
  });

  const stream = new StreamServer(server, {
    allowRequest: (_, answer) => answer(null, league.streaming && !league.down),
  });
  league.listeners.add({
    onConnect() {},
    onAttemptFailed() {},
    onGames: (changed) => stream.emit('games', changed),
    onUpdates: (reply) => stream.emit('updates', reply),
  });

  const { url, close } = await listen(server);
  return {
    url,
    close() {
      stream.engine.close();
      close();
    },
  };
}
