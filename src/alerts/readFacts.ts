import { useDevice } from '@/store/device';
import { hasPremium } from '@/store/entitlement';
import { favouriteIds, useFavourites } from '@/store/favourites';
import { useLedger } from '@/store/ledger';
import { PREMIUM_DEFAULTS, usePrefs } from '@/store/prefs';
import { entryOf, useReplies } from '@/store/replies';
import { updatesResource } from '@/store/resources';
import { heldGames, scoreboard } from '@/store/scoreboard';
import { trackedPlayerIds, useTrackers } from '@/store/trackers';
import { SECOND } from '@league/calendar';
import { isJustNow, type Contact, type Facts } from './facts';
import { usePermission } from './permission';

/** A request can take 8 s and its `Date` header has whole seconds, so a smaller skew is noise. */
const LEAST_SKEW = 10 * SECOND;

/** Defaults in place of the fan's own data would cancel or repeat their alerts. */
export function isFanDataLoaded(): boolean {
  return [useFavourites, usePrefs, useTrackers, useLedger].every((store) => store.isLoaded());
}

/** Undefined if the last request failed, or there has been none: a cached entry has no attempt. */
export function readContact(): Contact | undefined {
  const { attemptedAt, confirmedAt, failures } = entryOf(scoreboard);
  if (!attemptedAt || failures > 0 || confirmedAt === undefined) return undefined;
  const skew = confirmedAt - attemptedAt;
  return { at: attemptedAt, skew: Math.abs(skew) < LEAST_SKEW ? 0 : skew };
}

export function hasJustTriedServer(now: number): boolean {
  return isJustNow(entryOf(scoreboard).attemptedAt, now);
}

export function readFacts(contact: Contact | undefined): Facts {
  const premium = hasPremium();
  const prefs = usePrefs.getState();
  return {
    now: Date.now(),
    clock: useDevice.getState().clock,
    prefs: premium ? prefs : { ...prefs, ...PREMIUM_DEFAULTS },
    favourites: favouriteIds(),
    trackedPlayers: trackedPlayerIds(premium),
    permitted: usePermission.getState().status === 'granted',
    games: heldGames(),
    updates: entryOf(updatesResource).data,
    generation: useReplies.getState().generation,
    contact,
  };
}
