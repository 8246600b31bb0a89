import { useEffect, useState } from 'react';

const BATCH_SIZE = 4;
/** More rows than one phone screen shows. */
const FIRST_SCREEN_ROW_COUNT = 20;

/**
 * Returns a prefix of `items` that grows by `BATCH_SIZE` per frame until it fills the screen, and
 * then all of them. Given all at once, a list mounts its first screen in one uninterruptible task.
 */
export function useIncrementalItems<T>(items: readonly T[]): readonly T[] {
  const [limit, setLimit] = useState(BATCH_SIZE);
  if (items.length === 0 && limit !== BATCH_SIZE) setLimit(BATCH_SIZE);
  const complete = limit >= Math.min(items.length, FIRST_SCREEN_ROW_COUNT);

  useEffect(() => {
    if (complete) return;
    // Not a transition: FlashList mutates its layout during render, which must not be discarded.
    const frameId = requestAnimationFrame(() => setLimit(limit + BATCH_SIZE));
    return () => cancelAnimationFrame(frameId);
  }, [complete, limit]);

  return complete ? items : items.slice(0, limit);
}
