import { getOtherSide } from '../game';
import type { Side } from '../model';
import { clubOf, type Club } from '../teams';
import type { GameLogEntry } from './model';

/** Goes by the line's team, because the player may have been traded since. */
export function getMatchup({ game, teamId }: GameLogEntry): { side: Side; opponent: Club } {
  const side = game.homeTeamId === teamId ? 'home' : 'away';
  return { side, opponent: clubOf(game, getOtherSide(side)) };
}
