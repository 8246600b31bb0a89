import { MINUTE } from '@league/calendar';
import { isInPlay } from '@league/game';
import type { Play } from '@league/model';
import { endsAtScore } from '@league/plays';
import { advanceCursor, seekToClock, type Cursor } from '@league/spoilers/cursor';
import { isStalled } from '@league/stalledGame';
import { gameResource, type GameDetail } from '../gameDetail';
import { getEntry } from '../replies';
import { getServerTime } from '../serverClock';
import { revealGames, saveSpoilerChoices, useSpoilerChoices, type WatchAlong } from './choices';

/** After a longer time off screen, only a game that is still live has kept playing. */
const MAX_UNATTENDED_DURATION = 10 * MINUTE;
/** How often playback is saved while no play falls due, so that a break does not count as time off screen. */
const SAVE_INTERVAL = MINUTE;

function getDetail(gameId: number): GameDetail | undefined {
  return getEntry(gameResource(gameId)).data ?? undefined;
}

function hasReachedEnd({ game, plays }: GameDetail, { seq }: Cursor): boolean {
  const lastPlay = plays.at(-1);
  return game.status === 'Final' && endsAtScore(plays, game) && seq >= lastPlay!.seq;
}

function saveWatchAlong(detail: GameDetail, watchAlong: WatchAlong): void {
  const gameId = detail.game.id;
  if (hasReachedEnd(detail, watchAlong)) return revealGames([gameId]);
  const { watchAlongs } = useSpoilerChoices.getState();
  saveSpoilerChoices({ watchAlongs: { ...watchAlongs, [gameId]: watchAlong } });
}

function advanceToNow({ game, plays }: GameDetail, watchAlong: WatchAlong): WatchAlong {
  const { playingAt, ...cursor } = watchAlong;
  if (playingAt === undefined) return watchAlong;

  const now = Date.now();
  const duration = Math.max(0, now - playingAt);
  if (duration > MAX_UNATTENDED_DURATION) {
    if (!isInPlay(game)) return cursor;
    // A cached copy can say Live long after the end, so wait for a current one.
    if (isStalled(game, getServerTime())) return watchAlong;
  }
  return { ...advanceCursor(plays, cursor, duration), playingAt: now };
}

/** `update` returns undefined to save nothing. */
function updateWatchAlong(
  gameId: number,
  update: (
    current: WatchAlong,
    plays: readonly Play[],
    saved: WatchAlong,
  ) => WatchAlong | undefined,
): void {
  const detail = getDetail(gameId);
  const saved = useSpoilerChoices.getState().watchAlongs[gameId];
  if (!detail || !saved) return;
  const updated = update(advanceToNow(detail, saved), detail.plays, saved);
  if (updated) saveWatchAlong(detail, updated);
}

/** Starts paused at the tip. */
export function startWatchAlong(gameId: number): void {
  const detail = getDetail(gameId);
  if (detail) saveWatchAlong(detail, seekToClock(detail.plays, { period: 1, clock: '12:00' }));
}

/** Playback carries on from the new position. */
export function moveCursor(
  gameId: number,
  move: (plays: readonly Play[], cursor: Cursor) => Cursor,
): void {
  updateWatchAlong(gameId, ({ playingAt, ...cursor }, plays) => ({
    ...move(plays, cursor),
    playingAt: playingAt === undefined ? undefined : Date.now(),
  }));
}

export function setPlaying(gameId: number, isPlaying: boolean): void {
  updateWatchAlong(gameId, (current) => ({
    ...current,
    playingAt: isPlaying ? Date.now() : undefined,
  }));
}

/** Shows the plays that have fallen due. Call it regularly while the game is playing on screen. */
export function advancePlayback(gameId: number): void {
  updateWatchAlong(gameId, (current, _plays, saved) => {
    const hasPaused = current.playingAt === undefined;
    const isSaveDue = current.seq !== saved.seq || current.time - saved.time >= SAVE_INTERVAL;
    return hasPaused || isSaveDue ? current : undefined;
  });
}
