import { sql, type Kysely } from 'kysely';

// Stored lines get their tenths of a second when their files are read again.
const CHANGE_SCHEMA = sql`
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

  drop index lines_player_id_idx;
  create index on lines (player_id, game_id);

  create table season_totals (
    base_game_id integer not null,
    player_id integer not null,
    last_team_id integer not null,
    games_played integer not null,
    deciseconds integer not null,
    pts integer not null,
    reb integer not null,
    ast integer not null,
    stl integer not null,
    blk integer not null,
    tov integer not null,
    fgm integer not null,
    fga integer not null,
    tpm integer not null,
    tpa integer not null,
    ftm integer not null,
    fta integer not null,
    plus_minus integer not null,
    oreb integer,
    dreb integer,
    pf integer,
    primary key (base_game_id, player_id)
  );
  create index on season_totals (player_id);
`;

const FILL_SEASON_TOTALS = sql`
  insert into season_totals
  select game_id - game_id % 100000 as base_game_id, player_id,
    (array_agg(team_id order by date desc, game_id desc))[1], count(*), sum(deciseconds),
    sum(pts), sum(reb), sum(ast), sum(stl), sum(blk), sum(tov),
    sum(fgm), sum(fga), sum(tpm), sum(tpa), sum(ftm), sum(fta), sum(plus_minus),
    case when count(oreb) = count(*) then sum(oreb) end,
    case when count(dreb) = count(*) then sum(dreb) end,
    case when count(pf) = count(*) then sum(pf) end
  from lines join games on games.id = game_id
  where played and (box_score_at -> 'final')::boolean
  group by base_game_id, player_id;
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await CHANGE_SCHEMA.execute(db);
  await FILL_SEASON_TOTALS.execute(db);
}
