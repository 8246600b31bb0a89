import { performance as nodePerformance } from 'node:perf_hooks';

// Import this file before React, which looks for the hook below when it loads.

interface Fiber {
  type: { name?: string } | null;
  flags: number;
  /** The milliseconds spent rendering this subtree for the last commit. */
  actualDuration: number;
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
}

/** React sets this flag on a component whose render function ran. */
const PERFORMED_WORK = 1;

let recording: { componentNames: string[]; durationMs: number } | undefined;

function collectRenderedComponents(fiber: Fiber, names: string[]): void {
  if (fiber.flags & PERFORMED_WORK) names.push(fiber.type?.name ?? '');
  // React reuses the children of a subtree that it skipped, with their old flags.
  if (fiber.child === fiber.alternate?.child) return;
  for (let child = fiber.child; child; child = child.sibling) {
    collectRenderedComponents(child, names);
  }
}

// React times renders with `performance.now`, which the presets replace with whole milliseconds.
performance.now = () => nodePerformance.now();

// The hook through which React reports each commit to its developer tools.
Object.assign(globalThis, {
  __REACT_DEVTOOLS_GLOBAL_HOOK__: {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(_rendererId: number, root: { current: Fiber }): void {
      if (!recording) return;
      collectRenderedComponents(root.current, recording.componentNames);
      recording.durationMs += root.current.actualDuration;
    },
  },
});

/** Sums the commits that happen during `action`. */
export async function measureRenders(action: () => Promise<unknown>) {
  const result = { componentNames: [] as string[], durationMs: 0 };
  recording = result;
  await action();
  recording = undefined;
  return result;
}
