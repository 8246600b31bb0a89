import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

interface Props {
  count: number;
  top: number;
  onPress(): void;
}

export function NewPlaysButton({ count, top, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.target, { top }]}>
      <View style={styles.pill}>
        <Icon name="arrow-up" size={16} tone="page" />
        <Text weight={500} tone="page">
          {count} new {count === 1 ? 'play' : 'plays'}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  target: { position: 'absolute', zIndex: 1, alignSelf: 'center', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.sheet,
    backgroundColor: colours.ink,
  },
}));
