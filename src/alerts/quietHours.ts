import type { Prefs } from '@/store/prefs';
import { DAY, MINUTE } from '@league/calendar';
import { minuteOfDay, QUARTER_HOUR, roundDown, zoneOffset } from './wallClock';

export type QuietHours = Pick<Prefs, 'quietOn' | 'quietStart' | 'quietEnd'>;

const MINUTES_A_DAY = DAY / MINUTE;
/** 19:00 and 20:30 US Eastern in winter, between which most games tip. */
const LEAGUE_EVENING_UTC = ['00:00', '01:30'];

function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function minutesBetween(from: number, to: number): number {
  return (to - from + MINUTES_A_DAY) % MINUTES_A_DAY;
}

/** Zero outside quiet hours, which include their start and exclude their end. */
function quietMinutesLeft(instant: number, hours: QuietHours, zone: string): number {
  if (!hours.quietOn) return 0;
  const end = minutesOf(hours.quietEnd);
  const left = minutesBetween(minuteOfDay(instant, zone), end);
  return left <= minutesBetween(minutesOf(hours.quietStart), end) ? left : 0;
}

export function isQuiet(instant: number, hours: QuietHours, zone: string): boolean {
  return quietMinutesLeft(instant, hours, zone) > 0;
}

/** Whether quiet hours start at most `minutes` after `instant`. */
export function isShortlyBeforeQuiet(
  instant: number,
  minutes: number,
  hours: QuietHours,
  zone: string,
): boolean {
  const minutesToStart = minutesBetween(minuteOfDay(instant, zone), minutesOf(hours.quietStart));
  return hours.quietOn && minutesToStart <= minutes;
}

/** The first instant from this one on that is not quiet. */
export function afterQuiet(instant: number, hours: QuietHours, zone: string): number {
  const left = quietMinutesLeft(instant, hours, zone);
  if (left === 0) return instant;
  const end = roundDown(instant, MINUTE) + left * MINUTE;
  if (zoneOffset(end, zone) === zoneOffset(instant, zone)) return end;
  // The clocks change on the way, and may skip or repeat the hour in which the quiet ends.
  return afterQuiet(roundDown(instant, QUARTER_HOUR) + QUARTER_HOUR, hours, zone);
}

/** Whether `hours`, if switched on, would cover the league's evening games in `zone`. */
export function coversLeagueEvening(hours: QuietHours, zone: string, now: number): boolean {
  const midseasonDate = `${new Date(now).getUTCFullYear()}-01-15`;
  return LEAGUE_EVENING_UTC.some((time) =>
    isQuiet(Date.parse(`${midseasonDate}T${time}Z`), { ...hours, quietOn: true }, zone),
  );
}

export function spansNight({ quietStart, quietEnd }: QuietHours): boolean {
  const start = minutesOf(quietStart);
  return minutesBetween(start, minutesOf('03:00')) < minutesBetween(start, minutesOf(quietEnd));
}
