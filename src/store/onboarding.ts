import { z } from 'zod';
import { savedStore, useSaveStatus } from './savedStore';

const NAME = 'onboarding';

export const useOnboarding = savedStore({
  name: NAME,
  version: 1,
  schema: z.object({ done: z.boolean() }),
  initial: { done: false },
});

/** Storage that cannot be read is no proof of a first launch. */
export function useNeedsOnboarding(): boolean {
  const unreadable = useSaveStatus((statuses) => statuses[NAME] === 'unreadable');
  return !useOnboarding(({ done }) => done) && !unreadable;
}
