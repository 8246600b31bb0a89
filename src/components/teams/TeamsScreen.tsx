import type { ReactNode } from 'react';

export function TeamsScreen(): ReactNode {
  return null;
}
