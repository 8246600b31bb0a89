import path from 'node:path';
import { DAY, MINUTE } from '@league/calendar';
import type { Snapshot } from '../db/read/snapshot';
import type { Problem } from './problem';

const MAX_CLOCK_SKEW = 5 * MINUTE;
const MAX_REFUSAL_AGE = DAY;

export async function findEmptyDatabase(snapshot: Snapshot): Promise<Problem[]> {
  const game = await snapshot.selectFrom('games').select('id').limit(1).executeTakeFirst();
  if (game) return [];
  const message = "The database has no games. Import the season's schedule.";
  return [{ code: 'empty-database', message }];
}

/** Changes are stamped by the import clock, so no game can look stalled while it is ahead. */
export async function findClockSkew(snapshot: Snapshot, now: number): Promise<Problem[]> {
  const { latest } = await snapshot
    .selectFrom('importClock')
    .select('latest')
    .executeTakeFirstOrThrow();
  if (Date.parse(latest) - now <= MAX_CLOCK_SKEW) return [];
  const message =
    `The latest import is dated ${latest}, which is in the future. ` +
    "Correct the importer's or the server's clock, then run: npm run admin -- resync";
  return [{ code: 'clock-ahead', message }];
}

export async function findRefusedFiles(snapshot: Snapshot, now: number): Promise<Problem[]> {
  const files = await snapshot
    .selectFrom('refusedFiles')
    .selectAll()
    .where('refusedAt', '>', new Date(now - MAX_REFUSAL_AGE).toISOString())
    .orderBy('refusedAt', 'desc')
    .orderBy('name')
    .execute();
  // Problems are public, so the directory and the cause stay in the importer's log.
  return files.map(({ name, refusedAt }) => ({
    code: 'refused-file',
    message:
      `${path.basename(name)} was refused at ${refusedAt}. ` +
      "See the importer's log for the cause, then fix or delete the file.",
  }));
}
