import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import { wallTime } from '@league/calendar';
import { involvesAny, isInPlay } from '@league/game';
import type { Game, GameStatus } from '@league/model';
import { hasLoaded, type Games } from './games';

const STATUS_ORDER: Record<GameStatus, number> = {
  Live: 0,
  Halftime: 0,
  Scheduled: 1,
  Final: 2,
  Postponed: 3,
};

// Every stream message sorts the scoreboard into days, and Intl is slow on phones.
const dayOfTip = memoize(
  (tipTime: string, zone: string) => wallTime(Date.parse(tipTime), zone).date,
  (tipTime, zone) => tipTime + zone,
);

/** The local day of the tip or, with no tip time, the league date. */
export function localDay({ tipTime, date }: Game, zone: string): string {
  return tipTime ? dayOfTip(tipTime, zone) : date;
}

interface Viewpoint {
  day: string;
  today: string;
  zone: string;
  favourites: readonly number[];
}

/** One local day's games, in the order that a fan wants them. */
export function slateOf(games: Games, { day, today, zone, favourites }: Viewpoint): Game[] {
  const stillInPlay = (game: Game): boolean => isInPlay(game) && hasLoaded(games, game.date);
  return sortBy(
    Object.values(games.byId).filter(
      (game) => localDay(game, zone) === day || (day === today && stillInPlay(game)),
    ),
    (game) => !involvesAny(game, favourites),
    (game) => STATUS_ORDER[game.status],
    (game) => game.tipTime,
  );
}
