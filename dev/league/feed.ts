import { z } from 'zod';
import type { GameTime } from '@league/clock';

// The league's own shapes. They are loose, so a recorded file keeps every field on its way through.

export const actionSchema = z.looseObject({
  period: z.int(),
  clock: z.string(),
  timeActual: z.iso.datetime(),
  actionType: z.string(),
  subType: z.string().optional(),
  teamId: z.int().optional(),
  personId: z.int(),
  assistPersonId: z.int().optional(),
  shotResult: z.string().optional(),
});

const boxPlayerSchema = z.looseObject({
  personId: z.int(),
  firstName: z.string(),
  familyName: z.string(),
  starter: z.string(),
  played: z.string(),
  statistics: z.looseObject({ points: z.int() }),
});

const boxTeamSchema = z.looseObject({
  teamId: z.int(),
  teamCity: z.string(),
  teamName: z.string(),
  teamTricode: z.string(),
  score: z.int(),
  periods: z.array(z.looseObject({ period: z.int(), score: z.int() })),
  players: z.array(boxPlayerSchema),
});

export const boxSchema = z.looseObject({
  gameId: z.string(),
  gameCode: z.string(),
  gameTimeUTC: z.iso.datetime(),
  gameStatus: z.int(),
  gameStatusText: z.string(),
  period: z.int(),
  gameClock: z.string(),
  awayTeam: boxTeamSchema,
  homeTeam: boxTeamSchema,
});

export type Action = z.infer<typeof actionSchema>;
export type BoxPlayer = z.infer<typeof boxPlayerSchema>;
export type BoxTeam = z.infer<typeof boxTeamSchema>;
export type Box = z.infer<typeof boxSchema>;

/** One team on the score sheet. */
export interface SheetTeam extends Pick<
  BoxTeam,
  'teamId' | 'teamCity' | 'teamName' | 'teamTricode'
> {
  players: Pick<BoxPlayer, 'personId' | 'firstName' | 'familyName' | 'starter'>[];
}

/** What a box score knows before the tip. */
export interface ScoreSheet extends Pick<Box, 'gameId' | 'gameCode' | 'gameTimeUTC'> {
  awayTeam: SheetTeam;
  homeTeam: SheetTeam;
}

/** A whole game, simulated or recorded: its final box score and every action. */
export interface LeagueGame {
  box: Box;
  actions: Action[];
}

export interface LeagueFile {
  name: string;
  text: string;
}

/** The league's spelling of a clock or a player's minutes: `PT04M12.00S`. */
export function feedDuration(seconds: number): string {
  const tenths = Math.round(seconds * 10);
  const minutes = String(Math.floor(tenths / 600)).padStart(2, '0');
  return `PT${minutes}M${((tenths % 600) / 10).toFixed(2).padStart(5, '0')}S`;
}

export function gameTimeOf({ period, clock }: Action): GameTime {
  return { period, clock: clock.replace(/PT(\d+)M(.+)S/, '$1:$2') };
}
