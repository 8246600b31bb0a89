import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import { unparse } from 'papaparse';
import { BOS, GAME_ID, NYK } from '@test/fixtures/model';
import { buildPlayerGameRow } from '@test/fixtures/playerGames';
import { readText } from './readText';

const COUNTS = {
  ...{ pts: 31, reb: 12, ast: 8, stl: 2, blk: 1, tov: 4, oreb: 5, dreb: 7, pf: 0 },
  ...{ fgm: 11, fga: 20, tpm: 3, tpa: 9, ftm: 6, fta: 10, plusMinus: -13 },
};
const AWAY_ROW = buildPlayerGameRow({ ...COUNTS, min: '36:12' });
const HOME_ROW = buildPlayerGameRow({ playerId: 201, teamId: NYK });
const AWAY_LINE = {
  ...COUNTS,
  playerId: 101,
  teamId: BOS,
  firstName: 'Marlon',
  lastName: 'Quill',
  played: true,
  min: '36:12',
  deciseconds: 21_720,
};

const readRows = (...rows: object[]) => readText(unparse(rows));
const readAwayLine = (cells: object = {}) =>
  readRows({ ...AWAY_ROW, ...cells }, { ...cells, ...HOME_ROW }).rows[0].lines[0];

it('reads a row as a line of its game', () => {
  expect(readRows(AWAY_ROW, HOME_ROW)).toEqual({
    kind: 'playerGames',
    rows: [{ gameId: GAME_ID, lines: [AWAY_LINE, expect.objectContaining({ playerId: 201 })] }],
    skippedRowCounts: {},
  });
});

it.each([
  ['the columns of team games', { GAME_DATE: '2027-01-12', MATCHUP: 'BOS @ NYK', WL: 'W' }],
  ['a pandas index', { '': 0, 'Unnamed: 0': 0 }],
  ['a game id without its zeros', { GAME_ID: GAME_ID }],
  ['ids saved as floats', { GAME_ID: `${GAME_ID}.0`, PLAYER_ID: '101.0', TEAM_ID: `${BOS}.0` }],
  ['stats saved as floats', { PTS: '31.0', PLUS_MINUS: '-13.0' }],
  ['the last name first', { PLAYER_NAME: 'Quill, Marlon' }],
])('reads the same line with %s', (_, cells) => {
  expect(readAwayLine(cells)).toEqual(AWAY_LINE);
});

it.each(['36.2', '36,2', '36.199999999999996', '36.000000:12', '36:12:00'])(
  'reads the minutes %s as 36:12',
  (MIN) => {
    expect(readAwayLine({ MIN })).toEqual(AWAY_LINE);
  },
);

it('keeps tenths of a second', () => {
  expect(readAwayLine({ MIN: '36.215' })).toMatchObject({ min: '36:12', deciseconds: 21_729 });
});

it('reads TO as turnovers', () => {
  const text = unparse([AWAY_ROW, HOME_ROW]).replace('TOV', 'TO');
  expect(readText(text).rows[0].lines[0]).toEqual(AWAY_LINE);
});

it('reads the headings of BoxScoreTraditionalV3', () => {
  const headings = `personId familyName teamId gameId minutes fieldGoalsMade fieldGoalsAttempted
    threePointersMade threePointersAttempted freeThrowsMade freeThrowsAttempted reboundsOffensive
    reboundsDefensive reboundsTotal assists turnovers steals blocks foulsPersonal points
    plusMinusPoints`.split(/\s+/);
  const rows = [AWAY_ROW, HOME_ROW].map((row) => ({
    ...mapKeys(row, (_, heading) => headings[Object.keys(row).indexOf(heading)]),
    firstName: 'Marlon',
    familyName: 'Quill',
  }));
  expect(readRows(...rows).rows[0].lines[0]).toEqual(AWAY_LINE);
});

it.each([
  ['Eli Marsh Jr.', 'Eli', 'Marsh Jr.'],
  ['Tomas da Costa', 'Tomas', 'da Costa'],
  ['Zeca', '', 'Zeca'],
])('splits the name %s', (PLAYER_NAME, firstName, lastName) => {
  expect(readAwayLine({ PLAYER_NAME })).toMatchObject({ firstName, lastName });
});

it('counts 0 minutes as played', () => {
  expect(readAwayLine({ ...buildPlayerGameRow({}), MIN: '0.0' }).played).toBe(true);
});

it.each(['', '0'])('reads no minutes and stats of "%s" as did not play', (value) => {
  const stats = omit(AWAY_ROW, 'PLAYER_ID', 'PLAYER_NAME', 'TEAM_ID', 'GAME_ID');
  const cells = { ...mapValues(stats, () => value), MIN: '' };
  expect(readAwayLine(cells)).toMatchObject({ played: false, min: '0:00', pts: 0 });
});

it("orders a team's lines by minutes", () => {
  const reserve = buildPlayerGameRow({ playerId: 100, min: '9:00' });
  const { lines } = readRows(HOME_ROW, reserve, AWAY_ROW).rows[0];
  expect(lines.map(({ playerId }) => playerId)).toEqual([101, 100, 201]);
});

it.each([
  ['other league', { GAME_ID: '2022600001', TEAM_ID: 1612709890 }],
  ['guest club', { GAME_ID: '0012600001', TEAM_ID: 15020 }],
  ['All-Star game', { GAME_ID: '0032600001', TEAM_ID: 1610616833 }],
  ['no opponent row', { GAME_ID: '0022600502' }],
])('skips a row for the reason "%s"', (reason, cells) => {
  expect(readRows(AWAY_ROW, HOME_ROW, { ...AWAY_ROW, ...cells })).toMatchObject({
    rows: [{ gameId: GAME_ID }],
    skippedRowCounts: { [reason]: 1 },
  });
});

it.each([
  [{ MIN: '36:75' }, 'row 2: MIN "36:75" is not minutes such as 36.2 or 36:12'],
  [{ MIN: '' }, 'row 2: MIN is empty'],
  [{ REB: '' }, 'row 2: REB is empty'],
  [{ PTS: '24.4' }, 'row 2: PTS "24.4" is not a whole number'],
  [{ PLAYER_NAME: '' }, 'row 2: PLAYER_NAME is empty'],
])('refuses the cells %j', (cells, message) => {
  expect(() => readAwayLine(cells)).toThrow(message);
});

it.each([
  'PLAYER_ID,GAME_ID,GAME_DATE,TEAM_ID,MATCHUP,WL,PTS',
  'PLAYER_NAME,GAME_ID,GAME_DATE,TEAM_ID,MATCHUP,WL,PTS',
  'Player_ID,Game_ID,GAME_DATE,MATCHUP,WL,MIN,PTS',
  'GAME_ID,TEAM_ID,PLAYER_ID,MIN,PTS',
])('names the columns that the header %s lacks', (header) => {
  expect(() => readText(header)).toThrow(/the header of this player games file lacks .*REB, AST/);
});
