import { useDevice } from '@/store/device';
import { getServerTime } from '@/store/serverClock';
import { isOverdue } from '@league/game';
import type { Game } from '@league/model';

/** `isOverdue` on the server's clock. */
export function useIsOverdue(game: Game): boolean {
  return useDevice(({ now }) => isOverdue(game, getServerTime(now)));
}
