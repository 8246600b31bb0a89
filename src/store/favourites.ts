import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import { instantSchema } from '@league/model';
import { teamById } from '@league/teams';
import { savedStore } from './savedStore';

const favouriteSchema = z.object({ teamId: z.int(), addedAt: instantSchema });

export type Favourite = z.infer<typeof favouriteSchema>;

export const useFavourites = savedStore<{ favourites: Favourite[] }>({
  name: 'favourites',
  version: 1,
  schema: z.object({ favourites: z.array(favouriteSchema) }),
  initial: { favourites: [] },
});

export function favouriteIds({ favourites } = useFavourites.getState()): number[] {
  return favourites.map(({ teamId }) => teamId);
}

export function useFavouriteIds(): number[] {
  return useFavourites(useShallow(favouriteIds));
}

export function useIsFavourite(teamId: number): boolean {
  return useFavourites((state) => favouriteIds(state).includes(teamId));
}

export function toggleFavourite(teamId: number): void {
  if (!teamById(teamId)) return;
  const { favourites } = useFavourites.getState();
  void useFavourites.save({
    favourites: favouriteIds().includes(teamId)
      ? favourites.filter((favourite) => favourite.teamId !== teamId)
      : [...favourites, { teamId, addedAt: new Date().toISOString() }],
  });
}
