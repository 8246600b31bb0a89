import { useEffect, useMemo } from 'react';
import { useDevice } from '@/store/device';
import { gameResource, type GameDetail } from '@/store/gameDetail';
import { getEntry, useReplies } from '@/store/replies';
import { useSpoilerChoices } from '@/store/spoilers/choices';
import { advancePlayback } from '@/store/spoilers/watchAlong';
import { rewindGame } from '@league/spoilers/rewind';
import { useIsVisible } from '../useIsVisible';

const PLAYBACK_INTERVAL_MS = 500;

/** Whether the app has any plays of the game, covered or not. */
export function useCanWatchAlong(gameId: number): boolean {
  return useReplies((state) => Boolean(getEntry(gameResource(gameId), state).data?.plays.length));
}

export function useIsPlaying(gameId: number): boolean {
  return useSpoilerChoices(({ watchAlongs }) => watchAlongs[gameId]?.playingAt !== undefined);
}

/** The game as of the fan's cursor, which it advances. Undefined if there is no cursor or no play. */
export function useWatchAlong(gameId: number): GameDetail | undefined {
  const seq = useSpoilerChoices(({ watchAlongs }) => watchAlongs[gameId]?.seq);
  const detail = useReplies((state) => getEntry(gameResource(gameId), state).data);
  const isForeground = useDevice(({ foreground }) => foreground);
  const isVisible = useIsVisible();
  const isAdvancing = useIsPlaying(gameId) && isForeground && isVisible;

  useEffect(() => {
    if (!isAdvancing) return;
    const timer = setInterval(() => advancePlayback(gameId), PLAYBACK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [gameId, isAdvancing]);

  return useMemo(
    () => (seq !== undefined && detail?.plays.length ? rewindGame(detail, seq) : undefined),
    [detail, seq],
  );
}
