import uniq from 'lodash/uniq';
import type { Play, Shot } from './model';

/** Court markings in a shot's coordinates: tenths of a foot from the centre of the basket. */
export const COURT = {
  sidelineX: 250,
  baselineY: -52.5,
  midcourtY: 417.5,
  laneX: 80,
  freeThrowY: 137.5,
  cornerThreeX: 220,
  /** Where a corner's straight line meets the arc. */
  cornerThreeY: 89.5,
  threePointRadius: 237.5,
  restrictedRadius: 40,
} as const;

/** The league's files count a shot slightly outside the painted arc as inside it. */
const RESTRICTED_ZONE_RADIUS = COURT.restrictedRadius + 4;

/** In display order: twos, then threes. */
const SHOT_ZONES = [
  'restrictedArea',
  'paint',
  'midRange',
  'unlocatedTwo',
  'leftCorner',
  'rightCorner',
  'aboveBreak',
  'backcourt',
  'unlocatedThree',
] as const;

export type ShotZone = (typeof SHOT_ZONES)[number];

const OPTIONAL_ZONES: readonly ShotZone[] = ['unlocatedTwo', 'backcourt', 'unlocatedThree'];

export type ShotPlay = Play & { shot: Shot };

/** An absent field matches every shot. */
export type ShotFilter = Partial<Pick<Play, 'teamId' | 'playerId' | 'period'>>;

export interface ShotCount {
  made: number;
  attempted: number;
}

export function getShotPlays(plays: readonly Play[]): ShotPlay[] {
  return plays.filter((play): play is ShotPlay => play.shot !== undefined);
}

export function filterShots(shots: readonly ShotPlay[], filter: ShotFilter): ShotPlay[] {
  const { teamId, playerId, period } = filter;
  return shots.filter(
    (play) =>
      (teamId === undefined || play.teamId === teamId) &&
      (playerId === undefined || play.playerId === playerId) &&
      (period === undefined || play.period === period),
  );
}

/** Removes a player or period that has no shot from `filter`, as after a corrected play. */
export function normalizeShotFilter(shots: readonly ShotPlay[], filter: ShotFilter): ShotFilter {
  const { teamId, playerId, period } = filter;
  return {
    teamId,
    playerId: shots.some((play) => play.playerId === playerId) ? playerId : undefined,
    period: shots.some((play) => play.period === period) ? period : undefined,
  };
}

/** Returns the periods that have a shot, given `shots` oldest first. */
export function getShotPeriods(shots: readonly ShotPlay[]): number[] {
  return uniq(shots.map(({ period }) => period));
}

/** `points` decides between twos and threes, as coordinates can be on the wrong side of the arc. */
export function getShotZone({ points, x, y }: Shot): ShotZone {
  if (x === undefined || y === undefined) return points === 3 ? 'unlocatedThree' : 'unlocatedTwo';
  if (points === 3) {
    if (y > COURT.midcourtY) return 'backcourt';
    if (y > COURT.cornerThreeY) return 'aboveBreak';
    return x < 0 ? 'leftCorner' : 'rightCorner';
  }
  if (Math.hypot(x, y) <= RESTRICTED_ZONE_RADIUS) return 'restrictedArea';
  // The files round coordinates to integers.
  return Math.abs(x) <= COURT.laneX && y <= Math.round(COURT.freeThrowY) ? 'paint' : 'midRange';
}

/** Returns the zones of the half court, and any other zone that has one of `shots`. */
export function getListedZones(shots: readonly ShotPlay[]): ShotZone[] {
  const usedZones = new Set(shots.map(({ shot }) => getShotZone(shot)));
  return SHOT_ZONES.filter((zone) => !OPTIONAL_ZONES.includes(zone) || usedZones.has(zone));
}

export function countShots(shots: readonly ShotPlay[]): ShotCount {
  return { made: shots.filter(({ shot }) => shot.made).length, attempted: shots.length };
}

export function countZoneShots(shots: readonly ShotPlay[], zone: ShotZone): ShotCount {
  return countShots(shots.filter(({ shot }) => getShotZone(shot) === zone));
}

export function countThrees(shots: readonly ShotPlay[]): ShotCount {
  return countShots(shots.filter(({ shot }) => shot.points === 3));
}
