import { z } from 'zod';
import { DAY, HOUR, MINUTE } from '@league/calendar';

export const TRIAL_LENGTH = 72 * HOUR;

/** A clock this close to the latest time seen is taken to be right. */
const CLOCK_SLACK = 5 * MINUTE;

export const trialSchema = z.object({
  trialStart: z.number(),
  /** The maximum time seen, on which the trial runs. */
  latestSeen: z.number(),
  /** The device's clock at the last look. It trails `latestSeen` after being set back. */
  lastClock: z.number(),
});

export type Trial = z.infer<typeof trialSchema>;

export function trialFrom(clock: number): Trial {
  return { trialStart: clock, latestSeen: clock, lastClock: clock };
}

/** A clock that was set back still runs, so the time that passes on it is counted too. */
export function advance(trial: Trial, clock: number): Trial {
  const setBack = clock < trial.latestSeen - CLOCK_SLACK;
  const now = setBack ? trial.latestSeen + (clock - trial.lastClock) : clock;
  return { ...trial, latestSeen: Math.max(trial.latestSeen, now), lastClock: clock };
}

export function daysLeft(trial: Trial | null | undefined): number {
  if (!trial) return 0;
  return Math.max(0, Math.ceil((trial.trialStart + TRIAL_LENGTH - trial.latestSeen) / DAY));
}
