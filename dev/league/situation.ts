import {
  clockSeconds,
  isInLastMinutes,
  isOvertime,
  REGULATION_PERIODS,
  type GameTime,
} from '@league/clock';
import { getOtherSide, SIDES } from '@league/game';
import type { Side } from '@league/model';
import type { Action } from './feed';

const MAX_TIMEOUTS = { game: 7, fourthQuarter: 4, lastThreeMinutes: 2, overtime: 2 };
const MANDATORY_TIMEOUTS_PER_QUARTER = 2;

const FOULS_TO_GIVE = { quarter: 4, overtime: 3, lastTwoMinutes: 1 };

function isTeamFoul({ actionType, subType }: Action): boolean {
  return actionType === 'foul' && subType !== 'offensive' && subType !== 'technical';
}

/** A `challenge` is the timeout of a successful challenge, which the team keeps. */
function isChargedTimeout({ actionType, subType }: Action): boolean {
  return actionType === 'timeout' && subType !== 'challenge';
}

/** Each team's timeouts and team fouls, kept one action at a time. */
export class Situation {
  /** The league's files have 0 before the tip. */
  timeoutsRemaining: Record<Side, number> = { away: 0, home: 0 };
  /** Of both teams together. */
  periodTimeoutCount = 0;
  private period = 0;
  /** The seconds left at each team foul of the period. */
  private foulClocks: Record<Side, number[]> = { away: [], home: [] };

  /** `side` is the team of `action`, if it has one. */
  record(action: Action, time: GameTime, side: Side | undefined): void {
    if (time.period > this.period) this.startPeriod(time.period);
    if (side && isTeamFoul(action)) this.foulClocks[side].push(clockSeconds(time.clock));
    if (side && isChargedTimeout(action)) {
      this.timeoutsRemaining[side] = Math.max(this.timeoutsRemaining[side] - 1, 0);
      this.periodTimeoutCount += 1;
    }
    if (this.periodTimeoutCount >= MANDATORY_TIMEOUTS_PER_QUARTER && isInLastMinutes(time, 3)) {
      this.limitTimeouts(MAX_TIMEOUTS.lastThreeMinutes);
    }
  }

  /** The league sets `inBonus` at the opponent's first foul over the limit, not at the limit. */
  isInBonus(side: Side): boolean {
    const foulClocks = this.foulClocks[getOtherSide(side)];
    const lateFoulCount = foulClocks.filter((seconds) => seconds <= 2 * 60).length;
    const limit = isOvertime(this.period) ? FOULS_TO_GIVE.overtime : FOULS_TO_GIVE.quarter;
    return foulClocks.length > limit || lateFoulCount > FOULS_TO_GIVE.lastTwoMinutes;
  }

  private startPeriod(period: number): void {
    this.period = period;
    this.periodTimeoutCount = 0;
    this.foulClocks = { away: [], home: [] };
    if (period === 1) this.resetTimeouts(MAX_TIMEOUTS.game);
    if (period === REGULATION_PERIODS) this.limitTimeouts(MAX_TIMEOUTS.fourthQuarter);
    if (isOvertime(period)) this.resetTimeouts(MAX_TIMEOUTS.overtime);
  }

  private resetTimeouts(count: number): void {
    this.timeoutsRemaining = { away: count, home: count };
  }

  private limitTimeouts(maxCount: number): void {
    for (const side of SIDES) {
      this.timeoutsRemaining[side] = Math.min(this.timeoutsRemaining[side], maxCount);
    }
  }
}
