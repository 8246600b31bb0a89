import { formatClock, periodName, periodSeconds } from '@league/clock';

export interface ClockEntry {
  period: number;
  minutesText: string;
  secondsText: string;
}

const MINUTES = /^\d{0,2}$/;
/** The last minute of a period has tenths, and some keypads have only a comma. */
const SECONDS = /^([0-5]?\d)?([.,]\d?)?$/;

/** One empty field counts as 0. `problem` is worded for the fan. */
export function parseClockEntry(entry: ClockEntry): { clock: string } | { problem: string } {
  const { period } = entry;
  const [minutesText, secondsText] = [entry.minutesText.trim(), entry.secondsText.trim()];
  if (!/\d/.test(minutesText + secondsText)) return { problem: 'Enter the time on your screen.' };
  if (!MINUTES.test(minutesText)) return { problem: 'Minutes must be a whole number.' };
  if (!SECONDS.test(secondsText)) return { problem: 'Seconds must be from 0 to 59.9.' };

  const seconds = Number(minutesText) * 60 + Number(`0${secondsText.replace(',', '.')}`);
  const maxSeconds = periodSeconds(period);
  if (seconds > maxSeconds)
    return { problem: `${periodName(period)} starts at ${formatClock(maxSeconds)}.` };
  return { clock: formatClock(seconds) };
}
