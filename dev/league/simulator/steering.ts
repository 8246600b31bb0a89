import clamp from 'lodash/clamp';
import { MILESTONES } from '@league/badges';
import type { Court } from './court';
import type { Athlete } from './rosters';
import type { Squad } from './squad';

export const [{ bigNight: MILESTONE_POINTS }] = MILESTONES;
export const CRUNCH_MINUTES = 3;

const HOME_EDGE = 0.012;

/** The player whom a twist has chosen, until he has his milestone. */
export function hotHandOf(court: Court, athletes: readonly Athlete[]): Athlete | undefined {
  const chosen = athletes.find(({ id }) => id === court.twist?.hotHand);
  return chosen && court.book.getCounts(chosen.id).pts < MILESTONE_POINTS ? chosen : undefined;
}

/** The share of his team's shots that a hot hand must take to get there in time. */
export function hungerOf(court: Court, hotHand: Athlete): number {
  const needed = MILESTONE_POINTS - court.book.getCounts(hotHand.id).pts;
  return clamp((needed * 24) / Math.max(court.secondsLeft, 1), 0.3, 1);
}

/** How hard a twist pulls the score level, from -1 (this squad cannot score) to 1. */
function pullOf(court: Court, squad: Squad): number {
  if (!court.twist?.close) return 0;
  const seconds = Math.max(court.secondsLeft - CRUNCH_MINUTES * 60, 120);
  return clamp((-court.leadOf(squad) * 12) / seconds, -1, 1);
}

/** What is added to a squad's chance on a shot. Even with no twist, a team well ahead eases off. */
export function edgeOf(court: Court, squad: Squad): number {
  const atHome = squad.side === 'home' ? HOME_EDGE : 0;
  return atHome - court.leadOf(squad) * 0.001 + pullOf(court, squad);
}

/** Whether a twist needs more possessions than the clock would give it at the usual pace. */
export function isHurried(court: Court): boolean {
  const hotHand = hotHandOf(court, [...court.away.five, ...court.home.five]);
  return Math.abs(hotHand ? hungerOf(court, hotHand) : pullOf(court, court.home)) === 1;
}
