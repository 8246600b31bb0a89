import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import type { GameReply } from '@league/replies';

interface Props extends Pick<GameReply, 'arena' | 'attendance' | 'officials'> {
  /** Already formatted for the fan's clock. */
  tipTime?: string;
  broadcaster?: string;
}

/** A row for each prop that has a value. It is absent if none has. */
export const GameInfo = memo(function GameInfo(props: Props): ReactNode {
  const { tipTime, broadcaster, arena, attendance, officials } = props;
  const styles = useStyles();
  const allRows = [
    { icon: 'time-outline', label: 'Tip-off', value: tipTime },
    { icon: 'tv-outline', label: 'National TV', value: broadcaster },
    {
      icon: 'location-outline',
      label: 'Arena',
      value: compact([arena?.name, arena?.city]).join(', '),
    },
    { icon: 'people-outline', label: 'Attendance', value: attendance?.toLocaleString('en-US') },
    { icon: 'shirt-outline', label: 'Officials', value: officials?.join(', ') },
  ] as const;
  const rows = allRows.filter(({ value }) => value);
  if (rows.length === 0) return null;

  return (
    <Section title="Game Info">
      {rows.map(({ icon, label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.row, index > 0 && styles.ruled]}
        >
          <Icon name={icon} size={20} tone="secondary" />
          <View style={styles.words}>
            <Text size={12} tone="secondary">
              {label}
            </Text>
            <Text size={16}>{value}</Text>
          </View>
        </View>
      ))}
    </Section>
  );
}, isEqual);

const useStyles = themedStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gutter,
    paddingVertical: 8,
    paddingHorizontal: SPACE.gutter,
  },
  ruled: { borderTopWidth: 1, borderColor: colours.rowRule },
  words: { flex: 1 },
}));
