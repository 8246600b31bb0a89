import { useEffect, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import type { Column } from '@/format/columns';
import type { BoxRow } from './boxRows';
import { BoxTableRow } from './BoxTableRow';
import { USES_NATIVE_DRIVER } from './pinnedColumn';
import { useBoxLayout } from './useBoxLayout';

interface Props {
  rows: BoxRow[];
  columns: readonly Column[];
  scrollX: Animated.Value;
  onPressPlayer(playerId: number): void;
}

/** Whole rows scroll sideways, so that a row can grow with its name. */
export function BoxTable({ rows, ...rowProps }: Props): ReactNode {
  const { scrollX } = rowProps;
  const layout = useBoxLayout();
  const onScroll = Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
    useNativeDriver: USES_NATIVE_DRIVER,
  });

  // `scrollX` outlives the scroll view, which starts at 0 when it mounts again.
  useEffect(() => scrollX.setValue(0), [scrollX]);

  return (
    <Animated.ScrollView horizontal bounces={false} scrollEventThrottle={1} onScroll={onScroll}>
      <View>
        {rows.map((row) => (
          <BoxTableRow key={row.playerId ?? row.title} row={row} layout={layout} {...rowProps} />
        ))}
      </View>
    </Animated.ScrollView>
  );
}
