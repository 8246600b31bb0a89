import { focusManager, onlineManager } from '@tanstack/react-query';
import type { LeagueApi } from '@/services/LeagueApi';
import { involvesAny } from '@league/game';
import type { Game } from '@league/model';
import { useDevice } from './device';
import { favouriteIds, useFavourites } from './favourites';
import { gameResource } from './gameDetail';
import { findOpenIds, queryClient } from './query/client';
import { startEviction } from './query/eviction';
import { refreshResources } from './query/requests';
import { subscribeToResource } from './query/subscriptions';
import { getEntry, isStreamLive, restoreResource, useReplies, type Replies } from './replies';
import { standingsResource, updatesResource } from './resources';
import { getCachedGames, scoreboard } from './scoreboard';
import { StreamSync } from './stream/StreamSync';
import { getCurrentTeamId } from './trackerReading';
import { useTrackers } from './trackers';

/** Reads the cached data that the first screen and the alerts start from. */
export async function restoreLeague(): Promise<void> {
  await Promise.all([
    restoreResource(scoreboard),
    restoreResource(standingsResource),
    restoreResource(updatesResource),
  ]);
}

/** Fetches what alerts need. The requests are the same for every fan. */
export function refreshLeague(api: LeagueApi): Promise<void> {
  return refreshResources(api, [scoreboard, updatesResource]);
}

function combineCleanups(cleanups: (() => void)[]): () => void {
  return () => cleanups.forEach((cleanup) => cleanup());
}

/** The games whose scores, with the stream down, only a poll of the scoreboard can bring. */
function selectUnstreamedGames(state: Replies): Game[] {
  if (isStreamLive(state)) return [];
  const { trackers } = useTrackers.getState();
  const teamIds = [...favouriteIds(), ...trackers.map((each) => getCurrentTeamId(each, state))];
  const openIds = findOpenIds('game');
  return Object.values(getCachedGames(state).byId).filter((game) =>
    // An open game's own poll has its score, unless the reply is a 404.
    openIds.includes(game.id)
      ? getEntry(gameResource(game.id), state).data === null
      : involvesAny(game, teamIds),
  );
}

/** Keeps the data that alerts need current on every screen. */
function subscribeToAlertData(api: LeagueApi): () => void {
  const games = subscribeToResource(api, scoreboard, { selectPolledGames: selectUnstreamedGames });
  const updates = subscribeToResource(api, updatesResource);
  return combineCleanups([
    useFavourites.subscribe(games.updateInterval),
    useTrackers.subscribe(games.updateInterval),
    queryClient.getQueryCache().subscribe(({ type }) => {
      if (type === 'observerRemoved') games.updateInterval();
    }),
    games.unsubscribe,
    updates.unsubscribe,
  ]);
}

function startForegroundSync(api: LeagueApi): () => void {
  void queryClient.invalidateQueries();
  let stream = new StreamSync(api);
  return combineCleanups([
    subscribeToAlertData(api),
    onlineManager.subscribe((isOnline) => {
      // Going offline also refetches: only a failed request shows the server to be unreachable.
      void queryClient.invalidateQueries();
      if (!isOnline) return;
      stream.close();
      stream = new StreamSync(api);
    }),
    useDevice.subscribe(({ today }, previous) => {
      if (today !== previous.today) void queryClient.invalidateQueries();
    }),
    useReplies.subscribe(({ superseded }, previous) => {
      // After a new generation, a request in flight repeats itself.
      const isNewGeneration = superseded && superseded !== previous.superseded;
      if (isNewGeneration) void queryClient.invalidateQueries({ fetchStatus: 'idle' });
    }),
    () => stream.close(),
  ]);
}

/** Keeps league data current whenever the app is in the foreground, until the result is called. */
export function startLeagueSync(api: LeagueApi): () => void {
  let stopForegroundSync: (() => void) | undefined;

  function handleFocusChange(isFocused: boolean): void {
    stopForegroundSync?.();
    stopForegroundSync = isFocused ? startForegroundSync(api) : undefined;
  }

  focusManager.setEventListener((setFocused) => {
    setFocused(useDevice.getState().foreground);
    return useDevice.subscribe(({ foreground }) => setFocused(foreground));
  });
  handleFocusChange(focusManager.isFocused());
  return combineCleanups([
    focusManager.subscribe(handleFocusChange),
    startEviction(),
    () => handleFocusChange(false),
  ]);
}
