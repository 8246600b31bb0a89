import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import {
  clearNamespace,
  getByteLength,
  measureTexts,
  readText,
  removeTexts,
  writeText,
} from './cacheChunks';
import { saveRecency, sortByRecency } from './cacheRecency';

// Android gives an app 6 MB of AsyncStorage, which the fan's own data shares.
const MAX_TOTAL_BYTES = 2_500_000;

type Sizes = Map<string, number>;

/** Stored bytes by key, or undefined if storage has to be measured. */
let knownSizes: Sizes | undefined;

/** Routes with an id are evicted first, then the tabs' lists, then `players`, and scores last. */
function getPriority(key: string): number {
  if (key === 'games') return 3;
  if (key === 'players') return 2;
  return key.includes('/') ? 0 : 1;
}

async function selectEvictedKeys(sizes: Sizes): Promise<string[]> {
  const evictedKeys: string[] = [];
  let totalBytes = sum([...sizes.values()]);
  for (const key of sortBy(await sortByRecency([...sizes.keys()]), getPriority)) {
    if (totalBytes <= MAX_TOTAL_BYTES) break;
    evictedKeys.push(key);
    totalBytes -= sizes.get(key)!;
  }
  return evictedKeys;
}

async function removeEntries(keys: string[], sizes: Sizes): Promise<void> {
  await removeTexts(keys);
  for (const key of keys) sizes.delete(key);
}

async function replaceEntry(key: string, text: string, sizes: Sizes): Promise<void> {
  sizes.set(key, getByteLength(text));
  const evictedKeys = await selectEvictedKeys(sizes);
  if (evictedKeys.includes(key)) return removeEntries([key], sizes);

  await removeEntries(evictedKeys, sizes);
  try {
    await writeText(key, text);
  } catch {
    // The device may be full, so free the space of the old copy and of lower priorities.
    const lowerKeys = [...sizes.keys()].filter((other) => getPriority(other) < getPriority(key));
    await removeEntries(lowerKeys, sizes);
    await removeTexts([key]);
    await writeText(key, text).catch(() => removeEntries([key], sizes));
  }
}

/**
 * Stores `text`, or removes the key's older copy if it cannot, and returns the bytes written.
 * If it rejects, the older copy may still be stored. Calls must not overlap.
 */
export async function storeEntry(key: string, text: string): Promise<number> {
  const sizes = knownSizes ?? (await measureTexts());
  // Stays undefined if a step below rejects, because storage is then in an unknown state.
  knownSizes = undefined;
  const isUnchanged = sizes.get(key) === getByteLength(text) && (await readText(key)) === text;
  if (!isUnchanged) await replaceEntry(key, text, sizes);
  knownSizes = sizes;

  const entryBytes = isUnchanged ? 0 : (sizes.get(key) ?? 0);
  const recencyBytes = await saveRecency([...sizes.keys()]).catch(() => 0);
  return entryBytes + recencyBytes;
}

export function clearEntries(): Promise<void> {
  knownSizes = undefined;
  return clearNamespace();
}
