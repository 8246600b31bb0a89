import { useDevice } from '@/store/device';
import { hasPremium } from '@/store/entitlement';
import { favouriteIds, useFavourites } from '@/store/favourites';
import { useLedger } from '@/store/ledger';
import { PREMIUM_DEFAULTS, usePrefs } from '@/store/prefs';
import { getEntry, useReplies } from '@/store/replies';
import { updatesResource } from '@/store/resources';
import { getCachedGames, scoreboard } from '@/store/scoreboard';
import { getServerTime } from '@/store/serverClock';
import { useSpoilerChoices } from '@/store/spoilers/choices';
import { useVisible } from '@/store/spoilers/visible';
import { trackedPlayerIds, useTrackers } from '@/store/trackers';
import { usePermission } from './permission';
import { isRecent, type PlannerInput } from './plannerInput';
import { readTargets } from './targets';

/** Defaults in place of the fan's own data would cancel or repeat their alerts. */
export function isFanDataLoaded(): boolean {
  const stores = [useFavourites, usePrefs, useSpoilerChoices, useTrackers, useLedger];
  return stores.every((store) => store.isLoaded());
}

export function hasTriedServerRecently(now: number): boolean {
  return isRecent(getEntry(scoreboard).attemptedAt, now);
}

export function readPlannerInput(now: number): PlannerInput {
  const premium = hasPremium();
  const prefs = usePrefs.getState();
  const updatesReply = getEntry(updatesResource).data;
  return {
    now,
    serverNow: getServerTime(now),
    clock: useDevice.getState().clock,
    prefs: premium ? prefs : { ...prefs, ...PREMIUM_DEFAULTS },
    cover: useVisible.getState().cover,
    favouriteIds: favouriteIds(),
    trackedPlayerIds: trackedPlayerIds(premium),
    targets: readTargets(),
    isPermitted: usePermission.getState().status === 'granted',
    games: getCachedGames(),
    injuries: updatesReply?.updates.filter(({ type }) => type === 'Injury') ?? [],
    injuriesListedAt: updatesReply?.updatedAt,
    generation: useReplies.getState().generation,
    syncedAt: getEntry(scoreboard).syncedAt,
  };
}
