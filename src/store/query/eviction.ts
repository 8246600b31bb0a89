import { discardDistantGames } from '../games';
import { evictEntry, resetReplies, saveEntry, useReplies, type Resource } from '../replies';
import { getCachedGames, scoreboard } from '../scoreboard';
import { findResources, queryClient } from './client';

function evictResource({ key }: Resource): void {
  evictEntry(key);
  const cached = getCachedGames();
  const resources = findResources();
  const data = discardDistantGames(cached, (game) =>
    resources.some((each) => each.usesGame?.(game)),
  );
  if (data !== cached) saveEntry(scoreboard, { data });
}

/** Frees the data of each query that is garbage collected, until the result is called. */
export function startEviction(): () => void {
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'removed' && query.meta) evictResource(query.meta.resource);
  });
}

/** Discards all league data, in memory and on the device. Whatever is in use is fetched again. */
export function clearLeagueData(): Promise<void> {
  const cleared = resetReplies({ generation: useReplies.getState().streamGeneration });
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.resetQueries();
  return cleared;
}
