import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import minBy from 'lodash/minBy';
import orderBy from 'lodash/orderBy';
import union from 'lodash/union';
import uniq from 'lodash/uniq';
import { clockSeconds } from '../clock';
import { gameTypeOf, seasonOf } from '../gameId';
import type { DepthEntry, Player, PlayerGameLine } from '../model';

const RECENT_GAME_COUNT = 5;
const MAX_DEPTH = 3;
const CHART_POSITIONS = ['PG', 'SG', 'SF', 'PF', 'C'];

/** The chart positions that a roster's broader positions cover. */
const POSITION_GROUPS = new Map([
  ['G', ['PG', 'SG']],
  ['G-F', ['SG', 'SF']],
  ['F-G', ['SF', 'SG']],
  ['F', ['SF', 'PF']],
  ['F-C', ['PF', 'C']],
  ['C-F', ['C', 'PF']],
]);

type RosterPlayer = Pick<Player, 'id' | 'teamId' | 'position'>;

/** The line of a player who played. Only a starter has a `position`. */
export interface RecentLine extends Pick<PlayerGameLine, 'playerId' | 'starter' | 'min'> {
  date: string;
  position: string;
}

interface PlayerUsage {
  player: RosterPlayer;
  startCount: number;
  lastStartDate: string;
  secondsPerGame: number;
  /** Most frequent first. */
  startPositions: string[];
  rosterPositions: string[];
}

/** Returns the last games of the latest season. Preseason games count only until there is another. */
export function selectRecentGameIds(oldestFirst: readonly number[]): number[] {
  const latestId = oldestFirst.at(-1);
  if (latestId === undefined) return [];
  const isPreseason = (id: number): boolean => gameTypeOf(id) === 'Preseason';
  return oldestFirst
    .filter(
      (id) => seasonOf(id) === seasonOf(latestId) && isPreseason(id) === isPreseason(latestId),
    )
    .slice(-RECENT_GAME_COUNT);
}

function toChartPositions(position: string): string[] {
  const codes = position.split(/\W+/);
  const group = POSITION_GROUPS.get(codes.join('-'));
  return group ?? codes.filter((code) => CHART_POSITIONS.includes(code));
}

function summarizeUsage(player: RosterPlayer, lines: RecentLine[]): PlayerUsage {
  const starts = orderBy(lines, 'date', 'desc').filter(({ starter }) => starter);
  const startPositions = starts.flatMap(({ position }) => toChartPositions(position));
  const startCounts = countBy(startPositions);
  return {
    player,
    startCount: starts.length,
    lastStartDate: starts[0]?.date ?? '',
    secondsPerGame: meanBy(lines, ({ min }) => clockSeconds(min)),
    startPositions: orderBy(uniq(startPositions), (code) => startCounts[code], 'desc'),
    rosterPositions: toChartPositions(player.position),
  };
}

/**
 * Derives a team's chart from the `lines` of its recent games. Starters are chosen by starts, and
 * backups by minutes. A player with no known position is omitted.
 */
export function deriveDepthChart(
  roster: readonly RosterPlayer[],
  lines: readonly RecentLine[],
): DepthEntry[] {
  const linesByPlayer = groupBy(lines, 'playerId');
  const usages = roster.flatMap((player) => {
    const playerLines = linesByPlayer[player.id];
    return playerLines ? summarizeUsage(player, playerLines) : [];
  });
  const chart: DepthEntry[] = [];

  function getDepth(position: string): number {
    return chart.filter((entry) => entry.position === position).length;
  }

  /** Adds `player` at the shallowest of `positions`, unless that has `maxDepth` players. */
  function addPlayer(player: RosterPlayer, positions: string[], maxDepth: number): void {
    const position = minBy(positions, getDepth);
    const isListed = chart.some(({ playerId }) => playerId === player.id);
    if (isListed || !position || getDepth(position) >= maxDepth) return;
    const order = getDepth(position) + 1;
    chart.push({ teamId: player.teamId, position, order, playerId: player.id });
  }

  const byStarts = orderBy(
    usages,
    ['startCount', 'lastStartDate', 'secondsPerGame'],
    ['desc', 'desc', 'desc'],
  );
  for (const { player, startPositions, rosterPositions } of byStarts) {
    addPlayer(player, union(startPositions, rosterPositions), 1);
  }
  const byMinutes = orderBy(usages, 'secondsPerGame', 'desc');
  for (const { player, startPositions, rosterPositions } of byMinutes) {
    addPlayer(player, startPositions.length > 0 ? startPositions : rosterPositions, MAX_DEPTH);
  }
  return orderBy(chart, ['position', 'order']);
}
