import { useLedger } from '@/store/ledger';
import { REMINDER_BODY } from '../support/alertBodies';
import { expandSummaries } from '../support/summaries';
import type { Simulation } from './steps';

/** Throws if an alert is listed as arrived although neither the gateway nor a banner showed it. */
export class ArrivalChecker {
  constructor(private readonly simulation: Simulation) {}

  checkDeliveries() {
    const { gateway, app } = this.simulation;
    const shownAlerts = [...expandSummaries(gateway.delivered), ...app.banners.shownAlerts];
    for (const alert of Object.values(useLedger.getState().history)) {
      const isReminder = alert.event.kind === 'reminder';
      const wasShown = shownAlerts.some(
        ({ id, at, body }) =>
          id === alert.id && at >= alert.at && (body === REMINDER_BODY) === isReminder,
      );
      if (alert.outcome === 'arrived' && !wasShown) {
        throw new Error(`Listed as arrived but never shown: ${JSON.stringify(alert)}`);
      }
    }
  }
}
