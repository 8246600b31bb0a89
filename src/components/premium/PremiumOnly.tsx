import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePremium } from '@/store/entitlement';
import { withPremium } from './gate';
import type { PaywallReason } from './paywallReasons';

interface Props {
  reason: PaywallReason;
  /** Completes "Unlock Premium to see …". */
  subject: string;
  children: ReactNode;
}

/** Guards content that is reached with no tap: by a link, or as the trial ends on screen. */
export function PremiumOnly({ reason, subject, children }: Props): ReactNode {
  if (usePremium()) return children;
  return (
    <EmptyState
      icon="lock-closed-outline"
      title="Part of Premium"
      message={`Unlock Premium to see ${subject}.`}
      action={{ label: 'See Premium', onPress: () => withPremium(reason) }}
    />
  );
}
