import { useEffect, useState } from 'react';
import type { Billing } from '@/services/Billing';
import { rejectOnTimeout } from '@/store/billing';

interface Price {
  price: string | undefined;
  hasPriceFailed: boolean;
  retryPrice(): void;
}

export function usePrice(billing: Billing | undefined): Price {
  const [price, setPrice] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!billing || hasFailed) return;
    const request = billing.getProduct().then((product) => setPrice(product.price));
    rejectOnTimeout(request).catch(() => setHasFailed(true));
  }, [billing, hasFailed]);

  return { price, hasPriceFailed: hasFailed && !price, retryPrice: () => setHasFailed(false) };
}
