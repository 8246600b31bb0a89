import type { Matchup } from '@/store/trackerReading';
import type { Tracker } from '@/store/trackers';
import { wallTime } from '@league/calendar';
import { isInPlay } from '@league/game';
import type { PlayerStatus } from '@league/tracker/playerStatus';
import type { Progress } from '@league/tracker/progress';
import { formatDay, formatWallTime, type LocalClock } from './time';

/** `PTS+REB 30`, or `PTS+REB` with no target. */
export function formatLine({ stat, target }: Tracker): string {
  return target === undefined ? stat : `${stat} ${target}`;
}

/** `Marlon Quill PTS+REB 30`. */
export function formatTrackerName(tracker: Tracker): string {
  return `${tracker.playerName} ${formatLine(tracker)}`;
}

/** `at NYK · Tue, Jan 12`, followed by the tip time or the status unless the game is in play. */
export function formatMatchup(matchup: Matchup, clock: LocalClock, today: string): string {
  const { atHome, opponent, date, tipTime, status } = matchup;
  const tip = tipTime ? wallTime(Date.parse(tipTime), clock.zone) : undefined;
  const tipLabel = tip ? formatWallTime(tip.time, clock) : 'Time TBD';
  const opponentAndDay = `${atHome ? 'vs' : 'at'} ${opponent} · ${formatDay(tip?.date ?? date, today)}`;
  if (isInPlay(matchup)) return opponentAndDay;
  if (matchup.isCovered) return `${opponentAndDay} · Ended`;
  return `${opponentAndDay} · ${status === 'Scheduled' ? tipLabel : status}`;
}

const PLAYER_STATUS_LABELS = {
  OnCourt: 'On court',
  OnBench: 'On the bench',
  FouledOut: 'Fouled out',
  Inactive: 'Inactive',
};

export function formatPlayerStatus(status: PlayerStatus): string {
  const label = PLAYER_STATUS_LABELS[status.kind];
  // `reason` is `Inactive` if the league gives none.
  return status.kind === 'Inactive' && status.reason !== label
    ? `${label} · ${status.reason}`
    : label;
}

export function formatOutcome({ outcome, satOut }: Progress): string | undefined {
  if (!satOut) return outcome;
  return outcome ? `${outcome} · did not play` : 'Did not play';
}
