import type { ReactNode } from 'react';

export function PremiumAlertOptions(): ReactNode {
  return null;
}
