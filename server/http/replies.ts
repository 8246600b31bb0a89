import type { Change } from '../db/changes';
import type { ChangeBatch } from '../db/read/changeBatch';
import type { SnapshotReader } from '../db/read/snapshot';
import { GameReplies } from './gameReplies';
import { JobQueues } from './jobQueues';
import { ListReplies } from './listReplies';

/** Leaves one of the pool's 10 connections each for the stream, heartbeat, /health and /status. */
const READ_CONCURRENCY = { live: 4, background: 2 };

/** Every league route's replies. */
export class Replies {
  readonly games: GameReplies;
  readonly lists: ListReplies;

  constructor(readSnapshot: SnapshotReader) {
    const readQueues = new JobQueues(READ_CONCURRENCY);
    this.games = new GameReplies(readSnapshot, readQueues);
    this.lists = new ListReplies(readSnapshot, readQueues);
  }

  /** Marks the replies made from `change` as stale, or all replies if it is omitted. */
  invalidate(change?: Change): void {
    this.games.invalidate(change);
    this.lists.invalidate(change);
  }

  applyBatch(batch: ChangeBatch): void {
    if (batch.kind === 'changed') {
      this.invalidate(batch.change);
    } else if (batch.kind === 'rolledBack') {
      this.invalidate();
    } else if (batch.kind === 'newGeneration') {
      this.games.clear();
      this.lists.clear();
    }
  }
}
