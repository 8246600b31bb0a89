import { gzipSync } from 'node:zlib';
import { aBoxScore, aNewsFile, aRosterFile } from '@test/fixtures/leagueFiles';
import { aFinalGame, teamId } from '@test/fixtures/model';
import { JSON_SAMPLES, SAMPLES } from '@test/importer/samples';
import { readCsvRows, readText } from './readText';

it.each(Object.entries(SAMPLES))('detects the kind %s from the content', (kind, text) => {
  expect(readText(text).kind).toBe(kind);
});

it.each(['LAC', 'clippers', 'LA Clippers', 'Los Angeles Clippers', '1610612746'])(
  'knows a team as %s',
  (team) => {
    expect(readCsvRows(aRosterFile([team, 1, 'A', 'B', '', '']))[0].team).toBe(teamId('LAC'));
  },
);

it('undoes a spreadsheet’s number formats, and keeps jersey 00 apart from 0', () => {
  const roster = aRosterFile(
    ['BOS', '1,629,638', 'A', 'B', '7.0', 'G', '41.0'],
    ['BOS', 2, 'C', 'D', '00', 'G'],
    ['BOS', 3, 'E', 'F', '0', 'G'],
  );
  expect(readCsvRows(roster)).toMatchObject([
    { player_id: 1629638, jersey: '7', high_pts: 41 },
    { jersey: '00' },
    { jersey: '0' },
  ]);
});

it.each([
  ['2026-02-05T20:30:00+01:00', '2026-02-05T19:30:00.000Z'],
  ['2026-02-05 19:30 UTC', '2026-02-05T19:30:00.000Z'],
  ['2026-02-05 14:30', '2026-02-05T19:30:00.000Z'],
  ['7/15/2026 12:05 AM', '2026-07-15T04:05:00.000Z'],
  ['2026-03-08 3:30 AM ET', '2026-03-08T07:30:00.000Z'],
  ['2026-02-05', '2026-02-05T05:00:00.000Z'],
])('reads the time %s', (text, instant) => {
  expect(readCsvRows(aNewsFile(['Trade', 'BOS', '', 'News', '', text]))[0].published_at).toBe(
    instant,
  );
});

it.each([
  ['is empty', ' \n'],
  ['is XML or HTML', '<?xml version="1.0"?><Error>Denied</Error>'],
  ['is not UTF-8 text', Buffer.from(`${SAMPLES.results}é`, 'latin1')],
  ['is gzipped: decompress it first', gzipSync(SAMPLES.scoreboard)],
  ['is neither league JSON nor CSV', 'a,b,c\n1,2,3'],
  ['is cut off or is not valid JSON', SAMPLES.boxScore.slice(0, 200)],
  ['is JSON, but not a scoreboard', '{"message":"Forbidden"}'],
  [
    'game.awayTeam.players[0].statistics.points: is missing',
    SAMPLES.boxScore.replace('"points":12,', ''),
  ],
  ['games[0].gameClock: is not a clock', SAMPLES.scoreboard.replace('PT04M', 'soon')],
  ['lists a player twice', aBoxScore(aFinalGame(), [{}, {}])],
  [
    'has more than 5000 items',
    JSON.stringify({ game: { gameId: '0022600501', actions: Array(5001) } }),
  ],
  ['has more than 100000 rows', SAMPLES.results + '\n'.repeat(100_000)],
  ['row 1: the header of this results file lacks home', SAMPLES.results.replace('home,', 'host,')],
  ['row 3: away is longer than 10000', SAMPLES.results.replace('DEN', 'x'.repeat(10_001))],
  ['row 1: the header has two date columns', SAMPLES.results.replace('\n', ',Date\n')],
  ['row 3: away "Seattle" is not the code or name', SAMPLES.results.replace('DEN', 'Seattle')],
  [
    'row 3: home "Los Angeles" is not the code or name',
    SAMPLES.results.replace('LAL', 'Los Angeles'),
  ],
  ['row 3: home "DEN" is also the away team', SAMPLES.results.replace('LAL', 'DEN')],
  ['row 3: home_score is empty', SAMPLES.results.replace(',98', '')],
  ['row 3: home_score "9.8" is not a whole number', SAMPLES.results.replace(',98', ',9.8')],
  ['a game cannot end tied', SAMPLES.results.replace(',98', ',103')],
  ['game_id "2.25E+07" is not a game id', SAMPLES.results.replace('0022500061', '2.25E+07')],
  ['row 3: differs from row 2, which has the same game_id', SAMPLES.results.replace('62', '61')],
  [
    'row 2: status "Resting" is not one of Out, Doubtful',
    SAMPLES.injuryReport.replace('Out', 'Resting'),
  ],
  ['row 3: has more cells than the header', SAMPLES.depthCharts.replaceAll('"', '')],
  ['row 3: a quotation mark is not closed', SAMPLES.depthCharts.replace('Eli"', 'Eli')],
  ['row 2: headline "Quill\\u0000" holds a character', SAMPLES.news.replace(' arrives', '\0')],
])('refuses a file with: %s', (message, content) => {
  expect(() => readText(content)).toThrow(message);
});

it.each(Object.entries(JSON_SAMPLES))('names a WNBA %s as another league’s', (_, text) => {
  expect(() => readText(text.replaceAll('"00226', '"10226'))).toThrow("another league's file");
});

it.each([
  { resource: 'leaguegamelog', resultSets: [] },
  { boxScoreTraditional: { gameId: '0022600501' } },
  { game: { gameId: '0022600501', actions: [{ actionId: 1, period: 1, clock: 'PT12M00.00S' }] } },
])('names a stats-site response: %j', (json) => {
  expect(() => readText(JSON.stringify(json))).toThrow('is a stats-site file, not liveData');
});

it.each([
  ['name,team,position,rotation', 'depth chart lacks order, player'],
  ['Team,Pos,Depth,Player', 'depth chart lacks position, order'],
  ['team,player,position,injury,status', 'injury report lacks game_date, reason'],
  ['team,player,position,status', 'injury report lacks game_date, reason'],
  [
    'GAME_ID,GAME_DATE,HOME_ABBR,AWAY_ABBR,HOME_PTS,AWAY_PTS,STATUS',
    'results file lacks away, home',
  ],
  ['GAME_ID,GAME_DATE,TEAM_ID,WL,MIN,PTS', 'team games file lacks matchup'],
  ['team,player_id,first_name,last_name,position,status', 'roster lacks jersey'],
  ['transaction_id,date,player,from_team,to_team', 'trade or lineup news file lacks type, team'],
])('names the kind and the missing columns of the header %s', (header, message) => {
  expect(() => readText(header)).toThrow(`row 1: the header of this ${message}`);
});
