import type { Team } from '@league/model';
import { getGamesDigest } from '@league/stream/gamePatch';
import { dateTopic, type Change, type Topic } from '../db/changes';
import { readGames } from '../db/read/games';
import { LEADERS_TOPICS, readLeaders } from '../db/read/leaders';
import { PLAYER_TOPICS, readPlayer } from '../db/read/player';
import { readPlayoffs } from '../db/read/playoffs';
import { readPreview } from '../db/read/preview';
import type { Snapshot, SnapshotReader } from '../db/read/snapshot';
import { readStandings } from '../db/read/standings';
import { getTeamTopics, readPlayers, readTeam } from '../db/read/teams';
import { readUpdates } from '../db/read/updates';
import type { CacheRequest } from './cache';
import type { JobQueues } from './jobQueues';
import {
  ALWAYS_REVALIDATED,
  packNotFound,
  packReply,
  UNCHANGED,
  type PackedReply,
  type RouteReply,
} from './packedReply';
import type { Priority } from './priority';
import { createReplyCache } from './replyCache';

type Query = (snapshot: Snapshot) => Promise<object>;

interface ListReply extends PackedReply {
  /** Only for `/games`. */
  digest?: string;
}

function skipIfUnchanged(reply: ListReply, clientDigest: string | undefined): RouteReply {
  return clientDigest !== undefined && clientDigest === reply.digest ? UNCHANGED : reply;
}

/** The replies of every league route except `/games/:id`, each read once for each change. */
export class ListReplies {
  private readonly readSnapshot: SnapshotReader;
  private readonly readQueues: JobQueues;
  /** Keyed by canonical path, so that other spellings of a path cost no further reads. */
  private readonly replies = createReplyCache<ListReply>();

  constructor(readSnapshot: SnapshotReader, readQueues: JobQueues) {
    this.readSnapshot = readSnapshot;
    this.readQueues = readQueues;
  }

  getCached(path: string, digest?: string): RouteReply | undefined {
    const reply = this.replies.getFresh(path);
    return reply && skipIfUnchanged(reply, digest);
  }

  async getGames(
    path: string,
    dates: string[],
    priority: Priority,
    digest?: string,
  ): Promise<RouteReply> {
    const request = { key: path, sources: dates.map(dateTopic), priority };
    const reply = await this.loadReply(request, async () => {
      const games = await this.readSnapshot((snapshot) => readGames(snapshot, dates));
      return { ...(await packReply(games)), digest: getGamesDigest(games) };
    });
    return skipIfUnchanged(reply, digest);
  }

  getPreview(gameId: number, priority: Priority): Promise<PackedReply> {
    const request = { key: `/games/${gameId}/preview`, sources: [gameId], priority };
    return this.loadReply(request, async () => {
      const { generation, preview } = await this.readSnapshot((snapshot) =>
        readPreview(snapshot, gameId),
      );
      if (!preview) return packNotFound('No game has this id.', generation);
      // Clients request it as soon as the stream announces a change, so a CDN must not reuse it.
      return packReply(preview, ALWAYS_REVALIDATED);
    });
  }

  getTeam(team: Team): Promise<PackedReply> {
    const { id } = team;
    return this.loadTopics(`/teams/${id}`, getTeamTopics(id), (snapshot) =>
      readTeam(snapshot, team),
    );
  }

  /** Clients choose `id`, so these replies are `background`. */
  getPlayer(id: number): Promise<PackedReply> {
    const key = `/players/${id}`;
    return this.loadReply({ key, sources: PLAYER_TOPICS, priority: 'background' }, async () => {
      const { generation, reply } = await this.readSnapshot((snapshot) => readPlayer(snapshot, id));
      return reply ? packReply(reply) : packNotFound('No player has this id.', generation);
    });
  }

  getLeaders(): Promise<PackedReply> {
    return this.loadTopics('/leaders', LEADERS_TOPICS, readLeaders);
  }

  getStandings(): Promise<PackedReply> {
    return this.loadTopics('/standings', ['standings'], readStandings);
  }

  getPlayoffs(): Promise<PackedReply> {
    return this.loadTopics('/playoffs', ['playoffs'], readPlayoffs);
  }

  getUpdates(): Promise<PackedReply> {
    return this.loadTopics('/updates', ['updates'], readUpdates);
  }

  getPlayers(): Promise<PackedReply> {
    return this.loadTopics('/players', ['players'], readPlayers);
  }

  invalidate(change?: Change): void {
    this.replies.invalidate(change);
  }

  clear(): void {
    this.replies.clear();
  }

  /** These paths are a fixed set, so all of them are `live`. */
  private loadTopics(path: string, topics: Topic[], query: Query): Promise<PackedReply> {
    return this.loadReply({ key: path, sources: topics, priority: 'live' }, () =>
      this.readSnapshot(query).then(packReply),
    );
  }

  private loadReply(
    request: CacheRequest,
    readAndPack: () => Promise<ListReply>,
  ): Promise<ListReply> {
    return this.replies.getOrLoad(request, () =>
      this.readQueues.runWithReadTimeout(request.priority, readAndPack),
    );
  }
}
