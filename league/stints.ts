import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { elapsedSeconds, formatClock, type GameTime } from './clock';
import { SIDES } from './game';
import type { LineupSpan, RosterEntry } from './lineups';
import type { Game, Play } from './model';
import { hasTypedPlays } from './plays';

const UNIT_SIZE = 5;

/** A player's time on court without a substitution. It can continue into the next period. */
export type Stint = Omit<LineupSpan, 'playerIds'>;

export interface CourtTotals {
  seconds: number;
  plusMinus: number;
}

export interface PlayerStints extends CourtTotals {
  playerId: number;
  stints: Stint[];
}

/** Five teammates and all their time together. */
export interface Unit extends CourtTotals {
  /** In order of first appearance in the game. */
  playerIds: number[];
  /** True for the last five to have been on court together. */
  isLatest: boolean;
}

/** Whether `getLineupSpans` can follow both teams from the tip. */
export function canDeriveLineups(
  game: Pick<Game, 'awayTeamId' | 'homeTeamId'>,
  roster: readonly RosterEntry[],
  plays: readonly Play[],
): boolean {
  const hasFiveStarters = (teamId: number): boolean =>
    roster.filter((entry) => entry.teamId === teamId && entry.starter).length === UNIT_SIZE;
  return hasTypedPlays(plays) && SIDES.every((side) => hasFiveStarters(game[`${side}TeamId`]));
}

function sumStints(stints: readonly Stint[]): CourtTotals {
  return {
    seconds: sumBy(stints, (stint) => stint.endSeconds - stint.startSeconds),
    plusMinus: sumBy(stints, 'plusMinus'),
  };
}

function getPlayerIdsByAppearance(spans: readonly LineupSpan[]): number[] {
  return uniq(spans.flatMap(({ playerIds }) => playerIds));
}

function getStints(playerId: number, spans: readonly LineupSpan[]): Stint[] {
  const stints: Stint[] = [];
  let current: Stint | undefined;
  for (const { playerIds, startSeconds, endSeconds, plusMinus } of spans) {
    if (!playerIds.includes(playerId)) {
      current = undefined;
    } else if (current) {
      current.endSeconds = endSeconds;
      current.plusMinus += plusMinus;
    } else {
      current = { startSeconds, endSeconds, plusMinus };
      stints.push(current);
    }
  }
  return stints;
}

/** Returns everyone who has been on court in one team's `spans`, in order of first appearance. */
export function getPlayerStints(spans: readonly LineupSpan[]): PlayerStints[] {
  return getPlayerIdsByAppearance(spans).map((playerId) => {
    const stints = getStints(playerId, spans);
    return { playerId, stints, ...sumStints(stints) };
  });
}

/** Returns the five-man units in one team's `spans`, most seconds first. */
export function getUnits(spans: readonly LineupSpan[]): Unit[] {
  const playerOrder = getPlayerIdsByAppearance(spans);
  const fullSpans = spans
    .filter(({ playerIds }) => playerIds.length === UNIT_SIZE)
    .map((span) => ({
      ...span,
      playerIds: sortBy(span.playerIds, (playerId) => playerOrder.indexOf(playerId)),
    }));
  const spansByUnit = groupBy(fullSpans, ({ playerIds }) => playerIds.join());
  const units = Object.values(spansByUnit).map((unitSpans) => ({
    playerIds: unitSpans[0]!.playerIds,
    isLatest: unitSpans.at(-1) === fullSpans.at(-1),
    ...sumStints(unitSpans),
  }));
  // Several substitutions at one stoppage pass through units that never play.
  const playedUnits = units.filter(({ seconds, plusMinus }) => seconds > 0 || plusMinus !== 0);
  return orderBy(playedUnits, 'seconds', 'desc');
}

function getPeriodEnd(period: number): number {
  return elapsedSeconds({ period, clock: '0:00' });
}

/** Between two periods, a stint starts in the later one and ends in the earlier one. */
export function getStintTimes({
  startSeconds,
  endSeconds,
}: Stint): Record<'start' | 'end', GameTime> {
  let endPeriod = 1;
  while (getPeriodEnd(endPeriod) < endSeconds) endPeriod += 1;
  let startPeriod = 1;
  while (startPeriod < endPeriod && getPeriodEnd(startPeriod) <= startSeconds) startPeriod += 1;

  return {
    start: { period: startPeriod, clock: formatClock(getPeriodEnd(startPeriod) - startSeconds) },
    end: { period: endPeriod, clock: formatClock(getPeriodEnd(endPeriod) - endSeconds) },
  };
}
