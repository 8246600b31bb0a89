import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { openExactAlarmSettings } from '@/alerts/askPermission';
import { DeliveryNotice } from '@/components/alerts/DeliveryNotice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { ALERT_TYPE_NAMES } from '@/constants/alertTypes';
import { SPACE } from '@/constants/theme';
import { useVisibleLedger } from '@/hooks/unmasked/useVisibleAlerts';
import { TEAM_ALERT_TYPES } from '@/services/PushGateway';
import { useServices } from '@/services/services';
import { savePrefs, usePrefs } from '@/store/prefs';
import { QuietHoursSettings } from './QuietHoursSettings';
import { TestAlertRow } from './TestAlertRow';

export function AlertSettings(): ReactNode {
  const services = useServices();
  const { alerts, showScores } = usePrefs();
  const heldCount = Object.values(useVisibleLedger().pending).filter(({ isHeld }) => isHeld).length;

  return (
    <View>
      <DeliveryNotice />
      <SectionHeading title="Alerts" />
      <Text size={13} tone="secondary" style={styles.note}>
        For every team you follow. The bell on a team changes them for that team.
      </Text>
      {TEAM_ALERT_TYPES.map((type) => (
        <ToggleRow
          key={type}
          label={ALERT_TYPE_NAMES[type]}
          on={alerts[type]}
          onChange={(on) => savePrefs({ alerts: { ...alerts, [type]: on } })}
        />
      ))}
      <ToggleRow
        label="Show scores in alerts"
        on={showScores}
        onChange={(on) => savePrefs({ showScores: on })}
      />
      <QuietHoursSettings />
      <SettingsRow
        label="Your alerts"
        caption="Coming up, held and arrived"
        value={heldCount > 0 ? `${heldCount} held` : undefined}
        onPress={() => router.navigate('/alerts')}
      />
      <TestAlertRow />
      {services.push && (
        <>
          {services.push.openExactAlarmSettings && (
            <SettingsRow
              label="Deliver on time"
              caption="Allow alarms and reminders, or Android can be an hour late."
              onPress={() => openExactAlarmSettings(services)}
            />
          )}
          <Text size={13} tone="secondary" style={styles.note}>
            {Platform.OS === 'web'
              ? 'A hidden tab gets only what was scheduled ahead: tip-offs, and a reminder when a game should be over. A closed one gets nothing.'
              : 'While Rimlight is closed you get what was scheduled ahead: tip-offs, and a reminder when a game should be over. The rest comes when your phone lets the app check for news.'}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: SPACE.gutter },
});
