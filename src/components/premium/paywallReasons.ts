import { z } from 'zod';
import { FREE_TRACKERS } from '@/store/trackers';

export const paywallReasonSchema = z.enum([
  'trackerCount',
  'target',
  'premiumStat',
  'lockedTracker',
  'insights',
  'alertOption',
]);

/** The free tier's limit that opened the paywall. */
export type PaywallReason = z.infer<typeof paywallReasonSchema>;

export const PAYWALL_HEADINGS: Record<PaywallReason, string> = {
  trackerCount: `More than ${FREE_TRACKERS} trackers need Premium`,
  target: 'Targets need Premium',
  premiumStat: 'STL, BLK and 3PM need Premium',
  lockedTracker: 'This tracker needs Premium',
  insights: 'Insights need Premium',
  alertOption: 'This alert option needs Premium',
};
