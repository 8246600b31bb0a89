import inRange from 'lodash/inRange';
import range from 'lodash/range';
import times from 'lodash/times';
import type { Side } from '@league/model';
import { Random } from '../random';
import type { Result } from './results';
import { isActive, type Athlete, type Roster } from './rosters';
import { FOUL_LIMIT, isGarbageTime } from './rotation';
import { createSquad } from './squad';

const GAME_MINUTES = 48;
/** Lineups change only between intervals of this length. */
const INTERVAL_MINUTES = 0.5;

// These rates give about the same averages as `simulateGame`.
const FREE_THROW_TRIP_RATE = 0.11;
const TWO = { points: 2, accuracy: 0.56, assistRate: 0.52, blockRate: 0.2 };
const THREE = { points: 3, accuracy: 0.37, assistRate: 0.82, blockRate: 0.015 };
const PLAYER_REBOUND_RATE = 0.9;
const OFFENSIVE_REBOUND_RATE = 0.25;
const REST_DAY_RATE = 0.5;

const EMPTY_STATS = {
  min: 0,
  pts: 0,
  fgm: 0,
  fga: 0,
  tpm: 0,
  tpa: 0,
  ftm: 0,
  fta: 0,
  oreb: 0,
  dreb: 0,
  ast: 0,
  stl: 0,
  blk: 0,
  tov: 0,
  pf: 0,
  plusMinus: 0,
};

export type ResultLine = typeof EMPTY_STATS & { athlete: Athlete };

/** The lines of the five players on court, for each interval of the game. */
type Lineups = ResultLine[][];

interface Possession {
  offence: ResultLine[];
  defence: ResultLine[];
}

/** Sometimes omits a player whose role has another active one, so that games played differ. */
function drawAvailableRoster({ team, athletes }: Roster, random: Random): Roster {
  const active = athletes.filter(isActive);
  const rested = random.pick(active);
  const others = active.filter((athlete) => athlete !== rested);
  const canRest = others.some(({ role }) => role === rested.role);
  return { team, athletes: canRest && random.chance(REST_DAY_RATE) ? others : active };
}

function drawLineups(result: Result, side: Side, random: Random): Lineups {
  const squad = createSquad(drawAvailableRoster(result[side], random), side, random);
  const lines = new Map(squad.athletes.map((athlete) => [athlete, { athlete, ...EMPTY_STATS }]));
  const margin = result.homeScore - result.awayScore;
  return range(0, GAME_MINUTES, INTERVAL_MINUTES).map((minute) => {
    const five = squad.rotations.map(({ depth, restFrom, restUntil }) => {
      if (isGarbageTime(GAME_MINUTES - minute, margin)) return depth.at(-1);
      const isResting = inRange(minute % (GAME_MINUTES / 2), restFrom, restUntil);
      return depth[isResting ? 1 : 0] ?? depth[0];
    });
    return five.map((athlete) => lines.get(athlete!)!);
  });
}

function addRebound({ offence, defence }: Possession, random: Random): void {
  const isOffensive = random.chance(OFFENSIVE_REBOUND_RATE);
  const line = random.pick(isOffensive ? offence : defence, ({ athlete }) => athlete.rebounding);
  line[isOffensive ? 'oreb' : 'dreb'] += 1;
}

/** Returns the points scored. */
function addFreeThrows(shooter: ResultLine, count: number, random: Random): number {
  const madeCount = range(count).filter(() => random.chance(shooter.athlete.freeThrows)).length;
  shooter.fta += count;
  shooter.ftm += madeCount;
  return madeCount;
}

/** Returns the points scored. */
function addFieldGoalAttempt(possession: Possession, shooter: ResultLine, random: Random): number {
  const isThree = random.chance(shooter.athlete.threes);
  const { points, accuracy, assistRate, blockRate } = isThree ? THREE : TWO;
  shooter.fga += 1;
  if (isThree) shooter.tpa += 1;

  if (!random.chance(accuracy + shooter.athlete.touch)) {
    if (random.chance(blockRate)) {
      random.pick(possession.defence, ({ athlete }) => athlete.blocking).blk += 1;
    }
    if (random.chance(PLAYER_REBOUND_RATE)) addRebound(possession, random);
    return 0;
  }
  shooter.fgm += 1;
  if (isThree) shooter.tpm += 1;
  if (random.chance(assistRate)) {
    const teammates = possession.offence.filter((line) => line !== shooter);
    random.pick(teammates, ({ athlete }) => athlete.passing).ast += 1;
  }
  return points;
}

/** Returns the points scored, which are at most `pointsLeft`. */
function addScoringAttempt(possession: Possession, pointsLeft: number, random: Random): number {
  const shooter = random.pick(possession.offence, ({ athlete }) => athlete.usage);
  const points =
    pointsLeft < THREE.points || random.chance(FREE_THROW_TRIP_RATE)
      ? addFreeThrows(shooter, Math.min(pointsLeft, 2), random)
      : addFieldGoalAttempt(possession, shooter, random);
  shooter.pts += points;
  for (const line of possession.offence) line.plusMinus += points;
  for (const line of possession.defence) line.plusMinus -= points;
  return points;
}

function addTurnover({ offence, defence }: Possession, random: Random): void {
  random.pick(offence, ({ athlete }) => athlete.usage + athlete.passing / 3).tov += 1;
  const isSteal = random.chance(0.58);
  if (isSteal) random.pick(defence).stl += 1;
}

function addFoul({ defence }: Possession, random: Random): void {
  random.pick(defence, ({ pf }) => FOUL_LIMIT - pf).pf += 1;
}

/** Adds the stats of every possession of the team with `lineups`, until it has `score` points. */
function addOffence(lineups: Lineups, opponents: Lineups, score: number, random: Random): void {
  function drawPossession(): Possession {
    const index = random.whole(0, lineups.length - 1);
    return { offence: lineups[index]!, defence: opponents[index]! };
  }

  let pointsLeft = score;
  while (pointsLeft > 0) pointsLeft -= addScoringAttempt(drawPossession(), pointsLeft, random);
  times(random.whole(9, 18), () => addTurnover(drawPossession(), random));
  times(random.whole(15, 24), () => addFoul(drawPossession(), random));
}

/** Adds each player's minutes, and returns the lines of those who played, starters first. */
function collectLines(lineups: Lineups): ResultLine[] {
  const lines = new Set<ResultLine>();
  for (const five of lineups) {
    for (const line of five) {
      line.min += INTERVAL_MINUTES;
      lines.add(line);
    }
  }
  return [...lines];
}

/** Draws lines that add up to the score of `result`, far faster than a game is simulated. */
export function drawResultLines(result: Result): Record<Side, ResultLine[]> {
  const random = new Random(Number(result.gameId));
  const away = drawLineups(result, 'away', random);
  const home = drawLineups(result, 'home', random);
  addOffence(away, home, result.awayScore, random);
  addOffence(home, away, result.homeScore, random);
  return { away: collectLines(away), home: collectLines(home) };
}
