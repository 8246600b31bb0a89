import { boxScoreFile } from '@server/feed/boxScore';
import { aFinalGame, aGame, aLiveGame } from '@test/fixtures/model';
import { buildDetailedBoxScore, TEAM_STATS } from '@test/importer/detailedSamples';

const parseBoxScore = (game = aLiveGame(), fields = {}) =>
  boxScoreFile.parse(JSON.parse(buildDetailedBoxScore(game, fields)));

const parseDetails = (fields: object) => parseBoxScore(aLiveGame(), fields).details;

it('marks no player as on court in a final box score', () => {
  const { lines } = parseBoxScore(aFinalGame());
  expect(lines.map(({ onCourt }) => onCourt)).toEqual([false, false, false]);
});

it.each([aGame(), aFinalGame()])('has no situation for a $status game', (game) => {
  expect(parseBoxScore(game).details.situation).toBeUndefined();
});

it('has no team stats before the tip', () => {
  expect(parseBoxScore(aGame()).details.teamStats).toBeUndefined();
});

it.each([
  ['attendance', { attendance: 0 }],
  ['attendance', { attendance: 'sold out' }],
  ['situation', { homeTeam: { inBonus: null } }],
  ['teamStats', { homeTeam: { statistics: { assists: -1 } } }],
])('omits %s for %j', (field, fields) => {
  expect(parseDetails(fields)[field]).toBeUndefined();
});

it('keeps the other team stats if an optional one is invalid', () => {
  const { teamStats } = parseDetails({ awayTeam: { statistics: { benchPoints: null } } });
  expect(teamStats?.away).toEqual({ ...TEAM_STATS, benchPts: undefined });
});

describe('officials', () => {
  const crewChief = { name: 'Ada Whistler', assignment: 'OFFICIAL1' };

  it('start with the crew chief', () => {
    const officials = [{ name: 'Bo Lane', assignment: 'OFFICIAL2' }, crewChief];
    expect(parseDetails({ officials }).officials).toEqual(['Ada Whistler', 'Bo Lane']);
  });

  it('exclude the alternate', () => {
    const officials = [crewChief, { name: 'Bo Lane', assignment: 'ALTERNATE' }];
    expect(parseDetails({ officials }).officials).toEqual(['Ada Whistler']);
  });
});

describe('inactiveReason', () => {
  const parseReason = (player: object) =>
    parseBoxScore(aLiveGame(), { awayTeam: { players: [{ played: '0', ...player }] } }).lines[0]
      .inactiveReason;

  it.each([
    ['INACTIVE', 'INACTIVE_INJURY', 'Left Great Toe; Sprain ', 'Left Great Toe; Sprain'],
    ['INACTIVE', 'INACTIVE_INJURY', 'N/a; Illness', 'Illness'],
    ['INACTIVE', 'INACTIVE_INJURY', 'N/A', 'Injury'],
    ['INACTIVE', 'INACTIVE_CONCUSSION_PROTOCOL ', undefined, 'Concussion protocol'],
    ['INACTIVE', 'INACTIVE_GLEAGUE_TWOWAY', undefined, 'G League (two-way)'],
    ['INACTIVE', 'INACTIVE_COACH', undefined, "Coach's decision"],
    ['INACTIVE', 'INACTIVE_JURY_DUTY', undefined, 'Jury duty'],
    ['INACTIVE', 'INACTIVE_GLEAGUE_RECALL', undefined, 'G League recall'],
    ['INACTIVE', undefined, undefined, 'Inactive'],
    ['ACTIVE', 'DND_LEAGUE_SUSPENSION', undefined, 'League suspension'],
    ['ACTIVE', 'NWT_NOT_WITH_TEAM', undefined, 'Not with team'],
    ['ACTIVE', 'DNP_COACH', undefined, null],
    ['ACTIVE', undefined, undefined, null],
  ])('of %s, %j, %j is %j', (status, notPlayingReason, notPlayingDescription, expected) => {
    expect(parseReason({ status, notPlayingReason, notPlayingDescription })).toBe(expected);
  });

  it('is null for a player who played despite a reason', () => {
    expect(parseReason({ played: '1', notPlayingReason: 'DNP_INJURY' })).toBeNull();
  });
});
