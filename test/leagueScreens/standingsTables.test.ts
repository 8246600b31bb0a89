import {
  buildStandingsTables,
  describeRow,
  formatRecord,
  formatTeamStanding,
  orderConferences,
  type Grouping,
} from '@/format/standings';
import { gameIdOf } from '@league/gameId';
import type { Standing } from '@league/model';
import { standingsOf } from '@league/standings/table';
import { teamById } from '@league/teams';
import { aStanding, BOS, DEN, GAME_ID, LAL, NOW } from '@test/fixtures/model';

const buildTables = (standings: Standing[], grouping: Grouping, season = '2026-27') =>
  buildStandingsTables({ standings, season }, grouping, ['East', 'West']);

const buildRow = (fields: Partial<Standing>, grouping: Grouping = 'Conference') =>
  buildTables([aStanding(fields)], grouping)[0].rows[0];

test.each([
  [27, 11, '.711'],
  [0, 0, '.000'],
  [0, 4, '.000'],
  [4, 0, '1.000'],
  [41, 41, '.500'],
  [41, 39, '.513'],
  [1, 15, '.063'],
])('%i-%i shows %s', (wins, losses, shown) => {
  expect(buildRow({ wins, losses }).cells.PCT).toBe(shown);
});

test.each([
  ['a leader', { confRank: 1, gamesBack: 0 }, '–'],
  ['a team level with the leader', { confRank: 2, gamesBack: 0 }, '–'],
  ['half a game back', { confRank: 2, gamesBack: 0.5 }, '0.5'],
  ['whole games back', { confRank: 9, gamesBack: 12 }, '12.0'],
  ['3-1 behind a leader at 1-0', { confRank: 2, gamesBack: -0.5 }, '+0.5'],
])('GB of %s', (_, fields, shown) => {
  expect(buildRow(fields).cells.GB).toBe(shown);
});

test("a division table has the division's own rank and games back", () => {
  const fields = { confRank: 4, gamesBack: 6, divRank: 1, divGamesBack: 0 };
  expect(buildRow(fields)).toMatchObject({ rank: 4, cells: { GB: '6.0' } });
  expect(buildRow(fields, 'Division')).toMatchObject({ rank: 1, cells: { GB: '–' } });
});

test('a team that has not played has no streak', () => {
  const row = buildRow({ wins: 0, losses: 0, streak: '', last10: '0-0' });
  expect(row.cells).toEqual({ W: '0', L: '0', PCT: '.000', GB: '–', STRK: '–', L10: '0-0' });
  expect(describeRow(row)).toBe('1. Boston Celtics, won 0, lost 0, .000, last ten 0-0');
});

test.each<[Grouping, string[]]>([
  ['Conference', ['Eastern Conference', 'Western Conference']],
  ['Division', ['Atlantic', 'Central', 'Southeast', 'Northwest', 'Pacific', 'Southwest']],
])('by %s, the 30 teams are in order of rank however they arrive', (grouping, titles) => {
  const tables = buildTables(standingsOf([]).reverse(), grouping);
  const ranks = Array.from({ length: 30 / titles.length }, (_, index) => index + 1);
  expect(tables.map(({ title, rows }) => [title, rows.map(({ rank }) => rank)])).toEqual(
    titles.map((title) => [title, ranks]),
  );
});

test.each([
  ['no favourites', [], 'East'],
  ['a favourite in the West', [DEN], 'West'],
  ['more favourites in the West', [BOS, DEN, LAL], 'West'],
  ['one in each, the first in the West', [DEN, BOS], 'West'],
])("with %s, the first conference is the fan's", (_name, favouriteIds, expected) => {
  expect(orderConferences(favouriteIds)).toEqual([expected, expected === 'East' ? 'West' : 'East']);
});

test("the first conference's divisions come first", () => {
  const tables = buildStandingsTables({ standings: standingsOf([]) }, 'Division', ['West', 'East']);
  expect(tables.map(({ title }) => title).slice(0, 3)).toEqual([
    'Northwest',
    'Pacific',
    'Southwest',
  ]);
});

test.each<[Grouping, string, string[]]>([
  ['Conference', '2020-21', ['6 Playoff', '10 Play-in']],
  ['Conference', '2018-19', ['8 Playoff']],
  ['Division', '2020-21', []],
])('a %s table of %s has the lines %j', (grouping, season, expected) => {
  const [{ rows }] = buildTables(standingsOf([]), grouping, season);
  const lines = rows.filter(({ cutoff }) => cutoff).map(({ rank, cutoff }) => `${rank} ${cutoff}`);
  expect(lines).toEqual(expected);
});

test('a team that this release does not know is left out', () => {
  expect(buildTables([aStanding({ teamId: 31 })], 'Conference')).toEqual([]);
});

test.each(['1st', '2nd', '3rd', '4th', '11th', '12th', '13th'])('a place reads %s', (place) => {
  const standings = [aStanding({ confRank: parseInt(place, 10) })];
  expect(formatTeamStanding({ updatedAt: NOW, season: '2026-27', standings }, teamById(BOS)!)).toBe(
    `27-11 · ${place} in the East in 2026-27`,
  );
});

test('a team that has not played has no rank', () => {
  const reply = {
    updatedAt: NOW,
    season: '2026-27',
    standings: [aStanding({ wins: 0, losses: 0 })],
  };
  expect(formatTeamStanding(reply, teamById(BOS)!)).toBe('0-0 in 2026-27');
});

describe('with the standings of 2025-26', () => {
  const reply = {
    updatedAt: NOW,
    season: '2025-26',
    standings: [aStanding({ wins: 64, losses: 18 })],
  };

  test.each([
    ['Regular', 2025, '64-18'],
    ['Playoffs', 2025, '64-18'],
    ['Regular', 2026, '0-0'],
    ['Regular', 2024, undefined],
  ] as const)('a %s game of %i has the record %s', (gameType, season, expected) => {
    expect(formatRecord(reply, BOS, gameIdOf(gameType, season, 1))).toBe(expected);
  });

  test('a guest team has no record in a later season', () => {
    expect(formatRecord(reply, 15016, gameIdOf('Preseason', 2026, 1))).toBeUndefined();
  });
});

test('cached standings with no season still give records', () => {
  expect(formatRecord({ updatedAt: NOW, standings: [aStanding()] }, BOS, GAME_ID)).toBe('27-11');
});
