import type { Side } from '@league/model';
import type { LeagueGame } from '../feed';
import type { Roster } from './rosters';

/** Steers a game after its first `from` actions, which stay exactly as they were. */
export interface Twist {
  from: number;
  /** Another take is another roll of the dice. */
  take: number;
  /** The trailing team fights back. */
  close?: boolean;
  /** The id of a player who is fed the ball until he has a milestone's points. */
  hotHand?: number;
}

/** Everything that decides a simulated game. Its id is its seed. */
export interface GamePlan extends Record<Side, Roster> {
  gameId: string;
  tip: number;
  twists?: Twist[];
}

export interface SimulatedGame extends LeagueGame {
  plan: GamePlan;
}

export function isSimulated(game: LeagueGame): game is SimulatedGame {
  return 'plan' in game;
}
