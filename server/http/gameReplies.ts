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
  /** The generation that `since` belongs to. A client that names it gets a 204 if it is up to date. */
  generation?: string;
}

interface ReplyPlan {
  /** Equal for all values of `since` that give the same content. */
  key: string;
  /** False for the hundreds of large deltas that start in the middle of the plays. */
  isCommon: boolean;
  pack(): Promise<PackedReply>;
}

function isUnchanged({ whole }: StoredGame, { since, generation }: GameQuery): boolean {
  return whole !== null && whole.generation === generation && whole.game.revision === since;
}

function planReply(game: StoredGame, { since, generation }: GameQuery): ReplyPlan {
  if (!game.whole) {
    return {
      key: `missing/${game.generation}`,
      isCommon: true,
      pack: () => packNotFound('Stats are not yet available for this game.', game.generation),
    };
  }
  const isOtherGeneration = generation !== undefined && generation !== game.whole.generation;
  const delta = getGameDelta(game, isOtherGeneration ? undefined : since);
  const { playsFrom, includesPlayers, isUpToDate } = delta;
  // Clients request this same URL when the game next changes, so a CDN must not reuse the reply.
  const cacheControl = isUpToDate ? ALWAYS_REVALIDATED : SHARED_BRIEFLY;
  return {
    key: `${game.readId}/${playsFrom}/${includesPlayers}/${isUpToDate}`,
    isCommon: playsFrom === 0 || game.whole.plays.length - playsFrom <= MAX_RECENT_PLAYS,
    pack: () => packReply(buildGameReply(game.whole, delta), cacheControl),
  };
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

  getCached(gameId: number, query: GameQuery): PackedReply | undefined {
    const game = this.games.getFresh(String(gameId));
    if (!game) return undefined;
    return isUnchanged(game, query) ? UNCHANGED : this.replies.getFresh(planReply(game, query).key);
  }

  async getWholeGame(gameId: number, priority: Priority): Promise<GameReply | null> {
    return (await this.loadGame(gameId, priority)).whole;
  }

  async getGame(gameId: number, query: GameQuery, gamePriority: Priority): Promise<PackedReply> {
    const game = await this.loadGame(gameId, gamePriority);
    if (isUnchanged(game, query)) return UNCHANGED;

    const { key, isCommon, pack } = planReply(game, query);
    const priority = isCommon ? gamePriority : 'background';
    return this.replies.getOrLoad({ key, sources: [], priority }, () =>
      this.packQueues.run(priority, pack),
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
