import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loaded } from '@/components/ui/Loaded';
import { hasScore } from '@league/game';
import { StatsSkeleton } from './GameSkeleton';
import type { PlaceholderProps } from './segmentTypes';
import { StatsPending } from './StatsPending';

/** A segment's skeleton, error or empty state. */
export function StatsPlaceholder({ game, fetched }: PlaceholderProps): ReactNode {
  const pending = <StatsPending game={game} />;
  const showsError = fetched.data === undefined && fetched.failed;
  return (
    <View style={showsError && styles.error}>
      <Loaded
        // The page shows the age of the data where it cannot scroll away.
        from={{ ...fetched, staleSince: undefined }}
        subject="the stats"
        skeleton={hasScore(game) ? <StatsSkeleton /> : pending}
      >
        {() => pending}
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  // Removes most of the error's top padding, so that Retry clears a small phone's tab bar.
  error: { marginTop: -36 },
});
