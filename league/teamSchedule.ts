import { addDays } from './calendar';
import { hasTippedOff, isInPlay } from './game';
import type { Game } from './model';

/** `/teams/:id` lists this many of a team's latest games: enough for a whole season. */
export const MAX_TEAM_GAMES = 120;

const MOST_UPCOMING = 3;
const MOST_RECENT = 5;

interface TeamSchedule {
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
export function scheduleAround(oldestFirst: readonly Game[], today: string): TeamSchedule {
  const yesterday = addDays(today, -1);
  const current = oldestFirst.filter(({ date }) => date >= yesterday);
  const finals = oldestFirst.filter(({ status }) => status === 'Final');
  const isAhead = (game: Game): boolean =>
    game.status === 'Postponed' ? game.date >= today : !hasTippedOff(game);
  return {
    live: current.filter(isInPlay),
    upcoming: current.filter(isAhead).slice(0, MOST_UPCOMING),
    recent: finals.slice(-MOST_RECENT).reverse(),
  };
}
