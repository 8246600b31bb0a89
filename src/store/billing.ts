import { create } from 'zustand';
import type { Billing } from '@/services/Billing';
import { SECOND } from '@league/calendar';
import { unlock } from './entitlement';

/** For `getProduct` and `entitlement`, which never wait for the fan. */
const QUERY_TIMEOUT = 8 * SECOND;

interface BillingStatus {
  /** A purchase since launch whose receipt may still arrive through `entitlement`. */
  openPurchase?: 'pending' | 'timedOut';
  /** Whether the latest `entitlement` call was rejected or timed out. */
  hasCheckFailed: boolean;
}

export const useBillingStatus = create<BillingStatus>(() => ({ hasCheckFailed: false }));

let latestCheckId = 0;

/** Does not cancel `request`, so the handlers already chained to it still run. */
export function rejectOnTimeout<T>(request: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const error = new Error(`Billing did not respond within ${QUERY_TIMEOUT} ms.`);
    const timer = setTimeout(() => reject(error), QUERY_TIMEOUT);
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Unlocks if the store has a receipt, even one that arrives after the timeout. Never rejects. */
export async function checkEntitlement(billing: Billing): Promise<void> {
  latestCheckId += 1;
  const checkId = latestCheckId;
  const request = billing.entitlement().then((receipt) => receipt && unlock(receipt));
  const hasCheckFailed = await rejectOnTimeout(request).then(
    () => false,
    () => true,
  );
  if (checkId === latestCheckId) useBillingStatus.setState({ hasCheckFailed });
}
