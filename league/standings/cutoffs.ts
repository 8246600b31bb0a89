import { FIRST_PLAY_IN_SEASON, formatSeason } from '../gameId';

export type Cutoff = 'Playoff' | 'Play-in';

/** Returns what `confRank` is the last rank to qualify for in `season`, if anything. */
export function getCutoff(confRank: number, season: string | undefined): Cutoff | undefined {
  const hasPlayIn = !season || season >= formatSeason(FIRST_PLAY_IN_SEASON);
  if (!hasPlayIn) return confRank === 8 ? 'Playoff' : undefined;
  if (confRank === 6) return 'Playoff';
  return confRank === 10 ? 'Play-in' : undefined;
}
