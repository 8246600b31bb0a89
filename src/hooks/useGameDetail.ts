import { gameResource, selectGameDetail, type GameDetail } from '@/store/gameDetail';
import { isRemoved } from '@/store/games';
import { getPreviewResource } from '@/store/preview';
import { scoreboard } from '@/store/scoreboard';
import { useGame, useGames, useVisibleReplies } from '@/store/spoilers/visible';
import type { Game } from '@league/model';
import { useEntry, useFetchStatus, type Fetched } from './useResource';
import { useSubscription } from './useSubscription';

export interface OpenGame extends Fetched<GameDetail | null> {
  /** Known from the scoreboard before the game has any stats. */
  game: Game | undefined;
  /** True once the server no longer lists the game. `game` and `data` are then obsolete. */
  removed: boolean;
}

/** A game with its box score and plays, kept current while the screen is visible. */
export function useGameDetail(id: number): OpenGame {
  const resource = gameResource(id);
  useSubscription([resource]);
  const data = useVisibleReplies((state) => selectGameDetail(id, state));
  const game = useGame(id) ?? data?.game;
  const removed = useGames((games) => (game ? isRemoved(games, game) : id in games.removedAt));

  // Only the preview can name the teams of a game with no stats outside the scoreboard's dates.
  const preview = getPreviewResource(id);
  const needsPreview = data === null && !game;
  useSubscription(needsPreview ? [preview] : []);
  const isAwaitingPreview = useEntry(preview, (entry) => needsPreview && entry.data === undefined);

  const gameSource = needsPreview ? preview : scoreboard;
  const status = useFetchStatus(data ? [resource] : [resource, gameSource], game ? [game] : []);
  return { ...status, data: isAwaitingPreview ? undefined : data, game, removed };
}
