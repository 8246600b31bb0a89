import { DAY, HOUR } from './calendar';
import type { Game } from './model';

// A Final has no `endedAt` after a gap in the feed, or if it was imported long after the game.
// Recorded games ended 126 to 176 minutes after their tip time.

const MIN_GAME_DURATION = 2 * HOUR;
export const MAX_GAME_DURATION = 3 * HOUR;

/** With no `tipTime`, the evening of the league date. */
export function estimateTipTime({ tipTime, date }: Game): number {
  return tipTime ? Date.parse(tipTime) : Date.parse(date) + DAY;
}

/** A lower bound on a Final's end. It ignores `updatedAt`, so that a correction cannot move it. */
export function getEarliestEndTime(game: Game): number {
  return game.endedAt ? Date.parse(game.endedAt) : estimateTipTime(game) + MIN_GAME_DURATION;
}

/** An upper bound on a Final's end. Undefined if it has neither `endedAt` nor `tipTime`. */
export function getLatestEndTime({ endedAt, tipTime, updatedAt }: Game): number | undefined {
  if (endedAt) return Date.parse(endedAt);
  if (!tipTime) return undefined;
  return Math.min(Date.parse(updatedAt), Date.parse(tipTime) + MAX_GAME_DURATION);
}
