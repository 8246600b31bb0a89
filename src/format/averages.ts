import round from 'lodash/round';
import { rate } from '@league/boxScore';
import type {
  AveragedGameType,
  PerGame,
  RosterAverages,
  SeasonAverages,
} from '@league/season/model';
import { describeStats, SHOT_STATS, type Column } from './columns';
import { formatCount, formatPercentage, formatTenths } from './stats';

const AVERAGE_WIDTH = 38;
const PERCENTAGE_WIDTH = 48;

export const GAME_TYPE_NAMES: Record<AveragedGameType, string> = {
  Regular: 'Regular Season',
  Playoffs: 'Playoffs',
};

function createAverageColumn<Stat extends keyof PerGame>(
  stat: Stat,
  name: string,
  label: string = stat.toUpperCase(),
): Column<Record<Stat, number>> {
  return { label, name, width: AVERAGE_WIDTH, format: (perGame) => formatTenths(perGame[stat]) };
}

function createPercentageColumn(shot: (typeof SHOT_STATS)[number]): Column<PerGame> {
  function format(perGame: PerGame): string | undefined {
    const share = rate(perGame[shot.made], perGame[shot.attempted]);
    // A ratio of two means has a floating-point error, which would round an exact half down.
    return share === null ? undefined : formatPercentage(round(share, 10));
  }
  return { label: `${shot.label}%`, name: shot.name, width: PERCENTAGE_WIDTH, format };
}

function formatPlusMinus({ plusMinus }: PerGame): string {
  const magnitude = formatTenths(Math.abs(plusMinus));
  if (Number(magnitude) === 0) return magnitude;
  return `${plusMinus > 0 ? '+' : '-'}${magnitude}`;
}

export const ROSTER_COLUMNS: readonly Column<Pick<PerGame, 'pts' | 'reb' | 'ast'>>[] = [
  createAverageColumn('pts', 'points'),
  createAverageColumn('reb', 'rebounds'),
  createAverageColumn('ast', 'assists'),
];

export const SEASON_CARD_COLUMNS: readonly Column<PerGame>[] = [
  ...ROSTER_COLUMNS,
  createAverageColumn('min', 'minutes'),
];

export const SEASON_TABLE_COLUMNS: readonly Column<PerGame>[] = [
  ...SEASON_CARD_COLUMNS,
  createAverageColumn('stl', 'steals'),
  createAverageColumn('blk', 'blocks'),
  createAverageColumn('tov', 'turnovers'),
  createAverageColumn('tpm', 'threes made', '3PM'),
  ...SHOT_STATS.map(createPercentageColumn),
  { label: '+/-', name: 'plus-minus', width: PERCENTAGE_WIDTH, format: formatPlusMinus },
];

/** `2024-25 Regular Season · 72 games`. */
export function formatCoverage({ season, gameType, gamesPlayed }: SeasonAverages): string {
  return `${season} ${GAME_TYPE_NAMES[gameType]} · ${formatCount(gamesPlayed, 'game')}`;
}

export function describeSeasonAverages(averages: SeasonAverages): string {
  return `${formatCoverage(averages)}: ${describeStats(averages.perGame, SEASON_TABLE_COLUMNS)}`;
}

export function describeRosterAverages({ gamesPlayed, perGame }: RosterAverages): string {
  return `averages in ${formatCount(gamesPlayed, 'game')}: ${describeStats(perGame, ROSTER_COLUMNS)}`;
}
