import type { Action } from './feed';

const NO_STATS = {
  points: 0,
  reboundsTotal: 0,
  reboundsOffensive: 0,
  reboundsDefensive: 0,
  assists: 0,
  steals: 0,
  blocks: 0,
  turnovers: 0,
  fieldGoalsMade: 0,
  fieldGoalsAttempted: 0,
  threePointersMade: 0,
  threePointersAttempted: 0,
  freeThrowsMade: 0,
  freeThrowsAttempted: 0,
  foulsPersonal: 0,
  plusMinusPoints: 0,
};

const SHOT_VALUES: Record<string, number> = { freethrow: 1, '2pt': 2, '3pt': 3 };

/** One player's counting stats, under the league's names. */
export type Stats = typeof NO_STATS;

export function emptyStats(): Stats {
  return { ...NO_STATS };
}

export function pointsOf({ actionType, shotResult }: Action): number {
  return shotResult === 'Made' ? (SHOT_VALUES[actionType] ?? 0) : 0;
}

/** Adds an action to the stats of the player who made it. */
export function countAction(stats: Stats, action: Action): void {
  const { actionType: type, subType } = action;
  const made = Number(action.shotResult === 'Made');
  stats.points += pointsOf(action);

  if (type === '2pt' || type === '3pt') {
    stats.fieldGoalsAttempted += 1;
    stats.fieldGoalsMade += made;
  }
  if (type === '3pt') {
    stats.threePointersAttempted += 1;
    stats.threePointersMade += made;
  }
  if (type === 'freethrow') {
    stats.freeThrowsAttempted += 1;
    stats.freeThrowsMade += made;
  }
  if (type === 'rebound') {
    stats.reboundsTotal += 1;
    stats[subType === 'offensive' ? 'reboundsOffensive' : 'reboundsDefensive'] += 1;
  }
  if (type === 'steal') stats.steals += 1;
  if (type === 'block') stats.blocks += 1;
  if (type === 'turnover') stats.turnovers += 1;
  if (type === 'foul' && subType !== 'technical') stats.foulsPersonal += 1;
}
