import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSpoilerChoices } from '@/store/spoilers/choices';
import { startWatchAlong } from '@/store/spoilers/watchAlong';

/** Starts a watch-along. During one, it says that the status above it is not the real game's. */
export function WatchAlongLink({ gameId }: { gameId: number }): ReactNode {
  const isWatching = useSpoilerChoices(({ watchAlongs }) => gameId in watchAlongs);
  if (isWatching) {
    return (
      <Text size={10} tone="secondary" align="center" maxFontSizeMultiplier={1.2}>
        At your pace
      </Text>
    );
  }
  return (
    <Touchable onPress={() => startWatchAlong(gameId)} style={styles.link}>
      <Icon name="play-circle-outline" size={18} tone="secondary" />
      <Text size={10} tone="secondary" maxFontSizeMultiplier={1.2}>
        Watch along
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { alignItems: 'center', justifyContent: 'center' } });
