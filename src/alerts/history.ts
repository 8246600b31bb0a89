import keyBy from 'lodash/keyBy';
import omitBy from 'lodash/omitBy';
import type { Ledger, PastAlert, PendingAlert } from '@/store/ledger';
import { DAY } from '@league/calendar';
import type { PlannerInput } from './plannerInput';

const RETENTION_PERIOD = 14 * DAY;

/**
 * Returns the past alert with this id, unless it was missed. A missed result is returned, because
 * its row has told the fan that the game is over.
 */
export function getSentAlert({ history }: Ledger, id: string): PastAlert | undefined {
  const alert = history[id];
  return alert?.outcome === 'missed' && alert.event.kind !== 'result' ? undefined : alert;
}

/** Adds `alerts` to the history, or replaces those with their ids. */
export function updateHistory(ledger: Ledger, alerts: readonly PastAlert[]): Ledger {
  if (alerts.length === 0) return ledger;
  return { ...ledger, history: { ...ledger.history, ...keyBy(alerts, 'id') } };
}

export function toPastAlert(alert: PendingAlert, outcome: PastAlert['outcome']): PastAlert {
  const { isHeld, ...fields } = alert;
  return { ...fields, outcome, isRead: false };
}

/** Both clocks must agree that an alert has expired, so that setting one forward deletes nothing. */
export function deleteExpiredAlerts(ledger: Ledger, input: PlannerInput): Ledger {
  const { now, serverNow, syncedAt } = input;
  if (syncedAt === undefined) return ledger;
  const cutoff = syncedAt + Math.min(serverNow - now, 0) - RETENTION_PERIOD;
  const { history, dropped } = ledger;
  const times = [...Object.values(history).map(({ at }) => at), ...Object.values(dropped)];
  if (times.every((at) => at >= cutoff)) return ledger;
  return {
    ...ledger,
    history: omitBy(history, ({ at }) => at < cutoff),
    dropped: omitBy(dropped, (at) => at < cutoff),
  };
}
