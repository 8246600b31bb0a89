import { HOUR, leagueDate } from './calendar';
import type { Game, Score, Side } from './model';

export const SIDES: readonly Side[] = ['away', 'home'];

/** How long after its tip time a `Scheduled` game may still start. */
export const MAX_START_DELAY = 3 * HOUR;

export type TeamResult = 'won' | 'lost';

export function isInPlay({ status }: Pick<Game, 'status'>): boolean {
  return status === 'Live' || status === 'Halftime';
}

export function hasTippedOff(game: Pick<Game, 'status'>): boolean {
  return isInPlay(game) || game.status === 'Final';
}

/** Whether `game` is still `Scheduled` at `now`, although it should have been played. */
export function isOverdue({ status, tipTime, date }: Game, now: number): boolean {
  if (status !== 'Scheduled') return false;
  return tipTime ? now - Date.parse(tipTime) > MAX_START_DELAY : date < leagueDate(now);
}

/** A suspended game keeps its score, unlike any other postponed game. A covered game has none. */
export function hasScore(game: Pick<Game, 'status' | 'statusNote' | 'isCovered'>): boolean {
  return !game.isCovered && (hasTippedOff(game) || game.statusNote === 'Suspended');
}

/** Positive when the home team leads. */
export function homeMargin({ homeScore, awayScore }: Score): number {
  return homeScore - awayScore;
}

export function leader(score: Score): Side | null {
  const margin = homeMargin(score);
  if (margin === 0) return null;
  return margin > 0 ? 'home' : 'away';
}

export function winner(game: Game): Side | null {
  return game.status === 'Final' ? leader(game) : null;
}

/** Returns the result for `teamId`, one of the game's two teams, once the game is Final. */
export function getTeamResult(game: Game, teamId: number): TeamResult | undefined {
  const side = winner(game);
  if (!side) return undefined;
  return game[`${side}TeamId`] === teamId ? 'won' : 'lost';
}

export function getOtherSide(side: Side): Side {
  return side === 'home' ? 'away' : 'home';
}

/** Returns undefined if `teamId` is neither of the game's teams. */
export function getTeamSide(
  game: Pick<Game, 'homeTeamId' | 'awayTeamId'>,
  teamId: number | undefined,
): Side | undefined {
  return SIDES.find((side) => game[`${side}TeamId`] === teamId);
}

export function involvesAny(
  game: Pick<Game, 'homeTeamId' | 'awayTeamId'>,
  teamIds: readonly number[],
): boolean {
  return teamIds.includes(game.homeTeamId) || teamIds.includes(game.awayTeamId);
}
