import type { ReactNode } from 'react';
import { LiveText } from './LiveText';

/** Shown under a search field while its result is `fuzzy`. */
export function NearMatchNotice(): ReactNode {
  return <LiveText tone="secondary">No exact match. These are the closest.</LiveText>;
}
