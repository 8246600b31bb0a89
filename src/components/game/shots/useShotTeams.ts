import { getMatchupColours } from '@/constants/matchupColours';
import { useTheme } from '@/hooks/useTheme';
import { SIDES } from '@league/game';
import type { Game } from '@league/model';
import { clubOf, type Club } from '@league/teams';

export interface ShotTeam extends Club {
  colour: string;
}

/** Returns all that a chart needs of `game`, away team first. It does not change with the score. */
export function useShotTeams(game: Game): ShotTeam[] {
  const colours = getMatchupColours(game, useTheme());
  return SIDES.map((side) => ({ ...clubOf(game, side), colour: colours[side] }));
}
