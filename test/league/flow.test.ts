import fc from 'fast-check';
import { plotFlow } from '@/components/game/flow/plot';
import { flowOf } from '@league/flow';
import { playByPlayFile } from '@server/feed/playByPlay';
import { aPlayByPlay } from '@test/fixtures/leagueFiles';
import { anyPoints, playsOf, playsScoring } from '@test/fixtures/plays';

test('spans overtime, and finds the largest lead there', () => {
  const flow = flowOf(playsOf('Q2 3:00 50-44', 'Q4 0:02 100-100', 'OT1 0:00 111-102'));
  expect(flow).toMatchObject({
    totalSeconds: 53 * 60,
    largestLeads: { away: { margin: -9, seconds: 53 * 60 }, home: undefined },
    leadChanges: [],
    timesTied: 1,
  });
});

test('a live game is drawn as far as its last play, on an axis of 48 minutes', () => {
  const flow = flowOf(playsOf('Q1 11:00 2-0', 'Q2 10:00 2-0'));
  expect(flow).toMatchObject({ totalSeconds: 48 * 60, playedSeconds: 14 * 60 });
});

test('a stale score on a rebound makes no spike, lead change or highlight', () => {
  const file = JSON.parse(aPlayByPlay(playsOf('Q1 6:00 12-9', 'Q1 5:50 3-4', 'Q1 5:40 14-9')));
  Object.assign(file.game.actions[1], { actionType: 'rebound', shotResult: undefined });
  const { plays } = playByPlayFile.parse(file);

  expect(flowOf(plays)).toMatchObject({
    points: [{ margin: -3 }, { margin: -5 }],
    leadChanges: [],
  });
  expect(plays.filter((play) => play.isClutch)).toEqual([]);
});

test('time put back on the clock does not turn the chart around', () => {
  const { points } = flowOf(playsOf('Q1 6:00 2-0', 'Q1 6:04 3-0'));
  expect(points.map(({ seconds }) => seconds)).toEqual([360, 360]);
});

test('lead changes, ties and largest leads follow from the running margin', () => {
  fc.assert(
    fc.property(anyPoints, (points) => {
      let margin = 0;
      const margins = points.filter(Boolean).map((scored) => (margin += scored));
      const leaders = margins.filter(Boolean).map(Math.sign);
      const { leadChanges, timesTied, largestLeads } = flowOf(playsScoring(points));

      expect(leadChanges).toHaveLength(
        leaders.filter((sign, at) => sign === -leaders[at - 1]).length,
      );
      expect(timesTied).toBe(margins.length - leaders.length);
      expect(largestLeads.home?.margin ?? 0).toBe(Math.max(0, ...margins));
      expect(largestLeads.away?.margin ?? 0).toBe(Math.min(0, ...margins));
    }),
    { seed: 3 },
  );
});

test('every point falls inside the chart, with away leads above the line', () => {
  fc.assert(
    fc.property(anyPoints, fc.integer({ min: 296, max: 496 }), (points, width) => {
      const flow = flowOf(playsScoring(points));
      const layout = { width, height: 250, upperSide: 'away', headroom: 1.2 };
      const { x, y, left, right, top, bottom, area } = plotFlow(flow, layout);
      expect(area).not.toMatch(/NaN|Infinity/);
      expect(y(-1)).toBeLessThan(y(0));
      return flow.points.every(
        ({ seconds, margin }) =>
          x(seconds) >= left && x(seconds) <= right && y(margin) > top && y(margin) < bottom,
      );
    }),
    { seed: 3, examples: [[[], 296]] },
  );
});
