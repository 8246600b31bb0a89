import dayjs from 'dayjs';
import { SECOND } from '@league/calendar';
import { formatGameId, gameIdOf } from '@league/gameId';

const OCTOBER = 9;
/** Serials below this are left to old results, which raise no alerts. */
const FIRST_FRESH_SERIAL = 1000;
const SERIALS_PER_RUN = 150;
const RUNS = 660;

/** A regular-season id in the season that an instant belongs to. A summer belongs to the last one. */
export function seasonGameId(instant: number, serial: number): string {
  const season = dayjs(instant).subtract(OCTOBER, 'month').year();
  return formatGameId(gameIdOf('Regular', season, serial));
}

/** Hands out ids that recent runs did not use: a phone alerts only once for each game id. */
export function freshGameIds(now: number): () => string {
  let serial = FIRST_FRESH_SERIAL + (Math.floor(now / (5 * SECOND)) % RUNS) * SERIALS_PER_RUN;
  return () => seasonGameId(now, serial++);
}
