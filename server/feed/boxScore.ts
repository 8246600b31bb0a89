import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';
import { leagueDate } from '@league/calendar';
import { formatMinutes } from '@league/clock';
import type { Side, TeamSituation } from '@league/model';
import { toPlayer } from '@server/db/read/rows';
import type { BoxScoreDetails, LinesTable } from '@server/db/schema';
import { count, duration, id, ignoreIfInvalid, instant, listOf, shortText } from './fields';
import { createGameReport, leagueGame, leagueTeam, type GameReport } from './gameReport';
import { formatInactiveReason, playerStatus } from './inactiveReason';
import { convertSharedStatistics, sharedStatistics, teamStatistics } from './statistics';

export type BoxLine = Omit<LinesTable, 'statsChangedAt' | 'careerHighs'>;

export interface BoxScore {
  report: GameReport;
  tipTime: string;
  lines: BoxLine[];
  details: BoxScoreDetails;
}

const flag = z.enum(['0', '1']).transform((digit) => digit === '1');

const boxPlayer = playerStatus
  .extend({
    personId: id,
    firstName: shortText.nullish(),
    familyName: shortText,
    position: shortText.nullish(),
    jerseyNum: shortText.nullish(),
    starter: flag,
    played: flag,
    oncourt: ignoreIfInvalid(flag),
    statistics: sharedStatistics.extend({
      minutes: duration,
      turnovers: count,
      plusMinusPoints: z.int().min(-999).max(999),
      reboundsOffensive: count.optional(),
      reboundsDefensive: count.optional(),
      foulsPersonal: count.optional(),
    }),
  })
  .transform(({ statistics: stats, ...player }) => ({
    playerId: player.personId,
    firstName: player.firstName ?? '',
    lastName: player.familyName,
    position: player.position ?? '',
    jersey: player.jerseyNum ?? '',
    starter: player.starter,
    played: player.played,
    min: formatMinutes(stats.minutes),
    deciseconds: Math.round(stats.minutes * 10),
    ...convertSharedStatistics(stats),
    tov: stats.turnovers,
    plusMinus: stats.plusMinusPoints,
    oreb: stats.reboundsOffensive ?? null,
    dreb: stats.reboundsDefensive ?? null,
    pf: stats.foulsPersonal ?? null,
    onCourt: player.oncourt ?? null,
    inactiveReason: player.played ? null : formatInactiveReason(player),
  }));

const boxTeam = leagueTeam.extend({
  teamId: id.positive(),
  players: listOf(boxPlayer, 100),
  statistics: ignoreIfInvalid(teamStatistics),
  timeoutsRemaining: ignoreIfInvalid(count),
  inBonus: ignoreIfInvalid(flag),
});

const official = z.object({ name: shortText, assignment: shortText.nullish() });

const boxGame = leagueGame.extend({
  gameTimeUTC: instant.pipe(z.string('is not a real tip time')),
  homeTeam: boxTeam,
  awayTeam: boxTeam,
  // The league writes 0 until it knows the number.
  attendance: ignoreIfInvalid(z.int32().positive()),
  officials: ignoreIfInvalid(listOf(official, 20)),
});

type BoxTeam = z.output<typeof boxTeam>;
type BoxGame = z.output<typeof boxGame>;

function readLines(game: BoxGame, { progress }: GameReport): BoxLine[] {
  return [game.awayTeam, game.homeTeam]
    .flatMap(({ teamId, players }) => players.map((player) => ({ ...player, teamId })))
    .map((line, boxOrder) => ({
      ...line,
      gameId: game.gameId,
      boxOrder,
      fromPlayerGames: false,
      // A final box score still marks the last ten players.
      onCourt: line.onCourt && !progress.final,
    }));
}

function pairSides<T>(away: T | undefined, home: T | undefined): Record<Side, T> | undefined {
  return away && home ? { away, home } : undefined;
}

function readSituation({ timeoutsRemaining, inBonus }: BoxTeam): TeamSituation | undefined {
  if (timeoutsRemaining === undefined || inBonus === undefined) return undefined;
  return { timeoutsLeft: timeoutsRemaining, inBonus };
}

/** The crew chief, `OFFICIAL1`, comes first. */
function readOfficials({ officials }: BoxGame): string[] {
  return sortBy(officials, 'assignment')
    .filter(({ name, assignment }) => name !== '' && assignment !== 'ALTERNATE')
    .map(({ name }) => name);
}

function readDetails(game: BoxGame, report: GameReport, lines: BoxLine[]): BoxScoreDetails {
  const { awayTeam, homeTeam } = game;
  const { period, final } = report.progress;
  const teamStats = pairSides(awayTeam.statistics, homeTeam.statistics);
  const situation = pairSides(readSituation(awayTeam), readSituation(homeTeam));
  return {
    date: report.listing.date,
    teamStats: period > 0 ? teamStats : undefined,
    situation: period > 0 && !final ? situation : undefined,
    attendance: game.attendance,
    officials: readOfficials(game),
    starters: lines.filter(({ starter }) => starter).map(toPlayer),
    inactive: lines.flatMap((line) =>
      line.inactiveReason ? { ...toPlayer(line), reason: line.inactiveReason } : [],
    ),
  };
}

export const boxScoreFile = z.object({ game: boxGame }).transform(({ game }, context): BoxScore => {
  const tipTime = game.gameTimeUTC;
  const report = createGameReport('boxScore', game, leagueDate(Date.parse(tipTime)));
  const lines = readLines(game, report);
  if (uniqBy(lines, 'playerId').length < lines.length) {
    context.addIssue({ code: 'custom', path: ['game'], message: 'lists a player twice' });
  }
  return { report, tipTime, lines, details: readDetails(game, report, lines) };
});
