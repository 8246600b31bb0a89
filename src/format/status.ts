import { clockSeconds, isOvertime, periodName } from '@league/clock';
import { hasScore } from '@league/game';
import type { Game } from '@league/model';
import { clubOf } from '@league/teams';
import { formatTime, type LocalClock } from './time';

export interface Status {
  label: string;
  /** Set while a period is under way. */
  gameClock?: string;
}

export function formatStatus(game: Game, localClock: LocalClock, isOverdue = false): Status {
  const { status, period, clock, tipTime } = game;
  switch (status) {
    case 'Scheduled':
      if (isOverdue) return { label: 'No result' };
      return { label: tipTime ? formatTime(Date.parse(tipTime), localClock) : 'Time TBD' };
    case 'Live':
      if (period === 0) return { label: 'Live' };
      return clockSeconds(clock) > 0
        ? { label: `Live ${periodName(period)}`, gameClock: clock }
        : { label: `End ${periodName(period)}` };
    case 'Final':
      if (game.isCovered) return { label: 'Ended' };
      return { label: isOvertime(period) ? 'Final OT' : 'Final' };
    default:
      return { label: game.statusNote ?? status };
  }
}

/** The status on one line, as `Live Q3 4:12`. */
export function formatStatusText(game: Game, localClock: LocalClock, isOverdue = false): string {
  const { label, gameClock } = formatStatus(game, localClock, isOverdue);
  return gameClock ? `${label} ${gameClock}` : label;
}

/** A game in one sentence, for screen readers. */
export function describeGame(game: Game, localClock: LocalClock, isOverdue = false): string {
  const [away, home] = [clubOf(game, 'away').name, clubOf(game, 'home').name];
  const matchup = hasScore(game)
    ? `${away} ${game.awayScore} at ${home} ${game.homeScore}`
    : `${away} at ${home}`;
  const summary = `${matchup}, ${formatStatusText(game, localClock, isOverdue)}`;
  return game.ifNecessary ? `${summary}, if necessary` : summary;
}
