import type { ReactNode } from 'react';
import { ResultNotice } from './Notice';

/** Shown under a search field while its result is `fuzzy`. */
export function NearMatchNotice(): ReactNode {
  return <ResultNotice icon="search-outline" message="No exact match. These are the closest." />;
}
