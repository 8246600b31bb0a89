import { omitHiddenAlerts } from '@/alerts/hiddenAlerts';
import type { WordingContext } from '@/alerts/wording';
import { useLocalClock } from '@/store/device';
import { useLedger, type Ledger } from '@/store/ledger';
import { usePrefs } from '@/store/prefs';
import { useCover } from '@/store/spoilers/visible';

export function useVisibleLedger(): Ledger {
  return omitHiddenAlerts(useLedger(), useCover());
}

/** With it, `formatAlert` leaves out the score of a covered game. */
export function useWordingContext(): WordingContext {
  return { prefs: usePrefs(), clock: useLocalClock(), cover: useCover() };
}
