import { useState, type ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/services/services';
import { unlock } from '@/store/entitlement';

const NOTICES = {
  unavailable: {
    icon: 'information-circle-outline',
    message: 'Purchases are unavailable in this version of Rimlight.',
  },
  failed: {
    icon: 'cloud-offline-outline',
    message: "Couldn't reach the store. Check your connection and try again.",
  },
  notOwned: {
    icon: 'information-circle-outline',
    message: 'No purchase was found on this store account.',
  },
  restored: { icon: 'checkmark-circle-outline', message: 'Your purchase is restored.' },
} as const;

type News = keyof typeof NOTICES;
type Errand = 'purchase' | 'restore';

interface Checkout {
  busy: boolean;
  /** What came of the last errand. A cancelled purchase has none. */
  notice: ReactNode;
  run(errand: Errand): Promise<void>;
}

/** Buys or restores the unlock. No answer from the store ever takes it away. */
export function useCheckout(): Checkout {
  const { billing } = useServices();
  const [busy, setBusy] = useState(false);
  const [news, setNews] = useState<News | undefined>(billing ? undefined : 'unavailable');

  async function ask(errand: Errand): Promise<News | undefined> {
    const receipt = await billing?.[errand]();
    if (receipt) await unlock(receipt);
    if (errand === 'restore') return receipt ? 'restored' : 'notOwned';
  }

  async function run(errand: Errand): Promise<void> {
    setBusy(true);
    setNews(undefined);
    setNews(await ask(errand).catch(() => 'failed' as const));
    setBusy(false);
  }

  return { busy, notice: news && <Notice {...NOTICES[news]} />, run };
}
