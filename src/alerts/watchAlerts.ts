import min from 'lodash/min';
import type { Services } from '@/services/services';
import { useDevice } from '@/store/device';
import { useEntitlement } from '@/store/entitlement';
import { useFavourites } from '@/store/favourites';
import { useLedger, type PastAlert } from '@/store/ledger';
import { usePrefs } from '@/store/prefs';
import { useReplies } from '@/store/replies';
import type { Cover } from '@/store/spoilers/cover';
import { useVisible } from '@/store/spoilers/visible';
import { useTrackers } from '@/store/trackers';
import { DAY } from '@league/calendar';
import { hasOpenSeriesScore, isAlertHidden, isEventCovered } from './hiddenAlerts';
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

function canHaveScore({ type, event }: PastAlert): boolean {
  const { cover } = useVisible.getState();
  return type === 'end' || type === 'close' || hasOpenSeriesScore(event, cover);
}

/** Whether `cover` hides something in the text of `alert` that `previousCover` did not. */
function isNewlyCovered(alert: PastAlert, cover: Cover, previousCover: Cover): boolean {
  const { type, event } = alert;
  if (isAlertHidden(alert, cover) && !isAlertHidden(alert, previousCover)) return true;
  if (hasOpenSeriesScore(event, previousCover) && !hasOpenSeriesScore(event, cover)) return true;
  return type !== 'start' && isEventCovered(event, cover) && !isEventCovered(event, previousCover);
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
      void dismissDelivered(services, (alert) => isNewlyCovered(alert, cover, previous.cover));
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
