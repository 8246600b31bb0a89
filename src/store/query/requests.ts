import type { QueryObserverOptions } from '@tanstack/react-query';
import noop from 'lodash/noop';
import type { LeagueApi } from '@/services/LeagueApi';
import { SECOND } from '@league/calendar';
import {
  adoptGeneration,
  getEntry,
  restoreResource,
  saveEntry,
  updateEntries,
  useReplies,
  type FetchContext,
  type Resource,
} from '../replies';
import { scoreboard } from '../scoreboard';
import { setServerTime } from '../serverClock';
import { findQuery, getQueryKey, queryClient } from './client';

/** How long a game or team stays in memory after its last screen closes. */
export const EVICTION_DELAY = 5 * SECOND;

async function fetchAndMerge(
  api: LeagueApi,
  resource: Resource,
  { isPoll, signal }: Pick<FetchContext<unknown>, 'isPoll' | 'signal'>,
): Promise<void> {
  const { generation, superseded } = useReplies.getState();
  const context = { cached: getEntry(resource).data, generation, isPoll, signal };
  const response = await resource.fetch(api, context);
  if (signal.aborted) return;

  const isCurrent = adoptGeneration(response.generation);
  // The generation changed during the request, so the reply may be a delta on a discarded copy.
  if (useReplies.getState().superseded !== superseded) {
    return fetchAndMerge(api, resource, { isPoll: false, signal });
  }
  if (!isCurrent) throw new Error(`Generation ${response.generation} is superseded.`);

  const { body, serverTime } = response;
  const { data } = getEntry(resource);
  const now = Date.now();
  setServerTime(serverTime);
  saveEntry(resource, {
    data: body === undefined ? data : resource.merge(data, body),
    confirmedAt: serverTime,
    syncedAt: now,
    attemptedAt: now,
    failureCount: 0,
  });
}

async function runQuery(api: LeagueApi, resource: Resource, signal: AbortSignal): Promise<null> {
  const queryState = findQuery(resource)?.state;
  const isPoll = queryState?.status === 'success' && !queryState.isInvalidated;
  // Games and teams merge into the scoreboard, so it is restored first.
  await restoreResource(scoreboard);
  await restoreResource(resource);
  try {
    if (!signal.aborted) await fetchAndMerge(api, resource, { isPoll, signal });
    return null;
  } catch (error) {
    const failureCount = getEntry(resource).failureCount + 1;
    if (!signal.aborted) updateEntries([resource.key], { attemptedAt: Date.now(), failureCount });
    throw error;
  }
}

export function getQueryOptions(api: LeagueApi, resource: Resource): QueryObserverOptions<null> {
  return {
    queryKey: getQueryKey(resource),
    queryFn: ({ signal }) => runQuery(api, resource, signal),
    gcTime: resource.isTransient ? EVICTION_DELAY : Infinity,
    meta: { resource },
  };
}

/** Requests `resource` now, or joins its request in flight. A failure shows only in its entry. */
export async function refreshResource(api: LeagueApi, resource: Resource): Promise<void> {
  findQuery(resource)?.invalidate();
  await queryClient.query(getQueryOptions(api, resource)).catch(noop);
}

export async function refreshResources(
  api: LeagueApi,
  resources: readonly Resource[],
): Promise<void> {
  await Promise.all(resources.map((resource) => refreshResource(api, resource)));
}
