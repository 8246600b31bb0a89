import memoize from 'lodash/memoize';
import { DAY, MINUTE, wallTime } from '@league/calendar';

/** Every zone changes its clocks on a quarter of an hour. */
export const QUARTER_HOUR = 15 * MINUTE;

export function roundDown(instant: number, unit: number): number {
  return Math.floor(instant / unit) * unit;
}

const offsetsIn = memoize((zone: string) =>
  memoize((instant: number) => {
    const { date, time } = wallTime(instant, zone);
    return Date.parse(`${date}T${time}:00Z`) - instant;
  }),
);

/** How far a zone is ahead of UTC. Intl is slow on phones, so most days cost one question to it. */
export function zoneOffset(instant: number, zone: string): number {
  const offsetAt = offsetsIn(zone);
  const day = roundDown(instant, DAY);
  const steady = offsetAt(day) === offsetAt(day + DAY);
  return offsetAt(steady ? day : roundDown(instant, QUARTER_HOUR));
}

/** Minutes since midnight, as a clock in the zone shows them. */
export function minuteOfDay(instant: number, zone: string): number {
  return Math.floor(((instant + zoneOffset(instant, zone)) % DAY) / MINUTE);
}

/** `HH:mm` */
export function timeOfDay(instant: number, zone: string): string {
  return new Date(instant + zoneOffset(instant, zone)).toISOString().slice(11, 16);
}
