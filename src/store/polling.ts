import min from 'lodash/min';
import { HOUR, SECOND } from '@league/calendar';
import { isInPlay } from '@league/game';
import type { Game } from '@league/model';
import { isStalled } from '@league/stalledGame';
import type { Entry } from './replies';

const POLL_INTERVAL = 15 * SECOND;
const LONGEST_BACK_OFF = 60 * SECOND;
const LATEST_START = 3 * HOUR;

/** In play, or past its tip and liable to start at any moment. */
export function isOn(game: Game, at: number): boolean {
  if (game.status !== 'Scheduled' || !game.tipTime) return isInPlay(game);
  const sinceTip = at - Date.parse(game.tipTime);
  return sinceTip >= 0 && sinceTip <= LATEST_START;
}

/** When these games next need a poll, if ever. */
export function nextPollAt(
  games: readonly Game[],
  { attemptedAt, failures }: Pick<Entry<unknown>, 'attemptedAt' | 'failures'>,
): number | undefined {
  const earliest = attemptedAt + Math.min(POLL_INTERVAL * 2 ** failures, LONGEST_BACK_OFF);
  return min(
    games.flatMap((game) => {
      const tip = game.status === 'Scheduled' && game.tipTime ? Date.parse(game.tipTime) : 0;
      const at = Math.max(earliest, tip);
      return isOn(game, at) ? [at] : [];
    }),
  );
}

/** The time of the data, if a game is frozen or has been still for longer than any real pause. */
export function stalledSince(
  games: readonly Game[],
  serverTime: number,
  frozenIds: readonly number[] = [],
): number | undefined {
  return min(
    games
      .filter((game) => isStalled(game, serverTime) || frozenIds.includes(game.id))
      .map((game) => Date.parse(game.updatedAt)),
  );
}
