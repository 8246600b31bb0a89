import { QueryObserver } from '@tanstack/react-query';
import min from 'lodash/min';
import noop from 'lodash/noop';
import type { LeagueApi } from '@/services/LeagueApi';
import type { Game } from '@league/model';
import { getPollInterval, getRetryDelay, POLL_INTERVAL } from '../polling';
import {
  getEntry,
  isStreamLive,
  updateEntries,
  useReplies,
  type Replies,
  type Resource,
} from '../replies';
import { findQuery, queryClient } from './client';
import { getQueryOptions } from './requests';

interface SubscriptionOptions {
  /** If false, the subscription only keeps the data in memory. */
  enabled?: boolean;
  /** The resource is polled while one of these games is on. */
  selectPolledGames?(state: Replies): Game[];
}

export interface Subscription {
  /** Call this when `selectPolledGames` has a new result for a reason outside `useReplies`. */
  updateInterval(): void;
  unsubscribe(): void;
}

function getRefetchInterval(resource: Resource, options: SubscriptionOptions): number | false {
  const state = useReplies.getState();
  const { failureCount } = getEntry(resource, state);
  if (failureCount > 0) return getRetryDelay(failureCount);
  const polledGames = options.selectPolledGames?.(state) ?? [];
  return min([resource.selectPollInterval?.(state), getPollInterval(polledGames)]) ?? false;
}

/** The stream does not keep a game or team current while no screen shows it. */
function expireIfUnused(resource: Resource): void {
  const query = findQuery(resource);
  if (!resource.isTransient || query?.isActive()) return;
  query?.invalidate();
  if (getEntry(resource).syncedAt) updateEntries([resource.key], { syncedAt: undefined });
}

/** Whether a request has just failed, and another subscription is waiting to retry it. */
function isAwaitingRetry(resource: Resource): boolean {
  const { failureCount, attemptedAt } = getEntry(resource);
  const hasJustFailed = failureCount > 0 && Date.now() - attemptedAt < POLL_INTERVAL;
  return hasJustFailed && findQuery(resource)?.isActive() === true;
}

/** Fetches `resource` if it is stale, and then polls, retries and refetches it as needed. */
export function subscribeToResource(
  api: LeagueApi,
  resource: Resource,
  options: SubscriptionOptions = {},
): Subscription {
  const { enabled = true } = options;
  if (enabled) expireIfUnused(resource);
  const shouldFetchIfStale = !isAwaitingRetry(resource);

  const observer = new QueryObserver(queryClient, {
    ...getQueryOptions(api, resource),
    enabled,
    refetchOnMount: shouldFetchIfStale,
    retryOnMount: shouldFetchIfStale,
    staleTime: () => (isStreamLive() ? Infinity : POLL_INTERVAL),
    refetchInterval: () => getRefetchInterval(resource, options),
  });
  // The observer restarts its timer only if the interval has changed.
  const updateInterval = (): void => observer.setOptions(observer.options);
  const unsubscribeFromQuery = observer.subscribe(noop);
  const unsubscribeFromStore = enabled ? useReplies.subscribe(updateInterval) : noop;
  return {
    updateInterval,
    unsubscribe() {
      unsubscribeFromStore();
      unsubscribeFromQuery();
    },
  };
}
