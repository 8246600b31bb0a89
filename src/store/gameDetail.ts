import isEqual from 'lodash/isEqual';
import type { z } from 'zod';
import { gameReplySchema, isNewer, type GameReply } from '@league/replies';
import { deliver, type Resource } from './replies';
import { scoreboard } from './scoreboard';

const gameDetailSchema = gameReplySchema.omit({ playsFrom: true }).required({ players: true });

export type GameDetail = z.infer<typeof gameDetailSchema>;

/** Keeps the identity of what did not change, so that its rows are not drawn again. */
function reuse<T>(held: T[] = [], fresh: T[]): T[] {
  if (isEqual(held, fresh)) return held;
  return fresh.map((item, index) => (isEqual(held[index], item) ? (held[index] as T) : item));
}

export function mergeGameDetail(held: GameDetail | null | undefined, reply: GameReply): GameDetail {
  if (held && !isNewer(reply, held)) return held;
  const { playsFrom, plays, players = held?.players, lines, badges, ...rest } = reply;
  const keptPlays = held?.plays.slice(0, playsFrom) ?? [];
  if (!players || keptPlays.length < playsFrom) {
    throw new Error('The reply builds on a copy that is no longer held.');
  }
  return {
    ...rest,
    players: reuse(held?.players, players),
    lines: reuse(held?.lines, lines),
    badges: reuse(held?.badges, badges),
    plays: [...keptPlays, ...plays],
  };
}

/** A game's box score and plays: null until it has any. */
export function gameResource(id: number): Resource<GameDetail | null, GameReply | null> {
  return {
    key: `game/${id}`,
    schema: gameDetailSchema.nullable(),
    fetch: (api, held) => api.getGame(id, held?.game.revision),
    merge: (held, reply) => (reply ? mergeGameDetail(held, reply) : (held ?? null)),
    onData: (detail) =>
      detail &&
      deliver(scoreboard, {
        updatedAt: detail.updatedAt,
        games: [detail.game],
        milestones: detail.badges.filter(({ kind }) => kind === 'Milestone'),
      }),
  };
}
