import { useState } from 'react';
import { useDevice, useLocalClock } from '@/store/device';
import { useFavouriteIds } from '@/store/favourites';
import { hasLoaded } from '@/store/games';
import { getCachedGames, scoreboard } from '@/store/scoreboard';
import { getServerTime } from '@/store/serverClock';
import { getFavouriteGames, slateOf } from '@/store/slate';
import { useVisibleReplies } from '@/store/spoilers/visible';
import type { Game } from '@league/model';
import type { NearestGames } from '@league/teamSchedule';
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

interface Slate {
  games: Game[];
  /** Set only if `games` is empty. */
  favouriteGames?: NearestGames;
}

/** One local day's games, kept live. */
export function useSlate(day: string): Fetched<Slate> {
  const today = useDevice((device) => device.today);
  const { zone } = useLocalClock();
  const favourites = useFavouriteIds();
  const games = useVisibleReplies(getCachedGames);
  const slate = slateOf(games, { day, today, zone, favourites });
  // Only an empty day subscribes to the time.
  const serverTime = useDevice(({ now }) => (slate.length === 0 ? getServerTime(now) : undefined));
  const favouriteGames =
    serverTime === undefined ? undefined : getFavouriteGames(games, favourites, serverTime);
  // `favouriteGames` starts no poll, so that this screen's requests are the same for every fan.
  useSubscription([scoreboard], { polledGames: slate });
  const status = useFetchStatus([scoreboard], favouriteGames?.live ?? slate);
  return { ...status, data: hasLoaded(games, day) ? { games: slate, favouriteGames } : undefined };
}
