import type {
  NotificationContentInput,
  NotificationHandler,
  NotificationResponse,
} from 'expo-notifications';
import sortBy from 'lodash/sortBy';
import { Platform } from 'react-native';
import type { Permission } from '@/services/PushGateway';

// A fake of expo-notifications that reproduces the platform behaviour listed in docs/alerts.md.

const IOS_PENDING_LIMIT = 64;
export const DEFAULT_CHANNEL_ID = 'default';

interface NotificationRequest {
  identifier: string;
  content: NotificationContentInput;
  trigger: { date?: number; channelId?: string };
}

type PostedNotification = NotificationRequest & { at: number; channelId: string };
type ScheduledNotification = NotificationRequest & {
  timer: ReturnType<typeof setTimeout>;
  isExact: boolean;
};
type ResponseListener = (response: NotificationResponse) => void;

/** The operating system's notification state. */
export class NotificationSystem {
  permission: Permission = 'granted';
  promptAnswer: Permission = 'granted';
  /** Android's per-app setting, which is independent of `permission`. */
  areNotificationsEnabled = true;
  /** False in Expo Go, where creating a channel can reject. */
  canCreateChannels = true;
  /** Android reads this when an alarm is set, and not when it is due. */
  allowsExactAlarms = true;
  promptCount = 0;
  handler?: NotificationHandler;
  lastResponse: NotificationResponse | null = null;
  readonly channelIds = new Set<string>();
  readonly scheduled = new Map<string, ScheduledNotification>();
  readonly posted: PostedNotification[] = [];
  readonly dismissedIds: string[] = [];
  readonly listeners = new Set<ResponseListener>();

  postNotification(request: NotificationRequest) {
    if (this.permission !== 'granted') return;
    const { channelId: requestedId = '' } = request.trigger;
    const channelId = this.channelIds.has(requestedId) ? requestedId : DEFAULT_CHANNEL_ID;
    this.posted.push({ ...request, at: Date.now(), channelId });
  }

  addScheduled(request: NotificationRequest, delayMs: number) {
    const timer = setTimeout(() => {
      this.scheduled.delete(request.identifier);
      this.postNotification(request);
    }, delayMs);
    this.scheduled.set(request.identifier, { ...request, timer, isExact: this.allowsExactAlarms });
  }

  removeScheduled(identifier: string) {
    clearTimeout(this.scheduled.get(identifier)?.timer);
    this.scheduled.delete(identifier);
  }

  /** Scheduled notifications stay listed but never fire, as after an Android force-stop. */
  disarmAlarms() {
    this.scheduled.forEach(({ timer }) => clearTimeout(timer));
  }

  tapNotification({ at, ...request }: PostedNotification) {
    const response = { notification: { request, date: at } } as NotificationResponse;
    this.lastResponse = response;
    this.listeners.forEach((listener) => listener(response));
  }
}

let system = new NotificationSystem();

export function resetNotificationSystem() {
  system = new NotificationSystem();
  return system;
}

function scheduleOnIos(request: NotificationRequest) {
  const { date } = request.trigger;
  system.removeScheduled(request.identifier);
  if (date === undefined) return system.postNotification(request);

  const delayMs = Math.floor(date / 1000) * 1000 - Date.now();
  if (delayMs <= 0) throw new Error(`trigger.date ${date} is not in the future.`);
  system.addScheduled(request, delayMs);
  const overflow = sortBy([...system.scheduled.values()], 'trigger.date').slice(IOS_PENDING_LIMIT);
  overflow.forEach(({ identifier }) => system.removeScheduled(identifier));
}

function scheduleOnAndroid(request: NotificationRequest) {
  const { date } = request.trigger;
  // Posting immediately leaves a scheduled notification with the same identifier in place.
  if (date === undefined) return system.postNotification(request);

  system.removeScheduled(request.identifier);
  // A past date is dropped without an error.
  if (date > Date.now()) system.addScheduled(request, date - Date.now());
}

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export async function scheduleNotificationAsync(request: NotificationRequest) {
  if (Platform.OS === 'ios') scheduleOnIos(request);
  else scheduleOnAndroid(request);
}

export async function cancelScheduledNotificationAsync(identifier: string) {
  system.removeScheduled(identifier);
}

export async function dismissNotificationAsync(identifier: string) {
  system.dismissedIds.push(identifier);
}

export async function getAllScheduledNotificationsAsync() {
  return [...system.scheduled.values()];
}

export async function setNotificationChannelAsync(channelId: string) {
  if (!system.canCreateChannels) throw new Error('canCreateChannels is false.');
  system.channelIds.add(channelId);
}

export async function getPermissionsAsync() {
  const { permission, areNotificationsEnabled } = system;
  const granted = permission === 'granted';
  const androidStatus = granted && areNotificationsEnabled ? 'granted' : 'denied';
  const status = Platform.OS === 'ios' ? permission : androidStatus;
  return { status, granted, canAskAgain: permission !== 'denied' };
}

export function requestPermissionsAsync() {
  // Android shows no prompt until the app has a channel. Expo Go has channels of its own.
  const hasChannel = system.channelIds.size > 0 || !system.canCreateChannels;
  if ((Platform.OS === 'ios' || hasChannel) && system.permission === 'undetermined') {
    system.promptCount += 1;
    system.permission = system.promptAnswer;
  }
  return getPermissionsAsync();
}

export function setNotificationHandler(handler: NotificationHandler) {
  system.handler = handler;
}

export function getLastNotificationResponse() {
  return system.lastResponse;
}

export function clearLastNotificationResponse() {
  system.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener: ResponseListener) {
  system.listeners.add(listener);
  return { remove: () => system.listeners.delete(listener) };
}
