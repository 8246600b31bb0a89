import sortBy from 'lodash/sortBy';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/services/services';
import { subscribeToResource } from '@/store/query/subscriptions';
import type { Resource } from '@/store/replies';
import { getCachedGames } from '@/store/scoreboard';
import type { Game } from '@league/model';
import { useIsVisible } from './useIsVisible';

interface Options {
  /** If false, the data is only kept in memory. */
  enabled?: boolean;
  /** `resources` are polled while one of these is on. */
  polledGames?: readonly Game[];
}

/** Keeps `resources` in memory while the screen is mounted, and current while it is visible. */
export function useSubscription(resources: readonly Resource[], options: Options = {}): void {
  const { league } = useServices();
  const enabled = useIsVisible() && options.enabled !== false;
  const gameIds = sortBy(options.polledGames?.map(({ id }) => id));

  const subscribe = useEffectEvent(() =>
    resources.map((resource) =>
      subscribeToResource(league, resource, {
        enabled,
        selectPolledGames: (state) => gameIds.flatMap((id) => getCachedGames(state).byId[id] ?? []),
      }),
    ),
  );

  // Subscribing restarts the poll's timer, so it must not follow every change of score.
  const subscriptionKey = [...resources.map(({ key }) => key), ...gameIds].join();
  useEffect(() => {
    const subscriptions = subscribe();
    return () => subscriptions.forEach(({ unsubscribe }) => unsubscribe());
  }, [league, enabled, subscriptionKey]);
}
