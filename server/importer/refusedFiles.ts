import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Database } from '@server/db/schema';
import { upsert } from '@server/db/write/statements';

/** Records a refusal for `/status`. */
export async function recordRefusal(db: Database, name: string): Promise<void> {
  const refusedAt = new Date(Date.now()).toISOString();
  // Without its digest, even the file's previous content is imported again and clears the refusal.
  await db.deleteFrom('importedFiles').where('name', '=', name).execute();
  await upsert(db, 'refusedFiles', ['name'], [{ name, refusedAt }]);
}

export async function clearRefusal(db: Database, name: string): Promise<void> {
  await db.deleteFrom('refusedFiles').where('name', '=', name).execute();
}

/** Limited to `paths`, because an importer on another host may have recorded the other files. */
export async function clearRefusalsOfDeletedFiles(
  db: Database,
  paths: readonly string[],
): Promise<void> {
  const prefixes = paths.map((each) => path.join(path.resolve(each), path.sep));
  for (const { name } of await db.selectFrom('refusedFiles').select('name').execute()) {
    const isInPaths = prefixes.some((prefix) => (name + path.sep).startsWith(prefix));
    if (isInPaths && !existsSync(name)) await clearRefusal(db, name);
  }
}
