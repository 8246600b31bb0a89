import type { Side } from '@league/model';
import type { LeagueGame } from '../feed';
import type { Roster } from './rosters';

/** Biases a game from the action at `fromIndex` on. Earlier actions do not change. */
export interface SimulationOverride {
  fromIndex: number;
  /** Part of the seed, so that each attempt gives a different game. */
  attempt: number;
  /** Favours the trailing team. */
  close?: boolean;
  /** A player who takes most shots until he has a milestone's points. */
  hotHandId?: number;
}

/** Everything that decides a simulated game. Its id is its seed. */
export interface GamePlan extends Record<Side, Roster> {
  gameId: string;
  tip: number;
  overrides?: SimulationOverride[];
}

export interface SimulatedGame extends LeagueGame {
  plan: GamePlan;
}

export function isSimulated(game: LeagueGame): game is SimulatedGame {
  return 'plan' in game;
}
