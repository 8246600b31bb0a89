import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { clockSeconds, isOvertime, periodName, REGULATION_PERIODS } from '@league/clock';
import type { RosterEntry } from '@league/lineups';
import type { PlayerGameLine, Side, TeamStats } from '@league/model';
import { getPointsScored } from '@league/plays';
import { rebuildBoxScore, type RebuiltBoxScore } from '@league/rebuildBoxScore';
import {
  formatDuration,
  type Action,
  type Box,
  type BoxPlayer,
  type BoxTeam,
  type ScoreSheet,
  type SheetPlayer,
  type SheetTeam,
} from './feed';
import { Scorebook } from './scorebook';

export const PREGAME_STATUS = { gameStatus: 1, gameStatusText: 'pregame' };

function formatFlag(value: boolean | undefined): string {
  return value ? '1' : '0';
}

/** The statistics that have the same name and meaning for a player and a team. */
function formatCommonStatistics(stats: PlayerGameLine | TeamStats): BoxPlayer['statistics'] {
  return {
    points: stats.pts,
    reboundsTotal: stats.reb,
    reboundsOffensive: stats.oreb,
    assists: stats.ast,
    steals: stats.stl,
    blocks: stats.blk,
    fieldGoalsMade: stats.fgm,
    fieldGoalsAttempted: stats.fga,
    threePointersMade: stats.tpm,
    threePointersAttempted: stats.tpa,
    freeThrowsMade: stats.ftm,
    freeThrowsAttempted: stats.fta,
    foulsPersonal: stats.pf,
  };
}

function formatTeamStatistics(stats: Required<TeamStats>): object {
  return {
    reboundsTeam: stats.teamReb,
    turnovers: stats.tov - stats.teamTov,
    turnoversTeam: stats.teamTov,
    turnoversTotal: stats.tov,
    pointsInThePaint: stats.paintPts,
    pointsFastBreak: stats.fastBreakPts,
    pointsSecondChance: stats.secondChancePts,
    benchPoints: stats.benchPts,
    ...formatCommonStatistics(stats),
  };
}

function buildPlayer(player: SheetPlayer, line: PlayerGameLine): BoxPlayer {
  // Unlike the reasons for an inactive player, `DNP_` (did not play) is known only at the end.
  const isReasonKnown = !player.notPlayingReason?.startsWith('DNP_');
  return {
    status: player.status,
    notPlayingReason: isReasonKnown ? player.notPlayingReason : undefined,
    notPlayingDescription: isReasonKnown ? player.notPlayingDescription : undefined,
    personId: player.personId,
    jerseyNum: player.jerseyNum,
    position: player.position,
    starter: player.starter,
    oncourt: formatFlag(line.onCourt),
    played: formatFlag(line.played),
    statistics: {
      minutes: formatDuration(clockSeconds(line.min)),
      plusMinusPoints: line.plusMinus,
      turnovers: line.tov,
      reboundsDefensive: line.dreb,
      ...formatCommonStatistics(line),
    },
    name: player.name,
    nameI: player.nameI,
    firstName: player.firstName,
    familyName: player.familyName,
  };
}

function buildPeriods({ plays, time }: Scorebook, teamId: number): BoxTeam['periods'] {
  const teamPlays = plays.filter((play) => play.teamId === teamId);
  return range(1, Math.max(time.period, REGULATION_PERIODS) + 1).map((period) => ({
    period,
    periodType: isOvertime(period) ? 'OVERTIME' : 'REGULAR',
    score: sumBy(teamPlays, (play) => (play.period === period ? getPointsScored(play) : 0)),
  }));
}

function buildTeam(book: Scorebook, { lines, teamStats }: RebuiltBoxScore, side: Side): BoxTeam {
  const { teamId, teamName, teamCity, teamTricode, players } = book.sheet[`${side}Team`];
  // `rebuildBoxScore` keeps the order of `players`.
  const teamLines = lines.filter((line) => line.teamId === teamId);
  return {
    teamId,
    teamName,
    teamCity,
    teamTricode,
    score: book.score[side],
    inBonus: formatFlag(book.situation.isInBonus(side)),
    timeoutsRemaining: book.situation.timeoutsRemaining[side],
    periods: buildPeriods(book, teamId),
    players: players.map((player, index) => buildPlayer(player, teamLines[index]!)),
    statistics: formatTeamStatistics(teamStats[side]),
  };
}

function getStatus({ plays, time }: Scorebook): Pick<Box, 'gameStatus' | 'gameStatusText'> {
  if (plays.length === 0) return PREGAME_STATUS;
  if (plays.at(-1)?.type === 'game') return { gameStatus: 3, gameStatusText: 'Final' };
  return { gameStatus: 2, gameStatusText: periodName(time.period) };
}

function getRoster({ teamId, players }: SheetTeam): RosterEntry[] {
  return players.map(({ personId, starter }) => ({
    playerId: personId,
    teamId,
    starter: starter === '1',
  }));
}

export function buildBoxFromScorebook(book: Scorebook): Box {
  const { gameId, gameCode, gameTimeUTC, attendance, arena, officials, awayTeam, homeTeam } =
    book.sheet;
  const game = { id: Number(gameId), awayTeamId: awayTeam.teamId, homeTeamId: homeTeam.teamId };
  const rebuilt = rebuildBoxScore(game, [awayTeam, homeTeam].flatMap(getRoster), book.plays);
  return {
    gameId,
    gameCode,
    gameTimeUTC,
    ...getStatus(book),
    period: book.time.period,
    gameClock: formatDuration(clockSeconds(book.time.clock)),
    attendance: book.plays.length > 0 ? attendance : 0,
    arena,
    officials,
    awayTeam: buildTeam(book, rebuilt, 'away'),
    homeTeam: buildTeam(book, rebuilt, 'home'),
  };
}

/** Returns the league's box score after `actions`, which are a game's first ones. */
export function buildBox(sheet: ScoreSheet, actions: readonly Action[]): Box {
  const book = new Scorebook(sheet);
  for (const action of actions) book.record(action);
  return buildBoxFromScorebook(book);
}
