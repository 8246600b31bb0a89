import uniqueId from 'lodash/uniqueId';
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

interface ReplyPlan {
  /** Equal for all values of `since` that give the same content. */
  key: string;
  /** False for the hundreds of large deltas that start in the middle of the plays. */
  isCommon: boolean;
  pack(): Promise<PackedReply>;
}

function planReply(game: StoredGame, since: number | undefined): ReplyPlan {
  if (!game.whole) {
    return {
      key: `missing/${game.generation}`,
      isCommon: true,
      pack: () => packNotFound('Stats are not yet available for this game.', game.generation),
    };
  }
  const delta = getGameDelta(game, since);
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

  getCached(gameId: number, since: number | undefined): PackedReply | undefined {
    const game = this.games.getFresh(String(gameId));
    return game && this.replies.getFresh(planReply(game, since).key);
  }

  async getGame(
    gameId: number,
    since: number | undefined,
    gamePriority: Priority,
  ): Promise<PackedReply> {
    const { key, isCommon, pack } = planReply(await this.loadGame(gameId, gamePriority), since);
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
