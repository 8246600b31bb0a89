import { buildAlertListItems } from '@/components/alerts/alertListItems';
import { useLedger } from '@/store/ledger';
import { describeAlert } from './summaries';

/** The past alerts that the Alerts screen lists, in its order. */
export function getListedAlerts() {
  return buildAlertListItems(useLedger.getState(), 0).flatMap((item) => {
    if (item.kind !== 'alert' || !('outcome' in item.alert)) return [];
    return { ...describeAlert(item.alert), hasArrived: item.alert.outcome === 'arrived' };
  });
}
