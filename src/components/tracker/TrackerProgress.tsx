import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { DURATION, SPACE } from '@/constants/theme';
import { formatLine, formatOutcome } from '@/format/tracker';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import type { Tracker } from '@/store/trackers';
import type { Progress } from '@league/tracker/progress';
import { ProgressRing } from './ProgressRing';

const OUTCOMES = {
  Hit: { icon: 'checkmark-circle', tone: 'green', fill: 'green' },
  Missed: { icon: 'close-circle', tone: 'red', fill: 'outline' },
} as const;

interface Props {
  tracker: Tracker;
  progress: Progress;
}

export function TrackerProgress({ tracker, progress }: Props): ReactNode {
  const styles = useStyles();
  const { colours } = useTheme();
  const duration = useReducedMotion() ? 0 : DURATION.expand;
  const { stat, target, isProp } = tracker;
  const { value, percent, outcome } = progress;
  const appearance = outcome && OUTCOMES[outcome];
  // Team colours are not used, because green or red would be mistaken for an outcome.
  const colour = colours[appearance?.fill ?? 'ink'];
  const verdict = formatOutcome(progress);
  const fill = {
    width: `${percent}%`,
    backgroundColor: colour,
    transitionProperty: 'width',
    transitionDuration: duration,
  } as const;

  return (
    <View style={styles.progress}>
      <View style={styles.figures}>
        <View style={styles.words}>
          <Text size={28} weight={700} maxFontSizeMultiplier={1.5}>
            {isProp ? `${value}/${target}` : value}
          </Text>
          <Text size={16} tone="secondary" style={styles.stat}>
            {stat}
          </Text>
          {verdict && (
            <View style={styles.verdict}>
              {appearance && <Icon name={appearance.icon} size={18} tone={appearance.tone} />}
              <Text size={16} weight={500} tone={appearance?.tone} maxFontSizeMultiplier={1.4}>
                {verdict}
              </Text>
            </View>
          )}
        </View>
        {isProp && (
          <View
            accessible
            role="progressbar"
            aria-label={formatLine(tracker)}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <Animated.View style={[styles.bar, fill]} />
          </View>
        )}
      </View>
      {isProp && <ProgressRing percent={percent} colour={colour} duration={duration} />}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gutter },
  figures: { flex: 1, gap: 4 },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  stat: { flexGrow: 1 },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  track: { borderRadius: 4, backgroundColor: colours.rule },
  bar: { height: 8, borderRadius: 4 },
}));
