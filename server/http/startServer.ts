import type { FastifyInstance } from 'fastify';
import { openDatabase } from '../db/open';
import { startChangeFeed } from '../db/read/changeFeed';
import { listenForChanges } from '../db/read/listen';
import { DEFAULT_SETTINGS, type Settings } from '../settings';
import { createApp } from './app';
import { Replies } from './replies';
import { addHealthRoute, addLeagueRoutes } from './routes';
import { attachStream } from './stream';

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

/** Each part adds its own closing hook. Fastify runs them last to first. */
async function serveLeague(app: FastifyInstance, databaseUrl: string): Promise<void> {
  const db = await openDatabase(databaseUrl);
  app.addHook('onClose', () => db.destroy());

  const replies = new Replies(db);
  const broadcast = attachStream(app);

  const feed = await startChangeFeed(db, (batch) => {
    // A batch can be ahead of the notifications, and clients fetch what it names at once.
    if (batch.kind === 'changed') replies.drop(batch.change);
    else if (batch.kind !== 'unchanged') replies.clear();
    broadcast(batch);
  });
  app.addHook('onClose', async () => feed.stop());

  const listener = await listenForChanges(databaseUrl, {
    onChange(change) {
      replies.drop(change);
      feed.checkForChanges();
    },
    onGap() {
      replies.clear();
      feed.checkForChanges();
    },
  });
  app.addHook('onClose', () => listener.close());

  addLeagueRoutes(app, replies);
  addHealthRoute(app, db, listener);
}

/** Migrates the database, then serves the routes and the stream. Port 0 takes any free port. */
export async function startServer(
  databaseUrl: string,
  options: Partial<Settings> = {},
): Promise<RunningServer> {
  const settings = { ...DEFAULT_SETTINGS, ...options };
  const app = await createApp(settings);
  try {
    await serveLeague(app, databaseUrl);
    const url = await app.listen({ host: settings.host, port: settings.port });
    return { url, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
