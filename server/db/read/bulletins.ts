import { setTimeout as sleep } from 'node:timers/promises';
import type { GamesReply, UpdatesReply } from '@league/replies';
import type { Change } from '../changes';
import type { Database } from '../schema';
import { withMilestones } from './games';
import { RETRY_DELAY } from './listen';
import { inSnapshot, lastChanged, type Snapshot } from './snapshot';
import { readUpdates } from './updates';

/** All that changed between two instants. */
export interface Bulletin {
  change: Change;
  games: GamesReply;
  updates: UpdatesReply | null;
}

export interface Bulletins {
  /** Publishes whatever has changed since the last bulletin, trying until the database answers. */
  check(): void;
  stop(): void;
}

async function readBulletin(snapshot: Snapshot, after: string): Promise<Bulletin> {
  const topicRows = await snapshot
    .selectFrom('topics')
    .select('topic')
    .where('updatedAt', '>', after)
    .execute();
  const gameRows = await snapshot
    .selectFrom('games')
    .selectAll()
    .where('updatedAt', '>', after)
    .execute();
  const topics = topicRows.map(({ topic }) => topic);
  return {
    change: { topics, gameIds: gameRows.map(({ id }) => id) },
    games: await withMilestones(snapshot, gameRows, await lastChanged(snapshot)),
    updates: topics.includes('updates') ? await readUpdates(snapshot) : null,
  };
}

/**
 * Each bulletin starts where the last one ended, so a lost notification loses no change, and a
 * burst of imports becomes a few bulletins in order, not a queue.
 */
export async function startBulletins(
  db: Database,
  publish: (bulletin: Bulletin) => void,
): Promise<Bulletins> {
  let publishedUpTo = await inSnapshot(db, lastChanged);
  let due = false;
  let busy = false;
  let stopped = false;

  async function publishWhileDue(): Promise<void> {
    busy = true;
    while (due && !stopped) {
      due = false;
      try {
        const bulletin = await inSnapshot(db, (snapshot) => readBulletin(snapshot, publishedUpTo));
        publishedUpTo = bulletin.games.updatedAt;
        publish(bulletin);
      } catch {
        due = true;
        await sleep(RETRY_DELAY);
      }
    }
    busy = false;
  }

  return {
    check() {
      due = true;
      if (!busy) void publishWhileDue();
    },
    stop() {
      stopped = true;
    },
  };
}
