import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';
import { drawResultLines } from '@dev/league/simulator/resultLines';
import { drawResults } from '@dev/league/simulator/results';
import { NOW } from '@test/fixtures/model';

const teamGames = drawResults(Date.parse(NOW), 1, 10).flatMap((result) => {
  const { awayScore, homeScore } = result;
  const { away, home } = drawResultLines(result);
  return [
    { lines: away, score: awayScore, margin: awayScore - homeScore },
    { lines: home, score: homeScore, margin: homeScore - awayScore },
  ];
});
const allLines = teamGames.flatMap(({ lines }) => lines);

const getTeamTotals = (stat: string) => teamGames.map(({ lines }) => sumBy(lines, stat));

describe('the lines of a drawn result', () => {
  it('add up to the score', () => {
    expect(getTeamTotals('pts')).toEqual(teamGames.map(({ score }) => score));
  });

  it('add up to 240 minutes', () => {
    expect(new Set(getTeamTotals('min'))).toEqual(new Set([240]));
  });

  it('have a total plus-minus of five times the margin', () => {
    expect(getTeamTotals('plusMinus')).toEqual(teamGames.map(({ margin }) => 5 * margin));
  });

  it('have the points of their made shots', () => {
    expect(allLines.filter(({ pts, fgm, tpm, ftm }) => pts !== 2 * fgm + tpm + ftm)).toEqual([]);
  });

  it('have no more made shots than attempts', () => {
    const isImpossible = ({ fgm, fga, tpm, tpa, ftm, fta }) =>
      tpm > tpa || fgm - tpm > fga - tpa || ftm > fta;
    expect(allLines.filter(isImpossible)).toEqual([]);
  });

  it('have at most six fouls', () => {
    expect(maxBy(allLines, 'pf').pf).toBeLessThanOrEqual(6);
  });

  it.each([
    ['fga', 82, 94],
    ['fta', 18, 26],
    ['dreb', 28, 36],
    ['ast', 22, 29],
    ['stl', 6, 10],
    ['blk', 4, 6],
  ])('have a realistic team average of %s', (stat, min, max) => {
    const mean = meanBy(teamGames, ({ lines }) => sumBy(lines, stat));
    expect(mean).toBeGreaterThan(min);
    expect(mean).toBeLessThan(max);
  });

  it.each([
    ['ast', 'PG'],
    ['dreb', 'C'],
    ['blk', 'C'],
  ])('give the most %s to the %s', (stat, expectedRole) => {
    const getRoleTotal = (role: string) =>
      sumBy(allLines, (line) => (line.athlete.role === role ? line[stat] : 0));
    expect(maxBy(['PG', 'SG', 'SF', 'PF', 'C'], getRoleTotal)).toBe(expectedRole);
  });
});
