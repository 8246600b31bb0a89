import { useShallow } from 'zustand/react/shallow';
import { gameResource } from '@/store/gameDetail';
import { getEntry, useReplies, type Replies } from '@/store/replies';
import { getCachedGames } from '@/store/scoreboard';
import type { Game } from '@league/model';
import { isWorthWatching } from '@league/spoilers/worthWatching';
import { useSubscription } from '../useSubscription';

export type Rating = 'worthWatching' | 'ordinary' | 'loading' | 'unknown';

function selectRating(gameId: number, replies: Replies): Rating {
  const game = getCachedGames(replies).byId[gameId];
  const { data, attemptedAt } = getEntry(gameResource(gameId), replies);
  const verdict = game && isWorthWatching(game, data?.plays ?? []);
  if (verdict === undefined) return attemptedAt === 0 ? 'loading' : 'unknown';
  return verdict ? 'worthWatching' : 'ordinary';
}

/** By game id, the rating of each covered Final of `dayGames`. Empty until `isRequested`. */
export function useWorthWatching(
  dayGames: readonly Game[],
  isRequested: boolean,
): Record<number, Rating> {
  const finals = isRequested ? dayGames.filter(({ status }) => status === 'Final') : [];
  // Every Final is requested, because the covered ones alone could name the fan's teams.
  useSubscription(finals.map(({ id }) => gameResource(id)));
  const coveredIds = finals.filter(({ isCovered }) => isCovered).map(({ id }) => id);
  return useReplies(
    useShallow((replies) =>
      Object.fromEntries(coveredIds.map((id) => [id, selectRating(id, replies)])),
    ),
  );
}
