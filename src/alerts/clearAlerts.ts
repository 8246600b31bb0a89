import type { Services } from '@/services/services';
import { useLedger } from '@/store/ledger';

/** Cancels every pending alert and forgets the past ones. */
export async function clearAlerts({ push }: Services): Promise<void> {
  await Promise.all((await push?.pendingIds())?.map((id) => push?.cancel(id)) ?? []);
  await useLedger.reset();
}
