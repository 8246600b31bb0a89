import type { Game, Score, Side } from './model';

export const SIDES: readonly Side[] = ['away', 'home'];

export function isInPlay({ status }: Pick<Game, 'status'>): boolean {
  return status === 'Live' || status === 'Halftime';
}

export function hasTippedOff(game: Pick<Game, 'status'>): boolean {
  return isInPlay(game) || game.status === 'Final';
}

/** A suspended game keeps its score, unlike any other postponed game. */
export function hasScore(game: Pick<Game, 'status' | 'statusNote'>): boolean {
  return hasTippedOff(game) || game.statusNote === 'Suspended';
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

export function involvesAny(
  game: Pick<Game, 'homeTeamId' | 'awayTeamId'>,
  teamIds: readonly number[],
): boolean {
  return teamIds.includes(game.homeTeamId) || teamIds.includes(game.awayTeamId);
}
