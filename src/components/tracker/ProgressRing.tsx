import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgressBase } from 'react-native-circular-progress-indicator';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';

// The ring makes Reanimated log a deprecation on every render, in release builds too.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const STROKE = 5;

interface Props {
  percent: number;
  colour: string;
  duration: number;
}

/** Screen readers pass over it, since the bar beside it tells them the same. */
export function ProgressRing({ percent, colour, duration }: Props): ReactNode {
  const { colours } = useTheme();
  const [firstPercent] = useState(percent);
  return (
    <View aria-hidden style={styles.ring}>
      <CircularProgressBase
        initialValue={firstPercent}
        value={percent}
        radius={27}
        duration={duration}
        activeStrokeColor={colour}
        activeStrokeWidth={STROKE}
        inActiveStrokeColor={colours.rule}
        inActiveStrokeWidth={STROKE}
      />
      {/* Not a child of the ring, which centres those with a style that React Native has dropped. */}
      <Text size={13} weight={500} allowFontScaling={false} style={styles.percent}>
        {percent}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  percent: { position: 'absolute' },
});
