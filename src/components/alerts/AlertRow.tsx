import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { formatDay, formatWallTime } from '@/format/time';
import { themedStyles } from '@/hooks/useTheme';
import { useDevice, useLocalClock } from '@/store/device';
import type { PendingAlert, SentAlert } from '@/store/ledger';
import { daysBetween, wallTime } from '@league/calendar';
import { AlertSummary } from './AlertSummary';

const NEAR_DAYS = ['Yesterday', 'Today', 'Tomorrow'];

export function AlertRow({ alert }: { alert: PendingAlert | SentAlert }): ReactNode {
  const styles = useStyles();
  const clock = useLocalClock();
  const today = useDevice((device) => device.today);
  const { date, time } = wallTime(alert.at, clock.zone);
  const held = 'held' in alert && alert.held;
  // The result usually takes the reminder's place before its time comes.
  const awaitsResult = 'held' in alert && !held && alert.reminder !== undefined;

  return (
    <Touchable testID="alert-row" onPress={() => router.navigate(alert.link)} style={styles.row}>
      <AlertSummary
        teamId={alert.teamId}
        title={alert.title}
        body={awaitsResult ? 'When the game is over' : alert.body}
      />
      <View style={styles.when}>
        <Text weight={500} tone={held ? 'orange' : 'ink'} align="right">
          {held && 'Until '}
          {awaitsResult && 'By '}
          {formatWallTime(time, clock)}
        </Text>
        <Text size={12} tone="secondary" align="right">
          {NEAR_DAYS[daysBetween(today, date) + 1] ?? formatDay(date, today)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gutter,
    paddingVertical: SPACE.gutter,
    borderBottomWidth: 1,
    borderColor: colours.rowRule,
  },
  when: { maxWidth: '35%' },
}));
