-- A database with migrations 001 to 004. Every later version must open it: never edit this.
CREATE TABLE public.box_scores (
    game_id integer NOT NULL,
    details jsonb NOT NULL
);
CREATE TABLE public.depth_entries (
    team_id integer NOT NULL,
    "position" text NOT NULL,
    "order" integer NOT NULL,
    player_id integer NOT NULL
);
CREATE TABLE public.game_evidence (
    game_id integer NOT NULL,
    evidence jsonb NOT NULL
);
CREATE TABLE public.games (
    id integer NOT NULL,
    date date NOT NULL,
    tip_time timestamp with time zone,
    status text NOT NULL,
    period integer NOT NULL,
    clock text NOT NULL,
    home_team_id integer NOT NULL,
    away_team_id integer NOT NULL,
    home_team_name text,
    away_team_name text,
    home_score integer NOT NULL,
    away_score integer NOT NULL,
    period_scores jsonb NOT NULL,
    ended_at timestamp with time zone,
    revision bigint NOT NULL,
    players_revision bigint NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    status_note text,
    if_necessary boolean DEFAULT false NOT NULL,
    home_team_code text,
    away_team_code text,
    box_score_at jsonb,
    label text,
    broadcaster text,
    arena jsonb
);
CREATE TABLE public.import_clock (
    latest timestamp with time zone NOT NULL,
    generation text DEFAULT "left"(md5((random())::text), 12) NOT NULL,
    rescan_token text DEFAULT "left"(md5((random())::text), 12) NOT NULL
);
CREATE TABLE public.imported_files (
    name text NOT NULL,
    digest text NOT NULL
);
CREATE TABLE public.injury_entries (
    id text NOT NULL,
    team_id integer NOT NULL,
    player_name text NOT NULL,
    severity text NOT NULL,
    reason text NOT NULL,
    published_at timestamp with time zone NOT NULL,
    listed_at timestamp with time zone NOT NULL,
    omitted_at timestamp with time zone,
    new_team_id integer,
    moved_at timestamp with time zone
);
CREATE TABLE public.injury_reports (
    team_id integer NOT NULL,
    game_date date NOT NULL,
    file_time timestamp with time zone NOT NULL
);
CREATE TABLE public.item_sources (
    item text NOT NULL,
    file_name text NOT NULL,
    file_time timestamp with time zone NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.lines (
    game_id integer NOT NULL,
    player_id integer NOT NULL,
    team_id integer NOT NULL,
    box_order integer NOT NULL,
    first_name text NOT NULL,
    last_name text NOT NULL,
    "position" text NOT NULL,
    jersey text NOT NULL,
    starter boolean NOT NULL,
    played boolean NOT NULL,
    min text NOT NULL,
    pts smallint NOT NULL,
    reb smallint NOT NULL,
    ast smallint NOT NULL,
    stl smallint NOT NULL,
    blk smallint NOT NULL,
    tov smallint NOT NULL,
    fgm smallint NOT NULL,
    fga smallint NOT NULL,
    tpm smallint NOT NULL,
    tpa smallint NOT NULL,
    ftm smallint NOT NULL,
    fta smallint NOT NULL,
    plus_minus smallint NOT NULL,
    oreb smallint,
    dreb smallint,
    pf smallint,
    stats_changed_at timestamp with time zone NOT NULL,
    career_highs text[] DEFAULT '{}'::text[] NOT NULL,
    on_court boolean,
    inactive_reason text
);
CREATE TABLE public.play_lists (
    game_id integer NOT NULL,
    plays json NOT NULL,
    edits json NOT NULL
);
CREATE TABLE public.players (
    id integer NOT NULL,
    first_name text NOT NULL,
    last_name text NOT NULL,
    "position" text NOT NULL,
    jersey text NOT NULL,
    team_id integer NOT NULL,
    on_roster boolean NOT NULL,
    high_pts smallint,
    high_reb smallint,
    high_ast smallint
);
CREATE TABLE public.refused_files (
    name text NOT NULL,
    refused_at timestamp with time zone NOT NULL
);
CREATE TABLE public.removed_games (
    game_id integer NOT NULL,
    removed_at timestamp with time zone NOT NULL
);
CREATE TABLE public.roster_entries (
    id integer NOT NULL,
    team_id integer NOT NULL,
    first_name text NOT NULL,
    last_name text NOT NULL,
    "position" text NOT NULL,
    jersey text NOT NULL,
    high_pts smallint,
    high_reb smallint,
    high_ast smallint,
    file_time timestamp with time zone NOT NULL,
    imported_at timestamp with time zone NOT NULL
);
CREATE TABLE public.schedule_spans (
    first_date date NOT NULL,
    last_date date NOT NULL,
    file_name text NOT NULL,
    file_time timestamp with time zone NOT NULL,
    exempt_game_ids integer[] NOT NULL
);
CREATE TABLE public.topics (
    topic text NOT NULL,
    updated_at timestamp with time zone NOT NULL
);
CREATE TABLE public.updates (
    id text NOT NULL,
    type text NOT NULL,
    team_id integer NOT NULL,
    player_id integer,
    player_name text,
    severity text,
    headline text NOT NULL,
    body text NOT NULL,
    published_at timestamp with time zone NOT NULL,
    other_team_ids integer[] DEFAULT '{}'::integer[] NOT NULL
);
INSERT INTO public.box_scores VALUES (22600501, '{"date": "2027-01-12", "inactive": [], "starters": [{"id": 101, "jersey": "7", "teamId": 1610612738, "lastName": "Quill", "position": "G", "firstName": "Marlon"}, {"id": 201, "jersey": "00", "teamId": 1610612752, "lastName": "Đurković", "position": "G", "firstName": "Teo"}], "officials": []}');
INSERT INTO public.box_scores VALUES (22600504, '{"date": "2027-01-12", "inactive": [{"id": 102, "jersey": "7", "reason": "Left Ankle; Sprain", "teamId": 1610612738, "lastName": "Marsh Jr.", "position": "", "firstName": "Eli"}], "starters": [{"id": 101, "jersey": "7", "teamId": 1610612738, "lastName": "Quill", "position": "G", "firstName": "Marlon"}, {"id": 201, "jersey": "7", "teamId": 1610612752, "lastName": "Đurković", "position": "G", "firstName": "Teo"}], "officials": ["Ada Whistler"], "situation": {"away": {"inBonus": true, "timeoutsLeft": 0}, "home": {"inBonus": false, "timeoutsLeft": 4}}, "teamStats": {"away": {"pf": 14, "ast": 17, "blk": 3, "fga": 58, "fgm": 27, "fta": 13, "ftm": 10, "pts": 71, "reb": 38, "stl": 6, "tov": 12, "tpa": 22, "tpm": 7, "oreb": 9, "teamReb": 5, "teamTov": 1, "benchPts": 19, "paintPts": 30, "fastBreakPts": 8, "secondChancePts": 4}, "home": {"pf": 14, "ast": 17, "blk": 3, "fga": 58, "fgm": 27, "fta": 13, "ftm": 10, "pts": 68, "reb": 38, "stl": 6, "tov": 12, "tpa": 22, "tpm": 7, "oreb": 9, "teamReb": 5, "teamTov": 1, "benchPts": 19, "paintPts": 30, "fastBreakPts": 8, "secondChancePts": 4}}, "attendance": 19812}');
INSERT INTO public.depth_entries VALUES (1610612738, 'PG', 1, 101);
INSERT INTO public.depth_entries VALUES (1610612738, 'PG', 2, 102);
INSERT INTO public.depth_entries VALUES (1610612752, 'C', 1, 201);
INSERT INTO public.game_evidence VALUES (22600502, '{"reports": [{"gameId": 22600502, "source": "schedule", "listing": {"date": "2027-01-14", "tipTime": null, "awayTeamId": 1610612738, "homeTeamId": 1610612752, "awayTeamCode": null, "awayTeamName": null, "homeTeamCode": null, "homeTeamName": null}, "fileTime": 1799808430000, "progress": {"final": false, "period": 0, "awayScore": 0, "homeScore": 0, "secondsLeft": 0, "periodScores": {"away": [], "home": []}}}]}');
INSERT INTO public.game_evidence VALUES (22600503, '{"reports": [], "postponement": {"gameId": 22600503, "source": "scoreboard", "listing": {"date": "2027-01-12", "tipTime": "2027-01-13T00:30:00.000Z", "awayTeamId": 1610612738, "homeTeamId": 1610612752, "awayTeamCode": null, "awayTeamName": null, "homeTeamCode": null, "homeTeamName": null}, "fileTime": 1799808430000, "progress": {"final": false, "period": 0, "awayScore": 0, "homeScore": 0, "secondsLeft": 0, "periodScores": {"away": [], "home": []}}, "withdrawal": "Postponed"}}');
INSERT INTO public.game_evidence VALUES (22600501, '{"lines": {"fileTime": 1799808430000, "progress": {"final": true, "period": 4, "awayScore": 102, "homeScore": 99, "secondsLeft": 0, "periodScores": {"away": [28, 27, 22, 25], "home": [25, 30, 20, 24]}}}, "plays": {"endedAt": "2027-01-13T02:47:10.000Z", "fileTime": 1799808430000, "progress": {"final": true, "period": 4, "awayScore": 102, "homeScore": 99, "secondsLeft": 0, "periodScores": {"away": [28, 27, 22, 25], "home": [25, 30, 20, 24]}}}, "reports": [{"gameId": 22600501, "source": "schedule", "listing": {"date": "2027-01-12", "tipTime": "2027-01-13T00:30:00.000Z", "awayTeamId": 1610612738, "homeTeamId": 1610612752, "awayTeamCode": null, "awayTeamName": null, "homeTeamCode": null, "homeTeamName": null}, "fileTime": 1799808430000, "progress": {"final": false, "period": 0, "awayScore": 0, "homeScore": 0, "secondsLeft": 0, "periodScores": {"away": [], "home": []}}}, {"gameId": 22600501, "source": "scoreboard", "listing": {"date": "2027-01-12", "tipTime": "2027-01-13T00:30:00.000Z", "awayTeamId": 1610612738, "homeTeamId": 1610612752, "awayTeamCode": null, "awayTeamName": null, "homeTeamCode": null, "homeTeamName": null}, "fileTime": 1799808430000, "progress": {"final": false, "period": 3, "awayScore": 71, "homeScore": 68, "secondsLeft": 252, "periodScores": {"away": [28, 27, 16], "home": [25, 30, 13]}}}, {"gameId": 22600501, "source": "boxScore", "listing": {"date": "2027-01-12", "tipTime": "2027-01-13T00:30:00.000Z", "awayTeamId": 1610612738, "homeTeamId": 1610612752, "awayTeamCode": null, "awayTeamName": null, "homeTeamCode": null, "homeTeamName": null}, "fileTime": 1799808430000, "progress": {"final": true, "period": 4, "awayScore": 102, "homeScore": 99, "secondsLeft": 0, "periodScores": {"away": [28, 27, 22, 25], "home": [25, 30, 20, 24]}}}]}');
INSERT INTO public.game_evidence VALUES (22500061, '{"result": {"date": "2025-10-22", "fileTime": 1799808430000, "awayScore": 109, "homeScore": 132, "awayTeamId": 1610612752, "homeTeamId": 1610612738}, "reports": []}');
INSERT INTO public.game_evidence VALUES (22500062, '{"result": {"date": "2025-11-04", "fileTime": 1799808430000, "awayScore": 103, "homeScore": 98, "awayTeamId": 1610612743, "homeTeamId": 1610612747}, "reports": []}');
INSERT INTO public.game_evidence VALUES (22600504, '{"lines": {"fileTime": 1799808430000, "progress": {"final": false, "period": 3, "awayScore": 71, "homeScore": 68, "secondsLeft": 252, "periodScores": {"away": [28, 27, 16], "home": [25, 30, 13]}}}, "reports": [{"arena": {"city": "New York", "name": "Harbor Hall"}, "gameId": 22600504, "source": "boxScore", "listing": {"date": "2027-01-12", "tipTime": "2027-01-13T00:30:00.000Z", "awayTeamId": 1610612738, "homeTeamId": 1610612752, "awayTeamCode": null, "awayTeamName": null, "homeTeamCode": null, "homeTeamName": null}, "fileTime": 1799808430000, "progress": {"final": false, "period": 3, "awayScore": 71, "homeScore": 68, "secondsLeft": 252, "periodScores": {"away": [28, 27, 16], "home": [25, 30, 13]}}}]}');
INSERT INTO public.games VALUES (22600502, '2027-01-14', NULL, 'Scheduled', 0, '', 1610612752, 1610612738, NULL, NULL, 0, 0, '{"away": [], "home": []}', NULL, 1799809200000, 0, '2027-01-13 03:00:00+00', NULL, false, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.games VALUES (22600503, '2027-01-12', '2027-01-13 00:30:00+00', 'Postponed', 0, '', 1610612752, 1610612738, NULL, NULL, 0, 0, '{"away": [], "home": []}', NULL, 1799809200001, 0, '2027-01-13 03:00:00.001+00', NULL, false, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.games VALUES (22500061, '2025-10-22', NULL, 'Final', 4, '', 1610612738, 1610612752, NULL, NULL, 132, 109, '{"away": [], "home": []}', NULL, 1799809200004, 0, '2027-01-13 03:00:00.004+00', NULL, false, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.games VALUES (22500062, '2025-11-04', NULL, 'Final', 4, '', 1610612747, 1610612743, NULL, NULL, 98, 103, '{"away": [], "home": []}', NULL, 1799809200004, 0, '2027-01-13 03:00:00.004+00', NULL, false, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.games VALUES (22600501, '2027-01-12', '2027-01-13 00:30:00+00', 'Final', 4, '', 1610612752, 1610612738, NULL, NULL, 99, 102, '{"away": [28, 27, 22, 25], "home": [25, 30, 20, 24]}', '2027-01-13 02:47:10+00', 1799809200005, 1799809200002, '2027-01-13 03:00:00.005+00', NULL, false, NULL, NULL, '{"clock": "", "final": true, "period": 4}', NULL, NULL, NULL);
INSERT INTO public.games VALUES (22600504, '2027-01-12', '2027-01-13 00:30:00+00', 'Live', 3, '4:12', 1610612752, 1610612738, NULL, NULL, 68, 71, '{"away": [28, 27, 16], "home": [25, 30, 13]}', NULL, 1799809200009, 1799809200009, '2027-01-13 03:00:00.009+00', NULL, false, NULL, NULL, '{"clock": "4:12", "final": false, "period": 3}', NULL, NULL, '{"city": "New York", "name": "Harbor Hall"}');
INSERT INTO public.import_clock VALUES ('2027-01-13 03:00:00.009+00', 'bc1fabbae2c1', 'e228a5bfeb23');
INSERT INTO public.imported_files VALUES ('schedule', '4:vwbnYUnMvH+ddggfE6FEFlhw5sZESLKNIV3U9Aepd8k=');
INSERT INTO public.imported_files VALUES ('scoreboard', '4:B/5QMIXYbU0ySb+gLDCxxR7L5sZ7V8uAmoI8gkhjBKE=');
INSERT INTO public.imported_files VALUES ('boxScore', '4:3j5XEmHit/J6W3ocxlhWHjEzw+/OSBzG4XbNCQKQp7M=');
INSERT INTO public.imported_files VALUES ('playByPlay', '4:pBftO4+qGgVvcnq/n6yJLBgZrnhRTe5Ijp6o5hAxS34=');
INSERT INTO public.imported_files VALUES ('results', '4:NiZcIF6JcHMGoFJyJKPox5HjHKGWMxfOxYukUQVzgUg=');
INSERT INTO public.imported_files VALUES ('rosters', '4:b02Dzvwl/TpVcVTD2SLv1JXnREnMGPywrElBqRlAr7I=');
INSERT INTO public.imported_files VALUES ('depthCharts', '4:kRqz7zO5JrD6cHc0kCWgjL1QsGKGphHJOrcFDl8PcWk=');
INSERT INTO public.imported_files VALUES ('injuryReport', '4:E7Xg0RrgFic8k9emsybtSZzyBWuYIDKOh1HOuofEW5w=');
INSERT INTO public.imported_files VALUES ('news', '4:wXzOF+vmZpKSmQh9unO48CNxfRufm6kyEiEkYVPzHAc=');
INSERT INTO public.imported_files VALUES ('liveBoxScore', '4:psh2J5DY8jH7Mm9e56U9uT6Z9aj42FSf1E7WmDwTxyk=');
INSERT INTO public.injury_entries VALUES ('178c3a37dc815a78', 1610612738, 'Eli Marsh Jr.', 'Out', 'Left Ankle; Sprain', '2026-02-09 04:59:59.999+00', '2026-02-09 04:59:59.999+00', NULL, NULL, NULL);
INSERT INTO public.injury_entries VALUES ('784d4633dc28b982', 1610612752, 'Teo Đurković', 'Probable', 'Illness', '2026-02-09 04:59:59.999+00', '2026-02-09 04:59:59.999+00', NULL, NULL, NULL);
INSERT INTO public.injury_reports VALUES (1610612738, '2026-02-08', '2027-01-13 02:47:10+00');
INSERT INTO public.injury_reports VALUES (1610612752, '2026-02-08', '2027-01-13 02:47:10+00');
INSERT INTO public.item_sources VALUES ('game:22600501', 'schedule', '2027-01-13 02:47:10+00');
INSERT INTO public.item_sources VALUES ('game:22600502', 'schedule', '2027-01-13 02:47:10+00');
INSERT INTO public.item_sources VALUES ('game:22600501', 'scoreboard', '2027-01-13 02:47:10+00');
INSERT INTO public.item_sources VALUES ('game:22600503', 'scoreboard', '2027-01-13 02:47:10+00');
INSERT INTO public.item_sources VALUES ('game:22600501', 'boxScore', '2027-01-13 02:47:10+00');
INSERT INTO public.item_sources VALUES ('game:22600501', 'playByPlay', '2027-01-13 02:47:10+00');
INSERT INTO public.item_sources VALUES ('game:22500061', 'results', '2027-01-13 02:47:10+00');
INSERT INTO public.item_sources VALUES ('game:22500062', 'results', '2027-01-13 02:47:10+00');
INSERT INTO public.item_sources VALUES ('roster:1610612738', 'rosters', '2027-01-13 02:47:10+00');
INSERT INTO public.item_sources VALUES ('roster:1610612752', 'rosters', '2027-01-13 02:47:10+00');
INSERT INTO public.item_sources VALUES ('depthChart:1610612738', 'depthCharts', '2027-01-13 02:47:10+00');
INSERT INTO public.item_sources VALUES ('depthChart:1610612752', 'depthCharts', '2027-01-13 02:47:10+00');
INSERT INTO public.item_sources VALUES ('injuries:1610612738', 'injuryReport', '2027-01-13 02:47:10+00');
INSERT INTO public.item_sources VALUES ('injuries:1610612752', 'injuryReport', '2027-01-13 02:47:10+00');
INSERT INTO public.item_sources VALUES ('update:178c3a37dc815a78', 'injuryReport', '2027-01-13 02:47:10+00');
INSERT INTO public.item_sources VALUES ('update:784d4633dc28b982', 'injuryReport', '2027-01-13 02:47:10+00');
INSERT INTO public.item_sources VALUES ('update:7c9ab1dd06d0ffc2', 'news', '2027-01-13 02:47:10+00');
INSERT INTO public.item_sources VALUES ('update:de6dc76301490589', 'news', '2027-01-13 02:47:10+00');
INSERT INTO public.item_sources VALUES ('game:22600504', 'liveBoxScore', '2027-01-13 02:47:10+00');
INSERT INTO public.kysely_migration VALUES ('001-league', '2027-01-09T17:44:41.644Z');
INSERT INTO public.kysely_migration VALUES ('002-retraction', '2027-01-09T17:44:41.679Z');
INSERT INTO public.kysely_migration VALUES ('003-player-moves', '2027-01-09T17:44:41.684Z');
INSERT INTO public.kysely_migration VALUES ('004-game-details', '2027-01-09T17:44:41.687Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.lines VALUES (22600501, 201, 1610612752, 1, 'Teo', 'Đurković', 'G', '00', true, true, '30:00', 9, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, NULL, NULL, NULL, '2027-01-13 02:47:10+00', '{}', NULL, NULL);
INSERT INTO public.lines VALUES (22600501, 101, 1610612738, 0, 'Marlon', 'Quill', 'G', '7', true, true, '30:00', 12, 11, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, NULL, NULL, NULL, '2027-01-13 02:47:10+00', '{PTS}', NULL, NULL);
INSERT INTO public.lines VALUES (22600504, 101, 1610612738, 0, 'Marlon', 'Quill', 'G', '7', true, true, '30:00', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, NULL, NULL, NULL, '2027-01-13 02:47:10+00', '{}', true, NULL);
INSERT INTO public.lines VALUES (22600504, 102, 1610612738, 1, 'Eli', 'Marsh Jr.', '', '7', false, false, '30:00', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, NULL, NULL, NULL, '2027-01-13 02:47:10+00', '{}', false, 'Left Ankle; Sprain');
INSERT INTO public.lines VALUES (22600504, 201, 1610612752, 2, 'Teo', 'Đurković', 'G', '7', true, true, '30:00', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, NULL, NULL, NULL, '2027-01-13 02:47:10+00', '{}', true, NULL);
INSERT INTO public.play_lists VALUES (22600501, '[{"gameId":22600501,"seq":10,"period":1,"clock":"0:03","text":"M. Quill driving layup","teamId":1610612738,"type":"2pt","shot":{"made":true,"points":2},"homeScore":25,"awayScore":28,"isClutch":false},{"gameId":22600501,"seq":20,"period":2,"clock":"0:05.2","text":"M. Quill driving layup","teamId":1610612752,"type":"2pt","shot":{"made":true,"points":2},"homeScore":55,"awayScore":55,"isClutch":true},{"gameId":22600501,"seq":30,"period":3,"clock":"0:17","text":"M. Quill driving layup","teamId":1610612738,"type":"2pt","shot":{"made":true,"points":2},"homeScore":75,"awayScore":77,"isClutch":false},{"gameId":22600501,"seq":40,"period":4,"clock":"4:12","text":"M. Quill driving layup","teamId":1610612738,"type":"2pt","shot":{"made":true,"points":2},"homeScore":99,"awayScore":102,"isClutch":true},{"gameId":22600501,"seq":41,"period":4,"clock":"0:00","text":"Game End","type":"game","occurredAt":"2027-01-13T02:47:10.000Z","homeScore":99,"awayScore":102,"isClutch":false}]', '[{"revision":1799809200003,"from":0}]');
INSERT INTO public.players VALUES (101, 'Marlon', 'Quill', 'G', '7', 1610612738, true, 11, 14, 9);
INSERT INTO public.players VALUES (102, 'Eli', 'Marsh Jr.', 'F-C', '0', 1610612738, true, NULL, NULL, NULL);
INSERT INTO public.players VALUES (201, 'Teo', 'Đurković', 'C', '00', 1610612752, true, NULL, NULL, NULL);
INSERT INTO public.roster_entries VALUES (101, 1610612738, 'Marlon', 'Quill', 'G', '7', 11, 14, 9, '2027-01-13 02:47:10+00', '2027-01-13 03:00:00.005+00');
INSERT INTO public.roster_entries VALUES (102, 1610612738, 'Eli', 'Marsh Jr.', 'F-C', '0', NULL, NULL, NULL, '2027-01-13 02:47:10+00', '2027-01-13 03:00:00.005+00');
INSERT INTO public.roster_entries VALUES (201, 1610612752, 'Teo', 'Đurković', 'C', '00', NULL, NULL, NULL, '2027-01-13 02:47:10+00', '2027-01-13 03:00:00.005+00');
INSERT INTO public.schedule_spans VALUES ('2027-01-12', '2027-01-14', 'schedule', '2027-01-13 02:47:10+00', '{}');
INSERT INTO public.topics VALUES ('date:2027-01-14', '2027-01-13 03:00:00+00');
INSERT INTO public.topics VALUES ('date:2025-10-22', '2027-01-13 03:00:00.004+00');
INSERT INTO public.topics VALUES ('standings', '2027-01-13 03:00:00.004+00');
INSERT INTO public.topics VALUES ('date:2025-11-04', '2027-01-13 03:00:00.004+00');
INSERT INTO public.topics VALUES ('team:1610612747', '2027-01-13 03:00:00.004+00');
INSERT INTO public.topics VALUES ('team:1610612743', '2027-01-13 03:00:00.004+00');
INSERT INTO public.topics VALUES ('players', '2027-01-13 03:00:00.005+00');
INSERT INTO public.topics VALUES ('teams', '2027-01-13 03:00:00.006+00');
INSERT INTO public.topics VALUES ('updates', '2027-01-13 03:00:00.008+00');
INSERT INTO public.topics VALUES ('date:2027-01-12', '2027-01-13 03:00:00.009+00');
INSERT INTO public.topics VALUES ('team:1610612752', '2027-01-13 03:00:00.009+00');
INSERT INTO public.topics VALUES ('team:1610612738', '2027-01-13 03:00:00.009+00');
INSERT INTO public.updates VALUES ('178c3a37dc815a78', 'Injury', 1610612738, 102, 'Eli Marsh Jr.', 'Out', 'Eli Marsh Jr. is out', 'Left Ankle; Sprain', '2026-02-09 04:59:59.999+00', '{}');
INSERT INTO public.updates VALUES ('784d4633dc28b982', 'Injury', 1610612752, 201, 'Teo Đurković', 'Probable', 'Teo Đurković is probable', 'Illness', '2026-02-09 04:59:59.999+00', '{}');
INSERT INTO public.updates VALUES ('7c9ab1dd06d0ffc2', 'Trade', 1610612738, 101, 'Marlon Quill', NULL, 'Quill arrives', 'He is "ready", he says.', '2026-02-05 19:30:00+00', '{}');
INSERT INTO public.updates VALUES ('de6dc76301490589', 'Lineup', 1610612752, NULL, NULL, NULL, 'Knicks go small', 'Two lines
of text.', '2026-02-16 01:00:00+00', '{}');
ALTER TABLE ONLY public.box_scores
    ADD CONSTRAINT box_scores_pkey PRIMARY KEY (game_id);
ALTER TABLE ONLY public.depth_entries
    ADD CONSTRAINT depth_entries_pkey PRIMARY KEY (team_id, "position", "order");
ALTER TABLE ONLY public.game_evidence
    ADD CONSTRAINT game_evidence_pkey PRIMARY KEY (game_id);
ALTER TABLE ONLY public.games
    ADD CONSTRAINT games_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.imported_files
    ADD CONSTRAINT imported_files_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.injury_entries
    ADD CONSTRAINT injury_entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.injury_reports
    ADD CONSTRAINT injury_reports_pkey PRIMARY KEY (team_id);
ALTER TABLE ONLY public.item_sources
    ADD CONSTRAINT item_sources_pkey PRIMARY KEY (item, file_name);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.lines
    ADD CONSTRAINT lines_pkey PRIMARY KEY (game_id, player_id);
ALTER TABLE ONLY public.play_lists
    ADD CONSTRAINT play_lists_pkey PRIMARY KEY (game_id);
ALTER TABLE ONLY public.players
    ADD CONSTRAINT players_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.refused_files
    ADD CONSTRAINT refused_files_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.removed_games
    ADD CONSTRAINT removed_games_pkey PRIMARY KEY (game_id);
ALTER TABLE ONLY public.roster_entries
    ADD CONSTRAINT roster_entries_pkey PRIMARY KEY (id, team_id);
ALTER TABLE ONLY public.schedule_spans
    ADD CONSTRAINT schedule_spans_pkey PRIMARY KEY (first_date, last_date);
ALTER TABLE ONLY public.topics
    ADD CONSTRAINT topics_pkey PRIMARY KEY (topic);
ALTER TABLE ONLY public.updates
    ADD CONSTRAINT updates_pkey PRIMARY KEY (id);
CREATE INDEX games_away_team_id_date_idx ON public.games USING btree (away_team_id, date);
CREATE INDEX games_date_idx ON public.games USING btree (date);
CREATE INDEX games_home_team_id_date_idx ON public.games USING btree (home_team_id, date);
CREATE INDEX games_id_idx ON public.games USING btree (id) WHERE (status = ANY (ARRAY['Live'::text, 'Halftime'::text]));
CREATE INDEX games_updated_at_idx ON public.games USING btree (updated_at);
CREATE INDEX lines_game_id_idx ON public.lines USING btree (game_id) WHERE ((career_highs <> '{}'::text[]) OR (pts >= 40) OR (reb >= 20) OR (ast >= 15));
CREATE INDEX lines_player_id_idx ON public.lines USING btree (player_id);
CREATE INDEX updates_published_at_idx ON public.updates USING btree (published_at);
CREATE INDEX updates_team_id_idx ON public.updates USING btree (team_id) WHERE (type = 'Injury'::text);
ALTER TABLE ONLY public.lines
    ADD CONSTRAINT lines_game_id_fkey FOREIGN KEY (game_id) REFERENCES public.games(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.updates
    ADD CONSTRAINT updates_player_id_fkey FOREIGN KEY (player_id) REFERENCES public.players(id);
