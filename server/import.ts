import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import sum from 'lodash/sum';
import throttle from 'lodash/throttle';
import { SECOND } from '@league/calendar';
import { getErrorMessage, UsageError } from './commandErrors';
import { openDatabase } from './db/open';
import type { Database } from './db/schema';
import type { ImportResult } from './importer/importContent';
import { importPaths, type OutcomeCounts } from './importer/importPaths';
import { watchPaths } from './importer/watchPaths';
import { createLogger } from './logger';

const USAGE = 'Usage: npm run import -- [--watch | --force] PATH…';

const logger = createLogger();

// npm runs scripts from the project's root, and passes the user's directory in `INIT_CWD`.
const workingDirectory = process.env.INIT_CWD ?? process.cwd();

interface Arguments {
  watch: boolean;
  force: boolean;
  help: boolean;
  paths: string[];
}

function formatPath(file: string): string {
  const relative = path.relative(workingDirectory, file);
  return relative && relative.length < file.length ? relative : file;
}

function logRefusal(file: string, cause: string): void {
  logger.error(`${formatPath(file)}: ${cause}`);
}

/** Logs the parts of a file that were not stored. */
function logOmissions(file: string, { outcome, skippedRowCounts }: ImportResult): void {
  if (outcome === 'outdated') {
    logger.warn(`${formatPath(file)}: ignored as outdated, since later data is already stored`);
  }
  const rowCount = sum(Object.values(skippedRowCounts));
  if (rowCount > 0) {
    const reasons = Object.entries(skippedRowCounts).map(
      ([reason, count]) => `${reason}: ${count}`,
    );
    const rows = rowCount === 1 ? '1 row' : `${rowCount} rows`;
    logger.info(`${formatPath(file)}: skipped ${rows} (${reasons.join(', ')})`);
  }
}

function formatSummary({ imported, unchanged, outdated, refused }: OutcomeCounts): string {
  const summary = `${imported} imported, ${unchanged} unchanged, ${refused} refused.`;
  return outdated > 0 ? `${summary} ${outdated} ignored as outdated.` : summary;
}

async function importOnce(db: Database, { paths, force }: Arguments): Promise<void> {
  const onProgress = throttle(
    (doneCount: number, totalCount: number) => logger.info(`${doneCount} of ${totalCount} files…`),
    2 * SECOND,
    { leading: false },
  );
  try {
    const listener = { onResult: logOmissions, onRefused: logRefusal, onProgress };
    const counts = await importPaths(db, paths, { force, ...listener });
    logger.info(formatSummary(counts));
    if (counts.refused > 0) process.exitCode = 1;
  } catch (cause) {
    const message = `The import stopped (${getErrorMessage(cause)}): run it again to go on.`;
    throw new Error(message, { cause });
  } finally {
    onProgress.cancel();
  }
}

async function watchUntilStopped(db: Database, { paths }: Arguments): Promise<void> {
  const missing = paths.find((each) => !existsSync(each));
  if (missing) throw new UsageError(`${formatPath(missing)}: there is no such file or folder`);

  const stopped = new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
  const watch = await watchPaths(db, paths, {
    onRefused: logRefusal,
    onResult(file, result) {
      if (result.outcome === 'imported') logger.info(`Imported ${formatPath(file)}`);
      logOmissions(file, result);
    },
    onError: (error) =>
      logger.error(`Cannot import for now (${getErrorMessage(error)}); still trying.`),
  });
  logger.info(`Watching ${paths.map(formatPath).join(', ')}. Ctrl-C stops.`);
  await stopped;
  await watch.close();
}

function readArguments(): Arguments {
  const { values, positionals } = parseArgs({ allowPositionals: true, strict: false });
  const { watch, force, help, ...unknown } = values;
  const [option] = Object.keys(unknown);
  if (option) throw new UsageError(`There is no option "${option}". ${USAGE}`);
  if (watch && force) throw new UsageError(`Use --force in a run without --watch. ${USAGE}`);
  if (!help && positionals.length === 0) throw new UsageError(USAGE);
  const paths = positionals.map((each) => path.resolve(workingDirectory, each));
  return { watch: Boolean(watch), force: Boolean(force), help: Boolean(help), paths };
}

async function main(): Promise<void> {
  const args = readArguments();
  if (args.help) return console.log(USAGE);
  const db = await openDatabase(process.env.DATABASE_URL);
  await (args.watch ? watchUntilStopped : importOnce)(db, args).finally(() => db.destroy());
}

main().catch((error) => {
  if (error instanceof UsageError) console.error(error.message);
  else logger.fatal(getErrorMessage(error));
  process.exitCode = 1;
});
