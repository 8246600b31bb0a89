import { sql, type Kysely } from 'kysely';

// Stored lines get their tenths of a second when their files are read again.
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table lines
      add from_player_games boolean not null default false,
      add deciseconds integer not null generated always as (
        split_part(min, ':', 1)::integer * 600 + split_part(min, ':', 2)::integer * 10
      ) stored;
    alter table lines alter deciseconds drop expression;

    -- No foreign key: a row may be stored before its game is known.
    create table player_games (
      game_id integer not null,
      team_points jsonb not null,
      lines json not null,
      digest text not null,
      file_time timestamptz not null,
      primary key (game_id, team_points)
    );
  `.execute(db);
}
