import sum from 'lodash/sum';
import { elapsedSeconds, REGULATION_PERIODS } from '../clock';
import { flowOf } from '../flow';
import { homeMargin } from '../game';
import type { Game, Play } from '../model';
import { endsAtScore } from '../plays';

const MAX_FINAL_MARGIN = 3;
const MAX_CLOSE_MARGIN = 5;
const MIN_CLOSE_SECONDS = 6 * 60;
const FOURTH_QUARTER_START = elapsedSeconds({ period: REGULATION_PERIODS, clock: '12:00' });

/** Scores rates a day's games again at every change to the store. */
const closeSecondsCache = new WeakMap<readonly Play[], number>();

/** How long a finished game was within five points, from the fourth quarter on. */
export function getCloseSeconds(plays: readonly Play[]): number {
  const cached = closeSecondsCache.get(plays);
  if (cached !== undefined) return cached;

  const { points, totalSeconds } = flowOf(plays);
  const durations = points.map(({ seconds, margin }, index) => {
    if (Math.abs(margin) > MAX_CLOSE_MARGIN) return 0;
    const endSeconds = points[index + 1]?.seconds ?? totalSeconds;
    return Math.max(0, endSeconds - Math.max(seconds, FOURTH_QUARTER_START));
  });
  const closeSeconds = sum(durations);
  closeSecondsCache.set(plays, closeSeconds);
  return closeSeconds;
}

/** For a Final. Undefined if the answer needs plays that `plays` lacks. */
export function isWorthWatching(game: Game, plays: readonly Play[]): boolean | undefined {
  if (Math.abs(homeMargin(game)) <= MAX_FINAL_MARGIN) return true;
  return endsAtScore(plays, game) ? getCloseSeconds(plays) >= MIN_CLOSE_SECONDS : undefined;
}
