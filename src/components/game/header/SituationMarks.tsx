import range from 'lodash/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/format/stats';
import { themedStyles } from '@/hooks/useTheme';

// Each mark keeps its space while it is hidden, so that the score never moves.

const TIMEOUTS_PER_GAME = 7;

interface MarkProps {
  teamName: string;
  visible: boolean | undefined;
}

export function PossessionMark({ teamName, visible }: MarkProps): ReactNode {
  return (
    <View style={useStyles().slot}>
      {visible && (
        <View accessible role="img" aria-label={`${teamName} have the ball`}>
          <Icon name="basketball" size={14} tone="orange" />
        </View>
      )}
    </View>
  );
}

export function BonusMark({ teamName, visible }: MarkProps): ReactNode {
  return (
    <View style={useStyles().slot}>
      {visible && (
        <View accessible role="img" aria-label={`${teamName} are in the bonus`}>
          <Text size={10} weight={600} tone="orange" maxFontSizeMultiplier={1.2}>
            BONUS
          </Text>
        </View>
      )}
    </View>
  );
}

export function TimeoutMarks({
  teamName,
  timeoutsLeft,
}: {
  teamName: string;
  timeoutsLeft: number | undefined;
}): ReactNode {
  const styles = useStyles();
  if (timeoutsLeft === undefined) return <View style={styles.timeouts} />;
  const label = `${teamName}: ${formatCount(timeoutsLeft, 'timeout')} left`;
  return (
    <View accessible role="img" aria-label={label} style={styles.timeouts}>
      {range(TIMEOUTS_PER_GAME).map((index) => (
        <View key={index} style={[styles.dash, index >= timeoutsLeft && styles.usedDash]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  slot: { height: 16, justifyContent: 'center' },
  timeouts: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    height: 8,
  },
  dash: { width: 5, height: 2, backgroundColor: colours.ink },
  usedDash: { backgroundColor: colours.rule },
}));
