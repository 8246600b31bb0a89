import { sql, type Kysely } from 'kysely';

// A stored series gets its values, with new revisions, when a file with any of its games is read.
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter table games add series_wins jsonb`.execute(db);
}
