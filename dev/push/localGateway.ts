import * as Notifications from 'expo-notifications';
import once from 'lodash/once';
import { Linking, Platform } from 'react-native';
import { ALERT_TYPE_NAMES } from '@/constants/alertTypes';
import {
  ALERT_TYPES,
  type Alert,
  type AlertLink,
  type Permission,
  type PushGateway,
} from '@/services/PushGateway';
import { SECOND } from '@league/calendar';

/** A date nearer than this may be past when the system reads it, and is then dropped or refused. */
const NEAREST_DATE = 2 * SECOND;
/** From this version, exact alarms need a permission. */
const ANDROID_12_API_LEVEL = 31;

/** Creating a channel can reject in Expo Go. Its notifications then use the default channel. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.allSettled(
    ALERT_TYPES.map((type) =>
      Notifications.setNotificationChannelAsync(type, {
        name: ALERT_TYPE_NAMES[type],
        importance: Notifications.AndroidImportance.HIGH,
      }),
    ),
  );
}

async function permissionStatus(): Promise<Permission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android says `denied` before it has ever asked, and `granted` even with notifications off.
  return status === 'denied' && canAskAgain && !granted ? 'undetermined' : status;
}

async function triggerFor(
  { id, type: channelId }: Alert,
  at: number,
): Promise<Notifications.NotificationTriggerInput> {
  if (at - Date.now() >= NEAREST_DATE) {
    // iOS cuts the fraction off a second, which would make the alert early.
    const date = Math.ceil(at / SECOND) * SECOND;
    return { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId };
  }
  // On Android, posting at once leaves a pending notification with the same id in place.
  await Notifications.cancelScheduledNotificationAsync(id);
  if (at > Date.now()) await new Promise((resolve) => setTimeout(resolve, at - Date.now()));
  return { channelId };
}

function onTap(listener: (link: AlertLink) => void): () => void {
  let lastTap: string | undefined;

  function report({ notification: { request, date } }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    // The tap that launched the app can come both as the last response and as an event.
    const tap = `${request.identifier} ${date}`;
    if (tap === lastTap) return;
    lastTap = tap;
    listener(request.content.data?.link as AlertLink);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  const launch = Notifications.getLastNotificationResponse();
  if (launch) report(launch);
  return () => subscription.remove();
}

function openExactAlarmSettings(): Promise<void> {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
    Linking.openSettings(),
  );
}

/** Delivers alerts as the phone's own local notifications. */
export function localGateway(): PushGateway {
  // Android shows no prompt until the app has a channel.
  const channels = once(createChannels);

  // Asked only while the app is in front, where its own banner takes the system's place.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      // Android cannot make a sound without also dropping its banner down.
      shouldPlaySound: Platform.OS === 'ios',
      shouldSetBadge: false,
    }),
  });

  const restrictsAlarms = Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
  return {
    permissionStatus,
    async requestPermission() {
      await channels();
      return (await Notifications.requestPermissionsAsync()).status;
    },
    // Asking for a token would call a push vendor's host.
    getToken: async () => null,
    async schedule(alert, at) {
      const { id, title, body, sound, link } = alert;
      await channels();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound, data: { link } },
        trigger: await triggerFor(alert, at),
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    async pendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    onTap,
    openExactAlarmSettings: restrictsAlarms ? openExactAlarmSettings : undefined,
  };
}
