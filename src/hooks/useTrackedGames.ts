import { useShallow } from 'zustand/react/shallow';
import { gameResource } from '@/store/gameDetail';
import { scoreboard } from '@/store/scoreboard';
import { useVisibleReplies } from '@/store/spoilers/visible';
import { selectGamesToPoll, selectTrackedGames, selectTradeGameIds } from '@/store/trackedGames';
import type { Tracker } from '@/store/trackers';
import { useFetchStatus, type FetchStatus } from './useResource';
import { useSubscription } from './useSubscription';

/** Keeps the games that `trackers` follow current while the screen is visible. */
export function useTrackedGames(trackers: Tracker[]): FetchStatus {
  const games = useVisibleReplies(useShallow((state) => selectTrackedGames(trackers, state)));
  const polledGames = useVisibleReplies(useShallow((state) => selectGamesToPoll(trackers, state)));
  const tradeGameIds = useVisibleReplies(
    useShallow((state) => selectTradeGameIds(trackers, state)),
  );
  const boxScores = games.map(({ id }) => gameResource(id));

  useSubscription([scoreboard], { polledGames });
  useSubscription(boxScores);
  // If a box score that rules a game out were evicted, the tracker would follow that game again.
  useSubscription(tradeGameIds.map(gameResource), { enabled: false });
  return useFetchStatus([scoreboard, ...boxScores], games);
}
