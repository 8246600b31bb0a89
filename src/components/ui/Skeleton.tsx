import type { ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

const sweep = css.create({
  highlight: {
    animationName: {
      from: { opacity: 0, transform: [{ translateX: '-50%' }] },
      '50%': { opacity: 1 },
      to: { opacity: 0, transform: [{ translateX: '350%' }] },
    },
    animationDuration: 1200,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});

/** A grey bar or, as wide as it is high, a circle. */
export function Bone({
  width,
  height = 12,
}: {
  width: DimensionValue;
  height?: number;
}): ReactNode {
  return <View style={[useStyles().bone, { width, height, borderRadius: height / 2 }]} />;
}

interface Props {
  count: number;
  /** The shape of one real card or row. */
  style: StyleProp<ViewStyle>;
  /** Its bones. */
  children: ReactNode;
}

export function Skeleton({ count, style, children }: Props): ReactNode {
  const styles = useStyles();
  const animated = !useReducedMotion();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.stack}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.shape, style]}>
          {children}
          {animated && <Animated.View style={[styles.highlight, sweep.highlight]} />}
        </View>
      ))}
    </View>
  );
}

/** For any list whose rows are a disc and a line or two of text. */
export function RowsSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton count={7} style={styles.row}>
      <Bone width={44} height={44} />
      <View style={styles.lines}>
        <Bone width="55%" height={14} />
        <Bone width="35%" />
      </View>
      <Bone width={40} />
    </Skeleton>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  stack: { flexShrink: 1, gap: SPACE.gutter, padding: SPACE.gutter, overflow: 'hidden' },
  shape: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: '25%',
    backgroundColor: colours.shimmer,
    boxShadow: `0 0 24px 24px ${colours.shimmer}`,
  },
  bone: { backgroundColor: colours.bone },
  row: { gap: SPACE.gutter, padding: 8 },
  lines: { flex: 1, gap: 8 },
}));
