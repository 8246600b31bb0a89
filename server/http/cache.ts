import { LRUCache } from 'lru-cache';
import type { Change, Topic } from '../db/changes';

/** What a value is made from: a topic, or the id of a game. */
export type Source = Topic | number;

interface Entry<T> {
  sources: Source[];
  value: T;
}

/** Keeps each value until one of its sources changes, or until its room is needed. */
export class Cache<T> {
  private readonly ready: LRUCache<string, Entry<T>>;
  private readonly underWay = new Map<string, Entry<Promise<T>>>();

  constructor(maxSize: number, sizeOf: (value: T) => number = () => 1) {
    this.ready = new LRUCache({ maxSize, sizeCalculation: ({ value }) => sizeOf(value) });
  }

  peek(key: string): T | undefined {
    return this.ready.get(key)?.value;
  }

  /** Concurrent misses share one call of `make`. */
  async get(key: string, sources: Source[], make: () => Promise<T>): Promise<T> {
    const known = this.ready.get(key) ?? this.underWay.get(key);
    if (known) return known.value;

    const work = { sources, value: make() };
    // Work that was dropped while under way may have read the rows from before the change.
    const finish = (): boolean => this.underWay.get(key) === work && this.underWay.delete(key);
    this.underWay.set(key, work);
    work.value.then((value) => finish() && this.ready.set(key, { sources, value }), finish);
    return work.value;
  }

  drop({ gameIds, topics }: Change): void {
    const changed = new Set([...gameIds, ...topics]);
    for (const entries of [this.ready, this.underWay]) {
      for (const [key, { sources }] of [...entries]) {
        if (sources.some((source) => changed.has(source))) entries.delete(key);
      }
    }
  }

  clear(): void {
    this.ready.clear();
    this.underWay.clear();
  }
}
