import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import { addDays, leagueDate } from '@league/calendar';
import type { Score } from '@league/model';
import { seasonGameId } from '../gameIds';
import { Random } from '../random';
import { EARLIER_ROSTERS } from './earlierRosters';
import type { Roster } from './rosters';
import type { Matchup } from './season';

export const GAMES_PER_TEAM = 82;
const ROUNDS = 48;

export interface Result extends Matchup, Score {
  gameId: string;
  date: string;
}

export function drawScore({ away, home }: Matchup, random: Random): Score {
  const points = ({ athletes }: Roster): number =>
    Math.round(94 + meanBy(athletes, 'touch') * 160) + random.whole(0, 22) + random.whole(0, 22);
  const score = { awayScore: points(away), homeScore: points(home) + 2 };
  return score.awayScore === score.homeScore ? drawScore({ away, home }, random) : score;
}

/** The circle method: every two of 30 teams meet within 29 rounds, so each has a season series. */
function getRoundRobinMatchups(rosters: readonly Roster[], round: number): Matchup[] {
  const offset = 1 + (round % (rosters.length - 1));
  const circle = [rosters[0]!, ...rosters.slice(offset), ...rosters.slice(1, offset)];
  if (round % 2 === 1) circle.reverse();
  return range(circle.length / 2).map((index) => ({
    away: circle[index]!,
    home: circle.at(-1 - index)!,
  }));
}

/**
 * The season up to some days ago, in rounds of two days that give every team a game. Scores are
 * drawn from the teams' strength, because playing so many games out would slow every start.
 */
export function drawResults(now: number, daysAgo: number, rounds = ROUNDS): Result[] {
  const random = new Random(rounds);
  const rosters = random.shuffle(EARLIER_ROSTERS);
  const lastDate = addDays(leagueDate(now), -daysAgo);
  return range(rounds - 1, -1)
    .flatMap((roundsLeft) =>
      getRoundRobinMatchups(rosters, roundsLeft).map((matchup, index) => ({
        ...matchup,
        ...drawScore(matchup, random),
        date: addDays(lastDate, -2 * roundsLeft - (index % 2)),
      })),
    )
    .map((result, index) => ({ ...result, gameId: seasonGameId(now, index + 1) }));
}
