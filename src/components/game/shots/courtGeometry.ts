import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import { COURT, type ShotPlay } from '@league/shots';

// SVG units are shot coordinates. With the basket at the top, a shooter's right is the screen's.
const { sidelineX, baselineY, midcourtY, laneX, freeThrowY, cornerThreeX, cornerThreeY } = COURT;
const COURT_WIDTH = 2 * sidelineX;
const COURT_HEIGHT = midcourtY - baselineY;
const CIRCLE_RADIUS = 60;
const RIM_RADIUS = 7.5;
const BACKBOARD = { x: 30, y: -12.5 };

export const COURT_VIEW_BOX = `${-sidelineX} ${baselineY} ${COURT_WIDTH} ${COURT_HEIGHT}`;
export const COURT_ASPECT_RATIO = COURT_WIDTH / COURT_HEIGHT;
export const MARK_RADIUS = 7.5;

export interface Point {
  x: number;
  y: number;
}

export interface ShotMark extends Point {
  play: ShotPlay;
}

/** Returns one SVG path with a circle at each of `centres`. */
export function createCirclesPath(centres: readonly Point[], radius: number): string {
  const arc = `a${radius},${radius} 0 1 0`;
  return centres
    .map(({ x, y }) => `M${x - radius},${y}${arc} ${2 * radius},0${arc} ${-2 * radius},0Z`)
    .join('');
}

/** Returns an anticlockwise arc from the path's current point to `x`, `y`. */
function createArc(radius: number, x: number, y: number): string {
  return `A${radius},${radius} 0 0 0 ${x},${y}`;
}

export const LANE_PATH = `M${-laneX},${baselineY}V${freeThrowY}H${laneX}V${baselineY}`;

const threePointArc = createArc(COURT.threePointRadius, cornerThreeX, cornerThreeY);
export const MARKINGS_PATH = [
  `M${-cornerThreeX},${baselineY}V${cornerThreeY}${threePointArc}V${baselineY}`,
  `M${-COURT.restrictedRadius},0${createArc(COURT.restrictedRadius, COURT.restrictedRadius, 0)}`,
  `M${CIRCLE_RADIUS},${midcourtY}${createArc(CIRCLE_RADIUS, -CIRCLE_RADIUS, midcourtY)}`,
  `M${-BACKBOARD.x},${BACKBOARD.y}H${BACKBOARD.x}`,
  createCirclesPath([{ x: 0, y: freeThrowY }], CIRCLE_RADIUS),
  createCirclesPath([{ x: 0, y: 0 }], RIM_RADIUS),
].join('');

/** A shot with no coordinates has no mark. One from the backcourt is drawn at the midcourt line. */
export function getShotMarks(shots: readonly ShotPlay[]): ShotMark[] {
  return shots.flatMap((play) => {
    const { x, y } = play.shot;
    if (x === undefined || y === undefined) return [];
    return {
      play,
      x: clamp(x, -sidelineX + MARK_RADIUS, sidelineX - MARK_RADIUS),
      y: clamp(y, baselineY + MARK_RADIUS, midcourtY - MARK_RADIUS),
    };
  });
}

/** `touch`, `chartWidth` and `maxDistance` are in screen points, from the chart's top left. */
export function findNearestMark(
  marks: readonly ShotMark[],
  touch: Point,
  chartWidth: number,
  maxDistance: number,
): ShotMark | undefined {
  const scale = chartWidth / COURT_WIDTH;
  const getDistance = ({ x, y }: Point): number =>
    Math.hypot((x + sidelineX) * scale - touch.x, (y - baselineY) * scale - touch.y);
  return minBy(
    marks.filter((mark) => getDistance(mark) <= maxDistance),
    getDistance,
  );
}
