import { useIsFavourite } from '@/store/favourites';
import type { Game, Side } from '@league/model';

/** The side that a team switch starts on: the fan's team, or the away team if both or neither are. */
export function useFanSide(game: Pick<Game, 'awayTeamId' | 'homeTeamId'>): Side {
  const followsAway = useIsFavourite(game.awayTeamId);
  const followsHome = useIsFavourite(game.homeTeamId);
  return followsHome && !followsAway ? 'home' : 'away';
}
