import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { LastUpdated } from '@/components/ui/LastUpdated';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useCanWatchAlong } from '@/hooks/unmasked/useWatchAlong';
import { revealGames } from '@/store/spoilers/choices';
import { startWatchAlong } from '@/store/spoilers/watchAlong';
import { Scoreboard } from './header/Scoreboard';
import { TeamBanner } from './header/TeamBanner';
import type { PlaceholderProps } from './segmentTypes';

function describeWatchAlong(
  canWatchAlong: boolean,
  { data, failed }: PlaceholderProps['fetched'],
): string {
  if (canWatchAlong) return 'Follow it play by play, in step with your replay or stream.';
  if (failed) return "Couldn't load the plays. Pull down to try again.";
  return data === undefined ? 'Loading the plays…' : 'There are no plays to follow yet.';
}

export function CoveredGame({ game, fetched }: PlaceholderProps): ReactNode {
  const canWatchAlong = useCanWatchAlong(game.id);
  return (
    <>
      <Stack.Screen options={{ header: () => <TeamBanner game={game} showsScore={false} /> }} />
      {fetched.staleSince !== undefined && (
        <LastUpdated at={fetched.staleSince} onRetry={fetched.refresh} />
      )}
      <ScreenScrollView gutter={0} gap={SPACE.section} onRefresh={fetched.refresh}>
        <Scoreboard game={game} detail={undefined} />
        <View style={styles.choices}>
          <Text
            role="heading"
            aria-level={2}
            size={20}
            weight={300}
            tone="secondary"
            align="center"
          >
            The score is hidden
          </Text>
          <Button label="Reveal" variant="secondary" onPress={() => revealGames([game.id])} />
          <Button
            label="Watch along"
            disabled={!canWatchAlong}
            onPress={() => startWatchAlong(game.id)}
          />
          <Text tone="secondary" align="center">
            {describeWatchAlong(canWatchAlong, fetched)}
          </Text>
        </View>
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: SPACE.gutter, paddingHorizontal: SPACE.form },
});
