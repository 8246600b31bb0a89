import keyBy from 'lodash/keyBy';
import noop from 'lodash/noop';
import partition from 'lodash/partition';
import type { PushGateway } from '@/services/PushGateway';
import type { Ledger, NotificationRecord } from '@/store/ledger';
import { SECOND } from '@league/calendar';
import { recordOutcome } from './deliveries';
import type { PlannedNotification } from './notifications';
import { saveLedger } from './saveLedger';

// Each gateway call is preceded by a write that marks its notification `unknown`. So a kill can lose
// an alert, but cannot repeat one or leave one recorded as arrived.

/** A notification that is due sooner could be delivered while it is being replaced. */
const MIN_RESCHEDULE_DELAY = 10 * SECOND;

function setStatus(
  ledger: Ledger,
  notifications: Omit<NotificationRecord, 'status'>[],
  status: NotificationRecord['status'],
): Ledger {
  const records = notifications.map(({ id, at, alertIds, checksum }) => ({
    id,
    at,
    alertIds,
    checksum,
    status,
  }));
  return { ...ledger, notifications: { ...ledger.notifications, ...keyBy(records, 'id') } };
}

/** Cancels the notifications of `ledger` that are not `expected`, and returns the others. */
export async function cancelOutdated(
  gateway: PushGateway,
  ledger: Ledger,
  expected: PlannedNotification[],
): Promise<Ledger['notifications']> {
  const expectedById = keyBy(expected, 'id');
  const [current, outdated] = partition(
    Object.values(ledger.notifications),
    ({ id, checksum }) => expectedById[id]?.checksum === checksum,
  );
  if (outdated.length > 0) {
    // Cancel even if storage is full, because an outdated notification may fall in quiet hours.
    await saveLedger(setStatus(ledger, outdated, 'unknown')).catch(noop);
    await Promise.all(outdated.map(({ id }) => gateway.cancel(id)));
  }
  return keyBy(current, 'id');
}

/** Schedules the `expected` notifications that `ledger` lacks, and returns it with the results. */
export async function scheduleMissing(
  gateway: PushGateway,
  ledger: Ledger,
  expected: PlannedNotification[],
  now: number,
): Promise<Ledger> {
  const missing = expected.filter(({ id }) => !(id in ledger.notifications));
  if (missing.length === 0) return ledger;

  await saveLedger(setStatus(ledger, missing, 'unknown'));
  const results = await Promise.allSettled(
    missing.map(({ content, at }) => gateway.schedule(content, at)),
  );
  const accepted = missing.filter((_, index) => results[index]?.status === 'fulfilled');
  const rejected = missing.filter((_, index) => results[index]?.status === 'rejected');
  const updated = setStatus(setStatus(ledger, accepted, 'scheduled'), rejected, 'rejected');
  const postedIds = accepted.filter(({ at }) => at <= now).flatMap(({ alertIds }) => alertIds);
  return recordOutcome(updated, postedIds, 'arrived');
}

/**
 * Schedules unchanged notifications again. Android still lists alarms that a force-stop removed, and
 * an alarm that was set before exact alarms were allowed stays inexact.
 */
export async function rescheduleAll(
  gateway: PushGateway,
  notifications: PlannedNotification[],
): Promise<void> {
  const distant = notifications.filter(({ at }) => at > Date.now() + MIN_RESCHEDULE_DELAY);
  await Promise.allSettled(distant.map(({ content, at }) => gateway.schedule(content, at)));
}
