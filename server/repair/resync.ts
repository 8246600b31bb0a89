import { sql } from 'kysely';
import { CHANGES_CHANNEL, type Change } from '@server/db/changes';
import type { Database } from '@server/db/schema';
import { upsert } from '@server/db/write/statements';
import { capFileTimes } from '@server/importer/evidence';
import { requestRescan } from '@server/importer/rescanRequests';

/** The columns that take their value from the importer's clock or from a file's time. */
const CLOCK_COLUMNS = [
  ['games', 'updatedAt'],
  ['games', 'endedAt'],
  ['lines', 'statsChangedAt'],
  ['topics', 'updatedAt'],
  ['removedGames', 'removedAt'],
  ['refusedFiles', 'refusedAt'],
  ['itemSources', 'fileTime'],
  ['scheduleSpans', 'fileTime'],
  ['playerGames', 'fileTime'],
  ['rosterEntries', 'fileTime'],
  ['rosterEntries', 'importedAt'],
  ['injuryReports', 'fileTime'],
  ['injuryEntries', 'publishedAt'],
  ['injuryEntries', 'listedAt'],
  ['injuryEntries', 'omittedAt'],
  ['injuryEntries', 'movedAt'],
] as const;

async function capTimestamps(db: Database, now: string): Promise<void> {
  for (const [table, column] of CLOCK_COLUMNS) {
    const ref = sql.ref(column);
    await sql`update ${sql.table(table)} set ${ref} = ${now} where ${ref} > ${now}`.execute(db);
  }
  await db
    .updateTable('updates')
    .set({ publishedAt: now })
    .where((eb) => eb.or({ type: 'Injury', derived: true }))
    .where('publishedAt', '>', now)
    .execute();
}

/** A revision is an import's time in milliseconds. */
async function capRevisions(db: Database, revision: number): Promise<void> {
  await db
    .updateTable('games')
    .set({ revision, playersRevision: sql`least(players_revision, ${revision})` })
    .where('revision', '>', revision)
    .execute();
  await db
    .updateTable('playLists')
    .set({ edits: JSON.stringify([{ revision, from: 0 }]) })
    .where(sql<number>`(edits -> -1 ->> 'revision')::bigint`, '>', revision)
    .execute();
}

async function capEvidence(db: Database, now: number): Promise<void> {
  const rows = await db.selectFrom('gameEvidence').selectAll().execute();
  const cappedRows = rows.map(({ gameId, evidence }) => ({
    gameId,
    evidence: JSON.stringify(capFileTimes(evidence, now)),
  }));
  await upsert(db, 'gameEvidence', ['gameId'], cappedRows);
}

/**
 * Starts a new generation, so that servers and apps discard their caches, and moves stored times
 * that are in the future back to the present. Returns the generation.
 */
export function resync(database: Database): Promise<string> {
  return database.transaction().execute(async (db) => {
    // This locks the clock's row, so no import runs until the commit.
    await requestRescan(db);
    const now = Date.now();
    const latest = new Date(now).toISOString();
    const { generation } = await db
      .updateTable('importClock')
      .set({ latest, generation: sql`default` })
      .returning('generation')
      .executeTakeFirstOrThrow();

    await capTimestamps(db, latest);
    await capRevisions(db, now);
    await capEvidence(db, now);

    const change: Change = { gameIds: [], topics: [] };
    await sql`select pg_notify(${CHANGES_CHANNEL}, ${JSON.stringify(change)})`.execute(db);
    return generation;
  });
}
