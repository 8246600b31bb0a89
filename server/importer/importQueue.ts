import maxBy from 'lodash/maxBy';
import type { Database } from '@server/db/schema';
import { readFilePreview, type FilePreview } from './filePreview';

async function loadLiveGameIds(db: Database): Promise<Set<number>> {
  const query = db.selectFrom('games').select('id').where('status', 'in', ['Live', 'Halftime']);
  // The import that follows reports a database error.
  const games = await query.execute().catch(() => []);
  return new Set(games.map(({ id }) => id));
}

function getPriority(preview: FilePreview, liveGameIds: Set<number>): number {
  const isLive = preview.hasLiveStatus || preview.gameIds.some((id) => liveGameIds.has(id));
  return Number(isLive) + Number(preview.isRecent);
}

/** A first-in, first-out queue of paths in which files of live and recent games go first. */
export class ImportQueue {
  private readonly db: Database;
  /** A preview is read only once files compete, so a lone live file has no extra latency. */
  private readonly previews = new Map<string, FilePreview | undefined>();

  constructor(db: Database) {
    this.db = db;
  }

  get size(): number {
    return this.previews.size;
  }

  /** A file that is already queued keeps its position. */
  add(file: string): void {
    this.previews.set(file, undefined);
  }

  /** Removes and returns the next file, or undefined if the queue is empty. */
  async takeNext(): Promise<string | undefined> {
    const [firstFile] = this.previews.keys();
    const file = this.size > 1 ? await this.findMostUrgent() : firstFile;
    if (file !== undefined) this.previews.delete(file);
    return file;
  }

  private async findMostUrgent(): Promise<string | undefined> {
    const liveGameIds = await loadLiveGameIds(this.db);
    const candidates: { file: string; priority: number }[] = [];
    for (const [file, cachedPreview] of this.previews) {
      const preview = cachedPreview ?? (await readFilePreview(file));
      this.previews.set(file, preview);
      candidates.push({ file, priority: getPriority(preview, liveGameIds) });
    }
    return maxBy(candidates, 'priority')?.file;
  }
}
