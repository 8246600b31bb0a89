export const REGULATION_PERIODS = 4;
const QUARTER_SECONDS = 12 * 60;
const OVERTIME_SECONDS = 5 * 60;

export function isOvertime(period: number): boolean {
  return period > REGULATION_PERIODS;
}

export function periodName(period: number): string {
  return isOvertime(period) ? `OT${period - REGULATION_PERIODS}` : `Q${period}`;
}

export function periodSeconds(period: number): number {
  return isOvertime(period) ? OVERTIME_SECONDS : QUARTER_SECONDS;
}

/** Whole minutes and seconds, as in `35:40`. */
export function formatMinutes(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** The game clock, which shows tenths in the last minute: `4:12`, `0:17`, `0:05.2`. */
export function formatClock(seconds: number): string {
  const tenths = Math.round(seconds * 10);
  const fraction = tenths < 600 && tenths % 10 > 0 ? `.${tenths % 10}` : '';
  return formatMinutes(tenths / 10) + fraction;
}

/** Reads a clock or a player's minutes. An empty clock is 0. */
export function clockSeconds(clock: string): number {
  // Not `split`, which is several times slower, and this runs for every play of a rebuild.
  const colonIndex = clock.indexOf(':');
  if (colonIndex < 0) return Number(clock) * 60;
  return Number(clock.slice(0, colonIndex)) * 60 + Number(clock.slice(colonIndex + 1));
}

export interface GameTime {
  period: number;
  clock: string;
}

export function elapsedSeconds({ period, clock }: GameTime): number {
  const quarters = Math.min(period, REGULATION_PERIODS);
  return quarters * QUARTER_SECONDS + (period - quarters) * OVERTIME_SECONDS - clockSeconds(clock);
}

/** Whether at most this many minutes are left in the fourth quarter or an overtime. */
export function isInLastMinutes({ period, clock }: GameTime, minutes: number): boolean {
  return period >= REGULATION_PERIODS && clockSeconds(clock) <= minutes * 60;
}
