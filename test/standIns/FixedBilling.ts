import type { Billing } from '@/services/Billing';

const RECEIPT = { transactionId: 'sandbox-1' };

/** An app store that answers as a test tells it to. */
export class FixedBilling implements Billing {
  outcome: 'success' | 'cancel' | 'offline' = 'success';
  /** Whether the store account has bought the unlock. */
  owned = false;
  /** Whether the store knows so on this device, without a Restore. */
  knownOnDevice = false;

  constructor(state: Partial<FixedBilling> = {}) {
    Object.assign(this, state);
  }

  async getProduct() {
    this.reach();
    return { price: '£3.49' };
  }

  async purchase() {
    this.reach();
    if (this.outcome === 'cancel') return null;
    this.owned = this.knownOnDevice = true;
    return RECEIPT;
  }

  async restore() {
    this.reach();
    return this.owned ? RECEIPT : null;
  }

  async entitlement() {
    this.reach();
    return this.knownOnDevice ? RECEIPT : null;
  }

  private reach() {
    if (this.outcome === 'offline') throw new Error('The store is out of reach.');
  }
}
