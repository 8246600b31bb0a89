import { z } from 'zod';
import { instantSchema } from '../model';
import { gamePatchSchema } from './gamePatch';
import { updatesPatchSchema } from './updatesPatch';

/** Two full nights of games. */
export const MAX_WATCHED_GAMES = 30;

/**
 * A group of routes. `teams` stands for rosters and depth charts, and not for the teams' games.
 * `averages` stands for the lines of final box scores. `playoffs` ignores live scores.
 */
export const STREAM_TOPICS = [
  'games',
  'standings',
  'updates',
  'players',
  'teams',
  'averages',
  'playoffs',
] as const;

export type StreamTopic = (typeof STREAM_TOPICS)[number];

/** When each topic last changed. A reply with an earlier `updatedAt` may be out of date. */
export type TopicTimes = Partial<Record<StreamTopic, string>>;

const topicTimesSchema: z.ZodType<TopicTimes> = z.record(z.string(), instantSchema);

/** Sent on connecting, and to every client when the generation changes. */
export const syncMessageSchema = z.object({
  generation: z.string(),
  /** The number of the last `league` message. */
  seq: z.int(),
  topics: topicTimesSchema,
});

/** Sent to every client. One with only `seq` is a heartbeat. */
export const leagueMessageSchema = z.object({
  /** One more than in the previous message, unless the client missed one. */
  seq: z.int(),
  games: z.array(gamePatchSchema).optional(),
  removed: z.object({ gameIds: z.array(z.int()), updatedAt: instantSchema }).optional(),
  updates: updatesPatchSchema.optional(),
  /** The topics with changes that this message does not carry. */
  topics: topicTimesSchema.optional(),
});

export type SyncMessage = z.infer<typeof syncMessageSchema>;
export type LeagueMessage = z.infer<typeof leagueMessageSchema>;
