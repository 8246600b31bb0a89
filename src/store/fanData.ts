import { loadEntitlement } from './entitlement';
import { useFavourites } from './favourites';
import { useLedger } from './ledger';
import { useOnboarding } from './onboarding';
import { usePrefs } from './prefs';
import { useSpoilerChoices } from './spoilers/choices';
import { confirmCreationTimes } from './trackerCreationTime';
import { useTrackers } from './trackers';

const SAVED_STORES = [
  useOnboarding,
  useFavourites,
  usePrefs,
  useSpoilerChoices,
  useTrackers,
  useLedger,
];

/** Safe to repeat: it retries only what could not be read or written before. */
export async function loadFanData(): Promise<void> {
  await Promise.all([loadEntitlement(), ...SAVED_STORES.map((store) => store.load())]);
  // A reply may have arrived before the trackers were read.
  confirmCreationTimes();
}

/** Gives up on what still cannot be read, and keeps the rest. */
export async function discardUnreadableData(): Promise<void> {
  await loadFanData();
  const unreadable = SAVED_STORES.filter((store) => !store.isLoaded());
  await Promise.all(unreadable.map((store) => store.reset()));
}
