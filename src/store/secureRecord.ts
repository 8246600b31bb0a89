import type { z } from 'zod';
import { readSecure, writeSecure } from '@/services/secureStore';
import {
  findOutdatedKeys,
  parseCopies,
  serializeState,
  type FormatVersions,
  type StoredCopy,
} from './storedFormat';

interface WriteOptions {
  /** Also overwrites a copy whose read failed. */
  force?: boolean;
}

type WriteResult = 'saved' | 'failed' | 'incompatible';

export interface SecureRecord<T> {
  /** Resolves to null if the record was never written, and to undefined if it is unreadable. */
  read(): Promise<T | null | undefined>;
  /** Writes only the copies that differ from `state`, and none if either is incompatible. */
  write(state: T, options?: WriteOptions): Promise<WriteResult>;
}

/** A value in the secure store, kept in two copies so that it survives the loss of either. */
export function secureRecord<T>(
  name: string,
  schema: z.ZodType<T>,
  versions: FormatVersions = { version: 1 },
): SecureRecord<T> {
  const format = { ...versions, schema };
  const keys = [name, `${name}.spare`];
  let lastWrite: Promise<WriteResult> = Promise.resolve('saved');

  async function readCopies(): Promise<{ copies: StoredCopy[]; failedKeys: string[] }> {
    const failedKeys: string[] = [];
    async function readCopy(key: string): Promise<StoredCopy> {
      try {
        return [key, await readSecure(key)];
      } catch {
        failedKeys.push(key);
        // Empty text parses as corrupt, whereas null would mean that it was never written.
        return [key, ''];
      }
    }
    return { copies: await Promise.all(keys.map(readCopy)), failedKeys };
  }

  async function writeCopies(state: T, { force }: WriteOptions): Promise<WriteResult> {
    const { copies, failedKeys } = await readCopies();
    if (parseCopies(format, copies).status === 'incompatible') return 'incompatible';

    const writableCopies = copies.filter(([key]) => force || !failedKeys.includes(key));
    let isSaved = writableCopies.length === copies.length;
    for (const key of findOutdatedKeys(format, writableCopies, state)) {
      try {
        await writeSecure(key, serializeState(format, state));
      } catch {
        isSaved = false;
      }
    }
    return isSaved ? 'saved' : 'failed';
  }

  return {
    async read() {
      await lastWrite;
      const { status, state } = parseCopies(format, (await readCopies()).copies);
      return status === 'missing' ? null : state;
    },
    write(state, options = {}) {
      lastWrite = lastWrite.then(() => writeCopies(state, options));
      return lastWrite;
    },
  };
}
