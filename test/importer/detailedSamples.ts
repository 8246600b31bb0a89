import { aBoxScore, addGameFields } from '@test/fixtures/leagueFiles';
import { aLiveGame, NYK } from '@test/fixtures/model';

export const ARENA_FIELDS = { arenaName: 'Harbor Hall', arenaCity: 'New York' };
export const ARENA = { name: 'Harbor Hall', city: 'New York' };

const TEAM_STATISTICS = {
  points: 71,
  reboundsTotal: 38,
  reboundsOffensive: 9,
  reboundsTeam: 5,
  assists: 17,
  steals: 6,
  blocks: 3,
  turnovers: 11,
  turnoversTeam: 1,
  turnoversTotal: 12,
  fieldGoalsMade: 27,
  fieldGoalsAttempted: 58,
  threePointersMade: 7,
  threePointersAttempted: 22,
  freeThrowsMade: 10,
  freeThrowsAttempted: 13,
  foulsPersonal: 14,
  pointsInThePaint: 30,
  pointsFastBreak: 8,
  pointsSecondChance: 4,
  benchPoints: 19,
};

/** What the importer makes of `TEAM_STATISTICS`. */
export const TEAM_STATS = {
  pts: 71,
  reb: 38,
  oreb: 9,
  teamReb: 5,
  ast: 17,
  stl: 6,
  blk: 3,
  teamTov: 1,
  tov: 12,
  fgm: 27,
  fga: 58,
  tpm: 7,
  tpa: 22,
  ftm: 10,
  fta: 13,
  pf: 14,
  paintPts: 30,
  fastBreakPts: 8,
  secondChancePts: 4,
  benchPts: 19,
};

/** A box score with every supplementary field, and with the league's `fields` merged over them. */
export function buildDetailedBoxScore(game = aLiveGame(), fields: object = {}) {
  const played = game.period > 0;
  const rows = [
    { played },
    { playerId: 102, firstName: 'Eli', lastName: 'Marsh Jr.', starter: false, played: false },
    { playerId: 201, teamId: NYK, firstName: 'Teo', lastName: 'Đurković', played },
  ];
  const injury = {
    status: 'INACTIVE',
    notPlayingReason: 'INACTIVE_INJURY',
    notPlayingDescription: 'Left Ankle; Sprain',
  };
  const detailFields = {
    arena: ARENA_FIELDS,
    attendance: 19812,
    officials: [{ name: 'Ada Whistler', assignment: 'OFFICIAL1' }],
    awayTeam: {
      statistics: TEAM_STATISTICS,
      timeoutsRemaining: 0,
      inBonus: '1',
      players: [{ oncourt: '1' }, { oncourt: '0', ...injury }],
    },
    homeTeam: {
      statistics: { ...TEAM_STATISTICS, points: 68 },
      timeoutsRemaining: 4,
      inBonus: '0',
      players: [{ oncourt: '1' }],
    },
  };
  return addGameFields(aBoxScore(game, rows), detailFields, fields);
}
