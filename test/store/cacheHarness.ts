import AsyncStorage from '@react-native-async-storage/async-storage';
import sumBy from 'lodash/sumBy';
import * as zod from 'zod';
import type * as DeviceCache from '@/store/deviceCache';

export const storage = jest.mocked(AsyncStorage);

/** Loads the cache with no in-memory state over the same storage, as a new process does. */
export function launchCache() {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => storage);
  // Reused, because loading zod again would dominate the run time.
  jest.doMock('zod', () => zod);
  const cache = jest.requireActual<typeof DeviceCache>('@/store/deviceCache');

  async function writeAndFlush(key: string, value: unknown) {
    cache.writeCache(key, value);
    await cache.flushCache();
  }

  return { ...cache, writeAndFlush };
}

/** A string that starts with `label` and is `byteCount` bytes long as JSON. */
export const buildValue = (byteCount: number, label: unknown = '') =>
  String(label).padEnd(byteCount - 2, '.');

export const countBytes = (entries: readonly (readonly [string, string | null])[]) =>
  sumBy(entries, ([key, text]) => Buffer.byteLength(key) + Buffer.byteLength(text ?? ''));

export const readStoredEntries = async () => storage.multiGet(await storage.getAllKeys());

/** Lists the stored cache keys in alphabetical order, which does not count as a use. */
export async function listCachedKeys() {
  const storageKeys = await storage.getAllKeys();
  return storageKeys.flatMap((key) => /^cache:1:([^#]+)$/.exec(key)?.[1] ?? []).sort();
}
