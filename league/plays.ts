import findLast from 'lodash/findLast';
import range from 'lodash/range';
import type { Game, Play, Score, Side } from './model';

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

/** The points of each of the first `periodCount` periods. */
export function getPeriodScores(plays: readonly Play[], periodCount: number): Game['periodScores'] {
  function getSideScores(side: Side): number[] {
    const getTotal = (period: number): number =>
      findLast(plays, (play) => play.period <= period)?.[`${side}Score`] ?? 0;
    return range(periodCount).map((index) => Math.max(0, getTotal(index + 1) - getTotal(index)));
  }
  return { home: getSideScores('home'), away: getSideScores('away') };
}
