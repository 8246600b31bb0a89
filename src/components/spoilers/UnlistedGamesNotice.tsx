import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useGames } from '@/store/spoilers/visible';
import type { Game } from '@league/model';
import { isKnockout } from '@league/spoilers/cover';

/** Shows whether or not a game is left out, because that would itself tell the result. */
export function UnlistedGamesNotice(): ReactNode {
  const hasCoveredKnockout = useGames(({ byId }) =>
    Object.values<Game>(byId).some((game) => game.isCovered && isKnockout(game)),
  );
  if (!hasCoveredKnockout) return null;
  return (
    <Notice
      icon="eye-off-outline"
      message="Any game that would give away a hidden result is not listed."
    />
  );
}
