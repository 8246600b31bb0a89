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
