import { isOvertime } from '@league/clock';
import type { Court } from './court';
import { makeSubstitutions } from './rotation';
import type { Squad } from './squad';

/** A quarter must have had its first and its second timeout once the clock is under these. */
const MANDATORY_TIMEOUT_CLOCKS = [7 * 60, 3 * 60];

function chooseChargedSquad(court: Court, offence: Squad): Squad | undefined {
  const { periodTimeoutCount } = court.book.situation;
  const mandatoryClock = MANDATORY_TIMEOUT_CLOCKS[periodTimeoutCount] ?? 0;
  if (!isOvertime(court.period) && court.clock < mandatoryClock) {
    return periodTimeoutCount === 0 ? court.home : court.away;
  }
  const deficit = -court.getLead(offence);
  if (deficit < 0) return undefined;
  const isDecisivePossession = court.secondsLeft < 60 && deficit <= 6;
  return court.random.chance(isDecisivePossession ? 0.6 : 0.04) ? offence : undefined;
}

/** May stop play before `offence` throws the ball in. */
export function considerTimeout(court: Court, offence: Squad): void {
  const squad = chooseChargedSquad(court, offence);
  if (!squad || court.book.situation.timeoutsRemaining[squad.side] === 0) return;
  const text = `${squad.team.abbreviation} Timeout`;
  court.addAction({ actionType: 'timeout', subType: 'full', qualifiers: ['team'], squad, text });
  court.wait(45);
  makeSubstitutions(court);
}
