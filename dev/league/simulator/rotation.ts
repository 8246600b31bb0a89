import difference from 'lodash/difference';
import { isOvertime, periodSeconds } from '@league/clock';
import type { Court } from './court';
import { isActive, type Athlete } from './rosters';
import type { Squad } from './squad';
import { findHotHand } from './steering';

export const FOUL_LIMIT = 6;

export function isGarbageTime(minutesLeft: number, margin: number): boolean {
  return minutesLeft < 7 && Math.abs(margin) > 13 + 2 * minutesLeft;
}

/** Returns the lineup for the current time: one player for each starter's role. */
function chooseFive(court: Court, squad: Squad): Athlete[] {
  const hasFoulsLeft = ({ id }: Athlete): boolean => court.book.getCounts(id).pf < FOUL_LIMIT;
  const minuteOfHalf = ((2 - (court.period % 2)) * periodSeconds(court.period) - court.clock) / 60;
  const allowsRest = !isOvertime(court.period);
  const usesReserves = isGarbageTime(court.secondsLeft / 60, court.getLead(court.home));

  const choices = squad.rotations.map(({ depth, restFrom, restUntil }) => {
    const eligible = depth.filter(hasFoulsLeft);
    if (usesReserves) return findHotHand(court, eligible) ?? eligible.at(-1);
    const isResting = allowsRest && minuteOfHalf >= restFrom && minuteOfHalf < restUntil;
    return findHotHand(court, eligible) ?? eligible[isResting ? 1 : 0] ?? eligible[0];
  });
  const chosen = choices.filter((athlete) => athlete !== undefined);
  if (chosen.length === choices.length) return chosen;

  // A whole role has fouled out, so someone plays out of position.
  const others = difference(squad.athletes.filter(isActive).filter(hasFoulsLeft), chosen);
  return [...chosen, ...others].slice(0, choices.length);
}

function addSubstitutions(court: Court, subType: 'out' | 'in', athletes: Athlete[]): void {
  for (const athlete of athletes) {
    court.addAction({ actionType: 'substitution', subType, athlete, text: `SUB ${subType}:` });
  }
}

/** Changes both lineups at a dead ball. A change that would remove `freeThrowShooter` is deferred. */
export function makeSubstitutions(court: Court, freeThrowShooter?: Athlete): void {
  const outgoing: Athlete[] = [];
  const incoming: Athlete[] = [];
  for (const squad of [court.away, court.home]) {
    const five = chooseFive(court, squad);
    const replaced = squad.five.filter((athlete) => !five.includes(athlete));
    if (replaced.length === 0) continue;
    if (freeThrowShooter && replaced.includes(freeThrowShooter)) continue;
    outgoing.push(...replaced);
    incoming.push(...difference(five, squad.five));
    squad.five = five;
  }
  // The league lists the outgoing players of both teams first.
  addSubstitutions(court, 'out', outgoing);
  addSubstitutions(court, 'in', incoming);
}
