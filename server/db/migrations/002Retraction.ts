import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table games
      add status_note text,
      add if_necessary boolean not null default false,
      add home_team_code text,
      add away_team_code text,
      add box_score_at jsonb;

    alter table import_clock
      add generation text not null default left(md5(random()::text), 12),
      add rescan_token text not null default left(md5(random()::text), 12);

    create table removed_games (game_id integer primary key, removed_at timestamptz not null);
    create table refused_files (name text primary key, refused_at timestamptz not null);
  `.execute(db);
}
