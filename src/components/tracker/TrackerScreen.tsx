import type { ReactNode } from 'react';
import { Header, SettingsButton } from '@/components/navigation/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useSubscription } from '@/hooks/useSubscription';
import { playersResource } from '@/store/resources';
import { addTracker } from './addTracker';
import { TrackerList } from './TrackerList';

export function TrackerHeader(): ReactNode {
  return (
    <Header
      title="Tracker"
      left={<IconButton icon="add" label="Add a tracker" onPress={() => addTracker()} />}
      right={<SettingsButton />}
    />
  );
}

export function TrackerScreen(): ReactNode {
  // Updates traded players' teams.
  useSubscription([playersResource]);
  return <TrackerList />;
}
