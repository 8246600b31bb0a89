import type { Ledger, LedgerAlert, PastAlert } from '@/store/ledger';
import { updateHistory } from './history';
import { getAlertLink } from './wording';

export function linksTo({ event }: LedgerAlert, pathname: string | undefined): boolean {
  return getAlertLink(event).split('?')[0] === pathname;
}

/** Records what became of the banner of `alerts`, for those that the gateway has not shown. */
export function confirmOutcome(
  ledger: Ledger,
  alerts: readonly LedgerAlert[],
  outcome: 'arrived' | 'suppressed',
): Ledger {
  const confirmedAlerts = alerts.flatMap(({ id, at }): PastAlert[] => {
    const alert = ledger.history[id];
    return alert?.at === at && alert.outcome === 'unconfirmed' ? [{ ...alert, outcome }] : [];
  });
  return updateHistory(ledger, confirmedAlerts);
}

export function markAlertsRead(ledger: Ledger, isSelected: (alert: PastAlert) => boolean): Ledger {
  const readAlerts = Object.values(ledger.history)
    .filter((alert) => !alert.isRead && isSelected(alert))
    .map((alert) => ({ ...alert, isRead: true }));
  return updateHistory(ledger, readAlerts);
}

export function countUnreadAlerts({ history }: Ledger): number {
  return Object.values(history).filter(({ isRead }) => !isRead).length;
}
