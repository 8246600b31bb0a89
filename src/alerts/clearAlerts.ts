import type { Services } from '@/services/services';
import { getReconciler } from './reconciler';

/** Cancels every pending alert and forgets the past ones. */
export function clearAlerts(services: Services): Promise<void> {
  return getReconciler(services).clear();
}
