import omit from 'lodash/omit';
import { io } from 'socket.io-client';
import { httpLeagueApi } from '@/services/httpLeagueApi';
import type { LeagueFile } from '@dev/league/feed';
import type { DetailPatch } from '@league/stream/detailPatch';
import {
  decodeDetailPatch,
  decodeLeagueMessage,
  decodeSyncMessage,
  EVENTS,
} from '@league/stream/events';
import { applyGamePatch, type GameSummary } from '@league/stream/gamePatch';
import type { LeagueMessage, SyncMessage } from '@league/stream/messages';
import { startServer } from '@server/http/startServer';
import { createLogger } from '@server/logger';
import type { Settings } from '@server/settings';
import { startDatabaseProxy } from '@test/support/databaseProxy';
import { createStoredLeague } from '@test/support/storedLeague';
import { waitUntil } from '@test/support/waitUntil';
import { rawReply } from '@test/support/wire';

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
    preview: async (id: number) => (await api.getPreview(id)).body!,
    standings: async () => (await api.getStandings()).body,
    playoffs: async () => (await api.getPlayoffs()).body,
    team: async (id: number) => (await api.getTeam(id)).body!,
    updates: async () => (await api.getUpdates()).body,
    players: async () => (await api.getPlayers()).body,
    player: async (id: number) => (await api.getPlayer(id)).body!,
    leaders: async () => (await api.getLeaders()).body,
    statusOf: async (path: string) => (await rawReply(url, path)).status,
    async getJson(path: string) {
      const { body, ...reply } = await rawReply(url, path);
      return { ...reply, body: JSON.parse(body.toString()) };
    },
  };
}

/** A stream client and the messages that it has received, once it has its first `sync`. */
export async function connectStreamClient(url: string) {
  const socket = io(url, { transports: ['websocket'], forceNew: true });
  afterTest(() => socket.close());
  const syncs: SyncMessage[] = [];
  const messages: LeagueMessage[] = [];
  const detailPatches: DetailPatch[] = [];
  const summaries = new Map<number, GameSummary | undefined>();
  let lastGameId = 0;

  socket.on(EVENTS.sync, (...args) => {
    syncs.push(decodeSyncMessage(args)!);
    summaries.clear();
  });
  socket.on(EVENTS.game, (...args) => detailPatches.push(decodeDetailPatch(args)!));
  socket.on(EVENTS.league, (...args) => {
    const message = decodeLeagueMessage(args)!;
    const isHeartbeat = Object.keys(message).length === 1;
    if (!isHeartbeat) messages.push(message);
    for (const patch of message.games ?? []) {
      [lastGameId] = patch;
      summaries.set(lastGameId, applyGamePatch(summaries.get(lastGameId), patch));
    }
  });
  await waitUntil(() => expect(syncs).toHaveLength(1));
  return {
    socket,
    syncs,
    messages,
    detailPatches,
    lastGame: () => summaries.get(lastGameId)?.game,
    getGame: (id: number) => summaries.get(id)?.game,
  };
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
