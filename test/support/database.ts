import { randomBytes } from 'node:crypto';
import { dropDatabase, recreateDatabase } from '@dev/database';

/** An empty database of its own for one test file or benchmark. */
export async function createTestDatabase() {
  const name = `rimlight_test_${randomBytes(6).toString('hex')}` as const;
  return { name, url: await recreateDatabase(name), drop: () => dropDatabase(name) };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;
