import type { Court } from './court';
import type { Athlete } from './rosters';
import { FOUL_LIMIT, makeSubstitutions } from './rotation';
import { chooseShot, isInPaint, type Shot } from './shots';
import type { Squad } from './squad';
import { findHotHand, getAccuracyAdjustment, getRequiredShotShare } from './steering';

/** Whether the offence still has the ball after a play. */
export type PossessionResult = 'kept' | 'lost';

function chooseBallHandler(court: Court, offence: Squad): Athlete {
  const hotHand = findHotHand(court, offence.five);
  if (hotHand && court.random.chance(getRequiredShotShare(court, hotHand))) return hotHand;
  return court.random.pick(offence.five, ({ usage }) => usage);
}

function playRebound(court: Court, offence: Squad, offensiveChance: number): PossessionResult {
  const { random } = court;
  const isOffensive = random.chance(offensiveChance);
  const squad = isOffensive ? offence : court.getOpponent(offence);
  const subType = isOffensive ? 'offensive' : 'defensive';
  court.runClock(random.between(1, 3));
  court.possession = squad;
  court.possessionQualifiers = isOffensive ? ['2ndchance'] : [];
  if (court.clock === 0 || random.chance(0.1)) {
    const text = `TEAM ${subType} REBOUND`;
    court.addAction({ actionType: 'rebound', subType, qualifiers: ['team'], squad, text });
  } else {
    const athlete = random.pick(squad.five, ({ rebounding }) => rebounding);
    court.addAction({ actionType: 'rebound', subType, athlete, text: 'REBOUND' });
  }
  return isOffensive ? 'kept' : 'lost';
}

function callFoul(court: Court, defence: Squad, text: string): void {
  // A player in foul trouble defends with more care.
  const athlete = court.random.pick(
    defence.five,
    ({ id }) => FOUL_LIMIT - court.book.getCounts(id).pf,
  );
  court.addAction({ actionType: 'foul', subType: 'personal', athlete, text });
  court.wait(20);
}

function playFreeThrows(
  court: Court,
  offence: Squad,
  athlete: Athlete,
  count: number,
): PossessionResult {
  const qualifiers = court.possessionQualifiers;
  let made = false;
  for (let attempt = 1; attempt <= count; attempt += 1) {
    if (attempt === count) makeSubstitutions(court, athlete);
    const subType = `${attempt} of ${count}`;
    const text = `Free Throw ${subType}`;
    made = court.random.chance(athlete.freeThrows);
    court.wait(15);
    court.addAction({ actionType: 'freethrow', subType, qualifiers, athlete, made, text });
  }
  return made ? 'lost' : playRebound(court, offence, 0.1);
}

export function playCommonFoul(court: Court, offence: Squad, text: string): PossessionResult {
  callFoul(court, court.getOpponent(offence), text);
  if (court.book.situation.isInBonus(offence.side)) {
    return playFreeThrows(court, offence, chooseBallHandler(court, offence), 2);
  }
  court.possessionQualifiers = court.possessionQualifiers.filter((name) => name !== 'fastbreak');
  makeSubstitutions(court);
  return 'kept';
}

function awardThrowIn(court: Court, squad: Squad): void {
  court.possession = squad;
  court.wait(15);
  makeSubstitutions(court);
}

export function playTurnover(court: Court, offence: Squad): PossessionResult {
  const { random } = court;
  const defence = court.getOpponent(offence);
  const isSteal = random.chance(0.58);
  const subType = random.pick(isSteal ? ['bad pass', 'lost ball'] : ['out-of-bounds', 'traveling']);
  const athlete = random.pick(offence.five, ({ usage, passing }) => usage + passing / 3);
  court.addAction({ actionType: 'turnover', subType, athlete, text: `${subType} TURNOVER` });
  if (isSteal) {
    court.possession = defence;
    court.addAction({ actionType: 'steal', athlete: random.pick(defence.five), text: 'STEAL' });
  } else {
    awardThrowIn(court, defence);
  }
  return 'lost';
}

export function callShotClockViolation(court: Court, offence: Squad): void {
  court.addAction({
    actionType: 'turnover',
    subType: 'shot clock',
    qualifiers: ['team'],
    squad: offence,
    text: `${offence.team.abbreviation} shot clock Team TURNOVER`,
  });
  awardThrowIn(court, court.getOpponent(offence));
}

function choosePasser(
  { random }: Court,
  offence: Squad,
  shooter: Athlete,
  shot: Shot,
): Athlete | undefined {
  if (!random.chance(shot.kind.assistRate)) return undefined;
  const teammates = offence.five.filter((athlete) => athlete !== shooter);
  return random.pick(teammates, ({ passing }) => passing);
}

export function playShot(court: Court, offence: Squad): PossessionResult {
  const { random, possessionQualifiers } = court;
  const defence = court.getOpponent(offence);
  const shooter = chooseBallHandler(court, offence);
  const urgency = findHotHand(court, [shooter]) ? getRequiredShotShare(court, shooter) : 0;
  const needsThree = urgency === 1 || (court.secondsLeft < 30 && court.getLead(offence) <= -3);
  const shot = chooseShot(random, needsThree || random.chance(shooter.threes));
  const { kind, location, text } = shot;
  const isFouled = random.chance(kind.foulRate);
  const accuracy =
    kind.accuracy + shooter.touch + getAccuracyAdjustment(court, offence) + urgency * 0.4;
  const made = random.chance(isFouled ? accuracy * 0.45 : accuracy);

  // A miss that draws a foul is not an attempt.
  if (made || !isFouled) {
    court.addAction({
      actionType: kind.points === 3 ? '3pt' : '2pt',
      subType: kind.subType,
      qualifiers: isInPaint(location)
        ? ['pointsinthepaint', ...possessionQualifiers]
        : possessionQualifiers,
      athlete: shooter,
      passer: made ? choosePasser(court, offence, shooter, shot) : undefined,
      made,
      location,
      text,
    });
  }
  if (isFouled) {
    callFoul(court, defence, 'shooting personal FOUL');
    return playFreeThrows(court, offence, shooter, made ? 1 : kind.points);
  }
  if (made) return 'lost';
  if (random.chance(kind.blockRate)) {
    const athlete = random.pick(defence.five, ({ blocking }) => blocking);
    court.addAction({ actionType: 'block', athlete, text: 'BLOCK' });
  }
  return playRebound(court, offence, 0.26);
}
