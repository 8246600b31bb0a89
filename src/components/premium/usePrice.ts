import { useEffect, useState } from 'react';
import type { Billing } from '@/services/Billing';
import { fetchProduct } from '@/store/billing';

interface Price {
  price: string | undefined;
  hasPriceFailed: boolean;
  retryPrice(): void;
}

export function usePrice(billing: Billing | undefined): Price {
  const [price, setPrice] = useState<string>();
  const [hasPriceFailed, setHasPriceFailed] = useState(false);

  useEffect(() => {
    if (!billing || hasPriceFailed) return;
    fetchProduct(billing).then(
      (product) => setPrice(product.price),
      () => setHasPriceFailed(true),
    );
  }, [billing, hasPriceFailed]);

  return { price, hasPriceFailed, retryPrice: () => setHasPriceFailed(false) };
}
