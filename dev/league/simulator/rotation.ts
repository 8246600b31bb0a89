import difference from 'lodash/difference';
import { isOvertime, periodSeconds } from '@league/clock';
import type { Court } from './court';
import { isActive, type Athlete } from './rosters';
import type { Squad } from './squad';
import { hotHandOf } from './steering';

export const FOUL_LIMIT = 6;

function isGarbageTime(court: Court): boolean {
  const minutesLeft = court.secondsLeft / 60;
  return minutesLeft < 7 && Math.abs(court.leadOf(court.home)) > 13 + 2 * minutesLeft;
}

/** The five that the coach wants now: one for each starter's role. */
function chooseFive(court: Court, squad: Squad): Athlete[] {
  const eligible = squad.athletes.filter(
    (athlete) => isActive(athlete) && court.book.getCounts(athlete.id).pf < FOUL_LIMIT,
  );
  const minuteOfHalf = ((2 - (court.period % 2)) * periodSeconds(court.period) - court.clock) / 60;

  const chosen = squad.rests.flatMap(({ starter, from, until }) => {
    const inRole = eligible.filter(({ role }) => role === starter.role);
    const resting = !isOvertime(court.period) && minuteOfHalf >= from && minuteOfHalf < until;
    const choice = isGarbageTime(court) ? inRole.at(-1) : inRole[resting ? 1 : 0];
    return hotHandOf(court, inRole) ?? choice ?? inRole[0] ?? [];
  });
  // When a whole role has fouled out, someone plays out of position.
  return [...chosen, ...difference(eligible, chosen)].slice(0, squad.five.length);
}

/** The ball is dead, so both coaches may make changes. */
export function substitute(court: Court): void {
  for (const squad of [court.away, court.home]) {
    const five = chooseFive(court, squad);
    const changes = { out: difference(squad.five, five), in: difference(five, squad.five) };
    for (const [subType, athletes] of Object.entries(changes)) {
      for (const by of athletes) {
        court.log({ actionType: 'substitution', subType, by, text: `SUB ${subType}:` });
      }
    }
    squad.five = five;
  }
}
