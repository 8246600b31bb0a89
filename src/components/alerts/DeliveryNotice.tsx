import type { ComponentProps, ReactNode } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { askPermission } from '@/alerts/askPermission';
import { usePermission } from '@/alerts/permission';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/constants/theme';
import type { Permission } from '@/services/PushGateway';
import { useServices, type Services } from '@/services/services';

type Obstacle = Omit<ComponentProps<typeof Notice>, 'icon'>;

function obstacleOf(services: Services, permission?: Permission): Obstacle | undefined {
  if (!services.push) {
    return { message: 'This version sends no notifications. Alerts show while Rimlight is open.' };
  }
  if (permission === 'undetermined') {
    return {
      message: 'Notifications are not on yet, so alerts show only while Rimlight is open.',
      action: { label: 'Turn on', onPress: () => askPermission(services) },
    };
  }
  if (permission !== 'denied') return undefined;
  // A page cannot open the browser's settings.
  return Platform.OS === 'web'
    ? { message: "Notifications are blocked. Allow them in your browser's settings for this site." }
    : {
        message: 'Notifications are blocked, so alerts show only while Rimlight is open.',
        action: { label: 'Open settings', onPress: () => Linking.openSettings() },
      };
}

/** Says why alerts cannot reach the fan outside the app, if they cannot. */
export function DeliveryNotice(): ReactNode {
  const permission = usePermission(({ status }) => status);
  const obstacle = obstacleOf(useServices(), permission);
  return (
    obstacle && (
      <View style={styles.notice}>
        <Notice icon="notifications-off-outline" {...obstacle} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: SPACE.gutter },
});
