import isEqualWith from 'lodash/isEqualWith';
import keyBy from 'lodash/keyBy';
import omitBy from 'lodash/omitBy';
import type { Ledger, PendingAlert, SentAlert } from '@/store/ledger';
import { DAY, SECOND } from '@league/calendar';
import type { Facts } from './facts';
import { wasPermitted } from './topics';

const SPENT_FOR = 14 * DAY;
/** A gateway that still has an alert this long after its instant is not about to deliver it. */
const OVERDUE = 5 * SECOND;

function asSent({ held, game, update, ...alert }: PendingAlert): SentAlert {
  return alert;
}

export function dueBy({ pending }: Ledger, instant: number): PendingAlert[] {
  return Object.values(pending).filter(({ at }) => at <= instant);
}

export function markSent(ledger: Ledger, alerts: readonly PendingAlert[]): Ledger {
  if (alerts.length === 0) return ledger;
  const sent = keyBy(alerts.map(asSent), 'id');
  const pending = omitBy(ledger.pending, ({ id }) => id in sent);
  return { ...ledger, pending, sent: { ...ledger.sent, ...sent } };
}

/** Alerts for the future that the gateway was given, and no longer has. */
export function missingFrom(waiting: Set<string>, ledger: Ledger, now: number): PendingAlert[] {
  if (!wasPermitted(ledger)) return [];
  return Object.values(ledger.pending).filter(({ id, at }) => at > now && !waiting.has(id));
}

/**
 * Works out what became of the alerts while the app was away, from those still `waiting` at the
 * gateway. One that is overdue there never arrived (a force-stop, a late alarm), and is forgotten
 * so that it is planned afresh. One that is missing early did arrive if the server's clock has
 * passed its instant: the device's clock has been set back since.
 */
export function audit(ledger: Ledger, waiting: Set<string>, { now, serverNow }: Facts): Ledger {
  if (!wasPermitted(ledger)) {
    // Without permission the gateway delivered nothing, so due alerts are not marked as sent.
    return { ...ledger, pending: omitBy(ledger.pending, ({ at }) => at <= now) };
  }
  const early = missingFrom(waiting, ledger, now).filter(({ at }) => at <= serverNow);
  const settled = markSent(ledger, [...dueBy(ledger, now), ...early]);
  const neverArrived = ({ id, at }: SentAlert): boolean =>
    waiting.has(id) && !(id in settled.pending) && at < now - OVERDUE;
  return { ...settled, sent: omitBy(settled.sent, neverArrived) };
}

/** Both clocks must agree that an alert is old, so that setting one forward forgets nothing. */
export function forgetOld(ledger: Ledger, { now, serverNow, syncedAt }: Facts): Ledger {
  if (syncedAt === undefined) return ledger;
  const isOld = (at: number): boolean => at < syncedAt + Math.min(serverNow - now, 0) - SPENT_FOR;
  const { sent, dropped } = ledger;
  if (!Object.values(sent).some(({ at }) => isOld(at)) && !Object.values(dropped).some(isOld)) {
    return ledger;
  }
  return { ...ledger, sent: omitBy(sent, ({ at }) => isOld(at)), dropped: omitBy(dropped, isOld) };
}

/** A game changes with every basket, which is not worth a write unless its alerts change too. */
export function isSameLedger(a: Ledger, b: Ledger): boolean {
  return isEqualWith(a, b, (_a, _b, key) => (key === 'game' ? true : undefined));
}
