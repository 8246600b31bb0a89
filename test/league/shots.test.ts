import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sumBy from 'lodash/sumBy';
import {
  countShots,
  countThrees,
  countZoneShots,
  filterShots,
  getListedZones,
  getShotPeriods,
  getShotPlays,
  getShotZone,
  normalizeShotFilter,
} from '@league/shots';
import { convertAction, leagueAction } from '@server/feed/actions';
import { aPlay, BOS, NYK } from '@test/fixtures/model';
import { describeRecorded } from '@test/fixtures/recorded';
import { findRecordedGameDirectories, readRecordedGames } from '@test/fixtures/recordedGames';

const LAYUP = { made: true, points: 2, x: 5, y: 10 };
const SHOTS = [
  aPlay({ seq: 1, period: 1, teamId: BOS, playerId: 101, shot: LAYUP }),
  aPlay({ seq: 2, period: 1, teamId: NYK, playerId: 201, shot: { ...LAYUP, made: false } }),
  aPlay({ seq: 3, period: 3, teamId: BOS, playerId: 102, shot: { made: true, points: 3 } }),
  aPlay({
    seq: 4,
    period: 3,
    teamId: BOS,
    playerId: 101,
    shot: { made: false, points: 3, x: 0, y: 600 },
  }),
];

describe('getShotZone', () => {
  test.each([
    [2, 0, 0, 'restrictedArea'],
    [2, 0, 44, 'restrictedArea'],
    [2, 0, 45, 'paint'],
    [2, -80, 138, 'paint'],
    [2, -81, 100, 'midRange'],
    [2, 0, 139, 'midRange'],
    [3, -230, 89, 'leftCorner'],
    [3, 230, -20, 'rightCorner'],
    [3, 230, 90, 'aboveBreak'],
    [3, 0, 417, 'aboveBreak'],
    [3, 0, 418, 'backcourt'],
    [2, undefined, undefined, 'unlocatedTwo'],
    [3, 230, undefined, 'unlocatedThree'],
  ])('puts a %i at (%s, %s) in %s', (points, x, y, expected) => {
    expect(getShotZone({ made: true, points, x, y })).toBe(expected);
  });

  test('keeps a two from beyond the arc among the twos', () => {
    expect(getShotZone({ made: true, points: 2, x: 0, y: 245 })).toBe('midRange');
  });

  test('keeps a three from inside the arc among the threes', () => {
    expect(getShotZone({ made: true, points: 3, x: 0, y: 230 })).toBe('aboveBreak');
  });
});

test('getShotPlays leaves out free throws', () => {
  expect(getShotPlays([aPlay({ freeThrowMade: true }), ...SHOTS])).toEqual(SHOTS);
});

test.each([
  [{}, [1, 2, 3, 4]],
  [{ teamId: BOS }, [1, 3, 4]],
  [{ playerId: 101 }, [1, 4]],
  [{ period: 1 }, [1, 2]],
  [{ teamId: BOS, playerId: 101, period: 3 }, [4]],
  [{ teamId: NYK, period: 3 }, []],
])('filterShots with %j keeps %j', (filter, expected) => {
  expect(filterShots(SHOTS, filter).map(({ seq }) => seq)).toEqual(expected);
});

describe('normalizeShotFilter', () => {
  test('keeps a combination that matches no shot', () => {
    const filter = { teamId: NYK, playerId: 201, period: 3 };
    expect(normalizeShotFilter(SHOTS, filter)).toEqual(filter);
  });

  test('removes a player with no shot', () => {
    expect(normalizeShotFilter(SHOTS, { teamId: BOS, playerId: 103 })).toEqual({ teamId: BOS });
  });

  test('removes a period with no shot', () => {
    expect(normalizeShotFilter(SHOTS, { playerId: 101, period: 4 })).toEqual({ playerId: 101 });
  });
});

test('getShotPeriods skips a period with no shot', () => {
  expect(getShotPeriods(SHOTS)).toEqual([1, 3]);
});

describe('getListedZones', () => {
  test('lists the six zones of the half court without any shot', () => {
    expect(getListedZones([])).toEqual([
      'restrictedArea',
      'paint',
      'midRange',
      'leftCorner',
      'rightCorner',
      'aboveBreak',
    ]);
  });

  test.each(['backcourt', 'unlocatedThree'])('adds %s once it has a shot', (zone) => {
    expect(getListedZones(SHOTS)).toContain(zone);
  });
});

test('countShots includes shots from outside the half court', () => {
  expect(countShots(SHOTS)).toEqual({ made: 2, attempted: 4 });
});

test('countZoneShots counts one zone', () => {
  expect(countZoneShots(SHOTS, 'restrictedArea')).toEqual({ made: 1, attempted: 2 });
});

describeRecorded('in every recorded game', () => {
  let players;
  beforeAll(() => {
    players = readRecordedGames().flatMap(({ lines, plays }) =>
      lines.map((line) => ({
        line,
        shots: filterShots(getShotPlays(plays), { playerId: line.playerId }),
      })),
    );
    expect(players.length).toBeGreaterThan(1000);
  });

  test("each player's zones add up to his field goals", () => {
    for (const { line, shots } of players) {
      const counts = getListedZones(shots).map((zone) => countZoneShots(shots, zone));
      expect(line).toMatchObject({ fgm: sumBy(counts, 'made'), fga: sumBy(counts, 'attempted') });
    }
  });

  test("each player's threes equal his line", () => {
    for (const { line, shots } of players) {
      expect(countThrees(shots)).toEqual({ made: line.tpm, attempted: line.tpa });
    }
  });
});

describeRecorded("against the league's own areas", () => {
  const ZONE_BY_AREA = {
    'Restricted Area': 'restrictedArea',
    'In The Paint (Non-RA)': 'paint',
    'Mid-Range': 'midRange',
    'Left Corner 3': 'leftCorner',
    'Right Corner 3': 'rightCorner',
    'Above the Break 3': 'aboveBreak',
  };

  function readActions(directory: string) {
    return readdirSync(directory)
      .filter((name) => name.startsWith('playbyplay_'))
      .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).game.actions);
  }

  let shots;
  beforeAll(() => {
    shots = findRecordedGameDirectories()
      .flatMap(readActions)
      .filter(({ isFieldGoal, area }) => isFieldGoal && area)
      .map((action) => ({
        ...convertAction(leagueAction.parse(action), []).shot,
        area: action.area,
        areaDetail: action.areaDetail,
      }))
      // The files have no backcourt area, and call many tip-ins at (0, 0) `Mid-Range`.
      .filter((shot) => getShotZone(shot) !== 'backcourt' && (shot.x !== 0 || shot.y !== 0));
  });

  test.each(Object.entries(ZONE_BY_AREA))(
    'over 98 in 100 shots from %s are in %s',
    (area, zone) => {
      const areaShots = shots.filter((shot) => shot.area === area);
      const matching = areaShots.filter((shot) => getShotZone(shot) === zone);
      expect(matching.length / areaShots.length).toBeGreaterThan(0.98);
    },
  );

  test.each([
    ['Left', -1],
    ['Right', 1],
  ])('every shot on the %s has an x of sign %i', (side, expected) => {
    const sideShots = shots.filter(({ areaDetail }) => areaDetail.endsWith(side));
    expect(new Set(sideShots.map(({ x }) => Math.sign(x)))).toEqual(new Set([expected]));
  });
});
