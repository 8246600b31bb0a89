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
  /** The round, Cup stage or exhibition. Absent for an ordinary regular-season game. */
  label: z.string().optional(),
  /** Each side's wins in the playoff series up to and including this game, if all are stored. */
  seriesWins: z.object({ away: count, home: count }).optional(),
  /** The names of its national TV channels, as `ABC, ESPN`. */
  broadcaster: z.string().optional(),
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
  /** Grows, with `updatedAt`, on any change to the game, its preview, box score or plays. */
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
  /** False for everyone in a final box score. Absent if the file does not say. */
  onCourt: z.boolean().optional(),
  /** Why the player cannot play, as `Right Knee; Soreness`. Never set if `played`. */
  inactiveReason: z.string().optional(),
});

/** A team's totals. `reb` includes `teamReb`, and `tov` includes `teamTov`. */
export const teamStatsSchema = z.object({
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
  oreb: count.optional(),
  pf: count.optional(),
  /** Rebounds and turnovers that are credited to no player. */
  teamReb: count.optional(),
  teamTov: count.optional(),
  paintPts: count.optional(),
  fastBreakPts: count.optional(),
  secondChancePts: count.optional(),
  benchPts: count.optional(),
});

export const teamSituationSchema = z.object({
  timeoutsLeft: count,
  /** True for the team whose opponent is over the period's foul limit. */
  inBonus: z.boolean(),
});

export const arenaSchema = z.object({ name: z.string(), city: z.string().optional() });

/** `x` and `y` are tenths of a foot from the basket: `y` toward midcourt, `x` toward the right corner. */
export const shotSchema = z.object({
  made: z.boolean(),
  points: z.literal([2, 3]),
  x: z.number().optional(),
  y: z.number().optional(),
});

export const SCORE_CATEGORIES = ['paint', 'fastBreak', 'secondChance'] as const;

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
  /** The league's action type, such as `2pt` or `rebound`. Absent if stored by version 1.0.0. */
  type: z.string().optional(),
  /** Only where it changes a stat: `offensive`, `technical`, and a substitution's `in` or `out`. */
  subType: z.string().optional(),
  playerId: id.optional(),
  assistPlayerId: id.optional(),
  /** Wall-clock time. It is not always in the order of the plays. */
  occurredAt: instantSchema.optional(),
  /** The team that has the ball after the play. */
  possessionTeamId: id.optional(),
  /** Only on a field goal attempt. */
  shot: shotSchema.optional(),
  /** Only on a free throw. */
  freeThrowMade: z.boolean().optional(),
  /** Only on a score: the team stats that its points count toward. */
  categories: z.array(z.string()).optional(),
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
  /** True for an item derived from box scores; otherwise absent. */
  derived: z.boolean().optional(),
  /** Only for a derived item: the game whose box score it is from. */
  gameId: id.optional(),
});

export type Team = z.infer<typeof teamSchema>;
export type Conference = Team['conference'];
export type Player = z.infer<typeof playerSchema>;
/** Never sent by the server: the app sets it on data whose result it has masked. */
export interface Coverable {
  isCovered?: true;
}

export type Game = z.infer<typeof gameSchema> & Coverable;
export type GameStatus = Game['status'];
export type Score = Pick<Game, 'homeScore' | 'awayScore'>;
export type Side = 'away' | 'home';
export type BoxScoreTime = z.infer<typeof boxScoreTimeSchema>;
export type PlayerGameLine = z.infer<typeof lineSchema>;
export type TeamStats = z.infer<typeof teamStatsSchema>;
export type TeamSituation = z.infer<typeof teamSituationSchema>;
export type Arena = z.infer<typeof arenaSchema>;
export type Shot = z.infer<typeof shotSchema>;
export type ScoreCategory = (typeof SCORE_CATEGORIES)[number];
export type Play = z.infer<typeof playSchema>;
export type Badge = z.infer<typeof badgeSchema>;
export type Standing = z.infer<typeof standingSchema>;
export type DepthEntry = z.infer<typeof depthEntrySchema>;
export type Update = z.infer<typeof updateSchema>;
export type UpdateType = Update['type'];
export type Severity = (typeof SEVERITIES)[number];
