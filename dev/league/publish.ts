import type { Database } from '@server/db/schema';
import { BadFile } from '@server/feed/badFile';
import { importContent } from '@server/importer/importContent';
import { advance, type LiveLeague } from './liveLeague';

/** A file leaves the outbox only once it is in the database or refused, so an outage loses none. */
async function emptyOutbox(db: Database, { outbox }: LiveLeague): Promise<void> {
  for (let file = outbox[0]; file; file = outbox[0]) {
    const { name, text } = file;
    await importContent(db, name, text).catch((error: unknown) => {
      if (!(error instanceof BadFile)) throw error;
      console.error(`The importer refused ${name}: ${error.message}`);
    });
    outbox.shift();
  }
}

/** Brings the database up to an instant, through the importer. */
export async function publish(db: Database, league: LiveLeague, now: number): Promise<void> {
  await emptyOutbox(db, league);
  advance(league, now);
  await emptyOutbox(db, league);
}
