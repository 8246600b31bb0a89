import fc from 'fast-check';
import omit from 'lodash/omit';
import { clockSeconds } from '@league/clock';
import { seekToClock } from '@league/spoilers/cursor';
import { rewindGame } from '@league/spoilers/rewind';
import { anyDivergingGames } from '@test/fixtures/divergingGames';
import { buildLiveGame, buildPlays, OPENING_PLAYS } from '@test/fixtures/fullGame';
import { GAME_STATS } from '@test/fixtures/gameStats';
import { aFinalGame } from '@test/fixtures/model';
import { describeRecorded, recordedPath } from '@test/fixtures/recorded';
import { readRecordedGame } from '@test/fixtures/recordedGames';

function rewindTo(stats, period, clock, game = aFinalGame()) {
  return rewindGame({ ...stats, game }, seekToClock(stats.plays, { period, clock }).seq);
}

const { stats: STATS } = buildLiveGame(
  buildPlays(...OPENING_PLAYS, 'Q2 0:00 period', 'Q3 9:00 layup 201'),
);

test('a Final is live with the score and quarters of its cursor', () => {
  expect(rewindTo(STATS, 2, '11:20').game).toMatchObject({
    status: 'Live',
    period: 2,
    clock: '11:30',
    awayScore: 7,
    homeScore: 2,
    periodScores: { away: [5, 2], home: [2, 0] },
  });
});

test('a playoff Final loses the series score that counts it', () => {
  const game = aFinalGame({ id: 42600301, seriesWins: { away: 1, home: 0 } });
  expect(rewindTo(STATS, 2, '11:20', game).game.seriesWins).toBeUndefined();
});

test('the end of the second quarter is half-time', () => {
  expect(rewindTo(STATS, 2, '0:00').game.status).toBe('Halftime');
});

test('lines with no starters are not rebuilt', () => {
  const lines = STATS.lines.map((line) => ({ ...line, starter: false }));
  const rewound = rewindTo({ ...STATS, lines }, 2, '11:20');
  expect(rewound.lines).toEqual([]);
  expect(rewound.teamStats).toBeUndefined();
});

test('a badge appears at the play that earns it', () => {
  const lines = [
    ...Array(5).fill('Q1 9:00 layup 101'),
    ...Array(9).fill('Q1 8:00 rebound 101'),
    'Q1 7:00 rebound 101',
  ];
  const { stats } = buildLiveGame(buildPlays(...lines));
  expect(rewindTo(stats, 1, '8:00').badges).toEqual([]);
  expect(rewindTo(stats, 1, '7:00').badges).toMatchObject([
    { playerId: 101, kind: 'DoubleDouble' },
  ]);
});

test('plays that have only text give a score with no box score', () => {
  expect(rewindTo(GAME_STATS, 1, '0:00')).toMatchObject({
    game: { awayScore: 2 },
    lines: [],
    badges: [],
  });
});

test('two games with the same plays up to the cursor are equal there', () => {
  fc.assert(
    fc.property(anyDivergingGames, ({ seq, games }) => {
      const [first, second] = games.map(({ game, stats }) => rewindGame({ ...stats, game }, seq));
      expect(first).toEqual(second);
    }),
    { seed: 15, numRuns: 200 },
  );
});

describeRecorded("at the cursor of the real Q2 files, against the league's box score", () => {
  function readLinePairs() {
    const { game, ...stats } = readRecordedGame(
      recordedPath('mid-game', 'boxscore_0042300402_q2.json'),
    );
    const { lines } = rewindTo(stats, 2, stats.plays.at(-1).clock, game);
    return stats.lines.map((expected) => [
      lines.find(({ playerId }) => playerId === expected.playerId),
      expected,
    ]);
  }

  test('the lines differ only in the steal that the two files credit differently', () => {
    const differences = readLinePairs().flatMap(([actual, expected]) =>
      Object.keys(omit(actual, 'min'))
        .filter((key) => actual[key] !== expected[key])
        .map((key) => [key, actual[key] - expected[key]]),
    );
    expect(differences).toEqual([
      ['stl', 1],
      ['stl', -1],
    ]);
  });

  test('minutes are within 5 seconds', () => {
    const errors = readLinePairs().map(([actual, expected]) =>
      Math.abs(clockSeconds(actual.min) - clockSeconds(expected.min)),
    );
    expect(Math.max(...errors)).toBeLessThanOrEqual(5);
  });
});
