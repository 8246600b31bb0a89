import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats a check until it stops throwing. If it never does, its last error is the failure. */
export async function eventually<T>(check: () => T | Promise<T>, patience = 30_000): Promise<T> {
  const deadline = performance.now() + patience;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(10);
    }
  }
}
