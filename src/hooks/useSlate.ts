import { useState } from 'react';
import { useDevice, useLocalClock } from '@/store/device';
import { useFavouriteIds } from '@/store/favourites';
import { hasLoaded } from '@/store/games';
import { useReplies } from '@/store/replies';
import { getCachedGames, scoreboard } from '@/store/scoreboard';
import { slateOf } from '@/store/slate';
import type { Game } from '@league/model';
import { useFetchStatus, type Fetched } from './useResource';
import { useSubscription } from './useSubscription';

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
  const games = useReplies(getCachedGames);
  const slate = slateOf(games, { day, today, zone, favourites });
  useSubscription([scoreboard], { polledGames: slate });
  const status = useFetchStatus([scoreboard], slate);
  return { ...status, data: hasLoaded(games, day) ? slate : undefined };
}
