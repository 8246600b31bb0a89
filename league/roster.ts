import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import type { DepthEntry, Player, Update } from './model';

/** From the backcourt to the basket. */
const POSITION_NAMES = new Map([
  ['PG', 'Point Guard'],
  ['SG', 'Shooting Guard'],
  ['G', 'Guard'],
  ['SF', 'Small Forward'],
  ['PF', 'Power Forward'],
  ['F', 'Forward'],
  ['C', 'Centre'],
]);
const POSITIONS = [...POSITION_NAMES.keys()];

const DEPTHS = ['Starter', '2nd', '3rd'] as const;

export interface DepthSlot {
  depth: (typeof DEPTHS)[number];
  /** Absent when the chart names nobody, or a player who has left. */
  player?: Player;
}

export type InjuriesByPlayerId = Partial<Record<number, Update>>;

interface PositionDepth {
  position: string;
  slots: DepthSlot[];
}

/** `G-F` as `Guard-Forward`. */
export function positionName(position: string): string {
  return position.replace(/\w+/g, (code) => POSITION_NAMES.get(code) ?? code);
}

/** 0 comes before 00, and players with no number come last. */
export function byJersey(roster: readonly Player[]): Player[] {
  return sortBy(roster, ({ jersey }) => parseInt(jersey, 10), 'jersey');
}

export function depthByPosition(
  chart: readonly DepthEntry[],
  roster: readonly Player[],
): PositionDepth[] {
  const positions = Object.entries(groupBy(chart, 'position')).map(([position, entries]) => ({
    position,
    slots: DEPTHS.map((depth, index) => {
      const entry = entries.find(({ order }) => order === index + 1);
      return { depth, player: roster.find(({ id }) => id === entry?.playerId) };
    }),
  }));
  return sortBy(positions, ({ position }) => [...POSITIONS, position].indexOf(position));
}

/** A player's new injury item replaces his earlier one, so he has at most one. */
export function getInjuriesByPlayerId(updates: readonly Update[]): InjuriesByPlayerId {
  const injuries = updates.filter(
    ({ type, playerId }) => type === 'Injury' && playerId !== undefined,
  );
  return keyBy(injuries, 'playerId');
}
