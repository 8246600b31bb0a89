import fastq from 'fastq';
import mapValues from 'lodash/mapValues';
import { READ_TIMEOUT_MS, ReadFailed, withReadTimeout } from '../db/read/snapshot';
import type { Priority } from './priority';

type Job<T = unknown> = () => Promise<T>;

/** One FIFO queue for each priority, each with its own concurrency limit. */
export class JobQueues {
  private readonly queues: Record<Priority, fastq.queueAsPromised<Job>>;

  constructor(concurrency: Record<Priority, number>) {
    this.queues = mapValues(concurrency, (limit) => fastq.promise((job: Job) => job(), limit));
  }

  run<T>(priority: Priority, job: Job<T>): Promise<T> {
    return this.queues[priority].push(job);
  }

  /** The read timeout includes the time in the queue. A job that times out there never starts. */
  runWithReadTimeout<T>(priority: Priority, job: Job<T>): Promise<T> {
    const deadline = performance.now() + READ_TIMEOUT_MS;
    return withReadTimeout(
      this.run(priority, async () => {
        if (performance.now() >= deadline) throw new ReadFailed('The read timed out in its queue');
        return job();
      }),
    );
  }

  /** Resolves once every job that is queued now has started. */
  waitForBacklog(priority: Priority): Promise<void> {
    return this.run(priority, async () => {});
  }
}
