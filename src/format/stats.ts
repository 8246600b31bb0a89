import round from 'lodash/round';
import { isOvertime, periodName, REGULATION_PERIODS, type GameTime } from '@league/clock';
import { getFoulStatus } from '@league/fouls';
import { getOtherSide } from '@league/game';
import type { Score, Side } from '@league/model';

export const NO_FIGURE = '–';

export function formatTenths(figure: number | null): string {
  // `toFixed` alone takes some exact halves down, such as 1.15.
  return figure === null ? NO_FIGURE : round(figure, 1).toFixed(1);
}

/** `0.5212` as `52.1%`. */
export function formatPercentage(share: number | null): string {
  return share === null ? NO_FIGURE : `${formatTenths(Math.round(share * 1000) / 10)}%`;
}

/** `1 foul` or `2 fouls`. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatSigned(figure: number): string {
  return figure > 0 ? `+${figure}` : String(figure);
}

/** Away first, as everywhere in the app. */
export function formatScore({ awayScore, homeScore }: Score): string {
  return `${awayScore}–${homeScore}`;
}

/** `side`'s points first, as in `W 102–99`. */
export function formatScoreFor(score: Score, side: Side): string {
  return `${score[`${side}Score`]}–${score[`${getOtherSide(side)}Score`]}`;
}

export function formatGameTime({ period, clock }: GameTime): string {
  return `${periodName(period)} ${clock}`;
}

/** `time.clock` is empty if the box score is a withdrawn Final. */
export function formatStatsAsOf(time: GameTime): string {
  return `Stats as of ${formatGameTime(time)}`.trim();
}

/** `5 fouls` or `Fouled out`; undefined unless the player is in foul trouble. */
export function formatFoulStatus(foulCount: number, period: number): string | undefined {
  const status = getFoulStatus(foulCount, period);
  return status && (status === 'FouledOut' ? 'Fouled out' : `${foulCount} fouls`);
}

export function periodTitle(period: number): string {
  const count = isOvertime(period) ? period - REGULATION_PERIODS : period;
  const ordinal = ['1st', '2nd', '3rd'][count - 1] ?? `${count}th`;
  return `${ordinal} ${isOvertime(period) ? 'Overtime' : 'Quarter'}`;
}

/** Closes up the league's double spaces, and keeps a tally such as `(12 PTS)` on one line. */
export function formatPlayText(text: string): string {
  return text
    .replace(/ +/g, ' ')
    .replace(/\([^)]{1,22}\)/g, (tally) => tally.replaceAll(' ', '\u00a0'));
}
