import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/services/services';
import { useCheckout } from './useCheckout';

/** The price, Unlock and Restore. */
export function Checkout(): ReactNode {
  const { billing } = useServices();
  const { busy, notice, requestUnlock } = useCheckout();
  const [price, setPrice] = useState<string>();
  const [priceFailed, setPriceFailed] = useState(false);

  useEffect(() => {
    if (priceFailed) return;
    billing?.getProduct().then(
      (product) => setPrice(product.price),
      () => setPriceFailed(true),
    );
  }, [billing, priceFailed]);

  if (!billing) return notice;
  return (
    <>
      {notice ??
        (priceFailed && (
          <Notice
            icon="cloud-offline-outline"
            message="Couldn't load the price."
            action={{ label: 'Retry', onPress: () => setPriceFailed(false) }}
          />
        ))}
      <Button
        label={price ? `Unlock for ${price}` : 'Unlock'}
        disabled={busy}
        onPress={() => requestUnlock('purchase')}
      />
      <Button
        label="Restore purchase"
        variant="secondary"
        disabled={busy}
        onPress={() => requestUnlock('restore')}
      />
    </>
  );
}
