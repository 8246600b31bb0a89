import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { ResultNotice } from '@/components/ui/Notice';
import type { Billing } from '@/services/Billing';
import { useServices } from '@/services/services';
import { useBillingStatus } from '@/store/billing';
import { unlock } from '@/store/entitlement';
import { SECOND } from '@league/calendar';
import { isSettledInTime } from './isSettledInTime';

/** Time under the store's own sheet does not count, because the fan may need minutes there. */
const CHECKOUT_TIMEOUT = 20 * SECOND;

const NOTICES = {
  unavailable: {
    icon: 'information-circle-outline',
    message: 'Purchases are unavailable in this version of Rimlight.',
  },
  failed: {
    icon: 'cloud-offline-outline',
    message: "Couldn't reach the store. Check your connection and try again.",
  },
  timedOut: {
    icon: 'time-outline',
    message: "The store isn't responding. If you have paid, Premium unlocks when it does.",
  },
  notOwned: {
    icon: 'information-circle-outline',
    message: 'No purchase was found on this store account.',
  },
  restored: { icon: 'checkmark-circle-outline', message: 'Your purchase is restored.' },
} as const;

type CheckoutResult = keyof typeof NOTICES;
type BillingMethod = 'purchase' | 'restore';

interface Attempt {
  method: BillingMethod;
  status: CheckoutResult | 'waiting';
}

interface Checkout {
  busy: boolean;
  /** The result of the last request. A cancelled, pending or successful purchase has none. */
  notice: ReactNode;
  /** Resolves when the store responds or the request times out. */
  requestUnlock(method: BillingMethod): Promise<void>;
}

async function callBilling(
  billing: Billing,
  method: BillingMethod,
): Promise<CheckoutResult | undefined> {
  try {
    const response = await billing[method]();
    if (response === 'pending') useBillingStatus.setState({ openPurchase: 'pending' });
    else if (response) await unlock(response);
    if (method === 'restore') return response ? 'restored' : 'notOwned';
  } catch {
    return 'failed';
  }
}

/** Purchases or restores the unlock. No response from `Billing` revokes it. */
export function useCheckout(): Checkout {
  const { billing } = useServices();
  const [attempt, setAttempt] = useState<Attempt>();
  const latestRequest = useRef<Promise<unknown>>(undefined);

  // Cleared on blur, because a purchase on another screen would make it stale.
  useFocusEffect(useCallback(() => () => setAttempt(undefined), []));

  async function requestUnlock(method: BillingMethod): Promise<void> {
    if (!billing) return;
    const request = callBilling(billing, method);
    latestRequest.current = request;
    setAttempt({ method, status: 'waiting' });

    function showResult(status: CheckoutResult | undefined): void {
      if (latestRequest.current === request) setAttempt(status && { method, status });
    }

    // A timeout does not cancel `request`: its result still applies, and replaces the notice.
    void request.then(showResult);
    if (await isSettledInTime(request, CHECKOUT_TIMEOUT)) return;
    showResult('timedOut');
    if (method === 'purchase') useBillingStatus.setState({ openPurchase: 'timedOut' });
  }

  function renderNotice(): ReactNode {
    if (!billing) return <ResultNotice {...NOTICES.unavailable} />;
    if (!attempt || attempt.status === 'waiting') return undefined;
    const canRetry = attempt.status === 'failed' || attempt.status === 'timedOut';
    const retry = { label: 'Retry', onPress: () => requestUnlock(attempt.method) };
    return <ResultNotice {...NOTICES[attempt.status]} action={canRetry ? retry : undefined} />;
  }

  return { busy: attempt?.status === 'waiting', notice: renderNotice(), requestUnlock };
}
