import type { GameLogEntry } from '../season/model';
import { progressOf } from './progress';
import type { Stat } from './stats';

const MAX_RESULT_COUNT = 10;

export interface TargetResult {
  entry: GameLogEntry;
  value: number;
  isReached: boolean;
}

/** Returns the last ten games against `line`, oldest first. */
export function getTargetResults(
  newestFirst: readonly GameLogEntry[],
  line: { stat: Stat; target: number },
): TargetResult[] {
  return newestFirst
    .slice(0, MAX_RESULT_COUNT)
    .reverse()
    .map((entry) => {
      const { value, outcome } = progressOf(line, entry, true);
      return { entry, value, isReached: outcome === 'Hit' };
    });
}
