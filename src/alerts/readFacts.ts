import { useDevice } from '@/store/device';
import { hasPremium } from '@/store/entitlement';
import { favouriteIds, useFavourites } from '@/store/favourites';
import { useLedger } from '@/store/ledger';
import { PREMIUM_DEFAULTS, usePrefs } from '@/store/prefs';
import { getEntry, useReplies } from '@/store/replies';
import { updatesResource } from '@/store/resources';
import { getCachedGames, scoreboard } from '@/store/scoreboard';
import { getServerTime } from '@/store/serverClock';
import { trackedPlayerIds, useTrackers } from '@/store/trackers';
import { isJustNow, type Facts } from './facts';
import { usePermission } from './permission';

/** Defaults in place of the fan's own data would cancel or repeat their alerts. */
export function isFanDataLoaded(): boolean {
  return [useFavourites, usePrefs, useTrackers, useLedger].every((store) => store.isLoaded());
}

export function hasJustTriedServer(now: number): boolean {
  return isJustNow(getEntry(scoreboard).attemptedAt, now);
}

export function readFacts(): Facts {
  const premium = hasPremium();
  const prefs = usePrefs.getState();
  const now = Date.now();
  return {
    now,
    serverNow: getServerTime(now),
    clock: useDevice.getState().clock,
    prefs: premium ? prefs : { ...prefs, ...PREMIUM_DEFAULTS },
    favourites: favouriteIds(),
    trackedPlayers: trackedPlayerIds(premium),
    permitted: usePermission.getState().status === 'granted',
    games: getCachedGames(),
    updates: getEntry(updatesResource).data,
    generation: useReplies.getState().generation,
    syncedAt: getEntry(scoreboard).syncedAt,
  };
}
