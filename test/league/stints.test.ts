import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { elapsedSeconds, formatClock } from '@league/clock';
import { getOtherSide, SIDES } from '@league/game';
import { getLineupSpans } from '@league/lineups';
import { canDeriveLineups, getPlayerStints, getStintTimes, getUnits } from '@league/stints';
import { aLiveGame, aPlay, BOS, NYK } from '@test/fixtures/model';
import { describeRecorded, recordedPath } from '@test/fixtures/recorded';
import { readRecordedGame, readRecordedGames } from '@test/fixtures/recordedGames';

const ROSTER = [
  ...range(1, 10).map((playerId) => ({ playerId, teamId: BOS, starter: playerId <= 5 })),
  ...range(21, 26).map((playerId) => ({ playerId, teamId: NYK, starter: true })),
];

/** `seconds` is the game time since the tip, within regulation. */
function createPlay(seconds: number, fields = {}) {
  const time = { period: Math.floor(seconds / 720) + 1, clock: formatClock(720 - (seconds % 720)) };
  return aPlay({ ...time, type: 'rebound', ...fields });
}

/** Negative `points` are the Knicks'. */
function createBasket(seconds: number, points: number) {
  const shot = { made: true, points: Math.abs(points) };
  return createPlay(seconds, { type: `${shot.points}pt`, teamId: points > 0 ? BOS : NYK, shot });
}

function createSubstitution(seconds: number, outPlayerId: number, inPlayerId: number) {
  return [
    createPlay(seconds, { type: 'substitution', subType: 'out', playerId: outPlayerId }),
    createPlay(seconds, { type: 'substitution', subType: 'in', playerId: inPlayerId }),
  ];
}

const getSpans = (plays) => getLineupSpans(BOS, ROSTER, plays);

const PLAYS = [
  createBasket(30, 2),
  ...createSubstitution(100, 1, 7),
  ...createSubstitution(100, 2, 6),
  createBasket(200, -3),
  ...createSubstitution(800, 6, 2),
  ...createSubstitution(800, 7, 1),
  createBasket(850, 3),
];

describe('canDeriveLineups', () => {
  test('accepts typed plays with five starters a team', () => {
    expect(canDeriveLineups(aLiveGame(), ROSTER, PLAYS)).toBe(true);
  });

  test.each([
    ['plays with only text', ROSTER, [aPlay()]],
    ['no plays', ROSTER, []],
    ['four starters', ROSTER.slice(0, -1), PLAYS],
    ['six starters', [...ROSTER, { playerId: 26, teamId: NYK, starter: true }], PLAYS],
  ])('rejects %s', (_, roster, plays) => {
    expect(canDeriveLineups(aLiveGame(), roster, plays)).toBe(false);
  });
});

describe('getPlayerStints', () => {
  const players = getPlayerStints(getSpans(PLAYS));

  test('lists players in order of first appearance', () => {
    expect(players.map(({ playerId }) => playerId)).toEqual([1, 2, 3, 4, 5, 7, 6]);
  });

  test('starts a new stint when a player returns', () => {
    expect(players[0]).toEqual({
      playerId: 1,
      seconds: 150,
      plusMinus: 5,
      stints: [
        { startSeconds: 0, endSeconds: 100, plusMinus: 2 },
        { startSeconds: 800, endSeconds: 850, plusMinus: 3 },
      ],
    });
  });

  test("continues a stint through teammates' substitutions", () => {
    expect(players[2].stints).toEqual([{ startSeconds: 0, endSeconds: 850, plusMinus: 2 }]);
  });
});

describe('getUnits', () => {
  test('totals the units that played, most seconds first', () => {
    expect(getUnits(getSpans(PLAYS))).toEqual([
      { playerIds: [3, 4, 5, 7, 6], seconds: 700, plusMinus: -3, isLatest: false },
      { playerIds: [1, 2, 3, 4, 5], seconds: 150, plusMinus: 5, isLatest: true },
    ]);
  });

  test('keeps a unit that scored with no time elapsed', () => {
    const plays = [...createSubstitution(100, 1, 6), createBasket(100, 2)];
    expect(getUnits(getSpans(plays))[1]).toMatchObject({ seconds: 0, plusMinus: 2 });
  });

  test('leaves out the time after a substitution that names no replacement', () => {
    const [exit] = createSubstitution(100, 1, 6);
    expect(getUnits(getSpans([exit, createBasket(200, 2)]))).toMatchObject([
      { playerIds: [1, 2, 3, 4, 5], seconds: 100, plusMinus: 0 },
    ]);
  });
});

test.each([
  [0, 100, '1 12:00', '1 10:20'],
  [720, 1440, '2 12:00', '2 0:00'],
  [2877.4, 3177.9, '4 0:02.6', '5 0:02.1'],
  [2880, 2880, '4 0:00', '4 0:00'],
])('getStintTimes reads %d to %d as %s to %s', (startSeconds, endSeconds, ...expected) => {
  const { start, end } = getStintTimes({ startSeconds, endSeconds, plusMinus: 0 });
  expect([start, end].map(({ period, clock }) => `${period} ${clock}`)).toEqual(expected);
});

describe('in any game', () => {
  const anyEvents = fc.array(
    fc.record({
      duration: fc.constantFrom(0, 0, 5, 24),
      points: fc.constantFrom(-3, -2, 0, 0, 2, 3),
      courtIndex: fc.nat(4),
      benchIndex: fc.nat(3),
    }),
    { maxLength: 100, size: 'max' },
  );

  /** An event with no `points` is a substitution. */
  function createPlays(events) {
    const [court, bench] = [range(1, 6), range(6, 10)];
    let seconds = 0;
    return events.flatMap(({ duration, points, courtIndex, benchIndex }) => {
      seconds += duration;
      if (points !== 0) return [createBasket(seconds, points)];
      [court[courtIndex], bench[benchIndex]] = [bench[benchIndex], court[courtIndex]];
      return createSubstitution(seconds, bench[benchIndex], court[courtIndex]);
    });
  }

  function assertProperty(check) {
    const property = fc.property(anyEvents, (events) =>
      check(getSpans(createPlays(events)), events),
    );
    fc.assert(property, { seed: 5 });
  }

  test('units add up to the time played', () => {
    assertProperty((spans, events) => {
      expect(sumBy(getUnits(spans), 'seconds')).toBe(sumBy(events, 'duration'));
    });
  });

  test('units add up to the margin', () => {
    assertProperty((spans, events) => {
      expect(sumBy(getUnits(spans), 'plusMinus')).toBe(sumBy(events, 'points'));
    });
  });

  test("a player's totals equal those of his units", () => {
    assertProperty((spans) => {
      for (const player of getPlayerStints(spans)) {
        const units = getUnits(spans).filter(({ playerIds }) =>
          playerIds.includes(player.playerId),
        );
        expect(player).toMatchObject({
          seconds: sumBy(units, 'seconds'),
          plusMinus: sumBy(units, 'plusMinus'),
        });
      }
    });
  });

  test('five stints cover the moment before each substitution', () => {
    assertProperty((spans) => {
      const stints = getPlayerStints(spans).flatMap((player) => player.stints);
      for (const { endSeconds: seconds } of spans.filter((span) => span.endSeconds > 0)) {
        const covering = stints.filter(
          (stint) => stint.startSeconds < seconds && seconds <= stint.endSeconds,
        );
        expect(covering).toHaveLength(5);
      }
    });
  });
});

describeRecorded('in every recorded game', () => {
  let teams;
  beforeAll(() => {
    teams = readRecordedGames().flatMap(({ game, lines, plays }) =>
      SIDES.map((side) => ({
        game,
        side,
        units: getUnits(getLineupSpans(game[`${side}TeamId`], lines, plays)),
      })),
    );
    expect(teams.length).toBeGreaterThanOrEqual(88);
  });

  test("units add up to the game's length", () => {
    for (const { game, units } of teams) {
      const expected = elapsedSeconds({ period: game.period, clock: '0:00' });
      expect(sumBy(units, 'seconds')).toBeCloseTo(expected, 6);
    }
  });

  test('units add up to the final margin', () => {
    for (const { game, side, units } of teams) {
      const expected = game[`${side}Score`] - game[`${getOtherSide(side)}Score`];
      expect(sumBy(units, 'plusMinus')).toBe(expected);
    }
  });
});

describeRecorded("against the league's stints for 0022300001", () => {
  const sortStints = (stints) => sortBy(stints, 'playerId', 'startSeconds', 'endSeconds');
  let lines, actual, expected;

  beforeAll(() => {
    const recorded = readRecordedGame(recordedPath('more-games', 'boxscore_0022300001.json'));
    lines = recorded.lines;
    const players = SIDES.flatMap((side) =>
      getPlayerStints(getLineupSpans(recorded.game[`${side}TeamId`], lines, recorded.plays)),
    );
    actual = sortStints(
      players.flatMap(({ playerId, stints }) => stints.map((stint) => ({ playerId, ...stint }))),
    );

    const keyPath = recordedPath('answer-keys', 'gamerotation_0022300001.json');
    const { resultSets } = JSON.parse(readFileSync(keyPath, 'utf8'));
    expected = sortStints(
      resultSets.flatMap(({ headers, rowSet }) =>
        rowSet.map((row) => ({
          playerId: row[headers.indexOf('PERSON_ID')],
          startSeconds: row[headers.indexOf('IN_TIME_REAL')] / 10,
          endSeconds: row[headers.indexOf('OUT_TIME_REAL')] / 10,
          plusMinus: row[headers.indexOf('PT_DIFF')],
        })),
      ),
    );
    expect(expected).toHaveLength(77);
  });

  test('every stint has the same times, to a tenth of a second', () => {
    const getTimes = (stint) => omit(stint, 'plusMinus');
    expect(actual.map(getTimes)).toEqual(expected.map(getTimes));
  });

  test("plus-minus differs only in one stint, where the league's stints contradict its box score", () => {
    const contradictedLines = lines.filter(({ playerId, plusMinus }) => {
      const playerStints = expected.filter((stint) => stint.playerId === playerId);
      return sumBy(playerStints, 'plusMinus') !== plusMinus;
    });
    expect(contradictedLines).toHaveLength(1);
    expect(differenceWith(actual, expected, isEqual)).toMatchObject([
      { playerId: contradictedLines[0].playerId },
    ]);
  });
});
