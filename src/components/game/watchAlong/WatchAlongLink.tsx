import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSpoilerChoices } from '@/store/spoilers/choices';
import { startWatchAlong } from '@/store/spoilers/watchAlong';

/** Starts a watch-along of a game whose score is showing. */
export function WatchAlongLink({ gameId }: { gameId: number }): ReactNode {
  const isWatching = useSpoilerChoices(({ watchAlongs }) => gameId in watchAlongs);
  if (isWatching) return null;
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
