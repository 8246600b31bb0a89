import { z } from 'zod';

// The league's own shapes. They are loose, so a recorded file keeps every field on its way through.

export const actionSchema = z.looseObject({
  orderNumber: z.int(),
  period: z.int(),
  clock: z.string(),
  timeActual: z.iso.datetime(),
  actionType: z.string(),
  subType: z.string().optional(),
  teamId: z.int().optional(),
  personId: z.int(),
  assistPersonId: z.int().optional(),
  shotResult: z.string().optional(),
  scoreHome: z.string(),
  scoreAway: z.string(),
});

const sheetPlayerSchema = z.looseObject({
  personId: z.int(),
  firstName: z.string(),
  familyName: z.string(),
  starter: z.string(),
  notPlayingReason: z.string().nullish(),
});

const boxPlayerSchema = sheetPlayerSchema.extend({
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

const arenaSchema = z.looseObject({
  arenaName: z.string(),
  arenaCity: z.string(),
  arenaState: z.string().nullish(),
});

export const boxSchema = z.looseObject({
  gameId: z.string(),
  gameCode: z.string(),
  gameTimeUTC: z.iso.datetime(),
  gameStatus: z.int(),
  gameStatusText: z.string(),
  period: z.int(),
  gameClock: z.string(),
  attendance: z.int().nullish(),
  arena: arenaSchema.nullish(),
  officials: z.array(z.looseObject({ name: z.string() })).nullish(),
  awayTeam: boxTeamSchema,
  homeTeam: boxTeamSchema,
});

export type Action = z.infer<typeof actionSchema>;
export type BoxArena = z.infer<typeof arenaSchema>;
export type SheetPlayer = z.infer<typeof sheetPlayerSchema>;
export type BoxPlayer = z.infer<typeof boxPlayerSchema>;
export type BoxTeam = z.infer<typeof boxTeamSchema>;
export type Box = z.infer<typeof boxSchema>;

/** One team on the score sheet. */
export interface SheetTeam extends Pick<
  BoxTeam,
  'teamId' | 'teamCity' | 'teamName' | 'teamTricode'
> {
  players: SheetPlayer[];
}

/** The fields of a box score that cannot be derived from its actions. */
export interface ScoreSheet extends Pick<
  Box,
  'gameId' | 'gameCode' | 'gameTimeUTC' | 'attendance' | 'arena' | 'officials'
> {
  awayTeam: SheetTeam;
  homeTeam: SheetTeam;
}

/** What a schedule says of a game, and a box score does not. */
export interface ScheduleDetails {
  gameLabel?: string;
  gameSubLabel?: string;
  nationalTvChannel?: string;
}

/** A whole game, simulated or recorded: its final box score and every action. */
export interface LeagueGame {
  box: Box;
  actions: Action[];
  /** Absent for a recorded game. */
  scheduleDetails?: ScheduleDetails;
}

export interface LeagueFile {
  name: string;
  text: string;
}

/** Formats a clock or a player's minutes as the league does: `PT04M12.00S`. */
export function formatDuration(seconds: number): string {
  const tenths = Math.round(seconds * 10);
  const minutes = String(Math.floor(tenths / 600)).padStart(2, '0');
  return `PT${minutes}M${((tenths % 600) / 10).toFixed(2).padStart(5, '0')}S`;
}

/** Returns the seconds of a duration such as `PT04M12.00S`. */
export function parseDuration(duration: string): number {
  const minutesEnd = duration.indexOf('M');
  return Number(duration.slice(2, minutesEnd)) * 60 + Number(duration.slice(minutesEnd + 1, -1));
}
