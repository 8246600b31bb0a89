import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/useTheme';
import { Text } from './Text';

export function Portrait({ name }: { name: string }): ReactNode {
  const initials = name.split(' ', 2).map((word) => word[0]);
  return (
    <View aria-hidden style={useStyles().disc}>
      <Text size={18} weight={500} tone="figure" allowFontScaling={false}>
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  disc: {
    width: 50,
    height: 50,
    borderRadius: 25,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.disc,
  },
}));
