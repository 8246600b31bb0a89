import { z } from 'zod';
import { create } from 'zustand';
import type { Receipt } from '@/services/Billing';
import { useDevice } from './device';
import { clearCache } from './deviceCache';
import { secureRecord } from './secureRecord';
import { advance, daysLeft, trialFrom, trialSchema, type Trial } from './trial';

const unlockSchema = z.object({ unlocked: z.boolean(), transactionId: z.string().optional() });

// Two records, so that the trial's frequent writes can never damage the unlock.
export const trialRecord = secureRecord('trial', trialSchema);
export const unlockRecord = secureRecord('unlock', unlockSchema);

interface Entitlement {
  unlocked: boolean;
  transactionId?: string;
  /** Null before the trial starts, and undefined while the secure store cannot be read. */
  trial?: Trial | null;
  /** The trial to start once the secure store shows that there was no earlier one. */
  requestedTrial?: Trial;
}

export const useEntitlement = create<Entitlement>(() => ({ unlocked: false }));

async function saveTrialAsOfNow(trial: Trial): Promise<void> {
  const current = advance(trial, Date.now());
  useEntitlement.setState({ trial: current });
  await trialRecord.write(current);
}

async function loadTrial(): Promise<void> {
  const stored = await trialRecord.read();
  const { trial: held, requestedTrial = null } = useEntitlement.getState();
  const trial = held ?? (stored === null ? requestedTrial : stored);
  if (trial) await saveTrialAsOfNow(trial);
  else useEntitlement.setState({ trial });
}

async function loadUnlock(): Promise<void> {
  const stored = await unlockRecord.read();
  if (stored?.unlocked) useEntitlement.setState(stored);
  const { unlocked, transactionId } = useEntitlement.getState();
  // Rewriting the record repairs a corrupt copy and retries a failed write.
  if (unlocked) await unlockRecord.write({ unlocked, transactionId });
}

/** Safe to repeat: it makes good what could not be read or written before. */
export async function loadEntitlement(): Promise<void> {
  await Promise.all([loadTrial(), loadUnlock()]);
}

/** Starts the trial, unless this device has had one. */
export function startTrial(): Promise<void> {
  useEntitlement.setState({ requestedTrial: trialFrom(Date.now()) });
  return loadTrial();
}

/** Nothing in the app undoes this. */
export async function unlock({ transactionId }: Receipt): Promise<void> {
  const state = { unlocked: true, transactionId };
  useEntitlement.setState(state);
  await unlockRecord.write(state);
  const stored = await unlockRecord.read();
  if (stored?.unlocked) return;
  // The device may be full, so free the cache's space and retry.
  await clearCache();
  await unlockRecord.write(state);
}

/** Brings a running trial up to the device's clock. */
export function noteTime(): void {
  const { trial, unlocked } = useEntitlement.getState();
  if (trial && daysLeft(trial) > 0 && !unlocked) void saveTrialAsOfNow(trial);
}

useDevice.subscribe(noteTime);

export function hasPremium(clock = Date.now()): boolean {
  const { trial, unlocked } = useEntitlement.getState();
  return unlocked || daysLeft(trial && advance(trial, clock)) > 0;
}

export function usePremium(): boolean {
  return useEntitlement(({ trial, unlocked }) => unlocked || daysLeft(trial) > 0);
}
