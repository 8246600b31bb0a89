import type { Badge, PlayerGameLine } from './model';

const DOUBLE_FIGURES = 10;
const COUNTING_STATS = ['pts', 'reb', 'ast', 'stl', 'blk'] as const;

export const MILESTONES = [
  { column: 'pts', stat: 'PTS', unit: 'point', bigNight: 40 },
  { column: 'reb', stat: 'REB', unit: 'rebound', bigNight: 20 },
  { column: 'ast', stat: 'AST', unit: 'assist', bigNight: 15 },
] as const;

export interface Performance extends Pick<
  PlayerGameLine,
  'played' | (typeof COUNTING_STATS)[number]
> {
  /** The stats in which he has never had more. */
  careerHighs: readonly Badge['stat'][];
}

export type Feat = Pick<Badge, 'kind' | 'stat' | 'label'>;

function doubles(line: Performance): Feat[] {
  const count = COUNTING_STATS.filter((column) => line[column] >= DOUBLE_FIGURES).length;
  if (count >= 3) return [{ kind: 'TripleDouble', label: 'Triple-double' }];
  return count === 2 ? [{ kind: 'DoubleDouble', label: 'Double-double' }] : [];
}

/** At most one for each stat, for a big night, a career high or both. */
function milestones(line: Performance): Feat[] {
  return MILESTONES.flatMap(({ column, stat, unit, bigNight }): Feat[] => {
    const value = line[column];
    const isCareerHigh = line.careerHighs.includes(stat);
    if (!isCareerHigh && value < bigNight) return [];
    const total = `${value} ${unit}${value === 1 ? '' : 's'}`;
    return [{ kind: 'Milestone', stat, label: isCareerHigh ? `Career-high ${total}` : total }];
  });
}

export function featsOf(line: Performance): Feat[] {
  return line.played ? [...doubles(line), ...milestones(line)] : [];
}
