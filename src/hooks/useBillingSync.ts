import { useEffect } from 'react';
import { useServices } from '@/services/services';
import { useDevice } from '@/store/device';
import { unlock } from '@/store/entitlement';

/** Picks up a purchase that finished while the app was away, or whose record was lost. */
export function useBillingSync(): void {
  const { billing } = useServices();
  const foreground = useDevice((device) => device.foreground);

  useEffect(() => {
    if (!foreground) return;
    // A store that cannot answer is asked again at the next return.
    billing?.entitlement().then(
      (receipt) => receipt && unlock(receipt),
      () => {},
    );
  }, [billing, foreground]);
}
