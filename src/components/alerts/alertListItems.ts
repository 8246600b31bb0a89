import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import type { Ledger, PastAlert, PendingAlert } from '@/store/ledger';

export type AlertListItem = { key: string } & (
  | { kind: 'heading' }
  | { kind: 'alert'; alert: PendingAlert | PastAlert }
  | { kind: 'more'; hiddenCount: number }
);

function buildSection(heading: string, alerts: (PendingAlert | PastAlert)[]): AlertListItem[] {
  const rows = alerts.map((alert): AlertListItem => ({
    kind: 'alert',
    key: heading + alert.id,
    alert,
  }));
  return rows.length > 0 ? [{ kind: 'heading', key: heading }, ...rows] : [];
}

export function buildAlertListItems(
  { pending, history }: Ledger,
  upcomingLimit: number,
): AlertListItem[] {
  const [held, upcoming] = partition(orderBy(Object.values(pending), 'at'), 'isHeld');
  const pastAlerts = Object.values(history).filter(({ outcome }) => outcome !== 'suppressed');
  const [read, unread] = partition(orderBy(pastAlerts, 'at', 'desc'), 'isRead');
  const [arrived, missed] = partition(read, ({ outcome }) => outcome === 'arrived');
  const hiddenCount = upcoming.length - upcomingLimit;
  return [
    ...buildSection('Unread', unread),
    ...buildSection('Held for Quiet Hours', held),
    ...buildSection('Coming Up', upcoming.slice(0, upcomingLimit)),
    ...(hiddenCount > 0 ? [{ kind: 'more', key: 'more', hiddenCount } as const] : []),
    ...buildSection('Missed', missed),
    ...buildSection('Arrived', arrived),
  ];
}
