import clamp from 'lodash/clamp';
import { MILESTONES } from '@league/badges';
import type { Court } from './court';
import type { Athlete } from './rosters';
import type { Squad } from './squad';

export const [{ bigNight: MILESTONE_POINTS }] = MILESTONES;
export const CRUNCH_MINUTES = 3;

const HOME_ADVANTAGE = 0.012;

/** Returns the override's player if he is among `athletes` and has not reached the milestone. */
export function findHotHand(court: Court, athletes: readonly Athlete[]): Athlete | undefined {
  const hotHandId = court.override?.hotHandId;
  if (!hotHandId || court.book.getCounts(hotHandId).pts >= MILESTONE_POINTS) return undefined;
  return athletes.find(({ id }) => id === hotHandId);
}

/** The share of his team's shots that `hotHand` must take to reach the milestone in time. */
export function getRequiredShotShare(court: Court, hotHand: Athlete): number {
  const pointsNeeded = MILESTONE_POINTS - court.book.getCounts(hotHand.id).pts;
  return clamp((pointsNeeded * 24) / Math.max(court.secondsLeft, 1), 0.3, 1);
}

/** The accuracy that a `close` override adds, from -1 (`squad` cannot score) to 1. */
function getComebackBias(court: Court, squad: Squad): number {
  if (!court.override?.close) return 0;
  const seconds = Math.max(court.secondsLeft - CRUNCH_MINUTES * 60, 120);
  return clamp((-court.getLead(squad) * 12) / seconds, -1, 1);
}

/** Added to the chance of each shot by `squad`. It falls with the lead even with no override. */
export function getAccuracyAdjustment(court: Court, squad: Squad): number {
  const homeAdvantage = squad.side === 'home' ? HOME_ADVANTAGE : 0;
  return homeAdvantage - court.getLead(squad) * 0.001 + getComebackBias(court, squad);
}

/** Whether the override needs more possessions than are left at the usual pace. */
export function needsFasterPace(court: Court): boolean {
  const hotHand = findHotHand(court, court.away.five) ?? findHotHand(court, court.home.five);
  const urgency = hotHand
    ? getRequiredShotShare(court, hotHand)
    : getComebackBias(court, court.home);
  return Math.abs(urgency) === 1;
}
