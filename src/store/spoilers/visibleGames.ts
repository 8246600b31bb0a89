import { hasScore } from '@league/game';
import type { Game } from '@league/model';
import { getGameNumber } from '@league/series';
import { hasTippedRecently, maskGame } from '@league/spoilers/cover';
import { getServerTime } from '../serverClock';
import { isCovered, isCoveredAsUnknown, isSeriesCovered, type Cover } from './cover';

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

function isSeriesScoreCovered(game: Game, cover: Cover): boolean {
  // A scoreboard that lacks an unplayed game may also lack the recent games that it counts.
  if (!hasScore(game) && isCoveredAsUnknown(cover, game.id)) return true;
  return isSeriesCovered(cover, game.id, getGameNumber(game.id));
}

export function getVisibleGame(game: Game, cover: Cover): Game {
  if (hasScore(game) && isGameCovered(game, cover)) return maskResult(game);
  return game.seriesWins && isSeriesScoreCovered(game, cover) ? maskSeriesWins(game) : game;
}

export function getVisibleGames(games: readonly Game[], cover: Cover): Game[] {
  return games
    .filter(({ id }) => !cover.concealedGameIds.includes(id))
    .map((game) => getVisibleGame(game, cover));
}
