import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LastUpdated } from '@/components/ui/LastUpdated';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/constants/theme';
import { useTrackedGames } from '@/hooks/useTrackedGames';
import type { Tracker } from '@/store/trackers';

/** Keeps the tracked games current, so that rows only read, and says so when it cannot. */
export function TrackerFeed({ trackers }: { trackers: Tracker[] }): ReactNode {
  const { failed, staleSince, refresh } = useTrackedGames(trackers);
  return (
    <>
      {staleSince !== undefined && <LastUpdated at={staleSince} onRetry={refresh} />}
      {staleSince === undefined && failed && (
        <View style={styles.notice}>
          <Notice
            icon="cloud-offline-outline"
            message="Couldn't load stats. Check your connection."
            action={{ label: 'Retry', onPress: refresh }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: 8, paddingHorizontal: SPACE.gutter } });
