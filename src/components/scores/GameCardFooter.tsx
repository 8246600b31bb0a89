import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';

interface Props {
  label: string;
  /** Only a game with a `label` has one. */
  postseasonStatus?: string;
  broadcaster?: string;
}

export function GameCardFooter({ label, postseasonStatus, broadcaster }: Props): ReactNode {
  if (!label && !broadcaster) return null;
  return (
    <View style={styles.footer}>
      {label ? (
        <Text size={12} weight={500} align="center" maxFontSizeMultiplier={1.4} style={styles.text}>
          {label}
        </Text>
      ) : null}
      {postseasonStatus ? (
        <Text size={12} weight={700} align="center" maxFontSizeMultiplier={1.4} style={styles.text}>
          {postseasonStatus}
        </Text>
      ) : null}
      {broadcaster ? (
        <View style={styles.broadcaster}>
          <Icon name="tv-outline" size={12} tone="secondary" />
          <Text size={12} tone="secondary" maxFontSizeMultiplier={1.4} style={styles.text}>
            {broadcaster}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.gutter,
    marginTop: 4,
    marginBottom: -4,
    paddingHorizontal: SPACE.gutter,
  },
  broadcaster: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flexShrink: 1 },
});
