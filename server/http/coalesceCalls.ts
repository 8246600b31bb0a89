import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Limits `task` to one run at a time, with a pause of `pauseMs` after each. A call shares the next
 * run to start, never one in progress, so its result is no older than the call.
 */
export function coalesceCalls<T>(task: () => Promise<T>, pauseMs: number): () => Promise<T> {
  let nextRun: Promise<T> | undefined;
  let pauseEnded = Promise.resolve();

  function startRun(): Promise<T> {
    nextRun = undefined;
    return task();
  }

  return () => {
    if (!nextRun) {
      nextRun = pauseEnded.then(startRun);
      pauseEnded = Promise.allSettled([nextRun]).then(() => sleep(pauseMs));
    }
    return nextRun;
  };
}
