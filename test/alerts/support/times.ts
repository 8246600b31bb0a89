import { leagueDate } from '@league/calendar';

const DATES = { Tue: '2027-01-12', Wed: '2027-01-13' };

type Weekday = keyof typeof DATES;

/** Epoch milliseconds of a New York time such as `Tue 19:30`, the fixture game's tip. */
export function parseTime(text: `${Weekday} ${string}`) {
  const [weekday, time] = text.split(' ');
  return Date.parse(`${DATES[weekday as Weekday]}T${time}-05:00`);
}

export function formatIso(timestamp = Date.now()) {
  return new Date(timestamp).toISOString();
}

/** The `tipTime` and `date` of a game that tips at `tipAt`. */
export function buildTipFields(tipAt: number) {
  return { tipTime: formatIso(tipAt), date: leagueDate(tipAt) };
}
