import { z } from 'zod';
import { instantSchema } from '@league/model';
import { STATS } from '@league/tracker/stats';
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

export function isPremiumLine({ stat, isProp }: Pick<Tracker, 'stat' | 'isProp'>): boolean {
  return isProp || stat === 'STL' || stat === 'BLK' || stat === '3PM';
}

/** The trackers that work. Without premium the rest are locked, never deleted. */
export function activeTrackers(trackers: Tracker[], premium: boolean): Tracker[] {
  if (premium) return trackers;
  return trackers.filter((tracker) => !isPremiumLine(tracker)).slice(0, FREE_TRACKERS);
}

export function trackedPlayerIds(premium: boolean): number[] {
  return activeTrackers(useTrackers.getState().trackers, premium).map(({ playerId }) => playerId);
}

/** The list as it would be with this tracker added or, if its id is there, replaced. */
function listWith(tracker: Tracker): Tracker[] {
  const { trackers } = useTrackers.getState();
  return trackers.some(({ id }) => id === tracker.id)
    ? trackers.map((each) => (each.id === tracker.id ? tracker : each))
    : [...trackers, tracker];
}

export function isFreeToSave(tracker: Tracker): boolean {
  const others = activeTrackers(useTrackers.getState().trackers, false).filter(
    ({ id }) => id !== tracker.id,
  );
  return !isPremiumLine(tracker) && others.length < FREE_TRACKERS;
}

export function saveTracker(tracker: Tracker): void {
  void useTrackers.save({ trackers: listWith(tracker) });
}

export function deleteTracker(id: string): void {
  const { trackers } = useTrackers.getState();
  void useTrackers.save({ trackers: trackers.filter((tracker) => tracker.id !== id) });
}
