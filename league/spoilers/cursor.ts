import findLast from 'lodash/findLast';
import findLastIndex from 'lodash/findLastIndex';
import sortedLastIndex from 'lodash/sortedLastIndex';
import takeWhile from 'lodash/takeWhile';
import { z } from 'zod';
import { SECOND } from '../calendar';
import { clockSeconds, elapsedSeconds, type GameTime } from '../clock';
import type { Play } from '../model';
import { isSubstitution } from '../plays';

/** A position in a game's plays. */
export const cursorSchema = z.object({
  /** The last play that is shown, or -1. Not an index, because the league inserts and deletes plays. */
  seq: z.int(),
  /** On the plays' wall clock: at that play, or between it and the next. */
  time: z.number(),
});

export type Cursor = z.infer<typeof cursorSchema>;

/** Playback needs the times twice a second, and parsing a game's worth takes milliseconds. */
const playTimesCache = new WeakMap<readonly Play[], number[]>();

/** Never decreasing. Plays with no `occurredAt` are timed by the game clock. */
function getPlayTimes(plays: readonly Play[]): number[] {
  const cached = playTimesCache.get(plays);
  if (cached) return cached;

  const hasWallClock = plays[0]?.occurredAt !== undefined;
  let latestTime = 0;
  const times = plays.map((play) => {
    const time = hasWallClock ? Date.parse(play.occurredAt ?? '') : elapsedSeconds(play) * SECOND;
    if (time > latestTime) latestTime = time;
    return latestTime;
  });
  playTimesCache.set(plays, times);
  return times;
}

/** An `index` of -1 is before the first play. */
function getCursorAt(plays: readonly Play[], index: number): Cursor {
  const time = getPlayTimes(plays)[Math.max(index, 0)] ?? 0;
  return { seq: plays[index]?.seq ?? -1, time };
}

export function getPlaysUpTo(plays: readonly Play[], { seq }: Pick<Cursor, 'seq'>): Play[] {
  return takeWhile(plays, (play) => play.seq <= seq);
}

/** Includes every play at exactly `target`. */
export function seekToClock(plays: readonly Play[], target: GameTime): Cursor {
  const targetSeconds = elapsedSeconds(target);
  const playCount = takeWhile(
    plays,
    (play) => play.period <= target.period && elapsedSeconds(play) <= targetSeconds,
  ).length;
  const cursor = getCursorAt(plays, playCount - 1);
  const lastPlay = plays[playCount - 1];
  // The clock may be stopped at that play, and it is safer to be behind the fan's screen than ahead.
  if (lastPlay && elapsedSeconds(lastPlay) === targetSeconds) return cursor;

  // A stoppage follows a play, so the game clock was running just before the next one.
  const anchorIndex = Math.min(playCount, plays.length - 1);
  const anchor = plays[anchorIndex];
  if (!anchor) return cursor;
  const offset = (targetSeconds - elapsedSeconds(anchor)) * SECOND;
  return { ...cursor, time: Math.max(cursor.time, getCursorAt(plays, anchorIndex).time + offset) };
}

function seekForward(
  plays: readonly Play[],
  cursor: Cursor,
  isSkipped: (play: Play) => boolean,
): Cursor {
  const index = plays.findIndex((play) => play.seq > cursor.seq && !isSkipped(play));
  return index < 0 ? cursor : getCursorAt(plays, index);
}

/** Steps pass over substitutions, which are a fifth of all plays. */
export function stepForward(plays: readonly Play[], cursor: Cursor): Cursor {
  return seekForward(plays, cursor, isSubstitution);
}

export function stepBack(plays: readonly Play[], cursor: Cursor): Cursor {
  const shownPlays = getPlaysUpTo(plays, cursor);
  const currentIndex = findLastIndex(shownPlays, (play) => !isSubstitution(play));
  const earlierPlays = shownPlays.slice(0, Math.max(currentIndex, 0));
  const index = findLastIndex(earlierPlays, (play) => !isSubstitution(play));
  return index < 0 ? cursor : getCursorAt(plays, index);
}

function isTimeout({ type }: Play): boolean {
  return type === 'timeout';
}

/** Reads only `shownPlays`, because the length of the gap ahead would say what is coming. */
export function isAtBreak(shownPlays: readonly Play[]): boolean {
  const play = findLast(shownPlays, (each) => !isSubstitution(each));
  if (!play) return false;
  return isTimeout(play) || (play.type === 'period' && clockSeconds(play.clock) === 0);
}

export function skipBreak(plays: readonly Play[], cursor: Cursor): Cursor {
  const lastPlay = getPlaysUpTo(plays, cursor).at(-1);
  if (!lastPlay) return cursor;
  if (clockSeconds(lastPlay.clock) === 0) return stepForward(plays, cursor);

  // After a timeout, stop where the clock restarts, so that the next play is not given away.
  const next = seekForward(plays, cursor, (play) => isSubstitution(play) || isTimeout(play));
  const nextPlay = getPlaysUpTo(plays, next).at(-1)!;
  const runningTime = (elapsedSeconds(nextPlay) - elapsedSeconds(lastPlay)) * SECOND;
  return advanceCursor(plays, cursor, Math.max(0, next.time - runningTime - cursor.time));
}

/** Moves `duration` milliseconds along the plays' wall clock. */
export function advanceCursor(plays: readonly Play[], cursor: Cursor, duration: number): Cursor {
  const time = cursor.time + duration;
  const lastDuePlay = plays[sortedLastIndex(getPlayTimes(plays), time) - 1];
  return { seq: Math.max(cursor.seq, lastDuePlay?.seq ?? -1), time };
}
