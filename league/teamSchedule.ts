import sortBy from 'lodash/sortBy';
import { addDays } from './calendar';
import { hasTippedOff, isInPlay } from './game';
import type { Game } from './model';

const GAMES_EACH_WAY = 5;

export interface TeamSchedule {
  live: Game[];
  /** Soonest first. */
  upcoming: Game[];
  /** Latest first. */
  recent: Game[];
}

/**
 * A team's games around a league date. An older game whose result never came is left out,
 * but yesterday's is kept because a late one runs past midnight.
 */
export function scheduleAround(games: readonly Game[], today: string): TeamSchedule {
  const inOrder = sortBy(games, 'date', 'tipTime');
  const yesterday = addDays(today, -1);
  const current = inOrder.filter(({ date }) => date >= yesterday);
  const finals = inOrder.filter(({ status }) => status === 'Final');
  const isAhead = (game: Game): boolean =>
    game.status === 'Postponed' ? game.date >= today : !hasTippedOff(game);
  return {
    live: current.filter(isInPlay),
    upcoming: current.filter(isAhead).slice(0, GAMES_EACH_WAY),
    recent: finals.slice(-GAMES_EACH_WAY).reverse(),
  };
}
