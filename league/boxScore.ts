import sumBy from 'lodash/sumBy';
import type { Badge, Player, PlayerGameLine } from './model';

const SUMMED = [
  ...(['pts', 'reb', 'oreb', 'ast', 'stl', 'blk', 'tov', 'pf'] as const),
  ...(['fgm', 'fga', 'tpm', 'tpa', 'ftm', 'fta'] as const),
];

export type Totals = Record<(typeof SUMMED)[number], number>;

export interface GameStats {
  players: readonly Player[];
  lines: readonly PlayerGameLine[];
  badges: readonly Badge[];
}

export interface BoxEntry {
  player: Pick<Player, 'firstName' | 'lastName' | 'jersey'>;
  line: PlayerGameLine;
  badges: Badge[];
}

export interface TeamBox {
  starters: BoxEntry[];
  /** Everyone who played, if the starters are unknown. */
  bench: BoxEntry[];
  /** Available, but not used so far. */
  didNotPlay: BoxEntry[];
  inactive: BoxEntry[];
  totals: Totals;
}

const UNNAMED = { firstName: '', lastName: 'Unknown player', jersey: '' };

/** False for lines from a player games file, which does not say who started. */
export function hasStarters(lines: readonly PlayerGameLine[]): boolean {
  return lines.some(({ starter }) => starter);
}

/** What a team's players add up to, so without team rebounds and turnovers. */
export function teamTotals(lines: readonly PlayerGameLine[], teamId: number): Totals {
  const own = lines.filter((line) => line.teamId === teamId);
  const sums = SUMMED.map((stat) => [stat, sumBy(own, (line) => line[stat] ?? 0)]);
  return Object.fromEntries(sums) as Totals;
}

export function getBoxEntry({ players, badges }: GameStats, line: PlayerGameLine): BoxEntry {
  return {
    line,
    player: players.find(({ id }) => id === line.playerId) ?? UNNAMED,
    badges: badges.filter(({ playerId }) => playerId === line.playerId),
  };
}

/** Goes by each line's team and not the player's, who may have been traded since. */
export function teamBox(stats: GameStats, teamId: number): TeamBox {
  const { lines } = stats;
  const entries = lines
    .filter((line) => line.teamId === teamId)
    .map((line) => getBoxEntry(stats, line));
  return {
    starters: entries.filter(({ line }) => line.played && line.starter),
    bench: entries.filter(({ line }) => line.played && !line.starter),
    didNotPlay: entries.filter(({ line }) => !line.played && !line.inactiveReason),
    inactive: entries.filter(({ line }) => !line.played && line.inactiveReason),
    totals: teamTotals(lines, teamId),
  };
}

/** Null when there is nothing to divide by. */
export function rate(amount: number, per: number): number | null {
  return per > 0 ? amount / per : null;
}
