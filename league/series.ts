import countBy from 'lodash/countBy';
import range from 'lodash/range';
import { leader } from './game';
import { parsePlayoffId } from './gameId';
import type { Game, Score } from './model';

export const WINS_NEEDED = 4;
const MAX_GAMES = 2 * WINS_NEEDED - 1;

type SeriesGame = Score & Pick<Game, 'status' | 'homeTeamId' | 'awayTeamId'>;

export type Necessity = 'certain' | 'ifNecessary' | 'unnecessary';

export function getGameNumber(gameId: number): number {
  return gameId % 10;
}

/** Returns the ids of all seven games in the series of `gameId`, or none outside the playoffs. */
export function getSeriesGameIds(gameId: number): number[] {
  if (!parsePlayoffId(gameId)) return [];
  const firstGameId = gameId - getGameNumber(gameId) + 1;
  return range(firstGameId, firstGameId + MAX_GAMES);
}

/** Returns whether the unplayed game `gameId` is needed, given the other games of its series. */
export function getNecessity(gameId: number, seriesGames: readonly SeriesGame[]): Necessity {
  const winsByTeam = countBy(
    seriesGames.filter(({ status }) => status === 'Final'),
    (game) => (leader(game) === 'home' ? game.homeTeamId : game.awayTeamId),
  );
  const [leaderWins = 0, trailerWins = 0] = Object.values(winsByTeam).sort((a, b) => b - a);
  if (getGameNumber(gameId) <= WINS_NEEDED + trailerWins) return 'certain';
  return leaderWins >= WINS_NEEDED ? 'unnecessary' : 'ifNecessary';
}
