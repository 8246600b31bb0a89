import type { ReactNode } from 'react';

export function UpdatesScreen(): ReactNode {
  return null;
}
