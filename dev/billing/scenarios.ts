import { trialRecord, unlockRecord, useEntitlement } from '@/store/entitlement';
import { trialFrom } from '@/store/trial';
import { DAY } from '@league/calendar';
import { useLocalBilling } from './localBilling';

// The app has no way to move a trial or undo an unlock, so these rewrite its records.

export async function moveTrialToDay(day: number): Promise<void> {
  const now = Date.now();
  const trial = { ...trialFrom(now), trialStart: now - (day - 1) * DAY };
  useEntitlement.setState({ trial, serverTime: undefined });
  await trialRecord.write(trial);
}

/** What a reinstall can do: the store account still owns the unlock, and the app does not know. */
export async function forgetUnlock(): Promise<void> {
  useLocalBilling.setState({ device: null });
  useEntitlement.setState({ unlocked: false, transactionId: undefined });
  await unlockRecord.write({ unlocked: false });
}

export async function undoPurchase(): Promise<void> {
  useLocalBilling.setState({ account: null, approvalTime: undefined });
  await forgetUnlock();
}
