import { z } from 'zod';
import { instantSchema } from '@league/model';
import { STATS, type Stat } from '@league/tracker/stats';
import { savedStore } from './savedStore';

const trackerSchema = z.object({
  id: z.string(),
  playerId: z.int(),
  /** The name and team when the tracker was saved, so that it can be drawn with no league data. */
  playerName: z.string(),
  teamId: z.int(),
  stat: z.enum(STATS),
  target: z.number().positive().optional(),
  isProp: z.boolean(),
  createdAt: instantSchema,
});

export type Tracker = z.infer<typeof trackerSchema>;

export const useTrackers = savedStore<{ trackers: Tracker[] }>({
  name: 'trackers',
  version: 1,
  schema: z.object({ trackers: z.array(trackerSchema) }),
  initial: { trackers: [] },
});

export const FREE_TRACKERS = 3;

export function isPremiumStat(stat: Stat): boolean {
  return stat === 'STL' || stat === 'BLK' || stat === '3PM';
}

function isPremiumLine({ stat, isProp }: Tracker): boolean {
  return isProp || isPremiumStat(stat);
}

/** The trackers that work. Without premium the rest are locked, never deleted. */
export function activeTrackers(trackers: Tracker[], premium: boolean): Tracker[] {
  if (premium) return trackers;
  return trackers.filter((tracker) => !isPremiumLine(tracker)).slice(0, FREE_TRACKERS);
}

export function trackedPlayerIds(premium: boolean): number[] {
  return activeTrackers(useTrackers.getState().trackers, premium).map(({ playerId }) => playerId);
}

/** Whether a free place is open, to a new tracker or to the one with this id. */
export function hasFreePlace(id?: string): boolean {
  const free = activeTrackers(useTrackers.getState().trackers, false);
  return free.filter((tracker) => tracker.id !== id).length < FREE_TRACKERS;
}

export type FreeTierLimit = 'target' | 'premiumStat' | 'trackerCount';

/** The free tier's limit that saving `tracker` would exceed, if any. */
export function findExceededLimit({ id, stat, isProp }: Tracker): FreeTierLimit | undefined {
  if (isProp) return 'target';
  if (isPremiumStat(stat)) return 'premiumStat';
  return hasFreePlace(id) ? undefined : 'trackerCount';
}

/** Adds the tracker, or replaces the one with its id. */
export function saveTracker(tracker: Tracker): void {
  const { trackers } = useTrackers.getState();
  void useTrackers.save({
    trackers: trackers.some(({ id }) => id === tracker.id)
      ? trackers.map((each) => (each.id === tracker.id ? tracker : each))
      : [...trackers, tracker],
  });
}

export function deleteTracker(id: string): void {
  const { trackers } = useTrackers.getState();
  void useTrackers.save({ trackers: trackers.filter((tracker) => tracker.id !== id) });
}
