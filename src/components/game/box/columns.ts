import { formatPercentage, formatSigned } from '@/format/stats';
import { rate, type Totals } from '@league/boxScore';
import type { PlayerGameLine } from '@league/model';

type Stat = Exclude<keyof Totals, 'oreb'>;

export interface Column {
  label: string;
  /** What a screen reader calls it. */
  name: string;
  ofLine(line: PlayerGameLine): string;
  ofTeam?(totals: Totals): string;
  percentage?(totals: Totals): string;
}

function counted(stat: Stat, name: string): Column {
  const figure = (stats: Record<Stat, number>): string => String(stats[stat]);
  return { label: stat.toUpperCase(), name, ofLine: figure, ofTeam: figure };
}

function shots(label: string, name: string, made: Stat, attempted: Stat): Column {
  const figure = (stats: Record<Stat, number>): string => `${stats[made]}-${stats[attempted]}`;
  return {
    label,
    name,
    ofLine: figure,
    ofTeam: figure,
    percentage: (totals) => formatPercentage(rate(totals[made], totals[attempted])),
  };
}

export const COLUMNS: readonly Column[] = [
  { label: 'MIN', name: 'minutes', ofLine: ({ min }) => min },
  counted('pts', 'points'),
  counted('reb', 'rebounds'),
  counted('ast', 'assists'),
  counted('stl', 'steals'),
  counted('blk', 'blocks'),
  counted('tov', 'turnovers'),
  shots('FG', 'field goals', 'fgm', 'fga'),
  shots('3P', 'threes', 'tpm', 'tpa'),
  shots('FT', 'free throws', 'ftm', 'fta'),
  { label: '+/-', name: 'plus-minus', ofLine: ({ plusMinus }) => formatSigned(plusMinus) },
];
