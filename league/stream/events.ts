import isEmpty from 'lodash/isEmpty';
import { z } from 'zod';
import { detailPatchSchema, type DetailPatch } from './detailPatch';
import {
  leagueMessageSchema,
  syncMessageSchema,
  type LeagueMessage,
  type SyncMessage,
} from './messages';
import { restoreKeys, shortenKeys } from './shortKeys';

/**
 * A client receives thousands of events a game, so they have short names and positional arguments.
 * A new format needs a new name for `sync`: an app that gets no `sync` polls instead.
 */
export const EVENTS = { sync: 's', league: 'l', game: 'g' } as const;

type LeagueArguments = [seq: number, games: unknown, otherFields?: object];
type GameArguments = [id: number, revision: number, baseAge?: number, changes?: unknown];

export interface ServerEvents {
  [EVENTS.sync](message: SyncMessage): void;
  [EVENTS.league](...args: LeagueArguments): void;
  /** Sent only to the clients that watch the game. */
  [EVENTS.game](...args: GameArguments): void;
}

export interface ClientEvents {
  /** Replaces the set of games for which this connection receives `EVENTS.game`. */
  watch(gameIds: number[]): void;
}

const anyObject = z.looseObject({});

const leagueArgumentsSchema = z.tuple([z.int(), z.array(z.unknown()), anyObject.optional()]);

const gameArgumentsSchema = z.tuple([
  z.int(),
  z.int(),
  z.int().optional(),
  z.preprocess(restoreKeys, anyObject).optional(),
]);

export function encodeLeagueMessage(message: LeagueMessage): LeagueArguments {
  const { seq, games = [], ...otherFields } = message;
  return isEmpty(otherFields) ? [seq, shortenKeys(games)] : [seq, shortenKeys(games), otherFields];
}

export function encodeDetailPatch({ id, revision, base, ...changes }: DetailPatch): GameArguments {
  if (base === undefined) return [id, revision];
  return [id, revision, revision - base, shortenKeys(changes)];
}

/** Like the other decoders, returns undefined if the event's `args` are invalid. */
export function decodeSyncMessage(args: unknown[]): SyncMessage | undefined {
  return syncMessageSchema.safeParse(args[0]).data;
}

export function decodeLeagueMessage(args: unknown[]): LeagueMessage | undefined {
  const { data } = leagueArgumentsSchema.safeParse(args);
  if (!data) return undefined;
  const [seq, games, otherFields] = data;
  const message = { ...otherFields, seq, ...(games.length > 0 && { games: restoreKeys(games) }) };
  return leagueMessageSchema.safeParse(message).data;
}

export function decodeDetailPatch(args: unknown[]): DetailPatch | undefined {
  const { data } = gameArgumentsSchema.safeParse(args);
  if (!data) return undefined;
  const [id, revision, baseAge, changes] = data;
  if (baseAge === undefined) return { id, revision };
  return detailPatchSchema.safeParse({ ...changes, id, revision, base: revision - baseAge }).data;
}
