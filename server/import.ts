import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import throttle from 'lodash/throttle';
import { SECOND } from '@league/calendar';
import { openDatabase } from './db/open';
import type { Database } from './db/schema';
import { importPaths } from './importer/importPaths';
import { watchPaths } from './importer/watchPaths';

const USAGE = 'Usage: npm run import -- [--watch] PATH…';

// npm runs scripts from the project's root, and leaves the user's own folder here.
const typedIn = process.env.INIT_CWD ?? process.cwd();

function shown(file: string): string {
  const relative = path.relative(typedIn, file);
  return relative && relative.length < file.length ? relative : file;
}

function causeOf(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}

function onRefused(file: string, cause: string): void {
  console.error(`${shown(file)}: ${cause}`);
}

async function importOnce(db: Database, paths: string[]): Promise<void> {
  const showProgress = (done: number, total: number): void =>
    console.log(`${done} of ${total} files…`);
  const onProgress = throttle(showProgress, 2 * SECOND, { leading: false });
  try {
    const { imported, unchanged, refused } = await importPaths(db, paths, {
      onRefused,
      onProgress,
    });
    console.log(`${imported} imported, ${unchanged} unchanged, ${refused} refused.`);
    if (refused) process.exitCode = 1;
  } catch (cause) {
    throw new Error(`The import stopped (${causeOf(cause)}): run it again to go on.`, { cause });
  } finally {
    onProgress.cancel();
  }
}

async function watchUntilStopped(db: Database, paths: string[]): Promise<void> {
  const missing = paths.find((each) => !existsSync(each));
  if (missing) throw new Error(`${shown(missing)}: there is no such file or folder`);

  const stopped = new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
  const watch = await watchPaths(db, paths, {
    onRefused,
    onImported: (file) => console.log(`Imported ${shown(file)}`),
    onTrouble: (error) => console.error(`Cannot import for now (${causeOf(error)}); still trying.`),
  });
  console.log(`Watching ${paths.map(shown).join(', ')}. Ctrl-C stops.`);
  await stopped;
  await watch.close();
}

function readArguments(): { watch?: boolean; help?: boolean; paths: string[] } {
  const { values, positionals } = parseArgs({ allowPositionals: true, strict: false });
  const { watch, help, ...unknown } = values;
  const [option] = Object.keys(unknown);
  if (option) throw new Error(`There is no option "${option}". ${USAGE}`);
  if (!help && positionals.length === 0) throw new Error(USAGE);
  const paths = positionals.map((each) => path.resolve(typedIn, each));
  return { watch: Boolean(watch), help: Boolean(help), paths };
}

async function main(): Promise<void> {
  const { watch, help, paths } = readArguments();
  if (help) return console.log(USAGE);
  const db = await openDatabase(process.env.DATABASE_URL);
  await (watch ? watchUntilStopped : importOnce)(db, paths).finally(() => db.destroy());
}

main().catch((error) => {
  console.error(causeOf(error));
  process.exitCode = 1;
});
