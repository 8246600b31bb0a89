import type { Team } from '@league/model';
import { dateTopic, teamTopic, type Change, type Topic } from '../db/changes';
import { readGames } from '../db/read/games';
import type { Snapshot, SnapshotReader } from '../db/read/snapshot';
import { readStandings } from '../db/read/standings';
import { readPlayers, readTeam } from '../db/read/teams';
import { readUpdates } from '../db/read/updates';
import type { CacheRequest } from './cache';
import type { JobQueues } from './jobQueues';
import { packReply, type PackedReply } from './packedReply';
import type { Priority } from './priority';
import { createReplyCache } from './replyCache';

type Query = (snapshot: Snapshot) => Promise<object>;

/** The replies of every league route except `/games/:id`, each read once for each change. */
export class ListReplies {
  private readonly readSnapshot: SnapshotReader;
  private readonly readQueues: JobQueues;
  /** Keyed by canonical path, so that other spellings of a path cost no further reads. */
  private readonly replies = createReplyCache();

  constructor(readSnapshot: SnapshotReader, readQueues: JobQueues) {
    this.readSnapshot = readSnapshot;
    this.readQueues = readQueues;
  }

  getCached(path: string): PackedReply | undefined {
    return this.replies.getFresh(path);
  }

  getGames(path: string, dates: string[], priority: Priority): Promise<PackedReply> {
    const request = { key: path, sources: dates.map(dateTopic), priority };
    return this.loadReply(request, (snapshot) => readGames(snapshot, dates));
  }

  getTeam(team: Team): Promise<PackedReply> {
    const { id } = team;
    return this.loadTopic(`/teams/${id}`, teamTopic(id), (snapshot) => readTeam(snapshot, team));
  }

  getStandings(): Promise<PackedReply> {
    return this.loadTopic('/standings', 'standings', readStandings);
  }

  getUpdates(): Promise<PackedReply> {
    return this.loadTopic('/updates', 'updates', readUpdates);
  }

  getPlayers(): Promise<PackedReply> {
    return this.loadTopic('/players', 'players', readPlayers);
  }

  invalidate(change?: Change): void {
    this.replies.invalidate(change);
  }

  clear(): void {
    this.replies.clear();
  }

  /** These paths are a fixed set, so all of them are `live`. */
  private loadTopic(path: string, topic: Topic, query: Query): Promise<PackedReply> {
    return this.loadReply({ key: path, sources: [topic], priority: 'live' }, query);
  }

  private loadReply(request: CacheRequest, query: Query): Promise<PackedReply> {
    const readAndPack = (): Promise<PackedReply> => this.readSnapshot(query).then(packReply);
    return this.replies.getOrLoad(request, () =>
      this.readQueues.runWithReadTimeout(request.priority, readAndPack),
    );
  }
}
