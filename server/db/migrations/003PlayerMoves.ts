import { sql, type Kysely } from 'kysely';

const CHANGE_SCHEMA = sql`
  alter table updates add other_team_ids integer[] not null default '{}';

  create table injury_entries (
    id text primary key,
    team_id integer not null,
    player_name text not null,
    severity text not null,
    reason text not null,
    published_at timestamptz not null,
    listed_at timestamptz not null,
    omitted_at timestamptz,
    new_team_id integer,
    moved_at timestamptz
  );
`;

// A stored injury is on its team's latest report, which counts until the end of its game date.
const COPY_INJURIES = sql`
  insert into injury_entries (id, team_id, player_name, severity, reason, published_at, listed_at)
  select id, team_id, player_name, severity, body, published_at,
    greatest(
      published_at,
      least(file_time, (game_date + time '23:59:59.999') at time zone 'America/New_York')
    )
  from updates left join injury_reports using (team_id)
  where type = 'Injury';
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await CHANGE_SCHEMA.execute(db);
  await COPY_INJURIES.execute(db);
}
