import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { ResultNotice } from '@/components/ui/Notice';
import { useServices } from '@/services/services';
import { unlock } from '@/store/entitlement';

const NOTICES = {
  unavailable: {
    icon: 'information-circle-outline',
    message: 'Purchases are unavailable in this version of Rimlight.',
  },
  failed: {
    icon: 'cloud-offline-outline',
    message: "Couldn't reach the store. Check your connection and try again.",
  },
  notOwned: {
    icon: 'information-circle-outline',
    message: 'No purchase was found on this store account.',
  },
  restored: { icon: 'checkmark-circle-outline', message: 'Your purchase is restored.' },
} as const;

type CheckoutResult = keyof typeof NOTICES;
type BillingMethod = 'purchase' | 'restore';

interface Checkout {
  busy: boolean;
  /** The result of the last request. A cancelled or successful purchase has none. */
  notice: ReactNode;
  requestUnlock(method: BillingMethod): Promise<void>;
}

/** Purchases or restores the unlock. No response from `Billing` revokes it. */
export function useCheckout(): Checkout {
  const { billing } = useServices();
  const [busy, setBusy] = useState(false);
  const [lastResult, setLastResult] = useState<CheckoutResult>();
  const result = billing ? lastResult : 'unavailable';

  // Cleared on blur, because a purchase on another screen would make it stale.
  useFocusEffect(useCallback(() => () => setLastResult(undefined), []));

  async function callBilling(method: BillingMethod): Promise<CheckoutResult | undefined> {
    const receipt = await billing?.[method]();
    if (receipt) await unlock(receipt);
    if (method === 'restore') return receipt ? 'restored' : 'notOwned';
  }

  async function requestUnlock(method: BillingMethod): Promise<void> {
    setBusy(true);
    setLastResult(undefined);
    setLastResult(await callBilling(method).catch(() => 'failed' as const));
    setBusy(false);
  }

  return { busy, notice: result && <ResultNotice {...NOTICES[result]} />, requestUnlock };
}
