import type { Random } from '../random';

interface ShotKind {
  subType: string;
  /** How often it is chosen among shots of its value. */
  weight: number;
  accuracy: number;
  assisted: number;
  fouled: number;
  /** The share of misses that are blocks. */
  blocked: number;
  styles: string[];
  /** Shots at the rim are listed with no distance. */
  feet?: [number, number];
}

const THREE: ShotKind = {
  subType: 'Jump Shot',
  weight: 1,
  accuracy: 0.36,
  assisted: 0.82,
  fouled: 0.008,
  blocked: 0.015,
  styles: ['3PT', '3PT', '3PT', 'pullup 3PT', 'step back 3PT', 'running 3PT'],
  feet: [23, 28],
};

const TWOS: ShotKind[] = [
  {
    subType: 'Layup',
    weight: 5,
    accuracy: 0.55,
    assisted: 0.5,
    fouled: 0.24,
    blocked: 0.32,
    styles: ['driving Layup', 'cutting Layup', 'reverse Layup', 'finger roll Layup'],
  },
  {
    subType: 'DUNK',
    weight: 1.1,
    accuracy: 0.88,
    assisted: 0.75,
    fouled: 0.15,
    blocked: 0.4,
    styles: ['driving DUNK', 'cutting DUNK', 'running DUNK'],
  },
  {
    subType: 'Jump Shot',
    weight: 4,
    accuracy: 0.44,
    assisted: 0.42,
    fouled: 0.08,
    blocked: 0.07,
    styles: ['Jump Shot', 'pullup Jump Shot', 'floating Jump Shot', 'turnaround fadeaway Shot'],
    feet: [7, 19],
  },
];

export interface Shot extends ShotKind {
  value: 2 | 3;
  text: string;
}

export function chooseShot(random: Random, isThree: boolean): Shot {
  const kind = isThree ? THREE : random.pick(TWOS, ({ weight }) => weight);
  const distance = kind.feet ? `${random.whole(...kind.feet)}' ` : '';
  return { ...kind, value: isThree ? 3 : 2, text: distance + random.pick(kind.styles) };
}
