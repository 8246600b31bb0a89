import type { ReactNode } from 'react';

export function TrackerFormScreen(): ReactNode {
  return null;
}
