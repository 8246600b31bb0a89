import fc from 'fast-check';
import { isClutch, isInClutchTime, swingsOf } from '@league/clutch';
import { buildPlayLog, getPlayEntries, PLAY_FILTERS } from '@league/playLog';
import { aLiveGame } from '@test/fixtures/model';
import { anyPoints, playsOf, playsScoring } from '@test/fixtures/plays';

const logged = (plays, filter) => getPlayEntries(aLiveGame(), plays, filter).reverse();

test.each([
  ['the first basket', ['Q1 11:40 2-0'], null],
  ['an early tie', ['Q1 11:40 2-0', 'Q1 11:20 2-2'], 'Tie'],
  ['an early change of leader', ['Q1 11:40 2-0', 'Q1 11:20 2-3'], 'Lead change'],
  ['home, tie, home', ['Q1 11:40 0-2', 'Q1 11:20 2-2', 'Q1 11:00 2-4'], null],
  ['home, tie, away', ['Q1 11:40 0-2', 'Q1 11:20 2-2', 'Q1 11:00 4-2'], 'Lead change'],
  ['a close basket at 5:01', ['Q4 5:20 90-87', 'Q4 5:01 92-87'], null],
  ['a basket at 5:00 from five up', ['Q4 5:20 90-85', 'Q4 5:00 93-85'], 'Clutch'],
  ['a late basket from six down', ['Q4 2:20 90-84', 'Q4 2:00 90-87'], null],
  ['a late miss', ['Q4 2:20 90-87', 'Q4 2:00 90-87'], null],
  ['a miss at a tie', ['Q4 2:20 90-90', 'Q4 2:00 90-90'], null],
  ['a late free throw', ['Q4 2:20 90-87', 'Q4 2:00 90-88'], 'Clutch'],
  ['a late tie', ['Q4 2:20 90-87', 'Q4 0:00 90-90'], 'Clutch'],
  ['a close basket late in the third', ['Q3 1:20 70-67', 'Q3 1:00 72-67'], null],
  ['a close basket in a second overtime', ['OT1 0:10 99-99', 'OT2 4:48 101-99'], 'Clutch'],
])('%s (%j) has the highlight %s', (_, lines, highlight) => {
  const [latest] = logged(playsOf(...lines), 'All');
  expect(latest).toMatchObject({ highlight, play: { isClutch: highlight !== null } });
});

test('a play that scores nothing is never clutch', () => {
  fc.assert(
    fc.property(anyPoints, (points) => {
      const late = playsScoring(points).map((play) => ({ ...play, period: 5, clock: '1:00' }));
      return swingsOf(late).every((swing, index) => points[index] !== 0 || !isClutch(swing));
    }),
    { seed: 2 },
  );
});

test('neither later plays nor which team is at home change a swing', () => {
  fc.assert(
    fc.property(anyPoints, fc.nat(400), (points, count) => {
      const mirrored = points.slice(0, count).map((scored) => -scored);
      const whole = swingsOf(playsScoring(points));
      expect(swingsOf(playsScoring(mirrored))).toEqual(whole.slice(0, count));
    }),
    { seed: 2 },
  );
});

describe('the log', () => {
  const plays = playsOf('Q1 9:00 2-0', 'Q1 8:00 2-2', 'Q2 7:00 2-2', 'OT1 4:00 4-2');
  const outline = (filter) =>
    buildPlayLog(getPlayEntries(aLiveGame(), plays, filter)).map((entry) =>
      entry.kind === 'play' ? entry.play.text : entry.period,
    );

  test('runs newest first, under the periods that have a play to show', () => {
    expect(outline('All')).toEqual([5, 'Play 4', 2, 'Play 3', 1, 'Play 2', 'Play 1']);
    expect(outline('Scoring')).toEqual([5, 'Play 4', 1, 'Play 2', 'Play 1']);
    expect(outline('Clutch')).toEqual([5, 'Play 4', 1, 'Play 2']);
  });

  test('holds exactly the plays that its filter names', () => {
    fc.assert(
      fc.property(anyPoints, (points) => {
        const all = playsScoring(points);
        const kept = PLAY_FILTERS.map((filter) =>
          logged(all, filter)
            .map(({ play }) => play)
            .reverse(),
        );
        expect(kept).toEqual([
          all,
          all.filter((_, index) => points[index] !== 0),
          all.filter((play) => play.isClutch),
        ]);
      }),
      { seed: 2 },
    );
  });
});

test.each([
  ['Live', 4, '5:00', 5, true],
  ['Live', 4, '5:00', -5, true],
  ['Live', 4, '5:01', 0, false],
  ['Live', 4, '2:00', 6, false],
  ['Live', 3, '1:00', 0, false],
  ['Live', 6, '5:00', 0, true],
  ['Live', 4, '0:00.4', 3, true],
  ['Live', 4, '0:00', 3, false],
  ['Live', 4, '0:00', 0, true],
  ['Final', 4, '', 1, false],
  ['Postponed', 4, '', 0, false],
] as const)(
  '%s in period %d at "%s" with a margin of %d is clutch time: %s',
  (status, period, clock, margin, expected) => {
    const game = aLiveGame({ status, period, clock, awayScore: 90, homeScore: 90 + margin });
    expect(isInClutchTime(game)).toBe(expected);
  },
);
