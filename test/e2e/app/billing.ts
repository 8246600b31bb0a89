import { FixedBilling } from '@test/standIns/FixedBilling';

declare global {
  /** Tests steer the store through this. Each page load starts with an empty account. */
  var appStore: FixedBilling;
}

export const billing = new FixedBilling();

globalThis.appStore = billing;
