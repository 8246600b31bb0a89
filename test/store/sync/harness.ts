import type { LeagueApi } from '@/services/LeagueApi';
import { enterBackground, enterForeground } from '@/store/device';
import { clearLeagueData } from '@/store/query/eviction';
import { subscribeToResource } from '@/store/query/subscriptions';
import { startLeagueSync } from '@/store/sync';
import { NOW } from '@test/fixtures/model';

const CLOCK = { zone: 'America/New_York', uses24Hours: false };

const cleanups: (() => void)[] = [];

export const advanceTimers = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

export async function stopSync() {
  for (const cleanup of cleanups.splice(0)) cleanup();
  await clearLeagueData();
}

afterEach(stopSync);

/** Starts the app's sync in the foreground, on fake timers and with no screen. */
export function startSync(api: LeagueApi) {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  enterForeground(CLOCK);
  cleanups.push(startLeagueSync(api));
}

/** Subscribes as a visible screen would. Returns the function that closes the screen. */
export function openScreen(...subscription: Parameters<typeof subscribeToResource>) {
  const { unsubscribe } = subscribeToResource(...subscription);
  cleanups.push(unsubscribe);
  return unsubscribe;
}

export function reopenApp() {
  enterBackground();
  enterForeground(CLOCK);
}
