import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import { addDays, HOUR, MINUTE, wallTime } from '@league/calendar';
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

const USUAL_GAME_DURATION = 2 * HOUR + 15 * MINUTE;
const MAX_GAME_DURATION = 4 * HOUR;

// Every stream message sorts the scoreboard into days, and Intl is slow on phones.
const getLocalDate = memoize(
  (instant: number, zone: string) => wallTime(instant, zone).date,
  (instant, zone) => `${instant} ${zone}`,
);

/** The local day of the tip or, with no tip time, the league date. */
export function localDay({ tipTime, date }: Game, zone: string): string {
  return tipTime ? getLocalDate(Date.parse(tipTime), zone) : date;
}

/** With no `endedAt`, a Final ended at its last change, unless that came too long after the tip. */
function estimateEndTime({ status, endedAt, tipTime, updatedAt }: Game): number | undefined {
  if (status !== 'Final') return undefined;
  if (endedAt) return Date.parse(endedAt);
  if (!tipTime) return undefined;
  const [tip, lastChange] = [Date.parse(tipTime), Date.parse(updatedAt)];
  return lastChange - tip <= MAX_GAME_DURATION ? lastChange : tip + USUAL_GAME_DURATION;
}

function hasEndedOn(game: Game, day: string, zone: string): boolean {
  const endTime = estimateEndTime(game);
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
