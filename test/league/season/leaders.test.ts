import range from 'lodash/range';
import { getLeaders } from '@league/season/leaders';
import { BOS, DEN, LAL, NYK } from '@test/fixtures/model';
import { buildPerGame } from '@test/fixtures/season';

const FINALS = [
  ...Array(41).fill({ homeTeamId: BOS, awayTeamId: NYK }),
  ...Array(41).fill({ homeTeamId: NYK, awayTeamId: BOS }),
  ...Array(10).fill({ homeTeamId: DEN, awayTeamId: LAL }),
];

const buildCandidate = (playerId: number, pts: number, gamesPlayed = 82, teamId = BOS) => ({
  playerId,
  playerName: 'Marlon Quill',
  teamId,
  gamesPlayed,
  perGame: buildPerGame({ pts }),
});

const rankScorers = (...candidates) =>
  getLeaders(candidates, FINALS).pts.map(({ playerId }) => playerId);

test('a leader needs 58 of 82 games', () => {
  expect(rankScorers(buildCandidate(1, 30, 57), buildCandidate(2, 20, 58))).toEqual([2]);
});

test("exactly 70% of his own team's games qualify a player", () => {
  expect(rankScorers(buildCandidate(1, 30, 6, DEN), buildCandidate(2, 20, 7, DEN))).toEqual([2]);
});

test('averages that round alike rank by their exact values', () => {
  expect(rankScorers(buildCandidate(1, 26.06), buildCandidate(2, 26.14))).toEqual([2, 1]);
});

test('of equal averages, the one over more games ranks higher', () => {
  expect(rankScorers(buildCandidate(1, 20, 60), buildCandidate(2, 20, 80))).toEqual([2, 1]);
});

test('a stat has ten leaders', () => {
  expect(rankScorers(...range(1, 13).map((id) => buildCandidate(id, id)))).toEqual(range(12, 2));
});

test('an average of 0 is not listed', () => {
  expect(rankScorers(buildCandidate(1, 0))).toEqual([]);
});
