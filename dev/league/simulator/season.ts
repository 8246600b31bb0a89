import chunk from 'lodash/chunk';
import { DAY, MINUTE } from '@league/calendar';
import type { Side } from '@league/model';
import { seasonGameId } from '../gameIds';
import { Random } from '../random';
import type { GamePlan, SimulatedGame } from './plan';
import { ROSTERS, type Roster } from './rosters';
import { simulateGame } from './simulateGame';

export type Matchup = Record<Side, Roster>;
export type Fixture = Omit<GamePlan, 'gameId'>;

export const FULL_NIGHT = ROSTERS.length / 2;

/** Pairs teams off, each at most once. */
export function drawMatchups(random: Random, rosters: readonly Roster[] = ROSTERS): Matchup[] {
  return chunk(random.shuffle(rosters), 2).flatMap(([away, home]) =>
    away && home ? { away, home } : [],
  );
}

/** An evening's games, which tip two at a time, half an hour apart. */
export function evening(matchups: Matchup[], firstTip: number): Fixture[] {
  return matchups.map((matchup, index) => ({
    ...matchup,
    tip: firstTip + Math.floor(index / 2) * 30 * MINUTE,
  }));
}

/** Plays `count` games, a full night every other day. One at a time, as a season is large. */
export function* simulateSeason(count: number, firstTip: number): Generator<SimulatedGame> {
  const random = new Random(firstTip);
  for (let played = 0; played < count;) {
    const tonight = firstTip + (played / FULL_NIGHT) * 2 * DAY;
    for (const fixture of evening(drawMatchups(random), tonight).slice(0, count - played)) {
      played += 1;
      yield simulateGame({ ...fixture, gameId: seasonGameId(firstTip, played) });
    }
  }
}

/** A night on which all 30 teams play. */
export function simulateNight(firstTip: number): SimulatedGame[] {
  return [...simulateSeason(FULL_NIGHT, firstTip)];
}
