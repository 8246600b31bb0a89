import min from 'lodash/min';
import type { Services } from '@/services/services';
import { useDevice } from '@/store/device';
import { useEntitlement } from '@/store/entitlement';
import { useFavourites } from '@/store/favourites';
import { useLedger } from '@/store/ledger';
import { usePrefs } from '@/store/prefs';
import { useReplies } from '@/store/replies';
import { useTrackers } from '@/store/trackers';
import { DAY } from '@league/calendar';
import { getReconciler } from './reconciler';
import { TargetGameSubscriptions } from './targets';
import { watchBanners } from './watchBanners';

async function dismissDeliveredScores({ push }: Services): Promise<void> {
  const alerts = Object.values(useLedger.getState().history);
  const scoreAlerts = alerts.filter(({ type }) => type === 'end' || type === 'close');
  await Promise.allSettled(scoreAlerts.map(({ id }) => push?.dismiss?.(id)));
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
      if (wasTurnedOff) void dismissDeliveredScores(services);
    }),
    useReplies.subscribe(({ entries }, previous) => {
      if (entries !== previous.entries) void runPass();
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
