const FIRST_PLAY_IN_SEASON = '2020-21';

export type Cutoff = 'Playoff' | 'Play-in';

/** Returns what `confRank` is the last rank to qualify for in `season`, if anything. */
export function getCutoff(confRank: number, season = FIRST_PLAY_IN_SEASON): Cutoff | undefined {
  if (season < FIRST_PLAY_IN_SEASON) return confRank === 8 ? 'Playoff' : undefined;
  if (confRank === 6) return 'Playoff';
  return confRank === 10 ? 'Play-in' : undefined;
}
