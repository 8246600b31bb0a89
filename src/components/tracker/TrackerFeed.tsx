import min from 'lodash/min';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { LastUpdated } from '@/components/ui/LastUpdated';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/constants/theme';
import { useGameDetail } from '@/hooks/useGameDetail';
import { usePolling } from '@/hooks/usePolling';
import { useAutoRefresh } from '@/hooks/useResource';
import { useServices } from '@/services/services';
import { useReplies } from '@/store/replies';
import { scoreboard } from '@/store/scoreboard';
import {
  refreshTrackedGames,
  selectFailedEntries,
  selectGamesToPoll,
  selectTrackedGames,
} from '@/store/trackedGames';
import type { Tracker } from '@/store/trackers';

function BoxScoreFeed({ id }: { id: number }): ReactNode {
  useGameDetail(id);
  return null;
}

/** Keeps the tracked games current, so that rows only read, and says so when it cannot. */
export function TrackerFeed({ trackers }: { trackers: Tracker[] }): ReactNode {
  const { league } = useServices();
  useAutoRefresh(scoreboard);
  const games = useReplies(useShallow((replies) => selectTrackedGames(trackers, replies)));
  const failedEntries = useReplies(useShallow((replies) => selectFailedEntries(games, replies)));
  const polledGames = useReplies(useShallow((replies) => selectGamesToPoll(trackers, replies)));
  const staleSince =
    usePolling(polledGames) ?? min(failedEntries.map(({ confirmedAt }) => confirmedAt));
  const retry = (): Promise<void> => refreshTrackedGames(league, trackers);

  return (
    <>
      {games.map(({ id }) => (
        <BoxScoreFeed key={id} id={id} />
      ))}
      {staleSince !== undefined && <LastUpdated at={staleSince} onRetry={retry} />}
      {staleSince === undefined && failedEntries.length > 0 && (
        <View style={styles.notice}>
          <Notice
            icon="cloud-offline-outline"
            message="Couldn't load stats. Check your connection."
            action={{ label: 'Retry', onPress: retry }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: 8, paddingHorizontal: SPACE.gutter } });
