import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import max from 'lodash/max';
import random from 'lodash/random';
import sortBy from 'lodash/sortBy';
import type { LeagueApi, LeagueStream, StreamListener } from '@/services/LeagueApi';
import { SECOND } from '@league/calendar';
import type { DetailPatch } from '@league/stream/detailPatch';
import {
  MAX_WATCHED_GAMES,
  type LeagueMessage,
  type StreamTopic,
  type SyncMessage,
} from '@league/stream/messages';
import { gameResource } from '../gameDetail';
import { getPreviewResource } from '../preview';
import { findOpenGameIds, findOpenIds, findResources, queryClient } from '../query/client';
import { invalidateResource } from '../query/invalidation';
import { adoptGeneration, getEntry, isStreamLive, useReplies } from '../replies';
import { updatesResource } from '../resources';
import { scoreboard } from '../scoreboard';
import { confirmStreamedData } from './confirmation';
import {
  handleDetailPatch,
  handleGamePatch,
  handleRemoval,
  handleUpdatesPatch,
  invalidatePreview,
} from './patches';
import { invalidateTopic, markTopicStale, recordTopicTimes, type TopicChange } from './topics';

/** A `league` message names these only for a change that is too large to send. */
const BULK_TOPICS: StreamTopic[] = ['games', 'updates'];
/** A CDN may reuse a reply for a second. */
const MIN_REFETCH_DELAY = SECOND;
export const MAX_REFETCH_DELAY = 4 * SECOND;

type RefetchScope = StreamTopic | 'all';

function invalidateAllResources(): void {
  for (const resource of findResources()) void invalidateResource(resource);
}

/** Applies the stream's messages to the store, and refetches whatever they cannot bring. */
export class StreamSync implements StreamListener {
  private readonly stream: LeagueStream;
  private readonly unsubscribeFromQueries: () => void;
  private readonly scheduledRefetches = new Map<RefetchScope, () => void>();
  private refetchTimer?: ReturnType<typeof setTimeout>;
  /** The number of the last `league` message, while connected. */
  private seq?: number;
  private watchedIds: number[] = [];

  constructor(api: LeagueApi) {
    this.stream = api.openStream(this);
    this.unsubscribeFromQueries = queryClient.getQueryCache().subscribe(({ type }) => {
      if (type !== 'observerAdded' && type !== 'observerRemoved') return;
      // One render can replace several subscriptions. This still runs before their requests.
      void Promise.resolve().then(() => this.updateWatchedGames());
    });
  }

  close(): void {
    this.stream.close();
    this.unsubscribeFromQueries();
    clearTimeout(this.refetchTimer);
    this.onDisconnect();
  }

  onSync({ generation, seq, topics }: SyncMessage): void {
    this.seq = seq;
    this.updateWatchedGames();
    useReplies.setState({ streamGeneration: generation });
    if (!adoptGeneration(generation)) return;

    recordTopicTimes(topics).forEach(invalidateTopic);
    // No topic covers lines, plays and previews.
    for (const id of findOpenIds('game')) void invalidateResource(gameResource(id));
    for (const id of findOpenIds('preview')) void invalidateResource(getPreviewResource(id));
    for (const resource of findResources()) {
      const hasSucceeded = (): boolean => getEntry(resource).failureCount === 0;
      void invalidateResource(resource, { unless: hasSucceeded, skipBackoff: true });
    }
  }

  onLeague(message: LeagueMessage): void {
    // With no `sync` of the store's generation, the message's revisions cannot be compared.
    if (this.seq === undefined || !isStreamLive()) return this.onUnreadable();
    if (message.seq <= this.seq) return;
    if (message.seq > this.seq + 1) invalidateAllResources();
    this.seq = message.seq;
    this.applyChanges(message);
  }

  onGame(patch: DetailPatch): void {
    if (!isStreamLive()) return;
    handleDetailPatch(patch);
    invalidatePreview(patch);
    confirmStreamedData([gameResource(patch.id)], patch.revision);
  }

  onUnreadable(): void {
    this.scheduleRefetch('all', invalidateAllResources);
  }

  onDisconnect(): void {
    this.seq = undefined;
    this.watchedIds = [];
    useReplies.setState({ streamGeneration: undefined });
  }

  private applyChanges({ games = [], removed, updates, topics = {} }: LeagueMessage): void {
    games.forEach(handleGamePatch);
    if (removed) handleRemoval(removed);
    if (updates) handleUpdatesPatch(updates);
    for (const change of recordTopicTimes(topics)) this.handleTopicChange(change);

    const revisions = games.map(([, revision]) => revision);
    const gamesChangedAt = removed ? Date.parse(removed.updatedAt) : max(revisions);
    const gamesTime = gamesChangedAt ? new Date(gamesChangedAt).toJSON() : undefined;
    recordTopicTimes({ games: gamesTime, updates: updates?.updatedAt });
    const patched = compact([gamesTime && scoreboard, updates && updatesResource]);
    confirmStreamedData(patched, gamesChangedAt);
  }

  private handleTopicChange(change: TopicChange): void {
    if (!BULK_TOPICS.includes(change.topic)) return invalidateTopic(change);
    markTopicStale(change);
    this.scheduleRefetch(change.topic, () => invalidateTopic(change));
  }

  /** Every client gets a message at the same moment, so a random delay spreads their requests. */
  private scheduleRefetch(scope: RefetchScope, refetch: () => void): void {
    this.scheduledRefetches.set(scope, refetch);
    const delay = random(MIN_REFETCH_DELAY, MAX_REFETCH_DELAY);
    this.refetchTimer ??= setTimeout(() => this.runScheduledRefetches(), delay);
  }

  private runScheduledRefetches(): void {
    this.refetchTimer = undefined;
    for (const refetch of this.scheduledRefetches.values()) refetch();
    this.scheduledRefetches.clear();
  }

  private updateWatchedGames(): void {
    const gameIds = sortBy(findOpenGameIds()).slice(0, MAX_WATCHED_GAMES);
    if (this.seq === undefined || isEqual(gameIds, this.watchedIds)) return;
    this.watchedIds = gameIds;
    this.stream.watch(gameIds);
  }
}
