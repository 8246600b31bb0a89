import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { loadEntitlement, useEntitlement } from '@/store/entitlement';
import { getDaysLeft } from '@/store/trial';

export function PremiumStatus(): ReactNode {
  const unlocked = useEntitlement((state) => state.unlocked);
  const unreadable = useEntitlement(({ trial }) => trial === undefined);
  const days = useEntitlement(({ trial }) => getDaysLeft(trial));

  if (unlocked) {
    return <Notice icon="checkmark-circle-outline" message="Premium is unlocked for life" />;
  }
  if (unreadable) {
    return (
      <Notice
        icon="alert-circle-outline"
        message="Couldn't read your trial or purchase on this device. If you have paid, restore it."
        action={{ label: 'Retry', onPress: loadEntitlement }}
      />
    );
  }
  const left = `${days} trial ${days === 1 ? 'day' : 'days'} left`;
  return (
    <Notice icon="hourglass-outline" message={days > 0 ? left : 'Your free trial has ended'} />
  );
}
