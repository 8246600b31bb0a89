import { z } from 'zod';
import { create } from 'zustand';
import type { Answer, LeagueApi } from '@/services/LeagueApi';
import { clearCache, readCache, writeCache } from './deviceCache';

/** Something the backend serves: how to ask for it, and how a reply joins what is held. */
export interface Resource<T, R = T> {
  key: string;
  schema: z.ZodType<T>;
  fetch(api: LeagueApi, held: T | undefined): Promise<Answer<R>>;
  merge(held: T | undefined, reply: R): T;
  /** Called with data from the cache and from the network alike. */
  onData?(data: T): void;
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
}

const NOTHING_YET: Entry<never> = { attemptedAt: 0, failures: 0 };

export const useReplies = create<Replies>(() => ({ entries: {}, epoch: 0 }));

const restored = new Map<string, Promise<void>>();
const inFlight = new Map<string, { epoch: number; done: Promise<void> }>();

export function entryOf<T, R>({ key }: Resource<T, R>, state = useReplies.getState()): Entry<T> {
  return (state.entries[key] as Entry<T> | undefined) ?? NOTHING_YET;
}

function update<T, R>(resource: Resource<T, R>, change: Partial<Entry<T>>): void {
  const entry = { ...entryOf(resource), ...change };
  useReplies.setState(({ entries }) => ({ entries: { ...entries, [resource.key]: entry } }));
  if (change.data !== undefined) resource.onData?.(change.data);
}

function accept<T, R>(resource: Resource<T, R>, reply: R, change?: Partial<Entry<T>>): void {
  const held = entryOf(resource).data;
  const data = resource.merge(held, reply);
  if (data === held && !change) return;
  update(resource, { ...change, data });
  writeCache(resource.key, { data, confirmedAt: entryOf(resource).confirmedAt });
}

async function readCached<T, R>(resource: Resource<T, R>): Promise<void> {
  const schema = z.object({ data: resource.schema, confirmedAt: z.number().optional() });
  const cached = schema.safeParse(await readCache(resource.key));
  if (cached.success) update(resource, cached.data);
}

/** Brings the cached copy into memory, once. */
export function restore<T, R>(resource: Resource<T, R>): Promise<void> {
  const reading = restored.get(resource.key) ?? readCached(resource);
  restored.set(resource.key, reading);
  return reading;
}

/** Takes in a reply that was not asked for, such as a stream message. */
export async function deliver<T, R>(resource: Resource<T, R>, reply: R): Promise<void> {
  await restore(resource);
  accept(resource, reply);
}

async function request<T, R>(api: LeagueApi, resource: Resource<T, R>): Promise<void> {
  await restore(resource);
  const attemptedAt = Date.now();
  try {
    const { body, serverTime } = await resource
      .fetch(api, entryOf(resource).data)
      .finally(() => inFlight.delete(resource.key));
    accept(resource, body, { attemptedAt, confirmedAt: serverTime, failures: 0 });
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
  const cleared = clearCache();
  useReplies.setState(({ epoch }) => ({ entries: {}, epoch: epoch + 1 }));
  return cleared;
}
