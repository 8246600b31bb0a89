import { z } from 'zod';
import { FREE_TRACKERS } from '@/store/trackers';

const reasonSchema = z.enum([
  'trackerCount',
  'target',
  'premiumStat',
  'lockedTracker',
  'insights',
  'alertOption',
]);

/** The free tier's limit that opened the paywall. */
export type PaywallReason = z.infer<typeof reasonSchema>;

interface PaywallHeading {
  title: string;
  subtitle: string;
}

const DEFAULT_HEADING: PaywallHeading = {
  title: 'Yours for life',
  subtitle: 'One purchase, and no subscription.',
};

const TITLES: Record<PaywallReason, string> = {
  trackerCount: `The free limit is ${FREE_TRACKERS} trackers`,
  target: 'Targets need Premium',
  premiumStat: 'STL, BLK and 3PM need Premium',
  lockedTracker: 'This tracker needs Premium',
  insights: 'Insights need Premium',
  alertOption: 'This alert option needs Premium',
};

/** `reasonParam` comes from the route, so it may be missing or unknown. */
export function getPaywallHeading(reasonParam: unknown): PaywallHeading {
  const reason = reasonSchema.safeParse(reasonParam).data;
  if (!reason) return DEFAULT_HEADING;
  return { title: TITLES[reason], subtitle: 'One purchase for life, and no subscription.' };
}
