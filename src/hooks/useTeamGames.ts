import { useShallow } from 'zustand/react/shallow';
import { getTeamGames } from '@/store/games';
import { useGames } from '@/store/spoilers/visible';
import type { Game } from '@league/model';

export function useTeamGames(teamId: number, season: readonly Game[] = []): Game[] {
  return useGames(useShallow((games) => getTeamGames(games, teamId, season)));
}
