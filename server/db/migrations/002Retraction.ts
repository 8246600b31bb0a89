import { sql, type Kysely } from 'kysely';

const CHANGE_SCHEMA = sql`
  alter table games
    add status_note text,
    add if_necessary boolean not null default false,
    add home_team_code text,
    add away_team_code text,
    add box_score_at jsonb;
  create index on games (id) where status in ('Live', 'Halftime');

  alter table import_clock
    add generation text not null default left(md5(random()::text), 12),
    add rescan_token text not null default left(md5(random()::text), 12);

  -- An entry outlives its player's row, which a later import can restore.
  alter table depth_entries drop constraint depth_entries_player_id_fkey;

  create table removed_games (game_id integer primary key, removed_at timestamptz not null);
  create table refused_files (name text primary key, refused_at timestamptz not null);

  create table item_sources (
    item text not null,
    file_name text not null,
    file_time timestamptz not null,
    primary key (item, file_name)
  );

  create table schedule_spans (
    first_date date not null,
    last_date date not null,
    file_name text not null,
    file_time timestamptz not null,
    exempt_game_ids integer[] not null,
    primary key (first_date, last_date)
  );

  create table roster_entries (
    id integer not null,
    team_id integer not null,
    first_name text not null,
    last_name text not null,
    position text not null,
    jersey text not null,
    high_pts smallint,
    high_reb smallint,
    high_ast smallint,
    file_time timestamptz not null,
    imported_at timestamptz not null,
    primary key (id, team_id)
  );
`;

// Format 1 has no file times. Rosters and injury reports count from their import, so that reading
// their files again changes nothing. Their file names are unknown, and stored as ''.
const CONVERT_TEAM_DATA = sql`
  insert into roster_entries
  select id, team_id, first_name, last_name, position, jersey, high_pts, high_reb, high_ast,
    team_as_of, team_as_of
  from players where named_by_roster;
  alter table players drop team_as_of, drop named_by_roster;

  insert into item_sources select 'roster:' || team_id, '', imported_at from roster_imports;
  drop table roster_imports;

  alter table injury_reports add file_time timestamptz;
  update injury_reports set file_time = (select latest from import_clock);
  alter table injury_reports alter file_time set not null;
`;

// Game evidence gets the file time 0, so that reading its files again fills in the new fields.
const CONVERT_GAME_EVIDENCE = sql`
  create temporary table converted_reports on commit drop as
  select game_id, import_order, (report->'postponed')::boolean as postponed,
    report - 'postponed' || jsonb_build_object(
      'fileTime', 0,
      'listing', report->'listing' || '{"homeTeamCode": null, "awayTeamCode": null}'
    ) as report
  from game_evidence,
    jsonb_array_elements(evidence->'reports') with ordinality as reports (report, import_order);
  create index on converted_reports (game_id);

  update game_evidence as stored set evidence = (
    select jsonb_object_agg(field, content)
    from (values
      ('reports', (
        select coalesce(jsonb_agg(report order by import_order), '[]') from converted_reports
        where game_id = stored.game_id and not postponed
      )),
      ('postponement', (
        select report || '{"withdrawal": "Postponed"}' from converted_reports
        where game_id = stored.game_id and report#>>'{listing,date}' = evidence->>'postponedOn'
        order by postponed desc, import_order desc
        limit 1
      )),
      ('lines', (
        select jsonb_build_object('progress', report->'progress', 'fileTime', 0)
        from converted_reports
        where game_id = stored.game_id and report->>'source' = 'boxScore'
          and exists (select from lines where lines.game_id = stored.game_id)
        order by report#>'{progress,period}' desc, report#>'{progress,final}' desc,
          report#>'{progress,secondsLeft}', import_order desc
        limit 1
      )),
      ('result', evidence->'result' || '{"fileTime": 0}'),
      ('plays', evidence->'plays' || '{"fileTime": 0}')
    ) as fields (field, content)
    where content is not null
  );

  update games set box_score_at = jsonb_build_object(
    'period', box.period,
    'final', is_final,
    'clock', case when is_final then '' else
      tenths / 600 || ':' || lpad((tenths % 600 / 10)::text, 2, '0')
        || case when tenths < 600 and tenths % 10 > 0 then '.' || tenths % 10 else '' end
    end
  )
  from game_evidence
    join games as game on game.id = game_id,
    jsonb_to_record(evidence#>'{lines,progress}') as box
      (period integer, final boolean, "secondsLeft" numeric, "homeScore" integer, "awayScore" integer),
    lateral (
      select round("secondsLeft" * 10)::integer as tenths,
        final and game.status = 'Final'
          and game.home_score + game.away_score - "homeScore" - "awayScore" <= 3 as is_final
    ) as derived
  where games.id = game_id and evidence->'lines' is not null;
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await CHANGE_SCHEMA.execute(db);
  await CONVERT_TEAM_DATA.execute(db);
  await CONVERT_GAME_EVIDENCE.execute(db);
}
