import type { Billing } from '@/services/Billing';

export function localBilling(): Billing | undefined {
  return undefined;
}
