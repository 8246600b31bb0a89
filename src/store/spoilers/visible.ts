import { create } from 'zustand';
import type { Game } from '@league/model';
import { useDevice } from '../device';
import { favouriteIds, useFavourites } from '../favourites';
import type { Games } from '../games';
import { useReplies, type Replies } from '../replies';
import { getCachedGames } from '../scoreboard';
import { getServerTime } from '../serverClock';
import { unlessSame } from '../unlessSame';
import { useSpoilerChoices } from './choices';
import { computeCover, type Cover } from './cover';
import { maskReplies } from './masks';

interface Visible {
  cover: Cover;
  replies: Replies;
}

function deriveVisible(previous?: Visible): Visible {
  const replies = useReplies.getState();
  const choices = useSpoilerChoices.getState();
  const cover = unlessSame(
    previous?.cover,
    computeCover(getCachedGames(replies), choices, favouriteIds(), getServerTime()),
  );
  return { cover, replies: maskReplies(replies, cover) };
}

/** The only league data that screens read. It follows its sources synchronously, before any render. */
export const useVisible = create<Visible>(() => deriveVisible());

for (const source of [useReplies, useSpoilerChoices, useFavourites, useDevice]) {
  source.subscribe(() => useVisible.setState(deriveVisible));
}

export function useVisibleReplies<T>(select: (replies: Replies) => T): T {
  return useVisible(({ replies }) => select(replies));
}

export function useCover(): Cover {
  return useVisible(({ cover }) => cover);
}

export function useGames<T>(select: (games: Games) => T): T {
  return useVisibleReplies((replies) => select(getCachedGames(replies)));
}

export function useGame(id: number): Game | undefined {
  return useGames(({ byId }) => byId[id]);
}
