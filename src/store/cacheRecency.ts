import AsyncStorage from '@react-native-async-storage/async-storage';
import attempt from 'lodash/attempt';
import isEqual from 'lodash/isEqual';
import { z } from 'zod';
import { CACHE_NAMESPACE, getByteLength } from './cacheChunks';

const RECENCY_KEY = `${CACHE_NAMESPACE}recency`;

const recencySchema = z.array(z.string()).catch([]);

/** The keys used since launch, least recently used first. */
const usedKeys = new Set<string>();

export function recordUse(key: string): void {
  usedKeys.delete(key);
  usedKeys.add(key);
}

export function resetRecency(): void {
  usedKeys.clear();
}

async function readStoredOrder(): Promise<string[]> {
  const text = await AsyncStorage.getItem(RECENCY_KEY);
  return recencySchema.parse(attempt(JSON.parse, text ?? '[]'));
}

function sortKeys(keys: string[], storedOrder: string[]): string[] {
  const ranks = new Map([...storedOrder, ...usedKeys].map((key, index) => [key, index]));
  return [...keys].sort((a, b) => (ranks.get(a) ?? -1) - (ranks.get(b) ?? -1));
}

/** Sorts `keys` least recently used first. A key with no recorded use counts as the oldest. */
export async function sortByRecency(keys: string[]): Promise<string[]> {
  return sortKeys(keys, await readStoredOrder());
}

/**
 * Stores the order of `keys` for the next launch if it has changed, and returns the bytes written.
 * `keys` defaults to every key with a recorded use.
 */
export async function saveRecency(keys?: string[]): Promise<number> {
  const storedOrder = await readStoredOrder();
  const order = sortKeys(keys ?? [...new Set([...storedOrder, ...usedKeys])], storedOrder);
  if (isEqual(order, storedOrder)) return 0;

  const text = JSON.stringify(order);
  await AsyncStorage.setItem(RECENCY_KEY, text);
  return getByteLength(text);
}
