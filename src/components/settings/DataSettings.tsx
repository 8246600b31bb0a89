import type { ReactNode } from 'react';

export function DataSettings(): ReactNode {
  return null;
}
