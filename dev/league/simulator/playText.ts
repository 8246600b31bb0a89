import { shortName } from '@league/names';
import type { Counts } from '@league/playCounts';
import type { Scorebook } from '../scorebook';
import type { Athlete } from './rosters';
import type { ShotLocation } from './shots';
import type { Squad } from './squad';

export interface ActionInput {
  actionType: string;
  subType?: string;
  qualifiers?: string[];
  /** What happened, without the player's name or his running total. */
  text: string;
  athlete?: Athlete;
  /** The team of an action that has no `athlete`. */
  squad?: Squad;
  made?: boolean;
  passer?: Athlete;
  location?: ShotLocation;
}

const TOTAL_FORMATTERS: Record<string, (counts: Counts) => string> = {
  rebound: ({ oreb, dreb }) => `Off:${oreb} Def:${dreb}`,
  steal: ({ stl }) => `${stl} STL`,
  block: ({ blk }) => `${blk} BLK`,
  turnover: ({ tov }) => `${tov} TO`,
  foul: ({ pf }) => `${pf} PF`,
};

/** Returns the league's description of an action that `book` has already recorded. */
export function formatPlayText(input: ActionInput, book: Scorebook): string {
  const { actionType, text, athlete, made, passer } = input;
  if (!athlete) return text;
  const name = shortName(athlete);
  if (actionType === 'substitution' || actionType === 'jumpball') return `${text} ${name}`;
  if (made === false) return `MISS ${name} ${text}`;

  const counts = book.getCounts(athlete.id);
  const total = TOTAL_FORMATTERS[actionType]?.(counts) ?? `${counts.pts} PTS`;
  const assist = passer ? ` (${shortName(passer)} ${book.getCounts(passer.id).ast} AST)` : '';
  return `${name} ${text} (${total})${assist}`;
}
