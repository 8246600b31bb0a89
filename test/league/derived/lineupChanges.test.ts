import { findLineupChanges, type StartingLineup } from '@league/derived/lineupChanges';
import type { SourceGame } from '@league/derived/model';
import { teamById } from '@league/teams';
import { BOS, NYK } from '@test/fixtures/model';
import { buildNamedPlayer, buildSourceGame } from './builders';

function buildLineup(dayOffset: number, names: string, game?: Partial<SourceGame>): StartingLineup {
  return {
    game: buildSourceGame(dayOffset, game),
    team: teamById(BOS)!,
    starters: [...names].map(buildNamedPlayer),
  };
}

const PREVIOUS = buildLineup(-2, 'ABCDE');

test('one new starter is the subject of the update', () => {
  expect(findLineupChanges([PREVIOUS, buildLineup(0, 'ABCDF')])).toMatchObject([
    {
      playerName: 'F',
      headline: 'Celtics start F in place of E',
      body: 'F replaces E, who started the previous game. A, B, C, D and F are the starting five.',
    },
  ]);
});

test('several new starters share one update with no subject', () => {
  expect(findLineupChanges([PREVIOUS, buildLineup(0, 'ABCFG')])).toMatchObject([
    {
      playerName: undefined,
      headline: 'Celtics start F and G',
      body: expect.stringMatching(/^F and G replace D and E,/),
    },
  ]);
});

test('a return to the usual starters is also a change', () => {
  const changes = findLineupChanges([buildLineup(2, 'ABCDE'), PREVIOUS, buildLineup(0, 'ABCDF')]);
  expect(changes.map(({ playerName }) => playerName)).toEqual(['F', 'E']);
});

test.each([
  ['the same starters in another order', [buildLineup(-2, 'FDCBA')]],
  ['a game with unknown starters', [PREVIOUS, buildLineup(-1, '')]],
  ['an incomplete lineup', [buildLineup(-2, 'ABCD')]],
  ['a game 15 days earlier', [buildLineup(-15, 'ABCDE')]],
  ['a game of another season', [buildLineup(-2, 'ABCDE', { id: 22500001 })]],
  ["another team's game", [{ ...PREVIOUS, team: teamById(NYK)! }]],
])('there is no change after %s', (_, earlierLineups) => {
  expect(findLineupChanges([...earlierLineups, buildLineup(0, 'ABCDF')])).toEqual([]);
});

test('a change is dated 30 minutes before the tip', () => {
  const [change] = findLineupChanges([PREVIOUS, buildLineup(0, 'ABCDF')]);
  expect(change.publishedAt).toBe('2027-01-13T00:00:00.000Z');
});

test('a change is dated no later than its file', () => {
  const expected = '2027-01-12T20:00:00.000Z';
  const lineup = buildLineup(0, 'ABCDF', { fileTime: Date.parse(expected) });
  expect(findLineupChanges([PREVIOUS, lineup])[0].publishedAt).toBe(expected);
});
