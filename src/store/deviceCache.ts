import AsyncStorage from '@react-native-async-storage/async-storage';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import throttle from 'lodash/throttle';
import { SECOND } from '@league/calendar';

const NAMESPACE = 'cache:';
const PREFIX = `${NAMESPACE}1:`;

// Android gives an app 6 MB of this storage, and cannot read back a value of over 2 MB.
const MAX_TOTAL_BYTES = 2_500_000;
const MAX_VALUE_BYTES = 1_000_000;

const unwritten = new Map<string, unknown>();
const written = new Set<string>();
/** Bytes by stored key, least recently written first. */
let sizes: Map<string, number> | undefined;
let queue: Promise<void> = Promise.resolve();

/** The cache is only a copy, so a failure costs nothing but measuring it again. */
function enqueue(work: () => Promise<void>): Promise<void> {
  queue = queue.then(work).catch(() => (sizes = undefined));
  return queue;
}

function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

async function storedKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(NAMESPACE));
}

async function measure(): Promise<Map<string, number>> {
  const stored = await AsyncStorage.multiGet((await storedKeys()).sort());
  return new Map(stored.map(([key, text]) => [key, byteLength(text ?? '')]));
}

async function write(key: string, text: string): Promise<void> {
  const bytes = byteLength(text);
  if (bytes > MAX_VALUE_BYTES) return;

  sizes ??= await measure();
  sizes.delete(key);
  // Single games and teams (`game/1`) make way before the lists that every screen needs.
  for (const victim of sortBy([...sizes.keys()], (each) => !each.includes('/'))) {
    if (sum([...sizes.values()]) + bytes <= MAX_TOTAL_BYTES) break;
    await AsyncStorage.removeItem(victim);
    sizes.delete(victim);
  }
  await AsyncStorage.setItem(key, text);
  sizes.set(key, bytes);
}

export function flushCache(): Promise<void> {
  for (const [key, value] of unwritten) {
    written.add(key);
    void enqueue(() => write(PREFIX + key, JSON.stringify(value)));
  }
  unwritten.clear();
  return queue;
}

const flushSoon = throttle(flushCache, 5 * SECOND, { leading: false });

/** A key's first value is written at once; a live game's later ones are batched. */
export function writeCache(key: string, value: unknown): void {
  unwritten.set(key, value);
  void (written.has(key) ? flushSoon() : flushCache());
}

export async function readCache(key: string): Promise<unknown> {
  try {
    return JSON.parse((await AsyncStorage.getItem(PREFIX + key)) ?? 'null');
  } catch {
    return null;
  }
}

export function clearCache(): Promise<void> {
  flushSoon.cancel();
  unwritten.clear();
  written.clear();
  return enqueue(async () => {
    sizes = undefined;
    await AsyncStorage.multiRemove(await storedKeys());
  });
}
