import { z } from 'zod';
import { create } from 'zustand';
import type { Answer, LeagueApi } from '@/services/LeagueApi';
import { MINUTE } from '@league/calendar';
import type { Reply } from '@league/replies';
import { clearCache, readCache, writeCache } from './deviceCache';

/** Something the backend serves: how to ask for it, and how a reply joins what is held. */
export interface Resource<T, R = T> {
  key: string;
  schema: z.ZodType<T>;
  fetch(api: LeagueApi, held: T | undefined): Promise<Answer<R & (Reply | null)>>;
  merge(held: T | undefined, reply: R): T;
  /** Called with data from the cache and from the network alike. */
  onData?(data: T, previous: T | undefined): void;
}

export interface Entry<T> {
  data?: T;
  /** When the server last vouched for the data, on its clock. */
  confirmedAt?: number;
  /** When the last finished request began, on the device's clock. */
  attemptedAt: number;
  /** Failed requests since the last good one. */
  failures: number;
}

export interface Replies {
  entries: Partial<Record<string, Entry<unknown>>>;
  /** Grows whenever everything held may be out of date. */
  epoch: number;
  /** The server generation that all of `entries` came from, if any reply has named one. */
  generation?: string;
  /** The previous generation, and when it was replaced on the device's clock. */
  superseded?: { generation?: string; at: number };
}

/** How long a delayed message or a lagging server process cannot bring a generation back. */
const SUPERSEDED_TIMEOUT = MINUTE;

const NOTHING_YET: Entry<never> = { attemptedAt: 0, failures: 0 };

export const useReplies = create<Replies>(() => ({ entries: {}, epoch: 0 }));

const restored = new Map<string, Promise<void>>();
const inFlight = new Map<string, { epoch: number; done: Promise<void> }>();

export function entryOf<T, R>({ key }: Resource<T, R>, state = useReplies.getState()): Entry<T> {
  return (state.entries[key] as Entry<T> | undefined) ?? NOTHING_YET;
}

function setEntry(key: string, change: Partial<Entry<unknown>>): void {
  useReplies.setState(({ entries }) => ({
    entries: { ...entries, [key]: { ...NOTHING_YET, ...entries[key], ...change } },
  }));
}

function persistEntry(key: string): void {
  const { entries, generation } = useReplies.getState();
  writeCache(key, { data: entries[key]?.data, confirmedAt: entries[key]?.confirmedAt, generation });
}

function update<T, R>(resource: Resource<T, R>, change: Partial<Entry<T>>): void {
  const previous = entryOf(resource).data;
  setEntry(resource.key, change);
  if (change.data !== undefined) resource.onData?.(change.data, previous);
}

function accept<T, R>(resource: Resource<T, R>, reply: R, change?: Partial<Entry<T>>): void {
  const held = entryOf(resource).data;
  const data = resource.merge(held, reply);
  if (data === held && !change) return;
  update(resource, { ...change, data });
  persistEntry(resource.key);
}

function resetReplies(next: Pick<Replies, 'generation' | 'superseded'>): Promise<void> {
  const cleared = clearCache();
  useReplies.setState(({ epoch }) => ({ entries: {}, epoch: epoch + 1, ...next }), true);
  return cleared;
}

/** Discards the data of any other generation. Returns false if `reply` itself is superseded. */
function adoptGeneration(reply: Reply | null): boolean {
  const { entries, generation, superseded } = useReplies.getState();
  const next = reply?.generation;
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

async function readCached<T, R>(resource: Resource<T, R>): Promise<void> {
  const schema = z.object({
    data: resource.schema,
    confirmedAt: z.number().optional(),
    generation: z.string().optional(),
  });
  const cached = schema.safeParse(await readCache(resource.key));
  if (!cached.success) return;

  const { generation, ...entry } = cached.data;
  const current = useReplies.getState().generation;
  if (current !== undefined && current !== generation) return;
  useReplies.setState({ generation });
  update(resource, entry);
}

/** Brings the cached copy into memory, once. */
export function restore<T, R>(resource: Resource<T, R>): Promise<void> {
  const reading = restored.get(resource.key) ?? readCached(resource);
  restored.set(resource.key, reading);
  return reading;
}

/** Takes in a reply that was not asked for, such as a stream message. */
export async function deliver<T, R>(resource: Resource<T, R>, reply: R & Reply): Promise<void> {
  await restore(resource);
  if (adoptGeneration(reply)) accept<T, R>(resource, reply);
}

/** Replaces the data under `key` with null, as a 404 would. */
export function markNotFound(key: string): void {
  restored.set(key, Promise.resolve());
  setEntry(key, { data: null });
  persistEntry(key);
}

async function request<T, R>(api: LeagueApi, resource: Resource<T, R>): Promise<void> {
  await restore(resource);
  const attemptedAt = Date.now();
  const { superseded } = useReplies.getState();
  try {
    const { body, serverTime } = await resource
      .fetch(api, entryOf(resource).data)
      .finally(() => inFlight.delete(resource.key));
    const isCurrent = adoptGeneration(body);
    // The generation changed during the request, so `body` may be a delta on a discarded copy.
    if (useReplies.getState().superseded !== superseded) return refresh(api, resource);
    if (!isCurrent) throw new Error(`Generation ${body?.generation} is superseded.`);
    accept<T, R>(resource, body, { attemptedAt, confirmedAt: serverTime, failures: 0 });
  } catch {
    update(resource, { attemptedAt, failures: entryOf(resource).failures + 1 });
  }
}

/** Asks the server, one request at a time. It never rejects: failure shows in the entry. */
export function refresh<T, R>(api: LeagueApi, resource: Resource<T, R>): Promise<void> {
  const { epoch } = useReplies.getState();
  const flight = inFlight.get(resource.key) ?? { epoch, done: request(api, resource) };
  inFlight.set(resource.key, flight);
  // A request from before a reconnect may have missed what changed since.
  return flight.epoch === epoch ? flight.done : flight.done.then(() => refresh(api, resource));
}

export function expireReplies(): void {
  useReplies.setState(({ epoch }) => ({ epoch: epoch + 1 }));
}

/** Drops every reply from memory and from the device. Screens then ask afresh. */
export function forgetReplies(): Promise<void> {
  return resetReplies({});
}
