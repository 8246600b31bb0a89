import type { LeagueFile } from '@dev/league/feed';
import { openDatabase } from '@server/db/open';
import { importContent } from '@server/importer/importContent';
import { startServerCommand, type Command, type Environment } from './commands';
import { createTestDatabase } from './database';

/** A test database that is filled from this process, and served by any number of others. */
export async function createStoredLeague() {
  const database = await createTestDatabase();
  const db = await openDatabase(database.url);
  const servers: Command[] = [];

  return {
    databaseName: database.name,
    databaseUrl: database.url,
    db,
    async load(...files: LeagueFile[]) {
      for (const { name, text } of files) await importContent(db, name, text);
    },
    /** Starts the `server` command. All its fans share one address, so it has no rate limit. */
    async serve(databaseUrl = database.url, environment: Environment = {}) {
      const RATE_LIMIT = String(Number.MAX_SAFE_INTEGER);
      const server = await startServerCommand({
        DATABASE_URL: databaseUrl,
        RATE_LIMIT,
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

export async function withStoredLeague<T>(work: (league: StoredLeague) => Promise<T>) {
  const league = await createStoredLeague();
  return work(league).finally(league.close);
}
