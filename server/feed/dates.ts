import { z } from 'zod';
import { LEAGUE_ZONE, wallTime } from '@league/calendar';
import { cell } from './cells';

export type DateOrder = 'monthFirst' | 'dayFirst';

interface ZonedTime {
  /** As written, like `isMidnight`: in the time's own zone. */
  date: string;
  isMidnight: boolean;
  instant: number;
}

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

const YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)(?!\d)/;
const CLEAR_DATES = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)(?<rest>\D.*)?$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d\d?)[- ](?<month>[a-z]{3,9})[-,. ]+(?<year>\d{4}|\d\d)(?<rest>\D.*)?$/i,
  /^(?:[a-z]+,? )?(?<month>[a-z]{3,9})\.? (?<day>\d\d?),? (?<year>\d{4})(?<rest>\D.*)?$/i,
];
const TIME =
  /^[T, ]+(\d\d?):(\d\d)(:\d\d(?:\.\d+)?)?\s?([AP]M)?\s?(?:(Z|UTC|GMT)|([+-]\d\d):?(\d\d)?|E[SD]?T)?$/i;

const isoDate = z.iso.date().refine((date) => date > '1946' && date < '2200');
const twoDigits = (value: number | string): string => String(value).padStart(2, '0');
const fullYear = (year: string): string => year.padStart(4, year < '46' ? '20' : '19');

/** The order that a column's dates show, as `10/22/2024` does. */
export function detectDateOrder(column: readonly string[]): DateOrder | undefined {
  const dates = column.map((text) => YEAR_LAST.exec(text));
  const dayFirst = dates.some((date) => Number(date?.[1]) > 12);
  const monthFirst = dates.some((date) => Number(date?.[2]) > 12);
  if (dayFirst === monthFirst) return undefined;
  return dayFirst ? 'dayFirst' : 'monthFirst';
}

/** Puts the year first, unless the date could still be read two ways. */
export function inDateOrder(text: string, order = detectDateOrder([text])): string {
  return text.replace(YEAR_LAST, (date, first: string, second: string, year: string) => {
    if (!order && Number(first) !== Number(second)) return date;
    const monthAndDay = order === 'dayFirst' ? [second, first] : [first, second];
    return [fullYear(year), ...monthAndDay].join('-');
  });
}

/** The instant at which the league's clock shows this date and time. */
export function leagueInstant(date: string, time: string): number {
  const asUtc = Date.parse(`${date}T${time}Z`);
  const shown = Date.parse(`${date}T${time.slice(0, 5)}Z`);
  const corrected = (guess: number): number => {
    const wall = wallTime(guess, LEAGUE_ZONE);
    return guess + shown - Date.parse(`${wall.date}T${wall.time}Z`);
  };
  // Twice, since the first guess may lie across a change of the clocks.
  return Number.isNaN(asUtc) ? NaN : corrected(corrected(asUtc));
}

/** `time` is `HH:mm:ss`, and `zone` is `Z` or an offset. */
function parseTime(text: string): { time: string; zone?: string } {
  const [, hour, minute, seconds = ':00', half, utc, offsetHours, offsetMinutes = '00'] =
    TIME.exec(text) ?? [];
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  const zone = utc ? 'Z' : offsetHours && `${offsetHours}:${offsetMinutes}`;
  return { time: `${twoDigits(hours)}:${minute}${seconds}`, zone };
}

function parseInstant(date: string, timeText: string): number {
  const { time, zone } = parseTime(timeText);
  return zone ? Date.parse(`${date}T${time}${zone}`) : leagueInstant(date, time);
}

function splitDate(text: string): { date: string; rest?: string } | undefined {
  const parts = CLEAR_DATES.map((pattern) => pattern.exec(text)?.groups).find(Boolean) ?? {};
  const { year = '', month = '', day = '', rest } = parts;
  const monthNumber = Number(month) || MONTHS.indexOf(month.slice(0, 3).toLowerCase()) + 1;
  const date = `${fullYear(year)}-${twoDigits(monthNumber)}-${twoDigits(day)}`;
  return isoDate.safeParse(date).success && (!rest || TIME.test(rest)) ? { date, rest } : undefined;
}

/** The date as written, whatever time follows it. */
export function parseDate(text: string): string | undefined {
  return splitDate(text)?.date;
}

/** Undefined unless `text` is a valid date and time with `Z` or an offset. */
export function parseZonedTime(text: string): ZonedTime | undefined {
  const parts = splitDate(text);
  if (!parts?.rest) return undefined;
  const { time, zone } = parseTime(parts.rest);
  const instant = zone ? parseInstant(parts.date, parts.rest) : NaN;
  if (Number.isNaN(instant)) return undefined;
  return { date: parts.date, isMidnight: !/[1-9]/.test(time), instant };
}

const unambiguousDate = z
  .string()
  .refine(
    (text) => !YEAR_LAST.test(text),
    'could be month first or day first: write it as YYYY-MM-DD',
  );

export const dateCell = unambiguousDate.pipe(cell('is not a date such as 2025-02-08', parseDate));

/** A time with no zone is the league's, and a date with no time is the start of that day. */
export const instantCell = unambiguousDate.pipe(
  cell('is not a time such as 2025-02-08T19:30:00Z', (text) => {
    const parts = splitDate(text);
    const instant = parts ? parseInstant(parts.date, parts.rest ?? 'T00:00') : NaN;
    return Number.isNaN(instant) ? undefined : new Date(instant).toISOString();
  }),
);
