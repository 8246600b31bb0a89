import { rate, type Totals } from './boxScore';
import { elapsedSeconds, REGULATION_PERIODS, type GameTime } from './clock';
import { SIDES } from './game';
import type { Play, Score, Side } from './model';

export const SHORTEST_RUN = 8;
/** The share of free throws that end a possession. */
const FREE_THROW_WEIGHT = 0.44;
const REGULATION_SECONDS = elapsedSeconds({ period: REGULATION_PERIODS, clock: '0:00' });

function shootingAttempts({ fga, fta }: Totals): number {
  return fga + FREE_THROW_WEIGHT * fta;
}

export function trueShooting(totals: Totals): number | null {
  return rate(totals.pts, 2 * shootingAttempts(totals));
}

export function effectiveFieldGoals({ fgm, tpm, fga }: Totals): number | null {
  return rate(fgm + 0.5 * tpm, fga);
}

/** An estimate for each team. They take turns with the ball, so their counts are averaged. */
export function possessions({ away, home }: Record<Side, Totals>): number {
  const estimate = (team: Totals): number => shootingAttempts(team) + team.tov - team.oreb;
  return (estimate(away) + estimate(home)) / 2;
}

/** Possessions for every 48 minutes played up to `now`. */
export function pace(teams: Record<Side, Totals>, now: GameTime): number | null {
  return rate(possessions(teams) * REGULATION_SECONDS, elapsedSeconds(now));
}

export interface Run {
  side: Side;
  points: number;
  /** The score before its first basket. */
  before: Score;
  first: Play;
  last: Play;
}

/** Long stretches of unanswered points, given a game's plays from the tip, oldest first. */
export function runsOf(plays: readonly Play[]): Run[] {
  const streaks: Run[] = [];
  plays.forEach((play, index) => {
    const before = plays[index - 1] ?? { homeScore: 0, awayScore: 0 };
    for (const side of SIDES) {
      const points = play[`${side}Score`] - before[`${side}Score`];
      if (points <= 0) continue;
      const streak = streaks.at(-1);
      if (streak?.side === side) {
        streak.points += points;
        streak.last = play;
      } else {
        streaks.push({ side, points, before, first: play, last: play });
      }
    }
  });
  return streaks.filter(({ points }) => points >= SHORTEST_RUN);
}
