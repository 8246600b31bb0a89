import { buildBracketRounds, getCurrentRoundIndex } from '@/format/bracket';
import { buildBracket } from '@league/season/bracket';
import { teamById } from '@league/teams';
import { buildSeriesGames, POSTSEASON_GAMES } from '@test/fixtures/bracket';

const getCode = (team) => team && teamById(team.teamId).abbreviation;

const WEST_FIRST_ROUND = [
  ['OKC', 'NOP'],
  ['DEN', 'LAL'],
  ['MIN', 'PHX'],
  ['LAC', 'DAL'],
].flatMap((teams, index) => buildSeriesGames({ slot: 14 + index, teams, results: 'WWWW' }));

const buildRounds = (games, conference) =>
  buildBracketRounds(buildBracket(games).series, conference);

test('the first round is ordered so that neighbours meet next', () => {
  const [firstRound] = buildRounds(WEST_FIRST_ROUND, 'West');
  expect(firstRound.slots.map(({ series }) => series.teams[0].seed)).toEqual([1, 4, 3, 2]);
});

test('a slot with no games names the team that has qualified for it', () => {
  const { series, qualifiedTeams } = buildRounds(POSTSEASON_GAMES, 'East')[1].slots[1];
  expect([series, ...qualifiedTeams.map(getCode)]).toEqual([undefined, undefined, 'CLE']);
});

test('a conference with no series still has all its slots', () => {
  expect(buildRounds(WEST_FIRST_ROUND, 'East').map(({ slots }) => slots.length)).toEqual([4, 2, 1]);
});

test.each([
  ['the earliest with an undecided series', POSTSEASON_GAMES, 'East', 0],
  [
    'the latest with a series if all are decided',
    [
      ...WEST_FIRST_ROUND,
      ...buildSeriesGames({ slot: 22, teams: ['OKC', 'LAC'], results: 'WWWW' }),
    ],
    'West',
    1,
  ],
  ['the first if there is no series', [], 'West', 0],
])('the current round is %s', (_name, games, conference, expected) => {
  expect(getCurrentRoundIndex(buildRounds(games, conference))).toBe(expected);
});
