import { HOUR } from '@league/calendar';
import type { SourceGame } from '@league/derived/model';
import { findMoves, type Appearance } from '@league/derived/moves';
import { teamById } from '@league/teams';
import { aPlayer, BOS, DEN, LAL, TIP } from '@test/fixtures/model';
import { buildSourceGame } from './builders';

function buildAppearance(
  dayOffset: number,
  teamId: number,
  game?: Partial<SourceGame>,
): Appearance {
  return { game: buildSourceGame(dayOffset, game), team: teamById(teamId)!, player: aPlayer() };
}

const HISTORY = [buildAppearance(-2, BOS), buildAppearance(0, DEN), buildAppearance(2, DEN)];

test("a player's first appearance for a new team is a move that belongs to both teams", () => {
  expect(findMoves(HISTORY, [])).toMatchObject([
    { teamId: DEN, otherTeamIds: [BOS], playerId: 101, publishedAt: TIP },
  ]);
});

test('a move is worded as neither a trade nor a signing', () => {
  expect(findMoves(HISTORY, [])).toMatchObject([
    {
      headline: 'Marlon Quill moves from the Celtics to the Nuggets',
      body: 'Marlon Quill is now listed with the Denver Nuggets. He was last listed with the Boston Celtics.',
    },
  ]);
});

test('each change of team is a move', () => {
  const moves = findMoves([buildAppearance(3, LAL), ...HISTORY], []);
  expect(moves.map(({ teamId }) => teamId)).toEqual([DEN, LAL]);
});

test('a player does not move back if his old team lists him later on the same date', () => {
  const lateGame = buildAppearance(0, BOS, { id: 22600900, tipTime: Date.parse(TIP) + HOUR });
  expect(findMoves([...HISTORY, lateGame], [])).toEqual(findMoves(HISTORY, []));
});

test.each([
  ['15 days earlier', buildAppearance(-15, BOS)],
  ['in another season', buildAppearance(-2, BOS, { id: 22500001 })],
])('there is no move from an appearance %s', (_, previous) => {
  expect(findMoves([previous, buildAppearance(0, DEN)], [])).toEqual([]);
});

test.each([
  ['a week before his last game with the old team', 1, 101, '2027-01-04'],
  ['two days before his last game with the old team', 0, 101, '2027-01-09'],
  ['two days after his first game with the new team', 0, 101, '2027-01-15'],
  ['five days after his first game with the new team', 1, 101, '2027-01-18'],
  ['about another player', 1, 102, '2027-01-12'],
])('with trade news %s, the move count is %d', (_, expected, playerId, publishedAt) => {
  expect(findMoves(HISTORY, [{ playerId, publishedAt }])).toHaveLength(expected);
});
