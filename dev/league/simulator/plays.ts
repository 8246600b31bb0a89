import type { Court } from './court';
import type { Athlete } from './rosters';
import { FOUL_LIMIT, substitute } from './rotation';
import { chooseShot } from './shots';
import type { Squad } from './squad';
import { edgeOf, hotHandOf, hungerOf } from './steering';

/** What became of the ball, for the team that had it. */
export type Ball = 'kept' | 'lost';

const FOULS_TO_GIVE = 4;

function ballHandler(court: Court, offence: Squad): Athlete {
  const hotHand = hotHandOf(court, offence.five);
  if (hotHand && court.random.chance(hungerOf(court, hotHand))) return hotHand;
  return court.random.pick(offence.five, ({ usage }) => usage);
}

function rebound(court: Court, offence: Squad, offensiveChance: number): Ball {
  const { random } = court;
  const squad = random.chance(offensiveChance) ? offence : court.opponentOf(offence);
  const subType = squad === offence ? 'offensive' : 'defensive';
  court.runClock(random.between(1, 3));
  const isLoose = court.clock === 0 || random.chance(0.1);
  const by = isLoose ? undefined : random.pick(squad.five, ({ rebounding }) => rebounding);
  const text = by ? 'REBOUND' : `TEAM ${subType} REBOUND`;
  court.log({ actionType: 'rebound', subType, squad, by, text });
  return squad === offence ? 'kept' : 'lost';
}

function callFoul(court: Court, defence: Squad, text: string): void {
  // A player in foul trouble defends with more care.
  const foulsLeft = ({ id }: Athlete): number => FOUL_LIMIT - court.book.getCounts(id).pf;
  const by = court.random.pick(defence.five, foulsLeft);
  court.log({ actionType: 'foul', subType: 'personal', by, text });
  defence.periodFouls += 1;
  court.wait(20);
}

function freeThrows(court: Court, offence: Squad, by: Athlete, count: number): Ball {
  let made = false;
  for (let attempt = 1; attempt <= count; attempt += 1) {
    const subType = `${attempt} of ${count}`;
    made = court.random.chance(by.freeThrows);
    court.wait(15);
    court.log({ actionType: 'freethrow', subType, by, made, text: `Free Throw ${subType}` });
  }
  substitute(court);
  return made ? 'lost' : rebound(court, offence, 0.1);
}

export function foulOnTheFloor(court: Court, offence: Squad, text: string): Ball {
  const defence = court.opponentOf(offence);
  callFoul(court, defence, text);
  if (defence.periodFouls > FOULS_TO_GIVE) {
    return freeThrows(court, offence, ballHandler(court, offence), 2);
  }
  substitute(court);
  return 'kept';
}

export function turnover(court: Court, offence: Squad): Ball {
  const { random } = court;
  const stolen = random.chance(0.58);
  const subType = random.pick(stolen ? ['bad pass', 'lost ball'] : ['out-of-bounds', 'traveling']);
  const by = random.pick(offence.five, ({ usage, passing }) => usage + passing / 3);
  court.log({ actionType: 'turnover', subType, by, text: `${subType} TURNOVER` });
  if (stolen) {
    const thief = random.pick(court.opponentOf(offence).five);
    court.log({ actionType: 'steal', by: thief, text: 'STEAL' });
  } else {
    court.wait(15);
    substitute(court);
  }
  return 'lost';
}

export function shoot(court: Court, offence: Squad): Ball {
  const { random } = court;
  const defence = court.opponentOf(offence);
  const by = ballHandler(court, offence);
  const heat = hotHandOf(court, [by]) ? hungerOf(court, by) : 0;
  const needsThree = heat === 1 || (court.secondsLeft < 30 && court.leadOf(offence) <= -3);
  const shot = chooseShot(random, needsThree || random.chance(by.threes));
  const fouled = random.chance(shot.fouled);
  const accuracy = shot.accuracy + by.touch + edgeOf(court, offence) + heat * 0.4;
  const made = random.chance(fouled ? accuracy * 0.45 : accuracy);

  // A miss that draws a foul is not an attempt.
  if (made || !fouled) {
    const teammates = offence.five.filter((athlete) => athlete !== by);
    const assisted = made && random.chance(shot.assisted);
    const passer = assisted ? random.pick(teammates, ({ passing }) => passing) : undefined;
    const { value, subType, text } = shot;
    court.log({ actionType: `${value}pt`, subType, by, made, passer, text });
  }
  if (fouled) {
    callFoul(court, defence, 'shooting personal FOUL');
    return freeThrows(court, offence, by, made ? 1 : shot.value);
  }
  if (made) return 'lost';
  if (random.chance(shot.blocked)) {
    const blocker = random.pick(defence.five, ({ blocking }) => blocking);
    court.log({ actionType: 'block', by: blocker, text: 'BLOCK' });
  }
  return rebound(court, offence, 0.26);
}
