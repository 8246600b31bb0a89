import { MINUTE } from './calendar';
import { isInPlay } from './game';
import type { Game } from './model';

// The longest pauses in recorded games are 7 minutes, and 17 at half-time.
const MAX_STOPPAGE = 10 * MINUTE;
const MAX_HALFTIME = 25 * MINUTE;

/** Whether `game` is in play but has been unchanged for longer than any real pause. */
export function isStalled(
  game: Pick<Game, 'status' | 'updatedAt' | 'isCovered'>,
  now: number,
): boolean {
  const mayBeHalftime = game.status === 'Halftime' || game.isCovered;
  const maxPause = mayBeHalftime ? MAX_HALFTIME : MAX_STOPPAGE;
  return isInPlay(game) && now - Date.parse(game.updatedAt) >= maxPause;
}
