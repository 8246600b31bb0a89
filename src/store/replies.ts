import omit from 'lodash/omit';
import { z } from 'zod';
import { create } from 'zustand';
import type { ApiResponse, LeagueApi } from '@/services/LeagueApi';
import { MINUTE } from '@league/calendar';
import type { Game } from '@league/model';
import type { TopicTimes } from '@league/stream/messages';
import { clearCache, readCache, writeCache } from './deviceCache';
import { clockSampleSchema, getClockSample, restoreClockSample } from './serverClock';

export interface FetchContext<T> {
  cached: T | undefined;
  /** The generation of `cached`. */
  generation: string | undefined;
  /** True if only time has passed since the last reply: no failure, and no invalidation. */
  isPoll: boolean;
  signal: AbortSignal;
}

/** One route of the backend: how to request it, and how a reply `R` merges into its data `T`. */
export interface Resource<T = unknown, R = T> {
  key: string;
  schema: z.ZodType<T>;
  /** True for a route with an id: kept current and in memory only while a screen uses it. */
  isTransient?: boolean;
  /** A `body` of undefined confirms `cached`. */
  fetch(api: LeagueApi, context: FetchContext<T>): Promise<ApiResponse<R | undefined>>;
  merge(cached: T | undefined, reply: R): T;
  /** Called with data from the device cache and from the network alike. */
  onData?(data: T, previous: T | undefined): void;
  /** Whether the scoreboard must keep `game` while this resource is in memory. */
  usesGame?(game: Game): boolean;
  /** The time between requests while a visible screen uses it. */
  selectPollInterval?(state: Replies): number | undefined;
  /** Whether other data shows that this data is old. */
  selectIsOutdated?(state: Replies): boolean;
}

export interface Entry<T> {
  data?: T;
  /** When a reply or the stream last confirmed `data`, on the server's clock. */
  confirmedAt?: number;
  /** The same moment on the device's clock. Undefined while `data` is only a cached copy. */
  syncedAt?: number;
  /** When the last request finished, on the device's clock. */
  attemptedAt: number;
  /** Failed requests since the last successful one. */
  failureCount: number;
}

export interface Replies {
  entries: Partial<Record<string, Entry<unknown>>>;
  /** The server generation that all of `entries` came from, if any reply has named one. */
  generation?: string;
  /** The previous generation, and when it was replaced on the device's clock. */
  superseded?: { generation?: string; at: number };
  /** The generation of the stream's messages, while it is connected. */
  streamGeneration?: string;
  /** The latest change that the stream has announced for each topic. */
  topicTimes: TopicTimes;
}

/** How long a delayed message or a lagging server process cannot bring a generation back. */
const SUPERSEDED_TIMEOUT = MINUTE;

const EMPTY_ENTRY: Entry<never> = { attemptedAt: 0, failureCount: 0 };

export const useReplies = create<Replies>(() => ({ entries: {}, topicTimes: {} }));

const pendingReads = new Map<string, Promise<void>>();

export function getEntry<T, R>({ key }: Resource<T, R>, state = useReplies.getState()): Entry<T> {
  return (state.entries[key] as Entry<T> | undefined) ?? EMPTY_ENTRY;
}

/** Whether the stream is connected, and its messages apply to the data in the store. */
export function isStreamLive({ generation, streamGeneration } = useReplies.getState()): boolean {
  return streamGeneration !== undefined && streamGeneration === generation;
}

/** Changes memory only. */
export function updateEntries(keys: string[], change: Partial<Entry<unknown>>): void {
  const entries = { ...useReplies.getState().entries };
  for (const key of keys) entries[key] = { ...EMPTY_ENTRY, ...entries[key], ...change };
  useReplies.setState({ entries });
}

export function persistEntry(key: string, { data, confirmedAt }: Partial<Entry<unknown>>): void {
  const { generation } = useReplies.getState();
  writeCache(key, { data, confirmedAt, generation, clockSample: getClockSample() });
}

function updateResource<T, R>(resource: Resource<T, R>, change: Partial<Entry<T>>): void {
  const previous = getEntry(resource).data;
  updateEntries([resource.key], change);
  if (change.data !== undefined) resource.onData?.(change.data, previous);
}

/** Changes memory and the device cache. */
export function saveEntry<T, R>(resource: Resource<T, R>, change: Partial<Entry<T>>): void {
  updateResource(resource, change);
  const entry = getEntry(resource);
  // Otherwise it has only merged fragments, which must not replace a copy that failed to load.
  if (entry.confirmedAt !== undefined) persistEntry(resource.key, entry);
}

/** Merges a reply that `resource` did not request. Call `restoreResource` first. */
export function mergeReply<T, R>(resource: Resource<T, R>, reply: R): void {
  const cached = getEntry(resource).data;
  const data = resource.merge(cached, reply);
  if (data !== cached) saveEntry(resource, { data });
}

/** Replaces the data under `key` with null, as a 404 would. */
export function markNotFound(key: string): void {
  if (key in useReplies.getState().entries) updateEntries([key], { data: null });
  persistEntry(key, { data: null });
}

/** Frees the memory of an entry. Its copy on the device stays. */
export function evictEntry(key: string): void {
  useReplies.setState(({ entries }) => ({ entries: omit(entries, key) }));
}

/** Discards every entry, in memory and on the device. */
export function resetReplies(next: Pick<Replies, 'generation' | 'superseded'>): Promise<void> {
  const cleared = clearCache();
  useReplies.setState({ entries: {}, topicTimes: {}, superseded: undefined, ...next });
  return cleared;
}

/** Discards the data of any other generation. Returns false if `next` itself is superseded. */
export function adoptGeneration(next: string | undefined): boolean {
  const { entries, generation, superseded } = useReplies.getState();
  if (next === undefined || next === generation) return true;

  const now = Date.now();
  if (next === superseded?.generation && Math.abs(now - superseded.at) < SUPERSEDED_TIMEOUT) {
    return false;
  }
  const isFirstReply = !generation && Object.values(entries).every((entry) => !entry?.data);
  if (isFirstReply) useReplies.setState({ generation: next });
  else void resetReplies({ generation: next, superseded: { generation, at: now } });
  return true;
}

async function readEntry<T, R>(resource: Resource<T, R>): Promise<void> {
  const schema = z.object({
    data: resource.schema,
    confirmedAt: z.number().optional(),
    generation: z.string().optional(),
    clockSample: clockSampleSchema.optional(),
  });
  const stored = schema.safeParse(await readCache(resource.key)).data;
  const current = useReplies.getState().generation;
  if (!stored || (current !== undefined && current !== stored.generation)) {
    // An empty entry records that the device has been read.
    return updateEntries([resource.key], {});
  }
  const { generation, clockSample, ...entry } = stored;
  if (clockSample) restoreClockSample(clockSample);
  useReplies.setState({ generation });
  updateResource(resource, entry);
}

/** Reads the copy on the device, unless the resource is already in memory. */
export async function restoreResource<T, R>(resource: Resource<T, R>): Promise<void> {
  const { key } = resource;
  if (key in useReplies.getState().entries) return;
  const read = pendingReads.get(key) ?? readEntry(resource).finally(() => pendingReads.delete(key));
  pendingReads.set(key, read);
  await read;
}
