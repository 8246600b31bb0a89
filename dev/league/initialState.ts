import dayjs from 'dayjs';
import clamp from 'lodash/clamp';
import { MINUTE } from '@league/calendar';
import { actionsUntil, type Moment } from './moments';
import type { GamePlan, SimulatedGame } from './simulator/plan';
import { simulateGame, simulateUntil } from './simulator/simulateGame';
import { cued, listedAt } from './timeline';

const EVENING_HOUR = 19;

/** A started game's state when the league starts. */
export interface InitialState {
  moment: Moment;
  minutesAgo?: number;
  close?: boolean;
}

type UntimedPlan = Omit<GamePlan, 'tip'>;

/** Keeps an instant on today's page of the app, also in the minutes around midnight. */
export function clampToToday(instant: number, now: number): number {
  const day = dayjs(now);
  return clamp(instant, +day.startOf('day'), +day.endOf('day').startOf('minute'));
}

/** Returns the time of the first tip on the local day that is `dayOffset` days from `now`. */
export function getEveningTip(now: number, dayOffset: number): number {
  return +dayjs(now).add(dayOffset, 'day').hour(EVENING_HOUR).startOf('hour');
}

export function simulateToState(
  plan: UntimedPlan,
  { moment, minutesAgo = 0, close }: InitialState,
  now: number,
): SimulatedGame {
  const simulated = simulateUntil(
    { ...plan, tip: now },
    { fromIndex: 0, close },
    (game) => !!actionsUntil(game, moment),
  );
  const count = simulated && actionsUntil(simulated, moment);
  if (!count) throw new Error(`Game ${plan.gameId} did not reach its initial state: start again.`);
  const game = cued(simulated, count, clampToToday(now - minutesAgo * MINUTE, now));
  return listedAt(game, clampToToday(+dayjs(game.actions[0]?.timeActual).startOf('minute'), now));
}

export function simulateAboutToTip(plan: UntimedPlan, now: number): SimulatedGame {
  const tip = +dayjs(now).add(3, 'minute').startOf('minute');
  return listedAt(simulateGame({ ...plan, tip }), clampToToday(tip, now));
}
