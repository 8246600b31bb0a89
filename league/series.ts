import compact from 'lodash/compact';
import countBy from 'lodash/countBy';
import findLastIndex from 'lodash/findLastIndex';
import range from 'lodash/range';
import { hasTippedOff, leader } from './game';
import { parsePlayoffId } from './gameId';
import type { Game, Score } from './model';

export const WINS_NEEDED = 4;
const MAX_GAMES = 2 * WINS_NEEDED - 1;

type SeriesGame = Score & Pick<Game, 'status' | 'homeTeamId' | 'awayTeamId'>;

export type Necessity = 'certain' | 'ifNecessary' | 'unnecessary';

export function getGameNumber(gameId: number): number {
  return gameId % 10;
}

export function getSeriesId(gameId: number): number {
  return Math.floor(gameId / 10);
}

/** False while the game may not be needed. */
export function isGameSeven({ id, ifNecessary }: Game): boolean {
  return parsePlayoffId(id) !== undefined && getGameNumber(id) === MAX_GAMES && !ifNecessary;
}

/** Returns the ids of all seven games in the series of `gameId`, or none outside the playoffs. */
export function getSeriesGameIds(gameId: number): number[] {
  if (!parsePlayoffId(gameId)) return [];
  const firstGameId = gameId - getGameNumber(gameId) + 1;
  return range(firstGameId, firstGameId + MAX_GAMES);
}

/** Counts the Finals among `games` by the id of the team that won. */
export function countWinsByTeam(games: readonly SeriesGame[]): Record<number, number> {
  return countBy(
    games.filter(({ status }) => status === 'Final'),
    (game) => (leader(game) === 'home' ? game.homeTeamId : game.awayTeamId),
  );
}

/** Returns whether the unplayed game `gameId` is needed, given the other games of its series. */
export function getNecessity(gameId: number, seriesGames: readonly SeriesGame[]): Necessity {
  const winCounts = Object.values(countWinsByTeam(seriesGames));
  const [leaderWins = 0, trailerWins = 0] = winCounts.sort((a, b) => b - a);
  if (getGameNumber(gameId) <= WINS_NEEDED + trailerWins) return 'certain';
  return leaderWins >= WINS_NEEDED ? 'unnecessary' : 'ifNecessary';
}

/**
 * Returns each side's wins up to and including `gameId`, or undefined if an earlier result is
 * missing: its game is not in `gamesById`, or is not Final although a later one has tipped off.
 */
export function getSeriesWins(
  gameId: number,
  gamesById: ReadonlyMap<number, SeriesGame>,
): Game['seriesWins'] {
  const game = gamesById.get(gameId);
  if (!game || !parsePlayoffId(gameId)) return undefined;

  const seriesGames = getSeriesGameIds(gameId).map((id) => gamesById.get(id));
  const lastStartedIndex = findLastIndex(seriesGames, (other) => !!other && hasTippedOff(other));
  const earlierGames = seriesGames.slice(0, getGameNumber(gameId) - 1);
  const lacksResult = earlierGames.some(
    (earlier, index) => !earlier || (earlier.status !== 'Final' && index < lastStartedIndex),
  );
  if (lacksResult) return undefined;

  const winsByTeam = countWinsByTeam([...compact(earlierGames), game]);
  return { away: winsByTeam[game.awayTeamId] ?? 0, home: winsByTeam[game.homeTeamId] ?? 0 };
}

/** Whether `seriesWins` counts every game before this one, so that only this one can change it. */
export function hasAllEarlierResults({ id, seriesWins }: Game): boolean {
  return seriesWins !== undefined && seriesWins.away + seriesWins.home >= getGameNumber(id) - 1;
}
