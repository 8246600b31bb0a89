import uniqueId from 'lodash/uniqueId';
import type { GameReply } from '@league/replies';
import type { Change } from '../db/changes';
import { readGameDetail, type GameDetail, type MissingGame } from '../db/read/gameDetail';
import type { SnapshotReader } from '../db/read/snapshot';
import { Cache } from './cache';
import { buildGameReply, getGameDelta } from './gameDelta';
import { JobQueues } from './jobQueues';
import {
  ALWAYS_REVALIDATED,
  packNotFound,
  packReply,
  SHARED_BRIEFLY,
  UNCHANGED,
  type PackedReply,
  type RouteReply,
} from './packedReply';
import type { Priority } from './priority';
import { createReplyCache } from './replyCache';

const MAX_GAMES_PER_SEGMENT = 100;
/** Each compression in progress holds megabytes of encoder state. */
const PACK_CONCURRENCY = { live: 2, background: 1 };
/** A client that is following a game lacks fewer plays than this. */
const MAX_RECENT_PLAYS = 30;

/** `readId` is unique to one database read. */
type StoredGame = (GameDetail | MissingGame) & { readId: string };

export interface GameQuery {
  since?: number;
  /** The generation of `since`. A client that names it gets a 204 if it is up to date. */
  generation?: string;
}

function isUnchanged({ whole }: StoredGame, { since, generation }: GameQuery): boolean {
  return whole !== null && whole.generation === generation && whole.game.revision === since;
}

/** A revision from another generation says nothing about what the client holds. */
function getValidSince(
  { whole }: StoredGame,
  { since, generation }: GameQuery,
): number | undefined {
  return generation === undefined || generation === whole?.generation ? since : undefined;
}

/** Equal for all values of `since` that give the same content. */
function getReplyKey(game: StoredGame, since: number | undefined): string {
  if (!game.whole) return `missing/${game.generation}`;
  const { playsFrom, includesPlayers, isUpToDate } = getGameDelta(game, since);
  return `${game.readId}/${playsFrom}/${includesPlayers}/${isUpToDate}`;
}

/** A game has hundreds of these replies, which start in the middle of its plays. */
function isLargeDelta(game: StoredGame, since: number | undefined): boolean {
  if (!game.whole) return false;
  const { playsFrom } = getGameDelta(game, since);
  return playsFrom > 0 && game.whole.plays.length - playsFrom > MAX_RECENT_PLAYS;
}

function packGameReply(game: StoredGame, since: number | undefined): Promise<PackedReply> {
  if (!game.whole) {
    return packNotFound('Stats are not yet available for this game.', game.generation);
  }
  const delta = getGameDelta(game, since);
  // Clients request this same URL when the game next changes, so a CDN must not reuse the reply.
  const cacheControl = delta.isUpToDate ? ALWAYS_REVALIDATED : SHARED_BRIEFLY;
  return packReply(buildGameReply(game.whole, delta), cacheControl);
}

/** The replies of `/games/:id`. One read of a game answers every value of `since`. */
export class GameReplies {
  private readonly readSnapshot: SnapshotReader;
  private readonly readQueues: JobQueues;
  private readonly packQueues = new JobQueues(PACK_CONCURRENCY);
  private readonly games = new Cache<StoredGame>(MAX_GAMES_PER_SEGMENT);
  /** Keyed by content, so its entries are never invalidated. */
  private readonly replies = createReplyCache();

  constructor(readSnapshot: SnapshotReader, readQueues: JobQueues) {
    this.readSnapshot = readSnapshot;
    this.readQueues = readQueues;
  }

  getCached(gameId: number, query: GameQuery): RouteReply | undefined {
    const game = this.games.getFresh(String(gameId));
    if (!game) return undefined;
    if (isUnchanged(game, query)) return UNCHANGED;
    return this.replies.getFresh(getReplyKey(game, getValidSince(game, query)));
  }

  async getWholeGame(gameId: number, priority: Priority): Promise<GameReply | null> {
    return (await this.loadGame(gameId, priority)).whole;
  }

  async getGame(gameId: number, query: GameQuery, gamePriority: Priority): Promise<RouteReply> {
    const game = await this.loadGame(gameId, gamePriority);
    if (isUnchanged(game, query)) return UNCHANGED;

    const since = getValidSince(game, query);
    const key = getReplyKey(game, since);
    const priority = isLargeDelta(game, since) ? 'background' : gamePriority;
    return this.replies.getOrLoad({ key, sources: [], priority }, () =>
      this.packQueues.run(priority, () => packGameReply(game, since)),
    );
  }

  invalidate(change?: Change): void {
    this.games.invalidate(change);
  }

  clear(): void {
    this.games.clear();
    this.replies.clear();
  }

  private loadGame(gameId: number, priority: Priority): Promise<StoredGame> {
    return this.games.getOrLoad({ key: String(gameId), sources: [gameId], priority }, () =>
      this.readQueues.runWithReadTimeout(priority, async () => {
        // Backpressure: every queued compression keeps its game in memory.
        await this.packQueues.waitForBacklog(priority);
        const game = await this.readSnapshot((snapshot) => readGameDetail(snapshot, gameId));
        return { ...game, readId: uniqueId() };
      }),
    );
  }
}
