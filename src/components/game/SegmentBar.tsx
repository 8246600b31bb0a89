import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { themedStyles } from '@/hooks/useTheme';

const SEGMENTS = ['Box score', 'Play-by-play', 'Top performers', 'Flow', 'Insights'] as const;

export type Segment = (typeof SEGMENTS)[number];

interface Props extends Pick<ViewProps, 'onLayout'> {
  selected: Segment;
  onSelect(segment: Segment): void;
}

export function SegmentBar({ onLayout, ...choice }: Props): ReactNode {
  return (
    <View style={useStyles().bar} onLayout={onLayout}>
      <SegmentedTabs options={SEGMENTS} {...choice} />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  bar: { borderBottomWidth: 1, borderColor: colours.rule, backgroundColor: colours.page },
}));
