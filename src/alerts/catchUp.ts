import type { LocalClock } from '@/format/time';
import type { Services } from '@/services/services';
import { tick } from '@/store/device';
import { flushCache } from '@/store/deviceCache';
import { loadFanData } from '@/store/fanData';
import { getEntry } from '@/store/replies';
import { scoreboard } from '@/store/scoreboard';
import { refreshLeague } from '@/store/sync';
import { getReconciler } from './reconciler';
import { fetchTargetGames } from './targets';

/** One wake-up with no screen: fetches, reconciles, and tells whether the server answered. */
export async function catchUp(services: Services, clock: LocalClock): Promise<boolean> {
  tick(clock);
  await Promise.all([loadFanData(), refreshLeague(services.league)]);
  await fetchTargetGames(services.league);
  await getReconciler(services).resync();
  await flushCache();
  return getEntry(scoreboard).failureCount === 0;
}
