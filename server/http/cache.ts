import { LRUCache } from 'lru-cache';
import type { Change, Topic } from '../db/changes';
import { ReadFailed } from '../db/read/snapshot';
import type { Priority } from './priority';

/** What a value is made from: a topic, or the id of a game. */
export type Source = Topic | number;

export interface CacheRequest {
  key: string;
  sources: Source[];
  priority: Priority;
}

interface Entry<T> {
  sources: Source[];
  value: T;
  isStale: boolean;
}

interface PendingLoad<T> {
  sources: Source[];
  result: Promise<T>;
}

/**
 * An LRU cache with one segment for each priority. A value is stale once one of its sources changes,
 * and is then served only if the database cannot supply a new one.
 */
export class Cache<T> {
  private readonly segments: Record<Priority, LRUCache<string, Entry<T>>>;
  private readonly pendingLoads = new Map<string, PendingLoad<T>>();

  constructor(maxSegmentSize: number, getSize: (value: T) => number = () => 1) {
    const createSegment = (): LRUCache<string, Entry<T>> =>
      new LRUCache({ maxSize: maxSegmentSize, sizeCalculation: ({ value }) => getSize(value) });
    this.segments = { live: createSegment(), background: createSegment() };
  }

  getFresh(key: string): T | undefined {
    const entry = this.findEntry(key);
    return entry?.isStale ? undefined : entry?.value;
  }

  /** Concurrent misses share one call of `load`. */
  async getOrLoad(request: CacheRequest, load: () => Promise<T>): Promise<T> {
    const { key } = request;
    const fresh = this.getFresh(key);
    if (fresh !== undefined) return fresh;

    try {
      return await (this.pendingLoads.get(key)?.result ?? this.loadAndStore(request, load));
    } catch (error) {
      const lastGood = this.findEntry(key);
      if (lastGood && error instanceof ReadFailed) return lastGood.value;
      throw error;
    }
  }

  /** Marks the values made from `change` as stale, or all values if it is omitted. */
  invalidate(change?: Change): void {
    const changedSources = change && new Set([...change.gameIds, ...change.topics]);
    const isAffected = (sources: Source[]): boolean =>
      !changedSources || sources.some((source) => changedSources.has(source));

    for (const segment of Object.values(this.segments)) {
      for (const entry of segment.values()) entry.isStale ||= isAffected(entry.sources);
    }
    for (const [key, { sources }] of this.pendingLoads) {
      if (isAffected(sources)) this.pendingLoads.delete(key);
    }
  }

  clear(): void {
    for (const segment of Object.values(this.segments)) segment.clear();
    this.pendingLoads.clear();
  }

  private findEntry(key: string): Entry<T> | undefined {
    return this.segments.live.get(key) ?? this.segments.background.get(key);
  }

  private async loadAndStore(request: CacheRequest, load: () => Promise<T>): Promise<T> {
    const { key, sources, priority } = request;
    const pendingLoad = { sources, result: load() };
    // A load that was invalidated meanwhile may have read the rows from before the change.
    const isCurrent = (): boolean => this.pendingLoads.get(key) === pendingLoad;
    this.pendingLoads.set(key, pendingLoad);
    try {
      const value = await pendingLoad.result;
      if (isCurrent()) {
        for (const segment of Object.values(this.segments)) segment.delete(key);
        this.segments[priority].set(key, { sources, value, isStale: false });
      }
      return value;
    } finally {
      if (isCurrent()) this.pendingLoads.delete(key);
    }
  }
}
