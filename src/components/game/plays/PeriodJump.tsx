import range from 'lodash/range';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { periodTitle } from '@/format/stats';
import { themedStyles } from '@/hooks/useTheme';
import { periodName } from '@league/clock';
import type { SegmentProps } from '../segmentTypes';

/**
 * A jump starts the list at that period. Scrolling there would take seconds, because a virtualized
 * list has to measure every row on the way.
 */
export function PeriodJump({ detail, view }: SegmentProps): ReactNode {
  const styles = useStyles();
  const lastPeriod = detail.plays.at(-1)?.period ?? 1;

  function jumpToPeriod(period: number): void {
    view.setTopPeriod(period < lastPeriod ? period : undefined);
    view.scrollToSegment();
  }

  return (
    <View style={styles.toolbar}>
      <Text size={13} tone="secondary" maxFontSizeMultiplier={1.4}>
        Jump to
      </Text>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {range(1, lastPeriod + 1).map((period) => {
          const isAtTop = period === view.topPeriod;
          return (
            <Touchable
              key={period}
              repeatable
              aria-label={`Jump to the ${periodTitle(period)}`}
              onPress={() => jumpToPeriod(period)}
              style={styles.target}
            >
              <View style={[styles.pill, isAtTop && styles.filledPill]}>
                <Text weight={500} tone={isAtTop ? 'page' : 'ink'} maxFontSizeMultiplier={1.4}>
                  {periodName(period)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: SPACE.gutter,
    borderBottomWidth: 1,
    borderColor: colours.rowRule,
  },
  target: { justifyContent: 'center', paddingHorizontal: 3 },
  pill: {
    alignItems: 'center',
    minWidth: 40,
    paddingVertical: 4,
    paddingHorizontal: 8,
    borderRadius: RADIUS.date,
    backgroundColor: colours.card,
  },
  filledPill: { backgroundColor: colours.ink },
}));
