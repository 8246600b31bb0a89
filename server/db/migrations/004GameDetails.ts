import { sql, type Kysely } from 'kysely';

// Stored games get these values when their files are read again.
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table games add label text, add broadcaster text, add arena jsonb;
    alter table lines add on_court boolean, add inactive_reason text;

    -- No foreign key: a row outlives a game that one schedule omits and a later one restores.
    create table box_scores (game_id integer primary key, details jsonb not null);
  `.execute(db);
}
