import type { Query } from '@tanstack/react-query';
import { findResources } from '../query/client';
import { getEntry, persistEntry, updateEntries, type Resource } from '../replies';
import { getServerTime } from '../serverClock';

function isKeptCurrentByStream(query: Query): boolean {
  const { status, isInvalidated } = query.state;
  const isStreamed = !query.meta?.resource.isTransient || query.isActive();
  return status === 'success' && !isInvalidated && isStreamed;
}

/**
 * Moves the "Last updated" time of all data that a stream message left current. Only the `patched`
 * resources are saved, because a new time alone is not worth a write.
 */
export function confirmStreamedData(patched: Resource[], changedAt = 0): void {
  const keys = findResources({ predicate: isKeptCurrentByStream }).map(({ key }) => key);
  updateEntries(keys, { confirmedAt: Math.max(getServerTime(), changedAt), syncedAt: Date.now() });
  for (const resource of patched) {
    if (keys.includes(resource.key)) persistEntry(resource.key, getEntry(resource));
  }
}
