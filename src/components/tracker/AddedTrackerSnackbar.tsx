import { useNavigation, usePathname } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useEffect, type ReactNode } from 'react';
import { create } from 'zustand';
import { Snackbar } from '@/components/ui/Snackbar';
import { formatTrackerName } from '@/format/tracker';
import { useTrackers } from '@/store/trackers';

const useAddedTracker = create<{ id?: string }>(() => ({}));

export function showAddedTracker(id: string): void {
  useAddedTracker.setState({ id });
}

function dismissSnackbar(): void {
  useAddedTracker.setState({ id: undefined });
}

/** Confirms a tracker that was added outside the Tracker tab. Render it in the tabs' layout. */
export function AddedTrackerSnackbar(): ReactNode {
  const navigation = useNavigation();
  const isListVisible = usePathname() === '/tracker';
  const addedId = useAddedTracker(({ id }) => id);
  const tracker = useTrackers(({ trackers }) => trackers.find(({ id }) => id === addedId));

  // The list shows the tracker itself, and has its own snackbar in the same position.
  useEffect(() => {
    if (isListVisible) dismissSnackbar();
  }, [isListVisible]);

  function openList(): void {
    const params = { screen: 'tracker', pop: true };
    navigation.dispatch(CommonActions.navigate('(tabs)', { screen: '(tracker)', params }));
  }

  if (!tracker) return null;
  return (
    <Snackbar
      key={tracker.id}
      message={`Tracking ${formatTrackerName(tracker)}.`}
      action={{ label: 'View', onPress: openList }}
      onDismiss={dismissSnackbar}
    />
  );
}
