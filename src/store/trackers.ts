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
  /** When it was added or last restarted, on the server's clock. */
  createdAt: instantSchema,
  /** The inputs of `createdAt`, kept until the next reply confirms or corrects it. */
  clockEstimate: z
    .object({ deviceTime: z.number(), offset: z.number(), lowerBound: z.number() })
    .optional(),
});

export type Tracker = z.infer<typeof trackerSchema>;

/** What a tracker follows. */
export type TrackerLine = Pick<Tracker, 'playerId' | 'stat' | 'target'>;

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

/** Whether the free tier has a slot for a new tracker, or for the one with `id`. */
export function hasFreeSlot(id?: string): boolean {
  const free = activeTrackers(useTrackers.getState().trackers, false);
  return free.filter((tracker) => tracker.id !== id).length < FREE_TRACKERS;
}

export type FreeTierLimit = 'target' | 'premiumStat' | 'trackerCount';

/** The free tier's limit that saving `tracker` would exceed, if any. */
export function findExceededLimit({ id, stat, isProp }: Tracker): FreeTierLimit | undefined {
  if (isProp) return 'target';
  if (isPremiumStat(stat)) return 'premiumStat';
  return hasFreeSlot(id) ? undefined : 'trackerCount';
}

export function isSameLine(a: TrackerLine, b: TrackerLine): boolean {
  return a.playerId === b.playerId && a.stat === b.stat && a.target === b.target;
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

export interface DeletedTracker {
  tracker: Tracker;
  index: number;
}

/** Returns what `restoreTracker` needs, or undefined if no tracker has `id`. */
export function deleteTracker(id: string): DeletedTracker | undefined {
  const { trackers } = useTrackers.getState();
  const tracker = trackers.find((each) => each.id === id);
  if (!tracker) return undefined;
  void useTrackers.save({ trackers: trackers.filter((each) => each !== tracker) });
  return { tracker, index: trackers.indexOf(tracker) };
}

export function restoreTracker({ tracker, index }: DeletedTracker): void {
  const others = useTrackers.getState().trackers.filter(({ id }) => id !== tracker.id);
  void useTrackers.save({ trackers: [...others.slice(0, index), tracker, ...others.slice(index)] });
}
