import dayjs from 'dayjs';
import { wallTime } from '@league/calendar';
import type { Game } from '@league/model';

/** How the fan's device tells the time. */
export interface LocalClock {
  zone: string;
  uses24Hours: boolean;
}

/** `19:30` as `7:30 PM` or as it is. */
export function formatWallTime(time: string, { uses24Hours }: LocalClock): string {
  return uses24Hours ? time : dayjs(`2000-01-01T${time}`).format('h:mm A');
}

export function formatTime(instant: number, clock: LocalClock): string {
  return formatWallTime(wallTime(instant, clock.zone).time, clock);
}

/** `2027-01-12` as `Tue, Jan 12`, or as `Jan 12, 2027` if `today` is in another year. */
export function formatDay(date: string, today: string, sameYearFormat = 'ddd, MMM D'): string {
  const day = dayjs(date);
  return day.format(day.year() === dayjs(today).year() ? sameYearFormat : 'MMM D, YYYY');
}

/** The time, with the date when that is not today. */
export function formatMoment(instant: number, clock: LocalClock, today: string): string {
  const { date, time } = wallTime(instant, clock.zone);
  const hour = formatWallTime(time, clock);
  return date === today ? hour : `${hour} on ${formatDay(date, today)}`;
}

/** `7:30 PM today`, `7:30 PM on Tue, Jan 12` or, while undecided, `Tue, Jan 12, time to be decided`. */
export function formatTipTime(
  { date, tipTime }: Pick<Game, 'date' | 'tipTime'>,
  clock: LocalClock,
  today: string,
): string {
  if (!tipTime) return `${formatDay(date, today)}, time to be decided`;
  const instant = Date.parse(tipTime);
  const isToday = wallTime(instant, clock.zone).date === today;
  return formatMoment(instant, clock, today) + (isToday ? ' today' : '');
}
