import { z } from 'zod';
import type { TeamStats } from '@league/model';
import { count, ignoreIfInvalid } from './fields';

/** The totals that a player's and a team's `statistics` both have. */
export const sharedStatistics = z.object({
  points: count,
  reboundsTotal: count,
  assists: count,
  steals: count,
  blocks: count,
  fieldGoalsMade: count,
  fieldGoalsAttempted: count,
  threePointersMade: count,
  threePointersAttempted: count,
  freeThrowsMade: count,
  freeThrowsAttempted: count,
});

export function convertSharedStatistics(
  statistics: z.output<typeof sharedStatistics>,
): Omit<TeamStats, 'tov'> {
  return {
    pts: statistics.points,
    reb: statistics.reboundsTotal,
    ast: statistics.assists,
    stl: statistics.steals,
    blk: statistics.blocks,
    fgm: statistics.fieldGoalsMade,
    fga: statistics.fieldGoalsAttempted,
    tpm: statistics.threePointersMade,
    tpa: statistics.threePointersAttempted,
    ftm: statistics.freeThrowsMade,
    fta: statistics.freeThrowsAttempted,
  };
}

const optionalCount = ignoreIfInvalid(count);

export const teamStatistics = sharedStatistics
  .extend({
    // A team's `turnovers` leaves out `turnoversTeam`.
    turnoversTotal: count,
    reboundsOffensive: optionalCount,
    foulsPersonal: optionalCount,
    reboundsTeam: optionalCount,
    turnoversTeam: optionalCount,
    pointsInThePaint: optionalCount,
    pointsFastBreak: optionalCount,
    pointsSecondChance: optionalCount,
    benchPoints: optionalCount,
  })
  .transform((statistics): TeamStats => ({
    ...convertSharedStatistics(statistics),
    tov: statistics.turnoversTotal,
    oreb: statistics.reboundsOffensive,
    pf: statistics.foulsPersonal,
    teamReb: statistics.reboundsTeam,
    teamTov: statistics.turnoversTeam,
    paintPts: statistics.pointsInThePaint,
    fastBreakPts: statistics.pointsFastBreak,
    secondChancePts: statistics.pointsSecondChance,
    benchPts: statistics.benchPoints,
  }));
