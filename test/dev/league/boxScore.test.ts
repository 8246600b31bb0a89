import { readFileSync } from 'node:fs';
import omit from 'lodash/omit';
import times from 'lodash/times';
import { buildBox } from '@dev/league/boxScore';
import { formatDuration, parseDuration } from '@dev/league/feed';
import { readRecordedGames } from '@dev/league/recordings';
import { simulateSeason } from '@dev/league/simulator/season';
import { clockSeconds } from '@league/clock';
import { TIP } from '@test/fixtures/model';
import { describeRecorded, recordedPath } from '@test/fixtures/recorded';

const TEAM_KEYS = ['awayTeam', 'homeTeam'];

const [{ box: finalBox }] = simulateSeason(1, Date.parse(TIP));
const { awayTeam, homeTeam } = finalBox;

const createTime = (period, clock) => ({ period, clock: formatDuration(clockSeconds(clock)) });

function createAction({ teamId }, actionType, fields = {}) {
  return { ...createTime(1, '10:30'), teamId, personId: 0, actionType, ...fields };
}

describe('a pre-game box score', () => {
  const box = buildBox(finalBox, []);

  it('has none of the final statistics', () => {
    expect(box).toMatchObject({
      gameStatus: 1,
      period: 0,
      attendance: 0,
      homeTeam: { score: 0, inBonus: '0', statistics: { points: 0, reboundsTotal: 0 } },
    });
    expect(box.homeTeam.players[0]).toMatchObject({
      played: '0',
      statistics: { points: 0, minutes: 'PT00M00.00S' },
    });
  });

  it('has the starters on court', () => {
    const { players } = box.homeTeam;
    expect(players.map(({ oncourt }) => oncourt)).toEqual(players.map(({ starter }) => starter));
  });

  it.each([
    ['INACTIVE_INJURY', 'INACTIVE_INJURY'],
    ['DNP_INJURY', undefined],
  ])('gives the final reason %s as %s', (notPlayingReason, expected) => {
    const players = [{ ...homeTeam.players[0], notPlayingReason }];
    const sheet = { ...finalBox, homeTeam: { ...homeTeam, players } };
    expect(buildBox(sheet, []).homeTeam.players[0].notPlayingReason).toBe(expected);
  });
});

describe('a mid-game box score', () => {
  it('has a substitute on court instead of the starter', () => {
    const [starter, , , , , substitute] = homeTeam.players;
    const { players } = buildBox(finalBox, [
      createAction(homeTeam, 'substitution', { subType: 'out', personId: starter.personId }),
      createAction(homeTeam, 'substitution', { subType: 'in', personId: substitute.personId }),
    ]).homeTeam;
    expect(players[0]).toMatchObject({ oncourt: '0', statistics: { minutes: 'PT01M30.00S' } });
    expect(players[5]).toMatchObject({ oncourt: '1', played: '1' });
  });
});

describe('inBonus', () => {
  const createFouls = (count, period, clock, subType = 'personal') =>
    times(count, () => createAction(homeTeam, 'foul', { subType, ...createTime(period, clock) }));

  it.each([
    ['four fouls', '0', createFouls(4, 1, '5:00')],
    ['five fouls', '1', createFouls(5, 1, '5:00')],
    ['five offensive fouls', '0', createFouls(5, 1, '5:00', 'offensive')],
    ['five technical fouls', '0', createFouls(5, 1, '5:00', 'technical')],
    ['one foul in the last two minutes', '0', createFouls(1, 1, '1:00')],
    ['two fouls in the last two minutes', '1', createFouls(2, 1, '1:00')],
    ['four fouls in overtime', '1', createFouls(4, 5, '3:00')],
    ['a new period', '0', [...createFouls(5, 1, '5:00'), ...createFouls(1, 2, '11:00')]],
  ])('after %s is %s for the fouled team', (_, expected, actions) => {
    expect(buildBox(finalBox, actions)).toMatchObject({
      awayTeam: { inBonus: expected },
      homeTeam: { inBonus: '0' },
    });
  });
});

describe('timeoutsRemaining', () => {
  const tip = createAction(homeTeam, 'jumpball');
  const createTimeout = (team, period, clock, subType = 'full') =>
    createAction(team, 'timeout', { subType, ...createTime(period, clock) });

  it.each([
    ['at the tip', 7, []],
    ['after a timeout', 6, [createTimeout(homeTeam, 1, '6:00')]],
    ['after a successful challenge', 7, [createTimeout(homeTeam, 1, '6:00', 'challenge')]],
    ['in the fourth quarter', 4, [createTimeout(awayTeam, 4, '6:00')]],
    ['under 3:00, before the second mandatory timeout', 4, [createTimeout(awayTeam, 4, '2:50')]],
    [
      'under 3:00, after the second mandatory timeout',
      2,
      [createTimeout(awayTeam, 4, '6:00'), createTimeout(homeTeam, 4, '2:50')],
    ],
    ['in overtime', 2, [createTimeout(awayTeam, 5, '4:00')]],
  ])('%s is %i', (_, expected, actions) => {
    expect(buildBox(finalBox, [tip, ...actions]).homeTeam.timeoutsRemaining).toBe(expected);
  });
});

describeRecorded('a box score built from recorded actions', () => {
  const readMidGame = (name) =>
    JSON.parse(readFileSync(recordedPath(`mid-game/${name}.json`), 'utf8')).game;
  let finals;

  beforeAll(async () => {
    const games = await readRecordedGames(recordedPath('games'));
    finals = games.map(({ box, actions }) => ({ recorded: box, built: buildBox(box, actions) }));
  });

  function expectRecordedTeam(built, recorded) {
    // Serialization drops undefined fields.
    const { players, ...team } = JSON.parse(JSON.stringify(built));
    expect(recorded).toMatchObject(team);
    players.forEach(({ statistics: { minutes, ...statistics }, ...player }, index) => {
      const expected = recorded.players[index];
      expect(expected).toMatchObject({ ...player, statistics });
      // Action clocks are less precise than the league's minutes.
      const difference = parseDuration(minutes) - parseDuration(expected.statistics.minutes);
      expect(Math.abs(difference)).toBeLessThanOrEqual(3);
    });
  }

  it('equals all 44 final box scores, apart from timeouts', () => {
    expect(finals).toHaveLength(44);
    for (const { recorded, built } of finals) {
      expect(recorded).toMatchObject(omit(built, TEAM_KEYS));
      for (const key of TEAM_KEYS) {
        expectRecordedTeam(omit(built[key], 'timeoutsRemaining'), recorded[key]);
      }
    }
  });

  it('has the final timeouts of every game but one, where the league left four under 3:00', () => {
    const mismatches = finals.filter(({ recorded, built }) =>
      TEAM_KEYS.some((key) => built[key].timeoutsRemaining !== recorded[key].timeoutsRemaining),
    );
    expect(mismatches.map(({ recorded }) => recorded.gameId)).toEqual(['0022400748']);
  });

  it('equals the box score recorded in the second quarter', () => {
    const recorded = readMidGame('boxscore_0042300402_q2');
    const built = buildBox(recorded, readMidGame('playbyplay_0042300402_q2').actions);
    for (const key of TEAM_KEYS) {
      // The two recorded files credit one steal to different players.
      const players = built[key].players.map((player) => omit(player, 'statistics.steals'));
      expectRecordedTeam({ ...built[key], players }, recorded[key]);
    }
  });

  it('equals the box score recorded before the tip', () => {
    const recorded = readMidGame('boxscore_0022500775_pregame');
    const built = buildBox(recorded, []);
    for (const key of TEAM_KEYS) expectRecordedTeam(built[key], recorded[key]);
  });
});
