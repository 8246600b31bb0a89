import max from 'lodash/max';
import type { ApiResponse, LeagueApi } from '@/services/LeagueApi';
import { addDays, daysBetween, leagueDate } from '@league/calendar';
import { MAX_DAYS, type GamesReply } from '@league/replies';
import { getGamesDigest } from '@league/stream/gamePatch';
import {
  gamesSchema,
  isInSpan,
  mergeGames,
  NO_GAMES,
  type DateSpan,
  type Games,
  type GamesUpdate,
} from './games';
import { isOn } from './polling';
import { getEntry, markNotFound, useReplies, type FetchContext, type Resource } from './replies';
import { getServerTime } from './serverClock';

/** Counted from the league's date, so the request says nothing of the fan's zone. */
export function getScoreboardSpan(): DateSpan {
  return { from: addDays(leagueDate(Date.now()), -(MAX_DAYS - 1) / 2), days: MAX_DAYS };
}

/** The league dates with a game on, unless a new day has moved the scoreboard's span. */
function getPollSpan({ byId, loadedFrom }: Games): DateSpan {
  const fullSpan = getScoreboardSpan();
  const dates = Object.values(byId)
    .filter((game) => isOn(game, getServerTime()) && isInSpan(fullSpan, game.date))
    .map(({ date }) => date)
    .sort();
  const [from, to] = [dates[0], dates.at(-1)];
  if (loadedFrom !== fullSpan.from || !from || !to) return fullSpan;
  return { from, days: daysBetween(from, to) + 1 };
}

/** The reply that the server would give for `span` if `cached` is up to date. */
function buildExpectedReply(cached: Games, span: DateSpan): GamesReply {
  const allGames = Object.values(cached.byId);
  const changeTimes = [
    ...allGames.map(({ updatedAt }) => updatedAt),
    ...Object.values(cached.removedAt),
    ...Object.values(cached.listedAt),
  ];
  return {
    updatedAt: new Date(max(changeTimes.map(Date.parse)) ?? 0).toISOString(),
    games: allGames.filter(({ date }) => isInSpan(span, date)),
    milestones: cached.milestones,
  };
}

async function fetchGames(
  api: LeagueApi,
  { cached, generation, isPoll, signal }: FetchContext<Games>,
): Promise<ApiResponse<GamesUpdate>> {
  const span = cached && isPoll ? getPollSpan(cached) : getScoreboardSpan();
  const expected = buildExpectedReply(cached ?? NO_GAMES, span);
  const digest = cached && getGamesDigest({ ...expected, generation });
  const response = await api.getGames(span.from, span.days, { digest, signal });
  return { ...response, body: { ...(response.body ?? expected), span } };
}

export function getGameDetailKey(id: number): string {
  return `game/${id}`;
}

export function getPreviewKey(id: number): string {
  return `preview/${id}`;
}

function discardRemovedDetails({ removedAt }: Games, previous: Games | undefined): void {
  if (!previous) return;
  for (const id of Object.keys(removedAt)) {
    if (id in previous.removedAt) continue;
    markNotFound(getGameDetailKey(Number(id)));
    markNotFound(getPreviewKey(Number(id)));
  }
}

/** Every game that the app knows, by id. */
export const scoreboard: Resource<Games, GamesUpdate> = {
  key: 'games',
  schema: gamesSchema,
  fetch: fetchGames,
  merge: (cached, update) => mergeGames(cached ?? NO_GAMES, update),
  onData: discardRemovedDetails,
};

export function getCachedGames(state = useReplies.getState()): Games {
  return getEntry(scoreboard, state).data ?? NO_GAMES;
}
