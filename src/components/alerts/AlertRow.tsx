import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatAlert } from '@/alerts/wording';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { formatDay, formatWallTime } from '@/format/time';
import { useWordingContext } from '@/hooks/unmasked/useVisibleAlerts';
import { themedStyles } from '@/hooks/useTheme';
import { useDevice, useLocalClock } from '@/store/device';
import type { PastAlert, PendingAlert } from '@/store/ledger';
import { daysBetween, wallTime } from '@league/calendar';
import { AlertText } from './AlertText';

const NEAR_DAYS = ['Yesterday', 'Today', 'Tomorrow'];

const TIME_PREFIXES = { held: 'Until ', awaitingResult: 'By ', missed: 'Missed · ', plain: '' };

function getRowState(alert: PendingAlert | PastAlert): keyof typeof TIME_PREFIXES {
  if ('outcome' in alert) return alert.outcome === 'arrived' ? 'plain' : 'missed';
  if (alert.isHeld) return 'held';
  // The result usually replaces a reminder before it is due.
  return alert.event.kind === 'reminder' ? 'awaitingResult' : 'plain';
}

export function AlertRow({ alert }: { alert: PendingAlert | PastAlert }): ReactNode {
  const styles = useStyles();
  const clock = useLocalClock();
  const today = useDevice((device) => device.today);
  const { title, body, link } = formatAlert(alert, useWordingContext());
  const { date, time } = wallTime(alert.at, clock.zone);
  const state = getRowState(alert);
  const timeTone = state === 'held' || state === 'missed' ? 'orange' : 'ink';

  return (
    <Touchable testID="alert-row" onPress={() => router.navigate(link)} style={styles.row}>
      <AlertText
        teamId={alert.teamId}
        title={title}
        body={state === 'awaitingResult' ? 'When the game is over' : body}
      />
      <View style={styles.when}>
        <Text weight={500} tone={timeTone} align="right">
          {TIME_PREFIXES[state] + formatWallTime(time, clock)}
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
