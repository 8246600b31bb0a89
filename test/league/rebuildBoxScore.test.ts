import { rebuildBoxScore } from '@league/rebuildBoxScore';
import { buildPlays, OPENING_PLAYS, ROSTER } from '@test/fixtures/fullGame';
import { aGame } from '@test/fixtures/model';

const rebuild = (...plays) => rebuildBoxScore(aGame(), ROSTER, buildPlays(...plays));
const getLine = (playerId, ...plays) =>
  rebuild(...plays).lines.find((line) => line.playerId === playerId);

test('before the first play, the starters are on court but have not played', () => {
  expect(getLine(101)).toMatchObject({ onCourt: true, played: false, min: '0:00' });
});

test("counts a player's shots, rebounds and assists", () => {
  expect(getLine(101, ...OPENING_PLAYS)).toMatchObject({
    pts: 6,
    fgm: 2,
    fga: 2,
    tpm: 2,
    tpa: 2,
    reb: 1,
    dreb: 1,
    ast: 1,
  });
});

test('counts minutes from a substitution through the end of a period', () => {
  expect(getLine(105, ...OPENING_PLAYS)).toMatchObject({ min: '1:20', onCourt: false });
  expect(getLine(106, ...OPENING_PLAYS)).toMatchObject({ min: '11:40', onCourt: true });
});

test('a technical foul is not a personal foul', () => {
  expect(getLine(201, 'Q1 9:00 foul 201', 'Q1 9:00 technical 201').pf).toBe(1);
});

test('a free throw counts for the players on court at its foul', () => {
  const plays = ['Q1 9:00 foul 201', 'Q1 9:00 out 105', 'Q1 9:00 in 106', 'Q1 9:00 freeThrow 101'];
  expect([105, 106].map((id) => getLine(id, ...plays).plusMinus)).toEqual([1, 0]);
});

test('a technical between a foul and its free throws has its own lineup', () => {
  const plays = [
    'Q1 9:00 foul 201',
    'Q1 9:00 out 105',
    'Q1 9:00 in 106',
    'Q1 9:00 technical 201',
    'Q1 9:00 technicalFreeThrow 102',
    'Q1 9:00 freeThrow 101',
    'Q1 9:00 freeThrow 101',
  ];
  expect([105, 106].map((id) => getLine(id, ...plays).plusMinus)).toEqual([2, 1]);
});

test("a team's totals include what no player is credited with", () => {
  expect(rebuild(...OPENING_PLAYS).teamStats).toMatchObject({
    away: { reb: 2, teamReb: 1, paintPts: 2, benchPts: 2 },
    home: { tov: 1, teamTov: 1 },
  });
});
