import type { Play } from './model';

/** What a play did, without its place in the game's score. */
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
