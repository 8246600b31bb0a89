import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/useTheme';
import { Text } from './Text';

export function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <View style={useStyles().heading}>
      <Text role="heading" aria-level={2} size={24} weight={500}>
        {title}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  heading: { paddingBottom: 4, borderBottomWidth: 1, borderColor: colours.rule },
}));
