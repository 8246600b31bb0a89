import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { formatCount } from '@/format/stats';
import { themedStyles } from '@/hooks/useTheme';
import { buildPlayLog } from '@league/playLog';
import type { SegmentProps } from '../segmentTypes';
import { selectPlays } from './playRows';

export function NewPlaysButton(props: SegmentProps): ReactNode {
  const styles = useStyles();
  const withheldRows = buildPlayLog(selectPlays(props).withheld);
  const rowCount = withheldRows.filter(({ kind }) => kind !== 'period').length;
  if (rowCount === 0) return null;
  return (
    <Touchable onPress={props.view.scrollToSegment} style={styles.target}>
      <View style={styles.pill}>
        <Icon name="arrow-up" size={16} tone="page" />
        <Text weight={500} tone="page">
          {formatCount(rowCount, 'new play')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  target: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.sheet,
    backgroundColor: colours.ink,
  },
}));
