import min from 'lodash/min';
import type { Services } from '@/services/services';
import { useDevice } from '@/store/device';
import { useEntitlement } from '@/store/entitlement';
import { useFavourites } from '@/store/favourites';
import { useLedger } from '@/store/ledger';
import { usePrefs } from '@/store/prefs';
import { useReplies } from '@/store/replies';
import { updatesResource } from '@/store/resources';
import { scoreboard } from '@/store/scoreboard';
import { useTrackers } from '@/store/trackers';
import { DAY } from '@league/calendar';
import { dismissBanners } from './banners';
import { reconcilerOf } from './reconciler';

const LEAGUE_KEYS = [scoreboard.key, updatesResource.key];

/** Reconciles now, after every change and as alerts fall due, until the result is called. */
export function watchAlerts(services: Services): () => void {
  const reconciler = reconcilerOf(services);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let watching = true;

  async function run(pass: 'reconcile' | 'wake' = 'reconcile'): Promise<void> {
    const began = Date.now();
    await reconciler[pass]();
    clearTimeout(timer);
    const instants = Object.values(useLedger.getState().pending).map(({ at }) => at);
    const next = min(instants.filter((at) => at > began && at < began + DAY));
    if (watching && next) timer = setTimeout(() => void run(), next - Date.now());
  }

  const subscriptions = [
    ...[usePrefs, useFavourites, useTrackers, useEntitlement].map((store) =>
      store.subscribe(() => void run()),
    ),
    useReplies.subscribe(({ entries }, before) => {
      if (LEAGUE_KEYS.some((key) => entries[key] !== before.entries[key])) void run();
    }),
    useDevice.subscribe(({ foreground }, before) => {
      if (before.foreground && !foreground) dismissBanners();
      void run(foreground === before.foreground ? 'reconcile' : 'wake');
    }),
  ];
  void run('wake');

  return () => {
    watching = false;
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    dismissBanners();
  };
}
