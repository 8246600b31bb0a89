import AsyncStorage from '@react-native-async-storage/async-storage';

export const CACHE_NAMESPACE = 'cache:';

const PREFIX = `${CACHE_NAMESPACE}1:`;

// Android cannot read back a value of over 2 MB.
const MAX_CHUNK_BYTES = 1_000_000;
/** In UTF-16 code units, each of which takes up to 3 bytes in UTF-8. */
const CHUNK_LENGTH = Math.floor(MAX_CHUNK_BYTES / 3);

export function getByteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

function toStorageKey(key: string, chunkIndex: number): string {
  return chunkIndex === 0 ? PREFIX + key : `${PREFIX}${key}#${chunkIndex}`;
}

function toCacheKey(storageKey: string): string {
  return storageKey.slice(PREFIX.length).replace(/#\d+$/, '');
}

async function listStorageKeys(prefix = PREFIX): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((storageKey) => storageKey.startsWith(prefix));
}

async function listChunkKeys(keys: string[]): Promise<string[]> {
  return (await listStorageKeys()).filter((storageKey) => keys.includes(toCacheKey(storageKey)));
}

function splitText(text: string): string[] {
  if (getByteLength(text) <= MAX_CHUNK_BYTES) return [text];
  // Half of a surrogate pair cannot be stored as UTF-8.
  const splitsPair = text.codePointAt(CHUNK_LENGTH - 1)! > 0xffff;
  const length = splitsPair ? CHUNK_LENGTH - 1 : CHUNK_LENGTH;
  return [text.slice(0, length), ...splitText(text.slice(length))];
}

/** Resolves to '' for a missing key, and to a prefix of the text after an interrupted write. */
export async function readText(key: string): Promise<string> {
  const chunks: string[] = [];
  while (true) {
    const text = await AsyncStorage.getItem(toStorageKey(key, chunks.length));
    if (text === null) return chunks.join('');
    chunks.push(text);
  }
}

export async function writeText(key: string, text: string): Promise<void> {
  const oldChunkKeys = await listChunkKeys([key]);
  const wasSplit = oldChunkKeys.some((chunkKey) => chunkKey !== toStorageKey(key, 0));
  // `multiSet` is not atomic on iOS, so overwriting could leave a mix of old and new chunks.
  if (wasSplit) await AsyncStorage.multiRemove(oldChunkKeys);
  await AsyncStorage.multiSet(
    splitText(text).map((chunkText, index) => [toStorageKey(key, index), chunkText]),
  );
}

export async function removeTexts(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(await listChunkKeys(keys));
}

/** Returns the stored bytes of each cache key. */
export async function measureTexts(): Promise<Map<string, number>> {
  const sizes = new Map<string, number>();
  for (const [storageKey, text] of await AsyncStorage.multiGet(await listStorageKeys())) {
    const key = toCacheKey(storageKey);
    sizes.set(key, (sizes.get(key) ?? 0) + getByteLength(text ?? ''));
  }
  return sizes;
}

export async function clearNamespace(): Promise<void> {
  await AsyncStorage.multiRemove(await listStorageKeys(CACHE_NAMESPACE));
}
