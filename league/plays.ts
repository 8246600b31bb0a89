import type { Play, Score } from './model';

/** What a play did, without the game's running score. */
export type PlayAction = Omit<Play, 'gameId' | 'homeScore' | 'awayScore' | 'isClutch'>;

/** Whether stats can be derived from `plays`. Those stored by version 1.0.0 have only text. */
export function hasTypedPlays(plays: readonly Play[]): boolean {
  return plays.length > 0 && plays.every(({ type }) => type !== undefined);
}

export function getPointsScored({ shot, freeThrowMade }: PlayAction): number {
  if (shot?.made) return shot.points;
  return freeThrowMade ? 1 : 0;
}

export function isSubstitution({ type }: PlayAction): boolean {
  return type === 'substitution';
}

/** False if `plays` trail `score` or run ahead of it, which happens because they are separate files. */
export function endsAtScore(plays: readonly Play[], score: Score): boolean {
  const lastPlay = plays.at(-1);
  return lastPlay?.homeScore === score.homeScore && lastPlay.awayScore === score.awayScore;
}
