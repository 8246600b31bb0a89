import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table games (
      id integer primary key,
      date date not null,
      tip_time timestamptz,
      status text not null,
      period integer not null,
      clock text not null,
      home_team_id integer not null,
      away_team_id integer not null,
      home_team_name text,
      away_team_name text,
      home_score integer not null,
      away_score integer not null,
      period_scores jsonb not null,
      ended_at timestamptz,
      revision bigint not null,
      players_revision bigint not null,
      updated_at timestamptz not null
    );
    create index on games (date);
    create index on games (updated_at);
    create index on games (home_team_id, date);
    create index on games (away_team_id, date);

    create table lines (
      game_id integer not null references games deferrable initially deferred,
      player_id integer not null,
      team_id integer not null,
      box_order integer not null,
      first_name text not null,
      last_name text not null,
      position text not null,
      jersey text not null,
      starter boolean not null,
      played boolean not null,
      min text not null,
      pts smallint not null,
      reb smallint not null,
      ast smallint not null,
      stl smallint not null,
      blk smallint not null,
      tov smallint not null,
      fgm smallint not null,
      fga smallint not null,
      tpm smallint not null,
      tpa smallint not null,
      ftm smallint not null,
      fta smallint not null,
      plus_minus smallint not null,
      oreb smallint,
      dreb smallint,
      pf smallint,
      stats_changed_at timestamptz not null,
      career_highs text[] not null default '{}',
      primary key (game_id, player_id)
    );
    create index on lines (player_id);
    -- Matches the milestone filter of /games, which could otherwise scan a season's lines.
    create index on lines (game_id) where career_highs <> '{}' or pts >= 40 or reb >= 20 or ast >= 15;

    create table play_lists (
      game_id integer primary key,
      plays json not null,
      edits json not null
    );

    create table players (
      id integer primary key,
      first_name text not null,
      last_name text not null,
      position text not null,
      jersey text not null,
      team_id integer not null,
      on_roster boolean not null,
      team_as_of timestamptz not null,
      named_by_roster boolean not null,
      high_pts smallint,
      high_reb smallint,
      high_ast smallint
    );

    create table depth_entries (
      team_id integer not null,
      position text not null,
      "order" integer not null,
      player_id integer not null references players,
      primary key (team_id, position, "order")
    );

    create table updates (
      id text primary key,
      type text not null,
      team_id integer not null,
      player_id integer references players,
      player_name text,
      severity text,
      headline text not null,
      body text not null,
      published_at timestamptz not null
    );
    create index on updates (published_at);
    create index on updates (team_id) where type = 'Injury';

    create table topics (topic text primary key, updated_at timestamptz not null);

    create table import_clock (latest timestamptz not null);
    insert into import_clock values ('epoch');

    create table imported_files (name text primary key, digest text not null);
    create table game_evidence (game_id integer primary key, evidence jsonb not null);
    create table roster_imports (team_id integer primary key, imported_at timestamptz not null);
    create table injury_reports (team_id integer primary key, game_date date not null);
  `.execute(db);
}
