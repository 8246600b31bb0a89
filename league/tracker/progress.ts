import type { PlayerGameLine } from '../model';
import { statValue, type Stat } from './stats';

export type Outcome = 'Hit' | 'Missed';

export interface Progress {
  value: number;
  /** Of the target, rounded down and at most 100. */
  percent: number;
  outcome?: Outcome;
  /** The game has ended and he took no part. */
  satOut: boolean;
}

export function progressOf(
  { stat, target }: { stat: Stat; target?: number },
  line: PlayerGameLine | undefined,
  isBoxFinal: boolean,
): Progress {
  const value = line ? statValue(line, stat) : 0;
  const satOut = isBoxFinal && !line?.played;
  if (target === undefined) return { value, satOut, percent: 0 };
  if (value >= target) return { value, satOut, percent: 100, outcome: 'Hit' };
  const percent = Math.floor((value * 100) / target);
  return { value, satOut, percent, outcome: isBoxFinal ? 'Missed' : undefined };
}
