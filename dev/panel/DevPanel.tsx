import type { ReactNode } from 'react';
import { BillingPanel } from './BillingPanel';
import { LeaguePanel } from './LeaguePanel';

export function DevPanel(): ReactNode {
  return (
    <>
      <LeaguePanel />
      <BillingPanel />
    </>
  );
}
