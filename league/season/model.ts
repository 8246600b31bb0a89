import { z } from 'zod';
import { badgeSchema, gameSchema, lineSchema, teamSchema } from '../model';

export const AVERAGED_GAME_TYPES = ['Regular', 'Playoffs'] as const;
export const LEADER_STATS = ['pts', 'reb', 'ast', 'stl', 'blk', 'tpm'] as const;

const gamesPlayed = z.int().positive();

/** The unrounded means of a line's fields. An optional one is absent unless every line has it. */
export const perGameSchema = z.object({
  min: z.number(),
  pts: z.number(),
  reb: z.number(),
  ast: z.number(),
  stl: z.number(),
  blk: z.number(),
  tov: z.number(),
  fgm: z.number(),
  fga: z.number(),
  tpm: z.number(),
  tpa: z.number(),
  ftm: z.number(),
  fta: z.number(),
  plusMinus: z.number(),
  oreb: z.number().optional(),
  dreb: z.number().optional(),
  pf: z.number().optional(),
});

/** Covers the Finals with a final box score in which the player played, for any team. */
export const seasonAveragesSchema = z.object({
  season: z.string(),
  gameType: z.enum(AVERAGED_GAME_TYPES),
  gamesPlayed,
  perGame: perGameSchema,
});

export const gameLogEntrySchema = lineSchema.extend({
  game: gameSchema,
  badges: z.array(badgeSchema),
});

export const rosterAveragesSchema = z.object({
  playerId: z.int(),
  gamesPlayed,
  perGame: perGameSchema.pick({ pts: true, reb: true, ast: true }),
});

export const leaderSchema = z.object({
  playerId: z.int(),
  playerName: z.string(),
  /** The team of his last game in the season. */
  teamId: z.int(),
  gamesPlayed,
  /** The unrounded mean per game. */
  value: z.number(),
});

export const seriesSchema = z.object({
  /** The id of its games without their last digit. */
  id: z.int(),
  round: z.int().min(1).max(4),
  /** Absent in round 4. */
  conference: teamSchema.shape.conference.optional(),
  /** The host of game 1 first. `seed` is absent if none of the team's first-round games is stored. */
  teams: z.array(z.object({ teamId: z.int(), seed: z.int().optional(), wins: z.int() })).length(2),
  /** In order. A game in play has no current score or clock here: `/games` has those. */
  games: z.array(gameSchema),
});

export const playInGameSchema = z.object({
  conference: teamSchema.shape.conference,
  /** The home team first. `seed` is the one with which the team entered the play-in, if known. */
  teams: z.array(z.object({ teamId: z.int(), seed: z.int().optional() })).length(2),
  /** The playoff seed that the winner earns. Absent for the game between 9 and 10. */
  winnerSeed: z.int().optional(),
  game: gameSchema,
});

export type AveragedGameType = (typeof AVERAGED_GAME_TYPES)[number];
export type LeaderStat = (typeof LEADER_STATS)[number];
export type PerGame = z.infer<typeof perGameSchema>;
export type SeasonAverages = z.infer<typeof seasonAveragesSchema>;
export type GameLogEntry = z.infer<typeof gameLogEntrySchema>;
export type RosterAverages = z.infer<typeof rosterAveragesSchema>;
export type Leader = z.infer<typeof leaderSchema>;
export type Series = z.infer<typeof seriesSchema>;
export type PlayInGame = z.infer<typeof playInGameSchema>;
