import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/services/services';
import { entryOf, refresh, useReplies, type Entry, type Resource } from '@/store/replies';
import { useIsVisible } from './useIsVisible';

export interface Fetched<T> {
  /** Undefined until the cache or the server has answered. */
  data: T | undefined;
  /** Whether the last request failed. */
  failed: boolean;
  /** The time of the data, while it cannot be refreshed. */
  staleSince: number | undefined;
  refresh(): Promise<void>;
}

/** Reads part of what is held, without fetching. */
export function useEntry<T, R, S>(resource: Resource<T, R>, select: (entry: Entry<T>) => S): S {
  return useReplies((state) => select(entryOf(resource, state)));
}

/** Refreshes when the screen comes into view, after a reconnect, and when `cue` changes. */
export function useAutoRefresh<T, R>(resource: Resource<T, R>, cue?: unknown): void {
  const { league } = useServices();
  const visible = useIsVisible();
  const epoch = useReplies((state) => state.epoch);
  const ask = useEffectEvent(() => refresh(league, resource));

  useEffect(() => {
    if (visible) void ask();
  }, [visible, epoch, resource.key, cue]);
}

/** What is held of a resource that something else keeps fresh. */
export function useFetched<T, R>(resource: Resource<T, R>): Fetched<T> {
  const { league } = useServices();
  return {
    data: useEntry(resource, ({ data }) => data),
    failed: useEntry(resource, ({ failures }) => failures > 0),
    staleSince: useEntry(resource, (entry) => (entry.failures ? entry.confirmedAt : undefined)),
    refresh: () => refresh(league, resource),
  };
}

/** Cached data at once, then the server's. */
export function useResource<T, R>(resource: Resource<T, R>, cue?: unknown): Fetched<T> {
  useAutoRefresh(resource, cue);
  return useFetched(resource);
}
