import { str as crc32 } from 'crc-32';
import stringify from 'fast-json-stable-stringify';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { z } from 'zod';
import { badgeSchema, gameSchema, type Badge, type Game } from '../model';
import { applyFields, changedFieldsSchema, diffFields, type ChangedFields } from './fields';

/** What `/games` holds about one game. */
export interface GameSummary {
  game: Game;
  milestones: Badge[];
}

/**
 * `[id, revision, fields, maxAge]`, a tuple because every client receives one for every basket.
 * It applies to a copy whose revision is at most `maxAge` lower. With no `maxAge`, `fields` is whole.
 */
export const gamePatchSchema = z.tuple([z.int(), z.int(), changedFieldsSchema, z.int().optional()]);

export type GamePatch = z.infer<typeof gamePatchSchema>;

const milestonesSchema = z.array(badgeSchema);

/** Omits the fields that identify a game and its version. */
export function getGameFields({ id, revision, updatedAt, ...fields }: Game): ChangedFields {
  return fields;
}

/** Returns undefined if the result is not a valid game. */
export function applyGameFields(
  before: Pick<Game, 'id'>,
  revision: number,
  fields: ChangedFields | undefined,
): Game | undefined {
  const version = { revision, updatedAt: new Date(revision).toJSON() };
  const game = { tipTime: null, endedAt: null, ...applyFields(before, fields), ...version };
  return gameSchema.safeParse(game).data;
}

export function toSummaries(games: readonly Game[], milestones: readonly Badge[]): GameSummary[] {
  const milestonesByGame = groupBy(milestones, 'gameId');
  return games.map((game) => ({ game, milestones: milestonesByGame[game.id] ?? [] }));
}

function getSummaryFields({ game, milestones }: GameSummary): ChangedFields {
  return { ...getGameFields(game), milestones };
}

/** Returns undefined if only the revision changed. */
export function createGamePatch(
  before: GameSummary | undefined,
  after: GameSummary,
): GamePatch | undefined {
  const { id, revision, date } = after.game;
  // A client holds only some dates, so it may have no copy of a game that moves.
  if (before?.game.date !== date) return [id, revision, diffFields({}, getSummaryFields(after))];

  const fields = diffFields(getSummaryFields(before), getSummaryFields(after));
  if (Object.keys(fields).length === 0) return undefined;
  // A client can hold a game without its milestones, so they are always sent whole.
  if (fields.milestones) fields.milestones = after.milestones;
  return [id, revision, fields, revision - before.game.revision];
}

/** Returns `cached` if it already includes the patch, and undefined if the patch does not apply. */
export function applyGamePatch(
  cached: GameSummary | undefined,
  [id, revision, fields, maxAge]: GamePatch,
): GameSummary | undefined {
  if (cached && cached.game.revision >= revision) return cached;
  const isWhole = maxAge === undefined;
  if (!isWhole && (!cached || cached.game.revision < revision - maxAge)) return undefined;

  const base = isWhole ? undefined : cached;
  const game = applyGameFields(base?.game ?? { id }, revision, fields);
  const milestones = milestonesSchema.safeParse(fields.milestones ?? base?.milestones).data;
  return game && milestones && { game, milestones };
}

/** A checksum of a `/games` reply without its revisions, so that a poll can skip an equal reply. */
export function getGamesDigest(reply: {
  generation?: string;
  games: readonly Game[];
  milestones: readonly Badge[];
}): string {
  const summaries = toSummaries(sortBy(reply.games, 'id'), reply.milestones);
  const content = summaries.map((summary) => [summary.game.id, getSummaryFields(summary)]);
  return (crc32(stringify([reply.generation, content])) >>> 0).toString(36);
}
