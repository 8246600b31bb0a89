import { readFileSync } from 'node:fs';
import { gameTypeOf } from '@league/gameId';
import { TEAMS } from '@league/teams';
import { BOS, DEN, NYK, teamId } from '@test/fixtures/model';
import { describeRecorded, recordedPath } from '@test/fixtures/recorded';
import { SAMPLES } from '@test/importer/samples';
import { buildTeamGames, FRAME_SAMPLES } from './frames';
import { readCsvRows, readText } from './readText';

const AWAY_ROW = [NYK, 'NYK @ BOS', 'L', 109];
const HOME_ROW = [BOS, 'BOS vs. NYK', 'W', 132];
const [RESULT] = readCsvRows(SAMPLES.results);

const buildGame = (rows, gameId = '0022500061') =>
  buildTeamGames(...rows.map((row) => [gameId, '2025-10-22', ...row]));

it('merges the two rows of each game into a result', () => {
  expect(readCsvRows(FRAME_SAMPLES.teamGames)).toEqual(readCsvRows(SAMPLES.results));
});

it('reads a frame that pandas saved with its index and with numeric ids', () => {
  const frame = [
    ',TEAM_ID,GAME_ID,GAME_DATE,MATCHUP,PTS',
    `0,${NYK}.0,22500061,2025-10-22T00:00:00,NYK @ BOS,109.0`,
    `1,${BOS}.0,22500061,"OCT 22, 2025",BOS vs. NYK,132.0`,
  ];
  expect(readCsvRows(frame.join('\n'))).toEqual([RESULT]);
});

it('reads a matchup with a franchise’s former code', () => {
  const frame = buildGame([
    [teamId('BKN'), 'NJN vs. BOS', 'W', 99],
    [BOS, 'BOS @ NJN', 'L', 90],
  ]);
  expect(readCsvRows(frame)).toMatchObject([{ home: teamId('BKN'), away: BOS }]);
});

it('marks the home team as unknown when each team is listed at the other', () => {
  const frame = buildGame([AWAY_ROW, [BOS, 'BOS @ NYK', 'W', 132]]);
  expect(readCsvRows(frame)).toEqual([{ ...RESULT, isHomeUnknown: true }]);
});

it('takes the home team from a matchup that both rows share', () => {
  expect(readCsvRows(buildGame([[BOS, 'NYK @ BOS', 'W', 132], AWAY_ROW]))).toEqual([RESULT]);
});

it.each(['', 'O', 'T'])('keeps a game that has a stray third row with the WL "%s"', (outcome) => {
  const frame = buildGame([AWAY_ROW, [BOS, 'BOS vs. NYK', outcome, 3], HOME_ROW]);
  expect(readCsvRows(frame)).toEqual([RESULT]);
});

it.each([
  [
    'other league',
    '2022500061',
    [
      [1612709901, 'AAA @ BBB', 'L', 90],
      [1612709902, 'BBB vs. AAA', 'W', 95],
    ],
  ],
  [
    'guest club',
    '0012500004',
    [
      [15099, 'LON @ BOS', 'L', 80],
      [BOS, 'BOS vs. LON', 'W', 120],
    ],
  ],
  [
    'All-Star game',
    '0032500001',
    [
      [1610616801, 'VRC @ MSH', 'L', 150],
      [1610616802, 'MSH vs. VRC', 'W', 160],
    ],
  ],
  [
    'unfinished game',
    '0022500061',
    [
      [NYK, 'NYK @ BOS', '', 49],
      [BOS, 'BOS vs. NYK', '', 62],
    ],
  ],
  [
    'unplayed game',
    '0022500061',
    [
      [NYK, 'NYK @ BOS', '', 0],
      [BOS, 'BOS vs. NYK', '', ''],
    ],
  ],
  ['no opponent row', '0022500061', [HOME_ROW]],
])('skips and counts: %s', (reason, gameId, rows) => {
  expect(readText(buildGame(rows, gameId))).toEqual({
    kind: 'results',
    rows: [],
    skippedRowCounts: { [reason]: rows.length },
  });
});

it('skips a team’s totals that have no game id, date or matchup', () => {
  const { skippedRowCounts } = readText(buildTeamGames(['', '', BOS, '', 'W', 99]));
  expect(skippedRowCounts).toEqual({ 'unidentified game': 1 });
});

it.each(['0022500061', '0042500101', '0052500101'])(
  'refuses a mistyped team in game %s',
  (gameId) => {
    const frame = buildGame([AWAY_ROW, [1610612378, 'BOS vs. NYK', 'W', 132]], gameId);
    expect(() => readText(frame)).toThrow('row 3: team_id "1610612378" is not the code or name');
  },
);

it.each([
  [`row 3: team_id "${DEN}" is neither team of the matchup`, [[DEN, 'BOS vs. NYK', 'W', 132]]],
  ['row 3: matchup "BOS" is not a matchup', [[BOS, 'BOS', 'W', 132]]],
  ['row 3: is the same game as row 2, but PTS and WL disagree', [[BOS, 'BOS vs. NYK', 'W', 102]]],
  ['a game cannot end tied', [[BOS, 'BOS vs. NYK', 'W', 109]]],
  ['row 4: differs from row 3', [HOME_ROW, [BOS, 'BOS vs. NYK', 'W', 130]]],
  ['row 4: is a third team in the game of row 2', [HOME_ROW, [DEN, 'DEN @ BOS', 'L', 90]]],
])('refuses a game with: %s', (message, rows) => {
  expect(() => readText(buildGame([AWAY_ROW, ...rows]))).toThrow(message);
});

it('refuses a game whose rows have different dates', () => {
  expect(() => readText(FRAME_SAMPLES.teamGames.replace('10-22', '10-23'))).toThrow(
    'row 4: is the same game as row 2, but the dates differ',
  );
});

describeRecorded('recorded frames', () => {
  const readFrame = (name: string) => readText(readFileSync(recordedPath('frames', name)));

  it('give every team its official record of 2019-20', () => {
    const games = readFrame('team_games_2019-20.csv').rows.filter(
      (row) => gameTypeOf(row.game_id) === 'Regular',
    );
    const records = TEAMS.map(({ id, abbreviation }) => {
      const played = games.filter(({ home, away }) => home === id || away === id);
      const wins = played.filter(
        (row) => id === (row.home_score > row.away_score ? row.home : row.away),
      );
      return `${abbreviation}:${wins.length}-${played.length - wins.length}`;
    });
    const expected = `
      MIL:56-17 TOR:53-19 BOS:48-24 IND:45-28 MIA:44-29 PHI:43-30 BKN:35-37 ORL:33-40
      WAS:25-47 CHA:23-42 CHI:22-43 NYK:21-45 DET:20-46 ATL:20-47 CLE:19-46
      LAL:52-19 LAC:49-23 DEN:46-27 HOU:44-28 OKC:44-28 UTA:44-28 DAL:43-32 POR:35-39
      MEM:34-39 PHX:34-39 SAS:32-39 SAC:31-41 NOP:30-42 MIN:19-45 GSW:15-50`;
    expect(records.sort()).toEqual(expected.trim().split(/\s+/).sort());
  });

  it('account for all 3,718 rows of 2019-20', () => {
    const { rows, skippedRowCounts } = readFrame('team_games_2019-20.csv');
    expect(rows).toHaveLength(1241);
    expect(skippedRowCounts).toEqual({
      'other league': 1202,
      'guest club': 28,
      'All-Star game': 6,
    });
  });
});
