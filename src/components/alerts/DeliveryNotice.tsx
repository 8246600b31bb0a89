import type { ComponentProps, ReactNode } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { askPermission, openExactAlarmSettings } from '@/alerts/askPermission';
import { usePermission } from '@/alerts/permission';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/constants/theme';
import type { Permission } from '@/services/PushGateway';
import { useServices, type Services } from '@/services/services';
import { usePrefs } from '@/store/prefs';

type NoticeProps = ComponentProps<typeof Notice>;

function getPermissionNotice(services: Services, permission?: Permission): NoticeProps | undefined {
  const icon = 'notifications-off-outline';
  if (!services.push) {
    return {
      icon,
      message: 'This version sends no notifications. Alerts show while Rimlight is open.',
    };
  }
  if (permission === 'undetermined') {
    return {
      icon,
      message: 'Notifications are not on yet, so alerts show only while Rimlight is open.',
      action: { label: 'Turn on', onPress: () => askPermission(services) },
    };
  }
  if (permission !== 'denied') return undefined;
  // A page cannot open the browser's settings.
  return Platform.OS === 'web'
    ? {
        icon,
        message: "Notifications are blocked. Allow them in your browser's settings for this site.",
      }
    : {
        icon,
        message: 'Notifications are blocked, so alerts show only while Rimlight is open.',
        action: { label: 'Open settings', onPress: () => Linking.openSettings() },
      };
}

function getExactAlarmNotice(services: Services): NoticeProps | undefined {
  if (!services.push?.openExactAlarmSettings) return undefined;
  return {
    icon: 'alarm-outline',
    message: 'Android can deliver alerts up to an hour late.',
    action: { label: 'Deliver on time', onPress: () => openExactAlarmSettings(services) },
  };
}

/** Says why alerts cannot reach the fan on time outside the app, if they cannot. */
export function DeliveryNotice(): ReactNode {
  const services = useServices();
  const permission = usePermission(({ status }) => status);
  const hasOpenedSettings = usePrefs((prefs) => prefs.hasOpenedExactAlarmSettings);
  const notice =
    permission === 'granted' && !hasOpenedSettings
      ? getExactAlarmNotice(services)
      : getPermissionNotice(services, permission);
  return (
    notice && (
      <View style={styles.notice}>
        <Notice {...notice} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: SPACE.gutter },
});
