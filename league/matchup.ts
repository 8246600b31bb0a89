import { getTeamResult, involvesAny } from './game';
import { gameTypeOf, seasonOf } from './gameId';
import type { Game, Side } from './model';

const RECENT_RESULT_COUNT = 5;

export interface SeasonSeries {
  /** Oldest first, including those still to be played. */
  games: Game[];
  wins: Record<Side, number>;
}

function isPreseason({ id }: Game): boolean {
  return gameTypeOf(id) === 'Preseason';
}

/** A team's last five results before `game`, latest first. Preseason games count only for each other. */
export function getRecentResults(game: Game, teamGames: readonly Game[]): Game[] {
  return teamGames
    .filter((other) => other.status === 'Final' && other.date < game.date)
    .filter((other) => seasonOf(other.id) === seasonOf(game.id))
    .filter((other) => isPreseason(other) === isPreseason(game))
    .slice(-RECENT_RESULT_COUNT)
    .reverse();
}

/** The regular-season meetings of `game`'s teams, given the home team's games, oldest first. */
export function getSeasonSeries(game: Game, homeTeamGames: readonly Game[]): SeasonSeries {
  const games = homeTeamGames
    .filter((other) => involvesAny(other, [game.awayTeamId]) && other.statusNote !== 'Cancelled')
    .filter(({ id }) => gameTypeOf(id) === 'Regular' && seasonOf(id) === seasonOf(game.id));
  const countWins = (teamId: number): number =>
    games.filter((meeting) => getTeamResult(meeting, teamId) === 'won').length;
  return { games, wins: { away: countWins(game.awayTeamId), home: countWins(game.homeTeamId) } };
}
