import { useEffect, useEffectEvent } from 'react';
import { gameResource, type GameDetail } from '@/store/gameDetail';
import { isRemoved } from '@/store/games';
import { scoreboard, useGame, useGames } from '@/store/scoreboard';
import type { Game } from '@league/model';
import { useIsVisible } from './useIsVisible';
import { useEntry, useResource, type Fetched } from './useResource';

export interface OpenGame extends Fetched<GameDetail | null> {
  /** Known from the scoreboard before the game has any stats. */
  game: Game | undefined;
  /** True once the server no longer lists the game. `game` and `data` are then obsolete. */
  removed: boolean;
}

/** A game's box score and plays, fetched again whenever its revision grows. */
export function useGameDetail(id: number): OpenGame {
  const visible = useIsVisible();
  const detail = useResource(gameResource(id));
  const game = useGame(id) ?? detail.data?.game;
  const removed = useGames((games) => (game ? isRemoved(games, game) : id in games.removedAt));

  const wanted = game?.revision ?? 0;
  const held = detail.data?.game.revision ?? 0;
  const behind = held < wanted || detail.failed;
  // A request that failed is tried again at the pace of the poll.
  const polledAt = useEntry(scoreboard, ({ attemptedAt }) => (behind ? attemptedAt : 0));
  const catchUp = useEffectEvent(() => {
    if (visible && behind) void detail.refresh();
  });
  useEffect(() => catchUp(), [wanted, held, polledAt]);

  return { ...detail, game, removed };
}
