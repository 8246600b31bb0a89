import omit from 'lodash/omit';
import { readFeed } from '@server/feed/readFeed';
import {
  aBoxScore,
  aNewsFile,
  anInjuryReport,
  aResultsFile,
  aRosterFile,
} from '@test/fixtures/leagueFiles';
import { aFinalGame, teamId } from '@test/fixtures/model';
import { RESAVES } from './resave';
import { CSV_SAMPLES, SAMPLES } from './samples';

const read = (content: string | Buffer) => readFeed(Buffer.from(content));
const rowsOf = (text: string) => read(text).rows.map((row) => omit(row, 'row'));
const resultsOn = (...dates: string[]) =>
  aResultsFile(...dates.map((date, n) => [22500001 + n, date, 'BOS', 'NYK', 100, 90]));

describe.each(Object.entries(CSV_SAMPLES))('%s', (kind, text) => {
  it.each(Object.entries(RESAVES))('reads the same when saved %s', (_, resave) => {
    expect(read(resave(text)).kind).toBe(kind);
    expect(rowsOf(resave(text))).toEqual(rowsOf(text));
  });
});

it.each(['LAC', 'clippers', 'LA Clippers', 'Los Angeles Clippers', '1610612746'])(
  'knows a team as %s',
  (team) => {
    expect(rowsOf(aRosterFile([team, 1, 'A', 'B', '', '']))[0].team).toBe(teamId('LAC'));
  },
);

it('undoes a spreadsheet’s number formats, and keeps jersey 00 apart from 0', () => {
  const roster = aRosterFile(
    ['BOS', '1,629,638', 'A', 'B', '7.0', 'G', '41.0'],
    ['BOS', 2, 'C', 'D', '00', 'G'],
    ['BOS', 3, 'E', 'F', '0', 'G'],
  );
  expect(rowsOf(roster)).toMatchObject([
    { player_id: 1629638, jersey: '7', high_pts: 41 },
    { jersey: '00' },
    { jersey: '0' },
  ]);
});

it.each([
  '2025/10/22',
  '10/22/25',
  '22.10.2025',
  '22-Oct-25',
  'Wed, Oct 22, 2025',
  '2025-10-22 00:00:00',
])('reads the date %s', (date) => {
  expect(rowsOf(resultsOn(date))[0].date).toBe('2025-10-22');
});

it('reads a date in the order that the rest of its column shows', () => {
  expect(rowsOf(resultsOn('11/04/2025', '10/22/2025'))[0].date).toBe('2025-11-04');
  expect(rowsOf(resultsOn('11/04/2025', '22/10/2025'))[0].date).toBe('2025-04-11');
});

it('reads an injury report’s dates month first', () => {
  expect(rowsOf(SAMPLES.injuryReport)[0].game_date).toBe('2026-02-08');
});

it.each([
  ['2026-02-05T20:30:00+01:00', '2026-02-05T19:30:00.000Z'],
  ['2026-02-05 19:30 UTC', '2026-02-05T19:30:00.000Z'],
  ['2026-02-05 14:30', '2026-02-05T19:30:00.000Z'],
  ['7/15/2026 12:05 AM', '2026-07-15T04:05:00.000Z'],
  ['2026-03-08 3:30 AM ET', '2026-03-08T07:30:00.000Z'],
  ['2026-02-05', '2026-02-05T05:00:00.000Z'],
])('reads the time %s', (text, instant) => {
  expect(rowsOf(aNewsFile(['Trade', 'BOS', '', 'News', '', text]))[0].published_at).toBe(instant);
});

it.each([
  ['is empty', ' \n'],
  ['is XML or HTML', '<?xml version="1.0"?><Error>Denied</Error>'],
  ['is not UTF-8 text', Buffer.from(`${SAMPLES.results}é`, 'latin1')],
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
  ['row 2: date "11/04/2025" could be month first or day first', resultsOn('11/04/2025')],
  ['row 2: date "2025-02-30" is not a date', resultsOn('2025-02-30')],
  ['could be month first or day first', anInjuryReport(['08.02.2026', 'BOS', 'A B', 'Out', ''])],
  [
    'row 2: status "Resting" is not one of Out, Doubtful',
    SAMPLES.injuryReport.replace('Out', 'Resting'),
  ],
  ['row 3: has more cells than the header', SAMPLES.depthCharts.replaceAll('"', '')],
  ['row 3: a quotation mark is not closed', SAMPLES.depthCharts.replace('Eli"', 'Eli')],
  ['row 2: headline "Quill\\u0000" holds a character', SAMPLES.news.replace(' arrives', '\0')],
])('refuses a file with: %s', (message, content) => {
  expect(() => read(content)).toThrow(message);
});
