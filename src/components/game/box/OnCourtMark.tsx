import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/useTheme';

export function OnCourtMark(): ReactNode {
  return <View style={useStyles().dot} />;
}

const useStyles = themedStyles(({ colours }) => ({
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colours.green },
}));
