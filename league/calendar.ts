import times from 'lodash/times';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const LEAGUE_ZONE = 'America/New_York';

/** `toISOString` writes later years in another format. */
const MAX_DATE = '9999-12-31';

export interface WallTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
}

// Building a formatter costs far more than using one.
const wallClocks = new Map<string, Intl.DateTimeFormat>();

function wallClock(timeZone: string): Intl.DateTimeFormat {
  const clock =
    wallClocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  wallClocks.set(timeZone, clock);
  return clock;
}

/** What a calendar and clock show in a zone. Hermes caches its own zone, so it is always named. */
export function wallTime(instant: number, zone: string): WallTime {
  const parts = wallClock(zone).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function leagueDate(instant: number): string {
  return wallTime(instant, LEAGUE_ZONE).date;
}

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function listDates(firstDate: string, dayCount: number): string[] {
  const count = Math.min(dayCount, daysBetween(firstDate, MAX_DATE) + 1);
  return times(count, (offset) => addDays(firstDate, offset));
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}
