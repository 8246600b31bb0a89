export interface Product {
  /** In the store's own words and currency, as in `$4.99`. */
  price: string;
}

export interface Receipt {
  transactionId: string;
}

/** An app store, which sells the lifetime unlock. A call rejects if the store is out of reach. */
export interface Billing {
  getProduct(): Promise<Product>;
  /**
   * Null if the fan cancels, and `pending` if it awaits approval or payment. `entitlement` must
   * return the receipt of a pending purchase once it completes.
   */
  purchase(): Promise<Receipt | 'pending' | null>;
  /** Asks the fan's store account, which may prompt for a sign-in. Null if it owns nothing. */
  restore(): Promise<Receipt | null>;
  /** What the store already knows on this device. It must never prompt. */
  entitlement(): Promise<Receipt | null>;
}
