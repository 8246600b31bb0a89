import { useState } from 'react';

/** Wraps an action so that a control can show it is under way. */
export function usePending(action: () => unknown): [pending: boolean, run: () => void] {
  const [pending, setPending] = useState(false);

  function run(): void {
    const result = action();
    if (!(result instanceof Promise)) return;
    setPending(true);
    void result.finally(() => setPending(false));
  }

  return [pending, run];
}
