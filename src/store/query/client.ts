import {
  environmentManager,
  QueryClient,
  type Query,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';
import union from 'lodash/union';
import type { Resource } from '../replies';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { resource: Resource };
  }
}

// Otherwise a runtime with no `window` counts as server-side rendering, and nothing polls.
environmentManager.setIsServer(() => false);

/** Decides when to request each resource. The data itself is in `useReplies`. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The system cannot tell whether our server is reachable, so only a request can.
      networkMode: 'always',
      // Retries use `refetchInterval`, so that a failure shows at once and Retry need not wait.
      retry: false,
    },
  },
});

export function getQueryKey({ key }: Resource): QueryKey {
  return key.split('/');
}

export function findQuery(resource: Resource): Query | undefined {
  return queryClient.getQueryCache().find({ queryKey: getQueryKey(resource) });
}

export function findResources(filters?: QueryFilters): Resource[] {
  const queries = queryClient.getQueryCache().findAll(filters);
  return queries.flatMap(({ meta }) => meta?.resource ?? []);
}

/** The ids of the games, previews, teams or players that a visible screen shows in detail. */
export function findOpenIds(kind: 'game' | 'preview' | 'team' | 'player'): number[] {
  const queries = queryClient.getQueryCache().findAll({ queryKey: [kind], type: 'active' });
  return queries.map(({ queryKey }) => Number(queryKey[1]));
}

/** The ids of the games whose stats or preview a visible screen shows. */
export function findOpenGameIds(): number[] {
  return union(findOpenIds('game'), findOpenIds('preview'));
}

export function isFetching(resource: Resource): boolean {
  return findQuery(resource)?.state.fetchStatus === 'fetching';
}
