import { setTimeout as sleep } from 'node:timers/promises';
import fastq from 'fastq';
import { sql } from 'kysely';
import { SECOND } from '@league/calendar';
import type { Database } from '@server/db/schema';
import { resync } from '@server/repair/resync';
import type { LiveLeague } from './liveLeague';
import { publish } from './publish';

/** Uses one statement, so that foreign keys impose no order. `truncate` can deadlock with readers. */
async function deleteLeagueData(db: Database): Promise<void> {
  const tables = await db.introspection.getTables();
  const deletes = tables
    .filter(({ name }) => name !== 'import_clock')
    .map(({ name }) => sql`${sql.id(`deleted_${name}`)} as (delete from ${sql.table(name)})`);
  await sql`with ${sql.join(deletes)} select`.execute(db);
}

/** Publishes the current league to `db`. Its operations run one at a time. */
export class Publisher {
  private readonly queue = fastq.promise((operation: () => Promise<void>) => operation(), 1);

  constructor(
    private readonly db: Database,
    public league: LiveLeague,
  ) {}

  publishUntil(now: number): Promise<void> {
    return this.queue.push(() => publish(this.db, this.league, now));
  }

  /** Publishes `league` to an emptied database, in a new generation so that apps drop their caches. */
  replaceLeague(league: LiveLeague, now: number): Promise<void> {
    return this.queue.push(async () => {
      await deleteLeagueData(this.db);
      this.league = league;
      await resync(this.db);
      await publish(this.db, league, now);
    });
  }

  /** Plays the league in real time, until the process exits. */
  async keepPublishing(): Promise<never> {
    for (;;) {
      await sleep(SECOND);
      await this.publishUntil(Date.now()).catch(({ message }: Error) => {
        console.error(`The games are waiting for the database (${message}).`);
        return sleep(5 * SECOND);
      });
    }
  }
}
