import type { z } from 'zod';
import { gameReplySchema, isNewer, type GameReply } from '@league/replies';
import { isRemoved } from './games';
import { deliver, type Resource } from './replies';
import { getGameDetailKey, heldGames, scoreboard } from './scoreboard';
import { unlessSame } from './unlessSame';

const gameDetailSchema = gameReplySchema.omit({ playsFrom: true }).required({ players: true });

export type GameDetail = z.infer<typeof gameDetailSchema>;

function reuse<T>(held: T[] | undefined, fresh: T[]): T[] {
  return unlessSame(
    held,
    fresh.map((item, index) => unlessSame(held?.[index], item)),
  );
}

export function mergeGameDetail(held: GameDetail | null | undefined, reply: GameReply): GameDetail {
  if (held && !isNewer(reply, held)) return held;
  // A removed game can return with plays but no box score.
  const keptPlayers = reply.lines.length > 0 ? held?.players : [];
  const { playsFrom, plays, players = keptPlayers, lines, badges, ...rest } = reply;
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

/** A game's box score and plays: null while it has none. */
export function gameResource(id: number): Resource<GameDetail | null, GameReply | null> {
  return {
    key: getGameDetailKey(id),
    schema: gameDetailSchema.nullable(),
    fetch: (api, held) => api.getGame(id, held?.game.revision),
    merge: (held, reply) =>
      reply && !isRemoved(heldGames(), reply.game) ? mergeGameDetail(held, reply) : null,
    onData: (detail) =>
      detail &&
      deliver(scoreboard, {
        updatedAt: detail.updatedAt,
        games: [detail.game],
        milestones: detail.badges.filter(({ kind }) => kind === 'Milestone'),
      }),
  };
}
