import type { ReactNode } from 'react';

export function TrackerScreen(): ReactNode {
  return null;
}
