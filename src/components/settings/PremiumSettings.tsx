import type { ReactNode } from 'react';

export function PremiumSettings(): ReactNode {
  return null;
}
