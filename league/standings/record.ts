import takeRightWhile from 'lodash/takeRightWhile';
import { homeMargin } from '../game';
import type { Game, Team } from '../model';
import { teamById, TEAMS } from '../teams';

export type Result = Pick<Game, 'homeTeamId' | 'awayTeamId' | 'homeScore' | 'awayScore'>;

/** A result as one team saw it. The margin is positive for a win. */
export interface Outcome {
  opponent: Team;
  margin: number;
}

export interface TeamSeason {
  team: Team;
  /** Oldest first. */
  outcomes: Outcome[];
}

export function teamSeasons(results: readonly Result[]): TeamSeason[] {
  const outcomesOf = new Map<Team, Outcome[]>(TEAMS.map((team) => [team, []]));
  for (const result of results) {
    const home = teamById(result.homeTeamId);
    const away = teamById(result.awayTeamId);
    if (!home || !away) continue;
    outcomesOf.get(home)?.push({ opponent: away, margin: homeMargin(result) });
    outcomesOf.get(away)?.push({ opponent: home, margin: -homeMargin(result) });
  }
  return [...outcomesOf].map(([team, outcomes]) => ({ team, outcomes }));
}

function isWin({ margin }: Outcome): boolean {
  return margin > 0;
}

export function recordOf(outcomes: readonly Outcome[]): { wins: number; losses: number } {
  const wins = outcomes.filter(isWin).length;
  return { wins, losses: outcomes.length - wins };
}

/** From 0 to 1, and 0 with no games. */
export function winningPercentage(outcomes: readonly Outcome[]): number {
  return outcomes.length && recordOf(outcomes).wins / outcomes.length;
}

/** `W3`, `L1`, or empty with no games. */
export function streakOf(outcomes: readonly Outcome[]): string {
  const latest = outcomes.at(-1);
  if (!latest) return '';
  const run = takeRightWhile(outcomes, (outcome) => isWin(outcome) === isWin(latest));
  return `${isWin(latest) ? 'W' : 'L'}${run.length}`;
}

export function lastTen(outcomes: readonly Outcome[]): string {
  const { wins, losses } = recordOf(outcomes.slice(-10));
  return `${wins}-${losses}`;
}
