import { useEffect, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice, ResultNotice } from '@/components/ui/Notice';
import { useServices } from '@/services/services';
import { checkEntitlement, useBillingStatus } from '@/store/billing';
import { useCheckout } from './useCheckout';
import { usePrice } from './usePrice';

/** The price, Unlock and Restore. */
export function Checkout(): ReactNode {
  const { billing } = useServices();
  const { busy, notice, requestUnlock } = useCheckout();
  const { price, hasPriceFailed, retryPrice } = usePrice(billing);
  const { openPurchase, hasCheckFailed } = useBillingStatus();

  // A purchase left pending by an earlier launch may have completed since the last check.
  useEffect(() => {
    if (billing) void checkEntitlement(billing);
  }, [billing]);

  async function retryQueries(): Promise<void> {
    retryPrice();
    if (billing) await checkEntitlement(billing);
  }

  function renderStoreStatus(): ReactNode {
    if (busy) return <Notice icon="time-outline" message="Waiting for the store…" />;
    if (hasPriceFailed || hasCheckFailed) {
      return (
        <Notice
          icon="cloud-offline-outline"
          message={hasPriceFailed ? "Couldn't load the price." : "Couldn't check for a purchase."}
          action={{ label: 'Retry', onPress: retryQueries }}
        />
      );
    }
    return null;
  }

  if (!billing) return notice;
  return (
    <>
      {openPurchase === 'pending' && (
        <ResultNotice
          icon="time-outline"
          message="Your purchase is waiting for approval or payment. Premium unlocks when it goes through."
        />
      )}
      {notice ?? renderStoreStatus()}
      <Button
        label={price ? `Unlock for ${price}` : 'Unlock'}
        disabled={busy}
        onPress={() => requestUnlock('purchase')}
      />
      <Button
        label="Restore purchase"
        variant="secondary"
        disabled={busy}
        onPress={() => requestUnlock('restore')}
      />
    </>
  );
}
