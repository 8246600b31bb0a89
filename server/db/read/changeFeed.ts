import { setTimeout as sleep } from 'node:timers/promises';
import { readChangeBatch, type ChangeBatch } from './changeBatch';
import { RETRY_DELAY_MS } from './listen';
import { readLiveGames, type LiveGame } from './liveGames';
import type { SnapshotReader } from './snapshot';
import type { Version } from './version';

export interface ChangeFeed {
  /** Publishes the changes since the last batch, retrying until the database answers. */
  checkForChanges(): void;
  /** As of the last batch. */
  getVersion(): Version;
  /** As of the last batch. */
  getLiveGames(): LiveGame[];
  stop(): void;
}

/**
 * Each batch starts at the previous batch's version, so a lost notification loses no change, and a
 * burst of imports is merged into a few ordered batches.
 */
export async function startChangeFeed(
  readSnapshot: SnapshotReader,
  startVersion: Version,
  publishBatch: (batch: ChangeBatch) => void,
): Promise<ChangeFeed> {
  let watermark = startVersion;
  let liveGames = await loadLiveGames();
  let isCheckDue = false;
  let isRunning = false;
  let isStopped = false;

  function loadLiveGames(): Promise<LiveGame[]> {
    return readSnapshot((snapshot) => readLiveGames(snapshot, Date.now()));
  }

  async function publishNextBatch(): Promise<void> {
    const batch = await readSnapshot((snapshot) => readChangeBatch(snapshot, watermark));
    watermark = batch.version;
    publishBatch(batch);
    liveGames = await loadLiveGames();
  }

  async function publishWhileDue(): Promise<void> {
    isRunning = true;
    while (isCheckDue && !isStopped) {
      isCheckDue = false;
      try {
        await publishNextBatch();
      } catch {
        isCheckDue = true;
        await sleep(RETRY_DELAY_MS);
      }
    }
    isRunning = false;
  }

  return {
    checkForChanges() {
      isCheckDue = true;
      if (!isRunning) void publishWhileDue();
    },
    getVersion: () => watermark,
    getLiveGames: () => liveGames,
    stop() {
      isStopped = true;
    },
  };
}
