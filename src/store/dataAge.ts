import max from 'lodash/max';
import min from 'lodash/min';
import type { Game } from '@league/model';
import { isStalled } from '@league/stalledGame';
import { getEntry, type Replies, type Resource } from './replies';
import { getCachedGames } from './scoreboard';

/** The time of the data, if a game is frozen or has been unchanged for longer than any real pause. */
export function getStalledSince(
  games: readonly Game[],
  serverTime: number,
  frozenIds: readonly number[] = [],
): number | undefined {
  return min(
    games
      .filter((game) => isStalled(game, serverTime) || frozenIds.includes(game.id))
      .map((game) => Date.parse(game.updatedAt)),
  );
}

/**
 * The "Last updated" time, on the server's clock, of a screen that shows `games` from `resources`.
 * Undefined while the screen is current.
 */
export function selectStaleSince(
  state: Replies,
  resources: readonly Resource[],
  games: readonly Game[],
): number | undefined {
  const getConfirmedAt = (resource: Resource): number | undefined =>
    getEntry(resource, state).confirmedAt;
  const staleResources = resources.filter(
    (resource) => getEntry(resource, state).failureCount > 0 || resource.selectIsOutdated?.(state),
  );
  const lastConfirmedAt = max(resources.map(getConfirmedAt)) ?? 0;
  const stalledSince = getStalledSince(games, lastConfirmedAt, getCachedGames(state).frozenIds);
  return min([stalledSince, ...staleResources.map(getConfirmedAt)]);
}
