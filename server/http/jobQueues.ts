import fastq from 'fastq';
import mapValues from 'lodash/mapValues';
import { SECOND } from '@league/calendar';
import { READ_TIMEOUT_MS, ReadFailed, withReadTimeout } from '../db/read/snapshot';
import type { Priority } from './priority';

/** Leaves a job time to finish. Otherwise a saturated queue would start only jobs that time out. */
const MAX_QUEUE_TIME_MS = READ_TIMEOUT_MS - SECOND;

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

  /** The read timeout includes the time in the queue. A job that waits too long never starts. */
  runWithReadTimeout<T>(priority: Priority, job: Job<T>): Promise<T> {
    const startDeadline = performance.now() + MAX_QUEUE_TIME_MS;
    return withReadTimeout(
      this.run(priority, async () => {
        if (performance.now() >= startDeadline) throw new ReadFailed('Timed out in the queue');
        return job();
      }),
    );
  }

  /** Resolves once every job that is queued now has started. */
  waitForBacklog(priority: Priority): Promise<void> {
    return this.run(priority, async () => {});
  }
}
