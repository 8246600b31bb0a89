import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import { useShallow } from 'zustand/react/shallow';
import { isRemoved } from '@/store/games';
import { useGames } from '@/store/scoreboard';
import { involvesAny } from '@league/game';
import type { Game } from '@league/model';

/** Oldest first. The scoreboard keeps the nearest games live, and `season` supplies the others. */
export function useTeamGames(teamId: number, season: readonly Game[] = []): Game[] {
  const teamGames = useGames(
    useShallow((games) =>
      unionBy(
        Object.values(games.byId).filter((game) => involvesAny(game, [teamId])),
        season.filter((game) => !isRemoved(games, game)),
        'id',
      ),
    ),
  );
  return sortBy(teamGames, 'date', 'tipTime');
}
