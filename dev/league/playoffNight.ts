import { createSeasonFiles, recentInjuryFiles, SIMULATED_INJURIES } from './files/csv';
import { scheduleFile } from './files/json';
import { getEveningTip, simulateAboutToTip, simulateToState } from './initialState';
import { createBroadcast, PREGAME_LEAD_MS, type LiveLeague } from './liveLeague';
import { minutesPlayed } from './moments';
import type { GamePlan, SimulatedGame } from './simulator/plan';
import {
  DAYS_BETWEEN_GAMES,
  drawPostseason,
  PLAY_IN_DAYS,
  ROUND_DAYS,
  type SeriesPlan,
} from './simulator/postseason';
import { drawResults, GAMES_PER_TEAM } from './simulator/results';
import type { Roster } from './simulator/rosters';
import { simulateGame, simulateUntil } from './simulator/simulateGame';

interface SeriesScenario {
  firstGameDaysAgo: number;
  /** The winners of the first games, as indexes into `SeriesPlan.teams`. */
  winnerIndexes: number[];
  /** Whether today's game is in play, rather than about to tip. */
  isLive?: boolean;
}

const SECOND_ROUND: SeriesScenario[] = [
  // 3–3, with game 7 in play.
  { firstGameDaysAgo: 12, winnerIndexes: [0, 1, 1, 0, 0, 1], isLive: true },
  // Decided 4–1 yesterday.
  { firstGameDaysAgo: 9, winnerIndexes: [1, 0, 1, 1, 1] },
  // 3–2, with a game 6 about to tip that makes game 7 unnecessary.
  { firstGameDaysAgo: 10, winnerIndexes: [0, 0, 1, 1, 0, 0] },
  // 2–1, with game 4 tomorrow.
  { firstGameDaysAgo: 5, winnerIndexes: [0, 0, 1] },
];

function simulateWin(plan: GamePlan, winner: Roster): SimulatedGame {
  const game = simulateUntil(plan, { fromIndex: 0 }, ({ box: { awayTeam, homeTeam } }) => {
    const { teamId } = homeTeam.score > awayTeam.score ? homeTeam : awayTeam;
    return teamId === winner.team.id;
  });
  if (!game) throw new Error(`No simulation of ${plan.gameId} was won by ${winner.team.name}.`);
  return game;
}

function simulateSeries(
  { teams, games }: SeriesPlan,
  { firstGameDaysAgo, winnerIndexes, isLive }: SeriesScenario,
  now: number,
): SimulatedGame[] {
  const winners = winnerIndexes.map((index) => teams[index]);
  return games.map((matchup, index) => {
    const dayOffset = index * DAYS_BETWEEN_GAMES - firstGameDaysAgo;
    const plan = { ...matchup, tip: getEveningTip(now, dayOffset) };
    if (dayOffset === 0 && isLive) return simulateToState(plan, { moment: minutesPlayed(26) }, now);

    const winner = winners[index];
    const game = winner ? simulateWin(plan, winner) : simulateGame(plan);
    return dayOffset === 0 ? simulateAboutToTip(game.plan, now) : game;
  });
}

/** Returns a league that is in the second round of its playoffs at `now`, whatever the month. */
export function createPlayoffNight(now: number): LiveLeague {
  const regularSeason = drawResults(now, PLAY_IN_DAYS + 2 * ROUND_DAYS, GAMES_PER_TEAM);
  const { results, nextRound } = drawPostseason(regularSeason, 1);
  const games = nextRound.flatMap((series, index) =>
    simulateSeries(series, SECOND_ROUND[index]!, now),
  );
  return {
    broadcasts: games.map(createBroadcast),
    pregameLeadMs: PREGAME_LEAD_MS,
    injuries: [...SIMULATED_INJURIES],
    outbox: [
      ...createSeasonFiles([...regularSeason, ...results]),
      scheduleFile(games),
      ...recentInjuryFiles(now),
    ],
  };
}
