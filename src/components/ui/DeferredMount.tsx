import { startTransition, useEffect, useState, type ReactNode } from 'react';

/**
 * Mounts `children` in an interruptible render after the current commit, so that a large tree does
 * not block touches or delay the start of a navigation animation.
 */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  const [mounted, setMounted] = useState(false);
  useEffect(() => startTransition(() => setMounted(true)), []);
  return mounted && children;
}
