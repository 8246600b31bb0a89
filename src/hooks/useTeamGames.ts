import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import { useShallow } from 'zustand/react/shallow';
import { useGames } from '@/store/scoreboard';
import { involvesAny } from '@league/game';
import type { Game } from '@league/model';

/** Oldest first. The scoreboard keeps the nearest games live, and `season` supplies the others. */
export function useTeamGames(teamId: number, season: readonly Game[] = []): Game[] {
  const held = useGames(
    useShallow(({ byId }) => Object.values(byId).filter((game) => involvesAny(game, [teamId]))),
  );
  return sortBy(unionBy(held, season, 'id'), 'date', 'tipTime');
}
