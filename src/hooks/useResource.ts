import { useServices } from '@/services/services';
import { selectStaleSince } from '@/store/dataAge';
import { refreshResources } from '@/store/query/requests';
import { getEntry, type Entry, type Resource } from '@/store/replies';
import { useVisibleReplies } from '@/store/spoilers/visible';
import type { Game } from '@league/model';
import { useSubscription } from './useSubscription';

export interface FetchStatus {
  /** Whether the last request failed. */
  failed: boolean;
  /** The time of the data, while it is not current. */
  staleSince: number | undefined;
  refresh(): Promise<void>;
}

export interface Fetched<T> extends FetchStatus {
  /** Undefined until the cache or the server has answered. */
  data: T | undefined;
}

/** Reads part of an entry, without fetching. */
export function useEntry<T, R, S>(resource: Resource<T, R>, select: (entry: Entry<T>) => S): S {
  return useVisibleReplies((state) => select(getEntry(resource, state)));
}

/** The status of a screen that shows `games` from `resources`. */
export function useFetchStatus(
  resources: readonly Resource[],
  games: readonly Game[] = [],
): FetchStatus {
  const { league } = useServices();
  return {
    failed: useVisibleReplies((state) =>
      resources.some((each) => getEntry(each, state).failureCount > 0),
    ),
    staleSince: useVisibleReplies((state) => selectStaleSince(state, resources, games)),
    refresh: () => refreshResources(league, resources),
  };
}

/** Cached data at once, then the server's, kept current while the screen is visible. */
export function useResource<T, R>(resource: Resource<T, R>): Fetched<T> {
  useSubscription([resource]);
  const data = useEntry(resource, (entry) => entry.data);
  return { ...useFetchStatus([resource]), data };
}
