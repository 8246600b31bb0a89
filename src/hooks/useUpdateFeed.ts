import { useMemo } from 'react';
import { useFavouriteIds } from '@/store/favourites';
import { updatesResource } from '@/store/resources';
import type { Update } from '@league/model';
import { createUpdateSearch } from '@league/search';
import { applyFilter, type UpdateFilter } from '@league/updateFilter';
import { useResource, type Fetched } from './useResource';

interface UpdateFeed extends Fetched<Update[]> {
  /** Whether the updates are near matches of the query. */
  fuzzy: boolean;
}

/** The search comes before the filter, so a name that is filtered out brings no lookalikes. */
export function useUpdateFeed(query: string, filter: UpdateFilter): UpdateFeed {
  const feed = useResource(updatesResource);
  const favouriteIds = useFavouriteIds();
  const all = feed.data?.updates;
  // Left to itself, the compiler would build the index again for each query.
  const search = useMemo(() => createUpdateSearch(all ?? []), [all]);
  const { items, fuzzy } = search(query);
  const updates = applyFilter(items, filter, favouriteIds);
  return { ...feed, data: all && updates, fuzzy: fuzzy && updates.length > 0 };
}
