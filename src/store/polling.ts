import min from 'lodash/min';
import { DAY, MINUTE, SECOND } from '@league/calendar';
import { isInPlay, MAX_START_DELAY } from '@league/game';
import type { Game } from '@league/model';
import { getServerTime } from './serverClock';

export const POLL_INTERVAL = 15 * SECOND;
/** For a list that the stream is not keeping current. With a slow reply, it is still under a minute. */
export const FALLBACK_INTERVAL = 50 * SECOND;
const MAX_RETRY_DELAY = MINUTE;
/** Timers overflow after 24 days, and each new day brings a refresh anyway. */
const MAX_INTERVAL = 2 * DAY;

/** In play, or past its tip and liable to start at any moment. */
export function isOn(game: Game, at: number): boolean {
  if (game.status !== 'Scheduled' || !game.tipTime) return isInPlay(game);
  const sinceTip = at - Date.parse(game.tipTime);
  return sinceTip >= 0 && sinceTip <= MAX_START_DELAY;
}

/** The time until `games` next need a poll, if they ever do. */
export function getPollInterval(games: readonly Game[]): number | undefined {
  const now = getServerTime();
  return min(
    games.flatMap((game) => {
      const tip = game.status === 'Scheduled' && game.tipTime ? Date.parse(game.tipTime) : 0;
      const interval = Math.max(POLL_INTERVAL, tip - now);
      return interval <= MAX_INTERVAL && isOn(game, now + interval) ? [interval] : [];
    }),
  );
}

export function getRetryDelay(failureCount: number): number {
  return Math.min(POLL_INTERVAL * 2 ** failureCount, MAX_RETRY_DELAY);
}
