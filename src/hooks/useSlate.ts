import { useState } from 'react';
import { useDevice, useLocalClock } from '@/store/device';
import { useFavouriteIds } from '@/store/favourites';
import { NO_GAMES } from '@/store/games';
import { scoreboard } from '@/store/scoreboard';
import { hasLoaded, slateOf } from '@/store/slate';
import type { Game } from '@league/model';
import { usePolling } from './usePolling';
import { useFetched, type Fetched } from './useResource';

/** The day on show. It moves to a new today when the app returns, never at midnight itself. */
export function useSelectedDay(): [day: string, select: (day: string) => void] {
  const openedOn = useDevice((device) => device.openedOn);
  const [choice, setChoice] = useState({ day: openedOn, openedOn });
  return [
    choice.openedOn === openedOn ? choice.day : openedOn,
    (day) => setChoice({ day, openedOn }),
  ];
}

/** One local day's games, kept live. */
export function useSlate(day: string): Fetched<Game[]> {
  const today = useDevice((device) => device.today);
  const { zone } = useLocalClock();
  const favourites = useFavouriteIds();
  const fetched = useFetched(scoreboard);
  const games = fetched.data ?? NO_GAMES;
  const slate = slateOf(games, { day, today, zone, favourites });
  const stalledSince = usePolling(slate);

  return {
    ...fetched,
    data: hasLoaded(games, day) ? slate : undefined,
    staleSince: stalledSince ?? fetched.staleSince,
  };
}
