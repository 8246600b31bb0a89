import { useEffect, useState } from 'react';
import { useServices } from '@/services/services';
import { useDevice } from '@/store/device';
import { subscribeToResource } from '@/store/query/subscriptions';
import { getEntry, restoreResource, type Replies } from '@/store/replies';
import { playersResource } from '@/store/resources';
import { scoreboard } from '@/store/scoreboard';
import { useVisibleReplies } from '@/store/spoilers/visible';
import { DAY } from '@league/calendar';

const MAX_AGE = 7 * DAY;

function selectIsPrefetchDue(state: Replies): boolean {
  const { data, confirmedAt = 0 } = getEntry(playersResource, state);
  const scoresConfirmedAt = getEntry(scoreboard, state).confirmedAt ?? 0;
  return !data || scoresConfirmedAt - confirmedAt > MAX_AGE;
}

/** Caches the player list ahead of its use, so that a tracker can be added offline. */
export function usePlayerPrefetch(): void {
  const { league } = useServices();
  const [isCacheRead, setIsCacheRead] = useState(false);
  const isForeground = useDevice(({ foreground }) => foreground);
  const isDue = useVisibleReplies(selectIsPrefetchDue);
  const shouldFetch = isCacheRead && isForeground && isDue;

  useEffect(() => {
    void restoreResource(playersResource).then(() => setIsCacheRead(true));
  }, []);

  useEffect(() => {
    if (shouldFetch) return subscribeToResource(league, playersResource).unsubscribe;
  }, [league, shouldFetch]);
}
