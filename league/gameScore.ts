import orderBy from 'lodash/orderBy';
import round from 'lodash/round';
import type { BoxEntry, TeamBox } from './boxScore';
import type { PlayerGameLine } from './model';

const TOP_PERFORMERS = 3;

/** Hollinger's one-number summary of a line. Every weight is in tenths, and so is the result. */
export function gameScore(line: PlayerGameLine): number {
  const { pts, fgm, fga, ftm, fta, reb, oreb, dreb, ast, stl, blk, tov, pf } = line;
  const scoring = pts + 0.4 * fgm - 0.7 * fga - 0.4 * (fta - ftm);
  const isFull = oreb !== undefined && dreb !== undefined && pf !== undefined;
  const boardsLessFouls = isFull ? 0.7 * oreb + 0.3 * dreb - 0.4 * pf : 0.5 * reb;
  return round(scoring + boardsLessFouls + stl + 0.7 * ast + 0.7 * blk - tov, 1);
}

/** Best first. Points settle equal game scores. */
export function topPerformers({ starters, bench }: TeamBox): BoxEntry[] {
  return orderBy(
    [...starters, ...bench],
    [({ line }) => gameScore(line), ({ line }) => line.pts],
    ['desc', 'desc'],
  ).slice(0, TOP_PERFORMERS);
}
