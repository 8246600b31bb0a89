import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table updates add derived boolean not null default false, add game_id integer;
    create table removed_updates (id text primary key);
  `.execute(db);
}
