import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { parsePlayInId, parsePlayoffId } from '../gameId';
import type { Game } from '../model';
import { countWinsByTeam, getGameNumber, getSeriesId } from '../series';
import type { PlayInGame, Series } from './model';

export interface Bracket {
  playIn: PlayInGame[];
  series: Series[];
}

type SeedsByTeamId = Map<number, number>;

const SEEDS_PER_CONFERENCE = 8;

/** The 2-2-1-1-1 format: the games that the host of game 1 plays at home. */
const HOME_COURT_GAME_NUMBERS = [1, 2, 5, 7];

/** Returns the teams of the series of `game`, the host of game 1 first. */
function getSeriesTeamIds({ id, homeTeamId, awayTeamId }: Game): [number, number] {
  return HOME_COURT_GAME_NUMBERS.includes(getGameNumber(id))
    ? [homeTeamId, awayTeamId]
    : [awayTeamId, homeTeamId];
}

/** A conference's first-round series are numbered 1v8, 2v7, 3v6, 4v5. */
function getPlayoffSeeds(games: readonly Game[]): SeedsByTeamId {
  const seeds: SeedsByTeamId = new Map();
  for (const game of games) {
    const slot = parsePlayoffId(game.id);
    if (slot?.roundNumber !== 1) continue;
    const [higherSeedTeamId, lowerSeedTeamId] = getSeriesTeamIds(game);
    seeds.set(higherSeedTeamId, 1 + slot.seriesIndex);
    seeds.set(lowerSeedTeamId, SEEDS_PER_CONFERENCE - slot.seriesIndex);
  }
  return seeds;
}

function buildSeries(games: readonly Game[]): Series[] {
  const playoffGames = games.filter(({ id }) => parsePlayoffId(id));
  const firstGames = uniqBy(playoffGames, ({ id }) => getSeriesId(id));
  const seeds = getPlayoffSeeds(firstGames);

  return firstGames.map((firstGame) => {
    const id = getSeriesId(firstGame.id);
    const { roundNumber, conference } = parsePlayoffId(firstGame.id)!;
    const seriesGames = playoffGames.filter((game) => getSeriesId(game.id) === id);
    const winsByTeam = countWinsByTeam(seriesGames);
    const teams = getSeriesTeamIds(firstGame).map((teamId) => ({
      teamId,
      seed: seeds.get(teamId),
      wins: winsByTeam[teamId] ?? 0,
    }));
    return { id, round: roundNumber, conference, teams, games: seriesGames };
  });
}

function getPlayInSeeds(games: readonly Game[]): SeedsByTeamId {
  const seeds: SeedsByTeamId = new Map();
  for (const { id, homeTeamId, awayTeamId } of games) {
    const slot = parsePlayInId(id);
    if (!slot?.seeds) continue;
    seeds.set(homeTeamId, slot.seeds.home);
    seeds.set(awayTeamId, slot.seeds.away);
  }
  return seeds;
}

function buildPlayIn(games: readonly Game[]): PlayInGame[] {
  const seeds = getPlayInSeeds(games);
  return games.flatMap((game) => {
    const slot = parsePlayInId(game.id);
    if (!slot) return [];
    const teams = [game.homeTeamId, game.awayTeamId].map((teamId) => ({
      teamId,
      seed: seeds.get(teamId),
    }));
    return { conference: slot.conference, teams, winnerSeed: slot.winnerSeed, game };
  });
}

/** `games` are those of one season. A game whose id has no slot in the bracket is omitted. */
export function buildBracket(games: readonly Game[]): Bracket {
  const sortedGames = sortBy(games, 'id');
  return { playIn: buildPlayIn(sortedGames), series: buildSeries(sortedGames) };
}
