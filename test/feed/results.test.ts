import { aResultsFile } from '@test/fixtures/leagueFiles';
import { BOS, NYK } from '@test/fixtures/model';
import { SAMPLES } from '@test/importer/samples';
import { buildSeasonTable, FRAME_SAMPLES } from './frames';
import { readCsvRows, readText } from './readText';

const PLAYED_ROW = ['0022500061', '2025-10-22', BOS, NYK, 132, 109, 3];

it.each([
  'GAME_ID,GAME_DATE,HOME_TEAM_ID,AWAY_TEAM_ID,HOME_PTS,AWAY_PTS,STATUS',
  'GAME_ID,GAME_DATE_EST,HOME_TEAM_ID,VISITOR_TEAM_ID,PTS_home,PTS_away,GAME_STATUS_ID',
  'game_id,game_date,team_id_home,team_id_away,pts_home,pts_away,season',
  'gameId,gameDate,homeTeam,awayTeam,homeScore,awayScore,gameStatus',
])('reads a season table with the header %s', (header) => {
  const table = FRAME_SAMPLES.seasonTable.replace(/.*/, header);
  expect(readCsvRows(table)).toEqual(readCsvRows(SAMPLES.results));
});

it('prefers a column’s own name to an alias', () => {
  const table = `home_pts,${aResultsFile()}2,0022500061,2025-10-22,NYK,BOS,109,132`;
  expect(readCsvRows(table)).toMatchObject([{ home_score: 132 }]);
});

it.each(['Final', '2OT', '1', ''])('reads a played game with the status "%s"', (status) => {
  expect(readCsvRows(buildSeasonTable([...PLAYED_ROW.slice(0, -1), status]))).toHaveLength(1);
});

it.each([
  ['blank scores', 'unplayed game', ['0022500900', '2026-03-01', BOS, NYK, '', '', 1]],
  ['a 0–0 score', 'unplayed game', ['0022500900', '2026-03-01', BOS, NYK, '0.0', '0.0', '']],
  ['undecided teams', 'unplayed game', ['0062500001', 'TBD', 0, 0, 'NA', 'NA', 1]],
  ['a game in play', 'unfinished game', ['0022500900', '2026-03-01', BOS, NYK, 62, 49, 2]],
  ['a foreign club', 'guest club', ['0012500020', '2025-10-08', BOS, 'LON', 120, 80, 3]],
  ['All-Star sides', 'All-Star game', ['0032500001', '2026-02-15', 'VRC', 'MSH', 40, 34, 3]],
  ['a WNBA id', 'other league', ['1022500097', '2025-06-12', 'ATL', 'CHI', 80, 70, 3]],
  ['a Summer League id', 'other league', ['1522500001', '2025-07-10', BOS, NYK, 80, 70, 3]],
])('counts a row with %s as skipped: %s', (_, reason, row) => {
  const { rows, skippedRowCounts } = readText(buildSeasonTable(PLAYED_ROW, row));
  expect(rows).toMatchObject([{ game_id: 22500061 }]);
  expect(skippedRowCounts).toEqual({ [reason]: 1 });
});

it.each([
  ['AWAY_TEAM_ID "NKY" is not the code', ['0022500900', '2026-03-01', BOS, 'NKY', 99, 90, 3]],
  ['AWAY_TEAM_ID "LON" is not the code', ['0042500101', '2026-04-20', BOS, 'LON', 99, 90, 3]],
  ['AWAY_TEAM_ID is empty', ['0012500020', '2025-10-08', BOS, '', 99, 90, 3]],
  ['AWAY_PTS is empty', ['0022500900', '2026-03-01', BOS, NYK, 99, '', 3]],
  ['game_id "Total" is not a game id', ['Total', '', '', '', '', '', '']],
])('refuses a row with: %s', (message, row) => {
  expect(() => readText(buildSeasonTable(PLAYED_ROW, row))).toThrow(`row 3: ${message}`);
});
