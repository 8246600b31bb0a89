import { useFocusEffect, useIsFocused } from 'expo-router';
import difference from 'lodash/difference';
import { useCallback, useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { List, type ListRef } from '@/components/ui/List';
import { Snackbar } from '@/components/ui/Snackbar';
import { SPACE } from '@/constants/theme';
import { formatTrackerName } from '@/format/tracker';
import { useServices } from '@/services/services';
import { usePremium } from '@/store/entitlement';
import { refreshTrackedGames } from '@/store/trackedGames';
import {
  activeTrackers,
  deleteTracker,
  restoreTracker,
  useTrackers,
  type DeletedTracker,
  type Tracker,
} from '@/store/trackers';
import { addTracker } from './addTracker';
import { TrackerFeed } from './TrackerFeed';
import { TrackerRow } from './TrackerRow';

/** On the return from the form, scrolls to an added tracker, which is the first row. */
function useScrollToAddedTracker(listRef: RefObject<ListRef<Tracker> | null>): void {
  const isFocused = useIsFocused();
  const countOnBlur = useRef(Infinity);

  useEffect(() => {
    const count = useTrackers.getState().trackers.length;
    if (!isFocused) {
      countOnBlur.current = count;
    } else if (count > countOnBlur.current) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [isFocused, listRef]);
}

export function TrackerList(): ReactNode {
  const { league } = useServices();
  const trackers = useTrackers((state) => state.trackers);
  const active = activeTrackers(trackers, usePremium());
  const locked = difference(trackers, active);
  const [deleted, setDeleted] = useState<DeletedTracker>();
  const listRef = useRef<ListRef<Tracker>>(null);
  useScrollToAddedTracker(listRef);

  // Undo ends on blur, because another screen can add the same tracker or clear all data.
  useFocusEffect(useCallback(() => () => setDeleted(undefined), [setDeleted]));

  const handleDelete = useCallback((id: string) => setDeleted(deleteTracker(id)), [setDeleted]);

  function undoDelete(): void {
    if (deleted) restoreTracker(deleted);
    setDeleted(undefined);
  }

  return (
    <>
      {active.length > 0 && <TrackerFeed trackers={active} />}
      <List
        ref={listRef}
        testID="trackers"
        // These rows are tall, so fewer than the default fill the screen.
        initialNumToRender={6}
        gap={SPACE.gutter}
        onRefresh={() => refreshTrackedGames(league, active)}
        data={[...locked, ...active].reverse()}
        renderItem={({ item }) => (
          <TrackerRow tracker={item} locked={locked.includes(item)} onDelete={handleDelete} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="speedometer-outline"
            title="No trackers yet"
            message="Pick a player and a stat to follow it live."
            action={{ label: 'Add a player', onPress: () => addTracker() }}
          />
        }
      />
      {deleted && (
        <Snackbar
          key={deleted.tracker.id}
          message={`Deleted ${formatTrackerName(deleted.tracker)}.`}
          action={{ label: 'Undo', onPress: undoDelete }}
          onDismiss={() => setDeleted(undefined)}
        />
      )}
    </>
  );
}
