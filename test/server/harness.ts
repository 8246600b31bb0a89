import omit from 'lodash/omit';
import { httpLeagueApi } from '@/services/httpLeagueApi';
import type { LeagueFile } from '@dev/league/feed';
import type { GamesReply, UpdatesReply } from '@league/replies';
import { startServer } from '@server/http/startServer';
import { createLogger } from '@server/logger';
import type { Settings } from '@server/settings';
import { startDatabaseProxy } from '@test/support/databaseProxy';
import { createStoredLeague } from '@test/support/storedLeague';
import { joinStream, rawReply } from '@test/support/wire';

const undoSteps: (() => unknown)[] = [];

export const afterTest = (undo: () => unknown) => void undoSteps.unshift(undo);

afterEach(async () => {
  for (const undo of undoSteps.splice(0)) await undo();
});

/** The routes, through the app's own client, so each reply is also checked against its schema. */
export function routesAt(url: string) {
  const api = httpLeagueApi(url);
  return {
    // The client adds `partial`; the server does not send it.
    games: async (date: string, days = 1) => omit((await api.getGames(date, days)).body, 'partial'),
    game: async (id: number, since?: number) => (await api.getGame(id, since)).body!,
    standings: async () => (await api.getStandings()).body,
    team: async (id: number) => (await api.getTeam(id)).body!,
    updates: async () => (await api.getUpdates()).body,
    players: async () => (await api.getPlayers()).body,
    statusOf: async (path: string) => (await rawReply(url, path)).status,
    async getJson(path: string) {
      const { body, ...reply } = await rawReply(url, path);
      return { ...reply, body: JSON.parse(body.toString()) };
    },
  };
}

/** A stream client and the messages that it has received. */
export async function connectStreamClient(url: string) {
  const socket = await joinStream(url);
  afterTest(() => socket.close());
  const games: GamesReply[] = [];
  const updates: UpdatesReply[] = [];
  socket.on('games', (message) => games.push(message));
  socket.on('updates', (message) => updates.push(message));
  return { socket, games, updates, lastGame: () => games.at(-1)?.games[0] };
}

/** A database that holds these files. */
export async function aLeague(...files: LeagueFile[]) {
  const league = await createStoredLeague();
  afterTest(league.close);
  await league.load(...files);
  return league;
}

/** A logger that collects its lines, of every level. */
export function createTestLogger() {
  const logLines: string[] = [];
  return { logLines, logger: createLogger('trace', { write: (line) => logLines.push(line) }) };
}

/** A server in this process, which reaches its database through a proxy. */
export async function aServer(files: LeagueFile[] = [], settings: Partial<Settings> = {}) {
  const league = await aLeague(...files);
  const proxy = await startDatabaseProxy(league.databaseUrl);
  const { logger, logLines } = createTestLogger();
  const { url, close } = await startServer(proxy.url, { port: 0, ...settings }, logger);
  afterTest(async () => {
    const closed = close();
    await proxy.close();
    await closed;
  });
  return { ...league, ...routesAt(url), url, proxy, logLines };
}
