import { existsSync } from 'node:fs';
import { teamById } from '@league/teams';
import { getErrorMessage, UsageError } from './commandErrors';
import { openDatabase } from './db/open';
import type { Database } from './db/schema';
import { gameId as gameIdSchema } from './feed/fields';
import { teamIdNamed } from './feed/teamNames';
import { removeGame, removeInjuries, removeUpdate, type Removal } from './repair/remove';
import { resync } from './repair/resync';
import { findProblems } from './status/findProblems';

const USAGE = `Usage: npm run admin -- COMMAND

  status                Print the league data's problems, and exit with 1 if there are any
  remove game ID        Delete everything stored about a game
  remove update ID      Delete an update
  remove injuries TEAM  Delete a team's injuries and the date of its last report
  resync                After a restore or a wrong clock: reset servers, apps and watchers`;

const MAX_PRINTED_FILES = 20;

type Command = (db: Database) => Promise<void>;

async function printStatus(db: Database): Promise<void> {
  const problems = await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) => findProblems(snapshot, Date.now()));
  for (const { code, message } of problems) console.log(`${code}: ${message}`);
  if (problems.length > 0) process.exitCode = 1;
  else console.log('No problems.');
}

async function runResync(db: Database): Promise<void> {
  const generation = await resync(db);
  console.log(`Started generation ${generation}. Apps reload, and running watchers scan again.`);
}

function printRemoval({ deleted, fileNames }: Removal): void {
  for (const description of deleted) console.log(`Deleted ${description}.`);
  if (fileNames.length === 0) return console.log('No file is recorded as its source.');

  console.log('It came from these files, newest first:');
  for (const name of fileNames.slice(0, MAX_PRINTED_FILES)) {
    console.log(existsSync(name) ? `  ${name}` : `  ${name} (no longer there)`);
  }
  if (fileNames.length > MAX_PRINTED_FILES) {
    console.log(`  and ${fileNames.length - MAX_PRINTED_FILES} more`);
  }
  if (!fileNames.some((name) => existsSync(name))) return;
  console.log('A running watcher now imports the remaining files again, which brings it back.');
  console.log('If one of them is wrong, delete it and run this command again.');
}

function parseRemoval(
  kind: string | undefined,
  target: string,
): (db: Database) => Promise<Removal> {
  switch (kind) {
    case 'game': {
      const { data: gameId } = gameIdSchema.safeParse(target);
      if (!gameId) throw new UsageError(`"${target}" is not a game id such as 0022400740.`);
      return (db) => removeGame(db, gameId);
    }
    case 'update':
      return (db) => removeUpdate(db, target);
    case 'injuries': {
      const team = teamById(teamIdNamed(target) ?? 0);
      if (!team)
        throw new UsageError(`"${target}" is not the code or name of one of the 30 teams.`);
      return (db) => removeInjuries(db, team);
    }
    default:
      throw new UsageError(USAGE);
  }
}

function parseCommand([name, kind, ...targetWords]: string[]): Command {
  if (name === 'status' && !kind) return printStatus;
  if (name === 'resync' && !kind) return runResync;
  if (name !== 'remove' || targetWords.length === 0) throw new UsageError(USAGE);
  const remove = parseRemoval(kind, targetWords.join(' '));
  return async (db) => printRemoval(await remove(db));
}

async function main(): Promise<void> {
  const args = process.argv.slice(2);
  if (args.includes('--help')) return console.log(USAGE);
  const runCommand = parseCommand(args);
  const db = await openDatabase(process.env.DATABASE_URL);
  await runCommand(db).finally(() => db.destroy());
}

main().catch((error) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
