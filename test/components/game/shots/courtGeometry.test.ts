import { findNearestMark, getShotMarks, MARK_RADIUS } from '@/components/game/shots/courtGeometry';
import { COURT } from '@league/shots';
import { aPlay } from '@test/fixtures/model';

const createShot = (x?: number, y?: number) => aPlay({ shot: { made: true, points: 3, x, y } });

describe('getShotMarks', () => {
  test("keeps a shot's coordinates", () => {
    expect(getShotMarks([createShot(-230, 40)])).toMatchObject([{ x: -230, y: 40 }]);
  });

  test('moves a backcourt shot to the midcourt line', () => {
    expect(getShotMarks([createShot(20, 700)])).toMatchObject([
      { x: 20, y: COURT.midcourtY - MARK_RADIUS },
    ]);
  });

  test('skips a shot with no coordinates', () => {
    expect(getShotMarks([createShot()])).toEqual([]);
  });
});

describe('findNearestMark', () => {
  // At this width, the basket is at (125, 26.25) and one point is two court units.
  const CHART_WIDTH = 250;
  const marks = getShotMarks([createShot(0, 0), createShot(30, 0)]);

  test('returns the closest of the marks in range', () => {
    expect(findNearestMark(marks, { x: 135, y: 26 }, CHART_WIDTH, 22)).toBe(marks[1]);
  });

  test('returns undefined if no mark is in range', () => {
    expect(findNearestMark(marks, { x: 125, y: 49 }, CHART_WIDTH, 22)).toBeUndefined();
  });
});
