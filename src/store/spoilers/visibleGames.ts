import { hasScore } from '@league/game';
import type { Game } from '@league/model';
import { getSeriesGameIds } from '@league/series';
import { hasTippedRecently, maskGame } from '@league/spoilers/cover';
import { getServerTime } from '../serverClock';
import { isCovered, type Cover } from './cover';

type GameMask = (game: Game) => Game;

/** Keeps the identity of an unchanged game, so that screens do not re-render. */
function memoizeMask(mask: GameMask): GameMask {
  const maskedGames = new WeakMap<Game, Game>();
  return (game) => {
    const masked = maskedGames.get(game) ?? mask(game);
    maskedGames.set(game, masked);
    return masked;
  };
}

const maskResult = memoizeMask(maskGame);
const maskSeriesWins = memoizeMask(({ seriesWins, ...game }) => game);

/** A team's season has old games that the scoreboard, and so `cover`, does not. */
export function isGameCovered(game: Game, cover: Cover): boolean {
  const isKnown = game.id in cover.isCoveredByGameId;
  return isCovered(cover, game.id) && (isKnown || hasTippedRecently(game, getServerTime()));
}

function isSeriesScoreCovered(gameId: number, cover: Cover): boolean {
  const countedGameIds = getSeriesGameIds(gameId).filter((id) => id <= gameId);
  return cover.mayLackGames || countedGameIds.some((id) => cover.isCoveredByGameId[id]);
}

export function getVisibleGame(game: Game, cover: Cover): Game {
  if (hasScore(game) && isGameCovered(game, cover)) return maskResult(game);
  return game.seriesWins && isSeriesScoreCovered(game.id, cover) ? maskSeriesWins(game) : game;
}

export function getVisibleGames(games: readonly Game[], cover: Cover): Game[] {
  return games
    .filter(({ id }) => !cover.concealedGameIds.includes(id))
    .map((game) => getVisibleGame(game, cover));
}
