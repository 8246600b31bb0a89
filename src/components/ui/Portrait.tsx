import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/useTheme';
import { Text } from './Text';

/** The initials' font size as a share of the disc's width. */
const INITIALS_SCALE = 0.36;

export function Portrait({ name, size = 50 }: { name: string; size?: number }): ReactNode {
  const initials = name.split(' ', 2).map((word) => word[0]);
  return (
    <View
      aria-hidden
      style={[useStyles().disc, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <Text
        size={Math.round(size * INITIALS_SCALE)}
        weight={500}
        tone="figure"
        allowFontScaling={false}
      >
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.disc,
  },
}));
