import { z } from 'zod';
import { create } from 'zustand';
import type { Receipt } from '@/services/Billing';
import { useDevice } from './device';
import { clearCache } from './deviceCache';
import { secureRecord } from './secureRecord';
import { subscribeToClockSamples } from './serverClock';
import {
  advanceTrial,
  getDaysLeft,
  isCheckpointDue,
  trialFrom,
  trialSchema,
  type Trial,
} from './trial';

const unlockSchema = z.object({ unlocked: z.boolean(), transactionId: z.string().optional() });

// Two records, so that the trial's periodic writes can never damage the unlock.
export const trialRecord = secureRecord('trial', trialSchema);
export const unlockRecord = secureRecord('unlock', unlockSchema);

interface Entitlement {
  unlocked: boolean;
  transactionId?: string;
  /** Null before the trial starts, and undefined while the secure store cannot be read. */
  trial?: Trial | null;
  /** The trial to start once the secure store shows that there was no earlier one. */
  requestedTrial?: Trial;
  /** The last checkpoint, unless its write failed. */
  savedTrial?: Trial;
  /** The time of the last reply since launch, unless the trial has started since. */
  serverTime?: number;
}

export const useEntitlement = create<Entitlement>(() => ({ unlocked: false }));

async function saveTrial(trial: Trial): Promise<void> {
  useEntitlement.setState({ savedTrial: trial });
  const result = await trialRecord.write(trial);
  if (result === 'failed') useEntitlement.setState({ savedTrial: undefined });
}

function advanceToNow(trial: Trial): Trial {
  return advanceTrial(trial, Date.now(), useEntitlement.getState().serverTime);
}

async function updateTrial(trial: Trial): Promise<void> {
  const current = advanceToNow(trial);
  useEntitlement.setState({ trial: current });
  const { savedTrial } = useEntitlement.getState();
  if (!savedTrial || isCheckpointDue(savedTrial, current)) await saveTrial(current);
}

async function loadTrial(): Promise<void> {
  const stored = await trialRecord.read();
  const { trial: loadedTrial, requestedTrial = null } = useEntitlement.getState();
  const trial = loadedTrial ?? (stored === null ? requestedTrial : stored);
  const current = trial && advanceToNow(trial);
  useEntitlement.setState({ trial: current });
  if (!current) return;
  // Saving `stored` again writes nothing, unless a copy needs repair or migration.
  await saveTrial(stored && !isCheckpointDue(stored, current) ? stored : current);
}

async function loadUnlock(): Promise<void> {
  const stored = await unlockRecord.read();
  if (stored?.unlocked) useEntitlement.setState(stored);
  const { unlocked, transactionId } = useEntitlement.getState();
  // This writes only a copy that is corrupt, missing or of an older version.
  if (unlocked) await unlockRecord.write({ unlocked, transactionId });
}

/** Safe to repeat: it retries failed reads and writes. */
export async function loadEntitlement(): Promise<void> {
  await Promise.all([loadTrial(), loadUnlock()]);
}

/** Starts the trial, unless this device has had one. */
export function startTrial(): Promise<void> {
  // Otherwise the server's clock would shorten a trial that starts on a slow device clock.
  const startTime = Math.max(Date.now(), useEntitlement.getState().serverTime ?? 0);
  useEntitlement.setState({ requestedTrial: trialFrom(startTime), serverTime: undefined });
  return loadTrial();
}

/** Nothing in the app undoes this. */
export async function unlock({ transactionId }: Receipt): Promise<void> {
  const state = { unlocked: true, transactionId };
  useEntitlement.setState(state);
  const result = await unlockRecord.write(state, { force: true });
  if (result !== 'failed') return;
  // The device may be full, so free the cache's space and retry.
  await clearCache();
  await unlockRecord.write(state, { force: true });
}

/** Advances a running trial to the device's and the server's clock. */
export function noteTime(): void {
  const { trial, unlocked } = useEntitlement.getState();
  if (trial && getDaysLeft(trial) > 0 && !unlocked) void updateTrial(trial);
}

useDevice.subscribe(noteTime);
subscribeToClockSamples(({ serverTime }) => {
  useEntitlement.setState({ serverTime });
  noteTime();
});

export function hasPremium(): boolean {
  const { trial, unlocked } = useEntitlement.getState();
  return unlocked || getDaysLeft(trial && advanceToNow(trial)) > 0;
}

export function usePremium(): boolean {
  return useEntitlement(({ trial, unlocked }) => unlocked || getDaysLeft(trial) > 0);
}
