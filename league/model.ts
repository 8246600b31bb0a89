import { z } from 'zod';

const id = z.int();
const count = z.int().nonnegative();
export const instantSchema = z.iso.datetime();

export const teamSchema = z.object({
  id,
  abbreviation: z.string(),
  city: z.string(),
  name: z.string(),
  conference: z.enum(['East', 'West']),
  division: z.string(),
});

export const playerSchema = z.object({
  id,
  firstName: z.string(),
  lastName: z.string(),
  position: z.string(),
  jersey: z.string(),
  teamId: id,
});

export const gameSchema = z.object({
  id,
  /** The league (US Eastern) date. */
  date: z.iso.date(),
  tipTime: instantSchema.nullable(),
  status: z.enum(['Scheduled', 'Live', 'Halftime', 'Final', 'Postponed']),
  /** Only with the status `Postponed`. */
  statusNote: z.enum(['Cancelled', 'Suspended']).optional(),
  /** True for a playoff game that the series score has not yet made certain; otherwise absent. */
  ifNecessary: z.boolean().optional(),
  /** 0 before the tip; 5 is the first overtime. */
  period: count,
  /** `4:12`, `0:17` or `0:05.2` while in play, otherwise empty. */
  clock: z.string(),
  homeTeamId: id,
  awayTeamId: id,
  /** Only for a team outside the 30. */
  homeTeamName: z.string().optional(),
  awayTeamName: z.string().optional(),
  homeTeamCode: z.string().optional(),
  awayTeamCode: z.string().optional(),
  homeScore: count,
  awayScore: count,
  /** One entry for each started period. A Final lists only periods whose full score is known. */
  periodScores: z.object({ home: z.array(count), away: z.array(count) }),
  endedAt: instantSchema.nullable(),
  /** Grows, with `updatedAt`, on any change to the game, its lines or its plays. */
  revision: count,
  updatedAt: instantSchema,
});

/** The game time of a box score, which can trail its game. `clock` is empty if `final`. */
export const boxScoreTimeSchema = z.object({
  period: count,
  clock: z.string(),
  final: z.boolean(),
});

export const lineSchema = z.object({
  gameId: id,
  playerId: id,
  teamId: id,
  starter: z.boolean(),
  played: z.boolean(),
  min: z.string(),
  pts: count,
  reb: count,
  ast: count,
  stl: count,
  blk: count,
  tov: count,
  fgm: count,
  fga: count,
  tpm: count,
  tpa: count,
  ftm: count,
  fta: count,
  plusMinus: z.int(),
  oreb: count.optional(),
  dreb: count.optional(),
  pf: count.optional(),
});

export const playSchema = z.object({
  gameId: id,
  /** The league's order number: rising, with gaps, and kept when a play is inserted before it. */
  seq: count,
  period: count,
  clock: z.string(),
  teamId: id.optional(),
  text: z.string(),
  homeScore: count,
  awayScore: count,
  isClutch: z.boolean(),
});

export const badgeSchema = z.object({
  playerId: id,
  playerName: z.string(),
  teamId: id,
  gameId: id,
  kind: z.enum(['DoubleDouble', 'TripleDouble', 'Milestone']),
  stat: z.enum(['PTS', 'REB', 'AST']).optional(),
  label: z.string(),
  earnedAt: instantSchema,
});

export const standingSchema = z.object({
  teamId: id,
  wins: count,
  losses: count,
  gamesBack: z.number(),
  divGamesBack: z.number(),
  streak: z.string(),
  last10: z.string(),
  confRank: count,
  divRank: count,
});

export const depthEntrySchema = z.object({
  teamId: id,
  position: z.string(),
  order: count,
  playerId: id,
});

export const UPDATE_TYPES = ['Injury', 'Trade', 'Lineup'] as const;
export const SEVERITIES = ['Out', 'Doubtful', 'Questionable', 'Probable', 'Day-to-day'] as const;

export const updateSchema = z.object({
  id: z.string(),
  type: z.enum(UPDATE_TYPES),
  teamId: id,
  /** Only for a trade: the teams in it besides `teamId`. */
  otherTeamIds: z.array(id).optional(),
  playerId: id.optional(),
  playerName: z.string().optional(),
  severity: z.enum(SEVERITIES).optional(),
  headline: z.string(),
  body: z.string(),
  publishedAt: instantSchema,
});

export type Team = z.infer<typeof teamSchema>;
export type Player = z.infer<typeof playerSchema>;
export type Game = z.infer<typeof gameSchema>;
export type GameStatus = Game['status'];
export type Score = Pick<Game, 'homeScore' | 'awayScore'>;
export type Side = 'away' | 'home';
export type BoxScoreTime = z.infer<typeof boxScoreTimeSchema>;
export type PlayerGameLine = z.infer<typeof lineSchema>;
export type Play = z.infer<typeof playSchema>;
export type Badge = z.infer<typeof badgeSchema>;
export type Standing = z.infer<typeof standingSchema>;
export type DepthEntry = z.infer<typeof depthEntrySchema>;
export type Update = z.infer<typeof updateSchema>;
export type UpdateType = Update['type'];
export type Severity = (typeof SEVERITIES)[number];
