import min from 'lodash/min';
import type { Services } from '@/services/services';
import { useDevice } from '@/store/device';
import { useEntitlement } from '@/store/entitlement';
import { useFavourites } from '@/store/favourites';
import { useLedger, type PastAlert } from '@/store/ledger';
import { usePrefs } from '@/store/prefs';
import { useReplies } from '@/store/replies';
import { useVisible } from '@/store/spoilers/visible';
import { useTrackers } from '@/store/trackers';
import { DAY } from '@league/calendar';
import { isEventCovered } from './hiddenAlerts';
import { getReconciler } from './reconciler';
import { TargetGameSubscriptions } from './targets';
import { watchBanners } from './watchBanners';

async function dismissDelivered(
  { push }: Services,
  shouldDismiss: (alert: PastAlert) => boolean,
): Promise<void> {
  const alerts = Object.values(useLedger.getState().history).filter(shouldDismiss);
  await Promise.allSettled(alerts.map(({ id }) => push?.dismiss?.(id)));
}

function canHaveScore({ type }: PastAlert): boolean {
  return type === 'end' || type === 'close';
}

/** Reconciles now, after every change and as alerts fall due, until the result is called. */
export function watchAlerts(services: Services): () => void {
  const reconciler = getReconciler(services);
  const targetGames = new TargetGameSubscriptions(services.league);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isWatching = true;

  async function runPass(method: 'reconcile' | 'resync' = 'reconcile'): Promise<void> {
    const startedAt = Date.now();
    await reconciler[method]();
    clearTimeout(timer);
    if (!isWatching) return;
    targetGames.update();
    const dueTimes = Object.values(useLedger.getState().pending).map(({ at }) => at);
    const nextTime = min(dueTimes.filter((at) => at > startedAt && at < startedAt + DAY));
    if (nextTime) timer = setTimeout(() => void runPass(), nextTime - Date.now());
  }

  const cleanups = [
    ...[usePrefs, useFavourites, useTrackers, useEntitlement].map((store) =>
      store.subscribe(() => void runPass()),
    ),
    usePrefs.subscribe(({ showScores }, previous) => {
      // The load also changes the state, before `isLoaded` is true.
      const wasTurnedOff = usePrefs.isLoaded() && previous.showScores && !showScores;
      if (wasTurnedOff) void dismissDelivered(services, canHaveScore);
    }),
    useReplies.subscribe(({ entries }, previous) => {
      if (entries !== previous.entries) void runPass();
    }),
    useVisible.subscribe(({ cover }, previous) => {
      if (cover === previous.cover) return;
      const isNewlyCovered = ({ event }: PastAlert): boolean =>
        isEventCovered(event, cover) && !isEventCovered(event, previous.cover);
      void dismissDelivered(services, (alert) => alert.type !== 'start' && isNewlyCovered(alert));
      void runPass();
    }),
    useDevice.subscribe(({ foreground }, previous) => {
      void runPass(foreground === previous.foreground ? 'reconcile' : 'resync');
    }),
    watchBanners(reconciler),
    () => targetGames.close(),
  ];
  void runPass('resync');

  return () => {
    isWatching = false;
    clearTimeout(timer);
    cleanups.forEach((cleanup) => cleanup());
  };
}
