import { useEffect, useEffectEvent, useState } from 'react';
import { updatesResource } from '@/store/resources';
import type { Update } from '@league/model';
import { foldName } from '@league/names';
import { useResource, type Fetched } from './useResource';

function injuryOf(player: string | undefined, updates: readonly Update[]): Update | undefined {
  const name = player && foldName(player);
  return updates.find(
    ({ type, playerName }) => type === 'Injury' && playerName && foldName(playerName) === name,
  );
}

/** An update or else the named player's current injury. Null when the server has neither. */
export function useUpdate(id: string, player?: string): Fetched<Update | null> {
  const feed = useResource(updatesResource);
  const updates = feed.data?.updates ?? [];
  const update = updates.find((each) => each.id === id) ?? injuryOf(player, updates);

  // The cached feed may be older than the link, so only a fresh one can say that it has gone.
  const missingId = update ? undefined : id;
  const [refreshedId, setRefreshedId] = useState<string>();
  const refresh = useEffectEvent(() => feed.refresh());
  useEffect(() => {
    if (missingId !== undefined) void refresh().then(() => setRefreshedId(missingId));
  }, [missingId]);
  const confirmed = refreshedId === id && !feed.failed;

  return { ...feed, data: update ?? (confirmed ? null : undefined) };
}
