import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import { leagueDate } from '@league/calendar';
import { involvesAny } from '@league/game';
import { gameTypeOf } from '@league/gameId';
import type { Game } from '@league/model';
import { getSeriesGameIds } from '@league/series';
import { hasTippedRecently, revealsCoveredResult } from '@league/spoilers/cover';
import { TEAMS } from '@league/teams';
import { hasLoaded, type Games } from '../games';
import type { SpoilerChoices } from './choices';

/** What the fan must not see. */
export interface Cover {
  isCoveredByGameId: Partial<Record<number, boolean>>;
  /** For a game that the app does not have, but that an alert can still name. */
  coversUnknownGames: boolean;
  /** True until the recent games have loaded. Data that counts them can arrive first. */
  mayLackGames: boolean;
  /** Games that are not listed, because their existence tells a covered result. */
  concealedGameIds: number[];
  /** Teams whose record may include a covered game. */
  coveredTeamIds: number[];
}

export const NO_COVER: Cover = {
  isCoveredByGameId: {},
  coversUnknownGames: false,
  mayLackGames: false,
  concealedGameIds: [],
  coveredTeamIds: [],
};

export function isCovered(cover: Cover, gameId: number): boolean {
  return cover.isCoveredByGameId[gameId] ?? cover.coversUnknownGames;
}

/** Whether `gameId` is covered only because the app does not have it. */
export function isCoveredAsUnknown(cover: Cover, gameId: number): boolean {
  return cover.coversUnknownGames && !(gameId in cover.isCoveredByGameId);
}

/**
 * Whether any of the first `gameCount` games in the series of `gameId` is covered. One that the
 * loaded dates lack is too old to be.
 */
export function isSeriesCovered(cover: Cover, gameId: number, gameCount: number): boolean {
  const countedGameIds = getSeriesGameIds(gameId).slice(0, gameCount);
  return countedGameIds.some((id) => cover.isCoveredByGameId[id] ?? cover.mayLackGames);
}

export function computeCover(
  games: Games,
  choices: SpoilerChoices,
  favouriteIds: readonly number[],
  now: number,
): Cover {
  const { hideScores, onlyMyTeams, revealedGameIds, watchAlongs } = choices;
  const watchedGameIds = Object.keys(watchAlongs);
  if (!hideScores && watchedGameIds.length === 0) return NO_COVER;

  const explicitChoices: Cover['isCoveredByGameId'] = Object.fromEntries([
    ...revealedGameIds.map((id) => [id, false]),
    ...watchedGameIds.map((id) => [id, true]),
  ]);
  const isHiddenBySetting = (game: Game): boolean =>
    hideScores && (!onlyMyTeams || involvesAny(game, favouriteIds)) && hasTippedRecently(game, now);
  const isGameCovered = (game: Game): boolean =>
    explicitChoices[game.id] ?? isHiddenBySetting(game);

  const allGames: Game[] = Object.values(games.byId);
  const [coveredGames, openGames] = partition(allGames, isGameCovered);
  const concealedGames = allGames.filter(
    (game) => !(game.id in explicitChoices) && revealsCoveredResult(game, coveredGames, openGames),
  );
  const coveredTeamIds = coveredGames
    .filter(({ id }) => gameTypeOf(id) === 'Regular')
    .flatMap(({ awayTeamId, homeTeamId }) => [awayTeamId, homeTeamId]);
  const mayLackGames = hideScores && !hasLoaded(games, leagueDate(now));

  return {
    isCoveredByGameId: {
      ...explicitChoices,
      ...Object.fromEntries(allGames.map((game) => [game.id, isGameCovered(game)])),
    },
    coversUnknownGames: hideScores,
    mayLackGames,
    concealedGameIds: concealedGames.map(({ id }) => id),
    coveredTeamIds: mayLackGames ? TEAMS.map(({ id }) => id) : uniq(coveredTeamIds),
  };
}
