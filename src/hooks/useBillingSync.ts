import { useEffect } from 'react';
import { useServices } from '@/services/services';
import { checkEntitlement, useBillingStatus } from '@/store/billing';
import { useDevice } from '@/store/device';
import { useEntitlement } from '@/store/entitlement';
import { MINUTE, SECOND } from '@league/calendar';

const OPEN_PURCHASE_INTERVAL = 10 * SECOND;
const RETRY_INTERVAL = MINUTE;

function usePollInterval(): number | undefined {
  const unlocked = useEntitlement((state) => state.unlocked);
  return useBillingStatus(({ openPurchase, hasCheckFailed }) => {
    if (unlocked) return undefined;
    if (openPurchase) return OPEN_PURCHASE_INTERVAL;
    return hasCheckFailed ? RETRY_INTERVAL : undefined;
  });
}

/** Picks up a purchase that completed after `purchase` returned, or whose record was lost. */
export function useBillingSync(): void {
  const { billing } = useServices();
  const foreground = useDevice((device) => device.foreground);
  const pollInterval = usePollInterval();

  useEffect(() => {
    if (billing && foreground) void checkEntitlement(billing);
  }, [billing, foreground]);

  useEffect(() => {
    if (!billing || !foreground || !pollInterval) return;
    const timer = setInterval(() => void checkEntitlement(billing), pollInterval);
    return () => clearInterval(timer);
  }, [billing, foreground, pollInterval]);
}
