import { periodSeconds, REGULATION_PERIODS } from '@league/clock';
import { buildBox } from '../boxScore';
import { Court } from './court';
import type { GamePlan, SimulatedGame, Twist } from './plan';
import { foulOnTheFloor, shoot, turnover, type Ball } from './plays';
import { substitute } from './rotation';
import type { Squad } from './squad';
import { isHurried } from './steering';

const SHOT_CLOCK = 24;
/** Each quarter stops once under each of these clocks. */
const TIMEOUT_CLOCKS = [7 * 60, 2 * 60];
const MOST_TAKES = 200;

/** Plays on until the next shot, turnover or whistle. */
function attack(court: Court, offence: Squad, seconds: number): Ball {
  const { random } = court;
  const lead = court.leadOf(offence);
  const canRunOutTheGame = lead > 0 && court.secondsLeft <= SHOT_CLOCK;

  if (canRunOutTheGame && lead <= 6 && court.clock > 3) {
    court.runClock(random.between(1, 3));
    return foulOnTheFloor(court, offence, 'take personal FOUL');
  }
  if (canRunOutTheGame || court.clock < 1.5) {
    court.runClock(court.clock);
    return 'lost';
  }
  const lastShot = court.clock - random.between(0, 1.5);
  court.runClock(Math.min(isHurried(court) ? seconds / 4 : seconds, lastShot));
  if (random.chance(0.112)) return turnover(court, offence);
  if (random.chance(0.075)) return foulOnTheFloor(court, offence, 'personal FOUL');
  return shoot(court, offence);
}

function playPossession(court: Court, offence: Squad): void {
  court.followPlan();
  let ball = attack(court, offence, court.random.between(4, 21));
  while (ball === 'kept') ball = attack(court, offence, court.random.between(2, 10));
}

/** `first` has the ball first. */
function playPeriod(court: Court, first: Squad): void {
  court.period += 1;
  court.clock = periodSeconds(court.period);
  court.away.periodFouls = court.home.periodFouls = 0;
  substitute(court);
  court.log({ actionType: 'period', subType: 'start', text: 'Period Start' });
  if (court.period === 1 || court.period > REGULATION_PERIODS) {
    court.runClock(3);
    const by = court.random.pick(first.five);
    court.log({ actionType: 'jumpball', subType: 'recovered', by, text: 'Jump Ball: Tip to' });
  }

  for (let offence = first; court.clock > 0; offence = court.opponentOf(offence)) {
    const before = court.clock;
    playPossession(court, offence);
    if (TIMEOUT_CLOCKS.some((clock) => before > clock && clock >= court.clock)) {
      const squad = court.opponentOf(offence);
      const text = `${squad.team.abbreviation} Timeout`;
      court.log({ actionType: 'timeout', subType: 'full', squad, text });
      court.wait(45);
      substitute(court);
    }
  }
  court.wait(2);
  court.log({ actionType: 'period', subType: 'end', text: 'Period End' });
}

/** Plays a whole game, possession by possession. The same plan always gives the same game. */
export function simulateGame(plan: GamePlan): SimulatedGame {
  const court = new Court(plan);
  const jumpWinner = (): Squad => court.random.pick([court.away, court.home]);
  const opener = jumpWinner();
  const quarterOpeners = [opener, court.opponentOf(opener), court.opponentOf(opener), opener];

  playPeriod(court, opener);
  while (court.period < REGULATION_PERIODS || court.leadOf(opener) === 0) {
    court.wait(court.period === 2 ? 15 * 60 : 130);
    playPeriod(court, quarterOpeners[court.period] ?? jumpWinner());
  }
  court.log({ actionType: 'game', subType: 'end', text: 'Game End' });
  return { plan, box: buildBox(court.sheet, court.actions), actions: court.actions };
}

/** Plays the rest of a game again with a twist, take after take, until one is as wanted. */
export function retake(
  plan: GamePlan,
  twist: Omit<Twist, 'take'>,
  isWanted: (game: SimulatedGame) => boolean,
): SimulatedGame | undefined {
  for (let take = 0; take < MOST_TAKES; take += 1) {
    const game = simulateGame({ ...plan, twists: [...(plan.twists ?? []), { ...twist, take }] });
    if (isWanted(game)) return game;
  }
  return undefined;
}
