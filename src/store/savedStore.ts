import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { clearCache } from './deviceCache';

/** `unsaved` means that the last write failed. A store that has not loaded has no status. */
export type SaveStatus = 'saved' | 'unsaved' | 'unreadable';

export const useSaveStatus = create<Partial<Record<string, SaveStatus>>>(() => ({}));

interface SavedFormat<T> {
  name: string;
  version: number;
  schema: z.ZodType<T>;
  initial: T;
}

interface Saving<T> {
  /** Reads the saved state or, once it has been read, retries a failed write. */
  load(): Promise<void>;
  isLoaded(): boolean;
  /** Changes the state at once, and resolves to whether the change reached storage. */
  save(change: Partial<T>): Promise<boolean>;
  /** Starts afresh, even over a value that could not be read. */
  reset(): Promise<boolean>;
}

export type SavedStore<T> = UseBoundStore<StoreApi<T>> & Saving<T>;

/**
 * A store of the fan's own data, kept in two copies so that one corrupt value costs nothing.
 * zustand's `persist` is not used because it overwrites what it failed to read.
 */
export function savedStore<T extends object>(format: SavedFormat<T>): SavedStore<T> {
  const { name, version, schema, initial } = format;
  const keys = [`fan:${name}`, `fan:${name}:spare`];
  const envelope = z.object({ version: z.literal(version), state: schema });
  const store = create<T>(() => initial);

  const status = (): SaveStatus | undefined => useSaveStatus.getState()[name];
  const report = (next: SaveStatus): void => useSaveStatus.setState({ [name]: next });
  const isLoaded = (): boolean => status() === 'saved' || status() === 'unsaved';

  function parse(text: string | null): T | undefined {
    try {
      return envelope.parse(JSON.parse(text ?? '')).state;
    } catch {
      return undefined;
    }
  }

  async function readCopies(): Promise<(string | null)[]> {
    return (await AsyncStorage.multiGet(keys)).map(([, text]) => text);
  }

  function parseCopies(copies: (string | null)[]): T | undefined {
    return copies.every((text) => text === null) ? initial : copies.map(parse).find(Boolean);
  }

  async function writeCopies(): Promise<void> {
    const text = JSON.stringify({ version, state: store.getState() });
    await AsyncStorage.multiSet(keys.map((key) => [key, text]));
  }

  async function write(): Promise<boolean> {
    try {
      // On a full device the cache gives up its room.
      await writeCopies().catch(() => clearCache().then(writeCopies));
      report('saved');
      return true;
    } catch {
      report('unsaved');
      return false;
    }
  }

  async function load(): Promise<void> {
    if (status() === 'unsaved') await write();
    if (isLoaded()) return;
    const copies = await readCopies().catch(() => undefined);
    // A load that finished sooner may already have been followed by an edit.
    if (isLoaded()) return;
    const state = copies && parseCopies(copies);
    if (!state) return report('unreadable');
    store.setState(state, true);
    report('saved');
    // Copies that differ mean that one is corrupt or missing, so both are rewritten.
    if (copies[0] !== copies[1]) await write();
  }

  async function save(change: Partial<T>): Promise<boolean> {
    store.setState(change);
    return isLoaded() && write();
  }

  function reset(): Promise<boolean> {
    store.setState(initial, true);
    return write();
  }

  return Object.assign(store, { load, isLoaded, save, reset });
}
