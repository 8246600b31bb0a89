import { createServer } from 'node:http';
import { Server as StreamServer } from 'socket.io';
import { encodeDetailPatch, encodeLeagueMessage, EVENTS } from '@league/stream/events';
import { listen } from '@test/support/listen';
import type { FixedLeague } from './FixedLeague';

function routeRequest(league: FixedLeague, { pathname, searchParams: query }: URL) {
  const [, route, id, subroute] = pathname.split('/');
  const { date, days, digest, since, generation } = Object.fromEntries(query);
  if (subroute === 'preview') return league.getPreview(Number(id));
  if (route === 'games' && id) {
    return league.getGame(Number(id), since ? Number(since) : undefined, { generation });
  }
  if (route === 'games') return league.getGames(date!, Number(days), { digest });
  if (route === 'teams') return league.getTeam(Number(id));
  if (route === 'players' && id) return league.getPlayer(Number(id));
  if (route === 'leaders') return league.getLeaders();
  if (route === 'playoffs') return league.getPlayoffs();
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
      const url = new URL(request.url!, 'http://localhost');
      const { body, generation, serverTime } = await routeRequest(league, url);
      response.setHeader('Date', new Date(serverTime).toUTCString());
      if (body === undefined) response.writeHead(204).end();
      else response.writeHead(body ? 200 : 404).end(JSON.stringify(body ?? { generation }));
    } catch {
      response.writeHead(503).end();
    }
  });

  const stream = new StreamServer(server, {
    allowRequest: (_, answer) => answer(null, league.streaming && !league.down),
  });
  stream.on('connection', (socket) => {
    const { watch, close } = league.openStream({
      onSync: (message) => socket.emit(EVENTS.sync, message),
      onLeague: (message) => socket.emit(EVENTS.league, ...encodeLeagueMessage(message)),
      onGame: (patch) => socket.emit(EVENTS.game, ...encodeDetailPatch(patch)),
      onUnreadable() {},
      onDisconnect: () => socket.conn.close(),
    });
    socket.on('watch', watch).on('disconnect', close);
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
