import type { LocalClock } from '@/format/time';
import type { Games } from '@/store/games';
import type { Prefs } from '@/store/prefs';
import { HOUR, MINUTE } from '@league/calendar';
import { isInPlay } from '@league/game';
import type { Game } from '@league/model';
import type { UpdatesReply } from '@league/replies';

/** The server's last answer in this run of the app. */
export interface Contact {
  /** On the device's clock. */
  at: number;
  /** How far the server's clock is ahead of the device's. */
  skew: number;
}

/** All that the planner knows, besides the ledger. */
export interface Facts {
  now: number;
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
  /** While this is absent, the league data is only what the device had cached. */
  contact?: Contact;
}

const FRESH_FOR = MINUTE;
/** A game that stands still for longer is one whose feed stopped, not one in play. */
const LONGEST_DELAY = 3 * HOUR;

export function isJustNow(instant: number, now: number): boolean {
  return Math.abs(now - instant) < FRESH_FOR;
}

/** When something that the server reports happened, on the device's clock. */
export function happenedAt(serverTime: string, { now, contact }: Facts): number {
  return Math.min(now, Date.parse(serverTime) - (contact?.skew ?? 0));
}

function ageOf(game: Game, facts: Facts): number {
  return facts.now - happenedAt(game.updatedAt, facts);
}

export function hasJustChanged(game: Game, facts: Facts): boolean {
  return facts.contact !== undefined && ageOf(game, facts) < FRESH_FOR;
}

/** Whether the game is known to be in this state now, and is not merely remembered so. */
export function isSeenNow(game: Game, facts: Facts): boolean {
  const { contact, now } = facts;
  return contact !== undefined && (isJustNow(contact.at, now) || hasJustChanged(game, facts));
}

export function isSeenInPlay(game: Game, facts: Facts): boolean {
  return isInPlay(game) && isSeenNow(game, facts) && ageOf(game, facts) < LONGEST_DELAY;
}
