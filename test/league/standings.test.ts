import * as fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { standingsOf } from '@league/standings/table';
import { teamById, TEAMS } from '@league/teams';
import { BOS, teamId } from '@test/fixtures/model';
import { results } from './results';

const standing = (code: string, games: string) =>
  standingsOf(results(games)).find((each) => each.teamId === teamId(code));

describe('standings', () => {
  it('list all 30 teams at 0–0 before the first result', () => {
    const standings = standingsOf([]);
    expect(standings).toHaveLength(30);
    for (const each of standings) {
      expect(each).toMatchObject({ wins: 0, losses: 0, gamesBack: 0, streak: '', last10: '0-0' });
    }
  });

  it('rank by winning percentage, not by wins', () => {
    const games = 'NYK>LAL BOS>LAL*2 DEN>BOS';
    expect(standing('NYK', games)).toMatchObject({ confRank: 1, divRank: 1 });
    expect(standing('BOS', games)).toMatchObject({ confRank: 2, divRank: 2 });
  });

  it('count games back from the leaders of the conference and of the division', () => {
    const games = 'CLE>LAL*5 BOS>LAL*3 DEN>BOS NYK>LAL DEN>NYK*2';
    expect(standing('CLE', games)).toMatchObject({ gamesBack: 0, divGamesBack: 0 });
    expect(standing('BOS', games)).toMatchObject({ gamesBack: 1.5, divGamesBack: 0 });
    expect(standing('NYK', games)).toMatchObject({ gamesBack: 3, divGamesBack: 1.5 });
  });

  it('take the streak and the last ten from the latest games', () => {
    const games = 'BOS>LAL*9 LAL>BOS*3 BOS>LAL*3';
    expect(standing('BOS', games)).toMatchObject({ wins: 12, streak: 'W3', last10: '7-3' });
    expect(standing('LAL', games)).toMatchObject({ losses: 12, streak: 'L3', last10: '3-7' });
  });

  it('let a streak run past ten games', () => {
    expect(standing('BOS', 'BOS>LAL*14')).toMatchObject({ streak: 'W14', last10: '10-0' });
  });

  it('leave out a game against a team outside the 30', () => {
    const friendly = { homeTeamId: BOS, awayTeamId: 94, homeScore: 120, awayScore: 80 };
    expect(standingsOf([friendly])).toEqual(standingsOf([]));
  });

  it('give every team one place, in order of percentage, whatever order the games were in', () => {
    const ids = TEAMS.map(({ id }) => id);
    const aResult = fc
      .tuple(fc.shuffledSubarray(ids, { minLength: 2, maxLength: 2 }), fc.constantFrom(97, 101))
      .map(([[homeTeamId, awayTeamId], homeScore]) => ({
        homeTeamId,
        awayTeamId,
        homeScore,
        awayScore: 100,
      }));

    const property = fc.property(fc.array(aResult, { maxLength: 150, size: 'max' }), (season) => {
      const standings = standingsOf(season);
      expect(sumBy(standings, 'wins')).toBe(season.length);
      expect(standingsOf([...season].reverse()).map((each) => each.teamId)).toEqual(
        standings.map((each) => each.teamId),
      );

      for (const [unit, place] of [
        ['conference', 'confRank'],
        ['division', 'divRank'],
      ] as const) {
        for (const table of Object.values(groupBy(standings, (s) => teamById(s.teamId)![unit]))) {
          const percentages = table.map(({ wins, losses }) => wins / (wins + losses || 1));
          expect(table.map((each) => each[place])).toEqual(range(1, table.length + 1));
          expect(percentages).toEqual([...percentages].sort((a, b) => b - a));
        }
      }
    });
    fc.assert(property, { seed: 82, numRuns: 100 });
  });
});
