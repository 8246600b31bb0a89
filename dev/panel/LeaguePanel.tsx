import type { ReactNode } from 'react';

export function LeaguePanel(): ReactNode {
  return null;
}
