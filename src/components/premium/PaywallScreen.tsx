import type { ReactNode } from 'react';

export function PaywallScreen(): ReactNode {
  return null;
}
