import { useDevice } from '@/store/device';
import { getCachedGames } from '@/store/scoreboard';
import { useVisible } from '@/store/spoilers/visible';
import { SECOND } from '@league/calendar';
import { clockSeconds } from '@league/clock';
import type { AlertGroup } from './alertGroups';
import { dismissAllBanners, dismissBanners, useBanners } from './banners';
import { isAlertHidden } from './hiddenAlerts';
import { confirmOutcome, linksTo, markAlertsRead } from './receipts';
import type { Reconciler } from './reconciler';

const BANNER_DURATION = 8 * SECOND;

/** Whether the game has since left the state that the banner reports. */
function isStale([{ event }, ...others]: AlertGroup): boolean {
  const game = 'gameId' in event ? getCachedGames().byId[event.gameId] : undefined;
  if (!game || others.length > 0) return false;
  const isOver = game.status === 'Final' || game.status === 'Postponed';
  if (event.kind === 'close') return isOver || clockSeconds(game.clock) === 0;
  return isOver && (event.kind === 'start' || event.kind === 'reminder');
}

function isHidden(group: AlertGroup): boolean {
  return group.some((alert) => isAlertHidden(alert, useVisible.getState().cover));
}

/** Shows the queued banners in turn and records their outcomes, until the result is called. */
export function watchBanners(reconciler: Reconciler): () => void {
  let shownGroup: AlertGroup | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function markScreenRead(pathname: string | undefined): void {
    void reconciler.updateLedger((ledger) =>
      markAlertsRead(ledger, (alert) => linksTo(alert, pathname)),
    );
  }

  function showBanner(group: AlertGroup | undefined): void {
    if (group === shownGroup) return;
    shownGroup = group;
    clearTimeout(timer);
    if (!group) return;
    timer = setTimeout(() => dismissBanners([group]), BANNER_DURATION);
    void reconciler.updateLedger((ledger) => confirmOutcome(ledger, group, 'arrived'));
  }

  /** Dismissing a banner changes the queue, which calls this again. */
  function advanceQueue(): void {
    const { queue, pathname } = useBanners.getState();
    const redundant = queue.filter((group) => group.every((alert) => linksTo(alert, pathname)));
    const stale = queue.filter((group) => isStale(group) || isHidden(group));
    if (redundant.length > 0) {
      const alerts = redundant.flat();
      void reconciler.updateLedger((ledger) => confirmOutcome(ledger, alerts, 'suppressed'));
      markScreenRead(pathname);
      dismissBanners(redundant);
    } else if (stale.length > 0) {
      dismissBanners(stale);
    } else {
      showBanner(queue[0]);
    }
  }

  const subscriptions = [
    useBanners.subscribe(({ pathname }, previous) => {
      if (pathname !== previous.pathname) markScreenRead(pathname);
      advanceQueue();
    }),
    useVisible.subscribe(advanceQueue),
    useDevice.subscribe(({ foreground }, previous) => {
      if (!foreground) dismissAllBanners();
      else if (!previous.foreground) markScreenRead(useBanners.getState().pathname);
    }),
  ];
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(timer);
    dismissAllBanners();
  };
}
