import type { LocalClock } from '@/format/time';
import type { Games } from '@/store/games';
import type { Prefs } from '@/store/prefs';
import type { Cover } from '@/store/spoilers/cover';
import { HOUR, MINUTE } from '@league/calendar';
import { isInPlay } from '@league/game';
import type { Game, Update } from '@league/model';
import type { Stat } from '@league/tracker/stats';

export interface TrackerTarget {
  playerId: number;
  playerName: string;
  teamId: number;
  stat: Stat;
  target: number;
  /** Set once the tracker reads Hit. */
  hit?: { gameId: number; value: number };
}

/** Everything that the planner reads, besides the ledger. */
export interface PlannerInput {
  now: number;
  /** `now` on the server's clock. */
  serverNow: number;
  clock: LocalClock;
  /** Without premium, the premium options are at their defaults. */
  prefs: Prefs;
  cover: Cover;
  favouriteIds: readonly number[];
  trackedPlayerIds: readonly number[];
  targets: readonly TrackerTarget[];
  /** Whether the system will show notifications. */
  isPermitted: boolean;
  games: Games;
  injuries: readonly Update[];
  /** The `updatedAt` of the list that `injuries` came from. Absent if no list is loaded. */
  injuriesListedAt?: string;
  /** The server generation of `games` and `injuries`. */
  generation?: string;
  /** When the server last confirmed `games`, on the device's clock. Absent for a cached copy. */
  syncedAt?: number;
}

const MAX_FRESH_AGE = MINUTE;
/** A live game that has not changed for this long has a stopped feed. */
const MAX_LIVE_GAME_AGE = 3 * HOUR;

export function isRecent(instant: number, now: number): boolean {
  return Math.abs(now - instant) < MAX_FRESH_AGE;
}

/** Converts the server's time of a past event to the device's clock. */
export function toDeviceTime(serverTime: string, { now, serverNow }: PlannerInput): number {
  return Math.min(now, Date.parse(serverTime) - (serverNow - now));
}

function getGameAge(game: Game, input: PlannerInput): number {
  return input.now - toDeviceTime(game.updatedAt, input);
}

export function hasChangedRecently(game: Game, input: PlannerInput): boolean {
  return input.syncedAt !== undefined && getGameAge(game, input) < MAX_FRESH_AGE;
}

/** Whether the server has confirmed the state of `game` within the last minute. */
export function isConfirmed(game: Game, input: PlannerInput): boolean {
  const { syncedAt, now } = input;
  return syncedAt !== undefined && (isRecent(syncedAt, now) || hasChangedRecently(game, input));
}

export function isConfirmedInPlay(game: Game, input: PlannerInput): boolean {
  return isInPlay(game) && isConfirmed(game, input) && getGameAge(game, input) < MAX_LIVE_GAME_AGE;
}
