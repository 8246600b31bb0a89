import type { FastifyInstance } from 'fastify';
import { openDatabase } from '../db/open';
import { startBulletins } from '../db/read/bulletins';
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

  const bulletins = await startBulletins(db, (bulletin) => {
    // A bulletin can be ahead of the notifications, and fans fetch what it names at once.
    replies.drop(bulletin.change);
    broadcast(bulletin);
  });
  app.addHook('onClose', async () => bulletins.stop());

  const listener = await listenForChanges(databaseUrl, {
    onChange(change) {
      replies.drop(change);
      bulletins.check();
    },
    onGap() {
      replies.clear();
      bulletins.check();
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
