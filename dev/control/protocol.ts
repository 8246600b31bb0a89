import type { Game, Side } from '@league/model';

export const CONTROLS = ['tip', 'close', 'milestone', 'injury', 'end', 'postpone'] as const;

export type Control = (typeof CONTROLS)[number];

/** `GET /games` lists each team's current or next game, soonest first. */
export interface OpenGame extends Pick<Game, 'id' | 'awayTeamId' | 'homeTeamId'> {
  controls: Control[];
}

/** The body of `POST /orders`. */
export interface Order {
  id: number;
  control: Control;
  /** Whose player gets the milestone or the injury. */
  side: Side;
}

/** A sentence on what an order did, or why it was refused. */
export interface ControlReply {
  message: string;
}
