import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { sendTestAlert } from '@/alerts/testAlert';
import { DeliveryNotice } from '@/components/alerts/DeliveryNotice';
import { Icon } from '@/components/ui/Icon';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { ALERT_TYPE_NAMES } from '@/constants/alertTypes';
import { SPACE } from '@/constants/theme';
import { ALERT_TYPES } from '@/services/PushGateway';
import { useServices } from '@/services/services';
import { useLedger } from '@/store/ledger';
import { savePrefs, usePrefs } from '@/store/prefs';
import { QuietHoursSettings } from './QuietHoursSettings';

const ANDROID_12 = 31;

function ExactAlarmsRow(): ReactNode {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12) return null;
  return (
    <SettingsRow
      label="Deliver on time"
      caption="Allow alarms and reminders, or Android can be an hour late."
      onPress={() =>
        Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
          Linking.openSettings(),
        )
      }
    />
  );
}

export function AlertSettings(): ReactNode {
  const services = useServices();
  const { alerts, showScores } = usePrefs();
  const held = useLedger(({ pending }) => Object.values(pending).filter((a) => a.held).length);

  return (
    <View>
      <DeliveryNotice />
      <SectionHeading title="Alerts" />
      {ALERT_TYPES.map((type) => (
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
        value={held > 0 ? `${held} held` : undefined}
        onPress={() => router.navigate('/alerts')}
      />
      <SettingsRow
        label="Send a test alert"
        trailing={<Icon name="paper-plane-outline" size={20} tone="idle" />}
        onPress={() => sendTestAlert(services)}
      />
      {services.push && (
        <>
          <ExactAlarmsRow />
          <Text size={13} tone="secondary" style={styles.footnote}>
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
  footnote: { paddingTop: SPACE.gutter },
});
