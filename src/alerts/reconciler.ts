import memoize from 'lodash/memoize';
import type { PushGateway } from '@/services/PushGateway';
import type { Services } from '@/services/services';
import { useDevice } from '@/store/device';
import { useLedger, type Ledger, type LedgerEntry } from '@/store/ledger';
import { dismissBanners, queueBanners } from './banners';
import { audit, dueBy, forgetOld, isSameLedger, markSent, missingFrom } from './bookkeeping';
import type { Facts } from './facts';
import { Outbox } from './outbox';
import { usePermission } from './permission';
import { plan } from './planner';
import { isQuiet } from './quietHours';
import { hasJustTriedServer, isFanDataLoaded, readFacts } from './readFacts';

/** What did not reach storage did not happen, or a restart would send it again. */
async function record(ledger: Ledger): Promise<boolean> {
  const before = useLedger.getState();
  if (isSameLedger(before, ledger) || (await useLedger.save(ledger))) return true;
  useLedger.setState(before);
  return false;
}

/** When false, a pass would mark alerts as sent that neither gateway nor banner has shown. */
function canDeliverAlerts(): boolean {
  return usePermission.getState().status === 'granted' || useDevice.getState().foreground;
}

/**
 * Makes the gateway match the plan, one pass at a time. A pass cancels, then writes the ledger,
 * then schedules, so being killed between any two steps can lose an alert but never repeat one.
 */
export class Reconciler {
  private readonly outbox: Outbox;
  private queue = Promise.resolve();
  private nextPass?: Promise<void>;
  /** Whether the gateway may have changed without the app seeing it. */
  private wasAway = true;
  /** The alerts that the in-app banner has shown. */
  private readonly shown = new Set<string>();

  constructor(private readonly gateway: PushGateway | undefined) {
    this.outbox = new Outbox(gateway);
  }

  /** Calls made before a pass begins share it. Like all here, it never rejects. */
  reconcile(): Promise<void> {
    this.nextPass ??= this.enqueue(() => {
      this.nextPass = undefined;
      return this.wasAway ? this.catchUp() : this.keepUp();
    });
    return this.nextPass;
  }

  /** A pass that first asks the gateway for the permission and for what it still holds. */
  wake(): Promise<void> {
    this.wasAway = true;
    return this.reconcile();
  }

  /** Sends an alert that no rule raised. */
  post(alert: LedgerEntry): Promise<void> {
    return this.enqueue(async () => {
      const ledger = useLedger.getState();
      if (!(await record({ ...ledger, sent: { ...ledger.sent, [alert.id]: alert } }))) return;
      this.show([alert]);
      if (usePermission.getState().status === 'granted') await this.outbox.schedule([alert]);
    });
  }

  clear(): Promise<void> {
    return this.enqueue(async () => {
      dismissBanners();
      await useLedger.reset();
      await this.outbox.survey();
      await this.outbox.cancel(() => true);
    });
  }

  private enqueue(work: () => Promise<void>): Promise<void> {
    this.queue = this.queue.then(work).catch((error: unknown) => {
      this.wasAway = true;
      console.warn('Alerts could not be brought up to date.', error);
    });
    return this.queue;
  }

  private readFacts(): Facts | undefined {
    return isFanDataLoaded() && canDeliverAlerts() ? readFacts() : undefined;
  }

  private async keepUp(): Promise<void> {
    const facts = this.readFacts();
    if (!facts) return;
    const ledger = useLedger.getState();
    const arrived = dueBy(ledger, facts.now);
    // A computer that slept with the page open can wake in quiet hours.
    const quiet = isQuiet(facts.now, facts.prefs, facts.clock.zone);
    await this.apply(facts, markSent(ledger, arrived), quiet ? [] : arrived);
  }

  private async catchUp(): Promise<void> {
    this.wasAway = false;
    usePermission.setState({ status: await this.gateway?.permissionStatus() });
    const ids = await this.outbox.survey();
    // An alarm that is running late would repeat what the banner has already said.
    await this.outbox.cancel((id) => this.wasShown(id));
    const waiting = new Set(ids.filter((id) => !this.wasShown(id)));

    const facts = this.readFacts();
    const ledger = useLedger.getState();
    // Only the server's clock tells an alert that was lost from one that came before a clock change.
    const needsServer = facts && missingFrom(waiting, ledger, facts.now).length > 0;
    if (!facts || (needsServer && !hasJustTriedServer(facts.now))) this.wasAway = true;
    else await this.apply(facts, audit(ledger, waiting, facts), []);
  }

  private async apply(facts: Facts, settled: Ledger, arrived: LedgerEntry[]): Promise<void> {
    const planned = plan(facts, forgetOld(settled, facts));
    const dueNow = dueBy(planned, facts.now);
    const expected = facts.permitted ? planned.pending : {};

    await this.outbox.cancel((id) => {
      const scheduled = settled.pending[id];
      return scheduled ? scheduled.at !== expected[id]?.at : !(id in settled.sent);
    });
    if (!(await record(markSent(planned, dueNow)))) return;
    this.show([...arrived, ...dueNow]);
    await this.outbox.schedule(Object.values(expected));
  }

  private show(alerts: readonly LedgerEntry[]): void {
    if (!useDevice.getState().foreground) return;
    for (const { id } of alerts) this.shown.add(id);
    queueBanners(alerts.map(({ id }) => id));
  }

  private wasShown(id: string): boolean {
    return this.shown.has(id) && !(id in useLedger.getState().pending);
  }
}

/** One for each run of the app, shared by the screens and the background task. */
export const reconcilerOf = memoize(({ push }: Services) => new Reconciler(push));
