import type { LeagueFile, LeagueGame } from './feed';
import type { InjuryRow } from './files/csv';
import { gameFiles, postponementFile, type PostponementText } from './files/json';
import { actionsBy } from './timeline';

/** A game that is known to the end, and given out action by action as its time comes. */
export interface Broadcast {
  game: LeagueGame;
  /** How many of its actions are out. */
  shown: number;
  postponed: boolean;
}

export interface LiveLeague {
  broadcasts: Broadcast[];
  injuries: InjuryRow[];
  /** Files that wait for the importer, oldest first. */
  outbox: LeagueFile[];
}

export function broadcastOf(game: LeagueGame): Broadcast {
  return { game, shown: 0, postponed: false };
}

/** Whether the game has anything left to play. */
export function isOpen({ game, shown, postponed }: Broadcast): boolean {
  return !postponed && shown < game.actions.length;
}

/** Puts out the files of every game that has moved on by an instant. */
export function advance({ broadcasts, outbox }: LiveLeague, now: number): void {
  for (const broadcast of broadcasts.filter(isOpen)) {
    const due = actionsBy(broadcast.game, now);
    if (due <= broadcast.shown) continue;
    broadcast.shown = due;
    outbox.push(...gameFiles(broadcast.game, due));
  }
}

export function postpone(
  { outbox }: LiveLeague,
  broadcast: Broadcast,
  statusText: PostponementText = 'PPD',
): void {
  broadcast.postponed = true;
  outbox.push(postponementFile(broadcast.game, broadcast.shown, statusText));
}
