import type { ReactNode } from 'react';

export function AlertHost(): ReactNode {
  return null;
}
