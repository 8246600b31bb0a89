import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { periodName, type GameTime } from '@league/clock';

export const PLAY_CREST_SIZE = 28;

/** The left-hand column of the play-by-play. */
export function PlayTime({ period, clock }: GameTime): ReactNode {
  return (
    <View style={styles.time}>
      <Text size={13} weight={500} tone="figure" maxFontSizeMultiplier={1.2}>
        {clock}
      </Text>
      <Text size={10} tone="secondary" maxFontSizeMultiplier={1.4}>
        {periodName(period)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ time: { minWidth: 40 } });
