import { router } from 'expo-router';
import difference from 'lodash/difference';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Header, SettingsButton } from '@/components/navigation/Header';
import { withPremiumIf } from '@/components/premium/gate';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { SPACE } from '@/constants/theme';
import { useSubscription } from '@/hooks/useSubscription';
import { useServices } from '@/services/services';
import { usePremium } from '@/store/entitlement';
import { playersResource } from '@/store/resources';
import { refreshTrackedGames } from '@/store/trackedGames';
import { activeTrackers, hasFreePlace, useTrackers } from '@/store/trackers';
import { TrackerFeed } from './TrackerFeed';
import { TrackerRow } from './TrackerRow';

function addTracker(): void {
  withPremiumIf(hasFreePlace() ? undefined : 'trackerCount', () => router.navigate('/track'));
}

function TrackerList(): ReactNode {
  const { league } = useServices();
  const trackers = useTrackers((state) => state.trackers);
  const active = activeTrackers(trackers, usePremium());
  const locked = difference(trackers, active);
  const scrollProps = useScrollProps({
    gap: SPACE.gutter,
    onRefresh: () => refreshTrackedGames(league, active),
  });

  return (
    <>
      {active.length > 0 && <TrackerFeed trackers={active} />}
      <FlatList
        {...scrollProps}
        testID="trackers"
        data={[...locked, ...active].reverse()}
        renderItem={({ item }) => <TrackerRow tracker={item} locked={locked.includes(item)} />}
        initialNumToRender={5}
        maxToRenderPerBatch={2}
        windowSize={5}
        ListEmptyComponent={
          <EmptyState
            icon="speedometer-outline"
            title="No trackers yet"
            message="Pick a player and a stat to follow it live."
            action={{ label: 'Add a player', onPress: addTracker }}
          />
        }
      />
    </>
  );
}

export function TrackerHeader(): ReactNode {
  return (
    <Header
      title="Tracker"
      left={<IconButton icon="add" label="Add a tracker" onPress={addTracker} />}
      right={<SettingsButton />}
    />
  );
}

export function TrackerScreen(): ReactNode {
  // Updates traded players' teams, and caches the picker's list for offline use.
  useSubscription([playersResource]);
  return <TrackerList />;
}
