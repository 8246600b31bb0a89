import type { LocalClock } from '@/format/time';
import type { Games } from '@/store/games';
import type { Prefs } from '@/store/prefs';
import { HOUR, MINUTE } from '@league/calendar';
import { isInPlay } from '@league/game';
import type { Game } from '@league/model';
import type { UpdatesReply } from '@league/replies';

/** All that the planner knows, besides the ledger. */
export interface Facts {
  now: number;
  /** `now` on the server's clock. */
  serverNow: number;
  clock: LocalClock;
  /** As they act: without premium, the premium options are at their defaults. */
  prefs: Prefs;
  favourites: readonly number[];
  trackedPlayers: readonly number[];
  /** Whether the system will show notifications. */
  permitted: boolean;
  games: Games;
  updates?: UpdatesReply;
  /** The server generation of `games` and `updates`. */
  generation?: string;
  /** When the server last confirmed `games`, on the device's clock. Absent for a cached copy. */
  syncedAt?: number;
}

const FRESH_FOR = MINUTE;
/** A game that stands still for longer is one whose feed stopped, not one in play. */
const LONGEST_DELAY = 3 * HOUR;

export function isJustNow(instant: number, now: number): boolean {
  return Math.abs(now - instant) < FRESH_FOR;
}

/** When something that the server reports happened, on the device's clock. */
export function happenedAt(serverTime: string, { now, serverNow }: Facts): number {
  return Math.min(now, Date.parse(serverTime) - (serverNow - now));
}

function ageOf(game: Game, facts: Facts): number {
  return facts.now - happenedAt(game.updatedAt, facts);
}

export function hasJustChanged(game: Game, facts: Facts): boolean {
  return facts.syncedAt !== undefined && ageOf(game, facts) < FRESH_FOR;
}

/** Whether the game is known to be in this state now, and is not merely remembered so. */
export function isSeenNow(game: Game, facts: Facts): boolean {
  const { syncedAt, now } = facts;
  return syncedAt !== undefined && (isJustNow(syncedAt, now) || hasJustChanged(game, facts));
}

export function isSeenInPlay(game: Game, facts: Facts): boolean {
  return isInPlay(game) && isSeenNow(game, facts) && ageOf(game, facts) < LONGEST_DELAY;
}
