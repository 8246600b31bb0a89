import keyBy from 'lodash/keyBy';
import omitBy from 'lodash/omitBy';
import type { Ledger, NotificationRecord, PastAlert } from '@/store/ledger';
import { toPastAlert, updateHistory } from './history';
import type { PlannerInput } from './plannerInput';

/** Moves those of `alertIds` that are pending to the history, and deletes their notifications. */
export function recordOutcome(
  ledger: Ledger,
  alertIds: string[],
  outcome: PastAlert['outcome'],
): Ledger {
  const alerts = alertIds.flatMap((id) => ledger.pending[id] ?? []);
  if (alerts.length === 0) return ledger;
  const isIncluded = (id: string): boolean => alertIds.includes(id);
  const pending = omitBy(ledger.pending, ({ id }) => isIncluded(id));
  const notifications = omitBy(ledger.notifications, (record) => record.alertIds.some(isIncluded));
  return updateHistory(
    { ...ledger, pending, notifications },
    alerts.map((alert) => toPastAlert(alert, outcome)),
  );
}

/** The notifications that the gateway accepted, or may have accepted, and does not list. */
export function findDepartedNotifications(
  { notifications }: Ledger,
  pendingIds: string[],
): NotificationRecord[] {
  return Object.values(notifications).filter(
    ({ id, status }) => status !== 'rejected' && !pendingIds.includes(id),
  );
}

/**
 * Records what the gateway has delivered, given the `pendingIds` that it still has. An alert that it
 * has not delivered (a force-stop, a late alarm, no permission) stays pending, to be planned again.
 */
export function recordDeliveries(
  ledger: Ledger,
  pendingIds: string[],
  input: PlannerInput,
): Ledger {
  // The device's clock may have been set back since a delivery.
  const latestTime = Math.max(input.now, input.serverNow);
  // The system discards notifications without permission, and does not say when it was revoked.
  const departed = input.isPermitted ? findDepartedNotifications(ledger, pendingIds) : [];

  let updated = ledger;
  for (const { alertIds, status } of departed.filter(({ at }) => at <= latestTime)) {
    updated = recordOutcome(updated, alertIds, status === 'scheduled' ? 'arrived' : 'unconfirmed');
  }
  const remaining = Object.values(ledger.notifications)
    .filter(({ id }) => pendingIds.includes(id))
    .map((record): NotificationRecord => ({ ...record, status: 'scheduled' }));
  return { ...updated, notifications: keyBy(remaining, 'id') };
}
