import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Billing, Receipt } from '@/services/Billing';
import { SECOND } from '@league/calendar';

export const OUTCOMES = ['Grant', 'Cancel', 'Pending', 'Offline', 'Hang'] as const;

/** Long enough to see the app's waiting state. */
const LATENCY = 600;
/** Long enough to leave or close the app before a pending purchase completes. */
export const APPROVAL_DELAY = 20 * SECOND;

interface LocalBillingState {
  outcome: (typeof OUTCOMES)[number];
  /** What the store account owns. */
  account: Receipt | null;
  /** What this install has been told of it. */
  device: Receipt | null;
  /** When the pending purchase completes, if there is one. */
  approvalTime?: number;
}

/** Saved under a key of its own, which clearing the app's data does not touch. */
export const useLocalBilling = create(
  persist<LocalBillingState>(() => ({ outcome: 'Grant', account: null, device: null }), {
    name: 'dev:store',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function completePurchase(): Receipt {
  const receipt = useLocalBilling.getState().account ?? { transactionId: `local-${Date.now()}` };
  useLocalBilling.setState({ account: receipt, device: receipt, approvalTime: undefined });
  return receipt;
}

/** Under Hang, a call waits until another outcome is selected and then gets that outcome. */
async function waitForResponse(): Promise<void> {
  do {
    await new Promise((resolve) => setTimeout(resolve, LATENCY));
  } while (useLocalBilling.getState().outcome === 'Hang');
  const { approvalTime } = useLocalBilling.getState();
  if (approvalTime !== undefined && approvalTime <= Date.now()) completePurchase();
}

async function connectToStore(): Promise<LocalBillingState> {
  await waitForResponse();
  const store = useLocalBilling.getState();
  if (store.outcome === 'Offline') throw new Error('The local store is offline.');
  return store;
}

/** Grants or refuses as the dev panel says. */
export function localBilling(): Billing {
  return {
    async getProduct() {
      await connectToStore();
      return { price: '$4.99' };
    },
    async purchase() {
      const { outcome } = await connectToStore();
      if (outcome === 'Cancel') return null;
      if (outcome !== 'Pending') return completePurchase();
      useLocalBilling.setState({ approvalTime: Date.now() + APPROVAL_DELAY });
      return 'pending';
    },
    async restore() {
      const { account } = await connectToStore();
      useLocalBilling.setState({ device: account });
      return account;
    },
    async entitlement() {
      await waitForResponse();
      return useLocalBilling.getState().device;
    },
  };
}
