import { formatPercentage, formatSigned } from '@/format/stats';
import { rate, type Totals } from '@league/boxScore';
import type { PlayerGameLine } from '@league/model';

type Stat = Exclude<keyof Totals, 'oreb' | 'pf'>;

export interface Column {
  label: string;
  /** What a screen reader calls it. */
  name: string;
  width: number;
  ofLine(line: PlayerGameLine): string;
  ofTeam?(totals: Totals): string;
}

const WIDE = 50;
/** Lets points, rebounds and assists show unscrolled on the smallest phone. */
const NARROW = 38;

const SHOTS = [
  { label: 'FG', name: 'field goals', made: 'fgm', tried: 'fga' },
  { label: '3P', name: 'threes', made: 'tpm', tried: 'tpa' },
  { label: 'FT', name: 'free throws', made: 'ftm', tried: 'fta' },
] as const;

function counted(stat: Stat, name: string): Column {
  const figure = (stats: Record<Stat, number>): string => String(stats[stat]);
  return { label: stat.toUpperCase(), name, width: NARROW, ofLine: figure, ofTeam: figure };
}

function shots({ label, name, made, tried }: (typeof SHOTS)[number]): Column {
  const figure = (stats: Record<Stat, number>): string => `${stats[made]}-${stats[tried]}`;
  return { label, name, width: WIDE, ofLine: figure, ofTeam: figure };
}

export const COLUMNS: readonly Column[] = [
  { label: 'MIN', name: 'minutes', width: WIDE, ofLine: (line) => line.min },
  counted('pts', 'points'),
  counted('reb', 'rebounds'),
  counted('ast', 'assists'),
  counted('stl', 'steals'),
  counted('blk', 'blocks'),
  counted('tov', 'turnovers'),
  ...SHOTS.map(shots),
  { label: '+/-', name: 'plus-minus', width: WIDE, ofLine: (line) => formatSigned(line.plusMinus) },
];

/** `FG 45.9% · 3P 32.4% · FT 89.3%` */
export function describeShooting(totals: Totals): string {
  return SHOTS.map(
    ({ label, made, tried }) => `${label} ${formatPercentage(rate(totals[made], totals[tried]))}`,
  ).join('  ·  ');
}
