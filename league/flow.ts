import maxBy from 'lodash/maxBy';
import { elapsedSeconds, REGULATION_PERIODS } from './clock';
import { swingsOf, type Swing } from './clutch';
import { homeMargin, leader } from './game';
import type { Play, Side } from './model';

export interface FlowPoint extends Swing {
  play: Play;
  /** Game time since the tip. */
  seconds: number;
  /** Positive when the home team leads. */
  margin: number;
}

export interface Flow {
  /** One for each score, in order. */
  points: FlowPoint[];
  /** Regulation, and every overtime that has begun. */
  periods: number;
  totalSeconds: number;
  playedSeconds: number;
  leadChanges: FlowPoint[];
  timesTied: number;
  /** When each team first led by its most. Absent for a team that never led. */
  largestLeads: Record<Side, FlowPoint | undefined>;
}

/** How the margin moved, given a game's plays from the tip, oldest first. */
export function flowOf(plays: readonly Play[]): Flow {
  let playedSeconds = 0;
  const points: FlowPoint[] = [];
  swingsOf(plays).forEach((swing, index) => {
    const play = plays[index]!;
    // Officials put time back on the clock, but the chart only runs forwards.
    playedSeconds = Math.max(playedSeconds, elapsedSeconds(play));
    if (swing.scored)
      points.push({ play, seconds: playedSeconds, margin: homeMargin(play), ...swing });
  });

  function largestLead(side: Side): FlowPoint | undefined {
    const leading = points.filter(({ play }) => leader(play) === side);
    return maxBy(leading, ({ margin }) => Math.abs(margin));
  }

  const periods = Math.max(REGULATION_PERIODS, ...plays.map(({ period }) => period));
  return {
    points,
    periods,
    totalSeconds: elapsedSeconds({ period: periods, clock: '0:00' }),
    playedSeconds,
    leadChanges: points.filter(({ leadChange }) => leadChange),
    timesTied: points.filter(({ tie }) => tie).length,
    largestLeads: { away: largestLead('away'), home: largestLead('home') },
  };
}
