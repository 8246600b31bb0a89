import chunk from 'lodash/chunk';
import countBy from 'lodash/countBy';
import max from 'lodash/max';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { addDays } from '@league/calendar';
import { formatGameId, gameIdOf, seasonOf } from '@league/gameId';
import { WINS_NEEDED } from '@league/series';
import { standingsOf } from '@league/standings/table';
import { Random } from '../random';
import { drawScore, type Result } from './results';
import { ROSTERS, type Roster } from './rosters';
import type { Matchup } from './season';

export const FINALS_ROUND = 4;
export const DAYS_BETWEEN_GAMES = 2;
/** From the end of the regular season to the first round. */
export const PLAY_IN_DAYS = 6;
export const ROUND_DAYS = 14;

/** For each game of a series, the index of its host in `SeriesPlan.teams`: 2-2-1-1-1. */
const HOST_INDEXES = [0, 0, 1, 1, 0, 1, 0];

/** East, then West. */
const PLAY_IN_SERIALS = [
  { sevenEight: 101, nineTen: 111, eighthSeed: 201 },
  { sevenEight: 121, nineTen: 131, eighthSeed: 211 },
];

interface PostseasonGame extends Matchup {
  gameId: string;
}

export interface SeriesPlan {
  /** The host of game 1 first. */
  teams: Roster[];
  /** All seven, needed or not. */
  games: PostseasonGame[];
}

interface Postseason {
  results: Result[];
  /** Empty after the Finals. */
  nextRound: SeriesPlan[];
}

interface Context {
  season: number;
  /** The date of the last regular-season game. */
  startDate: string;
  random: Random;
}

function getWinner({ away, home, awayScore, homeScore }: Result): Roster {
  return homeScore > awayScore ? home : away;
}

function getLoser(result: Result): Roster {
  return getWinner(result) === result.home ? result.away : result.home;
}

function drawResult(game: PostseasonGame, day: number, { startDate, random }: Context): Result {
  return { ...game, ...drawScore(game, random), date: addDays(startDate, day) };
}

/** Returns the play-in of one conference, and its eight playoff teams in the order of their seeds. */
function drawPlayIn(
  ranked: Roster[],
  conferenceIndex: number,
  context: Context,
): { results: Result[]; seeded: Roster[] } {
  function drawGame(serial: number, day: number, home: Roster, away: Roster): Result {
    const gameId = formatGameId(gameIdOf('PlayIn', context.season, serial));
    return drawResult({ gameId, home, away }, day, context);
  }

  const serials = PLAY_IN_SERIALS[conferenceIndex]!;
  const sevenEight = drawGame(serials.sevenEight, 2, ranked[6]!, ranked[7]!);
  const nineTen = drawGame(serials.nineTen, 2, ranked[8]!, ranked[9]!);
  const eighthSeed = drawGame(serials.eighthSeed, 4, getLoser(sevenEight), getWinner(nineTen));
  return {
    results: [sevenEight, nineTen, eighthSeed],
    seeded: [...ranked.slice(0, 6), getWinner(sevenEight), getWinner(eighthSeed)],
  };
}

/** Pairs each conference's first team with its last, and so on. `teams` has the East first. */
function pairTeams(teams: Roster[]): Roster[][] {
  if (teams.length === 2) return [teams];
  return chunk(teams, teams.length / 2).flatMap((conference) =>
    range(conference.length / 2).map((index) => [conference[index]!, conference.at(-1 - index)!]),
  );
}

function planSeries(
  teams: Roster[],
  season: number,
  roundNumber: number,
  seriesIndex: number,
): SeriesPlan {
  const firstGameId = gameIdOf('Playoffs', season, roundNumber * 100 + seriesIndex * 10 + 1);
  const games = HOST_INDEXES.map((hostIndex, index) => ({
    gameId: formatGameId(firstGameId + index),
    home: teams[hostIndex]!,
    away: teams[1 - hostIndex]!,
  }));
  return { teams, games };
}

function drawSeries({ games }: SeriesPlan, roundNumber: number, context: Context): Result[] {
  const firstDay = PLAY_IN_DAYS + (roundNumber - 1) * ROUND_DAYS;
  const results: Result[] = [];
  for (const [index, game] of games.entries()) {
    results.push(drawResult(game, firstDay + index * DAYS_BETWEEN_GAMES, context));
    const winsByTeam = countBy(results, (result) => getWinner(result).team.id);
    if (Object.values(winsByTeam).includes(WINS_NEEDED)) break;
  }
  return results;
}

/** Returns each team's wins, in the order of the standings: East then West, by rank. */
function rankTeams(regularSeason: readonly Result[]): Map<Roster, number> {
  const standings = standingsOf(
    regularSeason.map((result) => ({
      ...result,
      awayTeamId: result.away.team.id,
      homeTeamId: result.home.team.id,
    })),
  );
  return new Map(
    standings.map(({ teamId, wins }) => [ROSTERS.find(({ team }) => team.id === teamId)!, wins]),
  );
}

/** Draws the play-in and the first `roundCount` playoff rounds that follow `regularSeason`. */
export function drawPostseason(regularSeason: readonly Result[], roundCount: number): Postseason {
  const season = seasonOf(Number(regularSeason[0]!.gameId));
  const startDate = max(regularSeason.map(({ date }) => date))!;
  const context = { season, startDate, random: new Random(season) };

  const winsByTeam = rankTeams(regularSeason);
  const conferences = chunk([...winsByTeam.keys()], ROSTERS.length / 2);
  const playIns = conferences.map((ranked, index) => drawPlayIn(ranked, index, context));
  const seeded = playIns.flatMap((playIn) => playIn.seeded);

  /** The higher seed hosts game 1, or in the Finals the team with more wins. */
  function planRound(teams: Roster[], roundNumber: number): SeriesPlan[] {
    const getHostOrder = (team: Roster): number =>
      roundNumber === FINALS_ROUND ? -winsByTeam.get(team)! : seeded.indexOf(team);
    return pairTeams(teams).map((pair, index) =>
      planSeries(sortBy(pair, getHostOrder), season, roundNumber, index),
    );
  }

  const results = playIns.flatMap((playIn) => playIn.results);
  let nextRound = planRound(seeded, 1);
  for (const roundNumber of range(1, roundCount + 1)) {
    const resultsBySeries = nextRound.map((series) => drawSeries(series, roundNumber, context));
    results.push(...resultsBySeries.flat());
    const winners = resultsBySeries.map((seriesResults) => getWinner(seriesResults.at(-1)!));
    nextRound = roundNumber < FINALS_ROUND ? planRound(winners, roundNumber + 1) : [];
  }
  return { results, nextRound };
}
