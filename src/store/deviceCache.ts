import noop from 'lodash/noop';
import { readText } from './cacheChunks';
import { clearEntries, storeEntry } from './cacheEntries';
import { recordUse, resetRecency, saveRecency } from './cacheRecency';
import { isWriteDue, recordChange, recordWrite, resetThrottle } from './cacheThrottle';

/** Bounds memory use. It allows for the four lists, 15 live games and an open team. */
const MAX_PENDING_VALUES = 20;

/** Values that wait to be written, least recently changed first. */
let pendingValues = new Map<string, unknown>();
let queue: Promise<void> = Promise.resolve();

/** Runs storage tasks one at a time. Awaiting the result is optional: `queue` handles rejections. */
function enqueueTask<T>(task: () => Promise<T>): Promise<T> {
  const result = queue.then(task);
  queue = result.then(noop, noop);
  return result;
}

function enqueueWrites(shouldWrite: (key: string) => boolean): void {
  // `clearCache` replaces the map, so a task queued before it never takes a later value.
  const values = pendingValues;
  for (const key of values.keys()) {
    void enqueueTask(async () => {
      if (!values.has(key) || !shouldWrite(key)) return;
      const value = values.get(key);
      // If this rejects, `value` stays pending: it hides the older copy, and is retried.
      recordWrite(key, await storeEntry(key, JSON.stringify(value)));
      if (values.get(key) === value) values.delete(key);
    });
  }
}

/** A key's first value is written at once, and its later ones are throttled by size. */
export function writeCache(key: string, value: unknown): void {
  pendingValues.delete(key);
  pendingValues.set(key, value);
  recordUse(key);
  recordChange(key);
  enqueueWrites((pendingKey) => pendingValues.size > MAX_PENDING_VALUES || isWriteDue(pendingKey));
}

/** Writes every pending value. Never rejects. */
export function flushCache(): Promise<void> {
  enqueueWrites(() => true);
  return queue;
}

/** Resolves to the key's latest value, or to null if it is missing or unreadable. */
export async function readCache(key: string): Promise<unknown> {
  try {
    const value: unknown = pendingValues.has(key)
      ? pendingValues.get(key)
      : JSON.parse(await enqueueTask(() => readText(key)));
    recordUse(key);
    void enqueueTask(() => saveRecency());
    return value;
  } catch {
    return null;
  }
}

/** Discards every pending and stored value. Never rejects. */
export function clearCache(): Promise<void> {
  pendingValues.clear();
  pendingValues = new Map();
  resetRecency();
  void enqueueTask(() => {
    resetThrottle();
    return clearEntries();
  });
  return queue;
}
