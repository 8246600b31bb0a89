import { useEffect } from 'react';
import { useServices } from '@/services/services';
import { useDevice } from '@/store/device';
import { NO_GAMES } from '@/store/games';
import { isOn, nextPollAt, stalledSince } from '@/store/polling';
import { pollScores, scoreboard } from '@/store/scoreboard';
import { DAY } from '@league/calendar';
import type { Game } from '@league/model';
import { useIsVisible } from './useIsVisible';
import { useEntry } from './useResource';

/**
 * Polls while one of these games is on and the fan can see it. Returns the time of their data
 * if it has gone stale, because polls are failing or the league's feed has stalled.
 */
export function usePolling(games: readonly Game[]): number | undefined {
  const { league } = useServices();
  const visible = useIsVisible();
  const dueAt = useEntry(scoreboard, (entry) =>
    visible && entry.attemptedAt ? nextPollAt(games, entry) : undefined,
  );

  useEffect(() => {
    // Timers overflow after 24 days, and each new day brings a refresh anyway.
    if (dueAt === undefined || dueAt - Date.now() > 2 * DAY) return;
    const timer = setTimeout(() => void pollScores(league), dueAt - Date.now());
    return () => clearTimeout(timer);
  }, [league, dueAt]);

  const anyOn = useDevice(({ now }) => games.some((game) => isOn(game, now)));
  return useEntry(
    scoreboard,
    ({ data = NO_GAMES, failures, confirmedAt }) =>
      stalledSince(games, confirmedAt ?? 0, data.frozenIds) ??
      (failures > 0 && anyOn ? confirmedAt : undefined),
  );
}
