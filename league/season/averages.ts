import type { PerGame } from './model';

const DECISECONDS_PER_MINUTE = 600;

export const COUNTED_STATS = [
  ...(['pts', 'reb', 'ast', 'stl', 'blk', 'tov'] as const),
  ...(['fgm', 'fga', 'tpm', 'tpa', 'ftm', 'fta'] as const),
  ...(['plusMinus', 'oreb', 'dreb', 'pf'] as const),
];

export type CountedStat = (typeof COUNTED_STATS)[number];

/** The sums of a player's lines. A stat is null unless every line has it. */
export interface StatTotals extends Record<CountedStat, number | null> {
  gamesPlayed: number;
  deciseconds: number;
}

export function getPerGame(totals: StatTotals): PerGame {
  const { gamesPlayed, deciseconds } = totals;
  const perGame: Partial<PerGame> = { min: deciseconds / (DECISECONDS_PER_MINUTE * gamesPlayed) };
  for (const stat of COUNTED_STATS) {
    const total = totals[stat];
    if (total !== null) perGame[stat] = total / gamesPlayed;
  }
  return perGame as PerGame;
}
