import type { Random } from '../random';

/** The league's `xLegacy` and `yLegacy`: tenths of a foot from the basket, `y` toward midcourt. */
export interface ShotLocation {
  x: number;
  y: number;
}

interface ShotKind {
  points: 2 | 3;
  subType: string;
  /** How often it is chosen among shots of the same `points`. */
  weight: number;
  accuracy: number;
  assistRate: number;
  foulRate: number;
  /** The share of misses that are blocks. */
  blockRate: number;
  styles: string[];
  drawLocation(random: Random): ShotLocation;
}

export interface Shot {
  kind: ShotKind;
  location: ShotLocation;
  text: string;
}

const PAINT_HALF_WIDTH = 80;
const FREE_THROW_LINE_Y = 137.5;
/** The league describes a closer shot with no distance. */
const MIN_DESCRIBED_FEET = 5;

/** `maxDegrees` is measured to either side of the line from the basket to midcourt. */
function drawInSector(random: Random, feet: [number, number], maxDegrees: number): ShotLocation {
  const distance = random.between(...feet) * 10;
  const angle = (random.between(-maxDegrees, maxDegrees) * Math.PI) / 180;
  return { x: Math.floor(distance * Math.sin(angle)), y: Math.floor(distance * Math.cos(angle)) };
}

function drawInCorner(random: Random): ShotLocation {
  return { x: random.pick([-1, 1]) * random.whole(224, 238), y: random.whole(-25, 75) };
}

const THREES: ShotKind[] = [
  {
    points: 3,
    subType: 'Jump Shot',
    weight: 3,
    accuracy: 0.35,
    assistRate: 0.78,
    foulRate: 0.008,
    blockRate: 0.015,
    styles: ['3PT', '3PT', '3PT', 'pullup 3PT', 'step back 3PT', 'running 3PT'],
    drawLocation: (random) => drawInSector(random, [24.2, 28], 62),
  },
  {
    points: 3,
    subType: 'Jump Shot',
    weight: 1,
    accuracy: 0.39,
    assistRate: 0.95,
    foulRate: 0.008,
    blockRate: 0.015,
    styles: ['3PT'],
    drawLocation: drawInCorner,
  },
];

const TWOS: ShotKind[] = [
  {
    points: 2,
    subType: 'Layup',
    weight: 5,
    accuracy: 0.55,
    assistRate: 0.5,
    foulRate: 0.24,
    blockRate: 0.32,
    styles: ['driving Layup', 'cutting Layup', 'reverse Layup', 'finger roll Layup'],
    drawLocation: (random) => drawInSector(random, [1, 4.5], 100),
  },
  {
    points: 2,
    subType: 'DUNK',
    weight: 1.1,
    accuracy: 0.88,
    assistRate: 0.75,
    foulRate: 0.15,
    blockRate: 0.4,
    styles: ['driving DUNK', 'cutting DUNK', 'running DUNK'],
    drawLocation: (random) => drawInSector(random, [0, 2], 90),
  },
  {
    points: 2,
    subType: 'Jump Shot',
    weight: 2.6,
    accuracy: 0.455,
    assistRate: 0.42,
    foulRate: 0.1,
    blockRate: 0.09,
    styles: ['floating Jump Shot', 'driving floating Jump Shot', 'turnaround fadeaway Shot'],
    drawLocation: (random) => drawInSector(random, [5.5, 13], 85),
  },
  {
    points: 2,
    subType: 'Jump Shot',
    weight: 1.4,
    accuracy: 0.41,
    assistRate: 0.42,
    foulRate: 0.04,
    blockRate: 0.03,
    styles: ['Jump Shot', 'pullup Jump Shot', 'step back Jump Shot'],
    drawLocation: (random) => drawInSector(random, [13, 21], 90),
  },
];

export function isInPaint({ x, y }: ShotLocation): boolean {
  return Math.abs(x) <= PAINT_HALF_WIDTH && y <= FREE_THROW_LINE_Y;
}

export function chooseShot(random: Random, isThree: boolean): Shot {
  const kind = random.pick(isThree ? THREES : TWOS, ({ weight }) => weight);
  const location = kind.drawLocation(random);
  const feet = Math.floor(Math.hypot(location.x, location.y) / 10);
  const style = random.pick(kind.styles);
  return { kind, location, text: feet < MIN_DESCRIBED_FEET ? style : `${feet}' ${style}` };
}
