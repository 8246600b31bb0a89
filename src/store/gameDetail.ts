import { replaceEqualDeep } from '@tanstack/react-query';
import type { z } from 'zod';
import { getTrailingTime, isBoxScoreFinal } from '@league/boxScoreTime';
import { MINUTE } from '@league/calendar';
import { hasScore } from '@league/game';
import type { Game } from '@league/model';
import { gameReplySchema, isNewer, type GameReply } from '@league/replies';
import { isRemoved } from './games';
import { getPollInterval, POLL_INTERVAL } from './polling';
import { getEntry, mergeReply, type Replies, type Resource } from './replies';
import { getCachedGames, getGameDetailKey, scoreboard } from './scoreboard';
import { getServerTime } from './serverClock';

/** How long after a game's end the app polls for its final box score. */
const FINAL_BOX_SCORE_TIMEOUT = 30 * MINUTE;

const gameDetailSchema = gameReplySchema.omit({ playsFrom: true }).required({ players: true });
const storedDetailSchema = gameDetailSchema.nullable();

export type GameDetail = z.infer<typeof gameDetailSchema>;

/** Everything that `reply` leaves unchanged keeps its identity, at any depth. */
export function mergeGameDetail(
  cached: GameDetail | null | undefined,
  reply: GameReply,
): GameDetail {
  if (cached && isNewer(cached, reply)) return cached;
  // A removed game can return with plays but no box score.
  const keptPlayers = reply.lines.length > 0 ? cached?.players : [];
  const { playsFrom, plays, players = keptPlayers, ...rest } = reply;
  const keptPlays = cached?.plays.slice(0, playsFrom) ?? [];
  if (!players || keptPlays.length < playsFrom) {
    throw new Error('The reply builds on a copy that is no longer cached.');
  }
  return replaceEqualDeep(cached, { ...rest, players, plays: [...keptPlays, ...plays] });
}

/**
 * Whether the game is an unconfirmed copy that version 1.0.0 may have stored. That version dropped
 * fields, such as a play's `type`, which no delta would bring.
 */
export function needsWholeReply(id: number): boolean {
  const { data, syncedAt } = getEntry(gameResource(id));
  return syncedAt === undefined && data?.plays[0]?.type === undefined;
}

function isAwaitingFinalBoxScore(game: Game, detail: GameDetail | null | undefined): boolean {
  if (game.status !== 'Final' || (detail?.lines.length && isBoxScoreFinal(detail, game))) {
    return false;
  }
  return getServerTime() - Date.parse(game.endedAt ?? game.updatedAt) < FINAL_BOX_SCORE_TIMEOUT;
}

function selectPollInterval(id: number, state: Replies): number | undefined {
  const game = getCachedGames(state).byId[id];
  if (!game) return undefined;
  const detail = getEntry(gameResource(id), state).data;
  const isBehind = detail && isNewer(game, detail.game);
  return isBehind || isAwaitingFinalBoxScore(game, detail)
    ? POLL_INTERVAL
    : getPollInterval([game]);
}

function selectIsOutdated(id: number, state: Replies): boolean {
  const game = getCachedGames(state).byId[id];
  const { data, syncedAt } = getEntry(gameResource(id), state);
  if (!game || !data || syncedAt !== undefined) return false;
  return isNewer(game, data.game) && getTrailingTime(data, game) !== undefined;
}

function mergeIntoScoreboard(detail: GameDetail | null): void {
  if (!detail) return;
  mergeReply(scoreboard, {
    updatedAt: detail.updatedAt,
    games: [detail.game],
    milestones: detail.badges.filter(({ kind }) => kind === 'Milestone'),
  });
}

/** A game's box score and plays: null while it has none. */
export function gameResource(id: number): Resource<GameDetail | null, GameReply | null> {
  return {
    key: getGameDetailKey(id),
    schema: storedDetailSchema,
    isTransient: true,
    fetch: (api, { cached, generation, signal }) =>
      cached && generation && !needsWholeReply(id)
        ? api.getGame(id, cached.game.revision, { generation, signal })
        : api.getGame(id, undefined, { signal }),
    merge: (cached, reply) =>
      reply && !isRemoved(getCachedGames(), reply.game) ? mergeGameDetail(cached, reply) : null,
    onData: mergeIntoScoreboard,
    usesGame: (game) => game.id === id,
    selectPollInterval: (state) => selectPollInterval(id, state),
    selectIsOutdated: (state) => selectIsOutdated(id, state),
  };
}

/** Null if the game has no stats, and undefined if that is unknown. */
export function selectGameDetail(id: number, state: Replies): GameDetail | null | undefined {
  const { data, syncedAt, failureCount } = getEntry(gameResource(id), state);
  const game = getCachedGames(state).byId[id];
  const isUnconfirmed = syncedAt === undefined || failureCount > 0;
  // An old 404 may be from before the tip.
  return data === null && isUnconfirmed && game && hasScore(game) ? undefined : data;
}
