import max from 'lodash/max';
import { addDays, leagueDate } from './calendar';
import { involvesAny, isInPlay, isOverdue } from './game';
import { seasonOf } from './gameId';
import type { Game } from './model';

const MAX_UPCOMING_GAMES = 3;
const MAX_RECENT_GAMES = 5;

interface TeamSchedule {
  live: Game[];
  /** Soonest first. */
  upcoming: Game[];
  /** Latest first. */
  recent: Game[];
}

/** Returns the games of the latest season and, until that season has a Final, of the one before. */
export function selectCurrentSeasonGames<T extends Pick<Game, 'id' | 'status'>>(
  games: readonly T[],
): T[] {
  const latestSeason = max(games.map(({ id }) => seasonOf(id)));
  if (latestSeason === undefined) return [];
  const hasFinal = games.some(
    ({ id, status }) => seasonOf(id) === latestSeason && status === 'Final',
  );
  const firstSeason = hasFinal ? latestSeason : latestSeason - 1;
  return games.filter(({ id }) => seasonOf(id) >= firstSeason);
}

/**
 * Returns a team's games around `now`. An older game whose result never came is left out, but
 * yesterday's is kept because a late one runs past midnight.
 */
export function getScheduleAround(oldestFirst: readonly Game[], now: number): TeamSchedule {
  const today = leagueDate(now);
  const yesterday = addDays(today, -1);
  const isUpcoming = (game: Game): boolean =>
    game.status === 'Postponed'
      ? game.date >= today
      : game.status === 'Scheduled' && !isOverdue(game, now);
  const isRecent = (game: Game): boolean =>
    game.status === 'Final' || (game.date >= yesterday && isOverdue(game, now));
  return {
    live: oldestFirst.filter((game) => game.date >= yesterday && isInPlay(game)),
    upcoming: oldestFirst.filter(isUpcoming).slice(0, MAX_UPCOMING_GAMES),
    recent: oldestFirst.filter(isRecent).slice(-MAX_RECENT_GAMES).reverse(),
  };
}

export interface NearestGames {
  live: Game[];
  /** Latest first. */
  last: Game[];
  /** Soonest first. */
  next: Game[];
  /** The teams with no game in `live` or `next`. */
  unscheduledTeamIds: number[];
}

/** Returns the first game of each team, without duplicates and in the order of `games`. */
function selectFirstGames(games: readonly Game[], teamIds: readonly number[]): Game[] {
  const firstGames = teamIds.map((teamId) => games.find((game) => involvesAny(game, [teamId])));
  return games.filter((game) => firstGames.includes(game));
}

/** Returns each team's game in play, last result and next game. */
export function getNearestGames(
  oldestFirst: readonly Game[],
  teamIds: readonly number[],
  now: number,
): NearestGames {
  const finals = oldestFirst.filter(({ status }) => status === 'Final').reverse();
  const scheduled = oldestFirst.filter(
    (game) => game.status === 'Scheduled' && !isOverdue(game, now),
  );
  const live = selectFirstGames(getScheduleAround(oldestFirst, now).live, teamIds);
  const last = selectFirstGames(finals, teamIds);
  const next = selectFirstGames(scheduled, teamIds);
  const unscheduledTeamIds = teamIds.filter(
    (teamId) => ![...live, ...next].some((game) => involvesAny(game, [teamId])),
  );
  return { live, last, next, unscheduledTeamIds };
}
