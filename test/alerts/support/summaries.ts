import { formatAlert } from '@/alerts/wording';
import type { Alert } from '@/services/PushGateway';
import { useDevice } from '@/store/device';
import { useLedger, type LedgerAlert } from '@/store/ledger';
import { usePrefs } from '@/store/prefs';
import { useVisible } from '@/store/spoilers/visible';
import type { RecordedAlert } from '@test/standIns/RecordingGateway';

export function getWordingContext() {
  return {
    prefs: usePrefs.getState(),
    clock: useDevice.getState().clock,
    cover: useVisible.getState().cover,
  };
}

export function describeAlert(alert: LedgerAlert) {
  return { id: alert.id, type: alert.type, ...formatAlert(alert, getWordingContext()) };
}

/** A gateway is not told which alerts a summary covers, so tests attach them as `members`. */
export function attachSummaryMembers(alert: Alert) {
  const { notifications, pending } = useLedger.getState();
  const alertIds = notifications[alert.id]?.alertIds ?? [];
  if (alertIds.length <= 1) return alert;
  return { ...alert, members: alertIds.map((id) => describeAlert(pending[id])) };
}

/** Replaces each summary with the alerts that it covers. */
export function expandSummaries(alerts: (RecordedAlert & { members?: Alert[] })[]) {
  return alerts.flatMap<RecordedAlert>(
    ({ members, ...alert }) => members?.map((member) => ({ ...alert, ...member })) ?? alert,
  );
}
