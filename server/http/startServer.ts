import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { openDatabase } from '../db/open';
import { startChangeFeed, type ChangeFeed } from '../db/read/changeFeed';
import { listenForChanges } from '../db/read/listen';
import { createSnapshotReader } from '../db/read/snapshot';
import { readStreamBaseline } from '../db/read/streamBaseline';
import { createLogger } from '../logger';
import { DEFAULT_SETTINGS, type Settings } from '../settings';
import { attachStream } from '../stream/attachStream';
import { createApp } from './app';
import { addLeagueRoutes, findCachedReply } from './leagueRoutes';
import { addHealthRoute, addStatusRoute } from './monitoringRoutes';
import { getGamePriority } from './priority';
import { Replies } from './replies';

/** Past Node's default of 511, a burst of connections makes the kernel drop other clients' SYNs. */
const LISTEN_BACKLOG = 4096;

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

/** Each part adds its own closing hook. Fastify runs them last to first. */
async function serveLeague(
  app: FastifyInstance,
  databaseUrl: string,
  settings: Settings,
  logger: Logger,
): Promise<Replies> {
  const db = await openDatabase(databaseUrl);
  app.addHook('onClose', () => db.destroy());

  const readSnapshot = createSnapshotReader(db, logger);
  const replies = new Replies(readSnapshot);
  const { version, baseline } = await readSnapshot(readStreamBaseline);
  const broadcastBatch = attachStream(app, {
    settings,
    baseline,
    loadGame: (id) => replies.games.getWholeGame(id, getGamePriority(id, feed.getLiveGames())),
  });

  const feed: ChangeFeed = await startChangeFeed(readSnapshot, version, (batch) => {
    // A batch can be ahead of the notifications, and clients fetch what it names at once.
    replies.applyBatch(batch);
    broadcastBatch(batch);
  });
  app.addHook('onClose', async () => feed.stop());

  const listener = await listenForChanges({
    databaseUrl,
    db,
    logger,
    onChange(change) {
      replies.invalidate(change);
      feed.checkForChanges();
    },
    onGap() {
      replies.invalidate();
      feed.checkForChanges();
    },
    onHeartbeatFailed: feed.checkForChanges,
  });
  app.addHook('onClose', () => listener.close());

  addLeagueRoutes(app, replies, feed.getLiveGames);
  addHealthRoute(app, readSnapshot, listener);
  addStatusRoute(app, readSnapshot, listener, feed);
  return replies;
}

/** Migrates the database, then serves the routes and the stream. Port 0 takes any free port. */
export async function startServer(
  databaseUrl: string,
  options: Partial<Settings> = {},
  logger: Logger = createLogger('silent'),
): Promise<RunningServer> {
  const settings = { ...DEFAULT_SETTINGS, ...options };
  // Assigned before the server listens.
  let replies: Replies;
  const app = createApp(settings, logger, (path) => findCachedReply(replies, path));
  try {
    replies = await serveLeague(app, databaseUrl, settings, logger);
    const url = await app.listen({
      host: settings.host,
      port: settings.port,
      backlog: LISTEN_BACKLOG,
    });
    return { url, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
