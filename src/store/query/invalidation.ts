import { focusManager } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { getEntry, useReplies, type Resource } from '../replies';
import { findQuery, getQueryKey, isFetching, queryClient } from './client';

interface InvalidationOptions {
  /** Tested at once, and again after a request in flight. If true, nothing is refetched. */
  unless?(): boolean;
  /** Refetches at once even if the last request failed. */
  skipBackoff?: boolean;
}

/**
 * Marks `resource` as stale, and refetches it if it is in use. A request in flight may predate the
 * change. It is awaited, because on a slow link repeated cancellation would let no reply through.
 */
export async function invalidateResource(
  resource: Resource,
  { unless, skipBackoff = false }: InvalidationOptions = {},
): Promise<void> {
  if (unless?.()) return;
  const query = findQuery(resource);
  if (query && isFetching(resource)) {
    const { superseded } = useReplies.getState();
    query.invalidate();
    await query.fetch().catch(noop);
    // After a new generation, the request has been repeated and a waiting patch is obsolete.
    if (useReplies.getState().superseded !== superseded || unless?.()) return;
  }
  const isBackingOff = getEntry(resource).failureCount > 0 && !skipBackoff;
  const refetchType = focusManager.isFocused() && !isBackingOff ? 'active' : 'none';
  await queryClient.invalidateQueries(
    { queryKey: getQueryKey(resource), refetchType },
    { cancelRefetch: false },
  );
}
