import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { clearCache } from './deviceCache';
import { findOutdatedKeys, parseCopies, serializeState, type StoredFormat } from './storedFormat';

/** `unsaved` means that the last write failed. A store that has not loaded has no status. */
export type SaveStatus = 'saved' | 'unsaved' | 'unreadable';

export const useSaveStatus = create<Partial<Record<string, SaveStatus>>>(() => ({}));

interface SavedFormat<T> extends StoredFormat<T> {
  name: string;
  initial: T;
}

interface Persistence<T> {
  /** Reads the saved state or, once it has been read, retries a failed write. */
  load(): Promise<void>;
  isLoaded(): boolean;
  /** Changes the state at once, and resolves to whether the change reached storage. */
  save(change: Partial<T>): Promise<boolean>;
  /** Writes the initial state, even over an unreadable value. */
  reset(): Promise<boolean>;
}

export type SavedStore<T> = UseBoundStore<StoreApi<T>> & Persistence<T>;

/**
 * A store of the fan's own data, kept in two copies so that it survives the loss of either.
 * zustand's `persist` is not used because it overwrites what it failed to read.
 */
export function savedStore<T extends object>(format: SavedFormat<T>): SavedStore<T> {
  const { name, initial } = format;
  const keys = [`fan:${name}`, `fan:${name}:spare`];
  const store = create<T>(() => initial);

  const getStatus = (): SaveStatus | undefined => useSaveStatus.getState()[name];
  const setStatus = (status: SaveStatus): void => useSaveStatus.setState({ [name]: status });
  const isLoaded = (): boolean => getStatus() === 'saved' || getStatus() === 'unsaved';

  async function writeCopies(targetKeys: string[]): Promise<void> {
    const text = serializeState(format, store.getState());
    await AsyncStorage.multiSet(targetKeys.map((key) => [key, text]));
  }

  async function persistState(targetKeys = keys): Promise<boolean> {
    try {
      await writeCopies(targetKeys).catch(async () => {
        // The device may be full, so free the cache's space and retry.
        await clearCache();
        await writeCopies(targetKeys);
      });
      setStatus('saved');
      return true;
    } catch {
      setStatus('unsaved');
      return false;
    }
  }

  async function load(): Promise<void> {
    if (getStatus() === 'unsaved') await persistState();
    if (isLoaded()) return;
    const copies = await AsyncStorage.multiGet(keys).catch(() => undefined);
    // A concurrent load may have finished first, and been followed by an edit.
    if (isLoaded()) return;
    if (!copies) return setStatus('unreadable');

    const { status, state = initial } = parseCopies(format, copies);
    if (status === 'corrupt' || status === 'incompatible') return setStatus('unreadable');
    store.setState(state, true);
    setStatus('saved');
    if (status === 'missing') return;

    for (const key of findOutdatedKeys(format, copies, state)) {
      const isSaved = await persistState([key]);
      if (!isSaved) return;
    }
  }

  async function save(change: Partial<T>): Promise<boolean> {
    store.setState(change);
    return isLoaded() ? persistState() : false;
  }

  function reset(): Promise<boolean> {
    store.setState(initial, true);
    return persistState();
  }

  return Object.assign(store, { load, isLoaded, save, reset });
}
