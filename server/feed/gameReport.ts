import compact from 'lodash/compact';
import get from 'lodash/get';
import isNil from 'lodash/isNil';
import { z } from 'zod';
import { leagueDate } from '@league/calendar';
import { periodSeconds, REGULATION_PERIODS } from '@league/clock';
import { SIDES } from '@league/game';
import type { Game, Score, Side } from '@league/model';
import { teamById } from '@league/teams';
import {
  blankOr,
  count,
  duration,
  gameId,
  id,
  ignoreIfInvalid,
  instant,
  listOf,
  period,
  shortText,
} from './fields';
import { gameInfoFields, readGameInfo, type GameInfo } from './gameInfo';

/** How far a game has got. */
export interface GamePoint {
  period: number;
  final: boolean;
  secondsLeft: number;
}

export interface Progress extends GamePoint, Score, Pick<Game, 'periodScores'> {}

export interface Listing extends Pick<Game, 'date' | 'tipTime' | 'homeTeamId' | 'awayTeamId'> {
  homeTeamName: string | null;
  awayTeamName: string | null;
  homeTeamCode: string | null;
  awayTeamCode: string | null;
}

export interface TeamRecord {
  wins: number;
  losses: number;
}

/** Why the league has taken a game off its date. A suspension is a postponement after the tip. */
export type Withdrawal = 'Postponed' | 'Cancelled' | 'Unnecessary';

/** What one file says of one game. */
export interface GameReport extends GameInfo {
  gameId: number;
  source: 'schedule' | 'scoreboard' | 'boxScore';
  withdrawal?: Withdrawal;
  /** The file's own flag for a playoff game that may not be needed. */
  ifNecessary?: boolean;
  listing: Listing;
  progress: Progress;
  /** The teams' records as a scoreboard states them. */
  records?: Record<Side, TeamRecord>;
}

export const NOT_STARTED: Progress = {
  period: 0,
  final: false,
  secondsLeft: 0,
  homeScore: 0,
  awayScore: 0,
  periodScores: { home: [], away: [] },
};

const MAX_GAMES_PER_DATE = 2000;

export const GAME_STATUS = { scheduled: 1, live: 2, final: 3 } as const;

export const leagueTeam = z.object({
  teamId: id,
  teamCity: shortText.nullish(),
  teamName: shortText.nullish(),
  teamTricode: shortText.nullish(),
  wins: count.nullish(),
  losses: count.nullish(),
  score: count,
  periods: listOf(z.object({ score: count }), 20).optional(),
});

export const leagueGame = gameInfoFields.extend({
  gameId,
  gameStatus: z.literal(Object.values(GAME_STATUS)),
  gameStatusText: shortText.default(''),
  period,
  gameClock: blankOr(duration),
  gameTimeUTC: instant,
  ifNecessary: ignoreIfInvalid(z.union([z.boolean(), z.stringbool()])),
  homeTeam: leagueTeam,
  awayTeam: leagueTeam,
});

type LeagueTeam = z.output<typeof leagueTeam>;
type LeagueGame = z.output<typeof leagueGame>;

function hasUndecidedTeam(game: unknown): boolean {
  return SIDES.some((side) => get(game, `${side}Team.teamId`) === 0);
}

/** Omits a game with an undecided team before validation, as its other fields are placeholders. */
export function createGameListSchema<Item>(gameSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  const decidedGame = z.preprocess(
    (game) => (hasUndecidedTeam(game) ? undefined : game),
    gameSchema.optional(),
  );
  return listOf(decidedGame, MAX_GAMES_PER_DATE).transform((games) => compact(games));
}

export function parseWithdrawal(gameStatusText: string): Withdrawal | undefined {
  if (/^(PPD|Postponed|Susp)/i.test(gameStatusText)) return 'Postponed';
  if (/^(Cancel|CNCL)/i.test(gameStatusText)) return 'Cancelled';
  if (/^(Unnecessary|Not necessary)/i.test(gameStatusText)) return 'Unnecessary';
  return undefined;
}

function getGuestName({ teamId, teamCity, teamName }: LeagueTeam): string | null {
  if (teamById(teamId)) return null;
  const parts = teamCity && teamName?.includes(teamCity) ? [teamName] : [teamCity, teamName];
  return parts.filter(Boolean).join(' ') || null;
}

function getGuestCode({ teamId, teamTricode }: LeagueTeam): string | null {
  return teamById(teamId) ? null : teamTricode || null;
}

function getRecord({ wins, losses }: LeagueTeam): TeamRecord | undefined {
  return isNil(wins) || isNil(losses) ? undefined : { wins, losses };
}

function readProgress(
  { gameStatus, homeTeam, awayTeam, ...game }: LeagueGame,
  withdrawal: Withdrawal | undefined,
): Progress {
  // A withdrawn game can have any `gameStatus`, so only its score shows whether it started.
  const over = gameStatus === GAME_STATUS.final && !withdrawal;
  const hasStarted = withdrawal
    ? homeTeam.score + awayTeam.score > 0
    : gameStatus !== GAME_STATUS.scheduled;
  const period = game.period || (over ? REGULATION_PERIODS : 0);
  if (!hasStarted || period === 0) return NOT_STARTED;

  // Read as 0:00, a blank clock would shut out every later file of that period.
  const blankClock = /^(Half|End)/i.test(game.gameStatusText) ? 0 : periodSeconds(period);
  // The files list all four quarters from the start.
  const started = ({ periods = [] }: LeagueTeam): number[] =>
    periods.slice(0, period).map(({ score }) => score);
  return {
    period,
    final: over && homeTeam.score !== awayTeam.score,
    secondsLeft: over ? 0 : (game.gameClock ?? blankClock),
    homeScore: homeTeam.score,
    awayScore: awayTeam.score,
    periodScores: { home: started(homeTeam), away: started(awayTeam) },
  };
}

/** `listedDate` is the day that the file puts the game under, which counts when it has no tip. */
export function createGameReport(
  source: GameReport['source'],
  game: LeagueGame,
  listedDate: string,
): GameReport {
  const tipTime = /^TB[AD]/i.test(game.gameStatusText) ? null : game.gameTimeUTC;
  const withdrawal = parseWithdrawal(game.gameStatusText);
  const { ifNecessary } = game;
  const home = getRecord(game.homeTeam);
  const away = getRecord(game.awayTeam);
  return {
    gameId: game.gameId,
    source,
    listing: {
      date: tipTime ? leagueDate(Date.parse(tipTime)) : listedDate,
      tipTime,
      homeTeamId: game.homeTeam.teamId,
      awayTeamId: game.awayTeam.teamId,
      homeTeamName: getGuestName(game.homeTeam),
      awayTeamName: getGuestName(game.awayTeam),
      homeTeamCode: getGuestCode(game.homeTeam),
      awayTeamCode: getGuestCode(game.awayTeam),
    },
    progress: readProgress(game, withdrawal),
    ...readGameInfo(game),
    ...(withdrawal && { withdrawal }),
    ...(ifNecessary !== undefined && { ifNecessary }),
    ...(source === 'scoreboard' && home && away && { records: { home, away } }),
  };
}
