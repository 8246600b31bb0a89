import { DAY } from '../calendar';
import { seasonOf } from '../gameId';
import type { Player, Update } from '../model';

/** A difference between two games further apart may be old, or due to games that are not stored. */
export const MAX_GAME_GAP = 14 * DAY;

export type NamedPlayer = Pick<Player, 'id' | 'firstName' | 'lastName'>;

/** A game that updates are derived from. Times are in milliseconds. */
export interface SourceGame {
  id: number;
  date: string;
  /** The start of `date` if the tip time is unknown. */
  tipTime: number;
  /** The modification time of its box score, which is never in the future. */
  fileTime: number;
}

export interface DerivedUpdate extends Omit<Update, 'id' | 'severity' | 'derived'> {
  gameId: number;
  /** The team of a lineup change, or the player of a move. A correction does not change it. */
  subjectId: number;
}

export function areComparable(previous: SourceGame, game: SourceGame): boolean {
  return (
    seasonOf(previous.id) === seasonOf(game.id) && game.tipTime - previous.tipTime <= MAX_GAME_GAP
  );
}

/** Returns the time `leadTime` before the tip, or the file's time if that is earlier. */
export function getPublishedAt({ tipTime, fileTime }: SourceGame, leadTime = 0): string {
  return new Date(Math.min(tipTime - leadTime, fileTime)).toISOString();
}
