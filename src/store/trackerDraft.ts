import type { Stat } from '@league/tracker/stats';
import { targetSchema } from '@league/tracker/target';
import { estimateCreationTime } from './trackerCreationTime';
import { isSameLine, type Tracker, type TrackerLine } from './trackers';

export type TrackedPlayer = Pick<Tracker, 'playerId' | 'playerName' | 'teamId'>;

/** A tracker as the form holds it. */
export interface Draft {
  player: TrackedPlayer;
  stat: Stat;
  isProp: boolean;
  targetText: string;
}

export function newDraft(player: TrackedPlayer): Draft {
  return { player, stat: 'PTS', isProp: false, targetText: '' };
}

export function draftOf({ playerId, playerName, teamId, stat, isProp, target }: Tracker): Draft {
  return { player: { playerId, playerName, teamId }, stat, isProp, targetText: `${target ?? ''}` };
}

export function targetProblem({ isProp, targetText }: Draft): string | undefined {
  return isProp ? targetSchema.safeParse(targetText).error?.issues[0]?.message : undefined;
}

function parseLine({ player, stat, isProp, targetText }: Draft): TrackerLine {
  const target = isProp ? targetSchema.parse(targetText) : undefined;
  return { playerId: player.playerId, stat, target };
}

/** The tracker that saving `draft` would duplicate. `original` is the one being edited, if any. */
export function findDuplicate(
  draft: Draft,
  trackers: Tracker[],
  original?: Tracker,
): Tracker | undefined {
  if (targetProblem(draft)) return undefined;
  const line = parseLine(draft);
  if (original && isSameLine(original, line)) return undefined;
  return trackers.find((tracker) => isSameLine(tracker, line));
}

/** Builds a tracker that starts now. Throws if `draft` has an invalid target. */
export function createTracker(id: string, draft: Draft): Tracker {
  const { player, isProp } = draft;
  return { id, ...player, ...parseLine(draft), isProp, ...estimateCreationTime(player.teamId) };
}

/** Restarts `original` only if `draft` changes its player or stat, or sets a different target. */
export function applyDraft(original: Tracker, draft: Draft): Tracker {
  const line = parseLine(draft);
  if (isSameLine(original, line)) return original;
  const withoutTarget = { ...original, isProp: false, target: undefined };
  return isSameLine(withoutTarget, line) ? withoutTarget : createTracker(original.id, draft);
}
