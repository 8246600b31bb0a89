import { router } from 'expo-router';
import { withPremiumIf } from '@/components/premium/gate';
import { hasFreeSlot } from '@/store/trackers';

/** Opens the form for a new tracker, through the paywall if the free tier is full. */
export function addTracker(): void {
  withPremiumIf(hasFreeSlot() ? undefined : 'trackerCount', () => router.navigate('/track'));
}
