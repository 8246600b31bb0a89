import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import { drawPostseason, FINALS_ROUND } from '@dev/league/simulator/postseason';
import { drawResults, GAMES_PER_TEAM, type Result } from '@dev/league/simulator/results';
import { gameTypeOf } from '@league/gameId';
import { NOW } from '@test/fixtures/model';

const regularSeason = drawResults(Date.parse(NOW), 70, GAMES_PER_TEAM);
const { results } = drawPostseason(regularSeason, FINALS_ROUND);
/** By round and series index: `21` is the second series of round 2. */
const gamesBySeries = groupBy(
  results.filter(({ gameId }) => gameTypeOf(Number(gameId)) === 'Playoffs'),
  ({ gameId }) => gameId.slice(-3, -1),
);

function getWinnerId({ away, home, awayScore, homeScore }: Result) {
  return (homeScore > awayScore ? home : away).team.id;
}

describe('a drawn postseason', () => {
  it('has the series ids of four rounds', () => {
    expect(Object.keys(gamesBySeries).join(' ')).toBe(
      '10 11 12 13 14 15 16 17 20 21 22 23 30 31 40',
    );
  });

  it('ends each series with a fourth win', () => {
    for (const games of Object.values(gamesBySeries)) {
      expect(countBy(games, getWinnerId)[getWinnerId(games.at(-1))]).toBe(4);
    }
  });

  it.each([
    ['20', ['10', '13']],
    ['21', ['11', '12']],
    ['22', ['14', '17']],
    ['31', ['22', '23']],
    ['40', ['30', '31']],
  ])('fills series %s with the winners of %s', (series, earlierSeries) => {
    const [{ away, home }] = gamesBySeries[series];
    const winnerIds = earlierSeries.map((each) => getWinnerId(gamesBySeries[each].at(-1)));
    expect(new Set([away.team.id, home.team.id])).toEqual(new Set(winnerIds));
  });

  it('alternates hosts 2-2-1-1-1', () => {
    const [{ teams, games }] = drawPostseason(regularSeason, 0).nextRound;
    expect(games.map(({ home }) => teams.indexOf(home))).toEqual([0, 0, 1, 1, 0, 1, 0]);
  });

  it('gives no team two games on one date', () => {
    const appearances = [...regularSeason, ...results].flatMap(({ away, home, date }) =>
      [away, home].map(({ team }) => `${team.id} ${date}`),
    );
    expect(new Set(appearances).size).toBe(appearances.length);
  });
});
