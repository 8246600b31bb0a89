import type { ReactNode } from 'react';

export function BillingPanel(): ReactNode {
  return null;
}
