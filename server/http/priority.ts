import { MAX_DAYS } from '@league/replies';
import { getCurrentDates, type LiveGame } from '../db/read/liveGames';

/**
 * Each priority has its own queues and cache space. The `live` replies are a small set that no
 * client can enlarge, so a flood of distinct requests delays and evicts only `background` replies.
 */
export type Priority = 'live' | 'background';

export function getGamePriority(gameId: number, liveGames: LiveGame[]): Priority {
  return liveGames.some(({ id }) => id === gameId) ? 'live' : 'background';
}

/** `live` for the app's two requests: its poll of the dates in play, and its whole date strip. */
export function getDateRangePriority(
  dates: string[],
  liveGames: LiveGame[],
  now: number,
): Priority {
  const liveDates = [...getCurrentDates(now), ...liveGames.map(({ date }) => date)];
  const isLiveAt = (index: number): boolean => liveDates.some((date) => date === dates[index]);
  const isPoll = isLiveAt(0) && isLiveAt(dates.length - 1);
  const isDateStrip = dates.length === MAX_DAYS && isLiveAt(Math.floor(MAX_DAYS / 2));
  return isPoll || isDateStrip ? 'live' : 'background';
}
