import type { Score } from '@league/model';
import type { GamePoint, Progress } from '@server/feed/gameReport';

/** A review takes back one basket at most, so a larger gap in points means a later moment. */
const MAX_CORRECTION_POINTS = 3;

export function hasClearlyMorePoints(a: Score, b: Score): boolean {
  return a.homeScore + a.awayScore - (b.homeScore + b.awayScore) > MAX_CORRECTION_POINTS;
}

/** Positive if `a` states a later game time than `b`. */
export function compareGameTimes(a: GamePoint, b: GamePoint): number {
  return a.period - b.period || Number(a.final) - Number(b.final) || b.secondsLeft - a.secondsLeft;
}

/** Positive if `a` is further into the game. The score outranks the stated period and status. */
export function compareProgress(a: Progress, b: Progress): number {
  if (hasClearlyMorePoints(a, b)) return 1;
  if (hasClearlyMorePoints(b, a)) return -1;
  return compareGameTimes(a, b);
}
