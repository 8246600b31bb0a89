import { rate } from '@league/boxScore';
import type { PlayerGameLine, TeamStats } from '@league/model';
import type { Counts } from '@league/playCounts';
import { formatPercentage, formatSigned } from './stats';

/** A player's line, a team's totals, or its team rebounds and turnovers. */
export type RowStats = Partial<PlayerGameLine>;

export interface Column<Stats = RowStats> {
  label: string;
  /** What a screen reader calls it. */
  name: string;
  width: number;
  /** Undefined if `stats` has no value for the column. */
  format(stats: Stats): string | undefined;
}

const WIDE = 46;
/** Lets points, rebounds and assists show unscrolled on the smallest phone. */
const NARROW = 35;

export const SHOT_STATS = [
  { label: 'FG', name: 'field goals', made: 'fgm', attempted: 'fga' },
  { label: '3P', name: 'threes', made: 'tpm', attempted: 'tpa' },
  { label: 'FT', name: 'free throws', made: 'ftm', attempted: 'fta' },
] as const;

function createCountColumn(stat: keyof Counts, name: string): Column {
  const format = (stats: RowStats): string | undefined => stats[stat]?.toString();
  return { label: stat.toUpperCase(), name, width: NARROW, format };
}

function createShotColumn({ label, name, made, attempted }: (typeof SHOT_STATS)[number]): Column {
  const format = (stats: RowStats): string | undefined =>
    stats[attempted] === undefined ? undefined : `${stats[made]}-${stats[attempted]}`;
  return { label, name, width: WIDE, format };
}

export const GAME_LOG_COLUMNS: readonly Column[] = [
  { label: 'MIN', name: 'minutes', width: WIDE, format: ({ min }) => min },
  createCountColumn('pts', 'points'),
  createCountColumn('reb', 'rebounds'),
  createCountColumn('ast', 'assists'),
];

const COLUMNS_WITHOUT_FOULS: readonly Column[] = [
  ...GAME_LOG_COLUMNS,
  createCountColumn('stl', 'steals'),
  createCountColumn('blk', 'blocks'),
  createCountColumn('tov', 'turnovers'),
  ...SHOT_STATS.map(createShotColumn),
  {
    label: '+/-',
    name: 'plus-minus',
    width: WIDE,
    format: ({ plusMinus }) => (plusMinus === undefined ? undefined : formatSigned(plusMinus)),
  },
];

export const BOX_SCORE_COLUMNS = [...COLUMNS_WITHOUT_FOULS, createCountColumn('pf', 'fouls')];

export function getColumns(lines: readonly PlayerGameLine[]): readonly Column[] {
  return lines.some(({ pf }) => pf !== undefined) ? BOX_SCORE_COLUMNS : COLUMNS_WITHOUT_FOULS;
}

/** Every stat of a line, for the player's sheet. */
export const PLAYER_COLUMNS = [
  ...BOX_SCORE_COLUMNS,
  createCountColumn('oreb', 'offensive rebounds'),
  createCountColumn('dreb', 'defensive rebounds'),
];

/** As in `points 14, rebounds 6`, for screen readers. A column with no value is left out. */
export function describeStats<Stats>(stats: Stats, columns: readonly Column<Stats>[]): string {
  return columns
    .filter(({ format }) => format(stats) !== undefined)
    .map(({ name, format }) => `${name} ${format(stats)}`)
    .join(', ');
}

/** `FG 45.9% · 3P 32.4% · FT 89.3%` */
export function describeShooting(totals: TeamStats): string {
  return SHOT_STATS.map(
    ({ label, made, attempted }) =>
      `${label} ${formatPercentage(rate(totals[made], totals[attempted]))}`,
  ).join('  ·  ');
}
