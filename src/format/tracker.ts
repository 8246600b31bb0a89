import type { Matchup } from '@/store/trackerReading';
import type { Tracker } from '@/store/trackers';
import { wallTime } from '@league/calendar';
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

/** `at NYK · Tue, Jan 12 · Live`, with the tip time for a game still to come. */
export function formatMatchup(matchup: Matchup, clock: LocalClock, today: string): string {
  const { atHome, opponent, date, tipTime, status } = matchup;
  const tip = tipTime ? wallTime(Date.parse(tipTime), clock.zone) : undefined;
  const tipLabel = tip ? formatWallTime(tip.time, clock) : 'Time TBD';
  return [
    `${atHome ? 'vs' : 'at'} ${opponent}`,
    formatDay(tip?.date ?? date, today),
    status === 'Scheduled' ? tipLabel : status,
  ].join(' · ');
}

export function formatOutcome({ outcome, satOut }: Progress): string | undefined {
  if (!satOut) return outcome;
  return outcome ? `${outcome} · did not play` : 'Did not play';
}
