import { str as crc32 } from 'crc-32';
import partition from 'lodash/partition';
import type { Alert } from '@/services/PushGateway';
import type { Ledger, NotificationRecord } from '@/store/ledger';
import { formatGroup, groupAlerts } from './alertGroups';
import type { PlannerInput } from './plannerInput';
import { isShortlyBeforeQuiet } from './quietHours';

/** iOS keeps 64. */
const MAX_PENDING_NOTIFICATIONS = 60;
const MAX_INEXACT_DELAY_MINUTES = 60;

export interface PlannedNotification extends Omit<NotificationRecord, 'status'> {
  content: Alert;
}

/** What the gateway should have for the `pending` alerts, which must be sorted by time. */
export function planNotifications(
  { pending }: Ledger,
  input: PlannerInput,
  hasExactAlarms: boolean,
): PlannedNotification[] {
  const { now, prefs, clock, isPermitted } = input;
  if (!isPermitted) return [];

  const mayArriveInQuiet = (at: number): boolean =>
    !hasExactAlarms &&
    at > now &&
    isShortlyBeforeQuiet(at, MAX_INEXACT_DELAY_MINUTES, prefs, clock.zone);

  const [dueGroups, futureGroups] = partition(
    groupAlerts(Object.values(pending)),
    ([{ at }]) => at <= now,
  );
  const groups = [...dueGroups, ...futureGroups.slice(0, MAX_PENDING_NOTIFICATIONS)];
  return groups.map((group, index) => {
    const [{ type, at, id: firstAlertId }] = group;
    const id = group.length === 1 ? firstAlertId : `summary:${at}`;
    const isFirstAtInstant = groups[index - 1]?.[0].at !== at;
    const sound = isFirstAtInstant && !mayArriveInQuiet(at);
    const content = { id, type, sound, ...formatGroup(group, input) };
    const alertIds = group.map((alert) => alert.id);
    return { id, at, alertIds, checksum: crc32(JSON.stringify([content, at, alertIds])), content };
  });
}
