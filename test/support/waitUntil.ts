import { setTimeout as sleep } from 'node:timers/promises';

/** Retries `assertion` until it stops throwing. After `timeoutMs`, rethrows its last error. */
export async function waitUntil<T>(
  assertion: () => T | Promise<T>,
  timeoutMs = 30_000,
): Promise<T> {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(10);
    }
  }
}
