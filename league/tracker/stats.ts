import sumBy from 'lodash/sumBy';
import type { PlayerGameLine } from '../model';

const COLUMNS = {
  PTS: ['pts'],
  REB: ['reb'],
  AST: ['ast'],
  STL: ['stl'],
  BLK: ['blk'],
  '3PM': ['tpm'],
  'PTS+REB': ['pts', 'reb'],
  'PTS+AST': ['pts', 'ast'],
  'REB+AST': ['reb', 'ast'],
  'PTS+REB+AST': ['pts', 'reb', 'ast'],
} as const;

export type Stat = keyof typeof COLUMNS;

export const STATS = Object.keys(COLUMNS) as Stat[];

export function statValue(line: PlayerGameLine, stat: Stat): number {
  return sumBy(COLUMNS[stat], (column) => line[column]);
}
