import { HOUR, MINUTE } from '@league/calendar';

const REWRITE_BYTES_PER_HOUR = 600_000;

/** How long after its last change a key still takes a share of the budget. */
const ACTIVITY_WINDOW = 10 * MINUTE;

// Times are from `performance.now()`, which does not follow changes to the device's clock.
const changeTimes = new Map<string, number>();
const lastWrites = new Map<string, { time: number; byteCount: number }>();

export function recordChange(key: string): void {
  changeTimes.set(key, performance.now());
}

export function recordWrite(key: string, byteCount: number): void {
  lastWrites.set(key, { time: performance.now(), byteCount });
}

/** Active keys share the budget equally. A key is due once its share covers its last write. */
export function isWriteDue(key: string): boolean {
  const lastWrite = lastWrites.get(key);
  if (!lastWrite) return true;

  const now = performance.now();
  const otherActiveKeyCount = [...changeTimes].filter(
    ([otherKey, time]) => otherKey !== key && now - time < ACTIVITY_WINDOW,
  ).length;
  const bytesPerHour = REWRITE_BYTES_PER_HOUR / (otherActiveKeyCount + 1);
  return now - lastWrite.time >= (lastWrite.byteCount / bytesPerHour) * HOUR;
}

export function resetThrottle(): void {
  changeTimes.clear();
  lastWrites.clear();
}
