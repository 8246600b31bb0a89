import { z } from 'zod';
import { DAY, HOUR, MINUTE } from '@league/calendar';

export const TRIAL_LENGTH = 72 * HOUR;

/** The most trial time that is held only in memory, and so can be lost to a clock rollback. */
const CHECKPOINT_INTERVAL = 5 * MINUTE;

export const trialSchema = z.object({
  trialStart: z.number(),
  /** The latest time that the device's or the server's clock has shown. */
  latestSeen: z.number(),
  /** The first and the latest server time since the trial started. */
  serverSpan: z.object({ start: z.number(), end: z.number() }).optional(),
});

export type Trial = z.infer<typeof trialSchema>;

export function trialFrom(startTime: number): Trial {
  return { trialStart: startTime, latestSeen: startTime };
}

/** `serverTime` must be a reply's own time: an estimate would follow changes to the device clock. */
export function advanceTrial(trial: Trial, deviceTime: number, serverTime?: number): Trial {
  const latestSeen = Math.max(trial.latestSeen, deviceTime, serverTime ?? 0);
  if (serverTime === undefined) return { ...trial, latestSeen };
  const { start, end } = trial.serverSpan ?? { start: serverTime, end: serverTime };
  return { ...trial, latestSeen, serverSpan: { start, end: Math.max(end, serverTime) } };
}

function getElapsedTime({ trialStart, latestSeen, serverSpan }: Trial): number {
  // If the device clock was ahead at `trialStart` and is then set back, only `serverSpan` grows.
  return Math.max(latestSeen - trialStart, serverSpan ? serverSpan.end - serverSpan.start : 0);
}

export function getDaysLeft(trial: Trial | null | undefined): number {
  if (!trial) return 0;
  return Math.max(0, Math.ceil((TRIAL_LENGTH - getElapsedTime(trial)) / DAY));
}

/** Whether `current` differs enough from `saved` to be written. An expired trial is final. */
export function isCheckpointDue(saved: Trial, current: Trial): boolean {
  if (getDaysLeft(saved) !== getDaysLeft(current)) return true;
  if (getDaysLeft(current) === 0) return false;
  if (current.serverSpan && !saved.serverSpan) return true;
  return getElapsedTime(current) - getElapsedTime(saved) >= CHECKPOINT_INTERVAL;
}
