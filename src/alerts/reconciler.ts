import memoize from 'lodash/memoize';
import type { PushGateway } from '@/services/PushGateway';
import type { Services } from '@/services/services';
import { useDevice } from '@/store/device';
import { useLedger, type Ledger, type PendingAlert } from '@/store/ledger';
import { dismissAllBanners, queueBanners } from './banners';
import { findDepartedNotifications, recordDeliveries, recordOutcome } from './deliveries';
import { cancelOutdated, rescheduleAll, scheduleMissing } from './gatewaySync';
import { deleteExpiredAlerts } from './history';
import { planNotifications } from './notifications';
import { usePermission } from './permission';
import { planAlerts } from './planner';
import { isRecent, type PlannerInput } from './plannerInput';
import { isQuiet } from './quietHours';
import { hasTriedServerRecently, isFanDataLoaded, readPlannerInput } from './readPlannerInput';
import { saveLedger } from './saveLedger';

function listDueAlerts({ pending }: Ledger, now: number): PendingAlert[] {
  return Object.values(pending).filter(({ at }) => at <= now);
}

/** Excludes alerts whose timer ran late, as it does when a computer sleeps with the page open. */
function listJustDueAlerts(ledger: Ledger, { now, prefs, clock }: PlannerInput): PendingAlert[] {
  if (isQuiet(now, prefs, clock.zone)) return [];
  return listDueAlerts(ledger, now).filter(({ at }) => isRecent(at, now));
}

/** The outcome becomes `arrived` when the banner is shown. */
function recordQueuedBanners(ledger: Ledger, alerts: PendingAlert[]): Ledger {
  const alertIds = alerts.map(({ id }) => id);
  return recordOutcome(ledger, alertIds, 'unconfirmed');
}

/**
 * A future notification that the gateway no longer has was either lost, or delivered before the
 * device's clock was set back. Only the server's clock can tell which.
 */
function isAwaitingServerTime(ledger: Ledger, pendingIds: string[], now: number): boolean {
  const departed = findDepartedNotifications(ledger, pendingIds);
  return departed.some(({ at }) => at > now) && !hasTriedServerRecently(now);
}

/** Makes the gateway, the ledger and the banner queue match the plan, one pass at a time. */
export class Reconciler {
  private queue = Promise.resolve();
  private nextPass?: Promise<void>;
  /** Whether the permission or the gateway's alarms may have changed unobserved. */
  private needsResync = true;

  constructor(private readonly gateway: PushGateway | undefined) {}

  /** Calls made before a pass begins share it. No method of this class rejects. */
  reconcile(): Promise<void> {
    this.nextPass ??= this.enqueue(() => {
      this.nextPass = undefined;
      return this.runPass();
    });
    return this.nextPass;
  }

  /** A pass that also reads the permission and schedules every notification again. */
  resync(): Promise<void> {
    this.needsResync = true;
    return this.reconcile();
  }

  /** Edits the ledger between passes. */
  updateLedger(update: (ledger: Ledger) => Ledger): Promise<void> {
    return this.enqueue(async () => {
      if (useLedger.isLoaded()) await saveLedger(update(useLedger.getState()));
    });
  }

  clear(): Promise<void> {
    return this.enqueue(async () => {
      dismissAllBanners();
      await useLedger.reset();
      await this.cancelUnrecorded(await this.queryGateway());
    });
  }

  private enqueue(task: () => Promise<void>): Promise<void> {
    this.queue = this.queue.then(task).catch((error: unknown) => {
      this.needsResync = true;
      console.warn('Reconciling alerts failed.', error);
    });
    return this.queue;
  }

  /** Updates `usePermission`, and returns the ids of the gateway's pending notifications. */
  private async queryGateway(): Promise<string[]> {
    usePermission.setState({ status: await this.gateway?.permissionStatus() });
    return (await this.gateway?.pendingIds()) ?? [];
  }

  /** A late alarm whose alert is already in the history would repeat it. */
  private async cancelUnrecorded(pendingIds: string[]): Promise<void> {
    const { notifications } = useLedger.getState();
    const unrecordedIds = pendingIds.filter((id) => !(id in notifications));
    await Promise.all(unrecordedIds.map((id) => this.gateway?.cancel(id)));
  }

  private async runPass(): Promise<void> {
    const isResync = this.needsResync;
    // In the background the gateway delivers on its own, possibly late, until the next resync.
    if (!isResync && !useDevice.getState().foreground) return;
    this.needsResync = false;

    const startedAt = Date.now();
    if (!isResync && listDueAlerts(useLedger.getState(), startedAt).length === 0) {
      if (!isFanDataLoaded()) return;
      return this.applyPlan(useLedger.getState(), readPlannerInput(startedAt));
    }

    const pendingIds = await this.queryGateway();
    const input = readPlannerInput(Date.now());
    const ledger = useLedger.getState();
    if (!isFanDataLoaded() || (isResync && isAwaitingServerTime(ledger, pendingIds, input.now))) {
      this.needsResync = true;
      return;
    }
    await this.cancelUnrecorded(pendingIds);

    const bannerAlerts = isResync ? [] : listJustDueAlerts(ledger, input);
    const settled = recordQueuedBanners(recordDeliveries(ledger, pendingIds, input), bannerAlerts);
    await saveLedger(settled);
    queueBanners(bannerAlerts);
    await this.applyPlan(settled, input, isResync);
  }

  private async applyPlan(ledger: Ledger, input: PlannerInput, isResync = false): Promise<void> {
    const { gateway } = this;
    const { foreground } = useDevice.getState();
    // With no way to show them, due alerts wait in the ledger for the app to open.
    const canShowAlerts = input.isPermitted || foreground;
    let planned = canShowAlerts ? planAlerts(input, deleteExpiredAlerts(ledger, input)) : ledger;
    const bannerAlerts = foreground ? listDueAlerts(planned, input.now) : [];

    if (gateway) {
      const hasExactAlarms =
        !gateway.openExactAlarmSettings || input.prefs.hasOpenedExactAlarmSettings;
      const expected = planNotifications(planned, input, hasExactAlarms);
      const notifications = await cancelOutdated(gateway, ledger, expected);
      const unchanged = expected.filter(({ id }) => id in notifications);
      if (isResync) await rescheduleAll(gateway, unchanged);
      planned = await scheduleMissing(gateway, { ...planned, notifications }, expected, input.now);
    }
    await saveLedger(recordQueuedBanners(planned, bannerAlerts));
    queueBanners(bannerAlerts);
  }
}

/** One for each run of the app, shared by the screens and the background task. */
export const getReconciler = memoize(({ push }: Services) => new Reconciler(push));
