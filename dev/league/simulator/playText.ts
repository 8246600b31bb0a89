import { shortName } from '@league/names';
import type { Counts } from '@league/playCounts';
import type { Scorebook } from '../scorebook';
import type { Athlete } from './rosters';
import type { Squad } from './squad';

/** What the simulator calls out to the scorer's table. */
export interface Call {
  actionType: string;
  subType?: string;
  /** What happened, without the player's name or his running total. */
  text: string;
  by?: Athlete;
  /** Whose action it is, when it is no one player's. */
  squad?: Squad;
  made?: boolean;
  passer?: Athlete;
}

const RUNNING_TOTALS: Record<string, (stats: Counts) => string> = {
  rebound: (stats) => `Off:${stats.oreb} Def:${stats.dreb}`,
  steal: (stats) => `${stats.stl} STL`,
  block: (stats) => `${stats.blk} BLK`,
  turnover: (stats) => `${stats.tov} TO`,
  foul: (stats) => `${stats.pf} PF`,
};

/** Words a call that the book has recorded, in the league's manner. */
export function playText({ actionType, text, by, made, passer }: Call, book: Scorebook): string {
  if (!by) return text;
  if (actionType === 'substitution' || actionType === 'jumpball') return `${text} ${shortName(by)}`;

  const stats = book.getCounts(by.id);
  const total = made ? `${stats.pts} PTS` : RUNNING_TOTALS[actionType]?.(stats);
  const assist = passer && `(${shortName(passer)} ${book.getCounts(passer.id).ast} AST)`;
  return [made === false && 'MISS', shortName(by), text, total && `(${total})`, assist]
    .filter(Boolean)
    .join(' ');
}
