import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Billing, Receipt } from '@/services/Billing';

export const OUTCOMES = ['Grant', 'Cancel', 'Offline'] as const;

/** Long enough to see what the app does while a store is thinking. */
const PAUSE = 600;

interface PretendStore {
  outcome: (typeof OUTCOMES)[number];
  /** What the store account owns. */
  account: Receipt | null;
  /** What this install has been told of it. */
  device: Receipt | null;
}

/** Saved under a key of its own, which clearing the app's data does not touch. */
export const usePretendStore = create(
  persist<PretendStore>(() => ({ outcome: 'Grant', account: null, device: null }), {
    name: 'dev:store',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

async function reachStore(): Promise<PretendStore> {
  await new Promise((resolve) => setTimeout(resolve, PAUSE));
  const store = usePretendStore.getState();
  if (store.outcome === 'Offline') throw new Error('The pretend store is offline.');
  return store;
}

/** Grants or refuses as the dev panel says. */
export function localBilling(): Billing {
  return {
    async getProduct() {
      await reachStore();
      return { price: '$4.99' };
    },
    async purchase() {
      const { outcome, account } = await reachStore();
      if (outcome === 'Cancel') return null;
      const receipt = account ?? { transactionId: `local-${Date.now()}` };
      usePretendStore.setState({ account: receipt, device: receipt });
      return receipt;
    },
    async restore() {
      const { account } = await reachStore();
      usePretendStore.setState({ device: account });
      return account;
    },
    entitlement: async () => usePretendStore.getState().device,
  };
}
