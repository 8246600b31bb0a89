import { z } from 'zod';
import { DAY, HOUR, MINUTE } from '@league/calendar';

export const TRIAL_LENGTH = 72 * HOUR;

/** A clock this close to the latest time seen is assumed to be correct. */
const CLOCK_TOLERANCE = 5 * MINUTE;

/** The most trial time that is held only in memory, and so can be lost to a clock rollback. */
const CHECKPOINT_INTERVAL = 5 * MINUTE;

export const trialSchema = z.object({
  trialStart: z.number(),
  /** The maximum time seen, on which the trial runs. */
  latestSeen: z.number(),
  /** The device's clock at the last `advance`. It trails `latestSeen` after being set back. */
  lastClock: z.number(),
});

export type Trial = z.infer<typeof trialSchema>;

export function trialFrom(clock: number): Trial {
  return { trialStart: clock, latestSeen: clock, lastClock: clock };
}

/** A clock that was set back still runs, so the time that passes on it is counted too. */
export function advance(trial: Trial, clock: number): Trial {
  const isRolledBack = clock < trial.latestSeen - CLOCK_TOLERANCE;
  const now = isRolledBack ? trial.latestSeen + (clock - trial.lastClock) : clock;
  return { ...trial, latestSeen: Math.max(trial.latestSeen, now), lastClock: clock };
}

export function daysLeft(trial: Trial | null | undefined): number {
  if (!trial) return 0;
  return Math.max(0, Math.ceil((trial.trialStart + TRIAL_LENGTH - trial.latestSeen) / DAY));
}

/** Whether `current` differs enough from `saved` to be written. An expired trial is final. */
export function isCheckpointDue(saved: Trial, current: Trial): boolean {
  if (daysLeft(saved) !== daysLeft(current)) return true;
  if (daysLeft(current) === 0) return false;
  return (
    current.latestSeen - saved.latestSeen >= CHECKPOINT_INTERVAL ||
    Math.abs(current.lastClock - saved.lastClock) >= CHECKPOINT_INTERVAL
  );
}
