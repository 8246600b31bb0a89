import type { Billing } from '@/services/Billing';

const RECEIPT = { transactionId: 'sandbox-1' };

/** An app store that answers as a test tells it to. */
export class FixedBilling implements Billing {
  /** With `hang`, no call settles. */
  outcome: 'success' | 'cancel' | 'pending' | 'offline' | 'hang' = 'success';
  /** Whether the store account has bought the unlock. */
  owned = false;
  /** Whether the store knows so on this device, without a Restore. */
  knownOnDevice = false;

  constructor(state: Partial<FixedBilling> = {}) {
    Object.assign(this, state);
  }

  async getProduct() {
    await this.connect();
    return { price: '£3.49' };
  }

  async purchase() {
    await this.connect();
    if (this.outcome === 'cancel') return null;
    if (this.outcome === 'pending') return 'pending' as const;
    this.completePurchase();
    return RECEIPT;
  }

  async restore() {
    await this.connect();
    return this.owned ? RECEIPT : null;
  }

  async entitlement() {
    await this.connect();
    return this.knownOnDevice ? RECEIPT : null;
  }

  /** Records the payment, as the store does when a pending purchase is approved. */
  completePurchase() {
    this.owned = true;
    this.knownOnDevice = true;
  }

  private async connect() {
    if (this.outcome === 'offline') throw new Error('The store is offline.');
    if (this.outcome === 'hang') await new Promise(() => {});
  }
}
