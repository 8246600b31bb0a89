import range from 'lodash/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bone, Skeleton } from '@/components/ui/Skeleton';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

export function StatsSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton count={1} style={styles.panel}>
      <Bone width="40%" height={20} />
      {range(8).map((row) => (
        <View key={row} style={styles.row}>
          <Bone width="32%" />
          <Bone width="55%" />
        </View>
      ))}
    </Skeleton>
  );
}

/** For a game opened by a link, before even its teams are known. */
export function GameSkeleton(): ReactNode {
  return (
    <Skeleton count={1} style={useStyles().summary}>
      <Bone width={50} height={50} />
      <Bone width={40} height={24} />
      <Bone width={48} />
      <Bone width={40} height={24} />
      <Bone width={50} height={50} />
    </Skeleton>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  summary: { justifyContent: 'space-between', padding: SPACE.gutter },
  panel: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 24,
    padding: SPACE.gutter,
    borderWidth: 1,
    borderColor: colours.rule,
    borderRadius: RADIUS.table,
  },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
}));
