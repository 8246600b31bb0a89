import { orderConferences } from '@/format/standings';
import { useFavouriteIds } from '@/store/favourites';
import type { Conference } from '@league/model';

export function useConferenceOrder(): Conference[] {
  return orderConferences(useFavouriteIds());
}
