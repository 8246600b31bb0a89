import type { Answer, LeagueApi } from '@/services/LeagueApi';
import { addDays, daysBetween, leagueDate } from '@league/calendar';
import type { Game } from '@league/model';
import { MAX_DAYS } from '@league/replies';
import {
  gamesSchema,
  mergeGames,
  NO_GAMES,
  spanHolds,
  type DateSpan,
  type Games,
  type GamesNews,
} from './games';
import { isOn } from './polling';
import { entryOf, markNotFound, refresh, useReplies, type Resource } from './replies';

/** Counted from the league's date, so the request says nothing of the fan's zone. */
function fortnight(): DateSpan {
  return { from: addDays(leagueDate(Date.now()), -(MAX_DAYS - 1) / 2), days: MAX_DAYS };
}

async function fetchSpan(api: LeagueApi, span: DateSpan): Promise<Answer<GamesNews>> {
  const answer = await api.getGames(span.from, span.days);
  return { ...answer, body: { ...answer.body, span } };
}

export function getGameDetailKey(id: number): string {
  return `game/${id}`;
}

function discardRemovedDetails({ removedAt }: Games, previous: Games | undefined): void {
  if (!previous) return;
  for (const id of Object.keys(removedAt)) {
    if (!(id in previous.removedAt)) markNotFound(getGameDetailKey(Number(id)));
  }
}

/** Every game that the app knows, by id. */
export const scoreboard: Resource<Games, GamesNews> = {
  key: 'games',
  schema: gamesSchema,
  fetch: (api) => fetchSpan(api, fortnight()),
  merge: (held, news) => mergeGames(held ?? NO_GAMES, news),
  onData: discardRemovedDetails,
};

export function heldGames(state = useReplies.getState()): Games {
  return entryOf(scoreboard, state).data ?? NO_GAMES;
}

export function useGames<T>(select: (games: Games) => T): T {
  return useReplies((state) => select(heldGames(state)));
}

export function useGame(id: number): Game | undefined {
  return useGames(({ byId }) => byId[id]);
}

/** The league dates with a game on, unless a failure or a new day may have hidden more. */
function spanToPoll(): DateSpan {
  const whole = fortnight();
  const { byId, loadedFrom } = heldGames();
  const dates = Object.values(byId)
    .filter((game) => isOn(game, Date.now()) && spanHolds(whole, game.date))
    .map(({ date }) => date)
    .sort();
  const [from, to] = [dates[0], dates.at(-1)];
  const upToDate = entryOf(scoreboard).failures === 0 && loadedFrom === whole.from;
  return upToDate && from && to ? { from, days: daysBetween(from, to) + 1 } : whole;
}

export function pollScores(api: LeagueApi): Promise<void> {
  return refresh(api, { ...scoreboard, fetch: () => fetchSpan(api, spanToPoll()) });
}
