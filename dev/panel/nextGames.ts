import sortBy from 'lodash/sortBy';
import { involvesAny, isInPlay } from '@league/game';
import type { Game } from '@league/model';
import { TEAMS } from '@league/teams';

export function takesOrders(game: Game): boolean {
  return isInPlay(game) || (game.status === 'Scheduled' && !game.ifNecessary);
}

/**
 * Each team's current or next game. Followed teams' games sort first, then games that have not
 * started, because only those can raise all five alert types.
 */
export function nextGames(games: readonly Game[], favourites: readonly number[]): Game[] {
  const open = sortBy(games.filter(takesOrders), 'tipTime');
  const next = TEAMS.map(({ id }) => open.find((game) => involvesAny(game, [id])));
  return sortBy(
    open.filter((game) => next.includes(game)),
    (game) => !involvesAny(game, favourites),
    isInPlay,
  );
}
