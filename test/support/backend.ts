import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startCommand, startServerCommand, type Command, type Environment } from './commands';
import { createTestDatabase, type TestDatabase } from './database';

export interface Backend {
  /** The server's address, which stays the same across restarts. */
  url: string;
  database: TestDatabase;
  /** The folder that the importer watches. */
  folder: string;
  server(): Command;
  importer(): Command;
  /** Puts a league file in the folder in one step: text or bytes as they are, all else as JSON. */
  write(name: string, content: string | object): Promise<void>;
  stopServer(signal?: NodeJS.Signals): Promise<void>;
  /** Stops the server if it is running, and resolves when the new one is listening. */
  restartServer(signal?: NodeJS.Signals): Promise<void>;
  restartImporter(signal?: NodeJS.Signals): Promise<void>;
  /** Ends both commands, and removes the database and the folder. */
  stop(): Promise<void>;
}

async function startImporter(folder: string, environment: Environment): Promise<Command> {
  const command = startCommand('server/import.ts', ['--watch', folder], environment);
  await command.printed(/watching/i);
  return command;
}

/**
 * The real `server` and `import --watch` commands, on loopback, with a database and a folder of
 * their own. `settings` are their environment, such as `PORT` or `RATE_LIMIT`.
 */
export async function startBackend(settings: Environment = {}): Promise<Backend> {
  const database = await createTestDatabase();
  const scratch = await mkdtemp(path.join(tmpdir(), 'rimlight-'));
  const folder = path.join(scratch, 'league');
  await mkdir(folder);
  const environment = { DATABASE_URL: database.url, ...settings };

  let server: Command | undefined;
  let importer: Command | undefined;
  let drafts = 0;

  async function stop() {
    await Promise.all([server?.stop('SIGKILL'), importer?.stop('SIGKILL')]);
    await Promise.all([database.drop(), rm(scratch, { recursive: true })]);
  }

  const starting = [
    startServerCommand(environment).then((command) => (server = command)),
    startImporter(folder, environment).then((command) => (importer = command)),
  ] as const;
  const [{ url }] = await Promise.all(starting).catch(async (error) => {
    await Promise.allSettled(starting).then(stop);
    throw error;
  });

  return {
    url,
    database,
    folder,
    server: () => server!,
    importer: () => importer!,
    async write(name, content) {
      const asItIs = typeof content === 'string' || content instanceof Uint8Array;
      const draft = path.join(scratch, `draft-${drafts++}`);
      await writeFile(draft, asItIs ? content : JSON.stringify(content));
      await rename(draft, path.join(folder, name));
    },
    async stopServer(signal) {
      await server?.stop(signal);
    },
    async restartServer(signal) {
      await server?.stop(signal);
      server = await startServerCommand({ ...environment, PORT: new URL(url).port });
    },
    async restartImporter(signal) {
      await importer?.stop(signal);
      importer = await startImporter(folder, environment);
    },
    stop,
  };
}
