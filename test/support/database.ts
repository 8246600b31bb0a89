import { randomBytes } from 'node:crypto';
import { dropDatabase, recreateDatabase } from '@dev/database';

/** A database of its own for one test file or benchmark: empty, or a copy of `template`. */
export async function createTestDatabase(template?: string) {
  const name = `rimlight_test_${randomBytes(6).toString('hex')}` as const;
  return { name, url: await recreateDatabase(name, template), drop: () => dropDatabase(name) };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;
