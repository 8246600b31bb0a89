import type { LeagueApi } from '@/services/LeagueApi';
import { involvesAny } from '@league/game';
import { favouriteIds } from './favourites';
import { nextPollAt } from './polling';
import { deliver, entryOf, expireReplies, refresh, restore } from './replies';
import { standingsResource, updatesResource } from './resources';
import { heldGames, pollScores, scoreboard } from './scoreboard';

/** Brings in the cached data that the first screen and the alerts start from. */
export async function restoreLeague(): Promise<void> {
  await Promise.all([restore(scoreboard), restore(standingsResource), restore(updatesResource)]);
}

/** Fetches what alerts need on every screen. The requests are the same for every fan. */
export async function refreshLeague(api: LeagueApi): Promise<void> {
  await Promise.all([refresh(api, scoreboard), refresh(api, updatesResource)]);
}

/** With the stream down, its retries keep alerts coming, though never faster than the poll. */
function pollForFavourites(api: LeagueApi): void {
  const favourites = favouriteIds();
  const games = Object.values(heldGames().byId).filter((game) => involvesAny(game, favourites));
  const dueAt = nextPollAt(games, entryOf(scoreboard));
  if (dueAt !== undefined && dueAt <= Date.now()) void pollScores(api);
}

/** Feeds the stream into the store until the returned function is called. */
export function followStream(api: LeagueApi): () => void {
  return api.openStream({
    onConnect: expireReplies,
    onAttemptFailed: () => pollForFavourites(api),
    onGames: (changed) => void deliver(scoreboard, changed),
    onUpdates: (reply) => void deliver(updatesResource, reply),
  });
}
