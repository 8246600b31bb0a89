import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';
import { leagueDate } from '@league/calendar';
import { formatMinutes } from '@league/clock';
import type { LinesTable } from '@server/db/schema';
import { count, duration, id, instant, listOf, shortText } from './fields';
import { createGameReport, leagueGame, leagueTeam, type GameReport } from './gameReport';

export type BoxLine = Omit<LinesTable, 'statsChangedAt' | 'careerHighs'>;

export interface BoxScore {
  report: GameReport;
  tipTime: string;
  lines: BoxLine[];
}

const flag = z.enum(['0', '1']).transform((digit) => digit === '1');

const boxPlayer = z
  .object({
    personId: id,
    firstName: shortText.nullish(),
    familyName: shortText,
    position: shortText.nullish(),
    jerseyNum: shortText.nullish(),
    starter: flag,
    played: flag,
    statistics: z.object({
      minutes: duration,
      points: count,
      reboundsTotal: count,
      assists: count,
      steals: count,
      blocks: count,
      turnovers: count,
      fieldGoalsMade: count,
      fieldGoalsAttempted: count,
      threePointersMade: count,
      threePointersAttempted: count,
      freeThrowsMade: count,
      freeThrowsAttempted: count,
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
    pts: stats.points,
    reb: stats.reboundsTotal,
    ast: stats.assists,
    stl: stats.steals,
    blk: stats.blocks,
    tov: stats.turnovers,
    fgm: stats.fieldGoalsMade,
    fga: stats.fieldGoalsAttempted,
    tpm: stats.threePointersMade,
    tpa: stats.threePointersAttempted,
    ftm: stats.freeThrowsMade,
    fta: stats.freeThrowsAttempted,
    plusMinus: stats.plusMinusPoints,
    oreb: stats.reboundsOffensive ?? null,
    dreb: stats.reboundsDefensive ?? null,
    pf: stats.foulsPersonal ?? null,
  }));

const boxTeam = leagueTeam.extend({ teamId: id.positive(), players: listOf(boxPlayer, 100) });

const boxGame = leagueGame.extend({
  gameTimeUTC: instant.pipe(z.string('is not a real tip time')),
  homeTeam: boxTeam,
  awayTeam: boxTeam,
});

export const boxScoreFile = z.object({ game: boxGame }).transform(({ game }, context): BoxScore => {
  const lines = [game.awayTeam, game.homeTeam]
    .flatMap(({ teamId, players }) => players.map((player) => ({ ...player, teamId })))
    .map((line, boxOrder) => ({ ...line, gameId: game.gameId, boxOrder }));
  if (uniqBy(lines, 'playerId').length < lines.length) {
    context.addIssue({ code: 'custom', path: ['game'], message: 'lists a player twice' });
  }
  const tipTime = game.gameTimeUTC;
  return {
    report: createGameReport('boxScore', game, leagueDate(Date.parse(tipTime))),
    tipTime,
    lines,
  };
});
