import type { Court } from './court';
import {
  callShotClockViolation,
  playCommonFoul,
  playShot,
  playTurnover,
  type PossessionResult,
} from './plays';
import type { Squad } from './squad';
import { needsFasterPace } from './steering';
import { considerTimeout } from './timeouts';

const SHOT_CLOCK_SECONDS = 24;
const MAX_FAST_BREAK_SECONDS = 9;

/** Plays for about `seconds`, until the next shot, turnover or foul. */
function playAttack(court: Court, offence: Squad, seconds: number): PossessionResult {
  const { random } = court;
  const lead = court.getLead(offence);
  const canRunOutClock = lead > 0 && court.secondsLeft <= SHOT_CLOCK_SECONDS;

  if (canRunOutClock && lead <= 6 && court.clock > 3) {
    court.runClock(random.between(1, 3));
    return playCommonFoul(court, offence, 'take personal FOUL');
  }
  if (canRunOutClock || court.clock < 1.5) {
    court.runClock(court.clock);
    return 'lost';
  }
  const maxSeconds = court.clock - random.between(0, 1.5);
  court.runClock(Math.min(needsFasterPace(court) ? seconds / 4 : seconds, maxSeconds));
  if (random.chance(0.112)) return playTurnover(court, offence);
  if (random.chance(0.075)) return playCommonFoul(court, offence, 'personal FOUL');
  return playShot(court, offence);
}

export function playPossession(court: Court, offence: Squad): void {
  court.applyDueOverride();
  court.possession = offence;
  const { random } = court;
  const { actionType, personId, shotResult } = court.actions.at(-1)!;
  if (shotResult === 'Made' || actionType === 'turnover') considerTimeout(court, offence);

  if (court.clock > SHOT_CLOCK_SECONDS && random.chance(0.007)) {
    court.runClock(SHOT_CLOCK_SECONDS);
    callShotClockViolation(court, offence);
    return;
  }
  const seconds = random.between(4, 21);
  const isLiveBall = actionType === 'steal' || (actionType === 'rebound' && personId !== 0);
  court.possessionQualifiers = isLiveBall && seconds <= MAX_FAST_BREAK_SECONDS ? ['fastbreak'] : [];

  let result = playAttack(court, offence, seconds);
  while (result === 'kept') result = playAttack(court, offence, random.between(2, 10));
}
