import type { LeagueFile } from '@dev/league/feed';
import { openDatabase } from '@server/db/open';
import { importContent } from '@server/importer/importContent';
import { startServerCommand, type Command, type Environment } from './commands';
import { createTestDatabase } from './database';

const UNLIMITED = String(Number.MAX_SAFE_INTEGER);

/** A test database that is filled from this process, and served by any number of others. */
export async function createStoredLeague(template?: string) {
  const database = await createTestDatabase(template);
  const db = await openDatabase(database.url);
  const servers: Command[] = [];

  return {
    databaseName: database.name,
    databaseUrl: database.url,
    db,
    async load(...files: LeagueFile[]) {
      for (const { name, text } of files) await importContent(db, name, text);
    },
    /** Starts the `server` command. All its clients share one address, so its limits are off. */
    async serve(databaseUrl = database.url, environment: Environment = {}) {
      const server = await startServerCommand({
        DATABASE_URL: databaseUrl,
        RATE_LIMIT: UNLIMITED,
        STREAM_LIMIT: UNLIMITED,
        ...environment,
      });
      servers.push(server);
      return server;
    },
    async close() {
      await Promise.all([db.destroy(), ...servers.map((server) => server.stop('SIGKILL'))]);
      await database.drop();
    },
  };
}

export type StoredLeague = Awaited<ReturnType<typeof createStoredLeague>>;

export async function withStoredLeague<T>(
  work: (league: StoredLeague) => Promise<T>,
  template?: string,
) {
  const league = await createStoredLeague(template);
  return work(league).finally(league.close);
}
