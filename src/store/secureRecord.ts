import attempt from 'lodash/attempt';
import { z } from 'zod';
import { readSecure, writeSecure } from '@/services/secureStore';

export interface SecureRecord<T> {
  /** Null if it was never written, and undefined if that cannot be told. */
  read(): Promise<T | null | undefined>;
  /** Never rejects: the value is still in memory, and the next load writes it again. */
  write(state: T): Promise<void>;
}

/** A value in the secure store, kept in two copies so that one bad read costs nothing. */
export function secureRecord<T>(name: string, schema: z.ZodType<T>): SecureRecord<T> {
  const version = 1;
  const keys = [name, `${name}.spare`];
  const envelope = z.object({ version: z.literal(version), state: schema });

  async function readCopy(key: string): Promise<T | null | undefined> {
    const text = await readSecure(key).catch(() => '');
    return text === null ? null : envelope.safeParse(attempt(JSON.parse, text)).data?.state;
  }

  return {
    async read() {
      const copies = await Promise.all(keys.map(readCopy));
      return copies.every((copy) => copy === null) ? null : copies.find(Boolean);
    },
    async write(state) {
      const text = JSON.stringify({ version, state });
      await Promise.allSettled(keys.map((key) => writeSecure(key, text)));
    },
  };
}
