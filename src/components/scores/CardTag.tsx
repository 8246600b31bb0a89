import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

/** Positioned over a game card's top padding, so that it does not change the card's height. */
export function CardTag({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.overlay}>
      <View style={styles.tag}>
        <Text size={12} weight={600} tone="page" maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, alignItems: 'center' },
  tag: {
    paddingVertical: 1,
    paddingHorizontal: 8,
    borderBottomLeftRadius: RADIUS.badge,
    borderBottomRightRadius: RADIUS.badge,
    backgroundColor: colours.orange,
  },
}));
