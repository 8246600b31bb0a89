import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../schema';
import { readChangeBatch, type ChangeBatch } from './changeBatch';
import { RETRY_DELAY } from './listen';
import { inSnapshot } from './snapshot';
import { readVersion } from './version';

export interface ChangeFeed {
  /** Publishes the changes since the last batch, retrying until the database answers. */
  checkForChanges(): void;
  stop(): void;
}

/**
 * Each batch starts at the previous batch's version, so a lost notification loses no change, and a
 * burst of imports is merged into a few ordered batches.
 */
export async function startChangeFeed(
  db: Database,
  publishBatch: (batch: ChangeBatch) => void,
): Promise<ChangeFeed> {
  let watermark = await inSnapshot(db, readVersion);
  let isCheckDue = false;
  let isRunning = false;
  let isStopped = false;

  async function publishWhileDue(): Promise<void> {
    isRunning = true;
    while (isCheckDue && !isStopped) {
      isCheckDue = false;
      try {
        const batch = await inSnapshot(db, (snapshot) => readChangeBatch(snapshot, watermark));
        watermark = batch.version;
        publishBatch(batch);
      } catch {
        isCheckDue = true;
        await sleep(RETRY_DELAY);
      }
    }
    isRunning = false;
  }

  return {
    checkForChanges() {
      isCheckDue = true;
      if (!isRunning) void publishWhileDue();
    },
    stop() {
      isStopped = true;
    },
  };
}
