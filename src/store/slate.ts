import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import { addDays, daysBetween, wallTime } from '@league/calendar';
import { getLatestEndTime } from '@league/endTime';
import { involvesAny, isInPlay } from '@league/game';
import type { Game, GameStatus } from '@league/model';
import { getNearestGames, type NearestGames } from '@league/teamSchedule';
import { hasLoaded, type Games } from './games';

const STATUS_ORDER: Record<GameStatus, number> = {
  Live: 0,
  Halftime: 0,
  Scheduled: 1,
  Final: 2,
  Postponed: 3,
};

/** The date strip has this many days on each side of today. */
export const MAX_DAY_OFFSET = 7;

// Every stream message sorts the scoreboard into days, and Intl is slow on phones.
const getLocalDate = memoize(
  (instant: number, zone: string) => wallTime(instant, zone).date,
  (instant, zone) => `${instant} ${zone}`,
);

/** The local day of the tip or, with no tip time, the league date. */
export function localDay({ tipTime, date }: Game, zone: string): string {
  return tipTime ? getLocalDate(Date.parse(tipTime), zone) : date;
}

function hasEndedOn(game: Game, day: string, zone: string): boolean {
  const endTime = game.status === 'Final' ? getLatestEndTime(game) : undefined;
  return endTime !== undefined && getLocalDate(endTime, zone) === day;
}

interface Viewpoint {
  day: string;
  today: string;
  zone: string;
  favourites: readonly number[];
}

/** One local day's games, in the order that a fan wants them. */
export function slateOf(games: Games, { day, today, zone, favourites }: Viewpoint): Game[] {
  const yesterday = addDays(today, -1);
  const extendsIntoToday = (game: Game): boolean =>
    isInPlay(game)
      ? hasLoaded(games, game.date)
      : localDay(game, zone) === yesterday && hasEndedOn(game, today, zone);
  return sortBy(
    Object.values(games.byId).filter(
      (game) => localDay(game, zone) === day || (day === today && extendsIntoToday(game)),
    ),
    (game) => !involvesAny(game, favourites),
    (game) => STATUS_ORDER[game.status],
    (game) => game.tipTime,
  );
}

export function hasGamesInStrip({ byId }: Games, today: string, zone: string): boolean {
  return Object.values(byId).some(
    (game) => Math.abs(daysBetween(today, localDay(game, zone))) <= MAX_DAY_OFFSET,
  );
}

/**
 * Reads only the league-wide dates, because a request for a team's schedule would disclose a
 * favourite. Cached games outside those dates may not be a team's nearest.
 */
export function getFavouriteGames(
  games: Games,
  favourites: readonly number[],
  now: number,
): NearestGames {
  const loadedGames = Object.values(games.byId).filter(
    (game) => involvesAny(game, favourites) && hasLoaded(games, game.date),
  );
  return getNearestGames(sortBy(loadedGames, 'date', 'tipTime'), favourites, now);
}
