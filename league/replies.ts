import { z } from 'zod';
import {
  arenaSchema,
  badgeSchema,
  boxScoreTimeSchema,
  depthEntrySchema,
  gameSchema,
  instantSchema,
  lineSchema,
  playerSchema,
  playSchema,
  standingSchema,
  teamSchema,
  teamSituationSchema,
  teamStatsSchema,
  updateSchema,
  type Coverable,
} from './model';
import {
  gameLogEntrySchema,
  LEADER_STATS,
  leaderSchema,
  playInGameSchema,
  rosterAveragesSchema,
  seasonAveragesSchema,
  seriesSchema,
} from './season/model';

/** The most league dates in one request: enough for 15 local days in any zone. */
export const MAX_DAYS = 17;

/** Leaves out items that this version cannot read, so one of them never blanks a list. */
function readableItems<T>(item: z.ZodType<T>): z.ZodType<T[]> {
  return z
    .array(item.nullable().catch(null))
    .transform((items) => items.filter((each) => each !== null));
}

const reply = z.object({
  /** Changes with a new database or a resync. Replies cached in device format 1 have none. */
  generation: z.string().optional(),
  /** Comparable only within one `generation`. */
  updatedAt: instantSchema,
});

export const gamesReplySchema = reply.extend({
  games: readableItems(gameSchema),
  milestones: readableItems(badgeSchema),
});

export const gameReplySchema = reply.extend({
  game: gameSchema,
  /** Absent while the game has plays but no box score. */
  boxScoreAt: boxScoreTimeSchema.optional(),
  /** Like the next four fields, absent unless an imported file has it. */
  teamStats: z.object({ away: teamStatsSchema, home: teamStatsSchema }).optional(),
  /** As of `boxScoreAt`. Absent once that is final. */
  situation: z.object({ away: teamSituationSchema, home: teamSituationSchema }).optional(),
  arena: arenaSchema.optional(),
  attendance: z.int().positive().optional(),
  officials: z.array(z.string()).optional(),
  players: z.array(playerSchema).optional(),
  lines: z.array(lineSchema),
  badges: readableItems(badgeSchema),
  playsFrom: z.int().nonnegative(),
  plays: z.array(playSchema),
});

/** What is known of a game before its tip. Each list is empty until a box score file fills it. */
export const previewReplySchema = reply.extend({
  game: gameSchema,
  arena: arenaSchema.optional(),
  officials: z.array(z.string()),
  starters: z.array(playerSchema),
  inactive: z.array(playerSchema.extend({ reason: z.string() })),
});

export const standingsReplySchema = reply.extend({
  /** Formatted as `2024-25`. Absent if `standings` is empty. */
  season: z.string().optional(),
  standings: z.array(standingSchema),
});

export const teamReplySchema = reply.extend({
  team: teamSchema,
  roster: readableItems(playerSchema),
  depthChart: readableItems(depthEntrySchema),
  /** True if `depthChart` is derived from box scores; otherwise absent. */
  depthChartDerived: z.boolean().optional(),
  /** Regular-season averages of the roster. Absent if none of its players has any in `season`. */
  averages: z.object({ season: z.string(), players: z.array(rosterAveragesSchema) }).optional(),
  games: readableItems(gameSchema),
});

export const updatesReplySchema = reply.extend({ updates: readableItems(updateSchema) });

export const playersReplySchema = reply.extend({ players: readableItems(playerSchema) });

export const playerReplySchema = reply.extend({
  /** If `onRoster` is false, `teamId` is his last team. */
  player: playerSchema.extend({ onRoster: z.boolean() }),
  /** Newest first, so a season's playoffs come before its regular season. */
  seasons: readableItems(seasonAveragesSchema),
  /** Newest first: the Finals that he played in his latest season, and at least his last ten. */
  games: readableItems(gameLogEntrySchema),
});

export const leadersReplySchema = reply.extend({
  /** The season of the standings. Absent until a regular-season game is Final. */
  season: z.string().optional(),
  /** At most ten for each stat, highest first. */
  leaders: z.looseRecord(z.enum(LEADER_STATS), z.array(leaderSchema)),
});

export const playoffsReplySchema = reply.extend({
  /** The latest season with a play-in or playoff game. Absent if there is none. */
  season: z.string().optional(),
  /** In the order of the game ids, as is `series`. */
  playIn: readableItems(playInGameSchema),
  series: readableItems(seriesSchema),
});

export type Reply = z.infer<typeof reply>;
export type GamesReply = z.infer<typeof gamesReplySchema>;
export type GameReply = z.infer<typeof gameReplySchema>;
export type PreviewReply = z.infer<typeof previewReplySchema>;
export type StandingsReply = z.infer<typeof standingsReplySchema> & Coverable;
export type TeamReply = z.infer<typeof teamReplySchema> & Coverable;
export type UpdatesReply = z.infer<typeof updatesReplySchema>;
export type PlayersReply = z.infer<typeof playersReplySchema>;
export type PlayerReply = z.infer<typeof playerReplySchema> & Coverable;
export type LeadersReply = z.infer<typeof leadersReplySchema> & Coverable;
export type PlayoffsReply = z.infer<typeof playoffsReplySchema> & Coverable;

export function isNewer(a: Reply, b: Reply): boolean {
  return Date.parse(a.updatedAt) > Date.parse(b.updatedAt);
}
