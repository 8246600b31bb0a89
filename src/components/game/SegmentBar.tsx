import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { SPACE } from '@/constants/theme';
import { formatStatsAsOf } from '@/format/stats';
import { themedStyles } from '@/hooks/useTheme';
import { getTrailingTime } from '@league/boxScoreTime';
import { SEGMENTS } from './segments';
import type { Segment, SegmentProps } from './segmentTypes';

const TITLES = SEGMENTS.map(({ title }) => title);

interface Props extends Pick<ViewProps, 'onLayout'> {
  segment: Segment;
  /** Undefined while the segment shows its placeholder. */
  content: SegmentProps | undefined;
  onSelect(segment: Segment): void;
}

function TrailingNotice({ game, detail }: SegmentProps): ReactNode {
  const styles = useStyles();
  const time = getTrailingTime(detail, game);
  if (!time || detail.lines.length === 0) return null;
  return (
    <View style={styles.notice}>
      <Notice icon="time-outline" message={formatStatsAsOf(time)} />
    </View>
  );
}

/** Everything that stays in view while the page scrolls. */
export function SegmentBar({ segment, content, onSelect, onLayout }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar} onLayout={onLayout}>
      <View style={styles.tabs}>
        <SegmentedTabs
          options={TITLES}
          selected={segment.title}
          onSelect={(title) => onSelect(SEGMENTS[TITLES.indexOf(title)]!)}
        />
      </View>
      {content && segment.usesBoxScore && <TrailingNotice {...content} />}
      {content && segment.Toolbar && <segment.Toolbar {...content} />}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  bar: { backgroundColor: colours.page },
  tabs: { borderBottomWidth: 1, borderColor: colours.rule },
  notice: { paddingTop: SPACE.gutter, paddingHorizontal: SPACE.gutter },
}));
