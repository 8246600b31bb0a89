import times from 'lodash/times';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bone, Skeleton } from '@/components/ui/Skeleton';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { PORTRAIT_SIZE } from './PlayerProfile';

export function StatGridBones(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {times(4, (index) => (
        <View key={index} style={styles.cell}>
          <Bone width={40} height={20} />
          <Bone width={24} height={10} />
        </View>
      ))}
    </View>
  );
}

export function PlayerSkeleton(): ReactNode {
  return (
    <Skeleton count={1} style={useStyles().page}>
      <Bone width={PORTRAIT_SIZE} height={PORTRAIT_SIZE} />
      <Bone width={180} height={26} />
      <Bone width={120} height={16} />
      <StatGridBones />
      <StatGridBones />
    </Skeleton>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  page: { flexDirection: 'column', gap: SPACE.section },
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    paddingVertical: SPACE.section,
    borderRadius: RADIUS.card,
    backgroundColor: colours.card,
  },
  cell: { flex: 1, alignItems: 'center', gap: 8 },
}));
